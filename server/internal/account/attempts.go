package account

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"zapas/internal/database"
	"zapas/internal/problem"
)

const lockDuration = 15 * time.Minute

// attemptLimit locks an action for lockDuration once any of keys has maxFailures failures.
type attemptLimit struct {
	keys        []string
	maxFailures int
	errLocked   *problem.Error
}

// consume counts an attempt before its secret is checked, so that concurrent guesses cannot exceed
// the limit. It returns the attempts that remain if this one fails, or errLocked.
func (l attemptLimit) consume(ctx context.Context, db database.Querier) (attemptsLeft int, err error) {
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		var attemptCount, secondsLeft int
		err := tx.QueryRow(ctx, `
			WITH counters AS (
				INSERT INTO attempt_counters AS c (key, attempt_count, expires_at)
				SELECT key, 1, now() + $3 FROM unnest($1::text[]) AS key
				ON CONFLICT (key) DO UPDATE SET
					attempt_count = CASE WHEN c.expires_at > now() THEN c.attempt_count + 1 ELSE 1 END,
					expires_at = CASE WHEN c.expires_at > now() AND c.attempt_count >= $2
						THEN c.expires_at ELSE excluded.expires_at END
				RETURNING attempt_count, expires_at
			)
			SELECT attempt_count, ceil(extract(epoch FROM expires_at - now()))::integer
			FROM counters ORDER BY attempt_count DESC, expires_at DESC LIMIT 1`,
			l.keys, l.maxFailures, lockDuration).Scan(&attemptCount, &secondsLeft)
		if err != nil {
			return fmt.Errorf("count attempt: %w", err)
		}
		if attemptCount > l.maxFailures {
			// The rollback keeps a refused attempt from counting against the other keys.
			return l.errLocked.With("retry_after_seconds", secondsLeft)
		}
		attemptsLeft = l.maxFailures - attemptCount
		return nil
	})
	return attemptsLeft, err
}

// reset forgets the failures after a successful attempt.
func (l attemptLimit) reset(ctx context.Context, db database.Querier) error {
	if _, err := db.Exec(ctx, `DELETE FROM attempt_counters WHERE key = ANY($1)`, l.keys); err != nil {
		return fmt.Errorf("reset attempts: %w", err)
	}
	return nil
}

// getLockSeconds returns the time left of the lock, or 0.
func (l attemptLimit) getLockSeconds(ctx context.Context, db database.Querier) (int, error) {
	var secondsLeft int
	err := db.QueryRow(ctx, `
		SELECT coalesce(ceil(extract(epoch FROM max(expires_at) - now())), 0)::integer
		FROM attempt_counters WHERE key = ANY($1) AND attempt_count >= $2 AND expires_at > now()`,
		l.keys, l.maxFailures).Scan(&secondsLeft)
	if err != nil {
		return 0, fmt.Errorf("read lock: %w", err)
	}
	return secondsLeft, nil
}

// DeleteExpiredRows removes the attempt counters, codes, mail requests and sessions that no longer matter.
func DeleteExpiredRows(ctx context.Context, db database.Querier) error {
	_, err := db.Exec(ctx, `
		DELETE FROM attempt_counters WHERE expires_at < now();
		DELETE FROM access_codes WHERE expires_at < now() - interval '30 days';
		DELETE FROM password_codes WHERE expires_at < now();
		DELETE FROM password_reset_requests WHERE expires_at < now();
		DELETE FROM sessions WHERE expires_at < now()`)
	if err != nil {
		return fmt.Errorf("delete expired account rows: %w", err)
	}
	return nil
}
