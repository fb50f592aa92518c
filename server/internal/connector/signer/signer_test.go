package signer_test

import (
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"

	"zapas/internal/connector/signer"
	"zapas/internal/testassert"
)

var openSSLProgram = signer.Program{Path: "testdata/openssl-signer.sh"}

func runOpenSSL(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	command := exec.CommandContext(t.Context(), "openssl", arguments...)
	command.Env = append(os.Environ(), "OPENSSL_CONF=testdata/openssl.cnf")
	output, err := command.CombinedOutput()
	return string(output), err
}

func writeFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	testassert.RequireNoError(t, os.WriteFile(path, []byte(content), 0o700))
	return path
}

// createCertificate returns a request that names a new GOST certificate, and that certificate's path.
func createCertificate(t *testing.T, format signer.Format) (signer.Request, string) {
	t.Helper()
	request := signer.Request{FacilityID: uuid.New(), CertificateID: "director", Format: format, Content: []byte("<Файл/>\r\n")}
	t.Setenv("HOME", t.TempDir())
	keyPath := filepath.Join(os.Getenv("HOME"), request.FacilityID.String(), request.CertificateID)
	testassert.RequireNoError(t, os.Mkdir(filepath.Dir(keyPath), 0o700))
	output, err := runOpenSSL(t, "req", "-x509", "-newkey", "gost2012_256", "-pkeyopt", "paramset:A", "-nodes",
		"-subj", "/CN=Test Signer", "-keyout", keyPath+".key", "-out", keyPath+".pem")
	if err != nil {
		t.Fatalf("openssl req failed; the test needs libengine-gost-openssl: %v\n%s", err, output)
	}
	return request, keyPath + ".pem"
}

func signAndVerify(t *testing.T, request signer.Request, certificatePath string, arguments ...string) (string, error) {
	t.Helper()
	signature, err := openSSLProgram.Sign(t.Context(), request)
	testassert.RequireNoError(t, err)
	return runOpenSSL(t, append([]string{"cms", "-verify", "-binary", "-inform", "DER", "-purpose", "any",
		"-in", writeFile(t, string(signature)), "-CAfile", certificatePath}, arguments...)...)
}

func TestDetachedGOSTSignatureVerifiesOnlyWithTheSignedContent(t *testing.T) {
	request, certificatePath := createCertificate(t, signer.FormatDetached)

	output, originalErr := signAndVerify(t, request, certificatePath, "-content", writeFile(t, string(request.Content)))
	_, changedErr := signAndVerify(t, request, certificatePath, "-content", writeFile(t, string(request.Content)+" "))

	if originalErr != nil {
		t.Errorf("verification of the signed content failed: %v\n%s", originalErr, output)
	}
	if changedErr == nil {
		t.Error("verification of changed content succeeded")
	}
}

func TestAttachedGOSTSignatureCarriesTheContent(t *testing.T) {
	request, certificatePath := createCertificate(t, signer.FormatAttached)

	output, err := signAndVerify(t, request, certificatePath)

	if err != nil || !strings.Contains(output, string(request.Content)) {
		t.Errorf("verification output = %q, error = %v, expected the content %q", output, err, request.Content)
	}
}

func TestSignNamesTheCauseOfAFailure(t *testing.T) {
	testCases := map[string]struct {
		script, certificateID string
		expected              error
	}{
		"unknown certificate":    {"exit 10", "director", signer.ErrCertificateNotFound},
		"expired certificate":    {"exit 11", "director", signer.ErrCertificateExpired},
		"other exit code":        {"echo partial; exit 1", "director", signer.ErrFailed},
		"empty output":           {"exit 0", "director", signer.ErrFailed},
		"id that is an option":   {"echo signature", "--help", signer.ErrCertificateNotFound},
		"id that is a file path": {"echo signature", "a/../b", signer.ErrCertificateNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			program := signer.Program{Path: writeFile(t, "#!/bin/sh\n"+testCase.script)}

			_, err := program.Sign(t.Context(), signer.Request{CertificateID: testCase.certificateID})

			if !errors.Is(err, testCase.expected) {
				t.Errorf("Sign error = %v, expected %v", err, testCase.expected)
			}
		})
	}
}

func TestSignHidesTheServerEnvironmentFromTheProgram(t *testing.T) {
	t.Setenv("SESSION_SECRET", "secret")
	program := signer.Program{Path: writeFile(t, "#!/bin/sh\nprintf %s \"${SESSION_SECRET:-unset}\"")}

	output, err := program.Sign(t.Context(), signer.Request{CertificateID: "director"})

	if err != nil || string(output) != "unset" {
		t.Errorf("program output = %q, error = %v, expected unset", output, err)
	}
}
