package document

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/internal/apperror"
)

func newParser(t testing.TB) *Parser {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	return NewParser(spec)
}

func marshal(t testing.TB, value any) []byte {
	t.Helper()
	body, err := json.Marshal(value)
	require.NoError(t, err)
	return body
}

func getID(object sample.Object) uuid.UUID {
	return uuid.MustParse(object["id"].(string))
}

func TestAnInvalidDocumentNamesItsField(t *testing.T) {
	parser, generator := newParser(t), sample.NewGenerator(uuid.New(), 1)
	withItems := func(items ...sample.Object) []sample.Object {
		return []sample.Object{{"index": 0, "durationMs": 1000, "items": items}}
	}
	cone := sample.Object{"id": "a", "type": "cone", "x": 0, "y": 0, "label": ""}
	cases := []struct {
		name, documentType, field string
		value                     any
		expectedField             string
	}{
		{"empty title", "exercise", "title", "", "title"},
		{"long title", "exercise", "title", strings.Repeat("a", 81), "title"},
		{"fractional count", "exercise", "series", 1.5, "series"},
		{"null for an optional field", "exercise", "surface", nil, "surface"},
		{"unknown sport", "exercise", "sport", "rugby", "sport"},
		{"61 items", "exercise", "frames", generator.NewExercise(1, 61)["frames"], "frames.0.items"},
		{"coordinate out of range", "exercise", "frames", withItems(sample.Object{"id": "a", "type": "cone", "x": 1.1, "y": 0, "label": ""}), "frames.0.items.0.x"},
		{"missing nested field", "exercise", "frames", withItems(sample.Object{"id": "a", "type": "cone", "x": 0, "label": ""}), "frames.0.items.0.y"},
		{"repeated item id", "exercise", "frames", withItems(cone, cone), "frames.0.items.1.id"},
		{"field in another letter case", "note", "clubid", uuid.New(), "clubid"},
		{"malformed UUID", "note", "clubId", "club-1", "clubId"},
		{"id other than the path's", "note", "id", uuid.New(), "id"},
		{"type other than the path's", "note", "documentType", "team", "documentType"},
		{"impossible date", "session", "date", "2026-02-30", "date"},
		{"end before start", "event", "end", "2020-01-01T00:00:00Z", "end"},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			object := generator.NewDocument(c.documentType)
			id := getID(object)
			object[c.field] = c.value

			_, err := parser.Parse(c.documentType, id, marshal(t, object))

			var appError *apperror.Error
			require.ErrorAs(t, err, &appError)
			assert.Contains(t, appError.Fields, c.expectedField)
		})
	}
}

func TestAValidationErrorDoesNotQuoteTheValue(t *testing.T) {
	note := sample.NewGenerator(uuid.New(), 1).NewDocument("note")
	note["color"] = "private text"

	_, err := newParser(t).Parse("note", getID(note), marshal(t, note))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "private text")
}

func TestATitleIsMeasuredInCharacters(t *testing.T) {
	note := sample.NewGenerator(uuid.New(), 1).NewDocument("note")
	note["title"] = strings.Repeat("⚽", 80)

	_, err := newParser(t).Parse("note", getID(note), marshal(t, note))

	assert.NoError(t, err)
}

func TestEqualContentHasEqualBytesHoweverItIsSpelled(t *testing.T) {
	parser, id := newParser(t), uuid.New()
	metadata := fmt.Sprintf(`"id":%q,"clubId":%q,"documentType":"team","version":0,"updatedAt":"2026-09-01T10:00:00Z","deleted":false`, id, id)

	first, err := parser.Parse("team", id, []byte(`{`+metadata+`,"name":"A","sport":"futsal","size":5,"players":[]}`))
	require.NoError(t, err)
	second, err := parser.Parse("team", id, []byte(`{ "size": 5.0, "players": [ ], "sport": "futsal", "name": "\u0041", `+metadata+`}`))
	require.NoError(t, err)

	assert.Equal(t, first.Content, second.Content)
}

// FuzzParse checks that a body is either refused with a 422 or survives storage unchanged.
func FuzzParse(f *testing.F) {
	parser, id := newParser(f), uuid.MustParse("00000000-0000-4000-8000-000000000001")
	generator := sample.NewGenerator(id, 1)
	for _, documentType := range sample.Types {
		object := generator.NewDocument(documentType)
		object["id"] = id
		f.Add(documentType, marshal(f, object))
	}
	for _, body := range []string{"", "null", "[]", "{", `{"id":"\ud800"}`, "\xff", strings.Repeat("[", 20000)} {
		f.Add("note", []byte(body))
	}

	f.Fuzz(func(t *testing.T, documentType string, body []byte) {
		write, err := parser.Parse(documentType, id, body)
		if err != nil {
			require.True(t, apperror.HasCode(err, apperror.ValidationFailed), "%v", err)
			return
		}
		encoded := resolve(t, write, nil).Document.Encode()
		require.True(t, utf8.Valid(encoded))
		reparsed, err := parser.Parse(documentType, id, encoded)
		require.NoError(t, err)
		require.Equal(t, string(write.Content), string(reparsed.Content))

		// decodeStored uses encoding/json, so this also compares the two JSON libraries.
		for _, source := range [][]byte{body, encoded} {
			decoded, err := decodeStored(source)
			require.NoError(t, err)
			require.JSONEq(t, string(write.Content), string(decoded.Content))
		}
	})
}

func BenchmarkParse(b *testing.B) {
	parser, generator := newParser(b), sample.NewGenerator(uuid.New(), 1)
	for name, exercise := range map[string]sample.Object{"3x14": generator.NewExercise(3, 14), "30x60": generator.NewExercise(30, 60)} {
		b.Run(name, func(b *testing.B) {
			id, body := getID(exercise), marshal(b, exercise)
			b.SetBytes(int64(len(body)))
			b.ReportAllocs()
			for b.Loop() {
				_, err := parser.Parse("exercise", id, body)
				require.NoError(b, err)
			}
		})
	}
}
