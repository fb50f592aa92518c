package iiko

import (
	"cmp"
	"encoding/json"
	"encoding/xml"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

var errNoMatch = statusError{http.StatusNotFound, "Документ не найден"}

func (s *Simulator) registerDocuments() {
	for name, documentType := range map[string]string{"incomingInvoice": TypeInvoice, "productionDocument": TypeProduction, "incomingInventory": TypeInventory} {
		s.handle("POST documents/import/"+name, func(w http.ResponseWriter, r *http.Request) error {
			return s.handleXMLWrite(w, r, documentType, s.saveDocument)
		})
	}
	s.handle("POST documents/unprocess/incomingInvoice", func(w http.ResponseWriter, r *http.Request) error {
		return s.handleXMLWrite(w, r, TypeInvoice, func(document *Document) string {
			return s.unpostDocument(func(stored Document) bool { return stored.Type == TypeInvoice && stored.Number == document.Number })
		})
	})
	s.handle("GET documents/export/incomingInvoice", s.exportInvoices)
	s.handle("GET documents/export/incomingInvoice/byNumber", s.exportInvoices)

	for name, documentType := range map[string]string{"writeoff": TypeWriteoff, "internalTransfer": TypeTransfer} {
		list := func(w http.ResponseWriter, r *http.Request) error { return s.listJSONDocuments(w, r, documentType) }
		s.handle("GET v2/documents/"+name, list)
		s.handle("GET v2/documents/"+name+"/byNumber", list)
		s.handle("POST v2/documents/"+name, func(w http.ResponseWriter, r *http.Request) error { return s.saveJSONDocument(w, r, documentType) })
	}
}

type xmlDocument struct {
	XMLName        xml.Name  `xml:"document"`
	ID             string    `xml:"id,omitempty"`
	Items          []xmlItem `xml:"items>item"`
	Comment        string    `xml:"comment"`
	DocumentNumber string    `xml:"documentNumber"`
	DateIncoming   string    `xml:"dateIncoming"`
	Status         string    `xml:"status"`
	Supplier       string    `xml:"supplier,omitempty"`
	DefaultStore   string    `xml:"defaultStore,omitempty"`
	StoreFrom      string    `xml:"storeFrom,omitempty"`
	StoreTo        string    `xml:"storeTo,omitempty"`
	StoreID        string    `xml:"storeId,omitempty"`
}

type xmlItem struct {
	Num             int              `xml:"num"`
	Product         string           `xml:"product,omitempty"`
	Amount          *decimal.Decimal `xml:"amount"`
	Sum             *decimal.Decimal `xml:"sum"`
	Store           string           `xml:"store,omitempty"`
	ProductID       string           `xml:"productId,omitempty"`
	AmountContainer *decimal.Decimal `xml:"amountContainer"`
}

func (item xmlItem) toLine(documentType, defaultStore string) (Line, error) {
	switch {
	case documentType == TypeInventory && item.AmountContainer != nil:
		return Line{ProductID: item.ProductID, Amount: *item.AmountContainer}, nil
	case documentType == TypeProduction && item.Num > 0 && item.Amount != nil:
		return Line{ProductID: item.Product, Amount: *item.Amount}, nil
	case documentType == TypeInvoice && item.Num > 0 && item.Amount != nil && item.Sum != nil && item.Store == defaultStore:
		return Line{ProductID: item.Product, Amount: *item.Amount, Sum: *item.Sum}, nil
	default:
		return Line{}, errors.New("an item lacks a required element")
	}
}

func (s *Simulator) handleXMLWrite(w http.ResponseWriter, r *http.Request, documentType string, write func(*Document) (refusal string)) (err error) {
	var input xmlDocument
	if r.Header.Get("Content-Type") != "application/xml" {
		return errors.New("unsupported media type")
	}
	if err := xml.NewDecoder(r.Body).Decode(&input); err != nil {
		return err
	}
	document := Document{
		Type: documentType, Number: input.DocumentNumber, Status: input.Status, Comment: input.Comment, SupplierID: input.Supplier,
		StoreFrom: input.StoreFrom, StoreTo: map[string]string{TypeInvoice: input.DefaultStore, TypeProduction: input.StoreTo, TypeInventory: input.StoreID}[documentType],
	}
	if document.Date, err = s.parseTime(layoutSeconds, input.DateIncoming); err != nil {
		return err
	}
	for _, item := range input.Items {
		line, err := item.toLine(documentType, input.DefaultStore)
		if err != nil {
			return err
		}
		document.Lines = append(document.Lines, line)
	}

	refusal := write(&document)
	if refusal != "" && !s.options.RejectsWithStatusOK {
		return statusError{http.StatusConflict, refusal}
	}
	root := "documentValidationResult"
	if documentType == TypeInventory {
		root = "incomingInventoryValidationResult"
	}
	message, details, _ := strings.Cut(refusal, "\n")
	return writeXML(w, root, struct {
		Warning        bool   `xml:"warning"`
		Valid          bool   `xml:"valid"`
		DocumentNumber string `xml:"documentNumber"`
		ErrorMessage   string `xml:"errorMessage,omitempty"`
		AdditionalInfo string `xml:"additionalInfo,omitempty"`
	}{false, refusal == "", document.Number, message, details})
}

func (s *Simulator) exportInvoices(w http.ResponseWriter, r *http.Request) error {
	query := r.URL.Query()
	isByNumber := strings.HasSuffix(r.URL.Path, "byNumber")
	if isByNumber && query.Get("currentYear") != "false" {
		return errors.New("the simulator needs currentYear=false with from and to")
	}
	days, err := s.parseDays(time.DateOnly, query.Get("from"), query.Get("to"))
	if err != nil {
		return err
	}
	var list struct{ Documents []xmlDocument }
	for _, document := range s.state.Documents {
		if document.Type != TypeInvoice || !days.contains(document.Date) || isByNumber && document.Number != query.Get("number") {
			continue
		}
		exported := xmlDocument{
			ID: document.ID, Comment: document.Comment, DocumentNumber: document.Number, Status: document.Status,
			DateIncoming: s.formatTime(document.Date, time.RFC3339), Supplier: document.SupplierID, DefaultStore: document.StoreTo,
		}
		for index, line := range document.Lines {
			exported.Items = append(exported.Items, xmlItem{Num: index + 1, Product: line.ProductID, Amount: &line.Amount, Sum: &line.Sum, Store: document.StoreTo})
		}
		list.Documents = append(list.Documents, exported)
	}
	if isByNumber && len(list.Documents) == 0 && s.options.ReportsMissAsError {
		return errNoMatch
	}
	return writeXML(w, "incomingInvoiceDtoes", list)
}

func (s *Simulator) refuseJSON(w http.ResponseWriter, text string) error {
	if !s.options.RejectsWithStatusOK {
		return statusError{http.StatusConflict, text}
	}
	return writeJSON(w, object{"result": "ERROR", "errors": []object{{"code": "BUSINESS_RULE", "value": text}}, "response": nil})
}

func (s *Simulator) saveJSONDocument(w http.ResponseWriter, r *http.Request, documentType string) (err error) {
	var input struct {
		ID, DateIncoming, DocumentNumber, Status, Comment string
		StoreID, AccountID, StoreFromID, StoreToID        string
		Items                                             []Line
	}
	if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
		return err
	}
	document := Document{
		ID: input.ID, Type: documentType, Number: input.DocumentNumber, Status: input.Status, Comment: input.Comment,
		StoreFrom: cmp.Or(input.StoreID, input.StoreFromID), StoreTo: input.StoreToID, AccountID: input.AccountID, Lines: input.Items,
	}
	if document.Date, err = s.parseTime(layoutMinutes, input.DateIncoming); err != nil {
		return err
	}
	if refusal := s.saveDocument(&document); refusal != "" {
		return s.refuseJSON(w, refusal)
	}
	return writeEnvelope(w, s.describeJSONDocument(document))
}

