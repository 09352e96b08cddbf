package main

import (
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/dev/standin"
	"chalkline.app/server/internal/subscription"
)

// devRoutes serves the routes that exist only in the dev server.
type devRoutes struct {
	db      *gorm.DB
	clock   *standin.Clock
	mailbox *standin.Mailbox
}

// wrap adds the /dev routes, and CORS for the browser preview, in front of apiHandler.
func (d devRoutes) wrap(apiHandler http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          time.Hour,
	}))
	router.GET("/dev/mailbox", d.listMails)
	router.PUT("/dev/clock", d.setClock)
	router.PUT("/dev/clubs/:id/subscription", d.setSubscription)
	router.NoRoute(func(c *gin.Context) {
		c.Status(http.StatusOK) // Gin presets 404 here.
		apiHandler.ServeHTTP(c.Writer, c.Request)
	})

	// CORS does not apply to a WebSocket, and React Native sends an Origin of its own.
	mux := http.NewServeMux()
	mux.Handle("/ws", apiHandler)
	mux.Handle("/", router)
	return mux
}

func (d devRoutes) listMails(c *gin.Context) {
	c.JSON(http.StatusOK, d.mailbox.List(c.Query("to")))
}

// setClock takes {now}. A null now returns to the real time.
func (d devRoutes) setClock(c *gin.Context) {
	var body struct {
		Now *time.Time `json:"now"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		rejectRequest(c, err)
		return
	}
	d.clock.Reset()
	if body.Now != nil {
		d.clock.Set(*body.Now)
	}
	c.Status(http.StatusNoContent)
}

// setSubscription takes {trialEndsAt?, subscriptionStatus?, subscriptionExpiresAt?}.
// With it, tests that run in parallel expire one club without moving the shared clock.
func (d devRoutes) setSubscription(c *gin.Context) {
	clubID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		rejectRequest(c, err)
		return
	}
	var override subscription.Override
	if err := c.ShouldBindJSON(&override); err != nil {
		rejectRequest(c, err)
		return
	}
	if _, err := subscription.ApplyOverride(c.Request.Context(), d.db, clubID, override); err != nil {
		rejectRequest(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func rejectRequest(c *gin.Context, err error) {
	c.JSON(http.StatusUnprocessableEntity, gin.H{"code": "validation_failed", "message": err.Error()})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}
