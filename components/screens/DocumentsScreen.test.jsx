import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createFakeBackend } from "../../dev/fakeBackend";
import { createItem } from "../../dev/fakeBackend/resources/catalog";
import { createDocument } from "../../dev/fakeBackend/resources/documents";
import { renderApp } from "../../test/renderApp";

const items = ["Halibut", "Lemons"].map((name) => createItem({ name, unit: "kg" }));

/** Returns a backend with Transfer No. 1 of halibut and Transfer No. 2 of lemons. */
function createBackend() {
	const backend = createFakeBackend();
	const documents = items.map(({ id }, index) =>
		createDocument({
			type: "transfer",
			number: String(index + 1),
			lines: [{ id: randomUUID(), item_id: id, qty: "1", factor: "1" }],
		}),
	);
	Object.assign(backend.state, { items, documents });
	// As in the API, a list has no lines.
	backend.handlers["GET /documents"] = () => ({
		items: documents.map(({ lines, ...summary }) => summary),
		next_cursor: null,
	});
	return backend;
}

async function renderCachedList() {
	const app = await renderApp({ backend: createBackend(), path: "documents" });
	const { requests, state } = app.backend;
	await screen.findByText(/No\.\s2/);
	await waitFor(() =>
		expect(requests.map(({ operation }) => operation)).toEqual(
			expect.arrayContaining(state.documents.map(({ id }) => `GET /documents/${id}`)),
		),
	);
	return app;
}

test("an offline search finds a document by an item's name", async () => {
	const { setOnline } = await renderCachedList();
	await setOnline(false);

	fireEvent.changeText(screen.getByLabelText("Number, supplier or item"), "lemon");

	await waitFor(() => expect(screen.queryByText(/No\.\s1/)).toBeNull());
	expect(screen.getByText(/No\.\s2/)).toBeOnTheScreen();
});

test("a cached draft opens after a restart while the server does not answer", async () => {
	const { backend, restartApp } = await renderCachedList();
	const neverAnswer = () => new Promise(() => {});
	for (const operation of Object.keys(backend.handlers)) backend.handlers[operation] = neverAnswer;
	await restartApp();

	fireEvent.press(await screen.findByRole("button", { name: /No\.\s2/ }));

	expect(await screen.findByText("Lemons")).toBeOnTheScreen();
});
