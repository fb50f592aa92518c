package waybill

import (
	"context"
	"image"
	"slices"

	"zapas/internal/recognition/layout"
)

// Rereader reads areas of a page again, independently of the first reading.
type Rereader interface {
	// RereadNumbers returns one text for each box. Each attempt, from 0 to AttemptCount-1, uses
	// another model or image filter.
	RereadNumbers(ctx context.Context, boxes []image.Rectangle, attempt int) ([]string, error)
	// RereadLatin returns the words of each box, read in the Latin alphabet.
	RereadLatin(ctx context.Context, boxes []image.Rectangle) ([]layout.Words, error)
}

// AttemptCount is the number of ways in which a Rereader reads a number.
const AttemptCount = 5

// Page is one page of a document.
type Page struct {
	layout.Page
	// Rereader is nil if the words come from a PDF's text layer.
	Rereader Rereader
	Crop     CropFunc
}

// Reader collects the pages of one document. It keeps no page image. The zero value is ready.
type Reader struct {
	header       header
	items        []*item
	totals       []printedTotal
	skippedPages []int
	// previous is the last table of goods, whose columns a table without a header continues.
	previous        *cellTable
	previousColumns columns
	isComplete      bool
}

// CountLines returns the number of lines collected so far.
func (r *Reader) CountLines() int {
	return len(r.items)
}

// AddPage reads a page, and reads again whatever fails its arithmetic.
func (r *Reader) AddPage(ctx context.Context, pageNumber int, page Page) error {
	items, totals, err := r.readTables(ctx, page)
	if err != nil {
		return err
	}
	if r.isComplete || r.containsSequence(items) {
		if len(items) > 0 {
			r.skippedPages = append(r.skippedPages, pageNumber)
		}
		return nil
	}
	r.items, r.totals = append(r.items, items...), append(r.totals, totals...)
	if page.Rereader != nil {
		if err := r.rereadNumbers(ctx, page.Rereader, items, totals); err != nil {
			return err
		}
	}
	if err := r.readText(ctx, page, items); err != nil {
		return err
	}
	for _, it := range items {
		it.line.PageNumber = pageNumber
		if it.line.Crop, err = page.Crop(it.row.Words().Box()); err != nil {
			return err
		}
	}
	hasGrandTotal := slices.ContainsFunc(totals, func(total printedTotal) bool { return total.kind == kindGrandTotal })
	r.isComplete = hasGrandTotal && len(r.items) > 0 && reconcile(r.items, r.totals).isMatched
	return nil
}

// containsSequence reports whether items repeat consecutive lines that were already collected,
// as a page that was photographed twice does.
func (r *Reader) containsSequence(items []*item) bool {
	const minRepeatCount = 3
	for start := 0; len(items) >= minRepeatCount && start+len(items) <= len(r.items); start++ {
		repeatCount := 0
		for index, it := range items {
			if other := r.items[start+index]; other.solutions[0].values[roleGross].Equal(it.getAmount()) &&
				measureSimilarity(other.name.Text(), it.name.Text()) > 0.7 {
				repeatCount++
			}
		}
		if repeatCount >= minRepeatCount && 4*repeatCount >= 3*len(items) {
			return true
		}
	}
	return false
}

// readTables returns the goods of a page and the totals below them.
func (r *Reader) readTables(ctx context.Context, page Page) (items []*item, totals []printedTotal, err error) {
	bottom := 0
	readTable := func(rows layout.Table) error {
		table, c, isFound, err := r.findColumns(ctx, page, rows)
		if !isFound {
			return err
		}
		tableItems, totalRows := splitRows(table, c)
		if len(tableItems) > 0 {
			r.previous, r.previousColumns = table, c
		}
		items, totals = append(items, tableItems...), append(totals, readTotalRows(table, totalRows)...)
		for _, it := range slices.Concat(tableItems, totalRows) {
			bottom = max(bottom, it.row.Words().Box().Max.Y)
		}
		return nil
	}
	for _, rows := range page.Tables {
		if err := readTable(rows); err != nil {
			return nil, nil, err
		}
	}
	if len(items) == 0 {
		if rows := page.FindUnruledTable(); rows != nil {
			if err := readTable(rows); err != nil {
				return nil, nil, err
			}
		}
	}
	below := slices.DeleteFunc(slices.Clone(page.Lines), func(line layout.Words) bool { return layout.GetCenter(line.Box()).Y < bottom })
	return items, append(totals, readTotalLines(below, page.Rereader == nil)...), nil
}

