package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zapas/internal/auth"
	"zapas/internal/database"
)

// FindDefaultStore returns the store of the supplier's latest posted delivery to the principal's
// location, or else the location's first store. supplierID may be nil.
func FindDefaultStore(ctx context.Context, db database.Querier, principal auth.Principal, supplierID *uuid.UUID) (storeID *uuid.UUID, err error) {
	err = db.QueryRow(ctx, `
		SELECT coalesce(
			(SELECT store_to_id FROM documents
				WHERE facility_id = $1 AND location_id = $2 AND supplier_id = $3 AND state = 'posted'
				ORDER BY occurred_at DESC LIMIT 1),
			(SELECT id FROM stores WHERE facility_id = $1 AND location_id = $2 ORDER BY created_at LIMIT 1))`,
		principal.FacilityID, principal.LocationID, supplierID).Scan(&storeID)
	if err != nil {
		return nil, fmt.Errorf("find default store of supplier %v: %w", supplierID, err)
	}
	return storeID, nil
}
