package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/internal/ratelimit"
)

// ipv6NetworkBits is the prefix that one subscriber usually controls.
const ipv6NetworkBits = 64

var (
	passwordAttemptsPerAddress = ratelimit.Rule{Name: "password attempts per address", Count: 10, Period: 15 * time.Minute}
	codeMailsPerAddress        = ratelimit.Rule{Name: "code mails per address", Count: 10, Period: time.Hour}
	invitesPerAddress          = ratelimit.Rule{Name: "invites per address", Count: 10, Period: time.Hour}
	invitesPerUser             = ratelimit.Rule{Name: "invites per user", Count: 300, Period: 24 * time.Hour}
	supportMessagesPerUser     = ratelimit.Rule{Name: "support messages per user", Count: 10, Period: time.Hour}
	exportsPerUser             = ratelimit.Rule{Name: "exports per user", Count: 10, Period: time.Hour}
	crestUploadsPerUser        = ratelimit.Rule{Name: "crest uploads per user", Count: 30, Period: time.Hour}
)

// isAllowed counts a request by subject. It returns false when it has written a 429.
func (s *server) isAllowed(c *gin.Context, rule ratelimit.Rule, subject string) bool {
	return !hasFailed(c, s.Limiter.Consume(c.Request.Context(), rule, subject))
}

func (s *server) isUserAllowed(c *gin.Context, rule ratelimit.Rule) bool {
	return s.isAllowed(c, rule, getPrincipal(c).UserID.String())
}

// isIPAllowed applies the limit that the sign-in, mail and invite routes share.
func (s *server) isIPAllowed(c *gin.Context) bool {
	subject := c.ClientIP()
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return s.isAllowed(c, ratelimit.Rule{Name: "requests per IP address", Count: s.RateLimitIPPerMinute, Period: time.Minute}, subject)
}
