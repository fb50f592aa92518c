// Package jobs runs slow work in the background. A pending row in PostgreSQL is the record of the
// work; an asynq task only carries its id, so losing Redis loses nothing.
//
// Each feature has a file that declares its kinds of job with registerKind or registerPeriodic.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/internal/account"
	"zapas/internal/attachment"
	"zapas/internal/connection"
	"zapas/internal/edi"
	"zapas/internal/mailer"
)

// Each queue has its own workers, so that one kind of slow work cannot delay the others.
const (
	// queueInteractive is for short calls that a user waits for, such as posting and signing.
	queueInteractive = "interactive"
	// queueRecognition is for CPU-bound work on images.
	queueRecognition = "recognition"
	// queueAssistant is for the same work on the files of a message, which must not wait for a backlog of scans.
	queueAssistant = "assistant"
	// queueBatch is for synchronisation, findings and maintenance.
	queueBatch = "batch"
)

// Resources is what a job may use.
type Resources struct {
	Pool        *pgxpool.Pool
	Accounts    *account.Service
	Mail        mailer.Sender
	Attachments *attachment.Service
	Connections *connection.Service
	EDI         *edi.Service
	// Queue starts follow-up jobs. If it is nil, they wait for the sweep.
	Queue *Queue

	// lockPool is set by RunWorker and RunPending.
	lockPool *pgxpool.Pool
}

// Kind describes one kind of job.
type Kind struct {
	name    string
	queue   string
	timeout time.Duration
	// pendingQuery selects the id of each row that is due. The sweep enqueues them again.
	pendingQuery string
	// run processes one row, and does nothing if the row is no longer pending. It never runs twice at
	// once for one id. It stores a permanent failure in the row: after a returned error the row is
	// tried again with a growing delay.
	run func(ctx context.Context, resources Resources, id uuid.UUID) error
}

// kinds is complete once the package is initialised.
var kinds []*Kind

func registerKind(kind Kind) *Kind {
	kinds = append(kinds, &kind)
	return &kind
}

func (k *Kind) listPending(ctx context.Context, pool *pgxpool.Pool) ([]uuid.UUID, error) {
	rows, _ := pool.Query(ctx, k.pendingQuery)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list pending %s jobs: %w", k.name, err)
	}
	return ids, nil
}
