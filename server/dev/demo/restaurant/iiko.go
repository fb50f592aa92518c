package restaurant

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/recipe"
)

var (
	iikoUnits = map[api.Unit]string{api.UnitKg: "кг", api.UnitL: "л", api.UnitPcs: "шт"}
	iikoTypes = map[api.DocumentType]string{
		api.DocumentTypeReceipt: iiko.TypeInvoice, api.DocumentTypeTransfer: iiko.TypeTransfer,
		api.DocumentTypeConsumption: iiko.TypeWriteoff, api.DocumentTypeProduction: iiko.TypeProduction,
	}
)

func toIikoID(id *uuid.UUID) string {
	if id == nil {
		return ""
	}
	return iiko.DeriveID(id.String())
}

// BuildIikoState returns the catalogue and the first dayCount days as an iiko server would hold them.
// Its last supplier is for purchases that name none.
func (r *Restaurant) BuildIikoState(dayCount int) iiko.State {
	departmentID := toIikoID(&r.Manager.LocationID)
	state := iiko.State{
		Departments: []iiko.Record{{ID: departmentID, Name: r.translate("Linden Grill, Riverside", "Ресторан «Липа», набережная")}},
		Stores: []iiko.Record{
			{ID: toIikoID(&r.KitchenID), ParentID: departmentID, Name: r.translate("Kitchen", "Кухня")},
			{ID: toIikoID(&r.BarID), ParentID: departmentID, Name: r.translate("Bar", "Бар")},
			{ID: toIikoID(&r.WarehouseID), ParentID: departmentID, Name: r.translate("Warehouse", "Склад")},
		},
		Accounts: []iiko.Record{
			{ID: iiko.DeriveID("food cost"), Name: r.translate("Food cost", "Расход продуктов")},
			{ID: iiko.DeriveID("spoilage"), Name: r.translate("Spoilage", "Порча")},
		},
	}
	for _, supplier := range r.Suppliers {
		state.Suppliers = append(state.Suppliers, iiko.Record{ID: toIikoID(&supplier.ID), Name: supplier.Name, TaxID: supplier.TaxID})
	}
	state.Suppliers = append(state.Suppliers, iiko.Record{ID: iiko.DeriveID("market"), Name: r.translate("Market", "Рынок")})

	itemsByID := map[uuid.UUID]api.Item{}
	for _, item := range r.Items {
		itemsByID[item.ID] = item
		state.Products = append(state.Products, r.buildIikoProduct(item))
	}
	for _, card := range r.book {
		state.Charts = append(state.Charts, r.buildIikoChart(card))
	}
	for _, day := range r.Days[:dayCount] {
		for _, input := range day.Documents {
			state.Documents = append(state.Documents, buildIikoDocument(input, len(state.Documents)+1, itemsByID))
		}
		for _, sale := range day.Sales {
			state.Sales = append(state.Sales, iiko.Sale{
				Date: day.Date, DepartmentID: departmentID, ProductID: toIikoID(&sale.ItemID),
				Amount: sale.Qty, Revenue: sale.Revenue, Cost: r.computeListCost(sale),
			})
		}
	}
	return state
}

func (r *Restaurant) buildIikoProduct(item api.Item) iiko.Product {
	product := iiko.Product{ID: toIikoID(&item.ID), Name: item.Name, Unit: iikoUnits[item.Unit]}
	if _, hasCard := r.book[item.ID]; hasCard {
		product.Type = "DISH"
	}
	for _, pack := range item.Packs {
		product.Containers = append(product.Containers, iiko.Container{Name: pack.Name, Count: pack.Factor})
	}
	return product
}

func (r *Restaurant) buildIikoChart(card recipe.Card) iiko.Chart {
	chart := iiko.Chart{
		ID: toIikoID(&card.ID), ProductID: toIikoID(&card.DishItemID), DateFrom: r.Days[0].Date.Format(time.DateOnly), Amount: card.OutputQty,
	}
	for _, line := range card.Lines {
		chart.Items = append(chart.Items, iiko.ChartItem{ProductID: toIikoID(&line.ItemID), AmountIn: line.GrossQty, AmountMiddle: line.NetQty})
	}
	return chart
}

func buildIikoDocument(input api.DocumentInput, sequence int, itemsByID map[uuid.UUID]api.Item) iiko.Document {
	document := iiko.Document{
		ID: uuid.NewString(), Type: iikoTypes[input.Type], Number: fmt.Sprintf("%04d", sequence), Status: iiko.StatusProcessed,
		Date: *input.OccurredAt, StoreFrom: toIikoID(input.StoreFromID), StoreTo: toIikoID(input.StoreToID), SupplierID: toIikoID(input.SupplierID),
	}
	if input.Reason != nil && *input.Reason == api.ConsumptionReasonSales {
		document.Type = iiko.TypeSales
	}
	if input.Type == api.DocumentTypeProduction {
		document.StoreTo = document.StoreFrom
	}
	for _, line := range input.Lines {
		if input.Type == api.DocumentTypeProduction && line.Kind != api.LineKindOutput {
			continue
		}
		converted := iiko.Line{ProductID: toIikoID(line.ItemID), Amount: line.Qty}
		if line.Price != nil {
			converted.Sum = line.Qty.Mul(*line.Price).Round(2)
		}
		if line.Unit != "" {
			converted.Amount = line.Qty.Mul(itemsByID[*line.ItemID].Packs[0].Factor)
		}
		document.Lines = append(document.Lines, converted)
	}
	return document
}

// computeListCost values a sale's ingredients at the prices of items.csv.
func (r *Restaurant) computeListCost(sale Sale) (cost decimal.Decimal) {
	ingredients := r.book.Expand(recipe.Quantities{sale.ItemID: sale.Qty}, nil)
	for _, row := range r.itemRows {
		if qty, isUsed := ingredients[r.Items[row["key"]].ID]; isUsed {
			cost = cost.Add(qty.Mul(row.getDecimal("price")))
		}
	}
	return cost.Round(2)
}
