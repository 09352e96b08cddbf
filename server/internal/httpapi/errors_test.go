package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
)

func TestEveryErrorCodeOfTheSpecHasAStatus(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var mappedCodes []any
	for code := range statusByCode {
		mappedCodes = append(mappedCodes, string(code))
	}

	assert.ElementsMatch(t, spec.Components.Schemas["ErrorCode"].Value.Enum, mappedCodes)
}

func TestAPanicBecomesA500ThatRevealsNothing(t *testing.T) {
	router := gin.New()
	router.GET("/", recoverPanic, func(*gin.Context) { panic("private detail") })
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, recorder.Body.String())
}
