import { chooseFiles, createFacility, expect, setOffline, test } from "./support";

const MESSAGES = {
	en: {
		spend: "How much did we spend on fish last month?",
		transfer: "Move 5 kg halibut kitchen to bar yesterday",
		ambiguous: "Write off 2 l of cream",
		recipe: "Recipe for Berry crumble, 4 portions: 400 g strawberries, 200 g shortbread",
	},
	ru: {
		spend: "Сколько потратили на рыбу в прошлом месяце?",
		transfer: "Перемести 5 кг палтуса с кухни в бар вчера",
		ambiguous: "Спиши 2 л сливок",
		recipe: "Техкарта на крамбл на 4 порции: клубника 400 г, печенье 200 г",
	},
};

test("chat and findings", async ({ demo, openPhone, capture, t, locale }) => {
	const page = await openPhone(demo.manager, "/assistant");
	const getButton = (key) => page.getByRole("button", { name: t(key), exact: true });
	async function ask(text, expectedLocator) {
		await page.getByRole("textbox").fill(text);
		await getButton("assistant:send").click();
		await expect(expectedLocator).toBeVisible();
	}
	await expect(page.getByText(t("assistant:welcome.title"))).toBeVisible();
	await capture(page, "empty");

	await ask(MESSAGES[locale].spend, getButton("assistant:openReport"));
	await capture(page, "answer");
	await ask(MESSAGES[locale].transfer, getButton("assistant:draft.review"));
	await capture(page, "draft");
	await ask(MESSAGES[locale].ambiguous, page.getByRole("button", { name: /33%/ }));
	await capture(page, "choices");
	await ask(MESSAGES[locale].recipe, page.getByText(t("assistant:nutrition.credit")));
	await capture(page, "proposal");

	await getButton("assistant:attach.title").click();
	await capture(page, "attach");
	const buffer = Buffer.from("Item,Price\nHalibut,1090\nButter,940\nTomatoes,380\nSaffron,900\n");
	const priceList = { name: "prices.csv", mimeType: "text/csv", buffer };
	await chooseFiles(getButton("assistant:attach.file"), priceList);
	await ask("", page.getByText(/1.090.₽\//));
	await capture(page, "price-list");

	await page.route("**/v1/assistant/messages", (route) => route.abort());
	await ask(MESSAGES[locale].spend, page.getByRole("alert"));
	await setOffline(page, true);
	await capture(page, "offline");

	await setOffline(page, false);
	await page.getByRole("tab", { name: t("assistant:findings") }).click();
	await capture(page, "findings");
});

test("basic plan", async ({ openPhone, capture, t }) => {
	const basic = await createFacility({ plan: "basic" });
	const page = await openPhone(basic.manager, "/assistant");
	await expect(page.getByText(t("assistant:plan.title"))).toBeVisible();
	await capture(page, "plan-notice");
});

test("nutrition suggestions in the item editor", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/item-editor");
	await page.getByLabel(t("catalog:name"), { exact: true }).fill("Лосось филе");
	await page.getByText(t("assistant:nutrition.credit")).scrollIntoViewIfNeeded();
	await capture(page, "nutrition-suggestions");

	await page
		.getByRole("button", { name: t("assistant:nutrition.use") })
		.first()
		.click();
	await expect(page.getByLabel(t("catalog:nutrients.kcal"))).toHaveValue("208");
});
