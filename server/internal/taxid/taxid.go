// Package taxid validates Russian taxpayer numbers (ИНН).
package taxid

import "strings"

// weights are those of the last check digit of a 12-digit number. Shorter prefixes use their tail.
var weights = []int{3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8}

// IsValid reports whether taxID is an organisation's 10 digits or a person's 12, with correct check digits.
func IsValid(taxID string) bool {
	if strings.Trim(taxID, "0123456789") != "" || strings.Trim(taxID, "0") == "" {
		return false
	}
	switch len(taxID) {
	case 10:
		return endsWithCheckDigit(taxID)
	case 12:
		return endsWithCheckDigit(taxID[:11]) && endsWithCheckDigit(taxID)
	default:
		return false
	}
}

func endsWithCheckDigit(digits string) bool {
	lastIndex := len(digits) - 1
	sum := 0
	for index, weight := range weights[len(weights)-lastIndex:] {
		sum += weight * int(digits[index]-'0')
	}
	return sum%11%10 == int(digits[lastIndex]-'0')
}
