// Package demo fills facilities with demonstration data through the real domain code. Each feature
// has its own file, which calls registerStep in init.
package demo

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"time"

	"zapas/internal/application"
)

// Environment is what a step may use.
type Environment struct {
	application.Dependencies
	// Lifetime ends when the dev server stops.
	Lifetime context.Context
}

// ServeSimulator serves handler on a free loopback port until the dev server stops, and returns
// its URL.
func (e Environment) ServeSimulator(handler http.Handler) string {
	server := httptest.NewServer(handler)
	context.AfterFunc(e.Lifetime, server.Close)
	return server.URL
}

// step is one feature's part of the demo data.
type step struct {
	name string
	// order sorts the steps: the catalogue is 10, the history 20.
	order int
	// runsOnEveryStart is for a step that starts a simulator and saves its new address.
	runsOnEveryStart bool
	run              func(ctx context.Context, environment Environment, facility Facility) error
}

var steps []step

func registerStep(added step) {
	steps = append(steps, added)
	slices.SortStableFunc(steps, func(a, b step) int { return cmp.Compare(a.order, b.order) })
}

// ListSteps returns the names of all steps in their order.
func ListSteps() (names []string) {
	for _, step := range steps {
		names = append(names, step.name)
	}
	return names
}

// Seed runs the named steps that facility has not had yet.
func Seed(ctx context.Context, environment Environment, facility Facility, names []string) error {
	for _, name := range names {
		if !slices.Contains(ListSteps(), name) {
			return fmt.Errorf("demo step %q is not one of %v", name, ListSteps())
		}
	}
	for _, step := range steps {
		if !slices.Contains(names, step.name) {
			continue
		}
		if err := step.runIfDue(ctx, environment, facility); err != nil {
			return fmt.Errorf("seed %s of facility %s: %w", step.name, facility.ID, err)
		}
	}
	return nil
}

// runIfDue keeps its record in scheduled_runs, which holds the finished jobs of each facility.
func (s step) runIfDue(ctx context.Context, environment Environment, facility Facility) error {
	jobName := "demo_" + s.name
	var hasRun bool
	err := environment.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM scheduled_runs WHERE facility_id = $1 AND job_name = $2)`,
		facility.ID, jobName).Scan(&hasRun)
	if err != nil || (hasRun && !s.runsOnEveryStart) {
		return err
	}

	start := time.Now()
	if err := s.run(ctx, environment, facility); err != nil {
		return err
	}
	environment.Logger.InfoContext(ctx, "seeded", "step", s.name, "facility_id", facility.ID, "duration", time.Since(start))
	_, err = environment.Pool.Exec(ctx, `
		INSERT INTO scheduled_runs (facility_id, job_name, finished_at) VALUES ($1, $2, now()) ON CONFLICT DO NOTHING`,
		facility.ID, jobName)
	return err
}
