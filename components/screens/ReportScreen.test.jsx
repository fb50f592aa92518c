import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createFakeBackend } from "../../dev/fakeBackend";
import { createReport } from "../../dev/fakeBackend/resources/analytics";
import { renderApp } from "../../test/renderApp";

const ROW = {
	item_id: randomUUID(),
	name: "Burger",
	unit: "pcs",
	qty: "2",
	amount: "900",
	revenue: "900",
	share: "100",
};
const SERIES = [
	{ date: "2027-01-01", value: "400" },
	{ date: "2027-01-02", value: "500" },
];

test.each([
	["sales", {}, {}],
	["abc", { class: "A", cumulative_share: "100" }, {}],
	["product_movement", {}, { unit: "pcs", closing_qty: "500" }],
])("the chart of %s draws once it has a width", async (kind, rowFields, totals) => {
	const backend = createFakeBackend();
	backend.state.reports[kind] = createReport(kind, {
		items: [{ ...ROW, ...rowFields }],
		series: SERIES,
		totals,
	});
	await renderApp({ path: `analytics/${kind}`, backend });

	await fireEvent(await screen.findByTestId("chart"), "layout", {
		nativeEvent: { layout: { width: 320 } },
	});

	expect(await screen.findByLabelText("Chart of the figures listed below")).toBeOnTheScreen();
});

test("a link to an unknown report says so", async () => {
	await renderApp({ path: "analytics/weather" });

	expect(await screen.findByText("There is no such report")).toBeOnTheScreen();
});
