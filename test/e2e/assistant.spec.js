import { chooseFiles, createCsvFile, createFacility, expect, setOffline, test } from "./support";
import { getExactButton } from "./support/locators";
import { dictatePhrase } from "./support/devices";

async function sendMessage(page, text) {
	await page.getByRole("textbox", { name: "Message" }).fill(text);
	await getExactButton(page, "Send").click();
}

test.use({ facilityOptions: { plan: "ai" } });

test("acceptance 12: the basic plan shows the upgrade notice instead of the chat", async ({
	openPhone,
}) => {
	const basic = await createFacility({ plan: "basic" });

	const page = await openPhone(basic.manager, "/assistant");

	await expect(page.getByText("The assistant is part of the AI plan")).toBeVisible();
	await expect(page.getByRole("textbox")).toHaveCount(0);
});

test("acceptance 12: on the AI plan a request for a transfer gives a draft card, and posts nothing", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Halibut fillet", unit: "kg" });
	const page = await openPhone(facility.manager, "/assistant");

	await sendMessage(page, "move 5 kg halibut kitchen to bar yesterday");

	await expect(page.getByText(/^Kitchen → Bar/)).toBeVisible();
	await expect(page.getByText(/^5\skg$/)).toBeVisible();
	const { items } = await api.get("/documents");
	expect(items).toMatchObject([{ type: "transfer", state: "draft", source: "assistant" }]);
	await getExactButton(page, "Review").click();
	await expect(getExactButton(page, "Post")).toBeVisible();
});

test("a dictated question is answered, and Open report carries its filters", async ({
	facility,
	api,
	openPhone,
}) => {
	const milk = await api.post("/items", { name: "Milk", unit: "l" });
	const page = await openPhone(facility.manager, "/assistant");

	await getExactButton(page, "Dictate").click();
	await dictatePhrase(page, "how much did we spend on milk");
	await getExactButton(page, "Stop dictation").click();
	await getExactButton(page, "Send").click();
	await getExactButton(page, "Open report").click();

	await expect(page).toHaveURL(new RegExp(`purchases_by_item\\?.*item_id=${milk.id}`));
});

test("a lost answer is retried without a second draft, and history stays offline", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Milk", unit: "l" });
	const page = await openPhone(facility.manager, "/assistant");
	await expect(page.getByText("Ask in your own words")).toBeVisible();
	// A refetch of the history would bring the lost answer before Retry is pressed.
	await page.route(/assistant\/messages\?/, (route) => route.abort());
	const dropResponse = (route) => route.fetch().then(() => route.abort());
	await page.route("**/v1/assistant/messages", dropResponse, { times: 1 });
	await sendMessage(page, "write off 2 l of milk from the bar");
	await expect(page.getByRole("alert")).toHaveText("Needs connection");

	await getExactButton(page, "Retry").click();

	await expect(getExactButton(page, "Review")).toBeVisible();
	expect((await api.get("/documents")).items).toHaveLength(1);
	await setOffline(page, true);
	await expect(page.getByText("Needs connection")).toBeVisible();
	await expect(getExactButton(page, "Review")).toBeVisible();
});

test("an attached recipe becomes active only on Approve, with suggested nutrition", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Potatoes", unit: "kg" });
	const page = await openPhone(facility.manager, "/assistant");
	const file = createCsvFile("mash.csv", [
		"Recipe: Mash",
		"Ingredient,Gross (g),Net (g)",
		"Potatoes,250,200",
	]);

	await getExactButton(page, "Attach a file").click();
	await chooseFiles(getExactButton(page, "PDF or spreadsheet"), file);
	await getExactButton(page, "Send").click();
	await getExactButton(page, "Use: Potatoes").click();

	await expect(page.getByText("154 kcal")).toBeVisible();
	expect((await api.get("/recipes?status=active")).items).toEqual([]);
	await getExactButton(page, "Approve").click();
	await expect(page.getByText("Active", { exact: true })).toBeVisible();
});
