package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/schema"
)

const (
	maxBodyBytes = 1 << 20
	// A 2 MB crest takes a third more as base64.
	maxCrestBodyBytes = 3 << 20

	principalKey = "principal"
)

// operation is what the OpenAPI file requires of a request to one route.
type operation struct {
	acceptsToken  bool
	requiresToken bool
	// checksOwnAuthSession is true for the write route, which saves a round trip
	// by checking the sign-in in the statement that reads the membership.
	checksOwnAuthSession bool
	parameters           openapi3.Parameters
	bodySchema           *openapi3.Schema
}

// indexOperations keys spec's operations as getRoute does.
func indexOperations(spec *openapi3.T) map[string]operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			security := spec.Security
			if definition.Security != nil {
				security = *definition.Security
			}
			isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
			indexed := operation{
				acceptsToken:         len(security) > 0,
				requiresToken:        len(security) > 0 && !slices.ContainsFunc(security, isAnonymous),
				checksOwnAuthSession: definition.OperationID == "putDocument",
				parameters:           slices.Concat(pathItem.Parameters, definition.Parameters),
			}
			if definition.RequestBody != nil {
				indexed.bodySchema = definition.RequestBody.Value.Content.Get(gin.MIMEJSON).Schema.Value
			}
			operations[method+" "+toGinPath.Replace(path)] = indexed
		}
	}
	return operations
}

// enforceContract authenticates a request and validates its parameters as the
// OpenAPI file says. Handlers validate the body as they read it.
func (s *server) enforceContract(c *gin.Context) {
	current, exists := s.operations[getRoute(c)]
	if !exists {
		abortWithError(c, apperror.New(apperror.NotFound, "no such route"))
		return
	}
	hasToken := c.GetHeader("Authorization") != ""
	if current.requiresToken || (current.acceptsToken && hasToken) {
		if hasFailed(c, s.authenticate(c, current)) {
			return
		}
	}
	for _, parameter := range current.parameters {
		if hasFailed(c, validateParameter(c, parameter.Value)) {
			return
		}
	}
}

func (s *server) authenticate(c *gin.Context, current operation) error {
	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		accessToken = ""
	}
	principal, err := s.Auth.ParseAccessToken(accessToken)
	if err != nil {
		return err
	}
	c.Set(principalKey, principal)
	if current.checksOwnAuthSession {
		return nil
	}
	return s.Auth.CheckAuthSession(c.Request.Context(), principal)
}

func findPrincipal(c *gin.Context) (auth.Principal, bool) {
	value, _ := c.Get(principalKey)
	principal, isSignedIn := value.(auth.Principal)
	return principal, isSignedIn
}

// getPrincipal returns the caller, or the zero Principal for an anonymous request.
func getPrincipal(c *gin.Context) auth.Principal {
	principal, _ := findPrincipal(c)
	return principal
}

// validateParameter checks a path, query or header parameter. All are strings,
// and only path parameters are required.
func validateParameter(c *gin.Context, parameter *openapi3.Parameter) error {
	var value string
	switch parameter.In {
	case openapi3.ParameterInPath:
		value = c.Param(parameter.Name)
	case openapi3.ParameterInQuery:
		value = c.Query(parameter.Name)
	case openapi3.ParameterInHeader:
		value = c.GetHeader(parameter.Name)
	}
	if value == "" && !parameter.Required {
		return nil
	}
	return schema.Validate(parameter.Name, value, parameter.Schema.Value)
}

// readBody reads at most limit bytes. It rejects a larger declared length without reading.
func readBody(c *gin.Context, limit int64) ([]byte, error) {
	errTooLarge := apperror.New(apperror.PayloadTooLarge, "a request body is at most 1 MB, and a crest 2 MB")
	if c.Request.ContentLength > limit {
		return nil, errTooLarge
	}
	const maxPreallocatedBytes = 64 << 10
	body := bytes.NewBuffer(make([]byte, 0, min(c.Request.ContentLength, maxPreallocatedBytes)+bytes.MinRead))
	_, err := body.ReadFrom(http.MaxBytesReader(c.Writer, c.Request.Body, limit))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errTooLarge
	}
	if err != nil {
		// A 4xx would make the app reject an edit that only needs to be sent again.
		return nil, apperror.New(apperror.ServiceUnavailable, "the request body was not received in full")
	}
	return body.Bytes(), nil
}

// bindBody validates the body against the route's schema and decodes it into
// target. It returns false when it has written an error response.
func (s *server) bindBody(c *gin.Context, target any) bool {
	return s.bindBodyUpTo(c, maxBodyBytes, target)
}

// Every request schema forbids unknown properties, so the case-insensitive
// matching of encoding/json cannot bind a property that was not validated.
func (s *server) bindBodyUpTo(c *gin.Context, limit int64, target any) bool {
	body, err := readBody(c, limit)
	if hasFailed(c, err) {
		return false
	}
	if _, err := schema.DecodeObject(body, s.operations[getRoute(c)].bodySchema); hasFailed(c, err) {
		return false
	}
	if json.Unmarshal(body, target) != nil {
		abortWithError(c, apperror.NewInvalidField("body", "must not repeat a property"))
		return false
	}
	return true
}
