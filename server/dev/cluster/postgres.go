package cluster

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
)

func (c *Cluster) startPostgres(ctx context.Context) error {
	programDirectory, err := runToCompletion(exec.CommandContext(ctx, "pg_config", "--bindir"))
	if err != nil {
		return err
	}
	port, err := findFreePort()
	if err != nil {
		return err
	}
	directory, password := filepath.Join(c.directory, "postgres"), rand.Text()
	passwordPath := filepath.Join(directory, "password")
	if err := errors.Join(os.Mkdir(directory, 0o700), os.WriteFile(passwordPath, []byte(password), 0o600)); err != nil {
		return err
	}
	credential, err := assignUnprivilegedOwner(directory, passwordPath)
	if err != nil {
		return err
	}
	newCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(strings.TrimSpace(programDirectory), program), arguments...)
		command.Dir, command.SysProcAttr = directory, &syscall.SysProcAttr{Credential: credential}
		return command
	}
	_, err = runToCompletion(newCommand("initdb", "--pgdata=data", "--username=zapas", "--pwfile=password",
		"--auth=scram-sha-256", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"))
	if err != nil {
		return err
	}

	c.settings["DATABASE_URL"] = fmt.Sprintf("postgres://zapas:%s@%s:%s/postgres?sslmode=disable", password, loopback, port)
	c.Postgres = c.newProcess("postgres",
		func() *exec.Cmd { return newCommand("postgres", "-D", "data", "-h", loopback, "-p", port, "-k", "") },
		func(ctx context.Context) error {
			connection, err := pgx.Connect(ctx, c.settings["DATABASE_URL"])
			if err != nil {
				return err
			}
			return connection.Close(ctx)
		})
	return c.Postgres.Start(ctx)
}

// assignUnprivilegedOwner returns nil unless the caller is root, as whom PostgreSQL refuses to run.
func assignUnprivilegedOwner(paths ...string) (*syscall.Credential, error) {
	if os.Geteuid() != 0 {
		return nil, nil
	}
	owner, err := user.Lookup("nobody")
	if err != nil {
		return nil, err
	}
	userID, userError := strconv.Atoi(owner.Uid)
	groupID, groupError := strconv.Atoi(owner.Gid)
	err = errors.Join(userError, groupError)
	for _, path := range paths {
		err = errors.Join(err, os.Chown(path, userID, groupID))
	}
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, err
}
