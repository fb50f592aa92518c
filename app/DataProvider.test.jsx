import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFakeBackend } from "../dev/fakeBackend";
import { Problem } from "../dev/fakeBackend/problem";
import { createDocument } from "../dev/fakeBackend/resources/documents";
import { signIn } from "../services/sessionService";
import { renderApp } from "../test/renderApp";

test("an expired session asks for sign-in and keeps the outbox", async () => {
	const backend = createFakeBackend();
	const { handlers, state } = backend;
	state.documents = [createDocument({ type: "transfer" })];
	await renderApp({ backend, path: `drafts/${state.documents[0].id}` });
	fireEvent.press(await screen.findByRole("button", { name: "Time and comment" }));
	backend.handlers = {
		...handlers,
		"PUT /documents/:id": () => Promise.reject(new Problem(401, "session_expired")),
	};
	fireEvent.changeText(screen.getByLabelText("Comment"), "For the banquet");
	await screen.findByRole("button", { name: "Sign in" });
	backend.handlers = handlers;

	await act(() => signIn({ email: state.profile.employee.email, password: state.password }));

	await waitFor(() => expect(state.documents[0].comment).toBe("For the banquet"));
});
