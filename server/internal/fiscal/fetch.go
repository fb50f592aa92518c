package fiscal

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/connector/taxservice"
	"zapas/internal/problem"
)

// SecretMasterToken is the only key of a "tax_service" connection.
const SecretMasterToken = "master_token"

// SelectFacilitiesWithDueFetches selects the facilities for which FetchDue has work.
const SelectFacilitiesWithDueFetches = `SELECT DISTINCT facility_id FROM cash_receipts WHERE fetch_at <= now()`

// maxTillDelay is how long a till may keep a receipt before sending it to the tax service.
const maxTillDelay = 30 * 24 * time.Hour

// retryDelays follow the first, second and later transient failures; then the receipt fails.
var retryDelays = []time.Duration{30 * time.Second, 5 * time.Minute, 30 * time.Minute, 3 * time.Hour, 20 * time.Hour}

// Causes that a receipt stores.
var (
	ErrNotConnected = problem.Conflict("tax_service_not_connected", "the facility has no connection to the tax service")
	ErrPrepayment   = problem.Conflict("cash_receipt_prepayment", "the receipt is a prepayment, and another one will list the same goods")
)

// fetchFailure says what an error of the client means for a receipt.
type fetchFailure struct {
	cause error
	code  string
	// isTransient schedules another request, and isFinal forbids one.
	isTransient, isFinal bool
	// isAnswer means that the connection itself works.
	isAnswer bool
}

// fetchFailures is ordered, because a refused host is also an unavailable service.
var fetchFailures = []fetchFailure{
	{cause: connection.ErrHostNotAllowed, code: connection.ErrHostNotAllowed.Code},
	{cause: taxservice.ErrCredentialsRefused, code: "tax_service_credentials_refused"},
	{cause: taxservice.ErrAddressRefused, code: "tax_service_address_refused"},
	{cause: taxservice.ErrQuotaExhausted, code: "tax_service_quota_exhausted"},
	{cause: taxservice.ErrNotStored, code: "cash_receipt_not_stored", isTransient: true, isAnswer: true},
	{cause: taxservice.ErrInvalidSign, code: "cash_receipt_sign_invalid", isFinal: true, isAnswer: true},
	{cause: taxservice.ErrMismatch, code: "cash_receipt_mismatch", isFinal: true, isAnswer: true},
	{cause: taxservice.ErrUnexpectedAnswer, code: "tax_service_unexpected_answer"},
}

func classifyFailure(err error) fetchFailure {
	for _, failure := range fetchFailures {
		if errors.Is(err, failure.cause) {
			return failure
		}
	}
	return fetchFailure{code: "tax_service_unavailable", isTransient: true}
}

// Fetcher calls the tax service with each facility's own account.
type Fetcher struct {
	Pool         *pgxpool.Pool
	Connections  *connection.Service
	PollInterval time.Duration
}

type dueReceipt struct {
	ID           uuid.UUID
	Payload      string
	IssuedAt     time.Time
	AttemptCount int
}

// CheckConnection signs in with the facility's stored connection and records the result on it. It
// asks for no receipt. A failure of the service is a *problem.Error.
func CheckConnection(ctx context.Context, connections *connection.Service, facilityID uuid.UUID) error {
	account, err := connections.Load(ctx, facilityID, api.ConnectionKindTaxService)
	if err != nil {
		return err
	}
	callError := Fetcher{Connections: connections}.newClient(facilityID, account).Authenticate(ctx)
	code := classifyFailure(callError).code
	if err := connections.RecordResult(ctx, facilityID, account, callError, code); err != nil || callError == nil {
		return err
	}
	return connection.DescribeFailure(callError, code)
}

func (f Fetcher) newClient(facilityID uuid.UUID, account connection.Connection) *taxservice.Client {
	return taxservice.NewClient(f.Connections.HTTPClient, taxservice.Config{
		URL: account.URL, MasterToken: account.Secrets[SecretMasterToken], UserID: facilityID.String(), PollInterval: f.PollInterval,
	})
}

