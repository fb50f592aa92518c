package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/demo"
)

type facilityRequest struct {
	demo.Options
	// Steps names the demo data to add; ["all"] adds everything.
	Steps []string `json:"steps"`
}

type facilityResponse struct {
	FacilityID uuid.UUID                    `json:"facility_id"`
	LocationID uuid.UUID                    `json:"location_id"`
	Stores     map[string]uuid.UUID         `json:"stores"`
	Accounts   map[api.Role]signedInAccount `json:"accounts"`
	// Connections holds the address of each simulator by connection kind.
	Connections map[string]string `json:"connections"`
}

// signedInAccount has a session on its bound device, and an access code for one further phone.
type signedInAccount struct {
	*testAccount
	api.Session
}

// handleCreateFacility gives a browser test a facility that no other test shares.
func handleCreateFacility(environment demo.Environment) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		request := facilityRequest{Options: demo.Options{Plan: api.PlanAi, Language: "en"}}
		decoder := json.NewDecoder(r.Body)
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&request); err != nil && !errors.Is(err, io.EOF) {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		response, err := createIsolatedFacility(r.Context(), environment, request)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		writeJSON(w, response)
	}
}

func createIsolatedFacility(ctx context.Context, environment demo.Environment, request facilityRequest) (facilityResponse, error) {
	suffix := strings.ToLower(rand.Text()[:8])
	var accounts []*testAccount
	for _, role := range demo.Roles {
		accounts = append(accounts, &testAccount{
			Login: demo.Login{Email: fmt.Sprintf("%s.%s@example.com", role, suffix), Password: rand.Text()},
			Role:  role, Plan: request.Plan, HasInventoryConnection: request.HasInventoryConnection, DeviceID: uuid.NewString(),
		})
	}
	facility, err := prepareFacility(ctx, environment, request.Options, accounts)
	if err != nil {
		return facilityResponse{}, err
	}
	if len(request.Steps) == 1 && request.Steps[0] == "all" {
		request.Steps = demo.ListSteps()
	}
	if err := demo.Seed(ctx, environment, facility, request.Steps); err != nil {
		return facilityResponse{}, err
	}

	response := facilityResponse{
		FacilityID: facility.ID,
		LocationID: facility.LocationID,
		Stores:     map[string]uuid.UUID{"kitchen": facility.KitchenID, "bar": facility.BarID, "warehouse": facility.WarehouseID},
		Accounts:   map[api.Role]signedInAccount{},
	}
	for _, entry := range accounts {
		issued, err := environment.Accounts.IssueAccessCode(ctx, facility.Manager, entry.employee.EmployeeID, facility.LocationID)
		if err != nil {
			return facilityResponse{}, err
		}
		entry.AccessCode = issued.Code
		session, err := environment.Accounts.CreateSession(ctx, entry.employee.EmployeeID, entry.DeviceID)
		if err != nil {
			return facilityResponse{}, err
		}
		response.Accounts[entry.Role] = signedInAccount{testAccount: entry, Session: session}
	}
	err = environment.Pool.QueryRow(ctx, `SELECT coalesce(json_object_agg(kind, url), '{}') FROM connections WHERE facility_id = $1`,
		facility.ID).Scan(&response.Connections)
	return response, err
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(value) // A failure means that the client is gone.
}
