package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

const foreignKeyViolationCode = "23503"

// IsMissingReference reports whether err is a write that refers to a row that no longer exists.
func IsMissingReference(err error) bool {
	postgresError, isFound := errors.AsType[*pgconn.PgError](err)
	return isFound && postgresError.Code == foreignKeyViolationCode
}
