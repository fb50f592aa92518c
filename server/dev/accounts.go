package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"

	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/dev/demo"
	"zapas/internal/account"
	"zapas/internal/auth"
)

const accountsPath = "../dev/accounts.json"

// testAccount is an entry of dev/accounts.json. Entries with the same plan and
// has_inventory_connection share a facility.
type testAccount struct {
	demo.Login
	Role                   api.Role `json:"role"`
	Plan                   api.Plan `json:"plan"`
	HasInventoryConnection bool     `json:"has_inventory_connection"`
	DeviceID               string   `json:"device_id"`
	AccessCode             string   `json:"access_code"`

	employee auth.Principal
}

func (a *testAccount) getFacilityOptions() demo.Options {
	options := demo.Options{Plan: a.Plan, Language: "ru", HasInventoryConnection: a.HasInventoryConnection}
	if a.Plan == api.PlanAi && !a.HasInventoryConnection {
		options.Language = "en"
	}
	return options
}

// seedAccounts creates what is missing of the facilities of dev/accounts.json.
func seedAccounts(ctx context.Context, environment demo.Environment, includesDemoData bool) (accounts []*testAccount, err error) {
	content, err := os.ReadFile(accountsPath)
	if err != nil {
		return nil, err
	}
	if err := json.Unmarshal(content, &accounts); err != nil {
		return nil, fmt.Errorf("parse %s: %w", accountsPath, err)
	}
	accountsByFacility := map[demo.Options][]*testAccount{}
	for _, entry := range accounts {
		options := entry.getFacilityOptions()
		accountsByFacility[options] = append(accountsByFacility[options], entry)
	}

	group, ctx := errgroup.WithContext(ctx)
	for options, facilityAccounts := range accountsByFacility {
		group.Go(func() error {
			facility, err := prepareFacility(ctx, environment, options, facilityAccounts)
			if err != nil || !includesDemoData {
				return err
			}
			return demo.Seed(ctx, environment, facility, demo.ListSteps())
		})
	}
	return accounts, group.Wait()
}

// prepareFacility ensures that the facility exists and that each account's device is bound.
func prepareFacility(ctx context.Context, environment demo.Environment, options demo.Options, accounts []*testAccount) (demo.Facility, error) {
	logins := map[api.Role]demo.Login{}
	for _, entry := range accounts {
		logins[entry.Role] = entry.Login
	}
	facility, err := demo.EnsureFacility(ctx, environment.Pool, options, logins)
	if err != nil {
		return demo.Facility{}, err
	}
	for _, entry := range accounts {
		entry.employee = facility.GetEmployee(entry.Role)
		entry.employee.InstallationID = entry.DeviceID
		if err := account.BindDevice(ctx, environment.Pool, entry.employee, options.Translate("Work phone", "Рабочий телефон")); err != nil {
			return demo.Facility{}, err
		}
	}
	return facility, nil
}

// issueAccessCode leaves an employee alone who is deactivated or has a usable code, such as one
// that an administrator issued.
func (a *testAccount) issueAccessCode(ctx context.Context, environment demo.Environment) error {
	var needsCode bool
	err := environment.Pool.QueryRow(ctx, `
		SELECT is_active AND NOT EXISTS (
			SELECT FROM access_codes WHERE employee_id = $1 AND used_at IS NULL AND expires_at > now()
		) FROM employees WHERE id = $1`, a.employee.EmployeeID).Scan(&needsCode)
	if err != nil || !needsCode {
		return err
	}
	_, err = environment.Accounts.SaveAccessCode(ctx, a.employee, a.employee.EmployeeID, a.employee.LocationID, a.AccessCode)
	return err
}

// reissueAccessCodes makes the codes of dev/accounts.json valid before each attempt to bind.
func reissueAccessCodes(environment demo.Environment, accounts []*testAccount, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		for _, entry := range accounts {
			if err := entry.issueAccessCode(r.Context(), environment); err != nil {
				environment.Logger.Error("cannot issue access code", "email", entry.Email, "error", err)
			}
		}
		next.ServeHTTP(w, r)
	})
}
