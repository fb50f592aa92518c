import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeBackend } from "../../dev/fakeBackend";
import { Problem } from "../../dev/fakeBackend/problem";
import { renderApp } from "../../test/renderApp";

const SEND_OPERATION = "POST /assistant/messages";
const QUESTION = "How much milk is left?";
const ANSWER = "There is 5 kg in stock.";
const PRICE_LIST = { uri: "file:///prices.csv", name: "prices.csv", type: "text/csv", size: 90 };

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const typeMessage = async (text) =>
	fireEvent.changeText(await screen.findByLabelText("Message"), text);
const listSentMessages = ({ requests }) =>
	requests.filter(({ operation }) => operation === SEND_OPERATION).map(({ body }) => body);

async function attachFile(adapters, file) {
	adapters.files.pick.mockResolvedValue([file]);
	await pressButton("Attach a file");
	await pressButton("PDF or spreadsheet");
}

/** Sends QUESTION and fails its response. With `isStored`, the backend has stored the message. */
async function renderFailedMessage({ isStored = false } = {}) {
	const app = await renderApp({ path: "assistant" });
	const { handlers } = app.backend;
	const storeMessage = handlers[SEND_OPERATION];
	handlers[SEND_OPERATION] = (request) => {
		handlers[SEND_OPERATION] = storeMessage;
		if (isStored) storeMessage(request);
		throw new Problem(503, "unavailable");
	};
	await screen.findByText("Ask in your own words");
	await typeMessage(QUESTION);
	await pressButton("Send");
	await screen.findByRole("button", { name: "Retry" });
	return app;
}

test("sending shows the answer and empties the field", async () => {
	await renderApp({ path: "assistant" });
	await typeMessage(QUESTION);

	await pressButton("Send");

	expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
	expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a choice of the latest answer is sent as a message", async () => {
	const backend = createFakeBackend();
	backend.state.assistantAnswer.details = { choices: ["Cream 33%"] };
	await renderApp({ path: "assistant", backend });
	await pressButton("What is in stock?");

	await pressButton("Cream 33%");

	await waitFor(() => expect(listSentMessages(backend)[1]).toMatchObject({ text: "Cream 33%" }));
});

test("Send is disabled offline", async () => {
	const { setOnline } = await renderApp({ path: "assistant" });
	await typeMessage(QUESTION);

	await setOnline(false);

	expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("typed text and an attached file survive a restart", async () => {
	const { adapters, restartApp } = await renderApp({ path: "assistant" });
	await typeMessage(QUESTION);
	await attachFile(adapters, PRICE_LIST);
	await screen.findByText(PRICE_LIST.name);

	await restartApp();

	expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
	expect(screen.getByText(PRICE_LIST.name)).toBeOnTheScreen();
});

test("an unsent message is retried with the same id after a restart", async () => {
	const { backend, restartApp } = await renderFailedMessage();
	await restartApp();
	await screen.findByText("Not sent");

	await pressButton("Retry");

	expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
	const [firstAttempt, secondAttempt] = listSentMessages(backend);
	expect(secondAttempt).toEqual(firstAttempt);
});

test("a message whose response was lost appears once after a restart", async () => {
	const { restartApp } = await renderFailedMessage({ isStored: true });

	await restartApp();

	expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
	expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test("Delete removes an unsent message", async () => {
	await renderFailedMessage();

	await pressButton("Delete");

	expect(screen.queryByText(QUESTION)).toBeNull();
});

test("the stored copy of a file is removed once its message is sent", async () => {
	const { adapters } = await renderApp({ path: "assistant" });
	await attachFile(adapters, PRICE_LIST);

	await pressButton("Send");

	await screen.findByText(ANSWER);
	expect(adapters.files.remove.mock.calls).toMatchObject([[PRICE_LIST]]);
});

test("a file above the upload limit is refused when it is attached", async () => {
	const { adapters } = await renderApp({ path: "assistant" });

	await attachFile(adapters, { ...PRICE_LIST, size: 26 * 1024 * 1024 });

	await waitFor(() =>
		expect(adapters.snackbar.show).toHaveBeenCalledWith({
			text: "This file is larger than 25 MB.",
		}),
	);
});
