package nutrition

import "testing"

func TestClosestReferenceComesFirst(t *testing.T) {
	for name, expected := range map[string]string{"Potatoes": "11352", "Палтус филе": "15036", "сливочное масло 82%": "01145", "помидоры": "11529"} {
		if actual := SuggestReferences(name); len(actual) == 0 || actual[0].SourceID != expected {
			t.Errorf("SuggestReferences(%q) = %+v, expected NDB number %s first", name, actual, expected)
		}
	}
}

func TestUnrelatedNameHasNoReference(t *testing.T) {
	if actual := SuggestReferences("Napkins"); len(actual) != 0 {
		t.Errorf("SuggestReferences = %+v, expected none", actual)
	}
}
