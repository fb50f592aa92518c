package restaurant

import (
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/recipe"
)

const (
	// reserveDayCount is how many days of average use a store keeps beyond the next delivery.
	reserveDayCount = 3
	// transferWeekdays lists time.Weekday numbers, as the weekdays column of suppliers.csv does.
	transferWeekdays = "3"
	// halibutPriceRise applies to the last delivery, for a price_rise finding.
	halibutPriceRise = 1.12
	// cheaperOfferDayCount is how long ago another supplier sold halibut, for that finding to compare with.
	cheaperOfferDayCount = 24
	// idleDayCount is how long the truffle oil has stood in the bar, for an idle_stock finding.
	idleDayCount = 41
)

type stockKey struct{ storeID, itemID uuid.UUID }

// dailyQuantities has one element per element of Restaurant.Days.
type dailyQuantities []decimal.Decimal

// planSupply adds the transfers out of each supplier's store and the deliveries into it.
func (r *Restaurant) planSupply() {
	homeStoreIDs := map[uuid.UUID]uuid.UUID{}
	for _, supplier := range r.supplierRows {
		for _, row := range r.listSuppliedRows(supplier) {
			homeStoreIDs[r.Items[row["key"]].ID] = r.getStoreID(supplier["store"])
		}
	}
	r.planTransfers(homeStoreIDs, r.WarehouseID, r.KitchenID)
	r.planTransfers(homeStoreIDs, r.WarehouseID, r.BarID)
	r.planTransfers(homeStoreIDs, r.KitchenID, r.BarID)
	r.Days[HistoryDayCount-idleDayCount].addDocument(11*time.Hour, api.DocumentInput{
		Type: api.DocumentTypeTransfer, StoreFromID: &r.WarehouseID, StoreToID: &r.BarID,
		Lines: r.buildLines(recipe.Quantities{r.Items["truffle_oil"].ID: decimal.New(15, -1)}),
	})

	r.Days[HistoryDayCount-cheaperOfferDayCount].addDocument(9*time.Hour+45*time.Minute, api.DocumentInput{
		Type: api.DocumentTypeReceipt, Number: "2209", SupplierID: new(r.Suppliers["pantry"].ID), StoreToID: &r.KitchenID,
		Lines: []api.DocumentLine{buildReceiptLine(r.Items["halibut"], decimal.NewFromInt(2), decimal.NewFromInt(1090), decimal.NewFromInt(10))},
	})

	outflows := r.sumOutflows()
	for position, supplier := range r.supplierRows {
		r.planDeliveries(supplier, position, outflows)
	}
}

func (r *Restaurant) listSuppliedRows(supplier row) []row {
	return slices.DeleteFunc(slices.Clone(r.itemRows), func(item row) bool { return item["supplier"] != supplier["key"] })
}

func (r *Restaurant) sumOutflows() map[stockKey]dailyQuantities {
	outflows := map[stockKey]dailyQuantities{}
	for index, day := range r.Days {
		for _, input := range day.Documents {
			for _, line := range input.Lines {
				if input.StoreFromID == nil || line.Kind == api.LineKindOutput {
					continue
				}
				key := stockKey{*input.StoreFromID, *line.ItemID}
				if outflows[key] == nil {
					outflows[key] = make(dailyQuantities, len(r.Days))
				}
				outflows[key][index] = outflows[key][index].Add(line.Qty)
			}
		}
	}
	return outflows
}

