package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"chalkline.app/server/api"
)

var (
	//go:embed link_page.html
	linkPageSource   string
	linkPageTemplate = template.Must(template.New("link").Parse(linkPageSource))
)

// linkPage fills the page that opens chalkline://{Host}/{Subject}.
type linkPage struct {
	Heading string
	Hint    string
	Host    string
	Subject string
}

const sharedLinkHint = "Only the club's coaching staff can see it."

func (s *server) OpenSignInLink(c *gin.Context, token api.Token) {
	renderLinkPage(c, linkPage{"Sign in to Chalkline", "On another device? Enter the code from the email in the app.", "sign-in", token})
}

func (s *server) OpenInviteLink(c *gin.Context, token api.Token) {
	renderLinkPage(c, linkPage{"You're invited to a coaching staff", "Sign in with the address that the invite was sent to.", "invite", token})
}

func (s *server) OpenExerciseLink(c *gin.Context, id api.ID) {
	renderLinkPage(c, linkPage{"An exercise was shared with you", sharedLinkHint, "exercise", id.String()})
}

func (s *server) OpenSessionLink(c *gin.Context, id api.ID) {
	renderLinkPage(c, linkPage{"A session was shared with you", sharedLinkHint, "session", id.String()})
}

func (s *server) OpenMatchLink(c *gin.Context, id api.ID) {
	renderLinkPage(c, linkPage{"A match-day setup was shared with you", sharedLinkHint, "match", id.String()})
}

// renderLinkPage reads and consumes nothing, because mail scanners follow links.
func renderLinkPage(c *gin.Context, page linkPage) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(http.StatusOK, render.HTML{Template: linkPageTemplate, Data: page})
}
