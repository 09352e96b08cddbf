// Package httpapi maps HTTP to the domain packages, and their errors to status codes.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/document"
	"chalkline.app/server/internal/export"
	"chalkline.app/server/internal/metrics"
	"chalkline.app/server/internal/ratelimit"
	"chalkline.app/server/internal/subscription"
	"chalkline.app/server/internal/support"
	"chalkline.app/server/internal/websocket"
)

const minCompressedBytes = 16 << 10

// Options holds the dependencies of the routes.
type Options struct {
	Auth          *auth.Service
	Clubs         *club.Service
	Documents     *document.Service
	Exports       *export.Service
	Subscriptions *subscription.Service
	Support       *support.Service
	Hub           *websocket.Hub
	Limiter       *ratelimit.Limiter
	Metrics       *metrics.Metrics
	Logger        *slog.Logger
	Now           func() time.Time
	PingDatabase  func(context.Context) error

	TrustedProxies       []string
	RateLimitIPPerMinute int
}

// server implements the interface generated from the OpenAPI file.
type server struct {
	Options
	parser     *document.Parser
	operations map[string]operation
}

// NewHandler returns the handler of every route in the OpenAPI file.
func NewHandler(options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	routes := &server{Options: options, parser: document.NewParser(spec), operations: indexOperations(spec)}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("invalid TRUSTED_PROXIES: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.Use(routes.observeRequest, recoverPanic, setRequestDefaults, routes.enforceContract)
	api.RegisterHandlersWithOptions(router, routes, api.GinServerOptions{
		// The binding error quotes the value, and enforceContract has already named any invalid one.
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			abortWithError(c, apperror.NewInvalidField("parameters", "must each be given once"))
		},
	})

	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}
