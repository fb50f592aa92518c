package taxid_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"zapas/internal/taxid"
	"zapas/internal/testassert"
)

// The app's utils/taxId.test.js runs the same vectors.
//
//go:embed testdata/vectors.json
var vectorsJSON []byte

func TestIsValid(t *testing.T) {
	var vectors map[string]bool
	testassert.RequireNoError(t, json.Unmarshal(vectorsJSON, &vectors))

	for taxID, expected := range vectors {
		if actual := taxid.IsValid(taxID); actual != expected {
			t.Errorf("IsValid(%q) = %t, expected %t", taxID, actual, expected)
		}
	}
}
