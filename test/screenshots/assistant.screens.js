import {
	chooseFiles,
	connectApi,
	createCsvFile,
	createFacility,
	expect,
	getButton,
	getExactButton,
	setOffline,
	test,
} from "./support";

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
	// Computes the findings, which the app only reads.
	await connectApi(demo.manager).get("/findings");
	const page = await openPhone(demo.manager, "/assistant");
	async function sendMessage(text, expectedLocator) {
		await page.getByRole("textbox").fill(text);
		await getExactButton(page, t("assistant:send")).click();
		await expect(expectedLocator).toBeVisible();
	}
	await expect(page.getByText(t("assistant:welcome.title"))).toBeVisible();
	await capture(page, "empty");

	await sendMessage(MESSAGES[locale].spend, getExactButton(page, t("assistant:openReport")));
	await capture(page, "answer");
	await sendMessage(MESSAGES[locale].transfer, getExactButton(page, t("assistant:draft.review")));
	await capture(page, "draft");
	await sendMessage(MESSAGES[locale].ambiguous, getButton(page, /33%/));
	await capture(page, "choices");
	await sendMessage(MESSAGES[locale].recipe, page.getByText(t("assistant:nutrition.credit")));
	await capture(page, "proposal");

	await getExactButton(page, t("assistant:attach.title")).click();
	await capture(page, "attach");
	const priceList = createCsvFile("prices.csv", [
		"Item,Price",
		"Halibut,1090",
		"Butter,940",
		"Tomatoes,380",
		"Saffron,900",
	]);
	await chooseFiles(getExactButton(page, t("assistant:attach.file")), priceList);
	await page.getByRole("textbox").fill(MESSAGES[locale].recipe);
	await expect(page.getByText(priceList.name)).toBeVisible();
	await capture(page, "composer");
	await sendMessage("", page.getByText(/1.090.₽\//));
	await capture(page, "price-list");

	await page.route("**/v1/assistant/messages", (route) => route.abort());
	await sendMessage(MESSAGES[locale].spend, page.getByRole("alert"));
	await setOffline(page, true);
	await capture(page, "offline");

	await setOffline(page, false);
	await page.getByRole("tab", { name: t("assistant:findings") }).click();
	await capture(page, "findings");
	await getButton(page, t("analytics:findings.documents")).first().click();
	await capture(page, "finding-documents");
});

test("no findings", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/assistant?segment=findings");
	await expect(page.getByText(t("analytics:findings.emptyTitle"))).toBeVisible();
	await capture(page, "findings-empty");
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

	await getButton(page, t("assistant:nutrition.use")).first().click();
	await expect(page.getByLabel(t("catalog:nutrients.kcal"))).toHaveValue("208");
});
