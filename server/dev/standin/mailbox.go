package standin

import (
	"fmt"
	"io"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

// Mail is one received mail, decoded.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	ReplyTo string `json:"replyTo,omitempty"`
}

// Mailbox is an SMTP backend that keeps what it receives in memory.
type Mailbox struct {
	// IsDown makes the server refuse every connection with a temporary error.
	IsDown atomic.Bool

	mutex sync.Mutex
	mails []Mail
}

// List returns the mails to an address, oldest first. An empty address lists all.
func (m *Mailbox) List(to string) []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []Mail{}
	for _, mail := range m.mails {
		if to == "" || strings.EqualFold(mail.To, to) {
			matches = append(matches, mail)
		}
	}
	return matches
}

// NewSession implements smtp.Backend.
func (m *Mailbox) NewSession(*smtp.Conn) (smtp.Session, error) {
	if m.IsDown.Load() {
		return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
	}
	return &mailSession{mailbox: m}, nil
}

func (m *Mailbox) add(mail Mail) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = append(m.mails, mail)
}

type mailSession struct {
	mailbox    *Mailbox
	recipients []string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Logout() error                        { return nil }
func (s *mailSession) Reset()                               { s.recipients = nil }

func (s *mailSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *mailSession) Data(message io.Reader) error {
	envelope, err := enmime.ReadEnvelope(message)
	if err != nil {
		return fmt.Errorf("decode mail: %w", err)
	}
	for _, recipient := range s.recipients {
		s.mailbox.add(Mail{
			To:      recipient,
			Subject: envelope.GetHeader("Subject"),
			Text:    envelope.Text,
			HTML:    envelope.HTML,
			ReplyTo: envelope.GetHeader("Reply-To"),
		})
	}
	return nil
}
