// Package barcode stores a facility's links from barcodes to items. The app normalises barcodes.
package barcode

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

const resourceName = "barcode_links"

// ErrLinked refuses to replace a link without the user's confirmation.
var ErrLinked = problem.Conflict("barcode_linked", "the barcode has another item_id or pack_qty and replace is false")

// ListLinks returns a page of the facility's links in the order of barcode.
func ListLinks(ctx context.Context, db database.Querier, facilityID uuid.UUID, cursor *string, limit *int) (api.BarcodeLinkList, error) {
	pageSize := *cmp.Or(limit, new(catalog.DefaultPageSize))
	rows, _ := db.Query(ctx, `
		SELECT l.barcode, l.item_id, l.pack_qty, l.created_by, coalesce(e.name, '') AS author_name, l.created_at
		FROM barcode_links l LEFT JOIN employees e ON e.id = l.created_by
		WHERE l.facility_id = $1 AND l.barcode > coalesce($2, '') ORDER BY l.barcode LIMIT $3`, facilityID, cursor, pageSize+1)
	links, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.BarcodeLink])
	if err != nil {
		return api.BarcodeLinkList{}, fmt.Errorf("list barcode links: %w", err)
	}
	if len(links) <= pageSize {
		return api.BarcodeLinkList{Items: links}, nil
	}
	return api.BarcodeLinkList{Items: links[:pageSize], NextCursor: &links[pageSize-1].Barcode}, nil
}

// SaveLink links barcode for the whole facility. It returns ErrLinked, with the current link as
// parameters, if that differs and input.Replace is false. A repeated input.OperationID does nothing.
func SaveLink(ctx context.Context, db database.Querier, principal auth.Principal, barcode string, input api.BarcodeLinkInput) error {
	input.PackQty = amount.RoundQty(input.PackQty)
	if !input.PackQty.IsPositive() || !amount.IsInRange(&input.PackQty) {
		return problem.InvalidField("pack_qty", "range")
	}
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if isNew, err := recordOperation(ctx, tx, principal.FacilityID, input.OperationID); err != nil || !isNew {
			return err
		}
		items, err := catalog.ResolveItems(ctx, tx, principal.FacilityID, []uuid.UUID{input.ItemID})
		if err != nil {
			return err
		}
		item, err := items.Get(input.ItemID)
		if err != nil {
			return err
		}
		input.ItemID = item.ID

		// A conflict locks the stored row even when the condition leaves it unchanged.
		result, err := tx.Exec(ctx, `
			INSERT INTO barcode_links (facility_id, barcode, item_id, pack_qty, created_by) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (facility_id, barcode) DO UPDATE
			SET item_id = $3, pack_qty = $4, created_by = $5, created_at = now() WHERE $6`,
			principal.FacilityID, barcode, input.ItemID, input.PackQty, database.ToNullableID(principal.EmployeeID), input.Replace)
		if err != nil {
			return fmt.Errorf("save link of barcode %s: %w", barcode, err)
		}
		if result.RowsAffected() == 0 {
			return checkSameLink(ctx, tx, principal.FacilityID, barcode, input)
		}
		return recordChange(ctx, tx, principal, "barcode_link.saved", barcode, input.ItemID)
	})
}

// DeleteLink deletes the link of barcode, if there is one.
func DeleteLink(ctx context.Context, db database.Querier, principal auth.Principal, barcode string) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		var itemID uuid.UUID
		err := tx.QueryRow(ctx, `DELETE FROM barcode_links WHERE facility_id = $1 AND barcode = $2 RETURNING item_id`,
			principal.FacilityID, barcode).Scan(&itemID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete link of barcode %s: %w", barcode, err)
		}
		return recordChange(ctx, tx, principal, "barcode_link.deleted", barcode, itemID)
	})
}

func recordOperation(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID, operationID *uuid.UUID) (isNew bool, err error) {
	if operationID == nil {
		return true, nil
	}
	result, err := tx.Exec(ctx, `INSERT INTO barcode_link_operations (facility_id, operation_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, facilityID, operationID)
	if err != nil {
		return false, fmt.Errorf("record operation %s: %w", operationID, err)
	}
	return result.RowsAffected() == 1, nil
}

func checkSameLink(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID, barcode string, input api.BarcodeLinkInput) error {
	var stored api.BarcodeLink
	var itemName, unit string
	err := tx.QueryRow(ctx, `
		SELECT l.item_id, l.pack_qty, i.name, i.unit FROM barcode_links l JOIN items i ON i.id = l.item_id
		WHERE l.facility_id = $1 AND l.barcode = $2`, facilityID, barcode).Scan(&stored.ItemID, &stored.PackQty, &itemName, &unit)
	if err != nil {
		return fmt.Errorf("read link of barcode %s: %w", barcode, err)
	}
	if stored.ItemID == input.ItemID && stored.PackQty.Equal(input.PackQty) {
		return nil
	}
	return ErrLinked.With("item_id", stored.ItemID).With("item_name", itemName).With("pack_qty", stored.PackQty).With("unit", unit)
}

func recordChange(ctx context.Context, tx pgx.Tx, principal auth.Principal, action, barcode string, itemID uuid.UUID) error {
	if err := audit.Record(ctx, tx, principal, action, itemID, audit.Details{"barcode": barcode}); err != nil {
		return err
	}
	return live.Notify(ctx, tx, live.Event{Resource: resourceName, FacilityID: principal.FacilityID})
}
