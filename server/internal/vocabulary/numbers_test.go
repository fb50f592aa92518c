package vocabulary

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"zapas/internal/testassert"
)

func TestReadAgreesWithSharedVectors(t *testing.T) {
	content, err := os.ReadFile("testdata/numbers.json")
	testassert.RequireNoError(t, err)
	var vectors []struct{ Language, Text, Expected string }
	testassert.RequireNoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		words := strings.Fields(strings.ReplaceAll(vector.Text, "-", " "))
		actual, wordCount := GetNumbers(vector.Language).Read(words)
		if actual.String() != vector.Expected || wordCount != len(words) {
			t.Errorf("Read(%q) = %s from %d words, expected %s", vector.Text, actual, wordCount, vector.Expected)
		}
	}
}

func TestReadStopsBeforeSecondNumber(t *testing.T) {
	for _, text := range []string{"five six", "5 6", "five and six", "five kg"} {
		if actual, wordCount := GetNumbers("en").Read(strings.Fields(text)); actual.String() != "5" || wordCount != 1 {
			t.Errorf("Read(%q) = %s from %d words, expected 5 from 1", text, actual, wordCount)
		}
	}
}
