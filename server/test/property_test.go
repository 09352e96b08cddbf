package test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"chalkline.app/server/api"
)

// edgeCaseValues are JSON values at the edges of what Go and PostgreSQL accept.
var edgeCaseValues = []string{
	`null`, `true`, `0`, `-1`, `1.5`, `1e3`, `1e308`, `1e999`,
	`9007199254740991`, `9223372036854775808`, `[]`, `[null]`, `{}`, `{"id":{}}`,
	`""`, `" "`, `"\u0000"`, `"abc\u0000defgh"`, `"\ud800"`, `"%s' OR 1=1 --?"`,
	`"00000000-0000-0000-0000-000000000000"`, `"FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"`,
	`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59.999999999-23:59"`, `"2026-02-30T00:00:00Z"`,
	`"2026-01-01T1:00:00Z"`, `"2026-01-01T00:00:00,5+24:00"`, `"ü@bücher.example"`, `"\"a b\"@example.org"`,
}

var edgeCaseSegments = []string{"%00", "%FF", "%20", "0", uuid.Nil.String(), uuid.NewString(), "%7B" + uuid.NewString() + "%7D", strings.Repeat("a", 500)}

func TestNoFieldValueGivesA500(t *testing.T) {
	t.Parallel()
	for operationID, tested := range listRoutesWithBody(t) {
		t.Run(operationID, func(t *testing.T) {
			current, _ := newScenario(startServer(t, withOwnRedis))
			method, path, body := tested.newRequest(current)
			for field := range body.(Object) {
				for _, value := range edgeCaseValues {
					response := current.caller.Call(method, path, withFields(body.(Object), Object{field: json.RawMessage(value)}))
					assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %s", field, value)
					resetRateLimits(current.server) // A 429 would keep the next value from reaching the database.
				}
			}
		})
	}
}

func TestNoPathParameterGivesA500(t *testing.T) {
	current, _ := newScenario(startServer(t))
	for _, tested := range routesByOperationID {
		method, path, body := tested.newRequest(current)
		segments := strings.Split(path, "/")
		for index := 2; index < len(segments); index++ {
			for _, segment := range edgeCaseSegments {
				changedPath := strings.Join(slices.Replace(slices.Clone(segments), index, index+1, segment), "/")
				response := current.caller.Call(method, changedPath, body)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s", method, changedPath)
			}
		}
	}
}

func TestNoCursorOrIdempotencyKeyGivesA500(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	cursor := club.Admin.Pull("").Cursor

	rapid.Check(t, func(t *rapid.T) {
		since := cursor[:rapid.IntRange(0, len(cursor)).Draw(t, "prefixLength")] + rapid.StringMatching(`[\w-]{0,12}|.{0,4}`).Draw(t, "suffix")
		key := rapid.StringMatching(`[ -~é]{0,140}`).Draw(t, "key")

		assert.Less(t, club.Admin.Call("GET", "/sync?since="+url.QueryEscape(since), nil).Status, http.StatusInternalServerError)
		assert.Less(t, club.Admin.PutWithKey(club.NewDocument("note"), key).Status, http.StatusInternalServerError)
	})
}

// Each edit starts from any earlier state of the document, with any clock.
func TestEveryEditIsBuiltOnOrStillReadable(t *testing.T) {
	club := startServer(t).CreateClub()
	cursor := ""

	rapid.Check(t, func(t *rapid.T) {
		states := []Object{club.NewDocument("note")}
		isExpected := map[any]bool{}
		for index := range rapid.IntRange(1, 5).Draw(t, "editCount") {
			base, title := rapid.SampledFrom(states).Draw(t, "base"), fmt.Sprint("Edit ", index)
			result := club.Admin.Save(withFields(base, Object{
				"title":     title,
				"deleted":   rapid.Bool().Draw(t, "isDeleted"),
				"updatedAt": rapid.SampledFrom([]string{earlier, later, "2099-01-01T00:00:00Z"}).Draw(t, "updatedAt"),
			}))
			if base["version"] == states[len(states)-1]["version"] {
				delete(isExpected, base["title"])
			}
			states, isExpected[title] = append(states, result.Document), true
		}

		var documents []Object
		documents, cursor = club.Admin.PullAll(cursor)
		assert.ElementsMatch(t, slices.Collect(maps.Keys(isExpected)), listValues(documents, "title"))
	})
}

func listRoutesWithBody(t *testing.T) map[string]route {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	routes := map[string]route{}
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.RequestBody != nil {
				routes[operation.OperationID] = routesByOperationID[operation.OperationID]
			}
		}
	}
	return routes
}
