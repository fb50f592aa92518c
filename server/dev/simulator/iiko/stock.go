package iiko

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"
)

// StockKey identifies a balance.
type StockKey struct{ StoreID, ProductID string }

// Stock is a balance, or a signed change of one.
type Stock struct{ Amount, Sum decimal.Decimal }

// transaction is one row of the movement report.
type transaction struct {
	document *Document
	StockKey
	Stock
}

// journal replays the posted documents. It shares no code with Zapas's ledger and values stock its
// own way: an issue costs the unrounded average, and negative stock is never revalued.
type journal struct {
	charts       map[string]Chart
	balances     map[StockKey]Stock
	unitCosts    map[StockKey]decimal.Decimal
	transactions []transaction
	// shortfall is the sum of all quantities that were issued below zero.
	shortfall decimal.Decimal
}

func replayDocuments(state *State) *journal {
	j := &journal{charts: map[string]Chart{}, balances: map[StockKey]Stock{}, unitCosts: map[StockKey]decimal.Decimal{}}
	for _, chart := range state.Charts {
		if chart.DateFrom >= j.charts[chart.ProductID].DateFrom {
			j.charts[chart.ProductID] = chart
		}
	}
	var posted []*Document
	for index := range state.Documents {
		if state.Documents[index].Status == StatusProcessed {
			posted = append(posted, &state.Documents[index])
		}
	}
	slices.SortStableFunc(posted, func(a, b *Document) int { return a.Date.Compare(b.Date) })
	for _, document := range posted {
		j.applyDocument(document)
	}
	return j
}

func (j *journal) applyDocument(document *Document) {
	counted := map[string]decimal.Decimal{}
	for _, line := range document.Lines {
		from, to := StockKey{document.StoreFrom, line.ProductID}, StockKey{document.StoreTo, line.ProductID}
		switch document.Type {
		case TypeInvoice:
			j.move(document, to, Stock{line.Amount, line.Sum})
		case TypeWriteoff, TypeSales:
			j.issue(document, from, line.Amount)
		case TypeTransfer:
			j.move(document, to, Stock{line.Amount, j.issue(document, from, line.Amount)})
		case TypeProduction:
			chart, cost := j.charts[line.ProductID], decimal.Zero
			for _, item := range chart.Items {
				gross := item.AmountIn.Mul(line.Amount).DivRound(chart.Amount, 9)
				cost = cost.Add(j.issue(document, StockKey{document.StoreFrom, item.ProductID}, gross))
			}
			j.move(document, to, Stock{line.Amount, cost})
		case TypeInventory:
			counted[line.ProductID] = counted[line.ProductID].Add(line.Amount)
			difference := counted[line.ProductID].Sub(j.balances[to].Amount)
			j.move(document, to, Stock{difference, difference.Mul(j.unitCosts[to]).Round(2)})
		}
	}
}

// issue returns the cost of amount.
func (j *journal) issue(document *Document, key StockKey, amount decimal.Decimal) decimal.Decimal {
	cost := amount.Mul(j.unitCosts[key]).Round(2)
	j.shortfall = j.shortfall.Add(decimal.Min(amount, decimal.Max(decimal.Zero, amount.Sub(j.balances[key].Amount))))
	j.move(document, key, Stock{amount.Neg(), cost.Neg()})
	return cost
}

func (j *journal) move(document *Document, key StockKey, change Stock) {
	if change.Amount.IsZero() {
		return
	}
	balance := j.balances[key].add(change)
	j.balances[key] = balance
	if balance.Amount.IsPositive() {
		j.unitCosts[key] = balance.Sum.DivRound(balance.Amount, 9)
	}
	j.transactions = append(j.transactions, transaction{document, key, change})
}

func (s Stock) add(change Stock) Stock {
	return Stock{s.Amount.Add(change.Amount), s.Sum.Add(change.Sum)}
}

// sumUntil returns the non-zero balances after the documents dated at or before instant.
func (j *journal) sumUntil(instant time.Time) map[StockKey]Stock {
	balances := map[StockKey]Stock{}
	for _, row := range j.transactions {
		if row.document.Date.After(instant) {
			break
		}
		balances[row.StockKey] = balances[row.StockKey].add(row.Stock)
	}
	for key, balance := range balances {
		if balance.Amount.IsZero() && balance.Sum.IsZero() {
			delete(balances, key)
		}
	}
	return balances
}
