// Package websocket tells connected devices that one of their clubs has changed.
//
// An event names the users that it is for, as read with the change itself. The
// hub therefore keeps no membership state, and a revoked member hears nothing more.
package websocket

import (
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishQueueSize = 4096

// event is a changed club, or ended sign-ins.
type event struct {
	UserIDs             []uuid.UUID `json:"userIds"`
	ClubID              uuid.UUID   `json:"clubId,omitzero"`
	EndedAuthSessionIDs []uuid.UUID `json:"endedAuthSessionIds,omitempty"`
}

// Hub delivers events to this instance's sockets directly, and to other instances through Redis.
type Hub struct {
	redis        *redis.Client
	channel      string
	instanceID   uuid.UUID
	logger       *slog.Logger
	publishQueue chan event

	// stopping is closed when Run ends, and then every socket closes.
	stopping chan struct{}
	sockets  sync.WaitGroup

	mutex           sync.RWMutex
	clientsByUserID map[uuid.UUID][]*client
}

// NewHub returns a Hub that shares events with the hubs in the same namespace.
func NewHub(redisClient *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:           redisClient,
		channel:         namespace + ":live",
		instanceID:      uuid.New(),
		logger:          logger,
		publishQueue:    make(chan event, publishQueueSize),
		stopping:        make(chan struct{}),
		clientsByUserID: map[uuid.UUID][]*client{},
	}
}

// NotifyClubChanged sends {clubId} to every socket of userIDs. It does not block.
func (h *Hub) NotifyClubChanged(clubID uuid.UUID, userIDs []uuid.UUID) {
	h.broadcast(event{UserIDs: userIDs, ClubID: clubID})
}

// NotifyAuthSessionsEnded closes the sockets of those sign-ins. It does not block.
func (h *Hub) NotifyAuthSessionsEnded(userID uuid.UUID, authSessionIDs []uuid.UUID) {
	if len(authSessionIDs) > 0 {
		h.broadcast(event{UserIDs: []uuid.UUID{userID}, EndedAuthSessionIDs: authSessionIDs})
	}
}

// CountSockets returns the number of authenticated sockets on this instance.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	socketCount := 0
	for _, clients := range h.clientsByUserID {
		socketCount += len(clients)
	}
	return socketCount
}

func (h *Hub) broadcast(change event) {
	h.deliver(change)
	select {
	case h.publishQueue <- change:
	default:
		// Redis is down or far behind. Devices on other instances catch up on their next pull.
	}
}

func (h *Hub) deliver(change event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range change.UserIDs {
		for _, client := range h.clientsByUserID[userID] {
			switch {
			case change.EndedAuthSessionIDs == nil:
				client.send(message{ClubID: change.ClubID})
			case slices.Contains(change.EndedAuthSessionIDs, client.principal.AuthSessionID):
				client.signOut()
			}
		}
	}
}

// announceReady makes every device pull, after a period in which events may have been missed.
func (h *Hub) announceReady() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, clients := range h.clientsByUserID {
		for _, client := range clients {
			client.send(message{IsReady: true})
		}
	}
}

// register adds a client, unless its user already has maxSocketsPerUser.
func (h *Hub) register(added *client) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.principal.UserID
	if len(h.clientsByUserID[userID]) >= maxSocketsPerUser {
		return false
	}
	h.clientsByUserID[userID] = append(h.clientsByUserID[userID], added)
	return true
}

func (h *Hub) unregister(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.principal.UserID
	h.clientsByUserID[userID] = slices.DeleteFunc(h.clientsByUserID[userID], func(c *client) bool { return c == removed })
	if len(h.clientsByUserID[userID]) == 0 {
		delete(h.clientsByUserID, userID)
	}
}
