// Package cluster runs the production binary as an API process and a worker process, on a
// PostgreSQL, a Redis and a file store of their own. Everything listens on loopback and lives in
// one temporary directory.
package cluster

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"zapas/internal/application"
	"zapas/internal/config"
)

const loopback = "127.0.0.1"

// Cluster is a migrated installation without facilities.
type Cluster struct {
	Postgres, Redis, API, Worker *Process
	Files                        *FileStore
	// URL is the origin of the API.
	URL string
	// Services reach the cluster's database, Redis and files from the calling process.
	Services application.Dependencies

	directory string
	// settings is the environment of the binary.
	settings                 map[string]string
	redisPort, redisPassword string
}

// Start builds the binary and starts every process. settings adds environment variables, such as
// SMTP_URL. The working directory must be inside the server module. The caller calls Close.
func Start(ctx context.Context, settings map[string]string) (_ *Cluster, err error) {
	directory, err := os.MkdirTemp("", "zapas-cluster-")
	if err != nil {
		return nil, err
	}
	c := &Cluster{directory: directory, settings: map[string]string{
		"PATH": os.Getenv("PATH"), "TMPDIR": directory, "ALLOWED_ORIGINS": "http://" + loopback + ":*",
		"SESSION_SECRET": rand.Text() + rand.Text(), "ENCRYPTION_KEY": rand.Text() + rand.Text(),
	}}
	maps.Copy(c.settings, settings)
	defer func() {
		if err != nil {
			err = errors.Join(err, c.Close())
		}
	}()

	// PostgreSQL can run as another user, who must reach its subdirectory.
	if err := os.Chmod(directory, 0o711); err != nil {
		return nil, err
	}
	if _, err := runToCompletion(exec.CommandContext(ctx, "go", "build", "-o", directory, "zapas/cmd/zapas")); err != nil {
		return nil, err
	}
	if err := errors.Join(c.startPostgres(ctx), c.startRedis(ctx), c.startFileStore()); err != nil {
		return nil, err
	}
	if _, err := c.RunCommand("migrate"); err != nil {
		return nil, err
	}
	parsed, err := env.ParseAsWithOptions[config.Config](env.Options{Environment: c.settings})
	if err != nil {
		return nil, err
	}
	if c.Services, err = application.Open(ctx, parsed, slog.New(slog.DiscardHandler)); err != nil {
		return nil, err
	}
	return c, c.startApplication(ctx)
}

func (c *Cluster) startApplication(ctx context.Context) (err error) {
	if c.settings["PORT"], err = findFreePort(); err != nil {
		return err
	}
	c.URL = "http://" + net.JoinHostPort(loopback, c.settings["PORT"])
	c.API = c.newProcess("api", func() *exec.Cmd { return c.NewCommand("serve") }, c.checkHealth)
	c.Worker = c.newProcess("worker", c.newWorkerCommand, func(context.Context) error { return nil })
	return errors.Join(c.Worker.Start(ctx), c.API.Start(ctx))
}

// newWorkerCommand gives a worker of low priority its own session, as systemd and Docker do. Ctrl-C
// does not reach such a worker, so the caller must handle the signal and call Close.
func (c *Cluster) newWorkerCommand() *exec.Cmd {
	command := c.NewCommand("worker")
	command.SysProcAttr = &syscall.SysProcAttr{Setsid: c.settings["WORKER_LOW_PRIORITY"] != "false"}
	return command
}

func (c *Cluster) newProcess(name string, newCommand func() *exec.Cmd, checkReady func(context.Context) error) *Process {
	return &Process{LogPath: filepath.Join(c.directory, name+".log"), newCommand: newCommand, checkReady: checkReady}
}

func (c *Cluster) checkHealth(ctx context.Context) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.URL+"/readyz", nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("health status = %d", response.StatusCode)
	}
	return nil
}

// NewCommand returns the binary with the cluster's settings as its whole environment.
func (c *Cluster) NewCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(c.directory, "zapas"), arguments...)
	for name, value := range c.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// GetSetting returns the value of an environment variable of the binary.
func (c *Cluster) GetSetting(name string) string {
	return c.settings[name]
}

// RunCommand runs a subcommand of the binary and returns its output.
func (c *Cluster) RunCommand(arguments ...string) (string, error) {
	return runToCompletion(c.NewCommand(arguments...))
}

// Close stops every process and deletes the directory. It fails if a process had crashed.
func (c *Cluster) Close() (err error) {
	if c.Services.Pool != nil {
		c.Services.Close()
	}
	for _, process := range []*Process{c.API, c.Worker, c.Redis, c.Postgres} {
		if process != nil {
			// Each of the programs takes SIGINT as a request to shut down without waiting for idle clients.
			err = errors.Join(err, process.Stop(syscall.SIGINT))
		}
	}
	return errors.Join(err, c.Files.Stop(), os.RemoveAll(c.directory))
}
