package httpapi

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
)

var uuidFormat = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

// validateRequest checks parameters and body against the OpenAPI document, which the generated code does not.
func validateRequest(c *gin.Context) {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: getRoute(c),
		Options: &openapi3filter.Options{
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:      acceptsUpload(c),
			SkipSettingDefaults:     true,
			KeepValidatedValue:      true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{uuidFormat},
		},
	}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		abortWithError(c, translateValidationError(err))
	}
}

func translateValidationError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return errMalformedRequest
	}
	schemaError, hasSchemaError := errors.AsType[*openapi3.SchemaError](err)
	parameter := requestError.Parameter
	switch {
	case parameter != nil && parameter.In == openapi3.ParameterInPath:
		return apperror.ErrNotFound
	case parameter != nil && hasSchemaError:
		return newInputError(parameter.Name, describeViolation(schemaError))
	case parameter != nil:
		return newInputError(parameter.Name, "This is missing or isn't valid.")
	case hasSchemaError && len(schemaError.JSONPointer()) > 0:
		return newInputError(strings.Join(schemaError.JSONPointer(), "."), describeViolation(schemaError))
	default:
		return errMalformedRequest.WithMessage("The request body must be a JSON object, sent as application/json.")
	}
}

// newInputError names the input in the message too, for callers that show no form.
func newInputError(path, message string) error {
	return apperror.NewFieldError(path, message).WithMessage(path + ": " + message)
}

func describeViolation(violation *openapi3.SchemaError) string {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required", "nullable":
		return "This is required."
	case "minLength":
		if schema.MinLength == 1 {
			return "This is required."
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %.0f or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Enter %.0f or less.", *schema.Max)
	case "minItems":
		return fmt.Sprintf("Add at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Add at most %d.", *schema.MaxItems)
	case "enum":
		return fmt.Sprintf("Choose one of %v.", schema.Enum)
	case "type":
		return fmt.Sprintf("This must be of type %s.", strings.Join(schema.Type.Slice(), " or "))
	case "pattern":
		return describePatternViolation(violation)
	default:
		return "This isn't in the expected format."
	}
}

func describePatternViolation(violation *openapi3.SchemaError) string {
	if text, _ := violation.Value.(string); strings.TrimSpace(text) == "" {
		return "This is required."
	}
	if violation.Schema.Example != nil {
		return fmt.Sprintf("Use a format such as %v.", violation.Schema.Example)
	}
	return "This isn't in the expected format."
}
