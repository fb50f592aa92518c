package iiko

import (
	"cmp"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

var unitNames = []string{"г", "кг", "л", "шт", "порц"}

// DeriveID returns the same id for the same name.
func DeriveID(name string) string {
	return uuid.NewSHA1(uuid.Nil, []byte(name)).String()
}

func (s *Simulator) registerCatalog() {
	s.handle("GET corporation/departments", func(w http.ResponseWriter, _ *http.Request) error {
		company := convertRecords([]Record{{ID: DeriveID("company"), Name: "ООО"}}, "JURPERSON")
		return writeCorporateItems(w, append(company, convertRecords(s.state.Departments, "DEPARTMENT")...))
	})
	s.handle("GET corporation/stores", func(w http.ResponseWriter, _ *http.Request) error {
		return writeCorporateItems(w, convertRecords(s.state.Stores, "STORE"))
	})
	s.handle("GET suppliers", func(w http.ResponseWriter, _ *http.Request) error {
		return writeXML(w, "employees", struct {
			Employees []xmlRecord `xml:"employee"`
		}{convertRecords(s.state.Suppliers, "")})
	})
	s.handle("GET v2/entities/list", func(w http.ResponseWriter, _ *http.Request) error {
		var units []object
		for _, name := range unitNames {
			units = append(units, object{"id": DeriveID(name), "rootType": "MeasureUnit", "name": name, "deleted": false})
		}
		return writeJSON(w, units)
	})
	s.handle("GET v2/entities/accounts/list", s.listAccounts)
	s.handle("GET v2/entities/products/list", s.listProducts)
	s.handle("POST v2/entities/products/save", s.saveProduct)
	s.handle("GET v2/assemblyCharts/getAll", func(w http.ResponseWriter, r *http.Request) error {
		if _, err := s.parseTime(time.DateOnly, r.URL.Query().Get("dateFrom")); err != nil {
			return err
		}
		return writeJSON(w, object{"knownRevision": -1, "assemblyCharts": s.state.Charts, "preparedCharts": nil})
	})
	s.handle("POST v2/assemblyCharts/save", s.saveChart)
}

type xmlRecord struct {
	ID       string `xml:"id"`
	ParentID string `xml:"parentId,omitempty"`
	Name     string `xml:"name"`
	Type     string `xml:"type,omitempty"`
	TaxID    string `xml:"taxpayerIdNumber"`
	Deleted  bool   `xml:"deleted"`
}

// convertRecords writes ids in upper case, because the server uses both cases.
func convertRecords(records []Record, recordType string) (converted []xmlRecord) {
	for _, record := range records {
		converted = append(converted, xmlRecord{strings.ToUpper(record.ID), record.ParentID, record.Name, recordType, record.TaxID, record.IsDeleted})
	}
	return converted
}

func writeCorporateItems(w http.ResponseWriter, items []xmlRecord) error {
	return writeXML(w, "corporateItemDtoes", struct {
		Items []xmlRecord `xml:"corporateItemDto"`
	}{items})
}

func (s *Simulator) listAccounts(w http.ResponseWriter, _ *http.Request) error {
	var accounts []object
	for _, store := range s.state.Stores {
		accounts = append(accounts, object{"id": store.ID, "name": store.Name, "type": "INVENTORY_ASSETS"})
	}
	for _, account := range s.state.Accounts {
		accounts = append(accounts, object{"id": account.ID, "name": account.Name, "type": "EXPENSES"})
	}
	return writeJSON(w, accounts)
}

func (s *Simulator) listProducts(w http.ResponseWriter, r *http.Request) error {
	products := []object{}
	for _, product := range s.state.Products {
		if product.IsDeleted && r.URL.Query().Get("includeDeleted") != "true" {
			continue
		}
		var containers, barcodes []object
		if product.Barcode != "" {
			barcodes = append(barcodes, object{"barcode": product.Barcode, "containerId": nil})
		}
		for _, container := range product.Containers {
			id := DeriveID(product.ID + container.Name)
			containers = append(containers, object{"id": id, "name": container.Name, "count": toNumber(container.Count), "deleted": false})
			if container.Barcode != "" {
				barcodes = append(barcodes, object{"barcode": container.Barcode, "containerId": id})
			}
		}
		products = append(products, object{
			"id": product.ID, "name": product.Name, "type": cmp.Or(product.Type, "GOODS"), "deleted": product.IsDeleted,
			"mainUnit": DeriveID(product.Unit), "parent": nil, "containers": containers, "barcodes": barcodes,
		})
	}
	return writeJSON(w, products)
}

func (s *Simulator) saveProduct(w http.ResponseWriter, r *http.Request) error {
	var input struct{ Name, Type, MainUnit string }
	if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
		return err
	}
	unitIndex := slices.IndexFunc(unitNames, func(name string) bool { return DeriveID(name) == input.MainUnit })
	if input.Name == "" || input.Type == "" || unitIndex < 0 {
		return s.refuseJSON(w, "Не заполнены обязательные поля")
	}
	if s.faults.refusalText != "" {
		return s.refuseJSON(w, s.faults.refusalText)
	}
	product := Product{ID: uuid.NewString(), Name: input.Name, Type: input.Type, Unit: unitNames[unitIndex]}
	s.state.Products = append(s.state.Products, product)
	s.markChanged()
	return writeEnvelope(w, object{"id": product.ID, "name": product.Name})
}

func (s *Simulator) saveChart(w http.ResponseWriter, r *http.Request) error {
	var chart Chart
	if err := json.NewDecoder(r.Body).Decode(&chart); err != nil {
		return err
	}
	if _, err := s.parseTime(time.DateOnly, chart.DateFrom); err != nil {
		return err
	}
	if !s.hasProduct(chart.ProductID) || !chart.Amount.IsPositive() ||
		slices.ContainsFunc(chart.Items, func(item ChartItem) bool { return !s.hasProduct(item.ProductID) }) {
		return s.refuseJSON(w, "Не найден элемент номенклатуры")
	}
	if s.faults.refusalText != "" {
		return s.refuseJSON(w, s.faults.refusalText)
	}
	chart.ID = uuid.NewString()
	s.state.Charts = append(s.state.Charts, chart)
	s.markChanged()
	return writeEnvelope(w, chart)
}

func (s *Simulator) hasProduct(id string) bool {
	return slices.ContainsFunc(s.state.Products, func(product Product) bool { return product.ID == id })
}

func hasRecord(records []Record, id string) bool {
	return slices.ContainsFunc(records, func(record Record) bool { return record.ID == id })
}
