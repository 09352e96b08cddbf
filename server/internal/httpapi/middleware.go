package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

const requestTimeout = 60 * time.Second

// getRoute returns the method and the route pattern. The path itself can hold a token.
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

// observeRequest logs and measures every request.
func (s *server) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	route, status, duration := getRoute(c), c.Writer.Status(), time.Since(startedAt)
	s.Metrics.ObserveRequest(route, status, duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("route", route),
		slog.Int("status", status),
		slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
	}
	if principal, isSignedIn := findPrincipal(c); isSignedIn {
		attributes = append(attributes, slog.String("user_id", principal.UserID.String()))
	}
	if err := c.Errors.Last(); err != nil {
		level, attributes = slog.LevelError, append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanic turns a panic into a logged 500. Gin's own logger would print the request's path.
var recoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
})

func setRequestDefaults(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	original := c.Request
	ctx, cancel := context.WithTimeout(original.Context(), requestTimeout)
	defer cancel()
	defer func() { c.Request = original }()
	c.Request = original.WithContext(ctx)
	c.Next()
}

// respondWithoutBody writes the status of a route that has no response body, or its error.
func respondWithoutBody(c *gin.Context, status int, err error) {
	if !hasFailed(c, err) {
		c.Status(status)
	}
}

// respond writes the API form of value with status 200, or the error.
func respond[Domain, API any](c *gin.Context, value Domain, err error, convert func(Domain) API) {
	if !hasFailed(c, err) {
		c.JSON(http.StatusOK, convert(value))
	}
}
