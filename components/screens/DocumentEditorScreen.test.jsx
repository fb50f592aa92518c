import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { createFakeBackend } from "../../dev/fakeBackend";
import { Problem } from "../../dev/fakeBackend/problem";
import { createItem, createSupplier } from "../../dev/fakeBackend/resources/catalog";
import { createDocument } from "../../dev/fakeBackend/resources/documents";
import { renderApp } from "../../test/renderApp";

const POST = "POST /documents/:id/post";
const cream = createItem({ name: "Cream 33%", unit: "l" });
const farm = createSupplier({ name: "Farm <North>" });

async function renderReceipt({ line, postHandler, employee, ...fields } = {}) {
	const backend = createFakeBackend();
	const document = createDocument({
		type: "receipt",
		supplier_id: farm.id,
		store_to_id: backend.state.stores[0].id,
		lines: [{ id: randomUUID(), item_id: cream.id, qty: "24", factor: "1", price: "250", ...line }],
		...fields,
	});
	Object.assign(backend.state, { items: [cream], suppliers: [farm], documents: [document] });
	const acceptPost = backend.handlers[POST];
	backend.handlers[POST] = (request) => postHandler?.(request) ?? acceptPost(request);
	const app = await renderApp({ backend, employee, path: `drafts/${document.id}` });
	await screen.findByText(farm.name);
	return app;
}

async function pressButton(name) {
	fireEvent.press(await screen.findByRole("button", { name }));
}

function listPosts(backend) {
	return backend.requests
		.filter(({ operation }) => operation.endsWith("/post"))
		.map(({ body }) => body);
}

function refuseUnless(field, code, params) {
	return ({ body }) => {
		if (!body[field]) throw new Problem(409, code, params);
	};
}

function refuseNegativeStock(canConfirm) {
	const deficit = {
		store_name: "Kitchen",
		item_name: cream.name,
		unit: "l",
		deficit_qty: "1.5",
		store_id: "s",
		item_id: cream.id,
	};
	return refuseUnless("confirm_negative_stock", "negative_stock", {
		can_confirm: canConfirm,
		deficits: [deficit],
	});
}

test("Post sends a line mapped a moment ago first, and then that version", async () => {
	const line = {
		item_id: null,
		factor: null,
		raw_text: "Сливки пит.",
		unit: "кор",
		suggested_item_ids: [cream.id],
	};
	const { backend } = await renderReceipt({ line });

	await pressButton(cream.name);
	fireEvent.changeText(await screen.findByLabelText("How much is in 1 кор?"), "11,4");
	await pressButton("Save");
	await screen.findByText(/273\.6\sL/);
	await pressButton("Post");

	await screen.findByText("Posted");
	expect(backend.state.documents[0].lines).toMatchObject([{ item_id: cream.id, factor: "11.4" }]);
	expect(listPosts(backend)).toMatchObject([{ version: backend.state.documents[0].version - 1 }]);
});

test("a manager confirms negative stock", async () => {
	const { backend } = await renderReceipt({ postHandler: refuseNegativeStock(true) });

	await pressButton("Post");
	await pressButton("Post anyway");

	await screen.findByText("Posted");
	expect(listPosts(backend)[1]).toMatchObject({ confirm_negative_stock: true });
});

test("a merchandiser sees the deficit and cannot confirm it", async () => {
	await renderReceipt({
		postHandler: refuseNegativeStock(false),
		employee: { role: "merchandiser" },
	});

	await pressButton("Post");

	expect(await screen.findByText(/1\.5\sL short/)).toBeOnTheScreen();
	expect(screen.queryByText("Post anyway")).toBeNull();
});

test("Post asks whether the goods moved before the count", async () => {
	const params = { counted_at: "2027-01-11T07:00:00Z", item_names: [cream.name] };
	const { backend } = await renderReceipt({
		postHandler: refuseUnless("count_order", "count_order_required", params),
	});

	await pressButton("Post");
	await pressButton(/Before the count/);

	await screen.findByText("Posted");
	expect(listPosts(backend)[1]).toMatchObject({ count_order: "before" });
});

test("a Post with an unknown outcome is retried under the same operation id", async () => {
	const { backend } = await renderReceipt();
	const { handlers } = backend;
	const dropRequest = () => Promise.reject(new Error("connection lost"));
	backend.handlers = { ...handlers, [POST]: dropRequest, "GET /documents/:id": dropRequest };
	await pressButton("Post");
	await screen.findByText("No answer from the server");
	backend.handlers = handlers;

	await pressButton("Retry");

	await screen.findByText("Posted");
	const [first, second] = listPosts(backend);
	expect(second).toEqual(first);
});

test("a Post that awaits the inventory system locks the draft", async () => {
	const postHandler = ({ state }) =>
		Object.assign(state.documents[0], { posting_status: "pending", version: 2 });
	await renderReceipt({ postHandler });

	await pressButton("Post");

	expect(await screen.findByText(/The state changes when iiko confirms/)).toBeOnTheScreen();
	expect(screen.queryByText("Post")).toBeNull();
});

test("a short delivery is shared as a claim", async () => {
	const { adapters } = await renderReceipt({
		line: { accepted_qty: "22.6", shortage_reason: "Damaged" },
	});

	await pressButton(/Claim on the supplier/);

	await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
	const [{ html }] = adapters.printer.createPdf.mock.lastCall;
	expect(html).toMatch(/Farm &lt;North&gt;.*Damaged.*1\.4\sL.*350\.00/s);
});

test("an edit of a document that was posted meanwhile is offered as a new draft", async () => {
	const { backend, setOnline } = await renderReceipt();
	const [posted] = backend.state.documents;
	await setOnline(false);
	await pressButton(/Cream 33%/);
	fireEvent.changeText(screen.getByLabelText("Quantity"), "7");
	await pressButton("Save");
	await screen.findByText("Saved on this phone");
	Object.assign(posted, { state: "posted", version: 2 });
	backend.handlers = {
		[`PUT /documents/${posted.id}`]: () =>
			Promise.reject(new Problem(409, "invalid_document_state")),
		...backend.handlers,
	};
	await setOnline(true);

	await pressButton(/Your changes were not accepted/);
	await pressButton("Fix");
	await pressButton("Save mine as a new draft");

	await waitFor(() =>
		expect(backend.state.documents).toMatchObject([
			{ state: "draft", lines: [{ qty: "7" }] },
			{ state: "posted" },
		]),
	);
});
