//go:build smoke

package smoke

import (
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/internal/testassert"
)

const waitTimeout = 30 * time.Second

type object = map[string]any

// The subtests share one installation, because building and starting it takes most of the time.
func TestProductionBinary(t *testing.T) {
	i := createInstallation(t)

	t.Run("a post on one replica reaches a socket on the other", i.checkLiveUpdate)
	t.Run("a restored dump has the same balances", i.checkRestore)
	t.Run("the worker mails a password code", i.checkResetMail)
	t.Run("a command changes the plan", i.checkPlanCommand)
	t.Run("a command recovers access", i.checkRecoveryCommand)
	t.Run("concurrent migrations all succeed", i.checkConcurrentMigrations)
	t.Run("an incomplete installation refuses to start", i.checkRefusals)
	t.Run("metrics have an address of their own", i.checkMetrics)
	t.Run("logs are JSON without secrets", i.checkLogs)
}

// saveReceipt returns the path of a draft that receives a new item into a new store.
func (i installation) saveReceipt(t *testing.T, qty, price string) string {
	store := sendRequest[api.Store](t, i.phone, "POST", "/stores", object{"name": uuid.NewString()})
	item := sendRequest[api.Item](t, i.phone, "POST", "/items", object{"name": uuid.NewString(), "unit": "kg"})
	path := "/documents/" + uuid.NewString()
	sendRequest[api.Document](t, i.phone, "PUT", path, object{
		"type": "receipt", "date": "2026-01-15", "store_to_id": store.ID,
		"lines": []object{{"id": uuid.New(), "item_id": item.ID, "qty": qty, "price": price}},
	})
	return path
}

func waitForMessage(t *testing.T, socket *websocket.Conn, expected object) {
	t.Helper()
	testassert.RequireNoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		var actual object
		if err := socket.ReadJSON(&actual); err != nil {
			t.Fatalf("wait for message %v: %v", expected, err)
		}
		if cmp.Equal(actual, expected) {
			return
		}
	}
}

func (i installation) checkLiveUpdate(t *testing.T) {
	path := i.saveReceipt(t, "4", "1250")
	socketURL := strings.Replace(i.startReplica(t, nil).Cluster.URL, "http", "ws", 1) + "/v1/live"
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	testassert.RequireNoError(t, err)
	defer response.Body.Close()
	defer socket.Close()
	testassert.RequireNoError(t, socket.WriteJSON(object{"token": i.phone.Token}))
	waitForMessage(t, socket, object{"type": "ready"})

	posted := sendRequest[api.Document](t, i.phone, "POST", path+"/post", object{})

	waitForMessage(t, socket, object{"type": "changed", "resource": "documents", "id": posted.ID.String()})
}

// checkRestore runs the commands of docs/operation.md.
func (i installation) checkRestore(t *testing.T) {
	sendRequest[api.Document](t, i.phone, "POST", i.saveReceipt(t, "0.375", "333.3333")+"/post", object{})
	expected := sendRequest[api.StockList](t, i.phone, "GET", "/stock", nil)
	dumpPath, restoredURL := filepath.Join(t.TempDir(), "zapas.dump"), i.createDatabase(t, "restored")

	runCommand(t, exec.Command("pg_dump", "--format=custom", "--file", dumpPath, i.GetSetting("DATABASE_URL")))
	runCommand(t, exec.Command("pg_restore", "--no-owner", "--single-transaction", "--dbname", restoredURL, dumpPath))

	restored := i.startReplica(t, map[string]string{"DATABASE_URL": restoredURL}).Cluster
	actual := sendRequest[api.StockList](t, restored.NewPhone(i.phone.Token), "GET", "/stock", nil)
	if difference := cmp.Diff(expected.Items, actual.Items); difference != "" || len(actual.Items) == 0 {
		t.Errorf("%d balances (-expected +actual):\n%s", len(actual.Items), difference)
	}
	runCommand(t, restored.NewCommand("verify-ledger"))
}

