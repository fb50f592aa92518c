package waybill

import (
	"regexp"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/recognition/layout"
)

// totalKind orders the printed totals by how surely they are the amount to pay.
type totalKind int

const (
	kindIgnored totalKind = iota
	// kindNoVAT is the statement "Без НДС", which has no amount.
	kindNoVAT
	kindVAT
	// kindUnlabelled is money below the table whose label is unreadable.
	kindUnlabelled
	// kindSubtotal is "Итого", which may exclude VAT.
	kindSubtotal
	kindGrandTotal
)

// printedTotal is an amount below the goods.
type printedTotal struct {
	kind  totalKind
	label string
	cell  *cell
}

var (
	labelRatePattern = regexp.MustCompile(`(\d{1,2}) ?%`)
	moneyPattern     = regexp.MustCompile(`\d[.,=-] ?\d\d(\D|$)`)
	datePattern      = regexp.MustCompile(`\d\.\d\d\.\d\d`)
)

func classifyLabel(label string) totalKind {
	isTotal := containsKeyword(label, "итого", "всего", "коплате", "насумму")
	isGross := containsExactly(label, "сндс", "сучетом", "сналогом", "коплате")
	switch {
	case containsKeyword(label, "постранице", "полисту", "масса", "предоплат", "задолженность") || containsExactly(label, "вес", "долг"):
		return kindIgnored
	case containsExactly(label, "скидк") && !containsExactly(label, "соскидк"):
		return kindIgnored
	case isGross:
		return kindGrandTotal
	case containsExactly(label, "безндс", "безналог", "безучета"):
		return kindIgnored
	case containsExactly(label, "ндс", "налог") || containsKeyword(label, "втомчисле"):
		return kindVAT
	case isTotal && containsKeyword(label, "всего", "насумму"):
		return kindGrandTotal
	case isTotal:
		return kindSubtotal
	}
	return kindUnlabelled
}

// readTotalRows returns the totals in the last row of totals; the rows above it sum a page. So
// does a single row on a ТОРГ-12, which ends with two.
func readTotalRows(table *cellTable, rows []*item) []printedTotal {
	isTorg12 := slices.ContainsFunc(table.headers, func(header string) bool { return containsKeyword(header, "брутто") })
	var totals []printedTotal
	for index, row := range rows {
		label := row.getLabel()
		kind := classifyLabel(label)
		amountCell, vatCell := row.cells[row.columns.getAmountRole()], row.cells[roleVAT]
		hasVAT := vatCell != nil && len(vatCell.words) > 0
		if kind == kindVAT && !hasVAT {
			totals = append(totals, printedTotal{kindVAT, label, amountCell})
			continue
		}
		if containsKeyword(label, "постранице", "полисту") || isTorg12 && index == 0 && kind != kindGrandTotal {
			continue
		}
		if kind != kindGrandTotal && (hasVAT || isTorg12) {
			kind = kindSubtotal
		}
		totals = append(totals, printedTotal{kind, label, amountCell})
		if hasVAT {
			totals = append(totals, printedTotal{kindVAT, "", vatCell})
		}
	}
	return totals
}

// readTotalLines returns the totals in text lines, each classified by the words before it.
func readTotalLines(lines []layout.Words, isExact bool) []printedTotal {
	const maxUnlabelledLineIndex = 4
	var totals []printedTotal
	for lineIndex, line := range lines {
		if text := line.Text(); lineIndex < maxUnlabelledLineIndex && isWithoutVAT(text) && countDigits(text) == 0 {
			totals = append(totals, printedTotal{kindNoVAT, text, newCell(nil, isExact, 0)})
		}
		var lineTotals []printedTotal
		labelStart := 0
		for _, span := range findMoneySpans(line) {
			label := line[labelStart:span[0]].Text()
			labelStart = span[1]
			total := printedTotal{classifyLabel(label), label, newCell(line[span[0]:span[1]], isExact, amount.MoneyPlaces)}
			if total.kind != kindUnlabelled || lineIndex < maxUnlabelledLineIndex || len(lineTotals) > 0 {
				lineTotals = append(lineTotals, total)
			}
		}
		// A row of totals outside the grid ends with the VAT and the amount to pay.
		if count := len(lineTotals); count >= 2 && lineTotals[count-1].kind == kindUnlabelled && lineTotals[0].kind >= kindSubtotal {
			lineTotals[count-1].kind, lineTotals[0].kind = lineTotals[0].kind, kindIgnored
			if lineTotals[count-2].cell.getBestValue().LessThan(lineTotals[count-1].cell.getBestValue()) {
				lineTotals[count-2].kind = kindVAT
			}
		}
		totals = append(totals, lineTotals...)
	}
	return totals
}

