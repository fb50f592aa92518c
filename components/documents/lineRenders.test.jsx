import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createFakeBackend } from "../../dev/fakeBackend";
import { createItem } from "../../dev/fakeBackend/resources/catalog";
import { createDocument } from "../../dev/fakeBackend/resources/documents";
import { createPhotoBill } from "../../dev/fakeBackend/resources/receiving";
import { renderApp } from "../../test/renderApp";
import LineRow from "./LineRow";

jest.mock("./LineRow", () => ({
	__esModule: true,
	default: jest.fn(jest.requireActual("./LineRow").default),
}));

const items = ["Milk", "Butter", "Rice"].map((name) => createItem({ name, unit: "kg" }));
const [milk, butter, rice] = items;

function createLine(item, fields) {
	return { id: randomUUID(), item_id: item.id, qty: "2", factor: "1", price: "90", ...fields };
}

async function pressButton(name) {
	fireEvent.press(await screen.findByRole("button", { name }));
}

function listRenderedItemNames() {
	return [...new Set(LineRow.mock.calls.map(([{ item }]) => item.name))];
}

test("adding a line to a draft renders no other row", async () => {
	const backend = createFakeBackend();
	const draft = createDocument({ type: "receipt", lines: [createLine(milk), createLine(butter)] });
	Object.assign(backend.state, { items, documents: [draft] });
	await renderApp({ backend, path: `drafts/${draft.id}` });
	await screen.findByText(butter.name);
	LineRow.mockClear();

	await pressButton("Add item");
	await pressButton(/Rice/);
	fireEvent.changeText(await screen.findByLabelText("Quantity"), "5");
	await pressButton("Add");
	await waitFor(() => expect(backend.state.documents[0].lines).toHaveLength(3));
	await screen.findByText("Draft saved");

	expect(listRenderedItemNames()).toEqual([rice.name]);
});

test("matching a line of a bill renders no other row", async () => {
	const backend = createFakeBackend();
	const unmapped = { item_id: null, factor: null, unit: "kg", suggested_item_ids: [rice.id] };
	const bill = createPhotoBill({
		lines: [createLine(milk), createLine(butter), createLine(rice, unmapped)],
	});
	Object.assign(backend.state, { items, photoBills: [bill] });
	await renderApp({ backend, path: `photo-bills/${bill.id}` });
	await screen.findByText(butter.name);
	await screen.findByRole("button", { name: rice.name });
	LineRow.mockClear();

	await pressButton(rice.name);
	await screen.findByText("Every line is verified");

	expect(listRenderedItemNames()).toEqual([rice.name]);
});
