import { randomUUID } from "node:crypto";

import { expect, setOffline, test } from "./support";
import { getButton } from "./support/locators";

async function chooseItem(page, name) {
	await page.getByRole("dialog").getByRole("searchbox").fill(name);
	await page
		.getByRole("dialog")
		.getByRole("button", { name: new RegExp(`^${name}`) })
		.click();
}

test("a new recipe card shows cost and nutrition, and starts a production", async ({
	facility,
	api,
	openPhone,
}) => {
	const potatoes = await api.post("/items", {
		name: "Potatoes",
		unit: "kg",
		nutrition: { kcal: "80" },
	});
	await api.post("/items", { name: "Mash", unit: "pcs" });
	const receiptPath = `/documents/${randomUUID()}`;
	await api.put(receiptPath, {
		type: "receipt",
		date: "2026-03-02",
		store_to_id: facility.stores.kitchen,
		lines: [{ id: randomUUID(), item_id: potatoes.id, qty: "10", price: "50" }],
	});
	await api.post(`${receiptPath}/post`, {});
	const page = await openPhone(facility.manager, "/recipes");

	await getButton(page, "New recipe card").click();
	await getButton(page, "Dish or preparation").click();
	await chooseItem(page, "Mash");
	await getButton(page, "Add an ingredient").click();
	await chooseItem(page, "Potatoes");
	await page.getByLabel("Gross: Potatoes").fill("200");
	await page.getByLabel("Net: Potatoes").fill("150");
	await getButton(page, "Save").click();

	await expect(page.getByText("Cost per portion").locator("..")).toContainText("10.00");
	await expect(page.getByText("Calories, kcal").locator("..")).toContainText("120");
	await getButton(page, "Produce").click();
	await expect(page.getByText("Trim loss")).toBeVisible();
});

test("a cycle is refused with its path and the typed card stays", async ({
	facility,
	api,
	openPhone,
}) => {
	const [soup, broth] = await Promise.all(
		["Soup", "Broth"].map((name) => api.post("/items", { name, unit: "l" })),
	);
	await api.put(`/recipes/${randomUUID()}`, {
		dish_item_id: soup.id,
		output_qty: "1",
		lines: [{ item_id: broth.id, gross_qty: "1", net_qty: "1" }],
	});
	const page = await openPhone(facility.manager, "/recipe-editor");

	await getButton(page, "Dish or preparation").click();
	await chooseItem(page, "Broth");
	await getButton(page, "Add an ingredient").click();
	await chooseItem(page, "Soup");
	await page.getByLabel("Gross: Soup").fill("500");
	await getButton(page, "Save").click();

	await expect(page.getByText("Broth → Soup → Broth")).toBeVisible();
	await expect(page.getByLabel("Gross: Soup")).toHaveValue("500");
});

test("an item created offline reaches the server and can be archived", async ({
	facility,
	api,
	openPhone,
}) => {
	const page = await openPhone(facility.manager, "/items");
	await expect(page.getByText("No items yet")).toBeVisible();
	await setOffline(page, true);

	await getButton(page, "New item").click();
	await page.getByLabel("Name", { exact: true }).fill("Flour");
	await getButton(page, "Add a pack").click();
	await page.getByLabel("Pack", { exact: true }).fill("sack");
	await page.getByLabel("Holds").fill("12,5");
	await getButton(page, "Save").click();
	await setOffline(page, false);
	await getButton(page, /^Flour/).click();
	await page.getByRole("switch", { name: "Archived" }).click();
	await getButton(page, "Save").click();

	await expect(getButton(page, "Archived")).toBeVisible();
	expect((await api.get("/items")).items).toMatchObject([
		{ name: "Flour", is_archived: true, packs: [{ name: "sack", factor: "12.5" }] },
	]);
});
