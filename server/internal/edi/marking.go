package edi

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/problem"
)

var (
	gtinPattern        = regexp.MustCompile(`^\d{14}$`)
	unitCodePattern    = regexp.MustCompile(`^01(\d{14})21.`)
	volumeCodePattern  = regexp.MustCompile(`^\(?02\)?(\d{14})\(?37\)?(\d{1,8})$`)
	packageCodePattern = regexp.MustCompile(`^(00)?\d{18}$`)
)

const selectMarkCodes = `
	SELECT position, line_index, kind, code, gtin, qty, status, system_status, withdraw_reason, is_withdrawn_early, checked_at
	FROM edi_mark_codes WHERE facility_id = $1 AND document_id = $2`

// ListMarkCodes returns a page of the document's codes: withdrawn ones first, then unknown ones. The cursor is an offset.
func ListMarkCodes(ctx context.Context, db database.Querier, facilityID, id uuid.UUID, cursor *string, limit *int) (api.MarkCodeList, error) {
	offset, err := strconv.ParseUint(*cmp.Or(cursor, new("0")), 10, 31)
	if err != nil {
		return api.MarkCodeList{}, problem.InvalidField("cursor", "format")
	}
	if _, err := getSummary(ctx, db, facilityID, id); err != nil {
		return api.MarkCodeList{}, err
	}
	pageSize := getPageSize(limit)
	rows, _ := db.Query(ctx, selectMarkCodes+`
		ORDER BY status = 'withdrawn' DESC, status = 'unknown' DESC, position OFFSET $3 LIMIT $4`,
		facilityID, id, offset, pageSize+1)
	codes, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.MarkCode])
	if err != nil {
		return api.MarkCodeList{}, fmt.Errorf("list marking codes of %s: %w", id, err)
	}
	if len(codes) <= pageSize {
		return api.MarkCodeList{Items: codes}, nil
	}
	return api.MarkCodeList{Items: codes[:pageSize], NextCursor: new(strconv.Itoa(int(offset) + pageSize))}, nil
}

// MatchMarkCode tells whether a scanned package belongs to the document id. A listed code matches
// as a prefix of the scan, because a scan has a crypto tail that documents omit.
func MatchMarkCode(ctx context.Context, db database.Querier, facilityID, id uuid.UUID, scan api.MarkCodeScan) (api.MarkCodeMatch, error) {
	if _, err := getSummary(ctx, db, facilityID, id); err != nil {
		return api.MarkCodeMatch{}, err
	}
	lookups := []struct {
		result    api.MarkCodeMatchResult
		condition string
	}{
		{api.MarkCodeMatchResultListed, `kind = 'unit' AND length(code) >= 18 AND starts_with(scanned, code)
			OR kind = 'package' AND lpad(scanned, 20, '0') = lpad(code, 20, '0')`},
		{api.MarkCodeMatchResultCounted, `kind = 'volume' AND gtin = scanned_gtin`},
		{api.MarkCodeMatchResultPackaged, `kind = 'package' AND gtin IN ('', scanned_gtin) AND scanned_gtin IS NOT NULL`},
		{api.MarkCodeMatchResultOtherUnit, `gtin = scanned_gtin`},
	}
	for _, lookup := range lookups {
		rows, _ := db.Query(ctx, selectMarkCodes+`
			AND (SELECT `+lookup.condition+` FROM (VALUES ($3::text, $4::text)) scan (scanned, scanned_gtin)) LIMIT 1`,
			facilityID, id, scan.Code, scan.Gtin)
		codes, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.MarkCode])
		if err != nil {
			return api.MarkCodeMatch{}, fmt.Errorf("match scan with document %s: %w", id, err)
		}
		if len(codes) > 0 {
			return api.MarkCodeMatch{Result: lookup.result, MarkCode: &codes[0]}, nil
		}
	}
	return api.MarkCodeMatch{Result: api.MarkCodeMatchResultAbsent}, nil
}

// classifyCode treats a code of an unknown structure, such as a tobacco pack's, as a unit without a GTIN.
func classifyCode(code string) api.MarkCode {
	if match := volumeCodePattern.FindStringSubmatch(code); match != nil {
		return api.MarkCode{Kind: api.MarkCodeKindVolume, Code: code, Gtin: match[1], Qty: new(decimal.RequireFromString(match[2]))}
	}
	if packageCodePattern.MatchString(code) {
		return api.MarkCode{Kind: api.MarkCodeKindPackage, Code: code}
	}
	if match := unitCodePattern.FindStringSubmatch(code); match != nil {
		return api.MarkCode{Kind: api.MarkCodeKindUnit, Code: code, Gtin: match[1]}
	}
	return api.MarkCode{Kind: api.MarkCodeKindUnit, Code: code}
}

// findLineGTIN returns the GTIN that the line states or that its codes carry, or "".
func findLineGTIN(line api.EdiLine) string {
	if gtinPattern.MatchString(line.Gtin) {
		return line.Gtin
	}
	for _, code := range line.MarkCodes {
		if gtin := classifyCode(code).Gtin; gtin != "" {
			return gtin
		}
	}
	return ""
}

func listMarkCodes(lines []api.EdiLine) []api.MarkCode {
	var codes []api.MarkCode
	for lineIndex, line := range lines {
		lineGTIN := findLineGTIN(line)
		for _, text := range line.MarkCodes {
			code := classifyCode(text)
			code.LineIndex, code.Gtin = lineIndex, cmp.Or(code.Gtin, lineGTIN)
			codes = append(codes, code)
		}
		if len(line.MarkCodes) == 0 && line.MarkedQty != nil {
			codes = append(codes, api.MarkCode{Kind: api.MarkCodeKindVolume, LineIndex: lineIndex, Gtin: lineGTIN, Qty: line.MarkedQty})
		}
	}
	return codes
}

// insertMarkCodes also requests the first check.
func insertMarkCodes(ctx context.Context, tx pgx.Tx, facilityID, id uuid.UUID, codes []api.MarkCode) error {
	if len(codes) == 0 {
		return nil
	}
	columns := []string{"facility_id", "document_id", "position", "line_index", "kind", "code", "gtin", "qty"}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"edi_mark_codes"}, columns, pgx.CopyFromSlice(len(codes), func(index int) ([]any, error) {
		code := codes[index]
		return []any{facilityID, id, index, code.LineIndex, string(code.Kind), code.Code, code.Gtin, code.Qty}, nil
	}))
	if err != nil {
		return fmt.Errorf("insert marking codes of %s: %w", id, err)
	}
	if err := updateCodeCounts(ctx, tx, id); err != nil {
		return err
	}
	return scheduleCheck(ctx, tx, facilityID, id)
}

func updateCodeCounts(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE edi_documents SET (code_count, withdrawn_count, early_withdrawn_count, unknown_count, checked_at) = (
			SELECT count(*), count(*) FILTER (WHERE status = 'withdrawn'), count(*) FILTER (WHERE is_withdrawn_early),
				count(*) FILTER (WHERE status = 'unknown'), max(checked_at)
			FROM edi_mark_codes WHERE document_id = $1 AND kind <> 'volume')
		WHERE id = $1`, id)
	if err != nil {
		return fmt.Errorf("count marking codes of %s: %w", id, err)
	}
	return nil
}
