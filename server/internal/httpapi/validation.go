package httpapi

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"verandah/server/internal/apperror"
	"verandah/server/internal/input"
)

// minYear excludes the year 0, which PostgreSQL rejects, and Go's zero time, which GORM takes for an unset value.
const minYear = 1900

func init() {
	// These use the parsers of the generated types, so a value that passes validation also binds.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	for format, layout := range map[string]string{"date": time.DateOnly, "date-time": time.RFC3339} {
		openapi3.DefineStringFormatValidator(format, openapi3.NewCallbackValidator(func(value string) error {
			parsed, err := time.Parse(layout, value)
			if err == nil && parsed.Year() < minYear {
				return fmt.Errorf("year is %d, expected at least %d", parsed.Year(), minYear)
			}
			return err
		}))
	}
}

// validateUUID rejects the nil UUID, because GORM omits the condition on a zero primary key and would change every row.
func validateUUID(value string) error {
	id, err := uuid.Parse(value)
	if err == nil && id == uuid.Nil {
		return errors.New("value is the nil UUID")
	}
	return err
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
		if err := bufferJSONBody(c, operation.route.Operation.RequestBody.Value.Content.Get(gin.MIMEJSON).Schema.Value); err != nil {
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
	return newMalformedBodyError()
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
