package api

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTheSpecIsValidOpenAPI(t *testing.T) {
	spec, err := LoadSpec()

	require.NoError(t, err)
	assert.NoError(t, spec.Validate(t.Context()))
}

func TestEveryStringAndArrayHasAMaximum(t *testing.T) {
	spec, err := LoadSpec()
	require.NoError(t, err)

	for name, schema := range spec.Components.Schemas {
		visitSchemas(name, schema.Value, func(path string, schema *openapi3.Schema) {
			isFreeText := schema.Type.Is("string") && schema.Format == "" && schema.Enum == nil
			assert.False(t, isFreeText && schema.MaxLength == nil, "%s has no maxLength", path)
			assert.False(t, schema.Type.Is("array") && schema.MaxItems == nil, "%s has no maxItems", path)
		})
	}
}

func TestEveryRequestObjectForbidsUnknownProperties(t *testing.T) {
	spec, err := LoadSpec()
	require.NoError(t, err)

	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.RequestBody == nil {
				continue
			}
			visitSchemas(operation.OperationID, operation.RequestBody.Value.Content.Get("application/json").Schema.Value, func(path string, schema *openapi3.Schema) {
				if len(schema.Properties) > 0 {
					assert.Equal(t, new(false), schema.AdditionalProperties.Has, path)
				}
			})
		}
	}
}

func visitSchemas(path string, schema *openapi3.Schema, visit func(string, *openapi3.Schema)) {
	visit(path, schema)
	for name, property := range schema.Properties {
		visitSchemas(path+"."+name, property.Value, visit)
	}
	for _, child := range append(openapi3.SchemaRefs{schema.Items, schema.AdditionalProperties.Schema}, schema.OneOf...) {
		if child != nil {
			visitSchemas(path+".*", child.Value, visit)
		}
	}
}
