import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { createFakeBackend } from "../../dev/fakeBackend";
import { Problem } from "../../dev/fakeBackend/problem";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { createFakeCamera } from "../../test/fakes/camera";
import { createFakeSpeech } from "../../test/fakes/speech";
import { createLargeCatalog } from "../../test/largeCatalog";
import { renderApp } from "../../test/renderApp";

const [MILK, CREAM_20, CREAM_33] = createLargeCatalog(3).map((item, index) => ({
	...item,
	name: ["Milk", "Cream 20%", "Cream 33%"][index],
	unit: "l",
	packs: [],
}));
const BARCODE = "4600000000015";

async function renderCount(adapters) {
	const backend = createFakeBackend();
	backend.state.items = [MILK, CREAM_20, CREAM_33];
	const body = { id: randomUUID(), store_id: backend.state.stores[0].id };
	const count = backend.handlers["POST /stocktakes"]({ state: backend.state, body });
	const app = await renderApp({ backend, adapters, path: `stocktakes/${body.id}` });
	const press = async (name, role = "button") =>
		app.user.press(await screen.findByRole(role, { name }));
	await screen.findByRole("tab", { name: "Voice" });
	return {
		...app,
		press,
		say: (text) => act(async () => app.adapters.speech.say(text)),
		scan: (data) => act(async () => app.adapters.camera.scan(data)),
		expectEntries: (expected) =>
			waitFor(() =>
				expect(
					count.entries
						.filter(({ is_undone }) => !is_undone)
						.map(({ item_id, qty }) => [item_id, qty]),
				).toEqual(expected),
			),
	};
}

test("gives the recognizer the item names", async () => {
	const { press, adapters } = await renderCount();

	await press("Start listening");

	expect(adapters.speech.sessions[0].contextualStrings).toEqual(["Milk", "Cream 20%", "Cream 33%"]);
});

test("keeps an ambiguous phrase across a restart until its item is chosen", async () => {
	const { press, say, restartApp, expectEntries } = await renderCount();
	await press("Start listening");
	await say("cream two litres");
	await screen.findByText("Which item is this?");
	await restartApp();

	await press("Cream 33%");

	await expectEntries([[CREAM_33.id, "2"]]);
});

test("a spoken undo removes the last line", async () => {
	const { press, say, expectEntries } = await renderCount();
	await press("Start listening");
	await say("milk five cream 20% two");

	await say("undo");

	await expectEntries([[MILK.id, "5"]]);
});

test("a message stays above the voice panel", async () => {
	const { press, say, adapters } = await renderCount();
	await press("Start listening");
	const layout = { height: 210 };
	fireEvent(screen.getByRole("button", { name: "Stop listening" }), "layout", {
		nativeEvent: { layout },
	});

	await say("undo");

	expect(adapters.snackbar.show).toHaveBeenCalledWith(expect.objectContaining({ barHeight: 210 }));
});

test("a count that is started and deleted offline is never opened on the server", async () => {
	const backend = createFakeBackend();
	backend.state.items = [MILK];
	const { user, adapters, setOnline } = await renderApp({ backend, path: "stocktakes" });
	const press = async (name) => user.press(await screen.findByRole("button", { name }));
	const storeButton = await screen.findByText(backend.state.stores[0].name);
	await setOnline(false);
	await user.press(storeButton);
	await press("Start listening");
	await act(async () => adapters.speech.say("milk five"));
	await press("Back");
	await press(/^Delete the count/);
	await press("Delete");

	await setOnline(true);

	await waitFor(() => expect(useOutboxStore.getState().operations).toEqual([]));
	expect(backend.state.stocktakes).toEqual([]);
});

test("the keypad works while the microphone is denied", async () => {
	const { press, expectEntries } = await renderCount({
		speech: createFakeSpeech({ permission: "denied" }),
	});
	await screen.findByText("Microphone access is off");

	await press("List", "tab");
	for (const name of [/^Milk/, "3", "Times", "4", "Plus", "2", "Add"]) {
		await press(name);
	}

	await expectEntries([[MILK.id, "14"]]);
});

test("a denied camera offers the settings", async () => {
	const { press, adapters } = await renderCount({
		camera: createFakeCamera({ permission: "denied" }),
	});
	await press("Scanner", "tab");

	await press("Open settings");

	expect(adapters.systemSettings.open).toHaveBeenCalled();
});

test("voice turns on after the language is downloaded", async () => {
	const { press } = await renderCount({
		speech: createFakeSpeech({ availability: "language_not_installed" }),
	});

	await press("Download language");

	expect(await screen.findByRole("button", { name: "Start listening" })).toBeOnTheScreen();
});

async function scanAndLinkMilk({ press, scan }) {
	await press("Scanner", "tab");
	await screen.findByRole("button", { name: "Turn torch on" });
	await scan(BARCODE);
	await press(/^Milk/);
	await press("Link barcode");
}

test("changing the link of a scan asks to replace it and moves the entry", async () => {
	const app = await renderCount();
	await scanAndLinkMilk(app);

	await app.press(/Change link/);
	await app.press(/^Cream 20%/);
	await app.press("Replace link");

	await app.expectEntries([[CREAM_20.id, "1"]]);
	await waitFor(() =>
		expect(app.backend.state.barcodeLinks).toMatchObject([{ item_id: CREAM_20.id, replace: true }]),
	);
});

test("a queued link that a colleague made first asks to replace", async () => {
	const app = await renderCount();
	const saveLink = app.backend.handlers["PUT /barcode-links/:barcode"];
	app.backend.handlers["PUT /barcode-links/:barcode"] = (request) => {
		if (!request.body.replace) {
			throw new Problem(409, "barcode_linked", {
				item_id: CREAM_33.id,
				item_name: CREAM_33.name,
				pack_qty: "1",
				unit: "l",
			});
		}
		return saveLink(request);
	};
	await scanAndLinkMilk(app);

	await app.press(/was not accepted/);
	await app.press("Fix");
	await app.press("Replace link");

	await waitFor(() => expect(app.backend.state.barcodeLinks).toMatchObject([{ item_id: MILK.id }]));
});
