// Command readxlsx prints the cells of a workbook as JSON, so that tests check the app's exports
// with another library than the one that wrote them.
package main

import (
	"cmp"
	"encoding/json"
	"log"
	"os"

	"github.com/xuri/excelize/v2"
)

type cell struct {
	IsText bool `json:"isText"`
	// Value is as stored, and Display as the cell's number format shows it.
	Value   string `json:"value"`
	Display string `json:"display"`
	Formula string `json:"formula"`
}

func main() {
	workbook, err := excelize.OpenReader(os.Stdin, excelize.Options{ShortDatePattern: "yyyy-mm-dd"})
	if err != nil {
		log.Fatal(err)
	}
	sheets := map[string][][]cell{}
	for _, name := range workbook.GetSheetList() {
		if sheets[name], err = readSheet(workbook, name); err != nil {
			log.Fatal(err)
		}
	}
	if err := json.NewEncoder(os.Stdout).Encode(sheets); err != nil {
		log.Fatal(err)
	}
}

func readSheet(workbook *excelize.File, sheet string) ([][]cell, error) {
	rows, err := workbook.GetRows(sheet, excelize.Options{RawCellValue: true})
	cells := make([][]cell, len(rows))
	for rowIndex, row := range rows {
		cells[rowIndex] = make([]cell, len(row))
		for columnIndex, value := range row {
			name, nameErr := excelize.CoordinatesToCellName(columnIndex+1, rowIndex+1)
			cellType, typeErr := workbook.GetCellType(sheet, name)
			display, displayErr := workbook.GetCellValue(sheet, name)
			formula, formulaErr := workbook.GetCellFormula(sheet, name)
			err = cmp.Or(err, nameErr, typeErr, displayErr, formulaErr)
			cells[rowIndex][columnIndex] = cell{cellType == excelize.CellTypeSharedString, value, display, formula}
		}
	}
	return cells, err
}
