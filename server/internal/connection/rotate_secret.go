package connection

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
)

// RotateSecret replaces the secret name, such as a single-use refresh token, with the value that
// exchange obtains for the stored connection. The row stays locked meanwhile, so that two processes
// never spend the same value. It is not an administrator's action, so it is not audited.
func (s *Service) RotateSecret(ctx context.Context, facilityID uuid.UUID, kind api.ConnectionKind, name string, exchange func(Connection) (string, error)) error {
	// The exchange invalidates the stored value, so the new one must be committed even if ctx has ended.
	writeContext := context.WithoutCancel(ctx)
	return pgx.BeginFunc(writeContext, s.pool, func(tx pgx.Tx) error {
		stored, err := s.scanConnection(tx.QueryRow(ctx, selectConnection+` FOR NO KEY UPDATE`, facilityID, kind), facilityID, kind)
		if err != nil {
			return err
		}
		value, err := exchange(stored)
		if err != nil {
			return err
		}
		secrets := Secrets{}
		maps.Copy(secrets, stored.Secrets)
		secrets[name] = value
		encryptedSecrets, err := s.encryptSecrets(facilityID, Connection{Kind: kind, Secrets: secrets})
		if err != nil {
			return err
		}
		_, err = tx.Exec(writeContext, `UPDATE connections SET secrets = $3 WHERE facility_id = $1 AND kind = $2`, facilityID, kind, encryptedSecrets)
		if err != nil {
			return fmt.Errorf("replace secret %s of the %s connection: %w", name, kind, err)
		}
		return nil
	})
}
