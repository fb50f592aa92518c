package amount_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/testassert"
)

//go:embed testdata/vectors.json
var vectorFile []byte

type fields = map[string]any

type vectors struct {
	Parse []struct {
		Text     string
		Expected *decimal.Decimal
	}
	Lines []struct {
		Name     string
		Line     api.DocumentLine
		Expected fields
	}
	Documents []struct {
		Name         string
		Lines        []api.DocumentLine
		PrintedTotal *decimal.Decimal `json:"printed_total"`
		PrintedVAT   *decimal.Decimal `json:"printed_vat"`
		Expected     fields
	}
	Production []struct {
		api.RecipeLineInput
		Name      string
		Portions  decimal.Decimal
		OutputQty decimal.Decimal `json:"output_qty"`
		Expected  fields
	}
}

func decodeJSON[Value any](t rapid.TB, encoded []byte) (value Value) {
	if err := json.Unmarshal(encoded, &value); err != nil {
		t.Fatal(err)
	}
	return value
}

func toFields(t rapid.TB, value any) fields {
	encoded, err := json.Marshal(value)
	if err != nil {
		t.Fatal(err)
	}
	return decodeJSON[fields](t, encoded)
}

func expectFields(t *testing.T, name string, actual, expected fields) {
	t.Helper()
	for field, value := range expected {
		testassert.ExpectEqual(t, name+": "+field, actual[field], value)
	}
}

func TestParseVectors(t *testing.T) {
	for _, vector := range decodeJSON[vectors](t, vectorFile).Parse {
		actual, err := amount.Parse(vector.Text)

		if isRefused := err != nil; isRefused != (vector.Expected == nil) || !isRefused && !actual.Equal(*vector.Expected) {
			t.Errorf("Parse(%q) = %s, %v; expected %v", vector.Text, actual, err, vector.Expected)
		}
	}
}

func TestLineVectors(t *testing.T) {
	for _, vector := range decodeJSON[vectors](t, vectorFile).Lines {
		lines := []api.DocumentLine{vector.Line}

		amount.ComputeDocument(lines, nil, nil)

		expectFields(t, vector.Name, toFields(t, lines[0]), vector.Expected)
	}
}

func TestDocumentVectors(t *testing.T) {
	for _, vector := range decodeJSON[vectors](t, vectorFile).Documents {
		actual := toFields(t, amount.ComputeDocument(vector.Lines, vector.PrintedTotal, vector.PrintedVAT))

		var amounts, vats []any
		for _, line := range vector.Lines {
			amounts, vats = append(amounts, line.Amount.String()), append(vats, line.Vat.String())
		}
		actual["amounts"], actual["vats"] = amounts, vats
		expectFields(t, vector.Name, actual, vector.Expected)
	}
}

func TestProductionVectors(t *testing.T) {
	for _, vector := range decodeJSON[vectors](t, vectorFile).Production {
		ingredientQty, trimLossQty := amount.ScaleIngredient(vector.GrossQty, vector.NetQty, vector.Portions, vector.OutputQty)

		expectFields(t, vector.Name, fields{"ingredient_qty": ingredientQty.String(), "trim_loss_qty": trimLossQty.String()}, vector.Expected)
	}
}

func TestComputingADocumentAgainChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawDecimal := func(label string, maximum int64, exponent int32) decimal.Decimal {
			return decimal.New(rapid.Int64Range(0, maximum).Draw(t, label), exponent)
		}
		lines := make([]api.DocumentLine, rapid.IntRange(1, 5).Draw(t, "lineCount"))
		for index := range lines {
			lines[index] = api.DocumentLine{
				Qty: drawDecimal("qty", 1e7, -4), Price: new(drawDecimal("price", 1e8, -5)), VatRate: new(drawDecimal("rate", 22, 0)),
			}
		}
		computed := amount.ComputeDocument(lines, nil, nil)
		printedTotal, printedVAT := computed.Total.Add(drawDecimal("totalError", 6, -2)), computed.VAT.Add(drawDecimal("vatError", 6, -2))
		first := toFields(t, fields{"totals": amount.ComputeDocument(lines, &printedTotal, &printedVAT), "lines": lines})

		second := toFields(t, fields{"totals": amount.ComputeDocument(lines, &printedTotal, &printedVAT), "lines": lines})

		if difference := cmp.Diff(first, second); difference != "" {
			t.Fatal(difference)
		}
	})
}
