// Package schema validates values against the schemas of the OpenAPI file.
package schema

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/bytedance/sonic"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"chalkline.app/server/internal/apperror"
)

const (
	bodyField          = "body"
	canonicalUUIDBytes = 36
	maxFieldPathLength = 200
)

// kin-openapi keeps format validators in a global registry. It has none for
// uuid, and its date patterns accept days such as February 30.
func init() {
	defineFormat("uuid", func(value string) error {
		if len(value) != canonicalUUIDBytes {
			return errors.New("invalid UUID length")
		}
		return uuid.Validate(value)
	})
	defineFormat("date", newTimeValidator(time.DateOnly))
	defineFormat("date-time", newTimeValidator(time.RFC3339))
}

func defineFormat(name string, validate func(string) error) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(validate))
}

func newTimeValidator(layout string) func(string) error {
	return func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	}
}

// DecodeObject parses a request body and validates it against objectSchema.
// It uses sonic, because decoding with encoding/json is the largest cost of a write.
func DecodeObject(body []byte, objectSchema *openapi3.Schema) (map[string]any, error) {
	var value any
	if !utf8.Valid(body) || sonic.ConfigStd.Unmarshal(body, &value) != nil {
		return nil, apperror.NewInvalidField(bodyField, "must be valid JSON in UTF-8")
	}
	object, isObject := value.(map[string]any)
	if !isObject {
		return nil, apperror.NewInvalidField(bodyField, "must be a JSON object")
	}
	return object, Validate(bodyField, object, objectSchema)
}

// Validate returns a validation error for the first violation in value. The
// error names the nested field, or rootField when value itself is invalid.
func Validate(rootField string, value any, valueSchema *openapi3.Schema) error {
	err := valueSchema.VisitJSON(value)
	if err == nil {
		return nil
	}
	// The text of a SchemaError quotes the value, so only its structure is used.
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalidField(rootField, "is invalid")
	}
	path := violation.JSONPointer()
	if name, found := findUnknownProperty(violation); found {
		path = append(path, name)
	}
	field := rootField
	if len(path) > 0 {
		field = fmt.Sprintf("%.*s", maxFieldPathLength, strings.Join(path, "."))
	}
	return apperror.NewInvalidField(field, describeViolation(violation))
}

func findUnknownProperty(violation *openapi3.SchemaError) (string, bool) {
	object, isObject := violation.Value.(map[string]any)
	if violation.SchemaField != "properties" || !isObject {
		return "", false
	}
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if violation.Schema.Properties[name] == nil {
			return name, true
		}
	}
	return "", false
}

func describeViolation(violation *openapi3.SchemaError) string {
	rule := violation.Schema
	switch violation.SchemaField {
	case "required":
		return "is required"
	case "properties":
		return "is not a known field"
	case "nullable":
		return "must not be null"
	case "type":
		return "must be of type " + strings.Join(rule.Type.Slice(), " or ")
	case "enum":
		return fmt.Sprintf("must be one of %v", rule.Enum)
	case "format":
		return "must be a valid " + rule.Format
	case "pattern":
		return "must match " + rule.Pattern
	case "minLength":
		return fmt.Sprintf("must have at least %d characters", rule.MinLength)
	case "maxLength":
		return fmt.Sprintf("must have at most %d characters", *rule.MaxLength)
	case "maxItems":
		return fmt.Sprintf("must have at most %d items", *rule.MaxItems)
	case "maxProperties":
		return fmt.Sprintf("must have at most %d properties", *rule.MaxProps)
	case "minimum":
		return fmt.Sprintf("must be at least %.0f", *rule.Min)
	case "maximum":
		return fmt.Sprintf("must be at most %.0f", *rule.Max)
	default:
		return "is invalid"
	}
}
