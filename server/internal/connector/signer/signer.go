// Package signer obtains CMS signatures from an external program. The server holds no private key.
package signer

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"time"

	"github.com/google/uuid"
)

// Format is the kind of CMS SignedData.
type Format string

// The EDI operator takes detached signatures, and True API attached ones.
const (
	FormatDetached Format = "detached"
	FormatAttached Format = "attached"
)

// Exit codes with which the signing program names a cause.
const (
	exitCodeCertificateNotFound = 10
	exitCodeCertificateExpired  = 11
)

const signingTimeout = time.Minute

// Errors of Sign.
var (
	ErrNotConfigured       = errors.New("no signing program is configured")
	ErrCertificateNotFound = errors.New("certificate not found")
	ErrCertificateExpired  = errors.New("certificate expired")
	ErrFailed              = errors.New("signing program failed")
)

// certificateIDPattern keeps an id, which an administrator types, from acting as an option or a path.
var certificateIDPattern = regexp.MustCompile(`^[0-9A-Za-z][0-9A-Za-z_:.-]{0,127}$`)

// Request names the facility, so that the signing program can refuse another facility's certificate.
type Request struct {
	FacilityID    uuid.UUID
	CertificateID string
	Format        Format
	Content       []byte
}

// Signer returns the DER-encoded signature of a request's content.
type Signer interface {
	Sign(ctx context.Context, request Request) ([]byte, error)
}

// Program runs `Path --facility ID --certificate ID --format FORMAT` without a shell.
// The program reads the content from standard input and writes the signature to standard output.
type Program struct {
	Path string
}

// Sign implements Signer.
func (p Program) Sign(ctx context.Context, request Request) ([]byte, error) {
	if p.Path == "" {
		return nil, ErrNotConfigured
	}
	if !certificateIDPattern.MatchString(request.CertificateID) {
		return nil, fmt.Errorf("invalid certificate id %q: %w", request.CertificateID, ErrCertificateNotFound)
	}

	ctx, cancel := context.WithTimeout(ctx, signingTimeout)
	defer cancel()
	//nolint:gosec // Path comes from the server's configuration, and the arguments are validated.
	command := exec.CommandContext(ctx, p.Path,
		"--facility", request.FacilityID.String(), "--certificate", request.CertificateID, "--format", string(request.Format))
	// The server's own environment holds secrets that the program does not need.
	command.Env = []string{"PATH=" + os.Getenv("PATH"), "HOME=" + os.Getenv("HOME")}
	command.Stdin = bytes.NewReader(request.Content)
	command.WaitDelay = time.Second
	signature, err := command.Output()

	var exitError *exec.ExitError
	switch {
	case errors.As(err, &exitError):
		return nil, fmt.Errorf("%w: %w: %.300s", getExitCause(exitError.ExitCode()), err, bytes.TrimSpace(exitError.Stderr))
	case err != nil:
		return nil, fmt.Errorf("%w: %w", ErrFailed, err)
	case len(signature) == 0:
		return nil, fmt.Errorf("%w: standard output is empty", ErrFailed)
	}
	return signature, nil
}

func getExitCause(exitCode int) error {
	switch exitCode {
	case exitCodeCertificateNotFound:
		return ErrCertificateNotFound
	case exitCodeCertificateExpired:
		return ErrCertificateExpired
	default:
		return ErrFailed
	}
}
