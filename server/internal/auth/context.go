package auth

import (
	"context"

	"verandah/server/internal/model"
)

type callerKey struct{}

// ContextWithCaller returns a context that carries caller.
func ContextWithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// CallerFromContext returns the authenticated caller. Its User is nil on an anonymous request to a public operation.
func CallerFromContext(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}

// UserFromContext returns CallerFromContext's User.
func UserFromContext(ctx context.Context) *model.User {
	return CallerFromContext(ctx).User
}
