package connection

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"

	"github.com/google/uuid"
)

// ReplaceSecret stores a secret that the outside system itself renewed, such as a refresh token,
// with the other secrets of connection. It is not an administrator's action, so it is not audited.
func (s *Service) ReplaceSecret(ctx context.Context, facilityID uuid.UUID, connection Connection, name, value string) error {
	secrets := map[string]string{}
	maps.Copy(secrets, connection.Secrets)
	secrets[name] = value
	encoded, err := json.Marshal(secrets)
	if err != nil {
		return fmt.Errorf("encode secrets: %w", err)
	}
	_, err = s.pool.Exec(ctx, `UPDATE connections SET secrets = $3 WHERE facility_id = $1 AND kind = $2`,
		facilityID, connection.Kind, s.cipher.Seal(nil, nil, encoded, formatAssociatedData(facilityID, connection.Kind)))
	if err != nil {
		return fmt.Errorf("replace secret %s of the %s connection: %w", name, connection.Kind, err)
	}
	return nil
}