// listSupplyDays returns the indexes of the first day and of the days that fall on weekdays.
func (r *Restaurant) listSupplyDays(weekdays string) []int {
	var indexes []int
	for index, day := range r.Days {
		if index == 0 || strings.Contains(weekdays, strconv.Itoa(int(day.Date.Weekday()))) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// computeReserve is zero for an item that leaves on one day only.
func computeReserve(outflow dailyQuantities) decimal.Decimal {
	total := decimal.Sum(decimal.Zero, outflow...)
	if slices.ContainsFunc(outflow, total.Equal) {
		return decimal.Zero
	}
	return total.Mul(decimal.NewFromInt(reserveDayCount)).Div(decimal.NewFromInt(int64(len(outflow))))
}

// computeInflow returns the multiples of step that, arriving on supplyDays, cover outflow and a reserve.
func computeInflow(outflow dailyQuantities, supplyDays []int, step decimal.Decimal) dailyQuantities {
	inflow := make(dailyQuantities, len(outflow))
	reserve, stock := computeReserve(outflow), decimal.Zero
	for position, index := range supplyDays {
		nextIndex := len(outflow)
		if position+1 < len(supplyDays) {
			nextIndex = supplyDays[position+1]
		}
		stock = stock.Sub(decimal.Sum(decimal.Zero, outflow[index:nextIndex]...))
		if stock.LessThan(reserve) {
			inflow[index] = roundToStep(reserve.Sub(stock), step)
			stock = stock.Add(inflow[index])
		}
	}
	return inflow
}

func (r *Restaurant) planTransfers(homeStoreIDs map[uuid.UUID]uuid.UUID, fromID, toID uuid.UUID) {
	outflows, supplyDays := r.sumOutflows(), r.listSupplyDays(transferWeekdays)
	inflows := map[uuid.UUID]dailyQuantities{}
	for _, item := range r.Items {
		if outflow := outflows[stockKey{toID, item.ID}]; outflow != nil && homeStoreIDs[item.ID] == fromID {
			inflows[item.ID] = computeInflow(outflow, supplyDays, getWeighingStep(item))
		}
	}
	for _, index := range supplyDays {
		quantities := recipe.Quantities{}
		for itemID, inflow := range inflows {
			quantities[itemID] = inflow[index]
		}
		r.Days[index].addDocument(10*time.Hour, api.DocumentInput{
			Type: api.DocumentTypeTransfer, StoreFromID: &fromID, StoreToID: &toID, Lines: r.buildLines(quantities),
		})
	}
}

func (r *Restaurant) planDeliveries(supplier row, position int, outflows map[stockKey]dailyQuantities) {
	storeID, supplyDays := r.getStoreID(supplier["store"]), r.listSupplyDays(supplier["weekdays"])
	linesByDay := map[int][]api.DocumentLine{}
	for itemPosition, row := range r.listSuppliedRows(supplier) {
		item := r.Items[row["key"]]
		outflow := outflows[stockKey{storeID, item.ID}]
		if outflow == nil {
			continue
		}
		step := getWeighingStep(item)
		if len(item.Packs) > 0 {
			step = item.Packs[0].Factor
		}
		if reserve := computeReserve(outflow); reserve.IsPositive() {
			item.MinStock = new(roundToStep(reserve, getWeighingStep(item)))
			r.Items[row["key"]] = item
		}

		inflow := computeInflow(outflow, supplyDays, step)
		for _, index := range supplyDays {
			if !inflow[index].IsPositive() {
				continue
			}
			price := varyValue(row.getDecimal("price"), 0.02, createRandom(&r.Days[index], uint64(2+itemPosition)))
			if row["key"] == "halibut" && !slices.ContainsFunc(inflow[min(index+1, HistoryDayCount):HistoryDayCount], decimal.Decimal.IsPositive) {
				price = row.getDecimal("price").Mul(decimal.NewFromFloat(halibutPriceRise))
			}
			linesByDay[index] = append(linesByDay[index], buildReceiptLine(item, inflow[index], price, row.getDecimal("vat_rate")))
		}
	}

	firstNumber := int(supplier.getDecimal("first_number").IntPart())
	for _, index := range supplyDays {
		r.Days[index].addDocument(8*time.Hour+time.Duration(17*position)*time.Minute, api.DocumentInput{
			Type: api.DocumentTypeReceipt, Number: strconv.Itoa(firstNumber + 2*index),
			SupplierID: new(r.Suppliers[supplier["key"]].ID), StoreToID: &storeID, Lines: linesByDay[index],
		})
	}
}

// buildReceiptLine invoices qty, which is in stock units, by the pack if the item has one.
func buildReceiptLine(item api.Item, qty, unitPrice, vatRate decimal.Decimal) api.DocumentLine {
	line := api.DocumentLine{ID: uuid.New(), ItemID: &item.ID, Qty: qty, VatRate: &vatRate}
	if len(item.Packs) > 0 {
		pack := item.Packs[0]
		line.Unit, line.Qty, unitPrice = pack.Name, amount.RoundQty(qty.Div(pack.Factor)), unitPrice.Mul(pack.Factor)
	}
	line.Price = new(unitPrice.Round(0))
	return line
}
