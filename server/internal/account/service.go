// Package account manages facilities, stores, employees, sessions and devices.
package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
)

// The resources of live events.
const (
	resourceAccessCodes = "access-codes"
	resourceDevices     = "bound-devices"
	resourceEmployees   = "employees"
	resourceLocations   = "locations"
	resourceStores      = "stores"
)

// Service performs the operations that need the server's secret.
type Service struct {
	pool          *pgxpool.Pool
	tokenKey      []byte
	accessCodeKey []byte
	// passwordChecks bounds concurrent bcrypt work, so that sign-ins leave CPU for other requests.
	passwordChecks *semaphore.Weighted
}

// NewService derives its keys from secret. A new secret invalidates all tokens and access codes.
func NewService(pool *pgxpool.Pool, secret string) *Service {
	return &Service{
		pool:           pool,
		tokenKey:       computeMAC([]byte(secret), "session token"),
		accessCodeKey:  computeMAC([]byte(secret), "access code"),
		passwordChecks: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
	}
}

func computeMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

// notifyProfileChange makes the employee's sockets authenticate again. With employeeID uuid.Nil,
// it reaches the whole facility.
func notifyProfileChange(ctx context.Context, tx database.Querier, facilityID, employeeID uuid.UUID) error {
	return live.Notify(ctx, tx, live.Event{Resource: live.ResourceProfile, FacilityID: facilityID, EmployeeID: employeeID})
}

// recordChange writes action to the audit log and tells the facility that resource changed.
func recordChange(ctx context.Context, tx database.Querier, actor auth.Principal, resource, action string, entityID uuid.UUID, details audit.Details) error {
	if err := audit.Record(ctx, tx, actor, action, entityID, details); err != nil {
		return err
	}
	return live.Notify(ctx, tx, live.Event{Resource: resource, ID: entityID, FacilityID: actor.FacilityID})
}

// lockAdministration serialises, until tx ends, the changes whose rules span several rows of a facility.
func lockAdministration(ctx context.Context, tx database.Querier, facilityID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, "administration:"+facilityID.String()); err != nil {
		return fmt.Errorf("lock administration of facility %s: %w", facilityID, err)
	}
	return nil
}
