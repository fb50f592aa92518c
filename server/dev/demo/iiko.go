package demo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"zapas/dev/demo/restaurant"
	"zapas/dev/simulator/iiko"
	"zapas/internal/finding"
	"zapas/internal/inventorysync"
)

// The step iiko alone gives the simulator the catalogue and one day of deliveries.
func init() {
	registerStep(step{name: "iiko_history", order: 14, run: func(ctx context.Context, environment Environment, facility Facility) error {
		if !facility.HasInventoryConnection {
			return nil
		}
		_, err := ensureIikoState(ctx, environment, facility, restaurant.HistoryDayCount)
		return err
	}})
	registerStep(step{name: "iiko", order: 15, runsOnEveryStart: true, run: connectIikoSimulator})
}

func connectIikoSimulator(ctx context.Context, environment Environment, facility Facility) error {
	if !facility.HasInventoryConnection {
		return nil
	}
	state, err := ensureIikoState(ctx, environment, facility, 1)
	if err != nil {
		return err
	}
	simulator := iiko.New(state, iiko.Options{
		TimeZone: facility.Manager.TimeZone, RejectsWithStatusOK: true,
		OnChange: func(state *iiko.State) {
			if err := saveIikoState(environment.Lifetime, environment, facility, state); err != nil {
				environment.Logger.Error("cannot save the iiko simulator's state", "error", err)
			}
		},
	})
	account := simulator.DescribeConnection(environment.ServeSimulator(simulator), !facility.LacksCloudKey)
	account.Settings[inventorysync.SettingDefaultSupplierID] = state.Suppliers[len(state.Suppliers)-1].ID
	if err := environment.Connections.Save(ctx, facility.Manager, account); err != nil {
		return err
	}
	if err := (inventorysync.Service{Pool: environment.Pool, Connections: environment.Connections}).Sync(ctx, facility.ID); err != nil {
		return err
	}
	return finding.Refresh(ctx, environment.Pool, facility.ID, time.Now())
}

// ensureIikoState keeps the simulator's database in PostgreSQL, because a simulator that forgot its
// documents at a restart would look as if they had all been cancelled.
func ensureIikoState(ctx context.Context, environment Environment, facility Facility, dayCount int) (state iiko.State, err error) {
	_, err = environment.Pool.Exec(ctx, `
		SELECT pg_advisory_xact_lock(hashtext('simulated_iiko_states'));
		CREATE TABLE IF NOT EXISTS simulated_iiko_states (facility_id uuid PRIMARY KEY, state json COMPRESSION lz4 NOT NULL)`)
	if err != nil {
		return state, fmt.Errorf("create the iiko simulator's table: %w", err)
	}
	err = environment.Pool.QueryRow(ctx, `SELECT state FROM simulated_iiko_states WHERE facility_id = $1`, facility.ID).Scan(&state)
	if !errors.Is(err, pgx.ErrNoRows) {
		return state, err
	}
	// The first sync links these items by name, so they keep the nutrition and categories that iiko lacks.
	seeded, err := ensureRestaurant(ctx, environment, facility)
	if err != nil {
		return state, err
	}
	state = seeded.BuildIikoState(dayCount)
	return state, saveIikoState(ctx, environment, facility, &state)
}

func saveIikoState(ctx context.Context, environment Environment, facility Facility, state *iiko.State) error {
	_, err := environment.Pool.Exec(ctx, `
		INSERT INTO simulated_iiko_states VALUES ($1, $2) ON CONFLICT (facility_id) DO UPDATE SET state = $2`, facility.ID, state)
	return err
}
