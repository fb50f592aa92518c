package edi

import (
	"errors"

	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/connector/httpretry"
	"zapas/internal/connector/signer"
	"zapas/internal/connector/trueapi"
)

// codeUnavailable is the code of a failure whose outcome is unknown.
const codeUnavailable = "edi_service_unavailable"

// errorCodes is ordered, because a refused address is also an unavailable service.
var errorCodes = []struct {
	cause error
	code  string
}{
	{connection.ErrNotConfigured, ErrNotConnected.Code},
	{connection.ErrUndecryptable, connection.ErrUndecryptable.Code},
	// These codes are stored without parameters, and the wording of host_not_allowed needs one.
	{connection.ErrHostNotAllowed, "edi_host_not_allowed"},
	{httpretry.ErrResponseTooLarge, "edi_request_refused"},
	{httpretry.ErrUnavailable, codeUnavailable},
	{signer.ErrNotConfigured, "edi_signer_not_configured"},
	{signer.ErrCertificateNotFound, "edi_certificate_not_found"},
	{signer.ErrCertificateExpired, "edi_certificate_expired"},
	{signer.ErrFailed, "edi_signer_failed"},
	{diadoc.ErrUnauthorized, "edi_credentials_refused"},
	{diadoc.ErrSubscriptionExpired, "edi_subscription_expired"},
	{diadoc.ErrBoxForbidden, "edi_box_forbidden"},
	{diadoc.ErrUnsupportedTitle, "edi_format_not_signable"},
	{diadoc.ErrConflict, "edi_request_refused"},
	{diadoc.ErrRefused, "edi_request_refused"},
	{trueapi.ErrUnauthorized, "edi_credentials_refused"},
	{trueapi.ErrForbidden, "edi_marking_forbidden"},
	{trueapi.ErrRefused, "edi_request_refused"},
}

// getErrorCode returns the code under which the app words a failure of an outside system or of the
// signing program, or "" for any other error.
func getErrorCode(err error) string {
	for _, entry := range errorCodes {
		if errors.Is(err, entry.cause) {
			return entry.code
		}
	}
	return ""
}
