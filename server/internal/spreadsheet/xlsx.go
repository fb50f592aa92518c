package spreadsheet

import (
	"archive/zip"
	"bytes"

	"github.com/xuri/excelize/v2"
)

func readWorkbook(content []byte) ([]Sheet, error) {
	if err := checkArchive(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxExpandedSize, UnzipXMLSizeLimit: maxExpandedSize})
	if err != nil {
		return nil, ErrUnreadable
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return nil, ErrUnreadable
	}

	var sheets []Sheet
	var collector rowCollector
	for _, name := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		sheet := Sheet{Name: name, IsWorkbook: true, HasEpoch1904: properties.Date1904 != nil && *properties.Date1904}
		if err := readSheet(workbook, &sheet, &collector); err != nil {
			return nil, err
		}
		sheets = append(sheets, sheet)
	}
	return sheets, nil
}

// checkArchive takes the sizes from the archive's directory. archive/zip later refuses an entry that
// is larger than it declares.
func checkArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return ErrUnreadable
	}
	remainingSize := uint64(maxExpandedSize)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingSize {
			return ErrTooLarge
		}
		remainingSize -= entry.UncompressedSize64
	}
	return checkStructure(archive)
}

// readSheet takes stored values, because a cell's format can hide decimals and depends on the locale.
func readSheet(workbook *excelize.File, sheet *Sheet, collector *rowCollector) error {
	rows, err := workbook.Rows(sheet.Name)
	if err != nil {
		return ErrUnreadable
	}
	defer rows.Close()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil || number > excelize.TotalRows {
			return ErrUnreadable
		}
		if len(cells) > maxColumnCount {
			return ErrTooManyColumns
		}
		if err := collector.add(sheet, number, cells); err != nil {
			return err
		}
	}
	if rows.Error() != nil {
		return ErrUnreadable
	}
	return nil
}
