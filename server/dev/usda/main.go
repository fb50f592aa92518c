// Command usda fills the descriptions and values of internal/nutrition/foods.csv, by its NDB numbers,
// from the ASCII files of the USDA National Nutrient Database for Standard Reference.
//
//	go run ./dev/usda FOOD_DES.txt ABBREV.txt
package main

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"log"
	"os"
	"strings"
)

const tablePath = "internal/nutrition/foods.csv"

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: usda FOOD_DES.txt ABBREV.txt")
	}
	if err := fillTable(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func fillTable(descriptionPath, valuePath string) error {
	descriptions, err := readRecords(descriptionPath)
	if err != nil {
		return err
	}
	values, err := readRecords(valuePath)
	if err != nil {
		return err
	}
	content, err := os.ReadFile(tablePath)
	if err != nil {
		return err
	}
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	if err != nil {
		return err
	}
	for _, row := range rows[1:] {
		description, value := descriptions[row[0]], values[row[0]]
		if description == nil || value == nil {
			return fmt.Errorf("NDB number %s is not in the files", row[0])
		}
		// Long_Desc; then Energ_Kcal, Protein, Lipid_Tot and Carbohydrt.
		copy(row[3:], []string{description[2], value[3], value[4], value[5], value[7]})
	}
	var output bytes.Buffer
	if err := csv.NewWriter(&output).WriteAll(rows); err != nil {
		return err
	}
	return os.WriteFile(tablePath, output.Bytes(), 0o644)
}

// readRecords returns the fields of each line by NDB number. Carets separate fields and tildes quote them.
func readRecords(path string) (map[string][]string, error) {
	content, err := os.ReadFile(path)
	records := map[string][]string{}
	for line := range strings.Lines(string(content)) {
		fields := strings.Split(strings.ReplaceAll(line, "~", ""), "^")
		records[fields[0]] = fields
	}
	return records, err
}
