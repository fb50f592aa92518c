package waybill

import (
	"cmp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

var (
	kopeck       = decimal.New(1, -2)
	vatTolerance = decimal.New(2, -2)
)

// getProductTolerance allows for a price that was rounded after the sum was computed.
func getProductTolerance(qty decimal.Decimal) decimal.Decimal {
	return qty.Mul(decimal.New(5, -3)).Add(kopeck)
}

// listProducts returns qty × price less each reading of discount, as money and as a percentage.
// The undiscounted product comes last, because some forms print the discounted price.
func listProducts(qty, price decimal.Decimal, discount *cell) []decimal.Decimal {
	product := amount.RoundMoney(qty.Mul(price))
	var products []decimal.Decimal
	for _, value := range discount.listValues() {
		products = append(products, product.Sub(value), product.Sub(amount.RoundMoney(product.Mul(value).Shift(-2))))
	}
	return append(products, product)
}

// record is the numeric cells of one row. A role without a column has a nil cell.
type record struct {
	cells   [roleCount]*cell
	columns columns
}

// solution assigns a value to each role.
type solution struct {
	values [roleCount]decimal.Decimal
	score  float64
	// isConsistent means that the values satisfy the arithmetic, and isProductExact that
	// qty × price needs no tolerance.
	isConsistent, isProductExact bool
	// hasRate is false if neither a cell nor the arithmetic gives the rate.
	hasRate bool
}

// Weights of a solution's score, against which one supporting cell counts 1 to 1.5.
const (
	inconsistencyPenalty = 1.0
	overridePenalty      = 0.6
	exactProductBonus    = 0.3
	wholeQtyBonus        = 0.25
)

// listSolutions returns the plausible readings of the record, the best first. It includes the
// values as read, even if they contradict one another.
func (r *record) listSolutions() []solution {
	solutions := []solution{r.readLiterally()}
	for _, sum := range r.listSums() {
		candidate := solution{isConsistent: true}
		candidate.values[roleSum] = sum
		if r.solveFactors(&candidate) {
			r.solveTax(&candidate)
			candidate.score += r.scoreValue(roleSum, sum)
			solutions = append(solutions, candidate)
		}
	}
	slices.SortStableFunc(solutions, func(a, b solution) int { return cmp.Compare(b.score, a.score) })
	return solutions
}

// scoreValue scores value for a role. Contradicting a certain cell costs extra, and contradicting
// a PDF's text is ruled out.
func (r *record) scoreValue(cellRole role, value decimal.Decimal) float64 {
	c := r.cells[cellRole]
	switch support := c.measureSupport(value); {
	case !c.isCertain() || c.countVotes(value) > 0:
		return support
	case c.isExact:
		return -100
	case cellRole >= roleSum && r.columns.has(roleSum) && r.columns.has(roleGross):
		// The other amounts of the row are evidence against this one.
		return support - overridePenalty/3
	default:
		return support - overridePenalty
	}
}

func (r *record) readLiterally() solution {
	literal := solution{hasRate: r.cells[roleRate].hasValue()}
	for cellRole, c := range r.cells {
		literal.values[cellRole] = c.getBestValue()
		if c.hasValue() && role(cellRole) != roleDiscount {
			literal.score += c.measureSupport(literal.values[cellRole])
		}
	}
	if !r.cells[roleGross].hasValue() {
		literal.values[roleGross] = literal.values[roleSum]
		if !r.columns.isVATIncluded {
			literal.values[roleGross] = literal.values[roleSum].Add(literal.values[roleVAT])
		}
	}
	literal.values[roleGross] = amount.RoundMoney(literal.values[roleGross])
	literal.score -= inconsistencyPenalty * float64(max(1, r.countViolations(literal)))
	return literal
}

// countViolations returns how many of the line's three equations s breaks.
func (r *record) countViolations(s solution) int {
	qty, sum, vat := s.values[roleQty], s.values[roleSum], s.values[roleVAT]
	if !r.cells[roleSum].hasValue() {
		return 1
	}
	count := 0
	if !slices.ContainsFunc(listProducts(qty, s.values[rolePrice], r.cells[roleDiscount]), func(product decimal.Decimal) bool {
		return isWithin(product, sum, getProductTolerance(qty))
	}) {
		count++
	}
	if r.cells[roleVAT].hasValue() && !slices.ContainsFunc(vatRates, func(rate decimal.Decimal) bool {
		return slices.ContainsFunc(r.listTaxes(sum, rate), vat.Equal)
	}) {
		count++
	}
	if r.cells[roleVAT].hasValue() && r.cells[roleGross].hasValue() && !sum.Add(vat).Equal(s.values[roleGross]) {
		count++
	}
	return count
}

// listSums returns every value of the sum that some cells imply.
func (r *record) listSums() []decimal.Decimal {
	sums := r.cells[roleSum].listValues()
	for _, qty := range r.cells[roleQty].listValues() {
		for _, price := range r.cells[rolePrice].listValues() {
			sums = append(sums, listProducts(qty, price, r.cells[roleDiscount])...)
		}
	}
	for _, gross := range r.cells[roleGross].listValues() {
		for _, vat := range r.cells[roleVAT].listValues() {
			sums = append(sums, gross.Sub(vat))
		}
		for _, rate := range vatRates {
			sums = append(sums, gross.Sub(amount.ComputeVAT(gross, rate)))
		}
	}
	slices.SortFunc(sums, decimal.Decimal.Cmp)
	return slices.DeleteFunc(slices.CompactFunc(sums, decimal.Decimal.Equal), func(sum decimal.Decimal) bool {
		return !sum.IsPositive() || countDecimals(sum) > amount.MoneyPlaces
	})
}

// solveFactors sets the quantity and price that explain the sum best. At least one of them is read.
func (r *record) solveFactors(s *solution) bool {
	sum, discount := s.values[roleSum], r.cells[roleDiscount]
	isFound, bestScore := false, 0.0
	evaluateFactors := func(qty, price decimal.Decimal, isQtyDerived bool) {
		for _, product := range listProducts(qty, price, discount) {
			isExact := product.Equal(sum)
			if !qty.IsPositive() || !isWithin(product, sum, getProductTolerance(qty)) {
				continue
			}
			// Some fraction fits almost any misread price, so it needs more evidence than a whole number.
			hasEvidence := r.cells[rolePrice].isCertain() || countDecimals(qty) == 1 || r.cells[roleQty].measureSupport(qty) > 0.3
			if isQtyDerived && !qty.IsInteger() && (!isExact || !hasEvidence) {
				continue
			}
			score := r.scoreValue(roleQty, qty) + r.scoreValue(rolePrice, price)
			if isExact {
				score += exactProductBonus
			}
			if isQtyDerived && qty.IsInteger() {
				score += wholeQtyBonus
			}
			if !isFound || score > bestScore {
				isFound, bestScore = true, score
				s.values[roleQty], s.values[rolePrice], s.isProductExact = qty, price, isExact
			}
		}
	}

	undiscounted := sum.Add(discount.getBestValue())
	for _, qty := range r.cells[roleQty].listValues() {
		for _, price := range r.cells[rolePrice].listValues() {
			evaluateFactors(qty, price, false)
		}
		if qty.IsPositive() {
			evaluateFactors(qty, undiscounted.DivRound(qty, amount.MoneyPlaces), false)
		}
	}
	for _, price := range r.cells[rolePrice].listValues() {
		if price.IsPositive() {
			evaluateFactors(undiscounted.DivRound(price, 0), price, true)
			evaluateFactors(undiscounted.DivRound(price, amount.QtyPlaces), price, true)
		}
	}
	s.score += bestScore
	return isFound
}

// solveTax sets the rate, VAT and gross amount that fit the sum best.
func (r *record) solveTax(s *solution) {
	sum := s.values[roleSum]
	if !r.columns.has(roleVAT) && !r.columns.has(roleGross) {
		s.values[roleGross], s.values[roleRate] = sum, r.cells[roleRate].getBestValue()
		s.hasRate = r.cells[roleRate].hasValue()
		s.score += r.scoreValue(roleRate, s.values[roleRate])
		return
	}

	isFound, bestScore := false, 0.0
	for _, rate := range vatRates {
		for _, vat := range r.listTaxes(sum, rate) {
			gross := sum.Add(vat)
			if r.columns.isVATIncluded {
				gross = sum
			}
			score := r.scoreValue(roleRate, rate) + r.scoreValue(roleVAT, vat) + r.scoreValue(roleGross, gross)
			if !r.columns.isVATIncluded && !followsVATFormula(sum, vat, rate) {
				score -= exactProductBonus
			}
			if rate.IsZero() && !r.cells[roleVAT].hasValue() {
				score += 0.01
			}
			if !isFound || score > bestScore {
				isFound, bestScore = true, score
				s.values[roleRate], s.values[roleVAT], s.values[roleGross] = rate, vat, gross
			}
		}
	}
	s.score += bestScore
	s.hasRate = true
}

// followsVATFormula accepts VAT that was computed from the net amount or from the gross one.
func followsVATFormula(net, vat, rate decimal.Decimal) bool {
	return vat.Equal(computeAddedVAT(net, rate)) || vat.Equal(amount.ComputeVAT(net.Add(vat), rate))
}

// listTaxes returns the VAT that the formula gives, and the readings that differ from it only by
// rounding. VAT that was rounded per unit differs more, and must then add up with the gross amount.
func (r *record) listTaxes(sum, rate decimal.Decimal) []decimal.Decimal {
	expected := computeAddedVAT(sum, rate)
	if r.columns.isVATIncluded {
		expected = amount.ComputeVAT(sum, rate)
	}
	taxes := []decimal.Decimal{expected}
	for _, vat := range r.cells[roleVAT].listValues() {
		addsUp := r.cells[roleGross].countVotes(sum.Add(vat)) > 0 && r.cells[roleSum].countVotes(sum) > 0
		if isWithin(vat, expected, vatTolerance) || addsUp && isWithin(vat, expected, expected.Shift(-2)) {
			taxes = append(taxes, vat)
		}
	}
	for _, gross := range r.cells[roleGross].listValues() {
		if vat := gross.Sub(sum); rate.IsPositive() && isWithin(vat, expected, kopeck) {
			taxes = append(taxes, vat)
		}
	}
	return taxes
}

func (r *record) isRead(s solution, cellRole role) bool {
	return r.cells[cellRole].countVotes(s.values[cellRole]) > 0
}

// isSatisfied reports whether the quantity, price and amount of s were all read and fit together.
func (r *record) isSatisfied(s solution) bool {
	for cellRole, c := range r.cells {
		if role(cellRole) != roleDiscount && role(cellRole) != roleRate && c.isCertain() && !r.isRead(s, role(cellRole)) {
			return false
		}
	}
	isVATAdded := r.columns.has(roleVAT) && !r.columns.has(roleGross) && !r.columns.isVATIncluded
	if isVATAdded && !r.isRead(s, roleVAT) && !s.values[roleVAT].IsZero() {
		return false
	}
	return s.isConsistent && r.isRead(s, roleQty) && r.isRead(s, rolePrice) && r.isRead(s, r.columns.getAmountRole())
}

// isVerified adds to isSatisfied that no single misread digit could have passed. A tolerance
// hides an error in the last digits, and with a quantity of 1 or 10 the price and the sum have the
// same digits, which OCR can misread the same way.
func (r *record) isVerified(s solution, isTotalMatched bool) bool {
	if !r.isSatisfied(s) {
		return false
	}
	qty, amountRole := s.values[roleQty], r.columns.getAmountRole()
	// At a low price, the tolerance would also pass a quantity that is a few grams off.
	isQtyUnderdetermined := !s.isProductExact && !qty.IsInteger() && s.values[rolePrice].Shift(-3).Div(decimal.NewFromInt(2)).LessThan(getProductTolerance(qty))
	if isQtyUnderdetermined && !r.cells[roleQty].isCertain() {
		return false
	}
	if isTotalMatched {
		return true
	}
	hasSameDigits := strings.Trim(qty.String(), "0.") == "1"
	if s.values[roleGross].Equal(s.values[roleSum]) {
		return s.isProductExact && !hasSameDigits || r.cells[amountRole].isCertain() && r.cells[rolePrice].isCertain()
	}
	// After a sum in whole roubles, VAT and the gross amount end in the same digits, so their adding up
	// proves nothing about a VAT that the formula does not give.
	if !followsVATFormula(s.values[roleSum], s.values[roleVAT], s.values[roleRate]) {
		return r.cells[amountRole].isExact
	}
	isAddedUp := r.isRead(s, roleVAT) && r.isRead(s, roleGross) && (s.isProductExact || r.isRead(s, roleSum))
	isComputed := s.isProductExact && s.values[roleGross].Equal(amount.AddVAT(s.values[roleSum], s.values[roleRate]))
	return isAddedUp || isComputed || r.cells[amountRole].isCertain()
}
