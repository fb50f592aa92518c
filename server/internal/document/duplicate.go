package document

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/calendar"
	"zapas/internal/database"
)

// selectDuplicate finds the document that the row d repeats: a posted one, or else an earlier draft.
const selectDuplicate = `
	SELECT other.id FROM documents other
	WHERE other.facility_id = d.facility_id AND other.id <> d.id
		AND (other.supplier_id, other.date, other.number_key) = (d.supplier_id, d.date, d.number_key)
		AND (other.state = 'posted' OR other.state = 'draft' AND d.state <> 'posted' AND other.created_at < d.created_at)
	ORDER BY other.state = 'posted' DESC, other.created_at LIMIT 1`

var lookAlikeReplacer = strings.NewReplacer(
	"А", "A", "В", "B", "Е", "E", "Ё", "E", "К", "K", "М", "M", "Н", "H", "О", "O", "Р", "P", "С", "C", "Т", "T", "У", "Y", "Х", "X",
)

// GetNumberKey returns number without differences of case, spaces, "№", kinds of dash and
// Latin/Cyrillic look-alikes.
func GetNumberKey(number string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character) || character == '№':
			return -1
		case unicode.Is(unicode.Dash, character):
			return '-'
		default:
			return character
		}
	}, lookAlikeReplacer.Replace(strings.ToUpper(number)))
}

// FindDuplicate returns the id of the posted, or else the earliest draft, receipt or direct note
// with this supplier, number and date, or nil if there is none.
func FindDuplicate(ctx context.Context, db database.Querier, facilityID, supplierID uuid.UUID, number string, date time.Time) (*uuid.UUID, error) {
	return findDuplicateOf(ctx, db, api.Document{
		FacilityID: facilityID,
		Type:       api.DocumentTypeReceipt,
		SupplierID: &supplierID,
		Number:     number,
		Date:       calendar.GetDate(date),
		CreatedAt:  time.Now(),
	})
}

func findDuplicateOf(ctx context.Context, db database.Querier, draft api.Document) (id *uuid.UUID, err error) {
	numberKey := getDeliveryKey(draft)
	if numberKey == nil {
		return id, nil
	}
	err = db.QueryRow(ctx, `
		SELECT (`+selectDuplicate+`)
		FROM (VALUES ($1::uuid, $2::uuid, $3::uuid, $4::date, $5::text, $6::timestamptz, 'draft'))
			d (facility_id, id, supplier_id, date, number_key, created_at, state)`,
		draft.FacilityID, draft.ID, draft.SupplierID, draft.Date.Time, numberKey, draft.CreatedAt).Scan(&id)
	if err != nil {
		return nil, fmt.Errorf("find duplicate of number %q: %w", draft.Number, err)
	}
	return id, nil
}

// AreCopies reports whether first and second are different documents of one delivery.
func AreCopies(first, second api.Document) bool {
	firstKey, secondKey := getDeliveryKey(first), getDeliveryKey(second)
	return first.ID != second.ID && firstKey != nil && secondKey != nil && *firstKey == *secondKey &&
		*first.SupplierID == *second.SupplierID && first.Date.Equal(second.Date.Time)
}

// getDeliveryKey returns the number_key column. A cash purchase has none, because tills restart
// their numbers and the fiscal key identifies it. Neither has the "no number" mark of paper forms.
func getDeliveryKey(document api.Document) *string {
	isDelivery := document.Type == api.DocumentTypeReceipt || document.Type == api.DocumentTypeDirectNote
	key := GetNumberKey(document.Number)
	if !isDelivery || document.SupplierID == nil || key == "" || key == GetNumberKey("б/н") {
		return nil
	}
	return &key
}
