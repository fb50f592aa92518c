package taxservice

import (
	"cmp"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"zapas/api"
)

// OperationSale is the only operation that is a purchase for the buyer.
const OperationSale = 1

const maxTextLength = 255

var (
	// vatRatesByCode lacks 6, which is "without VAT".
	vatRatesByCode = map[int]int64{1: 20, 2: 10, 3: 20, 4: 10, 5: 0, 7: 5, 8: 7, 9: 5, 10: 7, 11: 22, 12: 22}
	unitsByMeasure = map[int]string{0: "pcs", 10: "g", 11: "kg", 40: "ml", 41: "l"}
	gtinPattern    = regexp.MustCompile(`^\d{8,14}$`)
)

// Receipt is a fetched receipt without the personal data of the cashier and the buyer.
type Receipt struct {
	SellerName, SellerTaxID string
	Operation               int
	// IsPrepayment means that a second receipt will list the same goods when they are handed over.
	IsPrepayment bool
	Lines        []api.CashReceiptLine
}

// ticket is the service's JSON. Money is in kopecks.
type ticket struct {
	Content struct {
		User, UserInn, RetailPlace string
		OperationType              int
		Items                      []ticketItem
	}
}

type ticketItem struct {
	Name, Unit           string
	Quantity, Sum        decimal.Decimal
	Nds, PaymentType     int
	NdsSum               *decimal.Decimal
	ItemsQuantityMeasure *int
	// ProductCodeNew is keyed by symbology, and its values have no fixed shape.
	ProductCodeNew any
}

func parseTicket(text string) (Receipt, error) {
	var parsed ticket
	if err := json.Unmarshal([]byte(text), &parsed); err != nil {
		return Receipt{}, fmt.Errorf("%w: decode Ticket: %w", ErrUnexpectedAnswer, err)
	}
	content := parsed.Content
	if len(content.Items) == 0 {
		return Receipt{}, fmt.Errorf("%w: Ticket has no items", ErrUnexpectedAnswer)
	}
	receipt := Receipt{
		SellerName:   cmp.Or(cleanText(content.User), cleanText(content.RetailPlace)),
		SellerTaxID:  cleanText(content.UserInn),
		Operation:    cmp.Or(content.OperationType, OperationSale),
		IsPrepayment: true,
	}
	for _, item := range content.Items {
		receipt.IsPrepayment = receipt.IsPrepayment && item.PaymentType >= 1 && item.PaymentType <= 3
		receipt.Lines = append(receipt.Lines, item.toLine())
	}
	return receipt, nil
}

func (i ticketItem) toLine() api.CashReceiptLine {
	line := api.CashReceiptLine{Name: cleanText(i.Name), Qty: i.Quantity, Amount: i.Sum.Shift(-2), Gtin: i.findGTIN()}
	// An absent quantity is -1.
	if !line.Qty.IsPositive() {
		line.Qty = decimal.NewFromInt(1)
	}
	if i.ItemsQuantityMeasure != nil {
		line.Unit = unitsByMeasure[*i.ItemsQuantityMeasure]
	}
	line.Unit = cmp.Or(line.Unit, cleanText(i.Unit))
	if line.Unit == "" && line.Qty.IsInteger() {
		line.Unit = "pcs"
	}
	if rate, hasRate := vatRatesByCode[i.Nds]; hasRate {
		line.VatRate = new(decimal.NewFromInt(rate))
		// A 0% line has no VAT, whatever its ndsSum says.
		if i.NdsSum != nil && rate > 0 && i.NdsSum.IsPositive() {
			line.Vat = new(i.NdsSum.Shift(-2))
		}
	}
	return line
}

func (i ticketItem) findGTIN() string {
	codes, _ := i.ProductCodeNew.(map[string]any)
	for _, code := range codes {
		fields, _ := code.(map[string]any)
		if gtin, _ := fields["gtin"].(string); gtinPattern.MatchString(gtin) {
			return gtin
		}
	}
	return ""
}

// cleanText removes a till's padding and control characters.
func cleanText(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) })
	runes := []rune(strings.Join(words, " "))
	return string(runes[:min(len(runes), maxTextLength)])
}
