package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	reconnectDelay = time.Second
	// listenerPingInterval bounds how long a silently broken connection goes unnoticed.
	listenerPingInterval = 30 * time.Second
	subscriptionCapacity = 256
)

// Hub receives the events of all replicas and passes them to this replica's subscribers.
type Hub struct {
	pool   *pgxpool.Pool
	logger *slog.Logger

	mutex       sync.Mutex
	isListening bool
	// subscriptions holds the subscribers' channels by facility id.
	subscriptions map[uuid.UUID]map[chan Event]struct{}
}

// NewHub returns a hub that delivers nothing until Run is called.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, logger: logger, subscriptions: map[uuid.UUID]map[chan Event]struct{}{}}
}

// Run listens until ctx ends, and reconnects after a failure.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.listen(ctx)
		h.setListening(false)
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "live updates are interrupted", "error", err)
		time.Sleep(reconnectDelay)
	}
}

// IsListening reports whether the hub is connected to PostgreSQL.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

// Subscribe returns every event of facilityID. The channel is closed whenever an event could be
// missed: the hub is not listening, or the subscriber has fallen behind.
func (h *Hub) Subscribe(facilityID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	channel := make(chan Event, subscriptionCapacity)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		close(channel)
		return channel, func() {}
	}
	if h.subscriptions[facilityID] == nil {
		h.subscriptions[facilityID] = map[chan Event]struct{}{}
	}
	h.subscriptions[facilityID][channel] = struct{}{}
	return channel, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptions[facilityID], channel)
	}
}

func (h *Hub) listen(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on %s: %w", channelName, err)
	}
	h.setListening(true)

	for {
		if err := h.receiveEvent(ctx, connection); err != nil {
			return err
		}
	}
}

// receiveEvent publishes the next event, or pings the connection if none arrives in time.
func (h *Hub) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if err != nil && waitContext.Err() != nil {
		pingContext, cancelPing := context.WithTimeout(ctx, listenerPingInterval)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}

	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	h.publish(event)
	return nil
}

func (h *Hub) publish(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for channel := range h.subscriptions[event.FacilityID] {
		select {
		case channel <- event:
		default:
			close(channel)
			delete(h.subscriptions[event.FacilityID], channel)
		}
	}
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	for _, channels := range h.subscriptions {
		for channel := range channels {
			close(channel)
		}
	}
	clear(h.subscriptions)
}
