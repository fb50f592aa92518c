import { createFakeSpeech } from "../test/fakes/speech";
import { startListening } from "./listeningService";

async function listen() {
	const speech = createFakeSpeech();
	const handlers = { onInterim() {}, onPhrase: jest.fn(), onStop: jest.fn() };
	const listening = startListening(speech, { getOptions: () => ({}), ...handlers });
	await jest.advanceTimersByTimeAsync(0);
	return { speech, listening, ...handlers };
}

beforeEach(() => jest.useFakeTimers());

test("ends a phrase at a pause when the recognizer gives no final result", async () => {
	const { speech, onPhrase } = await listen();

	speech.say("milk ten", { isFinal: false });
	await jest.advanceTimersByTimeAsync(2000);

	expect(onPhrase.mock.calls).toEqual([["milk ten"]]);
});

test("keeps listening after a pause", async () => {
	const { speech, onPhrase } = await listen();
	speech.say("milk ten", { isFinal: false });
	await jest.advanceTimersByTimeAsync(2000);

	speech.say("eggs five");

	expect(onPhrase).toHaveBeenLastCalledWith("eggs five");
});

test("delivers unfinished speech and stops when the recognizer fails", async () => {
	const { speech, onPhrase, onStop } = await listen();

	speech.say("milk ten", { isFinal: false });
	speech.fail("failed");

	expect(onPhrase).toHaveBeenCalledWith("milk ten");
	expect(onStop).toHaveBeenCalledWith("failed");
	expect(speech.sessions).toHaveLength(1);
});
