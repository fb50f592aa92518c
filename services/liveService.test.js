import { connectLiveUpdates } from "./liveService";

let sockets;

class FakeWebSocket {
	sentMessages = [];
	constructor(url) {
		this.url = url;
		sockets.push(this);
	}
	send(text) {
		this.sentMessages.push(JSON.parse(text));
	}
	close() {}
	receive(message) {
		this.onmessage({ data: JSON.stringify(message) });
	}
}

beforeEach(() => {
	sockets = [];
	global.WebSocket = FakeWebSocket;
	jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function connect() {
	const callbacks = { onChange: jest.fn(), onReady: jest.fn(), onRejected: jest.fn() };
	const url = "ws://127.0.0.1/v1/live";
	const disconnect = connectLiveUpdates({ url, getToken: () => "secret", ...callbacks });
	return { ...callbacks, disconnect };
}

test("the token is the first message and is not in the URL", () => {
	connect();

	sockets[0].onopen();

	expect(sockets[0]).toMatchObject({
		url: "ws://127.0.0.1/v1/live",
		sentMessages: [{ token: "secret" }],
	});
});

test("a burst of events causes one refetch", () => {
	const { onChange } = connect();

	for (const resource of ["documents", "stock", "documents"]) {
		sockets[0].receive({ type: "changed", resource });
	}
	jest.advanceTimersByTime(1000);

	expect(onChange.mock.calls).toEqual([[["documents", "stock"]]]);
});

test("the delay before reconnecting grows with each failure", () => {
	connect();
	const delays = [];

	for (let index = 0; index < 5; index++) {
		const closedAt = Date.now();
		sockets[index].onclose({ code: 1006 });
		jest.advanceTimersToNextTimer();
		delays.push(Date.now() - closedAt);
	}

	expect(delays[0]).toBeLessThanOrEqual(1000);
	expect(delays[4]).toBeGreaterThanOrEqual(8000);
});

test("a silent socket is replaced, and the gap is reported", () => {
	const { onReady } = connect();
	sockets[0].receive({ type: "ready" });

	jest.advanceTimersByTime(61_000);
	sockets[1].receive({ type: "ready" });

	expect(onReady).toHaveBeenCalledTimes(2);
});

test("nothing reconnects after disconnect", () => {
	const { disconnect } = connect();
	sockets[0].onclose({ code: 1006 });

	disconnect();
	jest.advanceTimersByTime(120_000);

	expect(sockets).toHaveLength(1);
});
