package reliability

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/demo"
	"zapas/dev/paper"
	"zapas/internal/testassert"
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

// client is the phone of a facility's manager. It records the documents that it has written.
type client struct {
	facility  demo.Facility
	phone     *cluster.Phone
	random    *rand.Rand
	counters  *requestCounters
	documents []*expectedDocument
}

func createClient(t *testing.T, c *cluster.Cluster, facility demo.Facility, counters *requestCounters, seed uint64) *client {
	phone, err := c.SignIn(t.Context(), facility.Manager)
	testassert.RequireNoError(t, err)
	return &client{facility: facility, phone: phone, random: rand.New(rand.NewPCG(*seedFlag, seed)), counters: counters}
}

// waitForNextWrite waits for a random time under maxDuration, and returns false if done is closed.
func (c *client) waitForNextWrite(done <-chan struct{}, maxDuration time.Duration) bool {
	select {
	case <-done:
		return false
	case <-time.After(time.Duration(c.random.Int64N(int64(maxDuration)))):
		return true
	}
}

// sendWrite repeats a request until it is acknowledged, as the app's outbox does. Every status but 503
// is a failure. One write in five is then sent again, as after a lost response.
func (c *client) sendWrite(ctx context.Context, method, path string, body any) error {
	var result error
	sendRequest := func() error {
		result = c.phone.Send(ctx, method, path, body, nil)
		refusal, isRefusal := errors.AsType[*cluster.StatusError](result)
		if result == nil || (isRefusal && refusal.Status != http.StatusServiceUnavailable) {
			return nil
		}
		c.counters.retried.Add(1)
		return result
	}
	for range 1 + c.random.IntN(5)/4 {
		if waitUntilNoError(ctx, sendRequest) != nil || result != nil {
			return result
		}
	}
	c.counters.acknowledged.Add(1)
	return nil
}

func (c *client) saveAndPost(ctx context.Context, input api.DocumentInput) error {
	input.OperationID = new(uuid.New())
	document := &expectedDocument{id: uuid.New(), input: input, state: api.DocumentStateDraft, version: 1}
	if err := c.sendWrite(ctx, http.MethodPut, "/documents/"+document.id.String(), input); err != nil {
		return err
	}
	c.documents = append(c.documents, document)
	return c.toggleState(ctx, document)
}

// toggleState cancels a posted document, and posts any other.
func (c *client) toggleState(ctx context.Context, document *expectedDocument) error {
	action, state := "post", api.DocumentStatePosted
	if document.state == api.DocumentStatePosted {
		action, state = "cancel", api.DocumentStateCancelled
	}
	request := api.PostingRequest{ConfirmNegativeStock: true, OperationID: new(uuid.New()), Version: new(document.version)}
	document.state, document.version = state, document.version+1
	return c.sendWrite(ctx, http.MethodPost, fmt.Sprintf("/documents/%s/%s", document.id, action), request)
}

func (c *client) generateQty() decimal.Decimal {
	return decimal.New(1+c.random.Int64N(9999), -3)
}

// generateWaybillPDF returns a waybill of three lines with a number of its own.
func (c *client) generateWaybillPDF() []byte {
	waybill := paper.CreateThreeLineWaybill()
	waybill.Number = fmt.Sprint(c.random.Uint32())
	return paper.RenderPDF(waybill)
}
