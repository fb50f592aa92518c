import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { createFakeBackend } from "../../dev/fakeBackend";
import { Problem } from "../../dev/fakeBackend/problem";
import { createItem } from "../../dev/fakeBackend/resources/catalog";
import { createPhotoBill } from "../../dev/fakeBackend/resources/receiving";
import { renderApp } from "../../test/renderApp";

const cream = createItem({ name: "Cream 33%", unit: "l" });
const PDF = { uri: "file:///bill.pdf", name: "bill.pdf", size: 1024 };
const OVERSIZED_PDF = { ...PDF, size: 26 * 1024 * 1024 };

function renderBill(fields) {
	const backend = createFakeBackend();
	const bill = createPhotoBill(fields);
	Object.assign(backend.state, { items: [cream], photoBills: [bill] });
	return renderApp({ backend, path: `photo-bills/${bill.id}` });
}

function createUnprovenLine(fields) {
	const figures = { qty: "12", factor: "1", amount: "4680", confidence: 0.6, is_verified: false };
	return { id: randomUUID(), item_id: cream.id, raw_text: "Сливки", ...figures, ...fields };
}

function acceptUpload({ path, query }) {
	const created_at = new Date().toISOString();
	return { ...path, ...query, content_type: "application/pdf", size: PDF.size, created_at };
}

async function pressButton(name) {
	fireEvent.press(await screen.findByRole("button", { name }));
}

test("a calculated quantity is marked until the user accepts it, which saves the draft", async () => {
	const line = createUnprovenLine();
	const readings = [
		{ line_id: line.id, has_arithmetic_error: false, derived_fields: ["qty"], repaired_fields: [] },
	];
	const { backend } = await renderBill({ lines: [line], readings });
	expect(await screen.findByText("Quantity calculated, not read")).toBeOnTheScreen();

	await pressButton("Matches the paper");

	expect(await screen.findByText("Every line is verified")).toBeOnTheScreen();
	await waitFor(() => expect(backend.state.documents).toHaveLength(1), { timeout: 5000 });
});

test("a line without a quantity can only be corrected", async () => {
	await renderBill({ lines: [createUnprovenLine({ qty: "0" })] });

	expect(await screen.findByText("Quantity or amount not read")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Matches the paper" })).toBeNull();
});

test("a missing program is named, with Retry instead of Retake", async () => {
	const params = { program: "tesseract", package: "tesseract-ocr" };

	await renderBill({ status: "failed", error: { code: "recognition_program_missing", params } });

	expect(await screen.findByText(/install the package tesseract-ocr/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a denied camera is explained, with a way to the settings", async () => {
	const { adapters, user } = await renderApp({ path: "photo-bills" });
	await screen.findByText("Photograph a paper waybill");
	adapters.photos.take.mockRejectedValue({ code: "permission_denied" });

	await user.press(screen.getByRole("button", { name: "Take a photo" }));
	await pressButton("Open settings");

	expect(adapters.systemSettings.open).toHaveBeenCalled();
});

test("a file above 25 MB is refused before it is queued", async () => {
	const { adapters } = await renderApp({ path: "photo-bills" });
	await screen.findByText("Photograph a paper waybill");
	adapters.files.pick.mockResolvedValue([OVERSIZED_PDF]);

	await pressButton("PDF file");

	const message = { text: "This file is larger than 25 MB." };
	await waitFor(() => expect(adapters.snackbar.show).toHaveBeenCalledWith(message));
	expect(adapters.files.persist).not.toHaveBeenCalled();
});

test("a refused added page can be dropped, which returns to the review", async () => {
	const { backend, adapters } = await renderBill({ lines: [createUnprovenLine()] });
	backend.handlers["PUT /attachments/:id"] = acceptUpload;
	backend.handlers["PUT /photo-bills/:id"] = () =>
		Promise.reject(new Problem(413, "file_too_large"));
	adapters.files.pick.mockResolvedValue([PDF]);
	await pressButton(/A page may be missing/);
	await pressButton("PDF file");
	await screen.findByText("The file was not accepted");

	await pressButton("Keep the earlier pages");

	expect(await screen.findByText("Review bill")).toBeOnTheScreen();
});

test("a queued photo stays when its replacement is above the size limit", async () => {
	const { adapters, setOnline } = await renderApp({ path: "photo-bills" });
	await screen.findByText("Photograph a paper waybill");
	await setOnline(false);
	adapters.files.pick.mockResolvedValueOnce([PDF]).mockResolvedValueOnce([OVERSIZED_PDF]);
	await pressButton("PDF file");
	await pressButton("More actions");

	await pressButton("Retake");
	await pressButton("PDF file");

	await waitFor(() => expect(adapters.snackbar.show).toHaveBeenCalled());
	expect(adapters.files.remove).not.toHaveBeenCalled();
});
