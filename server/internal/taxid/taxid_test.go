package taxid_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"zapas/internal/taxid"
)

// The app's utils/taxId.test.js runs the same vectors.
//
//go:embed testdata/vectors.json
var vectorsJSON []byte

func TestIsValid(t *testing.T) {
	var vectors map[string]bool
	if err := json.Unmarshal(vectorsJSON, &vectors); err != nil {
		t.Fatal(err)
	}

	for taxID, expected := range vectors {
		if actual := taxid.IsValid(taxID); actual != expected {
			t.Errorf("IsValid(%q) = %t, expected %t", taxID, actual, expected)
		}
	}
}
