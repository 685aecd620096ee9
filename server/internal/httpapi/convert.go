package httpapi

import (
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"verandah/server/internal/database"
)

// mapSlice converts each element. The result is never nil, so it is sent as [] and not as null.
func mapSlice[Source, Target any](elements []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}

// convertStrings converts between slices of string types. The result is never nil.
func convertStrings[Target, Source ~string](elements []Source) []Target {
	return mapSlice(elements, func(element Source) Target { return Target(element) })
}

// convertOptionalString converts between pointers to string types.
func convertOptionalString[Target, Source ~string](value *Source) *Target {
	if value == nil {
		return nil
	}
	return new(Target(*value))
}

// getValue returns an optional field's value, or the zero value when it is absent.
func getValue[Value any](pointer *Value) Value {
	if pointer == nil {
		return *new(Value)
	}
	return *pointer
}

// omitZero returns nil for the zero value, so that an optional field is left out.
func omitZero[Value comparable](value Value) *Value {
	if value == *new(Value) {
		return nil
	}
	return &value
}

func newOptionalDate(date *time.Time) *openapitypes.Date {
	if date == nil {
		return nil
	}
	return &openapitypes.Date{Time: *date}
}

// getOptionalTime returns a calendar date as UTC midnight.
func getOptionalTime(date *openapitypes.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

func newPageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: getValue(cursor), Limit: getValue(limit)}
}
