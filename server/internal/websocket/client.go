package websocket

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	gorilla "github.com/gorilla/websocket"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
)

// CloseUnauthorized is the close code for a rejected token or an ended sign-in.
const CloseUnauthorized = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	// A sign-in that ended while Redis was down is noticed by this periodic check.
	authSessionCheckInterval = 5 * time.Minute

	maxSocketsPerUser = 100
	maxMessageBytes   = 4096
	sendQueueSize     = 16
	bufferBytes       = 512
)

var upgrader = gorilla.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   bufferBytes,
	WriteBufferSize:  bufferBytes,
	// Any origin is safe: the credential is a token in the first message, never a cookie.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Authenticator checks access tokens.
type Authenticator interface {
	ParseAccessToken(accessToken string) (auth.Principal, error)
	CheckAuthSession(ctx context.Context, principal auth.Principal) error
}

// message is the LiveMessage schema.
type message struct {
	IsReady bool      `json:"ready,omitzero"`
	ClubID  uuid.UUID `json:"clubId,omitzero"`
}

// client is one authenticated socket. Only its writeMessages goroutine writes to it.
type client struct {
	connection *gorilla.Conn
	principal  auth.Principal
	sendQueue  chan message
	signedOut  chan struct{}
	signOut    func()
}

// send drops the message when the queue is full. Nothing is lost, because any
// of the queued messages makes the device pull all of its clubs.
func (c *client) send(outgoing message) {
	select {
	case c.sendQueue <- outgoing:
	default:
	}
}

// Accept upgrades the request and serves the socket in the background. It
// returns false, having written no response, when the request is no handshake.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, authenticator Authenticator) bool {
	if !gorilla.IsWebSocketUpgrade(request) {
		return false
	}
	// Counting starts before the upgrade, while the HTTP server still waits for this request.
	h.sockets.Add(1)
	defer h.sockets.Done()
	// Upgrade writes its own error response.
	if connection, err := upgrader.Upgrade(writer, request, nil); err == nil {
		ctx := context.WithoutCancel(request.Context())
		h.sockets.Go(func() { h.serveSocket(ctx, connection, authenticator) })
	}
	return true
}

func (h *Hub) serveSocket(ctx context.Context, connection *gorilla.Conn, authenticator Authenticator) {
	defer connection.Close()
	closeCode := h.runClient(ctx, connection, authenticator)
	_ = connection.WriteControl(gorilla.CloseMessage, gorilla.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
}

// runClient serves a socket until it ends, and returns its close code.
func (h *Hub) runClient(ctx context.Context, connection *gorilla.Conn, authenticator Authenticator) int {
	principal, err := readPrincipal(connection, authenticator)
	if err != nil {
		return CloseUnauthorized
	}
	signedOut := make(chan struct{})
	client := &client{
		connection: connection,
		principal:  principal,
		sendQueue:  make(chan message, sendQueueSize),
		signedOut:  signedOut,
		signOut:    sync.OnceFunc(func() { close(signedOut) }),
	}
	// Queued before any event can be, and written only once the sign-in has been checked.
	client.send(message{IsReady: true})
	// Registering first means that a logout is either seen by the check or delivered as an event.
	if !h.register(client) {
		return gorilla.CloseTryAgainLater
	}
	defer h.unregister(client)
	if err := client.checkAuthSession(ctx, authenticator); err != nil {
		return getCloseCode(err)
	}
	return client.writeMessages(ctx, h.stopping, authenticator)
}

func readPrincipal(connection *gorilla.Conn, authenticator Authenticator) (auth.Principal, error) {
	connection.SetReadLimit(maxMessageBytes)
	var authentication struct {
		AccessToken string `json:"accessToken"`
	}
	err := errors.Join(connection.SetReadDeadline(time.Now().Add(authenticationTimeout)), connection.ReadJSON(&authentication))
	if err != nil {
		return auth.Principal{}, err
	}
	return authenticator.ParseAccessToken(authentication.AccessToken)
}

func (c *client) writeMessages(ctx context.Context, stopping <-chan struct{}, authenticator Authenticator) int {
	disconnected := make(chan struct{})
	go c.discardMessages(disconnected)
	pingTicks, checkTicks := time.Tick(pingInterval), time.Tick(authSessionCheckInterval)
	for {
		var err error
		select {
		case outgoing := <-c.sendQueue:
			err = errors.Join(c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)), c.connection.WriteJSON(outgoing))
		case <-pingTicks:
			err = c.connection.WriteControl(gorilla.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-checkTicks:
			err = c.checkAuthSession(ctx, authenticator)
		case <-c.signedOut:
			return CloseUnauthorized
		case <-disconnected:
			return gorilla.CloseNormalClosure
		case <-stopping:
			return gorilla.CloseGoingAway
		}
		if err != nil {
			return getCloseCode(err)
		}
	}
}

// discardMessages reads until the peer closes the socket or stops answering pings.
func (c *client) discardMessages(disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return c.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.connection.NextReader()
	}
}

func (c *client) checkAuthSession(ctx context.Context, authenticator Authenticator) error {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	return authenticator.CheckAuthSession(ctx, c.principal)
}

func getCloseCode(err error) int {
	if apperror.HasCode(err, apperror.Unauthorized) {
		return CloseUnauthorized
	}
	return gorilla.CloseTryAgainLater
}
