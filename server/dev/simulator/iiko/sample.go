package iiko

import (
	"time"

	"github.com/shopspring/decimal"
)

// The ids of CreateSampleState.
var (
	DepartmentID, KitchenID, BarID = DeriveID("department"), DeriveID("kitchen"), DeriveID("bar")
	FarmID, AccountID              = DeriveID("farm"), DeriveID("account")
	MilkID, FlourID, SaffronID     = DeriveID("milk"), DeriveID("flour"), DeriveID("saffron")
	DoughID                        = DeriveID("dough")
)

// CreateSampleState returns a small restaurant without documents, for tests. Saffron is held in
// grams, and 1 kg of dough takes 0.6 kg of flour gross (0.5 net) and 0.4 l of milk.
func CreateSampleState() State {
	number := decimal.RequireFromString
	return State{
		Departments: []Record{{ID: DepartmentID, Name: "Linden"}},
		Stores:      []Record{{ID: KitchenID, ParentID: DepartmentID, Name: "Kitchen"}, {ID: BarID, ParentID: DepartmentID, Name: "Bar"}},
		Suppliers:   []Record{{ID: FarmID, Name: "Northern Farm", TaxID: "0099010012"}},
		Accounts:    []Record{{ID: AccountID, Name: "Food cost"}},
		Products: []Product{
			{ID: MilkID, Name: "Milk", Unit: "л", Barcode: "4600990100122", Containers: []Container{{"box", "14600990100129", number("12")}}},
			{ID: FlourID, Name: "Flour", Unit: "кг"},
			{ID: SaffronID, Name: "Saffron", Unit: "г"},
			{ID: DoughID, Name: "Dough", Unit: "кг", Type: "PREPARED"},
		},
		Charts: []Chart{{ID: DeriveID("dough card"), ProductID: DoughID, DateFrom: "2020-01-01", Amount: number("1"), Items: []ChartItem{
			{FlourID, number("0.6"), number("0.5")}, {MilkID, number("0.4"), number("0.4")},
		}}},
	}
}

// AddDocument posts a document of the kitchen with one line, as a user of the server's own interface.
// A transfer goes to the bar.
func (s *Simulator) AddDocument(documentType, number string, date time.Time, productID string, amount, sum int64) {
	document := Document{
		ID: DeriveID(number), Type: documentType, Number: number, Status: StatusProcessed, Date: date.Truncate(time.Second),
		StoreFrom: KitchenID, StoreTo: KitchenID, SupplierID: FarmID,
		Lines: []Line{{productID, decimal.NewFromInt(amount), decimal.NewFromInt(sum)}},
	}
	if documentType == TypeTransfer {
		document.StoreTo = BarID
	}
	s.Change(func(state *State) { state.Documents = append(state.Documents, document) })
}
