package testserver

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
)

// Socket is a client's WebSocket.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// Dial opens a socket and sends accessToken as its first message.
func (s *Server) Dial(accessToken string) *Socket {
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+"/ws", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.WriteJSON(api.LiveAuthentication{AccessToken: accessToken}))
	return &Socket{t: s.t, connection: connection}
}

// Subscribe opens a socket for user on this instance, and waits until it is ready.
func (s *Server) Subscribe(user *User) *Socket {
	socket := s.Dial(user.AccessToken)
	socket.RequireReady()
	return socket
}

// IsAccepted reports whether the server answered the token with {ready}.
func (s *Socket) IsAccepted() bool {
	message, err := s.readMessage()
	return err == nil && message.Ready != nil
}

// RequireReady fails the test unless the next message is {ready}.
func (s *Socket) RequireReady() {
	require.True(s.t, s.IsAccepted())
}

// ReadClubID returns the club of the next change message.
func (s *Socket) ReadClubID() uuid.UUID {
	for {
		message, err := s.readMessage()
		require.NoError(s.t, err)
		if message.ClubID != nil {
			return *message.ClubID
		}
	}
}

// ReadCloseCode discards messages until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	for {
		if _, err := s.readMessage(); err != nil {
			closeError, isClose := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, isClose, "%v", err)
			return closeError.Code
		}
	}
}

// Close closes the socket before the test ends.
func (s *Socket) Close() {
	require.NoError(s.t, s.connection.Close())
}

func (s *Socket) readMessage() (message api.LiveMessage, err error) {
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	err = s.connection.ReadJSON(&message)
	return message, err
}
