package report

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/recipe"
)

// Consumption compares what left stock of one item with what the recipe cards account for.
type Consumption struct {
	ItemID uuid.UUID
	Name   string
	Unit   api.Unit
	// NormQty is sales and production expanded through the cards at gross quantities.
	NormQty decimal.Decimal
	// ActualQty is all consumption and production, plus stocktake shortage, less surplus.
	ActualQty decimal.Decimal
	// ExcessValue is the cost of ActualQty − NormQty; it is negative below the norm.
	ExcessValue decimal.Decimal
	// DocumentIDs are the write-offs other than sales, the productions and the counts, latest first.
	DocumentIDs []uuid.UUID
}

// outflow is one item's part of the period's movements.
type outflow struct {
	ItemID uuid.UUID
	// RecipeQty is the part of Qty that sales and production took.
	Qty, Value, RecipeQty, ProducedQty decimal.Decimal
	DocumentIDs                        []uuid.UUID
}

// ListConsumption returns the items of recipe cards that have a norm or were used in the period, the
// largest difference in money first. Without sales, only the items that production used have a norm.
// principal needs the analytics section.
func ListConsumption(ctx context.Context, db database.Querier, principal auth.Principal, filters api.ReportFilters) ([]Consumption, error) {
	selected, err := loadScope(ctx, db, principal, filters)
	if err != nil {
		return nil, err
	}
	book, err := recipe.LoadBook(ctx, db, principal.FacilityID)
	if err != nil || len(book) == 0 {
		return nil, err
	}
	// The norm of a selected ingredient comes from dishes that the filters do not select.
	all := *selected
	all.filters.ItemID, all.filters.Category, all.filters.SupplierID = nil, nil, nil
	outflows, err := all.loadOutflows(ctx)
	if err != nil {
		return nil, err
	}
	soldQuantities, err := all.loadSoldQuantities(ctx)
	if err != nil {
		return nil, err
	}
	lastCosts, err := all.loadLastCosts(ctx)
	if err != nil {
		return nil, err
	}

	norms := computeNorms(book, soldQuantities, outflows)
	var result []Consumption
	for itemID := range listCardItems(book) {
		label, isSelected := selected.items[itemID]
		actual, norm := outflows[itemID], norms[itemID]
		if !isSelected || norm.IsZero() && (actual.Qty.IsZero() || len(soldQuantities) == 0) {
			continue
		}
		cost := lastCosts[itemID]
		if actual.Qty.IsPositive() {
			cost = actual.Value.Div(actual.Qty)
		}
		excessValue := amount.RoundMoney(actual.Qty.Sub(norm).Mul(cost))
		result = append(result, Consumption{
			ItemID: itemID, Name: label.name, Unit: label.unit,
			NormQty: norm, ActualQty: actual.Qty, ExcessValue: excessValue, DocumentIDs: actual.DocumentIDs,
		})
	}
	slices.SortFunc(result, func(a, b Consumption) int {
		return cmp.Or(b.ExcessValue.Abs().Cmp(a.ExcessValue.Abs()), cmp.Compare(a.Name, b.Name))
	})
	return result, nil
}

// computeNorms does not expand the preparations that sales and production took from stock, because
// their own production accounts for their ingredients.
func computeNorms(book recipe.Book, soldQuantities recipe.Quantities, outflows map[uuid.UUID]outflow) recipe.Quantities {
	demand, prepared := maps.Clone(soldQuantities), recipe.Quantities{}
	for itemID, actual := range outflows {
		prepared[itemID] = actual.RecipeQty
		for _, line := range book[itemID].Lines {
			demand[line.ItemID] = demand[line.ItemID].Add(line.GrossQty.Mul(actual.ProducedQty).Div(book[itemID].OutputQty))
		}
	}
	return book.Expand(demand, prepared)
}

func listCardItems(book recipe.Book) map[uuid.UUID]bool {
	itemIDs := map[uuid.UUID]bool{}
	for dishID, card := range book {
		itemIDs[dishID] = true
		for _, line := range card.Lines {
			itemIDs[line.ItemID] = true
		}
	}
	return itemIDs
}

// loadOutflows leaves out two kinds of count: opening balances, which state a value or start a
// balance, and those whose variance is estimated from a share of the day's sales.
func (s *scope) loadOutflows(ctx context.Context) (map[uuid.UUID]outflow, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT item_id, coalesce(-sum(qty) FILTER (WHERE kind <> 'production_output'), 0),
			coalesce(-sum(value) FILTER (WHERE kind <> 'production_output'), 0),
			coalesce(-sum(qty) FILTER (WHERE reason = 'sales' OR kind IN ('production_input', 'trim_loss')), 0),
			coalesce(sum(qty) FILTER (WHERE kind = 'production_output'), 0),
			array_agg(document_id ORDER BY occurred_at DESC, posting_order DESC) FILTER (
				WHERE document_id IS NOT NULL AND qty <> 0 AND kind <> 'production_output' AND reason IS DISTINCT FROM 'sales')
		FROM movements m
		WHERE `+s.buildMovementCondition()+` AND occurred_at >= @from AND occurred_at < @until
			AND (kind IN ('consumption', 'production_input', 'trim_loss', 'production_output')
				OR kind = 'count' AND stated_value IS NULL AND NOT (qty = balance_qty AND qty = total_in_qty) AND NOT EXISTS (
					SELECT FROM movements share WHERE share.balance_id = m.balance_id
						AND share.occurred_at = m.occurred_at - interval '1 microsecond' AND share.is_estimated))
		GROUP BY item_id`, pgx.QueryExecModeCacheDescribe, s.getArguments())
	list, err := pgx.CollectRows(rows, pgx.RowToStructByPos[outflow])
	if err != nil {
		return nil, fmt.Errorf("sum consumption: %w", err)
	}
	outflows := make(map[uuid.UUID]outflow, len(list))
	for _, row := range list {
		row.DocumentIDs = slices.Compact(row.DocumentIDs)
		outflows[row.ItemID] = row
	}
	return outflows, nil
}

func (s *scope) loadSoldQuantities(ctx context.Context) (recipe.Quantities, error) {
	return s.loadByItem(ctx, `
		SELECT item_id, sum(qty) FROM posted_sales WHERE `+s.buildSalesCondition()+` AND date >= @from AND date < @until GROUP BY item_id`)
}

func (s *scope) loadLastCosts(ctx context.Context) (map[uuid.UUID]decimal.Decimal, error) {
	return s.loadByItem(ctx, `SELECT item_id, coalesce(avg(last_cost), 0) FROM balances WHERE `+s.buildMovementCondition()+` GROUP BY item_id`)
}

func (s *scope) loadByItem(ctx context.Context, query string) (map[uuid.UUID]decimal.Decimal, error) {
	values := map[uuid.UUID]decimal.Decimal{}
	var itemID uuid.UUID
	var value decimal.Decimal
	return values, s.forEachRow(ctx, query, []any{&itemID, &value}, func() { values[itemID] = value })
}
