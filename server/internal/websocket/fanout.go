package websocket

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// publishDelay gathers the events of a busy instance into one Redis message.
	publishDelay   = 5 * time.Millisecond
	publishTimeout = 2 * time.Second
)

// eventBatch is one message on the Redis channel.
type eventBatch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Events     []event   `json:"events"`
}

// Run exchanges events with the other instances until ctx is done, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { h.publishEvents(ctx) })
	loops.Go(func() { h.receiveEvents(ctx) })
	loops.Wait()
	close(h.stopping)
	h.sockets.Wait()
}

func (h *Hub) publishEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-h.publishQueue:
			time.Sleep(publishDelay)
			batch := eventBatch{InstanceID: h.instanceID, Events: []event{first}}
			for range len(h.publishQueue) {
				batch.Events = append(batch.Events, <-h.publishQueue)
			}
			if err := h.publishBatch(ctx, batch); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "live updates were not published", "event_count", len(batch.Events), "error", err)
			}
		}
	}
}

func (h *Hub) publishBatch(ctx context.Context, batch eventBatch) error {
	payload, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return h.redis.Publish(ctx, h.channel, payload).Err()
}

// receiveEvents relies on go-redis to reconnect and subscribe again.
func (h *Hub) receiveEvents(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	defer subscription.Close()
	received := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case item := <-received:
			switch item := item.(type) {
			case *redis.Subscription:
				h.announceReady()
			case *redis.Message:
				h.deliverBatch(ctx, item.Payload)
			}
		}
	}
}

func (h *Hub) deliverBatch(ctx context.Context, payload string) {
	var batch eventBatch
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		h.logger.WarnContext(ctx, "live update is malformed", "error", err)
		return
	}
	if batch.InstanceID == h.instanceID {
		return
	}
	for _, change := range batch.Events {
		h.deliver(change)
	}
}
