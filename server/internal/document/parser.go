package document

import (
	"fmt"
	"path"
	"strconv"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/schema"
)

// Parser validates request bodies against the document schemas of the OpenAPI file.
type Parser struct {
	schemasByType map[string]*openapi3.Schema
}

// NewParser returns a Parser for the members of spec's ClubDocument union.
func NewParser(spec *openapi3.T) *Parser {
	schemas := spec.Components.Schemas
	parser := &Parser{schemasByType: map[string]*openapi3.Schema{}}
	for documentType, mapping := range schemas["ClubDocument"].Value.Discriminator.Mapping {
		parser.schemasByType[documentType] = schemas[path.Base(mapping.Ref)].Value
	}
	return parser
}

// Parse validates body as the document with the given type and id.
func (p *Parser) Parse(documentType string, id uuid.UUID, body []byte) (Document, error) {
	documentSchema, isKnownType := p.schemasByType[documentType]
	if !isKnownType {
		return Document{}, apperror.NewInvalidField("type", "is not a document type")
	}
	object, err := schema.DecodeObject(body, documentSchema)
	if err != nil {
		return Document{}, err
	}
	if err := validateEventPeriod(object); err != nil {
		return Document{}, err
	}
	if err := validateLocalIDs(object); err != nil {
		return Document{}, err
	}
	document, err := splitObject(object)
	if err != nil {
		return Document{}, err
	}
	if document.ID != id {
		return Document{}, apperror.NewInvalidField("id", "must equal the id in the path")
	}
	return document, nil
}

func validateEventPeriod(object map[string]any) error {
	if object["documentType"] == "event" && !getInstant(object, "end").After(getInstant(object, "start")) {
		return apperror.NewInvalidField("end", "must be after start")
	}
	return nil
}

// getInstant reads a property whose format the schema has already checked.
func getInstant(object map[string]any, field string) time.Time {
	text, _ := object[field].(string)
	instant, _ := time.Parse(time.RFC3339, text)
	return instant
}

func validateLocalIDs(object map[string]any) error {
	for _, field := range []string{"entries", "checklist", "players"} {
		if err := validateUniqueIDs(field, object[field]); err != nil {
			return err
		}
	}
	for _, frame := range listFrames(object) {
		if err := validateUniqueIDs(frame.path+".items", getProperty(frame.value, "items")); err != nil {
			return err
		}
	}
	return nil
}

func validateUniqueIDs(listPath string, list any) error {
	elements, _ := list.([]any)
	isSeen := make(map[any]bool, len(elements))
	for index, element := range elements {
		id := getProperty(element, "id")
		if isSeen[id] {
			return apperror.NewInvalidField(fmt.Sprintf("%s.%d.id", listPath, index), "must be unique in its list")
		}
		isSeen[id] = true
	}
	return nil
}

type locatedFrame struct {
	path  string
	value any
}

// listFrames returns the board frames of a document of any type.
func listFrames(object map[string]any) []locatedFrame {
	for _, field := range []string{"formationFrame", "sketchFrame"} {
		if frame, exists := object[field]; exists {
			return []locatedFrame{{path: field, value: frame}}
		}
	}
	frames, _ := object["frames"].([]any)
	located := make([]locatedFrame, len(frames))
	for index, frame := range frames {
		located[index] = locatedFrame{path: "frames." + strconv.Itoa(index), value: frame}
	}
	return located
}

func getProperty(value any, name string) any {
	object, _ := value.(map[string]any)
	return object[name]
}
