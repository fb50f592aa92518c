import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { invalidateResources } from "../services/cache/queryClient";
import { persistUploads, uploadFile } from "../services/uploadService";
import { listAssistantMessages, sendAssistantMessage } from "../src/api/generated";
import { useAdapters } from "../src/config/adapters";
import { EMPTY_INPUT, useAssistantChatStore } from "./useAssistantChatStore";
import { useOnlineAction } from "./useOnlineAction";
import { listRecords, usePagedList } from "./usePagedList";

const QUERY_KEY = ["assistant"];
const PAGE_SIZE = 40;
const PENDING_POLL_INTERVAL_MS = 2000;

const excludeId = (records, id) => records.filter((record) => record.id !== id);

function useHistory() {
	return usePagedList({
		queryKey: QUERY_KEY,
		fetchPage: (cursor) => listAssistantMessages({ query: { cursor, limit: PAGE_SIZE } }),
		refetchInterval: ({ state }) =>
			listRecords(state.data).some((message) => message.is_pending) && PENDING_POLL_INTERVAL_MS,
	});
}

function toUserMessage({ id, text, files }) {
	return { id, role: "user", text, attachments: files.map((file) => file.name) };
}

/** Puts an exchange at the top of the cached history, unless a refetch has brought it already. */
function cacheExchange(queryClient, unsentMessage, answer) {
	queryClient.setQueryData(QUERY_KEY, (data) => {
		if (listRecords(data).some(({ id }) => id === answer.id)) return data;
		const [firstPage = { items: [], next_cursor: null }, ...otherPages] = data?.pages ?? [];
		const items = [answer, toUserMessage(unsentMessage), ...firstPage.items];
		return {
			pages: [{ ...firstPage, items }, ...otherPages],
			pageParams: data?.pageParams ?? [null],
		};
	});
}

/** `deliveries` has, by message id, `{ progress }` during an attempt and `{ error }` after a failure. */
function useDeliveries() {
	const queryClient = useQueryClient();
	const adapters = useAdapters();
	const { language } = useTranslation().i18n;
	const [deliveries, setDeliveries] = useState({});
	const setDelivery = (id, delivery) => setDeliveries((others) => ({ ...others, [id]: delivery }));

	async function uploadAndSend({ id, text, files }) {
		for (const [index, file] of files.entries()) {
			await uploadFile(adapters.files, {
				id: file.id,
				section: "assistant",
				file,
				onUploadProgress: ({ progress = 0 }) =>
					setDelivery(id, { progress: (index + progress) / files.length }),
			});
		}
		const attachment_ids = files.map((file) => file.id);
		return (await sendAssistantMessage({ body: { id, text, attachment_ids, language } })).data;
	}

	const sending = useOnlineAction(uploadAndSend, {
		onSuccess(answer, unsentMessage) {
			cacheExchange(queryClient, unsentMessage, answer);
			if (answer.action && answer.action.type !== "open_report") {
				invalidateResources(queryClient, ["documents", "recipes"]);
			}
		},
		onError: (error, { id }) => setDelivery(id, { error }),
	});

	function deliverMessage(unsentMessage) {
		setDelivery(unsentMessage.id, { progress: 0 });
		sending.mutate(unsentMessage);
	}

	return { deliveries, deliverMessage, isSending: sending.isPending };
}

/**
 * The conversation and the composer's `input`. `messages` are latest first and start with those
 * that are `isUnsent`; their `delivery` is undefined after a restart. A message keeps its ids, so
 * `retryMessage` cannot create a second draft.
 */
export function useAssistantChat() {
	const adapters = useAdapters();
	const { query, records: history, fetchNextPage } = useHistory();
	const [{ input, unsentMessages }, setState] = useAssistantChatStore();
	const { deliveries, deliverMessage, isSending } = useDeliveries();
	const isInHistory = ({ id }) => history.some((message) => message.id === id);
	const findUnsentMessage = (id) => unsentMessages.find((message) => message.id === id);
	const updateInput = (getFields) =>
		setState((state) => ({ input: { ...state.input, ...getFields(state.input) } }));

	function sendMessage(text, files = []) {
		const message = { id: randomUUID(), text, files };
		setState((state) => ({ unsentMessages: [message, ...state.unsentMessages] }));
		deliverMessage(message);
	}

	function discardMessage(id) {
		findUnsentMessage(id).files.forEach((file) => adapters.files.remove(file));
		setState((state) => ({ unsentMessages: excludeId(state.unsentMessages, id) }));
	}

	// A message enters the history with its response or, if that was lost, with a refetch.
	const deliveredId = unsentMessages.find(isInHistory)?.id;
	const onDelivered = useEffectEvent(discardMessage);
	useEffect(() => {
		if (deliveredId) onDelivered(deliveredId);
	}, [deliveredId]);

	const shownUnsentMessages = unsentMessages
		.filter((message) => !isInHistory(message))
		.map((message) => ({
			...toUserMessage(message),
			isUnsent: true,
			delivery: deliveries[message.id],
		}));
	return {
		query,
		fetchNextPage,
		messages: [...shownUnsentMessages, ...history],
		isSending,
		sendMessage,
		discardMessage,
		retryMessage: (id) => deliverMessage(findUnsentMessage(id)),
		input,
		updateText: (getText) => updateInput(({ text }) => ({ text: getText(text) })),
		async attachFiles(localFiles) {
			const persistedFiles = await persistUploads(adapters.files, localFiles);
			const addedFiles = persistedFiles.map((file) => ({ ...file, id: randomUUID() }));
			updateInput(({ files }) => ({ files: [...files, ...addedFiles] }));
		},
		detachFile(file) {
			updateInput(({ files }) => ({ files: excludeId(files, file.id) }));
			adapters.files.remove(file);
		},
		sendInput() {
			sendMessage(input.text.trim(), input.files);
			setState({ input: EMPTY_INPUT });
		},
	};
}
