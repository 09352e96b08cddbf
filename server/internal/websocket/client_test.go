package websocket

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	gorilla "github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/internal/auth"
)

// notifyingAuthenticator accepts any token, and changes a club while it checks the sign-in.
type notifyingAuthenticator struct{ hub *Hub }

func (notifyingAuthenticator) ParseAccessToken(string) (auth.Principal, error) {
	return auth.Principal{UserID: uuid.New()}, nil
}

func (a notifyingAuthenticator) CheckAuthSession(_ context.Context, principal auth.Principal) error {
	a.hub.NotifyClubChanged(uuid.New(), []uuid.UUID{principal.UserID})
	return nil
}

func TestReadyPrecedesAChangeMadeDuringAuthentication(t *testing.T) {
	hub := NewHub(nil, "test", slog.New(slog.DiscardHandler))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		hub.Accept(writer, request, notifyingAuthenticator{hub})
	}))
	defer server.Close()
	connection, response, err := gorilla.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	defer connection.Close()

	require.NoError(t, connection.WriteJSON(map[string]string{"accessToken": "token"}))

	var first message
	require.NoError(t, connection.ReadJSON(&first))
	assert.Equal(t, message{IsReady: true}, first)
}
