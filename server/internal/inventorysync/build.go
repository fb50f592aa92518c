package inventorysync

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/connector/inventory"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/recipe"
	"zapas/internal/stocktake"
)

var externalTypes = map[api.DocumentType]inventory.DocumentType{
	api.DocumentTypeReceipt:      inventory.TypeReceipt,
	api.DocumentTypeCashPurchase: inventory.TypeReceipt,
	api.DocumentTypeDirectNote:   inventory.TypeReceipt,
	api.DocumentTypeConsumption:  inventory.TypeWriteoff,
	api.DocumentTypeTransfer:     inventory.TypeTransfer,
	api.DocumentTypeProduction:   inventory.TypeProduction,
	api.DocumentTypeStocktake:    inventory.TypeStocktake,
}

// buildReference returns the fields that a lookup needs.
func (s *session) buildReference(ctx context.Context, sent sentDocument) (inventory.Document, error) {
	links, err := s.getLinks(ctx)
	if err != nil {
		return inventory.Document{}, err
	}
	return inventory.Document{
		Type: externalTypes[sent.Type], Number: sent.Number, DraftID: sent.DraftID, HadMovements: sent.HasMovements,
		OccurredAt: *cmp.Or(sent.OccurredAt, &sent.RequestedAt), DepartmentID: links.departments.getExternalID(&sent.LocationID),
	}, nil
}

// buildDocument returns sent as the system takes it. A stocktake gets no lines here.
func (s *session) buildDocument(ctx context.Context, sent sentDocument, d api.Document) (inventory.Document, error) {
	external, err := s.buildReference(ctx, sent)
	if err != nil {
		return external, err
	}
	links, settings := s.cachedLinks, s.connection.Settings
	external.Comment = strings.TrimSpace(fmt.Sprintf("zapas:%s %s", d.ID, d.Comment))
	external.StoreFromID, external.StoreToID = links.stores.getExternalID(d.StoreFromID), links.stores.getExternalID(d.StoreToID)
	external.SupplierNumber, external.SupplierDate = d.Number, d.Date.Time
	external.SupplierID = cmp.Or(links.suppliers.getExternalID(d.SupplierID), settings[SettingDefaultSupplierID])
	external.AccountID = settings[SettingWriteoffAccountID]

	for _, line := range d.Lines {
		if line.StockQty.IsZero() || d.Type == api.DocumentTypeStocktake || d.Type == api.DocumentTypeProduction && line.Kind != api.LineKindOutput {
			continue
		}
		item, isLinked := links.items.byID[*line.ItemID]
		if !isLinked {
			return external, fmt.Errorf("item %s of document %s is not linked", line.ItemID, d.ID)
		}
		external.Lines = append(external.Lines, inventory.Line{
			ProductID: item.ExternalID, Qty: item.exportQty(*line.StockQty),
			Amount: line.StockAmount, VATRate: *cmp.Or(line.VatRate, &decimal.Zero), VAT: line.StockVat,
		})
	}
	return external, nil
}

// preparePost sends the items and the recipe card that the document depends on, and builds it.
func (s *session) preparePost(ctx context.Context, sent sentDocument) (external inventory.Document, err error) {
	d, err := document.Load(ctx, s.pool, s.principal.FacilityID, sent.DocumentID)
	if err != nil {
		return external, err
	}
	if err := s.exportDependencies(ctx, d); err != nil {
		return external, err
	}
	if external, err = s.buildDocument(ctx, sent, d); err != nil {
		return external, err
	}
	switch {
	case d.Type == api.DocumentTypeConsumption && external.AccountID == "":
		return external, &inventory.Refusal{Text: CodeWriteoffAccountMissing}
	case d.Type == api.DocumentTypeStocktake:
		external.OccurredAt, external.Lines, err = s.rollCountsForward(ctx, d)
	default:
		external.OccurredAt, err = s.chooseTime(ctx, d)
	}
	return external, err
}

