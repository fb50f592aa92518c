package database

import "github.com/google/uuid"

// ToNullableID returns a query argument that is NULL for uuid.Nil.
func ToNullableID(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}
