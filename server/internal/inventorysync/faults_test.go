package inventorysync_test

import (
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/inventorysync"
	"zapas/internal/testassert"
)

var faultSeed = flag.Uint64("seed", 1, "the seed of the fault test")

const (
	faultDocumentCount = 500
	faultBatchSize     = 50
	faultProbability   = 0.06
	maxRoundCount      = 200
)

// faultOptions has each value of each unknown at least once.
var faultOptions = []iiko.Options{
	{Duplicates: iiko.DuplicateCreates, DefaultStatus: iiko.StatusProcessed},
	{Duplicates: iiko.DuplicateOverwrites, RejectsNegativeStock: true, RejectsWithStatusOK: true},
	{Duplicates: iiko.DuplicateRejected, RejectsNegativeStock: true, ReportsMissAsError: true},
}

var faultKinds = []iiko.FaultKind{
	iiko.FaultLostRequest, iiko.FaultLostResponse, iiko.FaultLostResponse, iiko.FaultLateCommit,
	iiko.FaultRestart, iiko.FaultErrorPage, iiko.FaultTokenExpiry, iiko.FaultInternalError,
}

func TestFaultsNeitherDuplicateNorLoseDocuments(t *testing.T) {
	t.Parallel()
	for index, options := range faultOptions {
		t.Run(fmt.Sprintf("duplicates %s, seed %d", options.Duplicates, *faultSeed), func(t *testing.T) {
			t.Parallel()
			run := &faultRun{fixture: createFixture(t, options), random: rand.New(rand.NewPCG(*faultSeed, uint64(index)))}
			run.saveConnection(index != 0)
			faultRandom := rand.New(rand.NewPCG(*faultSeed, 100))
			run.simulator.ChooseFaults(func(*http.Request) iiko.FaultKind {
				if faultRandom.Float64() >= faultProbability {
					return iiko.FaultNone
				}
				run.faultCount++
				return faultKinds[faultRandom.IntN(len(faultKinds))]
			})

			for len(run.ids) < faultDocumentCount {
				run.postBatch()
			}
			run.simulator.ChooseFaults(nil)
			run.simulator.Advance(time.Hour)
			run.runSync()

			for _, id := range run.ids {
				testassert.ExpectEqual(t, "posted copies of "+id.String(), run.countPosted(id), 1)
			}
			testassert.ExpectEqual(t, "posted documents", run.queryText(`SELECT count(*) FROM documents WHERE state = 'posted'`), strconv.Itoa(faultDocumentCount))
			testassert.ExpectEqual(t, "imported documents", run.queryText(`SELECT count(*) FROM inventory_postings WHERE NOT is_snapshot`), "2")
			run.expectNoAdjustment()
			run.expectEqualBalances()
			t.Logf("%d faults, %d confirmations by a manager, %d repeated Posts", run.faultCount, run.confirmationCount, run.repostCount)
		})
	}
}

type faultRun struct {
	*fixture
	random *rand.Rand
	ids    []uuid.UUID

	faultCount, confirmationCount, repostCount int
}

// postBatch requests documents one minute apart and acts as their users until all are posted.
func (r *faultRun) postBatch() {
	start := time.Now().Add(-2 * faultDocumentCount * time.Minute).Truncate(time.Minute)
	for range faultBatchSize {
		r.ids = append(r.ids, r.saveAndRequestPost(r.buildRandomInput(start.Add(time.Duration(len(r.ids))*time.Minute))))
	}
	for round := 0; r.queryText(`SELECT count(*) FROM documents WHERE state <> 'posted'`) != "0"; round++ {
		if round == maxRoundCount {
			r.T.Fatalf("unposted after %d rounds: %s", round,
				r.queryText(`SELECT string_agg(concat_ws(' ', type, posting_status, posting_error), '; ') FROM documents WHERE state <> 'posted'`))
		}
		switch r.random.IntN(12) {
		case 0:
			r.simulator.TakeSlot()
		case 1:
			_ = r.service.Sync(r.T.Context(), r.ID) // It may meet a fault, and must do no harm then.
		}
		r.sendDocuments()
		r.simulator.Advance(30 * time.Minute)
		r.answerAsManager()
	}
}

// buildRandomInput keeps milk in stock, except where only a receipt that is delayed would cover it.
func (r *faultRun) buildRandomInput(occurredAt time.Time) api.DocumentInput {
	documentType := documentTypes[r.random.IntN(len(documentTypes))]
	if documentType == api.DocumentTypeStocktake {
		return r.buildInput(documentType, "Flour", strconv.Itoa(100+r.random.IntN(3)), occurredAt)
	}
	return r.buildInput(documentType, "Milk", strconv.Itoa(1+r.random.IntN(5)), occurredAt)
}

// answerAsManager looks in iiko where a lookup proves nothing, and posts again what has failed.
func (r *faultRun) answerAsManager() {
	var ids []uuid.UUID
	r.RequireNoError(r.Pool.QueryRow(r.T.Context(),
		`SELECT array(SELECT id FROM documents WHERE posting_error IS NOT NULL ORDER BY occurred_at)`).Scan(&ids))
	for _, id := range ids {
		if d := r.loadDocument(id); *d.PostingError == inventorysync.CodeConfirmationRequired {
			r.confirmationCount++
			_, err := inventorysync.ConfirmOutcome(r.T.Context(), r.Pool, r.Manager, id, api.PostingOutcome{IsPosted: r.countPosted(id) > 0, Version: d.Version})
			r.RequireNoError(err)
		} else {
			r.repostCount++
			r.requestState(id, api.DocumentStatePosted)
		}
	}
}