// findColumns reads the numbers of a table again if the first reading confirms few of its rows.
func (r *Reader) findColumns(ctx context.Context, page Page, rows layout.Table) (*cellTable, columns, bool, error) {
	const minColumnCount = 4
	table := newCellTable(rows, page.Rereader == nil)
	recordCount := len(table.listSampleRows())
	if len(table.headers) < minColumnCount || recordCount == 0 {
		return nil, columns{}, false, nil
	}
	isContinuation := r.previous != nil && len(r.previous.headers) == len(table.headers)
	if isContinuation && countLetters(rows[:table.firstRecord].Words().Text()) < 20 {
		table.headers = r.previous.headers
	}

	c, isFound := table.inferColumns()
	for attempt := 0; page.Rereader != nil && attempt < 2 && 3*c.matchCount < recordCount; attempt++ {
		cells := slices.DeleteFunc(slices.Concat(table.cells[table.firstRecord:]...), func(current *cell) bool { return !current.mayBeNumber() })
		if err := rereadCells(ctx, page.Rereader, cells, attempt); err != nil {
			return nil, columns{}, false, err
		}
		c, isFound = table.inferColumns()
	}
	if isContinuation && c.matchCount <= 2 && (!isFound || c.indexes[rolePrice] == r.previousColumns.indexes[rolePrice]) {
		return table, r.previousColumns, true, nil
	}
	return table, c, isFound, nil
}

// rereadNumbers stops as soon as the arithmetic holds, so a clean page is read once.
func (r *Reader) rereadNumbers(ctx context.Context, rereader Rereader, items []*item, totals []printedTotal) error {
	for attempt := range AttemptCount {
		result := reconcile(r.items, r.totals)
		var cells []*cell
		for _, it := range items {
			if !it.isVerified(it.solutions[0], result.isExact) {
				cells = append(cells, it.cells[:]...)
			}
		}
		for _, total := range totals {
			isConfirmed := result.isMatched && (total.kind != kindVAT || result.isVATConfirmed)
			if total.kind != kindIgnored && !isConfirmed {
				cells = append(cells, total.cell)
			}
		}
		if err := rereadCells(ctx, rereader, cells, attempt); err != nil {
			return err
		}
	}
	return nil
}

// rereadCells skips empty cells, cells that have had this attempt, and cells that three readings agree on.
func rereadCells(ctx context.Context, rereader Rereader, cells []*cell, attempt int) error {
	cells = slices.DeleteFunc(cells, func(c *cell) bool {
		return c == nil || len(c.words) == 0 || len(c.texts) > attempt+1 || c.isCertain() && c.candidates[0].voteCount >= 3 ||
			isWithoutVAT(c.words.Text())
	})
	if len(cells) == 0 {
		return nil
	}
	boxes := make([]image.Rectangle, len(cells))
	for index, c := range cells {
		boxes[index] = c.getNumberBox()
	}
	texts, err := rereader.RereadNumbers(ctx, boxes, attempt)
	for index, text := range texts {
		cells[index].addReading(text)
	}
	return err
}

// Finish returns the document. It has no lines if no table of goods was found.
func (r *Reader) Finish() Waybill {
	result := reconcile(r.items, r.totals)
	document := Waybill{
		SupplierName: r.header.supplierName, SupplierTaxID: r.header.taxID, Number: r.header.number, Date: r.header.date,
		Total: result.total, VAT: result.vat, LineSum: result.lineSum, IsTotalMatched: result.isMatched,
		SkippedPages: r.skippedPages,
	}
	for _, it := range r.items {
		line := it.buildLine(result.isExact || result.isMatched && it.addedRate != nil)
		if !it.solutions[0].hasRate && line.VATRate == nil {
			line.VATRate = result.rate
		}
		document.Lines = append(document.Lines, line)
	}
	return document
}
