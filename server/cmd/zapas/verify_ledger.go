package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/config"
	"zapas/internal/database"
	"zapas/internal/posting"
)

func init() {
	commands["verify-ledger"] = command{summary: "Check every balance against a replay of the posted documents", run: runVerifyLedger}
}

func runVerifyLedger(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	rows, _ := pool.Query(ctx, `SELECT id FROM facilities ORDER BY created_at`)
	facilityIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list facilities: %w", err)
	}
	differenceCount := 0
	for _, facilityID := range facilityIDs {
		messages, err := posting.Verify(ctx, pool, facilityID)
		if err != nil {
			return err
		}
		for _, message := range messages {
			fmt.Printf("facility %s, %s\n", facilityID, message)
		}
		differenceCount += len(messages)
	}
	if differenceCount > 0 {
		return fmt.Errorf("differences from a replay: %d", differenceCount)
	}
	fmt.Printf("Every balance equals a replay. Facilities checked: %d.\n", len(facilityIDs))
	return nil
}
