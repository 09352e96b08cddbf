package testserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
)

// Object is a JSON object.
type Object = map[string]any

var httpClient = &http.Client{Timeout: WaitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// Request is one API call. Body is sent as it is when it is a []byte, else as JSON.
type Request struct {
	Method      string
	Path        string
	Body        any
	AccessToken string
	Headers     map[string]string
}

// Response is a complete response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// TrySend makes a request. It is safe on any goroutine, because it never fails the test.
func (s *Server) TrySend(request Request) (Response, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return Response{}, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), request.Method, s.URL+request.Path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	if request.AccessToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.AccessToken)
	}
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: s.t, request: httpRequest}, err
}

// Send makes a request, and fails the test if the response breaks the OpenAPI file.
func (s *Server) Send(request Request) Response {
	s.t.Helper()
	response, err := s.TrySend(request)
	require.NoError(s.t, err)
	if bodySchema := response.findSchema(); bodySchema != nil {
		var value any
		require.NoError(s.t, json.Unmarshal(response.Body, &value))
		require.NoError(s.t, bodySchema.VisitJSON(value), "%s %s", request.Method, request.Path)
	}
	return response
}

// SendAll makes the requests at the same time.
func (s *Server) SendAll(requests ...Request) []Response {
	responses, errs := make([]Response, len(requests)), make([]error, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { responses[index], errs[index] = s.TrySend(request) })
	}
	group.Wait()
	require.NoError(s.t, errors.Join(errs...))
	return responses
}

// Call makes an anonymous request.
func (s *Server) Call(method, path string, body any) Response {
	s.t.Helper()
	return s.Send(Request{Method: method, Path: path, Body: body})
}

// Download fetches a URL of a stand-in or of the metrics listener.
func (b *Backend) Download(url string) Response {
	response, err := b.Connect(url).TrySend(Request{Method: http.MethodGet})
	require.NoError(b.t, err)
	return response
}

func (r Response) findSchema() *openapi3.Schema {
	router, err := loadRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(r.request)
	if err != nil {
		return nil
	}
	definition := route.Operation.Responses.Status(r.Status)
	if r.Status >= http.StatusBadRequest {
		definition = route.Operation.Responses.Default()
	}
	require.NotNil(r.t, definition, "status %d is not declared", r.Status)
	if content := definition.Value.Content.Get("application/json"); content != nil {
		return content.Schema.Value
	}
	return nil
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%s", r.Body)
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.APIError {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var apiError api.APIError
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expectedCode, string(apiError.Code))
	return apiError
}

// RequireInvalidField fails the test unless the response is a 422 that names field.
func (r Response) RequireInvalidField(field string) {
	r.t.Helper()
	apiError := r.RequireError(http.StatusUnprocessableEntity, "validation_failed")
	require.NotNil(r.t, apiError.Fields)
	require.Contains(r.t, *apiError.Fields, field)
}

// Decode requires a successful response and parses its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
