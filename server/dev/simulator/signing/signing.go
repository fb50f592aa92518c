// Package signing stands in for the signing program. Its signatures are digests, which only the simulators accept.
package signing

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"zapas/internal/connector/signer"
)

// Certificate ids with a special outcome. Any other id is a valid certificate.
const (
	// ExpiredCertificateID is refused at signing.
	ExpiredCertificateID = "expired"
	// UntrustedCertificateID signs, but the simulators refuse its signatures.
	UntrustedCertificateID = "untrusted"
)

// Signer implements signer.Signer.
type Signer struct{}

// Sign implements signer.Signer.
func (Signer) Sign(_ context.Context, request signer.Request) ([]byte, error) {
	switch request.CertificateID {
	case ExpiredCertificateID:
		return nil, signer.ErrCertificateExpired
	case UntrustedCertificateID:
		return []byte(UntrustedCertificateID), nil
	default:
		return computeSignature(request.Format, request.Content), nil
	}
}

// IsValid reports whether Signer made signature for content in format with a valid certificate.
func IsValid(signature []byte, format signer.Format, content []byte) bool {
	return bytes.Equal(signature, computeSignature(format, content))
}

func computeSignature(format signer.Format, content []byte) []byte {
	return fmt.Appendf(nil, "%s:%x", format, sha256.Sum256(content))
}
