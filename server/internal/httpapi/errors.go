package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/database"
	"zapas/internal/problem"
	"zapas/internal/storage"
)

var (
	errInternal        = problem.New(http.StatusInternalServerError, "internal_error", "the server failed")
	errUnavailable     = problem.New(http.StatusServiceUnavailable, "unavailable", "the server cannot answer now; try again")
	errRequestTooLarge = problem.TooLarge("request_too_large", "the request body has too many bytes or objects", maxJSONSize)
	errValueOutOfRange = problem.Invalid("value_out_of_range", "a number, date or text is outside the supported range")
)

// writeError sends err as RFC 9457 problem details. The text of an error that is not a
// *problem.Error reaches only the log.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	getRequestState(r.Context()).err = err
	refusal := classifyError(err)
	body := api.Problem{Title: http.StatusText(refusal.Status), Status: refusal.Status, Code: refusal.Code, Detail: &refusal.Detail}
	if len(refusal.Params) > 0 {
		body.Params = &refusal.Params
	}
	if seconds, ok := refusal.Params["retry_after_seconds"]; ok {
		w.Header().Set("Retry-After", fmt.Sprint(seconds))
	}
	if refusal.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(refusal.Status)
	_ = json.NewEncoder(w).Encode(body) // A failure means that the client is gone.
}

// writeDecodingError reports a parameter or body that the generated code cannot parse.
func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, newMalformedRequestError(err))
}

func newMalformedRequestError(cause error) error {
	return problem.New(http.StatusBadRequest, "malformed_request", fmt.Sprintf("%.200s", cause))
}

func classifyError(err error) *problem.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		if sizeError.Limit == attachment.MaxSize {
			return attachment.ErrTooLarge
		}
		return errRequestTooLarge.With("limit", sizeError.Limit)
	}
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch postgresError.Code {
		case pgerrcode.NumericValueOutOfRange, pgerrcode.DatetimeFieldOverflow, pgerrcode.ProgramLimitExceeded,
			pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter:
			return errValueOutOfRange
		}
	}
	if database.IsUnavailable(err) || errors.Is(err, storage.ErrUnavailable) ||
		errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return errUnavailable
	}
	return errInternal
}
