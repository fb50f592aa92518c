import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { Linking } from "react-native";
import App from "../app/App";
import { createFakeBackend } from "../dev/fakeBackend";
import { restoreSession, signIn } from "../services/sessionService";
import { useSessionStore } from "../src/stores/useSessionStore";
import { createFakeAdapters } from "./fakes/adapters";

/** A browser shows a string outside Text, but on a phone it is an error. */
function checkTextNodes(nodes, parentType) {
	for (const node of nodes) {
		if (typeof node === "string") throw new Error(`text "${node}" is a child of ${parentType}`);
		if (node?.children && !/Text|TSpan/.test(node.type)) checkTextNodes(node.children, node.type);
	}
}

async function startApp(adapters) {
	const onReady = jest.fn();
	useSessionStore.setState(useSessionStore.getInitialState());
	let tree;
	tree = render(
		<Profiler id="app" onRender={() => checkTextNodes([tree?.toJSON()].flat(), "the root")}>
			<App adapters={adapters} onReady={onReady} />
		</Profiler>,
	);
	await waitFor(() => expect(onReady).toHaveBeenCalled());
}

/**
 * Starts the whole app on a fake `backend`, at the deep link `path`. `employee` and `adapters`
 * override fields of the signed-in manager and of the fake adapters.
 */
export async function renderApp({
	backend = createFakeBackend(),
	path = "",
	employee,
	isSignedIn = true,
	adapters: adapterOverrides,
} = {}) {
	const adapters = { ...createFakeAdapters(backend), ...adapterOverrides };
	const { profile, password } = backend.state;
	Object.assign(profile.employee, employee);
	jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`zapas://${path}`);
	if (isSignedIn) {
		await restoreSession(adapters);
		await signIn({ email: profile.employee.email, password });
	}
	await startApp(adapters);

	return {
		backend,
		adapters,
		user: userEvent.setup(),
		setOnline: (isOnline) => act(async () => adapters.network.setOnline(isOnline)),
		/** Starts the app again with what it has stored. */
		async restartApp() {
			screen.unmount();
			await startApp(adapters);
		},
	};
}
