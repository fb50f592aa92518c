package photobill

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/recognition"
	"zapas/internal/vocabulary"
)

// CreateDraft recognises one waybill in attachments of any section and saves it, without a review,
// as the draft receipt documentID with the source "assistant". An unknown supplier with a tax id
// is created. It takes seconds of CPU time a page, outside the queue of scans, and returns the
// refusals of package recognition.
func CreateDraft(
	ctx context.Context, db database.Querier, attachments *attachment.Service, principal auth.Principal,
	documentID uuid.UUID, attachmentIDs ...uuid.UUID,
) (draft api.Document, err error) {
	var copies []attachment.Upload
	var files [][]byte
	for _, id := range attachmentIDs {
		file, content, err := attachments.Read(ctx, principal, id)
		if err != nil {
			return draft, err
		}
		// The original can be private to its owner, so the document gets a copy.
		copyID := uuid.NewSHA1(documentID, id[:])
		copies = append(copies, attachment.Upload{ID: copyID, Section: api.SectionWarehouseDocuments, FileName: file.FileName, Content: content})
		files = append(files, content)
	}
	waybill, err := readWaybill(ctx, files, nil)
	if err != nil {
		return draft, err
	}
	var copyIDs []uuid.UUID
	for _, upload := range copies {
		if _, err := attachments.Save(ctx, principal, upload); err != nil {
			return draft, err
		}
		copyIDs = append(copyIDs, upload.ID)
	}

	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if waybill.SupplierTaxID != "" {
			supplier := api.SupplierInput{Name: cmp.Or(waybill.SupplierName, waybill.SupplierTaxID), TaxID: waybill.SupplierTaxID}
			if _, err := catalog.FindOrCreateSupplier(ctx, tx, principal.FacilityID, supplier); err != nil {
				return err
			}
		}
		input, err := buildReceipt(ctx, tx, principal, waybill, time.Now())
		if err != nil {
			return err
		}
		input.Source, input.AttachmentIds = new(api.DocumentSourceAssistant), copyIDs
		draft, err = document.Save(ctx, tx, principal, documentID, input)
		return err
	})
	return draft, err
}

func buildResult(ctx context.Context, db database.Querier, principal auth.Principal, bill storedBill) (*api.PhotoBillResult, error) {
	waybill := bill.Result.Waybill
	draft, err := buildReceipt(ctx, db, principal, waybill, bill.CreatedAt)
	if err != nil {
		return nil, err
	}
	draft.AttachmentIds = bill.AttachmentIds
	for index, reading := range bill.Result.Readings {
		draft.Lines[index].ID = reading.LineID
	}
	result := &api.PhotoBillResult{
		Draft:           draft,
		Readings:        bill.Result.Readings,
		HasDate:         waybill.Date == draft.Date.String(),
		SkippedPages:    append([]int{}, waybill.SkippedPages...),
		UnreadablePages: append([]int{}, waybill.UnreadablePages...),
	}
	if draft.SupplierID != nil && !bill.IsSaved {
		result.DuplicateOfID, err = document.FindDuplicate(ctx, db, principal.FacilityID, *draft.SupplierID, draft.Number, draft.Date.Time)
		if err != nil {
			return nil, err
		}
	}
	err = db.QueryRow(ctx, `
		SELECT (SELECT id FROM attachments WHERE facility_id = $1 AND id = ANY ($2) AND content_type LIKE 'image/%'
			ORDER BY array_position($2, id) LIMIT 1)`, principal.FacilityID, bill.AttachmentIds).Scan(&result.ThumbnailID)
	if err != nil {
		return nil, fmt.Errorf("find first image of photo bill %s: %w", bill.ID, err)
	}
	return result, nil
}

// buildReceipt returns the receipt of waybill with its supplier, store and items matched.
func buildReceipt(ctx context.Context, db database.Querier, principal auth.Principal, waybill recognition.Waybill, photographedAt time.Time) (api.DocumentInput, error) {
	input := api.DocumentInput{
		Type:            api.DocumentTypeReceipt,
		Source:          new(api.DocumentSourcePhoto),
		Number:          waybill.Number,
		Date:            chooseDate(waybill.Date, photographedAt.In(principal.TimeZone)),
		CreatedAt:       &photographedAt,
		IsTimeDefaulted: true,
		PrintedTotal:    waybill.Total,
		PrintedVat:      waybill.VAT,
	}
	for _, line := range waybill.Lines {
		input.Lines = append(input.Lines, api.DocumentLine{
			ID:         uuid.New(),
			RawText:    line.RawText,
			Article:    line.Article,
			Qty:        line.Qty,
			Unit:       normalizeUnit(line.Unit),
			Amount:     &line.Amount,
			VatRate:    line.VATRate,
			PrintedVat: line.VAT,
			Confidence: new(float32(line.Confidence)),
			IsVerified: line.IsVerified,
		})
	}
	supplier, err := catalog.FindSupplierByTaxID(ctx, db, principal.FacilityID, waybill.SupplierTaxID)
	if err != nil {
		return input, err
	}
	if supplier != nil {
		input.SupplierID = &supplier.ID
	}
	if input.StoreToID, err = document.FindDefaultStore(ctx, db, principal, input.SupplierID); err != nil {
		return input, err
	}
	return input, catalog.MatchLines(ctx, db, principal.FacilityID, input.SupplierID, input.Lines)
}

// normalizeUnit replaces a word for a stock unit with its code, which the app translates.
func normalizeUnit(word string) string {
	if measure, isMeasure := vocabulary.FindMeasure(word); isMeasure && measure.Factor.Equal(decimal.NewFromInt(1)) {
		return string(measure.Unit)
	}
	return word
}

// chooseDate returns the printed date, or the day of the photo if there is none or it is misread
// as one that no delivery can have.
func chooseDate(printed string, photographedAt time.Time) openapi.Date {
	const minYear, maxDaysAhead = 2000, 31
	date, err := time.Parse(time.DateOnly, printed)
	if err != nil || date.Year() < minYear || date.After(photographedAt.AddDate(0, 0, maxDaysAhead)) {
		return calendar.GetDate(photographedAt)
	}
	return openapi.Date{Time: date}
}
