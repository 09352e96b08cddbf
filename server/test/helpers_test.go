package test

import (
	"maps"
	"testing"
	"time"

	"chalkline.app/server/dev/testserver"
)

type Object = testserver.Object

// startServer marks the test parallel and gives it a server and a database of its own.
func startServer(t *testing.T, overrides ...map[string]string) *testserver.Server {
	t.Helper()
	t.Parallel()
	return testserver.Start(t, overrides...)
}

// withFields returns a copy of document with some fields replaced.
func withFields(document, changes Object) Object {
	changed := maps.Clone(document)
	maps.Copy(changed, changes)
	return changed
}

func listValues(documents []Object, field string) []any {
	values := make([]any, len(documents))
	for index, document := range documents {
		values[index] = document[field]
	}
	return values
}

func listStatuses(responses []testserver.Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	return statuses
}

const day = 24 * time.Hour
