package reliability

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/paper"
)

type requestCounters struct{ acknowledged, retried atomic.Int64 }

func (c *requestCounters) waitForWrites(ctx context.Context, writeCount int64) error {
	expected := c.acknowledged.Load() + writeCount
	return waitUntilNoError(ctx, func() error {
		if actual := c.acknowledged.Load(); actual < expected {
			return fmt.Errorf("acknowledged writes = %d, expected %d", actual, expected)
		}
		return nil
	})
}

// expectedDocument is a document as its acknowledged writes must have left it.
type expectedDocument struct {
	id      uuid.UUID
	input   api.DocumentInput
	state   api.DocumentState
	version int
}

// writer is one phone that writes without interruption and records each acknowledged write.
type writer struct {
	workload *standaloneWorkload
	phone    *cluster.Phone
	random   *rand.Rand
	counters *requestCounters

	documents                     []*expectedDocument
	countEntryIDs, cashReceiptIDs []uuid.UUID
	// billFiles holds each photo bill's file. A bill has the id of its attachment.
	billFiles map[uuid.UUID][]byte
}

// pause waits for a random moment, and returns false if done is closed.
func (w *writer) pause(done <-chan struct{}) bool {
	select {
	case <-done:
		return false
	case <-time.After(time.Duration(w.random.IntN(200)) * time.Millisecond):
		return true
	}
}

// run finishes the action in progress when done is closed, so that no write has an unknown outcome.
func (w *writer) run(ctx context.Context, done <-chan struct{}) (err error) {
	for err == nil && w.pause(done) {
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

// write repeats a request until it is acknowledged, as the app's outbox does. Every status but 503
// is a failure. One write in five is then sent again, as after a lost response.
func (w *writer) write(ctx context.Context, method, path string, body any) error {
	var result error
	send := func() error {
		result = w.phone.Send(ctx, method, path, body, nil)
		refusal, isRefusal := errors.AsType[*cluster.StatusError](result)
		if result == nil || (isRefusal && refusal.Status != http.StatusServiceUnavailable) {
			return nil
		}
		w.counters.retried.Add(1)
		return result
	}
	for range 1 + w.random.IntN(5)/4 {
		if waitUntilNoError(ctx, send) != nil || result != nil {
			return result
		}
	}
	w.counters.acknowledged.Add(1)
	return nil
}

// postNewDocument backdates by up to two days, so that posting revalues later movements.
func (w *writer) postNewDocument(ctx context.Context) error {
	facility := w.workload.facility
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
		line := api.DocumentLine{ID: uuid.New(), Kind: api.LineKindGoods, ItemID: new(w.drawItemID()), Qty: w.drawQty()}
		if input.Type == api.DocumentTypeReceipt {
			line.Price = new(decimal.New(5000+w.random.Int64N(5000), -2))
		}
		input.Lines = append(input.Lines, line)
	}
	return w.saveAndPost(ctx, input)
}

func (w *writer) saveAndPost(ctx context.Context, input api.DocumentInput) error {
	input.OperationID = new(uuid.New())
	document := &expectedDocument{id: uuid.New(), input: input, state: api.DocumentStateDraft, version: 1}
	if err := w.write(ctx, http.MethodPut, "/documents/"+document.id.String(), input); err != nil {
		return err
	}
	w.documents = append(w.documents, document)
	return w.toggleState(ctx, document)
}

// toggleState cancels a posted document, and posts any other.
func (w *writer) toggleState(ctx context.Context, document *expectedDocument) error {
	action, state := "post", api.DocumentStatePosted
	if document.state == api.DocumentStatePosted {
		action, state = "cancel", api.DocumentStateCancelled
	}
	request := api.PostingRequest{ConfirmNegativeStock: true, OperationID: new(uuid.New()), Version: new(document.version)}
	document.state, document.version = state, document.version+1
	return w.write(ctx, http.MethodPost, fmt.Sprintf("/documents/%s/%s", document.id, action), request)
}

func (w *writer) addCountEntry(ctx context.Context) error {
	id := uuid.New()
	w.countEntryIDs = append(w.countEntryIDs, id)
	return w.write(ctx, http.MethodPut, fmt.Sprintf("/documents/%s/count-entries/%s", w.workload.stocktakeID, id),
		api.CountEntryInput{ItemID: w.drawItemID(), Qty: w.drawQty(), CountedAt: time.Now()})
}

func (w *writer) addPhotoBill(ctx context.Context) error {
	id, waybill := uuid.New(), paper.CreateThreeLineWaybill()
	waybill.Number = fmt.Sprint(w.random.Uint32())
	w.billFiles[id] = paper.RenderPDF(waybill)
	if err := w.write(ctx, http.MethodPut, fmt.Sprintf("/attachments/%s?section=photo_bill&file_name=bill.pdf", id), w.billFiles[id]); err != nil {
		return err
	}
	return w.write(ctx, http.MethodPut, "/photo-bills/"+id.String(), api.PhotoBillInput{AttachmentIds: []uuid.UUID{id}})
}

func (w *writer) addCashReceipt(ctx context.Context) error {
	id := uuid.New()
	w.cashReceiptIDs = append(w.cashReceiptIDs, id)
	payload := fmt.Sprintf("t=%s&s=612.00&fn=9999078900001234&i=%d&fp=123456789&n=1",
		time.Now().AddDate(0, 0, -1).Format("20060102T1504"), 1+w.random.Int32())
	return w.write(ctx, http.MethodPut, "/cash-receipts/"+id.String(), api.CashReceiptInput{Payload: payload})
}

func (w *writer) drawItemID() uuid.UUID {
	return w.workload.itemIDs[w.random.IntN(len(w.workload.itemIDs))]
}

func (w *writer) drawQty() decimal.Decimal {
	return decimal.New(1+w.random.Int64N(9999), -3)
}
