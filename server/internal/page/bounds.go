package page

import (
	"time"

	"github.com/google/uuid"
)

// GetBounds returns After as query arguments, which are NULL for the first page.
func (r Request) GetBounds() (*time.Time, *uuid.UUID) {
	if r.After == nil {
		return nil, nil
	}
	return &r.After.Time, &r.After.ID
}
