package iiko

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
)

const maxOLAPFieldCount = 7

func (s *Simulator) registerReports() {
	s.handle("GET v2/reports/balance/stores", s.listBalances)
	s.handle("GET reports/storeOperations", s.listStoreOperations)
	s.handle("POST v2/reports/olap", s.listSales)
}

func (s *Simulator) listBalances(w http.ResponseWriter, r *http.Request) error {
	instant, err := s.parseTime(layoutSeconds, r.URL.Query().Get("timestamp"))
	if err != nil {
		return err
	}
	rows := []object{}
	for key, balance := range s.getJournal().sumUntil(instant) {
		rows = append(rows, object{"store": key.StoreID, "product": key.ProductID, "amount": toNumber(balance.Amount), "sum": toNumber(balance.Sum)})
	}
	return writeJSON(w, rows)
}

func (s *Simulator) listStoreOperations(w http.ResponseWriter, r *http.Request) error {
	query := r.URL.Query()
	days, err := s.parseDays(layoutReport, query.Get("dateFrom"), query.Get("dateTo"))
	if err != nil {
		return err
	}
	type reportRow struct {
		DocumentID   string `xml:"documentId"`
		DocumentNum  string `xml:"documentNum"`
		DocumentType string `xml:"documentType"`
		Date         string `xml:"date"`
		PrimaryStore string `xml:"primaryStore"`
		Incoming     bool   `xml:"incoming"`
		Sum          string `xml:"sum"`
		Product      string `xml:"product,omitempty"`
		Amount       string `xml:"amount,omitempty"`
	}
	var report struct {
		Rows []reportRow `xml:"storeReportItemDto"`
	}
	layout := layoutSeconds + "-07:00"
	if s.options.OmitsReportTimes {
		layout = layoutReport
	}
	for _, transaction := range s.getJournal().transactions {
		document := transaction.document
		if !days.contains(document.Date) || query.Has("documentTypes") && !slices.Contains(query["documentTypes"], document.Type) {
			continue
		}
		row := reportRow{
			DocumentID: document.ID, DocumentNum: document.Number, DocumentType: document.Type, Date: s.formatTime(document.Date, layout),
			PrimaryStore: transaction.StoreID, Incoming: transaction.Amount.IsPositive(), Sum: transaction.Sum.StringFixed(9),
		}
		if query.Get("productDetalization") == "true" {
			row.Product, row.Amount = transaction.ProductID, transaction.Amount.StringFixed(9)
		}
		report.Rows = append(report.Rows, row)
	}
	return writeXML(w, "storeReportItemDtoes", report)
}

func (s *Simulator) listSales(w http.ResponseWriter, r *http.Request) (err error) {
	var input struct {
		ReportType                        string
		BuildSummary                      *bool
		GroupByRowFields, AggregateFields []string
		Filters                           map[string]struct{ From, To string }
	}
	if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
		return err
	}
	if input.ReportType != "SALES" {
		return errors.New("the simulator has only the report SALES")
	}
	fields := slices.Concat(input.GroupByRowFields, input.AggregateFields)
	if len(fields) > maxOLAPFieldCount || input.BuildSummary == nil || *input.BuildSummary {
		s.violations = append(s.violations, "an OLAP request has too many fields or a summary")
	}
	var days period
	if days.from, err = s.parseTime(layoutSeconds+".000", input.Filters["OpenDate.Typed"].From); err != nil {
		return err
	}
	if days.until, err = s.parseTime(layoutSeconds+".000", input.Filters["OpenDate.Typed"].To); err != nil {
		return err
	}
	s.checkLength(days)

	rows := []object{}
	for _, sale := range s.state.Sales {
		if !days.contains(sale.Date) {
			continue
		}
		columns := object{
			"OpenDate.Typed": s.formatTime(sale.Date, layoutSeconds), "Department.Id": sale.DepartmentID, "DishId": sale.ProductID,
			"DishAmountInt": toNumber(sale.Amount), "DishDiscountSumInt": toNumber(sale.Revenue), "ProductCostBase.ProductCost": toNumber(sale.Cost),
		}
		row := object{}
		for _, field := range fields {
			row[field] = columns[field]
		}
		rows = append(rows, row)
	}
	return writeJSON(w, object{"data": rows, "summary": []object{}})
}