// FetchDue fetches the facility's due receipts one at a time, which keeps to the service's rate limit.
func (f Fetcher) FetchDue(ctx context.Context, facilityID uuid.UUID) error {
	account, loadError := f.Connections.Load(ctx, facilityID, api.ConnectionKindTaxService)
	if errors.Is(loadError, connection.ErrNotConfigured) {
		loadError = ErrNotConnected
	} else if loadError != nil && !errors.Is(loadError, connection.ErrUndecryptable) {
		return loadError
	}
	client := f.newClient(facilityID, account)
	for {
		rows, _ := f.Pool.Query(ctx, `
			SELECT id, payload, issued_at, attempt_count FROM cash_receipts
			WHERE facility_id = $1 AND fetch_at <= now() ORDER BY attempt_count, fetch_at, created_at DESC LIMIT 1`, facilityID)
		due, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[dueReceipt])
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return nil
		case err != nil:
			return fmt.Errorf("find due cash receipt: %w", err)
		case loadError != nil:
			err = updateReceipt(ctx, f.Pool, facilityID, due.ID, `fetch_at = NULL, error = $3`, problem.ToJobError(loadError))
		default:
			err = f.fetchReceipt(ctx, facilityID, account, client, due)
		}
		if err != nil {
			return err
		}
	}
}

func (f Fetcher) fetchReceipt(ctx context.Context, facilityID uuid.UUID, account connection.Connection, client *taxservice.Client, due dueReceipt) error {
	payload, err := ParsePayload(due.Payload)
	if err != nil {
		return fmt.Errorf("parse stored payload of cash receipt %s: %w", due.ID, err)
	}
	receipt, callError := client.FetchReceipt(ctx, taxservice.Query(payload))
	if callError == nil {
		return errors.Join(f.saveReceipt(ctx, facilityID, due, receipt), f.Connections.RecordResult(ctx, facilityID, account, nil, ""))
	}
	slog.InfoContext(ctx, "cash receipt was not fetched", "id", due.ID, "error", account.Secrets.Redact(callError))
	err = f.saveFailure(ctx, facilityID, due, callError)
	failure := classifyFailure(callError)
	if failure.isAnswer {
		callError = nil
	}
	return errors.Join(err, f.Connections.RecordResult(ctx, facilityID, account, callError, failure.code))
}

func (f Fetcher) saveReceipt(ctx context.Context, facilityID uuid.UUID, due dueReceipt, receipt taxservice.Receipt) error {
	isPurchase := receipt.Operation == taxservice.OperationSale
	status, failure := api.CashReceiptStatusFetched, (*api.JobError)(nil)
	if !isPurchase {
		status, failure = api.CashReceiptStatusFailed, problem.ToJobError(ErrNotPurchase)
	} else if receipt.IsPrepayment {
		status, failure = api.CashReceiptStatusFailed, problem.ToJobError(ErrPrepayment)
	}
	return updateReceipt(ctx, f.Pool, facilityID, due.ID,
		`status = $3, error = $4, is_purchase = $5, seller_name = $6, seller_tax_id = $7, lines = $8, is_final = true, fetch_at = NULL`,
		status, failure, isPurchase, receipt.SellerName, receipt.SellerTaxID, receipt.Lines)
}

func (f Fetcher) saveFailure(ctx context.Context, facilityID uuid.UUID, due dueReceipt, callError error) error {
	failure := classifyFailure(callError)
	if errors.Is(callError, taxservice.ErrNotStored) && time.Since(due.IssuedAt) > maxTillDelay {
		failure = fetchFailure{code: "cash_receipt_expired"}
	}
	status, retryAt := api.CashReceiptStatusFailed, (*time.Time)(nil)
	if failure.isTransient && due.AttemptCount < len(retryDelays) {
		status, retryAt = api.CashReceiptStatusFound, new(time.Now().Add(retryDelays[due.AttemptCount]))
	}
	// A receipt that was confirmed or removed during the call has no fetch_at and gets no new one.
	return updateReceipt(ctx, f.Pool, facilityID, due.ID,
		`status = $3, error = $4, is_final = $5, attempt_count = attempt_count + 1, fetch_at = CASE WHEN fetch_at IS NOT NULL THEN $6::timestamptz END`,
		status, problem.ToJobError(connection.DescribeFailure(callError, failure.code)), failure.isFinal, retryAt)
}
