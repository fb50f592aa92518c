package ledger_test

import (
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/internal/ledger"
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

			messages, err := ledger.Verify(t.Context(), pool, f.ID)
			if len(messages) > 0 || err != nil {
				t.Errorf("Verify = %q, %v, expected no difference", messages, err)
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
			h.change(index, h.documents[index])
		} else {
			h.change(index, newCancellation(h.documents[index]))
		}
	default:
		document := h.drawDocument(h.lockDay + 1 + h.random.IntN(dayCount-h.lockDay))
		h.documents, h.posted = append(h.documents, document), append(h.posted, newCancellation(document))
		h.change(len(h.posted)-1, document)
	}
}

func (h *history) change(index int, posting ledger.Posting) {
	deficits, err := h.tryApply(posting)
	if !h.documents[index].Movements[0].OccurredAt.After(getNoon(h.lockDay)) {
		if !errors.Is(err, ledger.ErrPeriodLocked) {
			h.t.Fatalf("error = %v, expected period_locked", err)
		}
		return
	}
	h.requireNoError(err)

	before := slices.Clone(h.posted)
	h.posted[index] = posting
	actual := map[ledger.Key]string{}
	for _, deficit := range deficits {
		actual[deficit.Key] = deficit.Qty.String()
	}
	h.expectEqual("deficits", findModelDeficits(before, h.posted), actual)
}

func (h *history) expectInvariant() {
	h.expectEqual("balances", replayModel(h.posted, getNoon(dayCount)), h.describeBalances(nil))
	openNoon := getNoon(h.lockDay + 1 + h.random.IntN(dayCount-h.lockDay))
	h.expectEqual("balances on an open day", replayModel(h.posted, openNoon), h.describeBalances(&openNoon))
	if h.lockDay > 0 {
		h.expectEqual("balances on the lock date", h.lockedBalances, h.describeBalances(new(getNoon(h.lockDay))))
	}
}

func (h *history) expectEqual(subject string, expected, actual map[ledger.Key]string) {
	if difference := cmp.Diff(expected, actual); difference != "" {
		h.t.Fatalf("%s after %d documents (-expected +actual):\n%s", subject, len(h.documents), difference)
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
