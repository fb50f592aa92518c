package document

import (
	"context"
	"fmt"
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

// linesWithHeaders has the columns of documents that a Filter reads, for each line. Its occurred_at
// and id are the line's, so that the index of an item's lines gives the order of the list. LIMIT keeps
// the join a lookup per line, whatever the table statistics say.
const linesWithHeaders = `(
	SELECT l.item_id, l.occurred_at, l.document_id AS id, header.* FROM document_lines l, LATERAL (
		SELECT facility_id, location_id, section, type, state, supplier_id, store_from_id, store_to_id
		FROM documents WHERE id = l.document_id LIMIT 1) header)`

const latestFirst = ` ORDER BY d.occurred_at DESC, d.id DESC`

// selection is a condition on the documents d, with the values of its named parameters.
type selection struct {
	condition string
	arguments pgx.NamedArgs
}

func (s *selection) add(condition, name string, value any) {
	s.condition += ` AND ` + condition
	s.arguments[name] = value
}

// selectLatest returns a query of the occurred_at and id of the latest @limit selected documents
// for which source has a row d that satisfies condition.
func (s *selection) selectLatest(source, condition string) string {
	return `SELECT DISTINCT d.occurred_at, d.id FROM ` + source + ` d WHERE ` + s.condition + ` AND ` + condition + latestFirst + ` LIMIT @limit`
}

// List returns a page of the documents that principal may read, latest movement first.
func List(ctx context.Context, db database.Querier, principal auth.Principal, filter Filter, cursor *string, limit *int) (api.DocumentList, error) {
	request, err := page.ParseRequest(cursor, limit)
	if err != nil {
		return api.DocumentList{}, err
	}
	selected := buildSelection(principal, filter)
	selected.arguments["limit"] = request.Size + 1
	if request.After != nil {
		selected.add(`(d.occurred_at, d.id) < (@cursor_time, @cursor_id)`, "cursor_time", request.After.Time)
		selected.arguments["cursor_id"] = request.After.ID
	}

	var summaries []api.DocumentSummary
	switch searchKey := catalog.GetNameKey(filter.Search); {
	case searchKey != "":
		if filter.ItemID != nil {
			selected.add(`EXISTS (SELECT FROM document_lines WHERE document_id = d.id AND item_id = @item_id)`, "item_id", filter.ItemID)
		}
		summaries, err = search(ctx, db, selected, searchKey, request.Size+1)
	case filter.ItemID != nil:
		selected.arguments["item_id"] = filter.ItemID
		summaries, err = querySummaries(ctx, db, buildKeyCondition(selected.selectLatest(linesWithHeaders, `d.item_id = @item_id`)), selected.arguments)
	default:
		summaries, err = querySummaries(ctx, db, selected.condition, selected.arguments)
	}
	if err != nil {
		return api.DocumentList{}, err
	}
	items, nextCursor := page.Split(request, summaries, func(summary api.DocumentSummary) page.Key {
		return page.Key{Time: summary.OccurredAt, ID: summary.ID}
	})
	return api.DocumentList{Items: items, NextCursor: nextCursor}, nil
}

// buildKeyCondition selects the latest @limit documents among the occurred_at and id pairs of query.
func buildKeyCondition(query string) string {
	return `d.id = ANY (ARRAY(SELECT id FROM (` + query + `) d` + latestFirst + ` LIMIT @limit))`
}

// querySummaries returns the latest @limit documents d that satisfy condition.
func querySummaries(ctx context.Context, db database.Querier, condition string, arguments pgx.NamedArgs) ([]api.DocumentSummary, error) {
	// The best index depends on how common the filters' values are, so the plan is not cached.
	rows, _ := db.Query(ctx, `SELECT `+headerColumns+` FROM documents d WHERE `+condition+latestFirst+` LIMIT @limit`,
		pgx.QueryExecModeCacheDescribe, arguments)
	summaries, err := pgx.CollectRows(rows, scanSummary)
	if err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}
	return summaries, nil
}

func scanSummary(row pgx.CollectableRow) (api.DocumentSummary, error) {
	scanned, err := pgx.RowToStructByNameLax[struct {
		api.DocumentSummary
		Day time.Time
	}](row)
	scanned.Date.Time = scanned.Day
	return scanned.DocumentSummary, err
}

// buildSelection covers every field of filter but ItemID and Search.
func buildSelection(principal auth.Principal, filter Filter) *selection {
	selected := &selection{
		condition: `d.facility_id = @facility_id AND d.location_id = @location_id`,
		arguments: pgx.NamedArgs{"facility_id": principal.FacilityID, "location_id": principal.LocationID},
	}
	if !principal.HasSection(api.SectionWarehouseDocuments) {
		selected.add(`d.section = ANY (@sections)`, "sections", principal.Sections)
	}
	if filter.Type != nil {
		selected.add(`d.type = @type`, "type", filter.Type)
	}
	if filter.State != nil {
		selected.add(`d.state = @state`, "state", filter.State)
	}
	if filter.SupplierID != nil {
		selected.add(`d.supplier_id = @supplier_id`, "supplier_id", filter.SupplierID)
	}
	if filter.StoreID != nil {
		selected.add(`@store_id IN (d.store_from_id, d.store_to_id)`, "store_id", filter.StoreID)
	}
	if filter.From != nil {
		selected.add(`d.occurred_at >= @from`, "from", calendar.GetDayStart(*filter.From, principal.TimeZone))
	}
	if filter.To != nil {
		selected.add(`d.occurred_at < @until`, "until", calendar.GetDayStart(filter.To.AddDate(0, 0, 1), principal.TimeZone))
	}
	return selected
}

// CountDrafts returns how many drafts principal may read, with stocktakes counted apart.
func CountDrafts(ctx context.Context, db database.Querier, principal auth.Principal) (documentCount, stocktakeCount int, err error) {
	selected := buildSelection(principal, Filter{})
	err = db.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE d.type <> 'stocktake'), count(*) FILTER (WHERE d.type = 'stocktake')
		FROM documents d WHERE d.state = 'draft' AND `+selected.condition, selected.arguments).Scan(&documentCount, &stocktakeCount)
	if err != nil {
		return 0, 0, fmt.Errorf("count drafts: %w", err)
	}
	return documentCount, stocktakeCount, nil
}
