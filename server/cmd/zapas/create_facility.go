package main

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/auth"
)

func init() {
	commands["create-facility"] = command{summary: "Create a facility with its first location and administrator", run: runCreateFacility}
}

func runCreateFacility(ctx context.Context, arguments []string) error {
	facility, administrator, err := parseFacilityFlags(arguments)
	if err != nil {
		return err
	}
	pool, accounts, err := openAccounts(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	password, err := readPassword(os.Stdin)
	if err != nil {
		return err
	}
	if administrator.PasswordHash, err = account.HashPassword(password); err != nil {
		return err
	}

	var system auth.Principal
	var employee api.Employee
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if system, err = account.CreateFacility(ctx, tx, facility); err != nil {
			return err
		}
		employee, err = account.CreateEmployee(ctx, tx, system, administrator)
		return err
	})
	if err != nil {
		return err
	}
	fmt.Printf("Facility id: %s\nAdministrator: %s\n", system.FacilityID, employee.Email)
	return printAccessCode(ctx, accounts, system, employee.ID)
}

func parseFacilityFlags(arguments []string) (facility account.NewFacility, administrator account.NewEmployee, err error) {
	flags := flag.NewFlagSet("zapas create-facility (reads the administrator's password from standard input)", flag.ExitOnError)
	flags.StringVar(&facility.Name, "name", "", "the facility's name (required)")
	flags.StringVar((*string)(&facility.Plan), "plan", string(api.PlanBasic), "basic or ai")
	flags.StringVar(&facility.TimeZone, "timezone", "", "an IANA time zone such as Europe/Moscow (required)")
	flags.BoolVar(&facility.ReclaimsVAT, "reclaims-vat", false, "value stock without VAT; this cannot be changed later")
	flags.StringVar(&facility.LocationName, "location", "", "the first location's name (default: the facility's)")
	flags.StringVar(&administrator.Email, "email", "", "the administrator's email (required)")
	flags.StringVar(&administrator.Name, "admin-name", "", "the administrator's name (default: the email)")
	if err := parseFlags(flags, arguments, "name", "timezone", "email"); err != nil {
		return account.NewFacility{}, account.NewEmployee{}, err
	}

	facility.LocationName = cmp.Or(strings.TrimSpace(facility.LocationName), facility.Name)
	administrator.Name = cmp.Or(strings.TrimSpace(administrator.Name), administrator.Email)
	administrator.Role, administrator.IsAdmin = api.RoleManager, true
	return facility, administrator, nil
}

// readPassword returns the first line of input without its line ending.
func readPassword(input io.Reader) (string, error) {
	lines := bufio.NewScanner(input)
	if !lines.Scan() {
		return "", errors.Join(errors.New("standard input must hold the administrator's password"), lines.Err())
	}
	// Windows editors and PowerShell start UTF-8 text with a byte order mark.
	return strings.TrimPrefix(lines.Text(), "\uFEFF"), nil
}
