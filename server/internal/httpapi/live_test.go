package httpapi_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"zapas/api"
	"zapas/internal/live"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

const socketTestTimeout = 20 * time.Second

type testSocket struct {
	t          testing.TB
	connection *websocket.Conn
}

// startLiveUpdates runs the hub and returns the socket's URL.
func (s *testServer) startLiveUpdates() string {
	var hub sync.WaitGroup
	hub.Go(func() { s.Hub.Run(s.t.Context()) })
	s.t.Cleanup(hub.Wait)
	server := httptest.NewServer(s.handler)
	s.t.Cleanup(server.Close)
	s.waitUntilHubListens()
	return "ws" + strings.TrimPrefix(server.URL, "http") + "/v1/live"
}

func (s *testServer) waitUntilHubListens() {
	for deadline := time.Now().Add(socketTestTimeout); !s.Hub.IsListening(); time.Sleep(5 * time.Millisecond) {
		if time.Now().After(deadline) {
			s.t.Fatal("the hub is not listening")
		}
	}
}

func (c *testClient) openSocket(socketURL string) testSocket {
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, nil)
	testassert.RequireNoError(c.t, err)
	testassert.RequireNoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { connection.Close() })
	testassert.RequireNoError(c.t, connection.SetReadDeadline(time.Now().Add(socketTestTimeout)))
	testassert.RequireNoError(c.t, connection.WriteJSON(object{"token": c.token}))
	return testSocket{t: c.t, connection: connection}
}

func (s testSocket) expectMessage(expected object) testSocket {
	s.t.Helper()
	var actual object
	testassert.RequireNoError(s.t, s.connection.ReadJSON(&actual))
	if difference := cmp.Diff(expected, actual); difference != "" {
		s.t.Fatalf("message (-expected +actual):\n%s", difference)
	}
	return s
}

func (s testSocket) expectClose(expectedCode int, expectedReason string) {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	closeError, isClosed := errors.AsType[*websocket.CloseError](err)
	if !isClosed || closeError.Code != expectedCode || closeError.Text != expectedReason {
		s.t.Fatalf("message = %s, error = %v; expected close %d %s", message, err, expectedCode, expectedReason)
	}
}

var readyMessage = object{"type": "ready"}

func TestSocketReceivesColleaguesChange(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	merchandiser, manager := s.signIn(s.facility.Merchandiser), s.signIn(s.facility.Manager)
	socket := merchandiser.openSocket(s.startLiveUpdates()).expectMessage(readyMessage)

	store := decodeResponse[api.Store](manager.send("POST", "/stores", object{"name": "Cellar"}))

	socket.expectMessage(object{"type": "changed", "resource": "stores", "id": store.ID.String()})
}

func TestSocketOmitsEventsOfOtherAudiences(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	facilityID := s.facility.ID
	events := []live.Event{
		{Resource: "other facility", FacilityID: uuid.New()},
		{Resource: "other location", FacilityID: facilityID, LocationID: testdb.CreateLocation(t, s.Pool, facilityID).LocationID},
		{Resource: "other employee", FacilityID: facilityID, EmployeeID: s.facility.Manager.EmployeeID},
		{Resource: "other section", FacilityID: facilityID, Sections: []api.Section{api.SectionAnalytics}},
		{Resource: "visible", FacilityID: facilityID, Sections: []api.Section{api.SectionAnalytics, api.SectionEdi}},
	}
	socket := s.signIn(s.facility.Merchandiser).openSocket(s.startLiveUpdates()).expectMessage(readyMessage)

	for _, event := range events {
		testassert.RequireNoError(t, live.Notify(t.Context(), s.Pool, event))
	}

	socket.expectMessage(object{"type": "changed", "resource": "visible"})
}

func TestSocketRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	s.newClient("invalid").openSocket(s.startLiveUpdates()).expectClose(4401, "session_expired")
}

func TestSocketClosesWhenDeviceIsUnbound(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	socket := client.openSocket(s.startLiveUpdates()).expectMessage(readyMessage)

	client.send("DELETE", "/devices/current", nil).expectStatus(http.StatusNoContent)

	socket.expectClose(4401, "device_not_bound")
}

func TestSocketClosesWhenEventsCouldBeMissedAndThenReconnects(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	socketURL := s.startLiveUpdates()
	socket := client.openSocket(socketURL).expectMessage(readyMessage)

	s.execSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)

	socket.expectClose(websocket.CloseTryAgainLater, "unavailable")
	s.waitUntilHubListens()
	client.openSocket(socketURL).expectMessage(readyMessage)
}
