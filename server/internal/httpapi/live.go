package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"zapas/internal/auth"
	"zapas/internal/live"
	"zapas/internal/metrics"
)

const (
	socketTimeout     = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	maxClientMessage  = 4096
	// closeAccessDenied has the problem code as its reason. The client must not reconnect with the
	// same token.
	closeAccessDenied = 4401
)

// Any origin may connect, because the token in the first message is the only credential.
var upgrader = websocket.Upgrader{HandshakeTimeout: socketTimeout, CheckOrigin: func(*http.Request) bool { return true }}

type socketMessage struct {
	Type     string    `json:"type"`
	Resource string    `json:"resource,omitempty"`
	ID       uuid.UUID `json:"id,omitzero"`
}

// handleLive serves the socket of live updates, as described in docs/api.md.
func (s *Server) handleLive(w http.ResponseWriter, r *http.Request) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has sent the response.
	}
	defer socket.Close()
	metrics.OpenSockets.Inc()
	defer metrics.OpenSockets.Dec()

	err = s.streamEvents(r.Context(), socket)
	getRequestState(r.Context()).err = err
	refusal, closeCode := errUnavailable, websocket.CloseTryAgainLater
	if cause := classifyError(err); cause.Status == http.StatusUnauthorized || cause.Status == http.StatusForbidden {
		refusal, closeCode = cause, closeAccessDenied
	}
	// A failure means that the client is gone.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, refusal.Code), time.Now().Add(socketTimeout))
}

// streamEvents returns the reason to close the socket, or nil if the client has left.
func (s *Server) streamEvents(ctx context.Context, socket *websocket.Conn) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	principal, err := s.authenticateSocket(ctx, token)
	if err != nil {
		return err
	}
	getRequestState(ctx).principal = principal
	events, unsubscribe := s.hub.Subscribe(principal.FacilityID)
	defer unsubscribe()
	if !s.hub.IsListening() {
		return errUnavailable
	}

	disconnected := watchDisconnect(socket)
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()
	sendAuthenticated := func(message socketMessage) (err error) {
		if principal, err = s.authenticateSocket(ctx, token); err != nil {
			return err
		}
		return writeSocketMessage(socket, message)
	}

	// The second authentication covers a revocation just before the subscription.
	err = sendAuthenticated(socketMessage{Type: "ready"})
	for err == nil {
		select {
		case <-disconnected:
			return nil
		case <-heartbeats.C:
			err = sendAuthenticated(socketMessage{Type: "heartbeat"})
		case event, isOpen := <-events:
			message := socketMessage{Type: "changed", Resource: event.Resource, ID: event.ID}
			switch {
			case !isOpen:
				return errUnavailable
			case !event.IsVisibleTo(principal):
				continue
			case event.Resource == live.ResourceProfile:
				err = sendAuthenticated(message)
			default:
				err = writeSocketMessage(socket, message)
			}
		}
	}
	return err
}

func (s *Server) authenticateSocket(ctx context.Context, token string) (auth.Principal, error) {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	principal, err := s.accounts.Authenticate(ctx, token)
	if err != nil {
		return auth.Principal{}, err
	}
	return principal, accessRule{}.check(principal)
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxClientMessage)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := socket.ReadJSON(&message); err != nil {
		return "", err
	}
	return message.Token, socket.SetReadDeadline(time.Time{})
}

// watchDisconnect discards further client messages and closes the channel when the connection ends.
func watchDisconnect(socket *websocket.Conn) <-chan struct{} {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		for {
			if _, _, err := socket.NextReader(); err != nil {
				return
			}
		}
	}()
	return disconnected
}

func writeSocketMessage(socket *websocket.Conn, message socketMessage) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(message)
}
