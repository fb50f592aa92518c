import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { invalidateResources } from "../services/cache/queryClient";
import { createUploadOptions } from "../services/httpService";
import {
	listAssistantMessages,
	sendAssistantMessage,
	uploadAttachment,
} from "../src/api/generated";
import { useAdapters } from "../src/config/adapters";
import { useOnlineAction } from "./useOnlineAction";

const QUERY_KEY = ["assistant"];
const PAGE_SIZE = 40;
const PENDING_POLL_INTERVAL_MS = 2000;

function listMessages(data) {
	return data?.pages.flatMap((page) => page.items) ?? [];
}

function useHistory() {
	return useInfiniteQuery({
		queryKey: QUERY_KEY,
		queryFn: async ({ pageParam, signal }) => {
			const query = { cursor: pageParam ?? undefined, limit: PAGE_SIZE };
			return (await listAssistantMessages({ query, signal })).data;
		},
		initialPageParam: null,
		getNextPageParam: (page) => page.next_cursor,
		refetchInterval: ({ state }) =>
			listMessages(state.data).some((message) => message.is_pending) && PENDING_POLL_INTERVAL_MS,
	});
}

function toUserMessage({ id, text, files }) {
	return { id, role: "user", text, attachments: files.map((file) => file.name) };
}

/** Puts an exchange at the top of the cached history, unless a refetch has brought it already. */
function cacheExchange(queryClient, outgoing, answer) {
	queryClient.setQueryData(QUERY_KEY, (data) => {
		if (listMessages(data).some(({ id }) => id === answer.id)) return data;
		const [firstPage = { items: [], next_cursor: null }, ...otherPages] = data?.pages ?? [];
		const items = [answer, toUserMessage(outgoing), ...firstPage.items];
		return {
			pages: [{ ...firstPage, items }, ...otherPages],
			pageParams: data?.pageParams ?? [null],
		};
	});
}

/**
 * The conversation. `messages` are latest first and start with the unsent ones, which have
 * `outgoing`: `{ error, progress }`. A message keeps its ids, so `retry` cannot create a second draft.
 */
export function useAssistantChat() {
	const query = useHistory();
	const queryClient = useQueryClient();
	const adapters = useAdapters();
	const { language } = useTranslation().i18n;
	const [unsent, setUnsent] = useState([]);

	const discard = (id) => setUnsent((list) => list.filter((outgoing) => outgoing.id !== id));
	const update = (id, fields) =>
		setUnsent((list) => list.map((other) => (other.id === id ? { ...other, ...fields } : other)));

	async function deliver({ id, text, files }) {
		for (const [index, file] of files.entries()) {
			await uploadAttachment({
				path: { id: file.id },
				query: { section: "assistant", file_name: file.name },
				...(await createUploadOptions(adapters.files, file)),
				onUploadProgress: ({ progress = 0 }) =>
					update(id, { progress: (index + progress) / files.length }),
			});
		}
		const attachment_ids = files.map((file) => file.id);
		return (await sendAssistantMessage({ body: { id, text, attachment_ids, language } })).data;
	}

	const delivery = useOnlineAction(deliver, {
		onSuccess(answer, outgoing) {
			cacheExchange(queryClient, outgoing, answer);
			discard(outgoing.id);
			if (answer.action && answer.action.type !== "open_report") {
				invalidateResources(queryClient, ["documents", "recipes"]);
			}
		},
		onError: (error, { id }) => update(id, { error }),
	});

	function start(outgoing) {
		discard(outgoing.id);
		setUnsent((list) => [{ ...outgoing, error: null, progress: 0 }, ...list]);
		delivery.mutate(outgoing);
	}

	const history = listMessages(query.data);
	const unsentMessages = unsent
		.filter((outgoing) => !history.some(({ id }) => id === outgoing.id))
		.map((outgoing) => ({ ...toUserMessage(outgoing), outgoing }));
	return {
		query,
		messages: [...unsentMessages, ...history],
		isSending: delivery.isPending,
		send: (text, files = []) =>
			start({
				id: randomUUID(),
				text,
				files: files.map((file) => ({ ...file, id: randomUUID() })),
			}),
		retry: start,
		discard,
	};
}
