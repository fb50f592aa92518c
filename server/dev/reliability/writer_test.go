package reliability

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
)

const maxWritePause = 200 * time.Millisecond

// writer is one phone that writes without interruption and records each acknowledged write.
type writer struct {
	*client
	workload *standaloneWorkload

	countEntryIDs, cashReceiptIDs []uuid.UUID
	// billFiles holds each photo bill's file. A bill has the id of its attachment.
	billFiles map[uuid.UUID][]byte
}

// runWrites finishes the action in progress when done is closed, so that no write has an unknown outcome.
func (w *writer) runWrites(ctx context.Context, done <-chan struct{}) (err error) {
	for err == nil && w.waitForNextWrite(done, maxWritePause) {
		switch choice := w.random.IntN(100); {
		case choice < 55 || len(w.documents) == 0:
			err = w.postNewDocument(ctx)
		case choice < 75:
			err = w.toggleState(ctx, w.documents[w.random.IntN(len(w.documents))])
		case choice < 94:
			err = w.addCountEntry(ctx)
		case choice < 98:
			err = w.addPhotoBill(ctx)
		default:
			err = w.addCashReceipt(ctx)
		}
	}
	return err
}

// postNewDocument backdates by up to two days, so that posting revalues later movements.
func (w *writer) postNewDocument(ctx context.Context) error {
	facility := w.facility
	occurredAt := time.Now().Add(-time.Duration(w.random.Int64N(int64(48 * time.Hour)))).In(facility.Manager.TimeZone)
	input := api.DocumentInput{Date: openapi.Date{Time: occurredAt}, OccurredAt: &occurredAt}
	switch w.random.IntN(4) {
	case 0:
		input.Type, input.StoreFromID, input.StoreToID = api.DocumentTypeTransfer, &facility.WarehouseID, &facility.KitchenID
	case 1:
		input.Type, input.StoreFromID, input.Reason = api.DocumentTypeConsumption, &facility.KitchenID, new(api.ConsumptionReasonKitchenUse)
	default:
		input.Type, input.StoreToID = api.DocumentTypeReceipt, &facility.WarehouseID
	}
	for range 1 + w.random.IntN(5) {
		line := api.DocumentLine{ID: uuid.New(), Kind: api.LineKindGoods, ItemID: new(w.generateItemID()), Qty: w.generateQty()}
		if input.Type == api.DocumentTypeReceipt {
			line.Price = new(decimal.New(5000+w.random.Int64N(5000), -2))
		}
		input.Lines = append(input.Lines, line)
	}
	return w.saveAndPost(ctx, input)
}

func (w *writer) addCountEntry(ctx context.Context) error {
	id := uuid.New()
	w.countEntryIDs = append(w.countEntryIDs, id)
	return w.sendWrite(ctx, http.MethodPut, fmt.Sprintf("/documents/%s/count-entries/%s", w.workload.stocktakeID, id),
		api.CountEntryInput{ItemID: w.generateItemID(), Qty: w.generateQty(), CountedAt: time.Now()})
}

func (w *writer) addPhotoBill(ctx context.Context) error {
	id := uuid.New()
	w.billFiles[id] = w.generateWaybillPDF()
	if err := w.sendWrite(ctx, http.MethodPut, formatUploadPath(id, api.SectionPhotoBill), w.billFiles[id]); err != nil {
		return err
	}
	return w.sendWrite(ctx, http.MethodPut, "/photo-bills/"+id.String(), api.PhotoBillInput{AttachmentIds: []uuid.UUID{id}})
}

func (w *writer) addCashReceipt(ctx context.Context) error {
	id := uuid.New()
	w.cashReceiptIDs = append(w.cashReceiptIDs, id)
	payload := fmt.Sprintf("t=%s&s=612.00&fn=9999078900001234&i=%d&fp=123456789&n=1",
		time.Now().AddDate(0, 0, -1).Format("20060102T1504"), 1+w.random.Int32())
	return w.sendWrite(ctx, http.MethodPut, "/cash-receipts/"+id.String(), api.CashReceiptInput{Payload: payload})
}

func (w *writer) generateItemID() uuid.UUID {
	return w.workload.itemIDs[w.random.IntN(len(w.workload.itemIDs))]
}
