package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"verandah/server/internal/apperror"
	"verandah/server/internal/input"
)

const maxJSONBodyBytes = 64 << 10

func init() {
	// These are the parsers that the generated types use, so a value that passes validation also binds.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	for format, layout := range map[string]string{"date": time.DateOnly, "date-time": time.RFC3339} {
		openapi3.DefineStringFormatValidator(format, openapi3.NewCallbackValidator(func(value string) error {
			_, err := time.Parse(layout, value)
			return err
		}))
	}
}

// validateRequest checks the parameters and the JSON body against the operation's schemas.
// Handlers of uploads limit and check their own parts.
func validateRequest(c *gin.Context, operation operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	query := c.Request.URL.Query()
	for name, values := range query {
		if slices.ContainsFunc(values, func(value string) bool { return !input.IsStorable(value) }) {
			return newInvalidFieldError(name)
		}
	}
	if operation.hasJSONBody {
		if err := bufferJSONBody(c); err != nil {
			return err
		}
	}

	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  pathParameters,
		QueryParams: query,
		Route:       operation.route,
		Options:     &openapi3filter.Options{MultiError: true, ExcludeRequestBody: !operation.hasJSONBody, SkipSettingDefaults: true},
	})
	if err == nil {
		return nil
	}
	if fields := listFieldErrors(err, ""); len(fields) > 0 {
		return apperror.NewValidationError(fields...)
	}
	return apperror.MalformedRequest.Errorf("body must be a JSON object with Content-Type application/json")
}

// bufferJSONBody enforces the size limit and rejects text that PostgreSQL cannot store.
func bufferJSONBody(c *gin.Context) error {
	controller := http.NewResponseController(c.Writer)
	if err := controller.SetReadDeadline(time.Now().Add(requestTimeout)); err != nil {
		return err
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.RequestTooLarge.Errorf("body exceeds %d bytes", maxJSONBodyBytes)
	}
	if err != nil || !utf8.Valid(body) {
		return apperror.MalformedRequest.Errorf("body is incomplete or not UTF-8")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))

	var fields map[string]any
	if bytes.Contains(body, []byte(`\u0000`)) && json.Unmarshal(body, &fields) == nil {
		for name, value := range fields {
			if !isStorableValue(value) {
				return newInvalidFieldError(name)
			}
		}
	}
	return controller.SetReadDeadline(time.Time{})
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

func newInvalidFieldError(field string) error {
	return apperror.NewValidationError(apperror.FieldError{Field: field, Code: apperror.FieldInvalid})
}

// listFieldErrors flattens kin-openapi's error tree. parameterName is empty inside the body.
//
//nolint:errorlint // Each level of the tree needs its own handling, so errors.As must not skip levels.
func listFieldErrors(err error, parameterName string) []apperror.FieldError {
	switch typed := err.(type) {
	case openapi3.MultiError:
		var fields []apperror.FieldError
		for _, child := range typed {
			fields = append(fields, listFieldErrors(child, parameterName)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			parameterName = typed.Parameter.Name
		}
		return listFieldErrors(typed.Err, parameterName)
	case *openapi3.SchemaError:
		if path := typed.JSONPointer(); parameterName == "" && len(path) > 0 {
			parameterName = path[0]
		}
		if parameterName != "" {
			return []apperror.FieldError{newSchemaFieldError(parameterName, typed)}
		}
	}

	switch {
	case parameterName == "":
		return nil
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return []apperror.FieldError{{Field: parameterName, Code: apperror.FieldRequired}}
	default:
		return []apperror.FieldError{{Field: parameterName, Code: apperror.FieldInvalid}}
	}
}

func newSchemaFieldError(field string, schemaError *openapi3.SchemaError) apperror.FieldError {
	newError := func(code apperror.Code, parameters apperror.Parameters) apperror.FieldError {
		return apperror.FieldError{Field: field, Code: code, Parameters: parameters}
	}
	schema := schemaError.Schema
	switch keyword := schemaError.SchemaField; {
	case keyword == "required", keyword == "minLength" && schema.MinLength == 1, keyword == "minItems" && schema.MinItems == 1:
		return newError(apperror.FieldRequired, nil)
	case keyword == "minLength":
		return newError(apperror.FieldTooShort, apperror.Parameters{"minimum": schema.MinLength})
	case keyword == "maxLength":
		return newError(apperror.FieldTooLong, apperror.Parameters{"maximum": *schema.MaxLength})
	case keyword == "maxItems":
		return newError(apperror.FieldTooMany, apperror.Parameters{"maximum": *schema.MaxItems})
	case keyword == "minimum":
		return newError(apperror.FieldTooSmall, apperror.Parameters{"minimum": *schema.Min})
	case keyword == "maximum":
		return newError(apperror.FieldTooLarge, apperror.Parameters{"maximum": *schema.Max})
	default:
		return newError(apperror.FieldInvalid, nil)
	}
}
