package taxservice_test

import (
	"encoding/json"
	"errors"
	"net/http/httptest"
	"testing"
	"time"

	taxsimulator "zapas/dev/simulator/taxservice"
	"zapas/internal/connector/taxservice"
	"zapas/internal/testassert"
)

var query = taxservice.Query{
	LocalTime: time.Date(2027, time.January, 5, 9, 30, 0, 0, time.UTC), SumKopecks: 125050,
	DriveNumber: "9999078900001234", DocumentNumber: 4321, FiscalSign: 4294967295, Operation: 1,
}

func fetchReceipt(t *testing.T, simulator *taxsimulator.Simulator) (taxservice.Receipt, error) {
	server := httptest.NewServer(simulator)
	defer server.Close()
	config := taxservice.Config{URL: server.URL, MasterToken: taxsimulator.MasterToken, UserID: "facility"}
	return taxservice.NewClient(server.Client(), config).FetchReceipt(t.Context(), query)
}

func fetchItem(t *testing.T, itemJSON string) taxservice.Receipt {
	simulator := taxsimulator.New()
	simulator.FindAnswer = func(taxsimulator.TicketInfo) taxsimulator.Answer {
		return taxsimulator.Answer{Code: 200, Content: map[string]any{
			"retailPlace": "Market", "userInn": "0099010012  ", "properties": []any{}, "messageFiscalSign": json.Number("18446744073709551615"),
			"items": []json.RawMessage{json.RawMessage(itemJSON)},
		}}
	}
	receipt, err := fetchReceipt(t, simulator)
	testassert.RequireNoError(t, err)
	return receipt
}

func TestFetchReceiptSendsQueryAndPollsUntilCompleted(t *testing.T) {
	simulator := taxsimulator.New()
	simulator.PendingPollCount = 3
	var actual taxsimulator.TicketInfo
	simulator.FindAnswer = func(info taxsimulator.TicketInfo) taxsimulator.Answer {
		actual = info
		return taxsimulator.GenerateAnswer(info)
	}

	_, err := fetchReceipt(t, simulator)

	expected := taxsimulator.TicketInfo{Sum: 125050, Date: "2027-01-05T09:30:00", Fn: "9999078900001234", DocumentNumber: 4321, FiscalSign: 4294967295, TypeOperation: 1}
	if err != nil || actual != expected {
		t.Errorf("request = %+v, error = %v, expected %+v", actual, err, expected)
	}
}

func TestFetchReceiptStopsPolling(t *testing.T) {
	simulator := taxsimulator.New()
	simulator.PendingPollCount = 12

	if _, err := fetchReceipt(t, simulator); !errors.Is(err, taxservice.ErrUnavailable) {
		t.Errorf("error = %v, expected %v", err, taxservice.ErrUnavailable)
	}
}

func TestFetchReceiptHandlesFaults(t *testing.T) {
	for fault, expected := range map[taxsimulator.Fault]error{
		{Element: "AuthenticationFault"}:                nil,
		{Element: "MessageNotFoundFault"}:               nil,
		{Element: "RateLimitingFault"}:                  taxservice.ErrUnavailable,
		{Text: "Доступ для переданного IP запрещен"}:    taxservice.ErrAddressRefused,
		{Text: "Исчерпан общий дневной лимит запросов"}: taxservice.ErrQuotaExhausted,
		{Text: "Invalid descriptor"}:                    taxservice.ErrUnavailable,
		{Text: "Произошел timeout ожидания ответа"}:     taxservice.ErrUnavailable,
	} {
		simulator := taxsimulator.New()
		simulator.QueueFaults(fault)

		if _, err := fetchReceipt(t, simulator); !errors.Is(err, expected) {
			t.Errorf("%+v: error = %v, expected %v", fault, err, expected)
		}
	}
}

func TestFetchReceiptClassifiesResultCodes(t *testing.T) {
	for code, expected := range map[int]error{
		404: taxservice.ErrNotStored, 406: taxservice.ErrInvalidSign, 453: taxservice.ErrMismatch,
		532: taxservice.ErrUnavailable, 999: taxservice.ErrUnexpectedAnswer,
	} {
		simulator := taxsimulator.New()
		simulator.FindAnswer = func(taxsimulator.TicketInfo) taxsimulator.Answer { return taxsimulator.Answer{Code: code} }

		if _, err := fetchReceipt(t, simulator); !errors.Is(err, expected) {
			t.Errorf("code %d: error = %v, expected %v", code, err, expected)
		}
	}
}

func TestFetchReceiptConvertsItems(t *testing.T) {
	for _, test := range []struct{ name, item, expected string }{
		{
			"a weighed item keeps its sum",
			`{"name":" Сыр\u0000 <A&B> ","price":79990,"quantity":0.347,"sum":27757,"nds":4,"ndsSum":2523,"itemsQuantityMeasure":11}`,
			`{"amount":"277.57","gtin":"","name":"Сыр \u003cA\u0026B\u003e","qty":"0.347","unit":"kg","vat":"25.23","vat_rate":"10"}`,
		},
		{
			"an absent quantity is one piece, and no VAT is not 0%",
			`{"name":"Bag","price":-1,"quantity":-1,"sum":900,"nds":6}`,
			`{"amount":"9","gtin":"","name":"Bag","qty":"1","unit":"pcs","vat":null,"vat_rate":null}`,
		},
		{
			"a marked item has a GTIN",
			`{"name":"Milk","quantity":2,"sum":20000,"nds":5,"productCodeNew":{"gs1m":{"gtin":"04600000000015","productIdType":6}}}`,
			`{"amount":"200","gtin":"04600000000015","name":"Milk","qty":"2","unit":"pcs","vat":null,"vat_rate":"0"}`,
		},
	} {
		actual, err := json.Marshal(fetchItem(t, test.item).Lines[0])

		if err != nil || string(actual) != test.expected {
			t.Errorf("%s: line = %s, error = %v, expected %s", test.name, actual, err, test.expected)
		}
	}
}

func TestFetchReceiptReadsSellerAndPrepayment(t *testing.T) {
	receipt := fetchItem(t, `{"name":"Order","quantity":1,"sum":100,"paymentType":1}`)

	if receipt.SellerName != "Market" || receipt.SellerTaxID != "0099010012" || !receipt.IsPrepayment {
		t.Errorf("receipt = %+v, expected a prepayment to Market, 0099010012", receipt)
	}
}
