import { describePostingError, getPostingStage } from "./postingStatus";

test.each([
	["draft", "idle", null, null],
	["draft", "pending", null, "pending"],
	["draft", "unknown", null, "unknown"],
	["draft", "unknown", "confirmation_required", "confirmationRequired"],
	["draft", "failed", "Период закрыт", "refused"],
	["draft", "failed", "inventory_system_unavailable", "notPosted"],
	["posted", "failed", "inventory_system_unavailable", "notCancelled"],
	["posted", "failed", "cancel_in_inventory_system", "cancelInSystem"],
])("a %s document that is %s with %s has the stage %s", (state, status, error, expected) => {
	expect(getPostingStage({ state, posting_status: status, posting_error: error })).toBe(expected);
});

test("a code is worded", () => {
	expect(describePostingError("inventory_system_unavailable")).toBe("iiko is not answering.");
});

test.each(["Остаток: {{qty}} $t(errors.unknown)", "denied"])("iiko's text %s is kept", (text) => {
	expect(describePostingError(text)).toBe(text);
});
