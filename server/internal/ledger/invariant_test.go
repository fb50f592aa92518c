package ledger_test

import (
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/internal/ledger"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

var seedCount = flag.Int("seeds", 12, "number of random histories in TestLedgerEqualsReplay")

const (
	operationCount = 50
	dayCount       = 12
)

// history applies random operations to a ledger and keeps what the model needs.
type history struct {
	*fixture
	random   *rand.Rand
	storeIDs []uuid.UUID
	itemIDs  []uuid.UUID
	// documents are all postings in first posting order; posted has no movements for the cancelled ones.
	documents, posted []ledger.Posting
	lockDay           int
	lockedBalances    map[ledger.Key]string
}

func TestLedgerEqualsReplay(t *testing.T) {
	t.Parallel()
	pool := testdb.Create(t)
	for seed := range *seedCount {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			f := newFixtureIn(t, pool)
			h := &history{
				fixture: f, random: rand.New(rand.NewPCG(uint64(seed), 0)),
				storeIDs: []uuid.UUID{f.KitchenID, f.BarID, f.WarehouseID},
				itemIDs:  []uuid.UUID{f.createItem(), f.createItem(), f.createItem()},
			}
			for range operationCount {
				h.runOperation()
				h.expectInvariant()
			}
		})
	}
}

func (h *history) runOperation() {
	choice := h.random.IntN(20)
	switch {
	case choice < 2:
		h.lockDay = h.random.IntN(dayCount / 2)
		h.setLockDay(h.lockDay)
		h.lockedBalances = h.describeBalances(new(getNoon(h.lockDay)))
	case choice < 7 && len(h.posted) > 0:
		index := h.random.IntN(len(h.posted))
		if h.posted[index].Movements == nil {
			h.applyPostings(index, h.documents[index])
		} else {
			h.applyPostings(index, newCancellation(h.documents[index]))
		}
	case choice < 9 && len(h.posted) > 0:
		h.replaceDocument(h.random.IntN(len(h.posted)))
	default:
		firstIndex := len(h.documents)
		for range 1 + h.random.IntN(2) {
			document := h.drawDocument(h.drawOpenDay())
			h.documents, h.posted = append(h.documents, document), append(h.posted, newCancellation(document))
		}
		h.applyPostings(firstIndex, h.documents[firstIndex:]...)
	}
}

func (h *history) drawOpenDay() int {
	return h.lockDay + 1 + h.random.IntN(dayCount-h.lockDay)
}

func (h *history) isLocked(index int) bool {
	return !h.documents[index].Movements[0].OccurredAt.After(getNoon(h.lockDay))
}

// replaceDocument posts other movements at the same ledger positions, as a sync or a split of sales does.
func (h *history) replaceDocument(index int) {
	if !h.isLocked(index) {
		h.documents[index].Movements = h.drawDocument(h.documents[index].Movements[0].OccurredAt.Day()).Movements
		h.applyPostings(index, h.documents[index])
	}
}

// applyPostings applies, in one call, the postings of the documents from firstIndex on.
func (h *history) applyPostings(firstIndex int, postings ...ledger.Posting) {
	deficits, err := h.tryApply(postings...)
	if h.isLocked(firstIndex) {
		if !errors.Is(err, ledger.ErrPeriodLocked) {
			h.t.Fatalf("error = %v, expected period_locked", err)
		}
		return
	}
	testassert.RequireNoError(h.t, err)

	before := slices.Clone(h.posted)
	copy(h.posted[firstIndex:], postings)
	actual := map[ledger.Key]string{}
	for _, deficit := range deficits {
		actual[deficit.Key] = deficit.Qty.String()
	}
	h.requireEqual("deficits", actual, findModelDeficits(before, h.posted))
}

func (h *history) expectInvariant() {
	h.requireEqual("balances", h.describeBalances(nil), replayModel(h.posted, getNoon(dayCount)))
	openNoon := getNoon(h.drawOpenDay())
	h.requireEqual("balances on an open day", h.describeBalances(&openNoon), replayModel(h.posted, openNoon))
	if h.lockDay > 0 {
		h.requireEqual("balances on the lock date", h.describeBalances(new(getNoon(h.lockDay))), h.lockedBalances)
	}
	messages, err := ledger.Verify(h.t.Context(), h.pool, h.ID)
	if len(messages) > 0 || err != nil {
		h.t.Fatalf("Verify after %d documents = %q, %v, expected no difference", len(h.documents), messages, err)
	}
}

// requireEqual ends the test at the first difference, since the later ones follow from it.
func (h *history) requireEqual(name string, actual, expected map[ledger.Key]string) {
	testassert.ExpectEqual(h.t, fmt.Sprintf("%s after %d documents", name, len(h.documents)), actual, expected)
	if h.t.Failed() {
		h.t.FailNow()
	}
}

func (h *history) drawDocument(day int) ledger.Posting {
	fromIndex := h.random.IntN(len(h.storeIDs))
	fromID, toID := h.storeIDs[fromIndex], h.storeIDs[(fromIndex+1+h.random.IntN(2))%len(h.storeIDs)]
	drawMovement := func(kind ledger.Kind, storeID uuid.UUID, sign int64) ledger.Movement {
		key := ledger.Key{StoreID: storeID, ItemID: h.itemIDs[h.random.IntN(len(h.itemIDs))]}
		// Whole quantities often cancel to exactly zero.
		qty := []decimal.Decimal{decimal.New(1+h.random.Int64N(4), 0), decimal.New(1+h.random.Int64N(9000), -3)}[h.random.IntN(2)]
		movement := ledger.Movement{Kind: kind, Key: key, OccurredAt: getNoon(day), Qty: qty.Mul(decimal.NewFromInt(sign))}
		if kind == ledger.KindReceipt || kind == ledger.KindSnapshot {
			movement.Value = decimal.NewNullDecimal(decimal.New(h.random.Int64N(100000), -2))
		}
		return movement
	}

	switch choice := h.random.IntN(12); {
	case choice < 3:
		return newPosting(drawMovement(ledger.KindReceipt, toID, 1), drawMovement(ledger.KindReceipt, toID, 1))
	case choice < 5:
		return newPosting(drawMovement(ledger.KindConsumption, fromID, -1), drawMovement(ledger.KindConsumption, fromID, -1))
	case choice < 8:
		outflow := drawMovement(ledger.KindTransferOut, fromID, -1)
		inflow := ledger.Movement{Kind: ledger.KindTransferIn, Key: ledger.Key{StoreID: toID, ItemID: outflow.ItemID}, OccurredAt: getNoon(day), Qty: outflow.Qty.Neg()}
		outflow.TargetIndex = new(1)
		return newPosting(outflow, inflow)
	case choice < 10:
		ingredient, trimLoss := drawMovement(ledger.KindProductionInput, fromID, -1), drawMovement(ledger.KindTrimLoss, fromID, -1)
		ingredient.TargetIndex, trimLoss.TargetIndex = new(2), new(2)
		return newPosting(ingredient, trimLoss, drawMovement(ledger.KindProductionOutput, h.storeIDs[h.random.IntN(len(h.storeIDs))], 1))
	default:
		return newPosting(drawMovement([]ledger.Kind{ledger.KindCount, ledger.KindCount, ledger.KindSnapshot}[h.random.IntN(3)], toID, 1))
	}
}
