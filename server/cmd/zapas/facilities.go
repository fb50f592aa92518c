package main

import (
	"context"
	"flag"
	"fmt"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/auth"
)

func init() {
	commands["list-facilities"] = command{summary: "Print each facility's id, plan, time zone and name", run: runListFacilities}
	commands["set-plan"] = command{summary: "Change a facility's plan", run: runSetPlan}
}

func runListFacilities(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	pool, _, err := openAccounts(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	facilities, err := account.ListFacilities(ctx, pool)
	for _, facility := range facilities {
		fmt.Printf("%s\t%s\t%s\t%s\n", facility.ID, facility.Plan, facility.Timezone, facility.Name)
	}
	return err
}

func runSetPlan(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("zapas set-plan", flag.ExitOnError)
	facility := flags.String("facility", "", "the facility's id (required)")
	plan := flags.String("plan", "", "basic or ai (required)")
	if err := parseFlags(flags, arguments, "facility", "plan"); err != nil {
		return err
	}
	facilityID, err := uuid.Parse(*facility)
	if err != nil {
		return fmt.Errorf("parse -facility: %w", err)
	}

	pool, _, err := openAccounts(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if _, err := account.GetFacility(ctx, pool, facilityID); err != nil {
		return fmt.Errorf("find facility %s: %w", facilityID, err)
	}
	return account.SetPlan(ctx, pool, auth.Principal{FacilityID: facilityID}, api.Plan(*plan))
}
