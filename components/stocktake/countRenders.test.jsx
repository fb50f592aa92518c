import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { createFakeBackend } from "../../dev/fakeBackend";
import { createLargeCatalog } from "../../test/largeCatalog";
import { renderApp } from "../../test/renderApp";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

jest.mock("../ui/Row", () => {
	const actual = jest.requireActual("../ui/Row");
	return { ...actual, Row: jest.fn(actual.Row) };
});
jest.mock("../ui/Touchable", () => ({
	Touchable: jest.fn(jest.requireActual("../ui/Touchable").Touchable),
}));

const NAMES = ["Milk", "Butter", "Flour", "Sugar", "Rice"];

/** Dictates a fifth line and waits until it is sent. The mocks then hold only its renders. */
async function addFifthLine() {
	const backend = createFakeBackend();
	backend.state.items = createLargeCatalog(NAMES.length).map((item, index) => ({
		...item,
		name: NAMES[index],
		unit: "kg",
		packs: [],
	}));
	const body = { id: randomUUID(), store_id: backend.state.stores[0].id };
	const count = backend.handlers["POST /stocktakes"]({ state: backend.state, body });
	const { user, adapters } = await renderApp({ backend, path: `stocktakes/${body.id}` });
	await screen.findByRole("tab", { name: "Voice" });
	await user.press(await screen.findByRole("button", { name: "Start listening" }));
	await act(async () => adapters.speech.say("milk one butter two flour three sugar four"));
	await waitFor(() => expect(count.entries).toHaveLength(4));
	await screen.findByText("Sugar");
	Row.mockClear();
	Touchable.mockClear();

	await act(async () => adapters.speech.say("rice five"));
	await waitFor(() => expect(count.entries).toHaveLength(5));
}

test("a new line renders only its row and the row that loses Undo", async () => {
	await addFifthLine();

	const renderedTitles = Row.mock.calls.map(([{ title }]) => title);
	expect(NAMES.filter((name) => renderedTitles.includes(name))).toEqual(["Sugar", "Rice"]);
});

test("a new line renders none of the screen's controls", async () => {
	await addFifthLine();

	const renderedLabels = Touchable.mock.calls.map(([props]) => props["aria-label"]);
	const controlLabels = ["Back", "Finish", "Voice", "Stop listening", "Undo last entry"];
	expect(controlLabels.filter((label) => renderedLabels.includes(label))).toEqual([
		"Undo last entry",
	]);
});