func (s *Simulator) describeJSONDocument(document Document) object {
	return object{
		"id": document.ID, "documentNumber": document.Number, "status": document.Status, "comment": document.Comment,
		"dateIncoming": s.formatTime(document.Date, layoutSeconds+".000"),
	}
}

// listJSONDocuments answers byNumber with a bare array, and a period with the envelope.
func (s *Simulator) listJSONDocuments(w http.ResponseWriter, r *http.Request, documentType string) error {
	query := r.URL.Query()
	isByNumber := strings.HasSuffix(r.URL.Path, "byNumber")
	matches := func(document Document) bool { return document.Number == query.Get("documentNumber") }
	if !isByNumber {
		days, err := s.parseDays(time.DateOnly, query.Get("dateFrom"), query.Get("dateTo"))
		if err != nil {
			return err
		}
		matches = func(document Document) bool { return days.contains(document.Date) }
	}
	listed := []object{}
	for _, document := range s.state.Documents {
		if document.Type == documentType && matches(document) {
			listed = append(listed, s.describeJSONDocument(document))
		}
	}
	switch {
	case !isByNumber:
		return writeEnvelope(w, listed)
	case len(listed) == 0 && s.options.ReportsMissAsError:
		return errNoMatch
	default:
		return writeJSON(w, listed)
	}
}
