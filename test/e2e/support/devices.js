async function typeIntoStandIn(page, label, text) {
	await page.getByLabel(label).fill(text);
	await page.getByLabel(label).press("Enter");
}

/** Speaks one phrase to the stand-in recognizer, which must be listening. */
export const dictatePhrase = (page, text) => typeIntoStandIn(page, "Simulated speech", text);

/** Shows a code to the stand-in camera. */
export const scanCode = (page, code) => typeIntoStandIn(page, "Simulated camera", code);
