// Package connection stores each facility's settings of outside systems, and provides the only HTTP
// client that may call them.
package connection

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// Errors of loading and saving connections.
var (
	// ErrNotConfigured has the parameter "kind".
	ErrNotConfigured = problem.Conflict("connection_not_configured", "the facility has no connection to this system")
	ErrUndecryptable = problem.Conflict("connection_undecryptable", "ENCRYPTION_KEY does not decrypt the connection's secrets")
	// ErrSecretRequired has the parameter "field".
	ErrSecretRequired = problem.Invalid("connection_secret_required", "no secret is stored for this address")
)

// Connection is one facility's account at one outside system. Its connector defines the keys of
// Settings and Secrets.
type Connection struct {
	Kind     api.ConnectionKind
	URL      string
	Settings map[string]string
	Secrets  Secrets
}

// Service encrypts and decrypts connections.
type Service struct {
	pool      *pgxpool.Pool
	cipher    cipher.AEAD
	allowlist Allowlist
	// HTTPClient reaches only the origins of the allowlist, also through redirects.
	HTTPClient *http.Client
}

// NewService derives its key from encryptionKey. After a change of key, secrets must be entered again.
func NewService(pool *pgxpool.Pool, encryptionKey string, allowlist Allowlist) (*Service, error) {
	key := sha256.Sum256([]byte(encryptionKey))
	block, err := aes.NewCipher(key[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	gcm, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	client := &http.Client{Transport: allowlistTransport{allowlist}, Timeout: requestTimeout}
	return &Service{pool: pool, cipher: gcm, allowlist: allowlist, HTTPClient: client}, nil
}

// ParseURL returns the value of the field fieldName without a trailing slash, if the allowlist admits it.
func (s *Service) ParseURL(fieldName, value string) (string, error) {
	value = strings.TrimRight(strings.TrimSpace(value), "/")
	address, err := url.Parse(value)
	// The URL is stored and shown in plain text, so it must not carry credentials.
	if err != nil || address.Host == "" || address.User != nil || address.RawQuery != "" {
		return "", problem.InvalidField(fieldName, "url")
	}
	return value, s.allowlist.Check(address)
}

// Save creates or replaces the connection of the actor's facility and clears its last error.
func (s *Service) Save(ctx context.Context, actor auth.Principal, connection Connection) error {
	if !connection.Kind.Valid() {
		return problem.InvalidField("kind", "enum")
	}
	var err error
	if connection.URL, err = s.ParseURL("url", connection.URL); err != nil {
		return err
	}
	encryptedSecrets, err := s.encryptSecrets(actor.FacilityID, connection)
	if err != nil {
		return err
	}

	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO connections (facility_id, kind, url, settings, secrets)
			VALUES ($1, $2, $3, coalesce($4::jsonb, '{}'), $5)
			ON CONFLICT (facility_id, kind) DO UPDATE SET url = excluded.url, settings = excluded.settings,
				secrets = excluded.secrets, last_error = NULL, last_failure = NULL, last_used_at = NULL, updated_at = now()`,
			actor.FacilityID, connection.Kind, connection.URL, connection.Settings, encryptedSecrets)
		if err != nil {
			return fmt.Errorf("save %s connection: %w", connection.Kind, err)
		}
		return recordChange(ctx, tx, actor, "connection.saved", audit.Details{"kind": connection.Kind, "url": connection.URL})
	})
}

func (s *Service) encryptSecrets(facilityID uuid.UUID, connection Connection) ([]byte, error) {
	secrets, err := json.Marshal(map[string]string(connection.Secrets))
	if err != nil {
		return nil, fmt.Errorf("encode secrets: %w", err)
	}
	return s.cipher.Seal(nil, nil, secrets, formatAssociatedData(facilityID, connection.Kind)), nil
}

const selectConnection = `SELECT url, settings, secrets FROM connections WHERE facility_id = $1 AND kind = $2`

// Load returns the connection with its secrets, or ErrNotConfigured. With ErrUndecryptable it returns
// the connection without them, so that the failure can be recorded.
func (s *Service) Load(ctx context.Context, facilityID uuid.UUID, kind api.ConnectionKind) (Connection, error) {
	return s.scanConnection(s.pool.QueryRow(ctx, selectConnection, facilityID, kind), facilityID, kind)
}

func (s *Service) scanConnection(row pgx.Row, facilityID uuid.UUID, kind api.ConnectionKind) (Connection, error) {
	connection := Connection{Kind: kind}
	var encryptedSecrets []byte
	err := row.Scan(&connection.URL, &connection.Settings, &encryptedSecrets)
	if errors.Is(err, pgx.ErrNoRows) {
		return Connection{}, ErrNotConfigured.With("kind", kind)
	}
	if err != nil {
		return Connection{}, fmt.Errorf("read %s connection: %w", kind, err)
	}
	secrets, err := s.cipher.Open(nil, nil, encryptedSecrets, formatAssociatedData(facilityID, kind))
	if err != nil {
		return connection, ErrUndecryptable.With("kind", kind)
	}
	if err := json.Unmarshal(secrets, &connection.Secrets); err != nil {
		return Connection{}, fmt.Errorf("decode secrets of the %s connection: %w", kind, err)
	}
	return connection, nil
}

// Delete removes the connection of the actor's facility, if it exists.
func Delete(ctx context.Context, db database.Querier, actor auth.Principal, kind api.ConnectionKind) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM connections WHERE facility_id = $1 AND kind = $2`, actor.FacilityID, kind)
		if err != nil {
			return fmt.Errorf("delete %s connection: %w", kind, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		return recordChange(ctx, tx, actor, "connection.deleted", audit.Details{"kind": kind})
	})
}

// IsConfigured reports whether the facility has a connection of kind.
func IsConfigured(ctx context.Context, db database.Querier, facilityID uuid.UUID, kind api.ConnectionKind) (bool, error) {
	var exists bool
	err := db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM connections WHERE facility_id = $1 AND kind = $2)`, facilityID, kind).Scan(&exists)
	if err != nil {
		return false, fmt.Errorf("find %s connection: %w", kind, err)
	}
	return exists, nil
}

// formatAssociatedData ties a ciphertext to its row, so that it cannot be copied to another.
func formatAssociatedData(facilityID uuid.UUID, kind api.ConnectionKind) []byte {
	return fmt.Appendf(nil, "%s:%s", facilityID, kind)
}

func recordChange(ctx context.Context, tx pgx.Tx, actor auth.Principal, action string, details audit.Details) error {
	if err := audit.Record(ctx, tx, actor, action, actor.FacilityID, details); err != nil {
		return err
	}
	return live.Notify(ctx, tx, live.Event{Resource: live.ResourceProfile, FacilityID: actor.FacilityID})
}