func (s *session) exportDependencies(ctx context.Context, d api.Document) error {
	var itemIDs, outputIDs []uuid.UUID
	for _, line := range d.Lines {
		switch line.Kind {
		case api.LineKindOutput:
			itemIDs, outputIDs = append(itemIDs, *line.ItemID), append(outputIDs, *line.ItemID)
		case api.LineKindIngredient, api.LineKindTrimLoss:
		default:
			itemIDs = append(itemIDs, *line.ItemID)
		}
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT id FROM items WHERE facility_id = $1 AND id = ANY ($2) AND external_id IS NULL
		UNION SELECT dish_item_id FROM recipe_cards WHERE facility_id = $1 AND dish_item_id = ANY ($3) AND `+recipe.UnsentCondition,
		d.FacilityID, itemIDs, outputIDs)
	unsentIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list unsent items of document %s: %w", d.ID, err)
	}
	if len(unsentIDs) == 0 {
		return nil
	}
	refused, err := s.syncCatalog(ctx)
	for _, id := range unsentIDs {
		err = errors.Join(err, refused[id])
	}
	return err
}

// chooseTime returns d's minute, because some types have no seconds and the order of all must hold.
// A stocktake is sent at the end of its minute, so what moved after its count takes the next one.
func (s *session) chooseTime(ctx context.Context, d api.Document) (time.Time, error) {
	minute := d.OccurredAt.Truncate(time.Minute)
	var followsStocktake bool
	err := s.pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM movements WHERE facility_id = $1 AND kind = 'count' AND document_id IS NOT NULL
			AND store_id IN ($2, $3) AND occurred_at BETWEEN $4 AND $5)`,
		d.FacilityID, d.StoreFromID, d.StoreToID, minute, d.OccurredAt).Scan(&followsStocktake)
	if err != nil {
		return minute, fmt.Errorf("find counts before document %s: %w", d.ID, err)
	}
	if followsStocktake {
		return minute.Add(time.Minute), nil
	}
	return minute, nil
}

// rollCountsForward moves every count to the end of the last count's minute, by adding what moved in between.
func (s *session) rollCountsForward(ctx context.Context, d api.Document) (instant time.Time, lines []inventory.Line, err error) {
	counts, err := stocktake.ListCounts(ctx, s.pool, d.FacilityID, d.ID)
	if err != nil {
		return instant, nil, err
	}
	compareTimes := func(a, b ledger.Count) int { return a.CountedAt.Compare(b.CountedAt) }
	nextMinute := slices.MaxFunc(counts, compareTimes).CountedAt.Truncate(time.Minute).Add(time.Minute)
	if err := s.importRange(ctx, slices.MinFunc(counts, compareTimes).CountedAt, nextMinute); err != nil {
		return instant, nil, err
	}

	countTimes := map[uuid.UUID]time.Time{}
	for _, count := range counts {
		countTimes[count.ItemID] = count.CountedAt
	}
	var changes map[uuid.UUID]decimal.Decimal
	err = s.pool.QueryRow(ctx, `
		SELECT json_object_agg(c.key, (SELECT coalesce(sum(qty), 0) FROM movements
			WHERE balance_id = b.id AND occurred_at > c.value::timestamptz AND occurred_at < $4 AND kind NOT IN ('count', 'snapshot')))
		FROM json_each_text($3) c LEFT JOIN balances b ON b.facility_id = $1 AND b.store_id = $2 AND b.item_id = c.key::uuid`,
		d.FacilityID, d.StoreToID, countTimes, nextMinute).Scan(&changes)
	if err != nil {
		return instant, nil, fmt.Errorf("sum movements after the counts of stocktake %s: %w", d.ID, err)
	}
	for _, count := range counts {
		item, isLinked := s.cachedLinks.items.byID[count.ItemID]
		if !isLinked {
			return instant, nil, fmt.Errorf("item %s of stocktake %s is not linked", count.ItemID, d.ID)
		}
		qty := decimal.Max(count.Qty.Add(changes[count.ItemID]), decimal.Zero)
		lines = append(lines, inventory.Line{ProductID: item.ExternalID, Qty: item.exportQty(qty)})
	}
	return nextMinute.Add(-time.Second), lines, nil
}

// importRange imports the periods from from to until, so that the ledger has what moved in the system since the last sync.
func (s *session) importRange(ctx context.Context, from, until time.Time) error {
	p, err := s.loadPosition(ctx)
	now := time.Now()
	for current := p.findPeriod(from); err == nil && current.from.Before(until) && current.from.Before(now); current = p.findPeriod(current.until) {
		err = s.importPeriod(ctx, current, now)
	}
	return err
}