// findMoneySpans returns the word ranges of line that hold an amount of money.
func findMoneySpans(line layout.Words) [][2]int {
	isNumeric := func(word layout.Word) bool {
		return countDigits(word.Text) > countLetters(word.Text)/2 && !labelRatePattern.MatchString(word.Text)
	}
	var spans [][2]int
	for start := 0; start < len(line); start++ {
		if !isNumeric(line[start]) {
			continue
		}
		end := start + 1
		for end < len(line) && isNumeric(line[end]) && !moneyPattern.MatchString(line[start:end].Text()) &&
			line[end].Box.Min.X-line[end-1].Box.Max.X <= line[end].Box.Dy() {
			end++
		}
		text := line[start:end].Text()
		// Without kopecks, only its label and its position show that a number is money.
		label := line[:start].Text()
		isLabelled := classifyLabel(label) != kindUnlabelled && !containsExactly(label, "мест", "отпущено")
		isLast := end == len(line) || containsExactly(line[end].Text, "руб")
		if !datePattern.MatchString(text) && (moneyPattern.MatchString(text) || isLabelled && isLast && countDigits(text) >= 3) {
			spans = append(spans, [2]int{start, end})
		}
		start = end - 1
	}
	return spans
}

// chooseTotal returns the printed amount to pay, preferring a reading that equals lineSum.
func chooseTotal(totals []printedTotal, lineSum decimal.Decimal) *decimal.Decimal {
	topKind := kindIgnored
	isSumPrinted := false
	for _, total := range totals {
		if total.kind >= kindUnlabelled && total.cell.hasValue() {
			topKind = max(topKind, total.kind)
			isSumPrinted = isSumPrinted || total.cell.countVotes(lineSum) > 0
		}
	}
	var best *decimal.Decimal
	bestVoteCount := 0
	for _, total := range totals {
		if total.kind != topKind || topKind == kindIgnored {
			continue
		}
		// One misread digit does not outweigh another printed total that equals the sum.
		isMisread := !total.cell.isCertain() && total.cell.measureSupport(lineSum) > 0.65
		if total.cell.countVotes(lineSum) > 0 || isSumPrinted && isMisread {
			return &lineSum
		}
		for _, value := range total.cell.listValues() {
			voteCount := 0
			for _, other := range totals {
				voteCount += other.cell.countVotes(value)
			}
			if voteCount > bestVoteCount && topKind > kindUnlabelled {
				best, bestVoteCount = &value, voteCount
			}
		}
	}
	return best
}

// listVATTotals returns the possible values of the VAT total, the most likely first. Totals that
// are printed for each rate are added up.
func listVATTotals(totals []printedTotal) []decimal.Decimal {
	var values []decimal.Decimal
	byRate := map[string]decimal.Decimal{}
	for _, total := range totals {
		if total.kind == kindVAT {
			values = append(values, total.cell.listValues()...)
			if match := labelRatePattern.FindStringSubmatch(total.label); match != nil {
				byRate[match[1]] = total.cell.getBestValue()
			}
		}
	}
	if len(byRate) < 2 {
		return values
	}
	var sum decimal.Decimal
	for _, value := range byRate {
		sum = sum.Add(value)
	}
	return slices.Insert(values, 0, sum)
}
