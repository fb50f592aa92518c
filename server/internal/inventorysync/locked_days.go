package inventorysync

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"zapas/internal/connector/inventory"
	"zapas/internal/ledger"
)

// lockedDaySearch goes back through the locked periods, which are never imported again, to flag the
// documents that the system has un-posted there. It ends where the quantities agree.
type lockedDaySearch struct {
	// until is the end of the days that remain to be searched, or zero when the search has ended.
	until time.Time
	// checksum identifies the differences that started the search. They are permanent, so it is stored
	// to keep them from starting another.
	checksum []byte
}

// startLockedDaySearch returns an ended search unless the differences at the lock date are new.
func (s *session) startLockedDaySearch(ctx context.Context) (search lockedDaySearch, err error) {
	p, err := s.loadPosition(ctx)
	if err != nil {
		return search, err
	}
	lockDate, err := ledger.GetLockDate(ctx, s.pool, s.principal.FacilityID)
	if err != nil || lockDate == nil {
		return search, err
	}
	lockedUntil := time.Date(lockDate.Year(), lockDate.Month(), lockDate.Day()+1, 0, 0, 0, 0, s.principal.TimeZone)
	if !lockedUntil.After(p.historyStart) {
		return search, nil
	}
	differences, err := s.listQtyDifferences(ctx, lockedUntil)
	if err != nil {
		return search, err
	}
	// fmt prints a map in the order of its keys.
	checksum := sha256.Sum256(fmt.Append(nil, differences))
	switch {
	case bytes.Equal(checksum[:], p.lockedDifferencesChecksum):
		return search, nil
	case len(differences) == 0:
		return search, s.saveLockedDifferences(ctx, checksum[:])
	default:
		return lockedDaySearch{until: lockedUntil, checksum: checksum[:]}, nil
	}
}

// searchLockedPeriod searches the period before search.until and returns the rest of the search.
func (s *session) searchLockedPeriod(ctx context.Context, search lockedDaySearch) (lockedDaySearch, error) {
	p, err := s.loadPosition(ctx)
	if err != nil {
		return search, err
	}
	current := p.findPeriod(search.until.Add(-time.Second))
	if err := s.followMissingDocuments(ctx, current.from, search.until); err != nil {
		return search, err
	}
	if !current.isFirst {
		search.until = current.from
		if differences, err := s.listQtyDifferences(ctx, current.from); err != nil || len(differences) > 0 {
			return search, err
		}
	}
	return lockedDaySearch{}, s.saveLockedDifferences(ctx, search.checksum)
}

// followMissingDocuments looks up the posted documents of [from, until) that the system does not report.
func (s *session) followMissingDocuments(ctx context.Context, from, until time.Time) error {
	operations, err := s.system.ListOperations(ctx, from, until)
	if err != nil {
		return err
	}
	missing, err := listSentDocuments(ctx, s.pool, s.principal.FacilityID, `
		d.external_id = i.number AND d.state = 'posted' AND d.posting_status = 'idle'
		AND i.number <> ALL ($2) AND i.occurred_at >= $3 AND i.occurred_at < $4`, listNumbers(operations), from, until)
	if err != nil {
		return err
	}
	var unprovable []sentDocument
	for _, sent := range missing {
		status, err := s.followLookup(ctx, sent)
		if err != nil {
			return err
		}
		if status == inventory.StatusUnprovable {
			unprovable = append(unprovable, sent)
		}
	}
	return s.flagMissingVariances(ctx, unprovable)
}

func (s *session) saveLockedDifferences(ctx context.Context, checksum []byte) error {
	_, err := s.pool.Exec(ctx, `UPDATE inventory_syncs SET locked_differences_checksum = $2 WHERE facility_id = $1`, s.principal.FacilityID, checksum)
	if err != nil {
		return fmt.Errorf("save checksum of the differences at the lock date: %w", err)
	}
	return nil
}
