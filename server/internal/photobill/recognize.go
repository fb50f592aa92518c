package photobill

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/recognition"
	"zapas/internal/scan"
)

// storedResult is the result of a bill's scan. Readings has an entry for each line of Waybill.
type storedResult struct {
	Waybill  recognition.Waybill `json:"waybill"`
	Readings []api.LineReading   `json:"readings"`
}

// Recognize is the scan.Recognizer of photo bills.
func Recognize(ctx context.Context, input scan.Input) (scan.Output, error) {
	waybill, err := readWaybill(ctx, input.Files, input.OnProgress)
	if err != nil {
		return scan.Output{}, err
	}
	result := storedResult{Waybill: waybill}
	crops := &pgx.Batch{}
	crops.Queue(`DELETE FROM photo_bill_crops WHERE facility_id = $1 AND scan_id = $2`, input.Principal.FacilityID, input.ID)
	for _, line := range waybill.Lines {
		reading := api.LineReading{
			LineID:             uuid.New(),
			HasArithmeticError: line.HasArithmeticError,
			DerivedFields:      listFieldNames(line.DerivedFields),
			RepairedFields:     listFieldNames(line.RepairedFields),
		}
		// A line whose crop is empty is reviewed by its text.
		if crop, aspectRatio, err := compactCrop(line.Crop); err == nil {
			reading.CropAspectRatio = &aspectRatio
			crops.Queue(`INSERT INTO photo_bill_crops (facility_id, scan_id, line_id, jpeg) VALUES ($1, $2, $3, $4)`,
				input.Principal.FacilityID, input.ID, reading.LineID, crop)
		}
		result.Readings = append(result.Readings, reading)
	}
	return scan.Output{Result: result, Save: func(ctx context.Context, tx pgx.Tx) error {
		if err := tx.SendBatch(ctx, crops).Close(); err != nil {
			return fmt.Errorf("save crops of photo bill %s: %w", input.ID, err)
		}
		return nil
	}}, nil
}

// readWaybill also doubts a line without a unit in a table that has units. It will be taken in the
// item's unit, which arithmetic cannot prove.
func readWaybill(ctx context.Context, files [][]byte, onProgress recognition.ProgressFunc) (recognition.Waybill, error) {
	waybill, err := recognition.RecognizeWaybill(ctx, files, onProgress)
	hasUnits := slices.ContainsFunc(waybill.Lines, func(line recognition.Line) bool { return line.Unit != "" })
	for index := range waybill.Lines {
		if line := &waybill.Lines[index]; hasUnits && line.Unit == "" {
			line.IsVerified, line.DerivedFields = false, append(line.DerivedFields, "unit")
		}
	}
	return waybill, err
}

func listFieldNames(fields []recognition.Field) []string {
	names := make([]string, len(fields))
	for index, field := range fields {
		names[index] = string(field)
	}
	return names
}
