package main

import (
	"context"
	"flag"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zapas/internal/account"
	"zapas/internal/auth"
)

func init() {
	commands["recover-access"] = command{summary: "Print new codes for an employee who has lost the phone or password", run: runRecoverAccess}
}

// runRecoverAccess serves a facility whose only administrator is locked out.
func runRecoverAccess(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("zapas recover-access", flag.ExitOnError)
	email := flags.String("email", "", "the employee's email (required)")
	if err := parseFlags(flags, arguments, "email"); err != nil {
		return err
	}
	pool, accounts, err := openAccounts(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	facilityID, employeeID, err := account.FindEmployee(ctx, pool, *email)
	if err != nil {
		return fmt.Errorf("find active employee %q: %w", *email, err)
	}
	locations, err := account.ListLocations(ctx, pool, facilityID)
	if err != nil {
		return err
	}
	system, err := auth.LoadSystemPrincipal(ctx, pool, facilityID, locations[0].ID)
	if err != nil {
		return err
	}
	issued, err := accounts.IssuePasswordCode(ctx, system, employeeID)
	if err != nil {
		return err
	}
	printCode("Password code", issued.Code, issued.ExpiresAt.In(system.TimeZone))
	return printAccessCode(ctx, accounts, system, employeeID)
}

// printAccessCode issues a code for system.LocationID.
func printAccessCode(ctx context.Context, accounts *account.Service, system auth.Principal, employeeID uuid.UUID) error {
	issued, err := accounts.IssueAccessCode(ctx, system, employeeID, system.LocationID)
	if err != nil {
		return err
	}
	printCode("Access code", issued.Code, issued.ExpiresAt.In(system.TimeZone))
	return nil
}

func printCode(label, code string, expiresAt time.Time) {
	fmt.Printf("%s: %s (works once, until %s)\n", label, code, expiresAt.Format("2006-01-02 15:04 MST"))
}
