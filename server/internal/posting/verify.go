package posting

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/ledger"
)

// Verify checks, in one snapshot, that the facility's movements are those of its
// posted documents and that every balance and cost equals a replay of them. It
// returns one message per difference.
func Verify(ctx context.Context, pool *pgxpool.Pool, facilityID uuid.UUID) (messages []string, err error) {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, pool, options, func(tx pgx.Tx) error {
		principal, err := auth.LoadSystemPrincipal(ctx, tx, facilityID, uuid.Nil)
		if err != nil {
			return err
		}
		if messages, err = ledger.Verify(ctx, tx, facilityID); err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, `SELECT id FROM documents WHERE facility_id = $1 ORDER BY occurred_at`, facilityID)
		ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return fmt.Errorf("list documents of facility %s: %w", facilityID, err)
		}
		for _, id := range ids {
			isConsistent, err := matchesLedger(ctx, tx, principal, id)
			if err != nil {
				return err
			}
			if !isConsistent {
				messages = append(messages, fmt.Sprintf("document %s: its movements differ from its state and lines", id))
			}
		}
		return nil
	})
	return messages, err
}

func matchesLedger(ctx context.Context, tx pgx.Tx, principal auth.Principal, id uuid.UUID) (bool, error) {
	d, err := document.Load(ctx, tx, principal.FacilityID, id)
	if err != nil {
		return false, err
	}
	var expected []ledger.Movement
	if d.State == api.DocumentStatePosted {
		if expected, err = BuildMovements(ctx, tx, d, principal.ReclaimsVAT); err != nil {
			return false, err
		}
	}
	actual, err := ledger.ListDocumentMovements(ctx, tx, d.FacilityID, id)
	if err != nil {
		return false, err
	}
	return maps.EqualFunc(sumMovements(expected), sumMovements(actual), func(a, b movementTotal) bool {
		return a.qty.Equal(b.qty) && a.value.Equal(b.value)
	}), nil
}

type movementGroup struct {
	key  ledger.Key
	kind ledger.Kind
}

type movementTotal struct {
	qty, value decimal.Decimal
}

// sumMovements ignores times, because a count or the lock date can shift them.
func sumMovements(movements []ledger.Movement) map[movementGroup]movementTotal {
	totals := map[movementGroup]movementTotal{}
	for _, movement := range movements {
		group := movementGroup{movement.Key, movement.Kind}
		totals[group] = movementTotal{totals[group].qty.Add(movement.Qty), totals[group].value.Add(movement.Value.Decimal)}
	}
	return totals
}