func (i installation) checkResetMail(t *testing.T) {
	request := api.PasswordResetRequest{Email: i.credentials.Email, Language: api.MailLanguageEn}

	testassert.RequireNoError(t, i.NewPhone("").Send(t.Context(), "POST", "/password-reset-requests", request, nil))

	deadline := time.Now().Add(waitTimeout)
	message, exists := i.mailbox.GetLatest(request.Email)
	for ; !exists && time.Now().Before(deadline); message, exists = i.mailbox.GetLatest(request.Email) {
		time.Sleep(50 * time.Millisecond)
	}
	findMatch(t, `Your code: (\d{5} \d{5})`, message.Text)
}

func (i installation) checkPlanCommand(t *testing.T) {
	facilityID := findMatch(t, `(\S+)\tbasic\tEurope/Moscow\tHarbour`, runCommand(t, i.NewCommand("list-facilities")))

	runCommand(t, i.NewCommand("set-plan", "-facility", facilityID, "-plan", "ai"))

	testassert.ExpectEqual(t, "plan", sendRequest[api.Profile](t, i.phone, "GET", "/me", nil).Facility.Plan, api.PlanAi)
}

func (i installation) checkRecoveryCommand(t *testing.T) {
	credentials := i.credentials
	credentials.DeviceID = uuid.NewString()
	newPhone := i.NewPhone(sendRequest[api.Session](t, i.NewPhone(""), "POST", "/sessions", credentials).Token)

	accessCode := findMatch(t, `Access code: (\d{6})`, runCommand(t, i.NewCommand("recover-access", "-email", credentials.Email)))

	profile := sendRequest[api.Profile](t, newPhone, "POST", "/devices", api.DeviceBinding{AccessCode: accessCode})
	testassert.ExpectEqual(t, "facility name", profile.Facility.Name, "Harbour")
}

func (i installation) checkConcurrentMigrations(t *testing.T) {
	setting := "DATABASE_URL=" + i.createDatabase(t, "migrated")

	var migrations errgroup.Group
	for range 3 {
		migrations.Go(i.newCommandWith(setting, "migrate").Run)
	}

	testassert.RequireNoError(t, migrations.Wait())
	runCommand(t, i.newCommandWith(setting, "list-facilities"))
}

func (i installation) checkRefusals(t *testing.T) {
	for setting, expectedCause := range map[string]string{
		"SESSION_SECRET=": "SESSION_SECRET",
		"ENCRYPTION_KEY=": "ENCRYPTION_KEY",
		"DATABASE_URL=" + i.createDatabase(t, "unmigrated"): "zapas migrate",
	} {
		output, err := i.newCommandWith(setting, "serve").CombinedOutput()

		if err == nil || !strings.Contains(string(output), expectedCause) {
			t.Errorf("error = %v, output = %q; expected a failure that names %s", err, output, expectedCause)
		}
	}
}

func (i installation) checkMetrics(t *testing.T) {
	replica := i.startReplica(t, nil)
	sendRequest[api.Profile](t, replica.Cluster.NewPhone(i.phone.Token), "GET", "/me", nil)
	isServedAt := func(origin string) bool {
		response, err := http.Get(origin + "/metrics")
		testassert.RequireNoError(t, err)
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		testassert.RequireNoError(t, err)
		return strings.Contains(string(body), `zapas_http_request_duration_seconds_count{route="GET /v1/me",status="200"} 1`)
	}

	if isPrivate, isPublic := isServedAt(replica.MetricsURL), isServedAt(replica.Cluster.URL); !isPrivate || isPublic {
		t.Errorf("served at METRICS_ADDRESS = %t, at the API's address = %t; expected true and false", isPrivate, isPublic)
	}
}

func (i installation) checkLogs(t *testing.T) {
	secrets := map[string]string{"password": i.credentials.Password, "token": i.phone.Token}
	for _, name := range []string{"SESSION_SECRET", "ENCRYPTION_KEY", "S3_SECRET_ACCESS_KEY", "DATABASE_URL", "REDIS_URL"} {
		secrets[name] = i.GetSetting(name)
	}

	content, err := os.ReadFile(i.API.LogPath)
	testassert.RequireNoError(t, err)

	findMatch(t, `"request_id":"([0-9a-f-]{36})"`, string(content))
	for line := range strings.Lines(string(content)) {
		if !json.Valid([]byte(line)) {
			t.Errorf("log line = %q, expected JSON", line)
		}
	}
	for name, secret := range secrets {
		if strings.Contains(string(content), secret) {
			t.Errorf("the log contains %s", name)
		}
	}
}
