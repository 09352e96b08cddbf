// Package mail renders Chalkline's mails as text and HTML, and sends them over SMTP.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"log/slog"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"chalkline.app/server/internal/config"
)

const smtpTimeout = 20 * time.Second

var (
	//go:embed templates/message.txt
	textSource   string
	textTemplate = texttemplate.Must(texttemplate.New("text").Parse(textSource))

	//go:embed templates/message.html
	htmlSource   string
	htmlTemplate = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
)

// content fills both templates. Empty fields are left out.
type content struct {
	To      string
	ReplyTo string
	Subject string
	Heading string
	Body    string
	Code    string
	Action  string
	Link    string
	Footer  string
}

// Sender sends each mail over a new SMTP connection.
type Sender struct {
	client       *gomail.Client
	from         string
	publicURL    string
	supportEmail string
	logger       *slog.Logger
}

// NewSender returns a Sender. It opens no connection.
func NewSender(settings config.Config, logger *slog.Logger) (*Sender, error) {
	smtp := settings.SMTP
	options := []gomail.Option{gomail.WithPort(smtp.Port), gomail.WithTimeout(smtpTimeout)}
	switch smtp.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if smtp.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(smtp.Username), gomail.WithPassword(smtp.Password))
	}
	client, err := gomail.NewClient(smtp.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{
		client:       client,
		from:         smtp.From,
		publicURL:    strings.TrimSuffix(settings.PublicURL, "/"),
		supportEmail: settings.SupportEmail,
		logger:       logger,
	}, nil
}

// send returns an error only when a retry could succeed.
func (s *Sender) send(ctx context.Context, mail content) error {
	message := gomail.NewMsg()
	message.Subject(mail.Subject)
	err := errors.Join(
		message.From(s.from),
		message.To(mail.To),
		message.SetBodyTextTemplate(textTemplate, mail),
		message.AddAlternativeHTMLTemplate(htmlTemplate, mail),
	)
	if mail.ReplyTo != "" {
		err = errors.Join(err, message.ReplyTo(mail.ReplyTo))
	}
	if err != nil {
		return fmt.Errorf("compose mail: %w", err)
	}

	err = s.client.DialAndSendWithContext(ctx, message)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case err == nil:
		return nil
	case !isSendError:
		return fmt.Errorf("send mail: %w", err)
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500:
		s.logger.WarnContext(ctx, "SMTP server permanently rejected a recipient", "smtp_code", sendError.ErrorCode())
		return nil
	default:
		// The text of a SendError lists the recipients, and errors are logged.
		return fmt.Errorf("send mail: %s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
}
