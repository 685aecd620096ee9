package chat

import (
	"database/sql"
	"regexp"
	"slices"
	"strconv"

	"gorm.io/gorm"
)

var parameterPattern = regexp.MustCompile(`@\w+`)

// statement is SQL whose @name parameters are numbered once. GORM's Raw rebuilds its text on each call and
// binds a parameter for each use of a name, which took a fifth of the CPU time of a send.
type statement struct {
	text           string
	parameterNames []string
}

func newStatement(namedText string) statement {
	var names []string
	text := parameterPattern.ReplaceAllStringFunc(namedText, func(parameter string) string {
		name := parameter[1:]
		if !slices.Contains(names, name) {
			names = append(names, name)
		}
		return "$" + strconv.Itoa(slices.Index(names, name)+1)
	})
	return statement{text: text, parameterNames: names}
}

// queryRow runs the statement on db's pool or transaction. It panics if arguments lacks a parameter.
func (s statement) queryRow(db *gorm.DB, arguments map[string]any) *sql.Row {
	values := make([]any, len(s.parameterNames))
	for index, name := range s.parameterNames {
		value, isFound := arguments[name]
		if !isFound {
			panic("arguments has no value for parameter " + name)
		}
		values[index] = value
	}
	return db.Statement.ConnPool.QueryRowContext(db.Statement.Context, s.text, values...)
}
