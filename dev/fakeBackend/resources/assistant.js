import { randomUUID } from "node:crypto";

function createMessage(fields) {
	return {
		id: randomUUID(),
		question_id: null,
		is_pending: false,
		attachments: [],
		action: null,
		details: {},
		created_at: new Date().toISOString(),
		...fields,
	};
}

/** `assistantAnswer` has the fields of the answer to any message. */
export function createState() {
	return { assistantMessages: [], assistantAnswer: { text: "There is 5 kg in stock." } };
}

export const handlers = {
	"GET /assistant/messages": ({ state }) => ({ items: state.assistantMessages, next_cursor: null }),
	"POST /assistant/messages"({ state, body: { id, text } }) {
		const answer = createMessage({ role: "assistant", question_id: id, ...state.assistantAnswer });
		state.assistantMessages.unshift(answer, createMessage({ id, role: "user", text }));
		return answer;
	},
	"PUT /attachments/:id": ({ path, query, body }) => ({
		...query,
		id: path.id,
		content_type: "application/octet-stream",
		size: body.byteLength,
		created_at: new Date().toISOString(),
	}),
};
