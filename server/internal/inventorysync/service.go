// Package inventorysync keeps a connected facility in step with its inventory control system: it
// sends pending Posts and Cancels, and imports the system's records. The rules are in docs/iiko.md.
package inventorysync

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/connector/iiko"
	"zapas/internal/connector/inventory"
)

// The keys of the connection's settings and secrets. A prefix is followed by an id.
const (
	SettingLogin              = "login"
	SettingWriteoffAccountID  = "writeoff_account_id"
	SettingDefaultSupplierID  = "default_supplier_id"
	SettingDepartmentPrefix   = "department_id:"
	SettingCloudURL           = "cloud_url"
	SettingCloudAppID         = "cloud_app_id"
	SettingOrganizationPrefix = "cloud_organization_id:"
	SecretPassword            = "password"
	SecretCloudAPIKey         = "cloud_api_key"
	SecretCloudClientSecret   = "cloud_client_secret"
)

const logoutTimeout = 10 * time.Second

// Service has no state of its own, so any number may work on one database.
type Service struct {
	Pool        *pgxpool.Pool
	Connections *connection.Service
}

// session is one login, during which no other process talks to the system's server.
type session struct {
	pool       *pgxpool.Pool
	system     inventory.System
	connection connection.Connection
	// principal is the system acting for the facility.
	principal auth.Principal
	// cachedLinks is nil until getLinks loads it.
	cachedLinks *links
}

type priority int

const (
	priorityBackground priority = iota
	// priorityUser gets the server before any waiting background work.
	priorityUser
)

// withSession waits for the server's lock, runs work and logs out.
func (s Service) withSession(ctx context.Context, facilityID uuid.UUID, priority priority, work func(*session) error) error {
	account, err := s.Connections.Load(ctx, facilityID, api.ConnectionKindIiko)
	if err != nil {
		return err
	}
	principal, err := auth.LoadSystemPrincipal(ctx, s.Pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	// The lock has its own connection, so that it takes none from the pool and ends with a crashed process.
	lockConnection, err := pgx.ConnectConfig(ctx, s.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open lock connection: %w", err)
	}
	defer lockConnection.Close(context.WithoutCancel(ctx))
	if err := lockServer(ctx, lockConnection, account.URL, priority); err != nil {
		return err
	}

	system, err := s.openSystem(ctx, principal, account)
	if err != nil {
		return err
	}
	defer func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), logoutTimeout)
		defer cancel()
		// The token stays stored, so the next session uses and releases it.
		if err := system.Close(ctx); err != nil {
			slog.DebugContext(ctx, "licence slot is still taken", "facility_id", facilityID, "error", account.Secrets.Redact(err))
		}
	}()
	return work(&session{pool: s.Pool, system: system, connection: account, principal: principal})
}

// lockServer queues for the server at serverURL. User work shares a second lock while it waits or
// runs, and background work lets that lock drain before it queues.
func lockServer(ctx context.Context, lockConnection *pgx.Conn, serverURL string, priority priority) error {
	address, err := url.Parse(serverURL)
	if err != nil {
		return fmt.Errorf("parse server URL: %w", err)
	}
	server := strings.TrimSuffix(strings.ToLower(address.Host), ":443")
	admission := `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`
	if priority == priorityUser {
		admission = `SELECT pg_advisory_lock_shared(hashtextextended($1, 0))`
	}
	if _, err = lockConnection.Exec(ctx, admission, "inventory_priority:"+server); err == nil {
		_, err = lockConnection.Exec(ctx, `SELECT pg_advisory_lock(hashtextextended($1, 0))`, "inventory_server:"+server)
	}
	if err != nil {
		return fmt.Errorf("lock server %s: %w", server, err)
	}
	return nil
}

// openSystem is the only place that names a connector.
func (s Service) openSystem(ctx context.Context, principal auth.Principal, account connection.Connection) (inventory.System, error) {
	token, err := s.Connections.LoadSessionToken(ctx, principal.FacilityID, account)
	if err != nil {
		return nil, err
	}
	return iiko.NewClient(iiko.Config{
		URL: account.URL, Login: account.Settings[SettingLogin], Password: account.Secrets[SecretPassword],
		TimeZone: principal.TimeZone, HTTPClient: s.Connections.HTTPClient, Token: token,
		SaveToken: func(ctx context.Context, token string) error {
			return s.Connections.SaveSessionToken(ctx, principal.FacilityID, account, token)
		},
		Cloud: iiko.CloudConfig{
			URL: account.Settings[SettingCloudURL], AppID: account.Settings[SettingCloudAppID],
			APIKey: account.Secrets[SecretCloudAPIKey], ClientSecret: account.Secrets[SecretCloudClientSecret],
			OrganizationIDs: selectSettings(account, SettingOrganizationPrefix),
		},
	}), nil
}

// selectSettings returns the non-empty settings whose keys start with prefix, without the prefix.
func selectSettings(account connection.Connection, prefix string) map[string]string {
	selected := map[string]string{}
	for key, value := range account.Settings {
		if id, hasPrefix := strings.CutPrefix(key, prefix); hasPrefix && value != "" {
			selected[id] = value
		}
	}
	return selected
}

var errNotMapped = errors.New("no location is mapped to a department of the inventory control system")

func getErrorCode(err error) api.InventoryErrorCode {
	switch {
	case errors.Is(err, inventory.ErrNoLicence):
		return api.InventoryErrorCodeInventorySystemNoLicence
	case errors.Is(err, inventory.ErrLoginRefused), errors.Is(err, connection.ErrUndecryptable):
		return api.InventoryErrorCodeInventorySystemLoginRefused
	case errors.Is(err, inventory.ErrUnavailable):
		return api.InventoryErrorCodeInventorySystemUnavailable
	case errors.Is(err, errNotMapped):
		return api.InventoryErrorCodeInventorySystemNotMapped
	case inventory.IsRefusal(err):
		return api.InventoryErrorCodeInventorySystemRefused
	default:
		return api.InventoryErrorCodeInventorySystemFailed
	}
}
