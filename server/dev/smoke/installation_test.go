//go:build smoke

package smoke

import (
	"crypto/rand"
	"errors"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/mailsink"
	"zapas/internal/testassert"
)

// installation is a cluster whose only facility was created on the command line.
type installation struct {
	*cluster.Cluster
	mailbox     *mailsink.Sink
	credentials api.Credentials
	// phone is the administrator's, bound with the printed access code.
	phone *cluster.Phone
}

func createInstallation(t *testing.T) installation {
	i := installation{mailbox: &mailsink.Sink{Logger: slog.New(slog.DiscardHandler)}}
	smtpURL, err := i.mailbox.Start(t.Context())
	testassert.RequireNoError(t, err)
	// A worker of low priority would get no CPU time while other tests keep the host busy.
	i.Cluster = startFromClone(t, map[string]string{"SMTP_URL": smtpURL, "MAIL_FROM": "zapas@example.com", "WORKER_LOW_PRIORITY": "false"})

	i.credentials = api.Credentials{Email: "owner@example.com", Password: rand.Text(), DeviceID: uuid.NewString()}
	command := i.NewCommand("create-facility", "-name", "Harbour", "-timezone", "Europe/Moscow", "-email", i.credentials.Email)
	command.Stdin = strings.NewReader(i.credentials.Password + "\r\n")
	accessCode := findMatch(t, `Access code: (\d{6})`, runCommand(t, command))

	i.phone = i.NewPhone(sendRequest[api.Session](t, i.NewPhone(""), "POST", "/sessions", i.credentials).Token)
	sendRequest[api.Profile](t, i.phone, "POST", "/devices", api.DeviceBinding{AccessCode: accessCode})
	return i
}

// startFromClone deletes the clone and restarts the processes in an empty directory, so that the
// binary cannot depend on a file of the repository.
func startFromClone(t *testing.T, settings map[string]string) *cluster.Cluster {
	cloneDirectory := filepath.Join(t.TempDir(), "zapas")
	runCommand(t, exec.Command("git", "clone", "--quiet", "../../..", cloneDirectory))
	t.Chdir(filepath.Join(cloneDirectory, "server"))
	c, err := cluster.Start(t.Context(), settings)
	testassert.RequireNoError(t, err)
	t.Cleanup(func() { testassert.RequireNoError(t, c.Close()) })

	t.Chdir(t.TempDir())
	testassert.RequireNoError(t, errors.Join(c.API.Stop(syscall.SIGTERM), c.Worker.Stop(syscall.SIGKILL), os.RemoveAll(cloneDirectory)))
	testassert.RequireNoError(t, errors.Join(c.Worker.Start(t.Context()), c.API.Start(t.Context())))
	return c
}

func (i installation) startReplica(t *testing.T, settings map[string]string) cluster.Replica {
	replica, err := i.StartReplica(t.Context(), settings)
	testassert.RequireNoError(t, err)
	t.Cleanup(func() { testassert.RequireNoError(t, replica.Stop(syscall.SIGTERM)) })
	return replica
}

// createDatabase returns the URL of an empty database on the cluster's PostgreSQL.
func (i installation) createDatabase(t *testing.T, name string) string {
	_, err := i.Services.Pool.Exec(t.Context(), "CREATE DATABASE "+name)
	testassert.RequireNoError(t, err)
	return strings.Replace(i.GetSetting("DATABASE_URL"), "/postgres?", "/"+name+"?", 1)
}

// newCommandWith returns a subcommand for which setting, in the form NAME=value, is replaced.
func (i installation) newCommandWith(setting string, arguments ...string) *exec.Cmd {
	command := i.NewCommand(arguments...)
	command.Env = append(command.Env, setting)
	return command
}

func sendRequest[Result any](t *testing.T, phone *cluster.Phone, method, path string, body any) (result Result) {
	t.Helper()
	testassert.RequireNoError(t, phone.Send(t.Context(), method, path, body, &result))
	return result
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	if err != nil {
		t.Fatalf("%s: %v: %s", command.Args[:2], err, output)
	}
	return string(output)
}

// findMatch returns the first group of pattern in text.
func findMatch(t *testing.T, pattern, text string) string {
	t.Helper()
	match := regexp.MustCompile(pattern).FindStringSubmatch(text)
	if match == nil {
		t.Fatalf("text = %q, expected a match of %s", text, pattern)
	}
	return match[1]
}
