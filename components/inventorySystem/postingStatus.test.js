import { describePostingError, describePostingStage, getPostingStage } from "./postingStatus";

test.each([
	["draft", "idle", null, null],
	["draft", "pending", null, "pending"],
	["draft", "unknown", null, "unknown"],
	["draft", "unknown", "confirmation_required", "confirmationRequired"],
	["draft", "failed", "Период закрыт", "refused"],
	["draft", "failed", "inventory_system_unavailable", "notPosted"],
	["posted", "failed", "inventory_system_unavailable", "notCancelled"],
	["posted", "failed", "cancel_in_inventory_system", "cancelInSystem"],
	["posted", "failed", "unposted_in_locked_period", "unpostedInSystem"],
])("a %s document that is %s with %s has the stage %s", (state, status, error, expected) => {
	expect(getPostingStage({ state, posting_status: status, posting_error: error })).toBe(expected);
});

test("a code is worded", () => {
	expect(describePostingError("inventory_system_unavailable")).toMatch(/^iiko is not answering/);
});

test.each(["Остаток: {{qty}} $t(errors.unknown)", "denied"])("iiko's text %s is quoted", (text) => {
	expect(describePostingError(text)).toBe(`iiko’s answer: “${text}”`);
});

test("a refusal ends with the next step", () => {
	const message = describePostingStage("refused", { posting_error: "Период закрыт" });

	expect(message).toMatch(/Период закрыт.*\n.*try again/);
});
