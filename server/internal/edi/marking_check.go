package edi

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/connector/trueapi"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// ErrMarkingNotConnected means that codes cannot be checked.
var ErrMarkingNotConnected = problem.Conflict("edi_marking_not_connected", "the facility has no connection to the marking system")

// SelectFacilitiesWithDueChecks is the query of the facilities for which CheckMarkCodes has work.
const SelectFacilitiesWithDueChecks = `
	SELECT DISTINCT facility_id FROM edi_documents JOIN connections c USING (facility_id)
	WHERE check_due_at <= now() AND c.kind = 'marking'`

// RequestCheck asks for a new check of the document's codes. Service.CheckMarkCodes carries it out.
func RequestCheck(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) error {
	if _, err := getSummary(ctx, db, facilityID, id); err != nil {
		return err
	}
	isConnected, err := connection.IsConfigured(ctx, db, facilityID, api.ConnectionKindMarking)
	if err != nil {
		return err
	}
	if !isConnected {
		return ErrMarkingNotConnected
	}
	if err := scheduleCheck(ctx, db, facilityID, id); err != nil {
		return err
	}
	return notifyChange(ctx, db, facilityID)
}

func scheduleCheck(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) error {
	if _, err := db.Exec(ctx, `UPDATE edi_documents SET check_due_at = now() WHERE facility_id = $1 AND id = $2 AND code_count > 0`, facilityID, id); err != nil {
		return fmt.Errorf("schedule check of document %s: %w", id, err)
	}
	return nil
}

// CheckMarkCodes looks up the codes of the facility's documents whose check is due. A code that
// gets no answer keeps its state and the time of its last check.
func (s *Service) CheckMarkCodes(ctx context.Context, facilityID uuid.UUID) error {
	account, loadError := s.connections.Load(ctx, facilityID, api.ConnectionKindMarking)
	if errors.Is(loadError, connection.ErrNotConfigured) {
		return nil
	}
	client := s.markingClients.getOrCreate(facilityID, account, s.newMarkingClient)
	for {
		var id uuid.UUID
		var codes []string
		// The system accepts codes of 18 to 74 characters; any other stays unknown.
		err := s.pool.QueryRow(ctx, `
			SELECT id, ARRAY(
				SELECT DISTINCT code FROM edi_mark_codes WHERE document_id = d.id AND kind <> 'volume' AND length(code) BETWEEN 18 AND 74)
			FROM (SELECT id FROM edi_documents WHERE facility_id = $1 AND check_due_at <= now() ORDER BY check_due_at LIMIT 1) d`,
			facilityID).Scan(&id, &codes)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find due check: %w", err)
		}

		infos, checkError := []trueapi.CodeInfo(nil), loadError
		if loadError == nil {
			infos, checkError = client.GetCodeInfos(ctx, codes)
		}
		errorCode := getErrorCode(checkError)
		if checkError != nil && errorCode == "" {
			return checkError
		}
		if err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return storeCheck(ctx, tx, facilityID, id, infos, errorCode) }); err != nil {
			return err
		}
		if err := s.recordResult(ctx, facilityID, account, checkError); err != nil {
			return err
		}
	}
}

// storeCheck flags a code as withdrawn early when its withdrawal is first seen before the document
// is signed. An imported file may be signed already, so its own withdrawal note explains its codes.
func storeCheck(ctx context.Context, tx pgx.Tx, facilityID, id uuid.UUID, infos []trueapi.CodeInfo, errorCode string) error {
	var isWithdrawalExpected bool
	err := tx.QueryRow(ctx, `
		UPDATE edi_documents SET check_error = nullif($3, ''),
			check_due_at = CASE WHEN $4 THEN now() + interval '10 minutes' WHEN recheck_at > now() THEN recheck_at END
		WHERE facility_id = $1 AND id = $2
		RETURNING signature = 'signed' OR signature = 'external' AND (content->'is_withdrawing_codes')::boolean`,
		facilityID, id, errorCode, errorCode == codeUnavailable).Scan(&isWithdrawalExpected)
	if err != nil {
		return fmt.Errorf("store result of the check of %s: %w", id, err)
	}

	var codes, statuses, systemStatuses, reasons []string
	for _, info := range infos {
		codes, statuses = append(codes, info.Code), append(statuses, string(getCodeStatus(info.Status)))
		systemStatuses, reasons = append(systemStatuses, info.Status), append(reasons, info.WithdrawReason)
	}
	// A code cannot cease to exist, so "not found" does not replace a known state.
	_, err = tx.Exec(ctx, `
		UPDATE edi_mark_codes m SET status = info.status, system_status = info.system_status, withdraw_reason = nullif(info.reason, ''),
			is_withdrawn_early = info.status = 'withdrawn' AND (m.is_withdrawn_early OR NOT $2), checked_at = now()
		FROM unnest($3::text[], $4::text[], $5::text[], $6::text[]) info (code, status, system_status, reason)
		WHERE m.document_id = $1 AND m.code = info.code AND (info.system_status <> $7 OR m.status = 'unknown')`,
		id, isWithdrawalExpected, codes, statuses, systemStatuses, reasons, trueapi.StatusNotFound)
	if err != nil {
		return fmt.Errorf("store states of the codes of %s: %w", id, err)
	}
	if err := updateCodeCounts(ctx, tx, id); err != nil {
		return err
	}
	return notifyChange(ctx, tx, facilityID)
}

func getCodeStatus(systemStatus string) api.MarkCodeStatus {
	switch systemStatus {
	case "INTRODUCED":
		return api.MarkCodeStatusInCirculation
	case "RETIRED", "WITHDRAWN", "WRITTEN_OFF":
		return api.MarkCodeStatusWithdrawn
	default:
		return api.MarkCodeStatusUnknown
	}
}
