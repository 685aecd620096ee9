package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"verandah/server/internal/apperror"
	"verandah/server/internal/input"
)

const maxJSONBodyBytes = 64 << 10

// bufferJSONBody enforces the size limit, rejects text that PostgreSQL cannot store, and replaces the body with
// the properties that schema declares. Go matches property names in any letter case and the validator does not,
// so an undeclared "Role" would otherwise reach the handler as an unvalidated "role".
func bufferJSONBody(c *gin.Context, schema *openapi3.Schema) error {
	body, err := readLimitedBody(c)
	if err != nil {
		return err
	}
	var properties map[string]any
	if !utf8.Valid(body) || json.Unmarshal(body, &properties) != nil || properties == nil {
		return newMalformedBodyError()
	}

	deleteUndeclaredProperties(properties, schema)
	for name, value := range properties {
		if !isStorableValue(value) {
			return newInvalidFieldError(name)
		}
	}
	if body, err = json.Marshal(properties); err != nil {
		return err
	}
	c.Request.Body, c.Request.ContentLength = io.NopCloser(bytes.NewReader(body)), int64(len(body))
	return nil
}

func readLimitedBody(c *gin.Context) ([]byte, error) {
	controller := http.NewResponseController(c.Writer)
	if err := controller.SetReadDeadline(time.Now().Add(requestTimeout)); err != nil {
		return nil, err
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.RequestTooLarge.Errorf("body exceeds %d bytes", maxJSONBodyBytes)
	}
	if err != nil {
		return nil, newMalformedBodyError()
	}
	return body, controller.SetReadDeadline(time.Time{})
}

func deleteUndeclaredProperties(value any, schema *openapi3.Schema) {
	switch typed := value.(type) {
	case map[string]any:
		for name, propertyValue := range typed {
			if propertySchema := findPropertySchema(schema, name); propertySchema != nil {
				deleteUndeclaredProperties(propertyValue, propertySchema)
			} else {
				delete(typed, name)
			}
		}
	case []any:
		for _, element := range typed {
			if schema.Items != nil {
				deleteUndeclaredProperties(element, schema.Items.Value)
			}
		}
	}
}

func findPropertySchema(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property := cmp.Or(schema.Properties[name], schema.AdditionalProperties.Schema); property != nil {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findPropertySchema(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}

func isStorableValue(value any) bool {
	switch typed := value.(type) {
	case string:
		return input.IsStorable(typed)
	case []any:
		return !slices.ContainsFunc(typed, func(element any) bool { return !isStorableValue(element) })
	case map[string]any:
		return isStorableValue(slices.Collect(maps.Values(typed)))
	default:
		return true
	}
}

func newMalformedBodyError() error {
	return apperror.MalformedRequest.Errorf("body must be a complete UTF-8 JSON object with Content-Type application/json")
}
