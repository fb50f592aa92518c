package connection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// SaveSessionToken stores, encrypted, a token that the outside system issued for connection, so that
// any process can use or release it. An empty token removes it.
func (s *Service) SaveSessionToken(ctx context.Context, facilityID uuid.UUID, connection Connection, token string) error {
	var encrypted []byte
	if token != "" {
		encrypted = s.cipher.Seal(nil, nil, []byte(token), formatTokenData(facilityID, connection))
	}
	_, err := s.pool.Exec(ctx, `UPDATE connections SET session_token = $3 WHERE facility_id = $1 AND kind = $2`,
		facilityID, connection.Kind, encrypted)
	if err != nil {
		return fmt.Errorf("save session token of the %s connection: %w", connection.Kind, err)
	}
	return nil
}

// LoadSessionToken returns "" if no token is stored, or if it was issued at another URL.
func (s *Service) LoadSessionToken(ctx context.Context, facilityID uuid.UUID, connection Connection) (string, error) {
	var encrypted []byte
	err := s.pool.QueryRow(ctx, `SELECT session_token FROM connections WHERE facility_id = $1 AND kind = $2`,
		facilityID, connection.Kind).Scan(&encrypted)
	if err != nil {
		return "", fmt.Errorf("read session token of the %s connection: %w", connection.Kind, err)
	}
	// Open returns nil for both cases.
	token, _ := s.cipher.Open(nil, nil, encrypted, formatTokenData(facilityID, connection))
	return string(token), nil
}

func formatTokenData(facilityID uuid.UUID, connection Connection) []byte {
	return append(formatAssociatedData(facilityID, connection.Kind), connection.URL...)
}
