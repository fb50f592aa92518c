// Package ledger stores stock movements and values them at the moving weighted
// average cost of each store and item. The rules are in docs/ledger.md.
package ledger

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/shopspring/decimal"
)

// Kind says why stock moved, and selects the rule that values the movement.
type Kind string

// The values of movements.kind.
const (
	KindReceipt          Kind = "receipt"
	KindTransferOut      Kind = "transfer_out"
	KindTransferIn       Kind = "transfer_in"
	KindConsumption      Kind = "consumption"
	KindProductionInput  Kind = "production_input"
	KindTrimLoss         Kind = "trim_loss"
	KindProductionOutput Kind = "production_output"
	KindCount            Kind = "count"
	KindSnapshot         Kind = "snapshot"
	// KindRevaluation books, on the first open day, a cost difference that
	// arose in the locked period. Only this package creates it.
	KindRevaluation Kind = "revaluation"
)

// IsAbsolute reports whether a movement of this kind sets the balance instead of changing it.
func (kind Kind) IsAbsolute() bool {
	return kind == KindCount || kind == KindSnapshot
}

// Key identifies one balance.
type Key struct {
	StoreID uuid.UUID
	ItemID  uuid.UUID
}

// Movement is what a document or an outside system states. The ledger derives the rest.
type Movement struct {
	Key
	Kind       Kind
	OccurredAt time.Time
	// Qty is the signed change, or the resulting quantity if Kind is absolute.
	Qty decimal.Decimal
	// Value, if valid, replaces the costing rule: it is the signed change, or
	// the resulting value if Kind is absolute.
	Value decimal.NullDecimal
	// TargetIndex is the index, in Posting.Movements, of a later inflow with
	// the same OccurredAt that receives the cost of this outflow.
	TargetIndex *int

	// Reason, SupplierID and PurchaseAmount (with VAT) only serve reports.
	Reason         *string
	SupplierID     *uuid.UUID
	PurchaseAmount decimal.NullDecimal
	// IsEstimated marks the share of a day's sales that is assumed to precede a
	// count. It occurs EstimateGap before that count.
	IsEstimated bool
}

// EstimateGap is the smallest step of ledger time.
const EstimateGap = time.Microsecond

// Posting is the complete set of movements of one source. Applying it replaces
// the earlier movements of that source, so an empty Movements cancels them.
type Posting struct {
	// DocumentID is the source of a posting made in Zapas.
	DocumentID *uuid.UUID
	// ExternalID is the source when DocumentID is nil; it is unique in a facility.
	ExternalID string
	// ExternalNumber is the number that the outside system shows for ExternalID.
	ExternalNumber string
	Movements      []Movement
}

func (posting Posting) getSourceKey() string {
	if posting.DocumentID != nil {
		return posting.DocumentID.String()
	}
	return posting.ExternalID
}

// position is the rank of a movement in ledger order.
type position struct {
	unixMicro    int64
	postingOrder int64
	lineIndex    int
}

func (p position) compare(other position) int {
	return cmp.Or(
		cmp.Compare(p.unixMicro, other.unixMicro),
		cmp.Compare(p.postingOrder, other.postingOrder),
		cmp.Compare(p.lineIndex, other.lineIndex),
	)
}

func (p position) withLineIndex(lineIndex int) position {
	p.lineIndex = lineIndex
	return p
}

// entry is a Movement with its rank and its derived figures.
type entry struct {
	Movement
	position position
	// documentID is set only while isNew.
	documentID *uuid.UUID
	// balanceID and targetBalanceID are the ids of Key and of the Key at TargetIndex.
	balanceID       int64
	targetBalanceID *int64

	// rowID and stored are zero values while isNew. rowID stays valid as long as the ledger is locked.
	rowID   pgtype.TID
	stored  figures
	current figures

	// balanceBefore and next refer to the neighbours in the timeline that are not removed.
	balanceBefore *balance
	next          *entry

	isNew     bool
	isRemoved bool
	isQueued  bool
}

// figures are the derived columns of a movement.
type figures struct {
	outcome outcome
	booking booking
}

func (f figures) equal(other figures) bool {
	return f.outcome.equal(other.outcome) && f.booking.equal(other.booking)
}
