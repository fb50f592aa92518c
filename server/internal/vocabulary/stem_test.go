package vocabulary

import (
	"testing"

	"zapas/internal/testassert"
)

func TestFormsOfAWordShareAStem(t *testing.T) {
	for word, form := range map[string]string{"сметана": "сметану", "огурец": "огурцов", "сливки": "сливок", "печенье": "печенья", "чай": "чая", "банан": "бананов", "tomato": "tomatoes"} {
		testassert.ExpectEqual(t, "stem of "+form, GetStem(form), GetStem(word))
	}
}

func TestDifferentGoodsHaveDifferentStems(t *testing.T) {
	for word, other := range map[string]string{"печень": "печенье", "сливы": "сливки", "масло": "маслины", "ром": "романо"} {
		if GetStem(word) == GetStem(other) {
			t.Errorf("GetStem(%q) = GetStem(%q) = %q, expected different stems", word, other, GetStem(word))
		}
	}
}
