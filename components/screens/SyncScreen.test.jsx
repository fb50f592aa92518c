import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFakeBackend } from "../../dev/fakeBackend";
import { Problem } from "../../dev/fakeBackend/problem";
import { createDocument } from "../../dev/fakeBackend/resources/documents";
import { signIn } from "../../services/sessionService";
import { renderApp } from "../../test/renderApp";

async function pressButton(name) {
	fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
}

/** Edits a draft's comment while the backend refuses saves with `problem`. */
async function renderRefusedEdit(problem) {
	const backend = createFakeBackend();
	const { handlers, state } = backend;
	state.documents = [createDocument({ type: "transfer" })];
	backend.handlers = { ...handlers, "PUT /documents/:id": () => Promise.reject(problem) };
	const app = await renderApp({ backend, path: `drafts/${state.documents[0].id}` });
	await pressButton("Time and comment");
	fireEvent.changeText(screen.getByLabelText("Comment"), "For the banquet");
	return { ...app, acceptSaves: () => (backend.handlers = handlers) };
}

test("Retry sends a refused edit again", async () => {
	const { backend, acceptSaves } = await renderRefusedEdit(new Problem(422, "unknown_store"));
	await pressButton(/Your changes were not accepted/);
	acceptSaves();

	await pressButton("Retry");

	await screen.findByText("Everything is sent");
	expect(backend.state.documents[0].comment).toBe("For the banquet");
});

test("Discard drops a refused edit after a confirmation", async () => {
	const { backend } = await renderRefusedEdit(new Problem(422, "unknown_store"));
	await pressButton(/Your changes were not accepted/);

	await pressButton("Discard");
	await screen.findByText("Discard this change?");
	await pressButton("Discard");

	await screen.findByText("Everything is sent");
	expect(backend.state.documents[0].comment).toBe("");
});

test("sign-out warns of unsent work, which is sent after the next sign-in", async () => {
	const { backend, acceptSaves } = await renderRefusedEdit(new Problem(503, "unavailable"));
	const { state } = backend;
	await screen.findByText("Saved on this phone");
	await pressButton("Back");
	fireEvent.press(await screen.findByRole("tab", { name: "Settings" }));

	await pressButton("Sign out");
	await screen.findByText("1 change is not sent yet");
	await pressButton("Sign out");
	await screen.findByRole("button", { name: "Sign in" });
	acceptSaves();
	await act(() => signIn({ email: state.profile.employee.email, password: state.password }));

	await waitFor(() => expect(state.documents[0].comment).toBe("For the banquet"));
});

test("sign-out does not warn when everything is sent", async () => {
	await renderApp({ path: "settings" });

	await pressButton("Sign out");

	await screen.findByText("Sign out?");
	expect(screen.queryByText(/not sent yet/)).toBeNull();
});

test("an expired session asks for sign-in and keeps the outbox", async () => {
	const { backend, acceptSaves } = await renderRefusedEdit(new Problem(401, "session_expired"));
	const { state } = backend;
	await screen.findByRole("button", { name: "Sign in" });
	acceptSaves();

	await act(() => signIn({ email: state.profile.employee.email, password: state.password }));

	await waitFor(() => expect(state.documents[0].comment).toBe("For the banquet"));
});
