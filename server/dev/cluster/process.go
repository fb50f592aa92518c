package cluster

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"strconv"
	"syscall"
	"time"
)

const (
	startTimeout = time.Minute
	stopTimeout  = 40 * time.Second
	pollInterval = 25 * time.Millisecond
)

// Process is a child process that can be stopped and started again with the same settings.
type Process struct {
	// LogPath holds the output of all runs.
	LogPath string

	newCommand func() *exec.Cmd
	// checkReady returns nil once the process accepts work.
	checkReady func(ctx context.Context) error

	command *exec.Cmd
	exited  chan struct{}
}

// Start returns when the process accepts work.
func (p *Process) Start(ctx context.Context) error {
	log, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer log.Close()
	command, exited := p.newCommand(), make(chan struct{})
	command.Stdout, command.Stderr = log, log
	if err := command.Start(); err != nil {
		return err
	}
	p.command, p.exited = command, exited
	go func() {
		defer close(exited)
		_ = command.Wait() // ProcessState holds the result.
	}()

	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for p.checkReady(ctx) != nil {
		select {
		case <-exited:
			return fmt.Errorf("%s ended with %s: %s", command.Path, command.ProcessState, p.ReadLogTail())
		case <-ctx.Done():
			return fmt.Errorf("wait for %s: %w: %s", command.Path, ctx.Err(), p.ReadLogTail())
		case <-time.After(pollInterval):
		}
	}
	return nil
}

// Stop sends signal and waits for the process to end. It fails if the process had ended by itself.
func (p *Process) Stop(signal syscall.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	if err := command.Process.Signal(signal); err != nil {
		return fmt.Errorf("signal %s: %w: %s", command.Path, err, p.ReadLogTail())
	}
	select {
	case <-p.exited:
		return nil
	case <-time.After(stopTimeout):
		return errors.Join(fmt.Errorf("%s ignored signal %q for %s", command.Path, signal, stopTimeout), command.Process.Kill())
	}
}

// ReadLogTail returns the end of the output, for an error message.
func (p *Process) ReadLogTail() string {
	const maxTailSize = 4000
	content, err := os.ReadFile(p.LogPath)
	if err != nil {
		return err.Error()
	}
	return string(content[max(0, len(content)-maxTailSize):])
}

// findFreePort picks a loopback port below the ephemeral range, so that the kernel does not hand
// it to another program while its process is stopped.
func findFreePort() (port string, err error) {
	const firstPort, portCount, attemptCount = 20_000, 12_000, 20
	for range attemptCount {
		var listener net.Listener
		port = strconv.Itoa(firstPort + rand.IntN(portCount))
		if listener, err = net.Listen("tcp", net.JoinHostPort(loopback, port)); err == nil {
			return port, listener.Close()
		}
	}
	return "", fmt.Errorf("find a free port: %w", err)
}

// runToCompletion returns the output of command, which is also part of its error.
func runToCompletion(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("%s: %w: %.4000s", command, err, output)
	}
	return string(output), nil
}
