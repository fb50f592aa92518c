package document

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/page"
)

// Filter selects documents. A zero field does not restrict.
type Filter struct {
	Type       *api.DocumentType
	State      *api.DocumentState
	SupplierID *uuid.UUID
	StoreID    *uuid.UUID
	ItemID     *uuid.UUID
	// From and To are inclusive calendar days of the movement time, in the facility's time zone.
	From, To *time.Time
	// Search is part of a number, a comment, a supplier's name or an item's name.
	Search string
}

// maxIndexedItemCount is the most items whose lines a search collects by index. More items occur in
// so many documents that checking the latest ones fills a page sooner.
const maxIndexedItemCount = 20

// List returns a page of the documents that principal may read, latest movement first.
func List(ctx context.Context, db database.Querier, principal auth.Principal, filter Filter, cursor *string, limit *int) (api.DocumentList, error) {
	request, err := page.ParseRequest(cursor, limit)
	if err != nil {
		return api.DocumentList{}, err
	}
	conditions, arguments := buildConditions(principal, filter)
	if search := catalog.GetNameKey(filter.Search); search != "" {
		condition, err := buildSearchCondition(ctx, db, principal.FacilityID, search, arguments)
		if err != nil {
			return api.DocumentList{}, err
		}
		conditions += ` AND ` + condition
	}
	arguments["limit"] = request.Size + 1
	if request.After != nil {
		conditions += ` AND (d.occurred_at, d.id) < (@cursor_time, @cursor_id)`
		arguments["cursor_time"], arguments["cursor_id"] = request.After.Time, request.After.ID
	}

	// The best index depends on how common the filters' values are, so the plan is not cached.
	rows, _ := db.Query(ctx, `
		SELECT to_json(d) FROM documents d WHERE `+conditions+` ORDER BY d.occurred_at DESC, d.id DESC LIMIT @limit`,
		pgx.QueryExecModeCacheDescribe, arguments)
	documents, err := pgx.CollectRows(rows, pgx.RowTo[api.DocumentSummary])
	if err != nil {
		return api.DocumentList{}, fmt.Errorf("list documents: %w", err)
	}
	for index := range documents {
		summary := &documents[index]
		summary.OccurredAt, summary.CreatedAt, summary.UpdatedAt = summary.OccurredAt.UTC(), summary.CreatedAt.UTC(), summary.UpdatedAt.UTC()
	}
	items, nextCursor := page.Split(request, documents, func(summary api.DocumentSummary) page.Key {
		return page.Key{Time: summary.OccurredAt, ID: summary.ID}
	})
	return api.DocumentList{Items: items, NextCursor: nextCursor}, nil
}

// buildSearchCondition returns the condition for the name key search, and adds its values to arguments.
func buildSearchCondition(ctx context.Context, db database.Querier, facilityID uuid.UUID, search string, arguments pgx.NamedArgs) (string, error) {
	var itemIDs []uuid.UUID
	err := db.QueryRow(ctx, `SELECT ARRAY(SELECT id FROM items WHERE facility_id = $1 AND strpos(name_key, $2) > 0)`, facilityID, search).Scan(&itemIDs)
	if err != nil {
		return "", fmt.Errorf("search items: %w", err)
	}
	arguments["search"], arguments["number_key"], arguments["item_ids"] = search, GetNumberKey(search), itemIDs
	hasItem := `d.id IN (SELECT document_id FROM document_lines WHERE item_id = ANY (@item_ids))`
	if len(itemIDs) > maxIndexedItemCount {
		hasItem = `(SELECT true FROM document_lines l WHERE l.document_id = d.id AND l.item_id IN (SELECT unnest(@item_ids::uuid[])) LIMIT 1)`
	}
	return `(strpos(coalesce(d.number_key, upper(d.number)), @number_key) > 0
		OR strpos(lower(d.number || ' ' || d.comment), @search) > 0
		OR d.supplier_id IN (SELECT id FROM suppliers WHERE facility_id = @facility_id AND strpos(name_key, @search) > 0)
		OR ` + hasItem + `)`, nil
}

// buildConditions covers every field of filter but Search.
func buildConditions(principal auth.Principal, filter Filter) (string, pgx.NamedArgs) {
	conditions := []string{`d.facility_id = @facility_id AND d.location_id = @location_id`}
	arguments := pgx.NamedArgs{"facility_id": principal.FacilityID, "location_id": principal.LocationID}
	addCondition := func(condition, name string, value any) {
		conditions = append(conditions, condition)
		arguments[name] = value
	}

	if !principal.HasSection(api.SectionWarehouseDocuments) {
		addCondition(`d.section = ANY (@sections)`, "sections", principal.Sections)
	}
	if filter.Type != nil {
		addCondition(`d.type = @type`, "type", filter.Type)
	}
	if filter.State != nil {
		addCondition(`d.state = @state`, "state", filter.State)
	}
	if filter.SupplierID != nil {
		addCondition(`d.supplier_id = @supplier_id`, "supplier_id", filter.SupplierID)
	}
	if filter.StoreID != nil {
		addCondition(`@store_id IN (d.store_from_id, d.store_to_id)`, "store_id", filter.StoreID)
	}
	if filter.ItemID != nil {
		addCondition(`d.id = ANY (ARRAY(SELECT document_id FROM document_lines WHERE item_id = @item_id))`, "item_id", filter.ItemID)
	}
	if filter.From != nil {
		addCondition(`d.occurred_at >= @from`, "from", calendar.GetDayStart(*filter.From, principal.TimeZone))
	}
	if filter.To != nil {
		addCondition(`d.occurred_at < @until`, "until", calendar.GetDayStart(filter.To.AddDate(0, 0, 1), principal.TimeZone))
	}
	return strings.Join(conditions, " AND "), arguments
}

// CountDrafts returns how many drafts principal may read, with stocktakes counted apart.
func CountDrafts(ctx context.Context, db database.Querier, principal auth.Principal) (documentCount, stocktakeCount int, err error) {
	conditions, arguments := buildConditions(principal, Filter{})
	err = db.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE d.type <> 'stocktake'), count(*) FILTER (WHERE d.type = 'stocktake')
		FROM documents d WHERE d.state = 'draft' AND `+conditions, arguments).Scan(&documentCount, &stocktakeCount)
	if err != nil {
		return 0, 0, fmt.Errorf("count drafts: %w", err)
	}
	return documentCount, stocktakeCount, nil
}
