package testserver

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/dev/standin"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

var (
	codePattern  = regexp.MustCompile(`(?m)^(\d{6})\s`)
	tokenPattern = regexp.MustCompile(`/open/[a-z-]+/(\w+)`)
)

// User is one signed-in device.
type User struct {
	Account           api.User `json:"user"`
	AccessToken       string
	RefreshToken      string
	IsPasswordCleared bool    `json:"passwordCleared"`
	Server            *Server `json:"-"`
}

// WriteResult is the response to a write, with its documents decoded.
type WriteResult struct {
	Outcome      string
	Document     Object
	ConflictCopy Object
}

// Page is the response to a pull, with its documents decoded.
type Page struct {
	api.SyncPage
	Documents []Object `json:"documents"`
}

// GenerateEmail returns an address that no other test uses.
func GenerateEmail() string {
	return uuid.NewString() + "@chalkline.test"
}

// SignUp creates an account with a new address.
func (s *Server) SignUp() *User {
	return s.SignUpAs(GenerateEmail())
}

// SignUpAs creates an account with the given address.
func (s *Server) SignUpAs(email string) *User {
	return s.ToUser(s.Call(http.MethodPost, "/auth/signup", Object{"email": email, "password": Password}))
}

// LogIn attempts a password sign-in.
func (s *Server) LogIn(email, password string) Response {
	return s.Call(http.MethodPost, "/auth/login", Object{"email": email, "password": password})
}

// ToUser requires a successful sign-in response.
func (s *Server) ToUser(response Response) *User {
	s.t.Helper()
	user := Decode[User](response)
	user.Server = s
	return &user
}

// ListMails returns the mails to an address whose subject contains subjectPart.
func (b *Backend) ListMails(to, subjectPart string) []standin.Mail {
	return slices.DeleteFunc(b.Mailbox.List(to), func(mail standin.Mail) bool { return !strings.Contains(mail.Subject, subjectPart) })
}

// WaitForMail runs trigger, and returns the next such mail.
func (b *Backend) WaitForMail(to, subjectPart string, trigger func()) standin.Mail {
	b.t.Helper()
	index := len(b.ListMails(to, subjectPart))
	trigger()
	b.WaitUntil("a mail arrives", func() bool { return len(b.ListMails(to, subjectPart)) > index })
	return b.ListMails(to, subjectPart)[index]
}

// RequestSignInMail asks for a sign-in mail and returns its code and its link's token.
func (s *Server) RequestSignInMail(email string) (code, token string) {
	mail := s.WaitForMail(email, "sign-in code", func() {
		s.Call(http.MethodPost, "/auth/magic", Object{"email": email}).RequireStatus(http.StatusAccepted)
	})
	return ExtractCode(mail), ExtractToken(mail)
}

// ExtractCode returns a mail's 6-digit code.
func ExtractCode(mail standin.Mail) string {
	return codePattern.FindStringSubmatch(mail.Text)[1]
}

// ExtractToken returns the token of a mail's link.
func ExtractToken(mail standin.Mail) string {
	return tokenPattern.FindStringSubmatch(mail.Text)[1]
}

// NewRequest returns a request with the user's access token.
func (u *User) NewRequest(method, path string, body any) Request {
	return Request{Method: method, Path: path, Body: body, AccessToken: u.AccessToken}
}

// Call makes a request as the user.
func (u *User) Call(method, path string, body any) Response {
	u.Server.t.Helper()
	return u.Server.Send(u.NewRequest(method, path, body))
}

// SignInAgain returns the same account on a new device.
func (u *User) SignInAgain() *User {
	return u.Server.ToUser(u.Server.LogIn(u.Account.Email, Password))
}

// NewWriteRequest returns the request that writes document under idempotencyKey.
func (u *User) NewWriteRequest(document Object, idempotencyKey string) Request {
	request := u.NewRequest(http.MethodPut, sample.GetPath(document), document)
	request.Headers = map[string]string{"Idempotency-Key": idempotencyKey}
	return request
}

// PutWithKey attempts a write under idempotencyKey.
func (u *User) PutWithKey(document Object, idempotencyKey string) Response {
	u.Server.t.Helper()
	return u.Server.Send(u.NewWriteRequest(document, idempotencyKey))
}

// Put attempts a write under a new key.
func (u *User) Put(document Object) Response {
	u.Server.t.Helper()
	return u.PutWithKey(document, uuid.NewString())
}

// Save requires a successful write.
func (u *User) Save(document Object) WriteResult {
	u.Server.t.Helper()
	return Decode[WriteResult](u.Put(document))
}

// Pull requires a successful pull.
func (u *User) Pull(since string) Page {
	u.Server.t.Helper()
	return Decode[Page](u.Call(http.MethodGet, "/sync?since="+url.QueryEscape(since), nil))
}

// PullAll follows the pages after since, and returns their documents and the last cursor.
func (u *User) PullAll(since string) (documents []Object, cursor string) {
	for {
		page := u.Pull(since)
		documents, since = append(documents, page.Documents...), page.Cursor
		if !page.HasMore {
			return documents, since
		}
		require.NotEmpty(u.Server.t, page.Documents, "a page with hasMore must make progress")
	}
}
