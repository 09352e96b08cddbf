package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (s *server) GetCapabilities(c *gin.Context) {
	c.JSON(http.StatusOK, api.Capabilities{IsPurchaseAvailable: s.Subscriptions.IsPurchaseAvailable()})
}

func (s *server) CheckLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

// CheckReadiness ignores Redis, SMTP and S3, because writes and pulls work without them.
func (s *server) CheckReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := s.PingDatabase(ctx); err != nil {
		_ = c.Error(err)
		abortWithError(c, apperror.New(apperror.ServiceUnavailable, "PostgreSQL is unreachable"))
		return
	}
	s.CheckLiveness(c)
}
