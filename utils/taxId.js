const WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

function endsWithCheckDigit(digits) {
	const weights = WEIGHTS.slice(1 - digits.length);
	const sum = weights.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
	return (sum % 11) % 10 === Number(digits.at(-1));
}

/** Checks an ИНН as the server does, so that a supplier created offline is not refused later. */
export function isValidTaxId(taxId) {
	if (!/^(\d{10}|\d{12})$/.test(taxId) || Number(taxId) === 0) return false;
	return (
		endsWithCheckDigit(taxId) && (taxId.length === 10 || endsWithCheckDigit(taxId.slice(0, 11)))
	);
}
