package taxid_test

import (
	"testing"

	"zapas/internal/taxid"
)

func TestIsValid(t *testing.T) {
	for taxID, expected := range map[string]bool{
		"7707083893":   true,
		"500100732259": true,
		"7707083894":   false,
		"500100732269": false,
		"500100732258": false,
		"77070838":     false,
		"77O7083893":   false,
		"0000000000":   false,
		"":             false,
	} {
		if actual := taxid.IsValid(taxID); actual != expected {
			t.Errorf("IsValid(%q) = %t, expected %t", taxID, actual, expected)
		}
	}
}
