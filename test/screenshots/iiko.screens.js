import {
	CONNECTED_FACILITY,
	controlIiko,
	postStocktake,
	saveMilkConsumption,
	waitUntilDocumentMatches,
} from "../e2e/support/iiko";
import { connectApi, createFacility, expect, test as base } from "./support";

const test = base.extend({
	facility: async ({ locale }, use) =>
		use(await createFacility({ ...CONNECTED_FACILITY, language: locale })),
});

test("sync", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager);
	await expect(page.getByText(/iiko/)).toBeVisible();
	await capture(page, "home");
	await page.getByText(/iiko/).click();
	await expect(page.getByText(t("inventorySystem:settings.unpostAll.title"))).toBeVisible();
	await capture(page, "settings");

	await controlIiko(facility, { faults: [{ kind: "error_page", count: 100 }] });
	await page.getByRole("button", { name: t("inventorySystem:sync.now") }).click();
	await page.goto("/");
	await expect(page.getByText(t("inventorySystem:sync.failed"))).toBeVisible();
	await capture(page, "home-error");

	await page.getByText(t("inventorySystem:sync.failed")).click();
	await expect(page.getByRole("button", { name: t("actions.retry") })).toBeVisible();
	await capture(page, "settings-error");

	const text = "Недостаточно прав для изменения номенклатуры";
	await controlIiko(facility, { faults: [{ kind: "refusal", path: "/save", text, count: 100 }] });
	const api = connectApi(facility.manager);
	await api.post("/items", { name: "Каперсы в солевом рассоле", unit: "kg" });
	await api.post("/inventory-system/sync");
	await page.goto("/iiko");
	await expect(page.getByRole("alert").getByText(text)).toBeVisible();
	await expect(page.getByText(t("inventorySystem:settings.unpostAll.title"))).toBeAttached();
	await capture(page, "sync-refused");

	await page.goto("/");
	// A real first sync of this facility ends too soon to be photographed.
	await page.route("**/inventory-system/sync", async (route) => {
		const response = await route.fetch();
		const json = { ...(await response.json()), synced_at: null, progress_percent: 41 };
		await route.fulfill({ response, json: { ...json, error_code: null } });
	});
	await page.reload();
	await expect(page.getByText(/41%/)).toBeVisible();
	await capture(page, "home-first-sync");
});

test("posting", async ({ facility, openPhone, capture, t }) => {
	const api = connectApi(facility.manager);
	const { id } = await saveMilkConsumption(api, facility);
	const fault = { method: "POST", path: "/writeoff", count: 100 };
	const text = "Запрещено проводить документы задним числом.\nПериод закрыт.";
	await controlIiko(facility, { faults: [{ ...fault, kind: "refusal", text }] });
	await api.post(`/documents/${id}/post`, {});
	const page = await openPhone(facility.manager, `/documents/${id}`);
	await expect(page.getByRole("alert").getByText(/Период закрыт/)).toBeVisible();
	await capture(page, "refused");

	await controlIiko(facility, { faults: [{ ...fault, kind: "lost_response" }] });
	await api.post(`/documents/${id}/post`, {});
	await expect(page.getByText(t("inventorySystem:stages.unknown.message"))).toBeVisible();
	await capture(page, "checking");
});

test("cancelling", async ({ locale, openPhone, capture, t }) => {
	const facility = await createFacility({
		...CONNECTED_FACILITY,
		language: locale,
		lacks_cloud_key: true,
	});
	const api = connectApi(facility.manager);
	const { id } = await saveMilkConsumption(api, facility);
	await api.post(`/documents/${id}/post`, {});
	await waitUntilDocumentMatches(api, id, { state: "posted" });
	await api.post(`/documents/${id}/cancel`, {});
	const page = await openPhone(facility.manager, `/documents/${id}`);
	await expect(page.getByRole("button", { name: t("inventorySystem:sync.now") })).toBeVisible();
	await capture(page, "cancel-in-iiko");

	const { id: stocktakeId } = await postStocktake(api, facility);
	await api.post(`/documents/${stocktakeId}/cancel`, {});
	await page.goto(`/stocktakes/${stocktakeId}/review`);
	const confirmButton = page.getByRole("button", { name: t("inventorySystem:confirmation.open") });
	await expect(confirmButton).toBeVisible();
	await capture(page, "confirmation-required");
	await confirmButton.click();
	await capture(page, "confirmation");
});

test("a stocktake that was un-posted in iiko", async ({ locale, openPhone, capture, t }) => {
	const facility = await createFacility({
		...CONNECTED_FACILITY,
		language: locale,
		lacks_cloud_key: true,
	});
	const api = connectApi(facility.manager);
	const { id, external_id } = await postStocktake(api, facility, { surplus: 1 });
	await controlIiko(facility, { unpost_number: external_id });
	await api.post("/inventory-system/sync");
	const page = await openPhone(facility.manager, `/stocktakes/${id}/review`);
	await expect(page.getByText(t("inventorySystem:stages.varianceMissing.label"))).toBeVisible();
	await capture(page, "variance-missing");
});

test("a document of a locked day that was un-posted in iiko", async ({
	facility,
	openPhone,
	capture,
	t,
}) => {
	const api = connectApi(facility.manager);
	const { id, date } = await saveMilkConsumption(api, facility);
	const { external_id } = await api.post(`/documents/${id}/post`, {});
	await waitUntilDocumentMatches(api, id, { state: "posted" });
	await api.put("/lock-date", { lock_date: date });
	await controlIiko(facility, { unpost_number: external_id });
	await api.post("/inventory-system/sync");
	const page = await openPhone(facility.manager, `/documents/${id}`);
	await expect(page.getByRole("button", { name: t("inventorySystem:sync.now") })).toBeVisible();
	await capture(page, "unposted-on-locked-day");
});

test("connection", async ({ facility, openPhone, capture, t }) => {
	const api = connectApi(facility.manager);
	const { items } = await api.get("/connections");
	const { fields } = items.find(({ kind }) => kind === "iiko");
	const values = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
	const page = await openPhone(facility.manager, "/connections/iiko");
	const pressButton = (key) => page.getByRole("button", { name: t(key) }).click();

	await api.put("/connections/iiko", { values: { ...values, cloud_api_key: "mistyped" } });
	await pressButton("administration:connections.test");
	await expect(page.getByText(t("connectionFailures:cloud.refused"))).toBeVisible();
	await capture(page, "connection-cloud-refused");

	await api.put("/connections/iiko", { values: { ...values, password: "mistyped" } });
	await pressButton("administration:connections.test");
	await expect(page.getByText(t("connectionFailures:testFailed"))).toBeVisible();
	await capture(page, "connection-login-refused");
	await pressButton("connectionFailures:details");
	await capture(page, "connection-details");

	await pressButton("administration:connections.edit");
	await capture(page, "connection-editor");
});

test("records that iiko owns", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/items");
	await page.getByRole("searchbox").fill("33%");
	await page.getByRole("button", { name: /33%/ }).click();
	await expect(page.getByText(t("catalog:item.external"))).toBeVisible();
	await capture(page, "item");

	await page.goto("/suppliers");
	await page.getByRole("button", { name: /0099010012/ }).click();
	await expect(page.getByText(t("catalog:suppliers.external"))).toBeVisible();
	await capture(page, "supplier");
});
