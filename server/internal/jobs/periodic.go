package jobs

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// nightlyHour is the hour in the facility's time zone at which a nightly job becomes due.
const nightlyHour = 4

// periodicKind is a job that runs once per facility and period. A missed run is made up.
type periodicKind struct {
	name    string
	timeout time.Duration
	// interval is the time between runs, or zero for a nightly job.
	interval time.Duration
	// facilityQuery selects the ids of the facilities that the job applies to; by default all.
	facilityQuery string
	run           func(ctx context.Context, resources Resources, facilityID uuid.UUID) error
}

// registerPeriodic returns a Kind whose id is a facility id. Enqueue runs it ahead of its schedule.
func registerPeriodic(periodic periodicKind) *Kind {
	periodStart := fmt.Sprintf(`now() - interval '%d seconds'`, int(periodic.interval.Seconds()))
	if periodic.interval == 0 {
		periodStart = fmt.Sprintf(
			`date_trunc('day', now() - interval '%[1]d hours', f.timezone) + interval '%[1]d hours'`, nightlyHour)
	}
	return registerKind(Kind{
		name:    periodic.name,
		queue:   queueBatch,
		timeout: periodic.timeout,
		pendingQuery: fmt.Sprintf(`
			SELECT f.id FROM facilities f
			WHERE f.id IN (%s) AND NOT EXISTS (
				SELECT FROM scheduled_runs r WHERE r.facility_id = f.id AND r.job_name = '%s' AND r.finished_at >= %s
			)`, cmp.Or(periodic.facilityQuery, `SELECT id FROM facilities`), periodic.name, periodStart),
		run: func(ctx context.Context, resources Resources, facilityID uuid.UUID) error {
			if err := periodic.run(ctx, resources, facilityID); err != nil {
				return err
			}
			_, err := resources.Pool.Exec(ctx, `
				INSERT INTO scheduled_runs (facility_id, job_name, finished_at) VALUES ($1, $2, now())
				ON CONFLICT (facility_id, job_name) DO UPDATE SET finished_at = now()`, facilityID, periodic.name)
			if err != nil {
				return fmt.Errorf("record run of %s: %w", periodic.name, err)
			}
			return nil
		},
	})
}
