import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renderApp } from "../test/renderApp";

const IdleWebSocket = globalThis.WebSocket;
let sockets;

function changeAppState(state) {
	return act(async () =>
		AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
	);
}

function listOpenStates() {
	return sockets.map(({ isOpen }) => isOpen);
}

beforeEach(async () => {
	sockets = [];
	globalThis.WebSocket = class extends IdleWebSocket {
		constructor() {
			super();
			this.isOpen = true;
			sockets.push(this);
		}
		close() {
			this.isOpen = false;
		}
	};
	AppState.addEventListener.mockClear();
	await renderApp({ path: "settings" });
	await screen.findByText("Sign out");
});

test("the live socket closes in the background and a new one opens on return", async () => {
	await changeAppState("background");
	expect(listOpenStates()).toEqual([false]);

	await changeAppState("active");

	expect(listOpenStates()).toEqual([false, true]);
});

test("the live socket stays open under a system prompt", async () => {
	await changeAppState("inactive");

	expect(listOpenStates()).toEqual([true]);
});
