import { FlatList, StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { QueryState, Spinner } from "../ui";
import Answer from "./Answer";
import { Welcome } from "./SuggestedQuestions";
import UserMessage from "./UserMessage";

/** `chat` is the result of `useAssistantChat`. Only the latest answer offers its choices. */
export default function MessageList({ chat }) {
	const { query, messages } = chat;
	if (messages.length === 0) {
		return <QueryState query={query}>{() => <Welcome onAsk={chat.sendMessage} />}</QueryState>;
	}

	function renderMessage({ item: message, index }) {
		if (message.role === "user") {
			return (
				<UserMessage
					message={message}
					onRetry={chat.retryMessage}
					onDiscard={chat.discardMessage}
				/>
			);
		}
		return <Answer message={message} isLatest={index === 0} onChoose={chat.sendMessage} />;
	}

	return (
		<FlatList
			inverted
			data={messages}
			keyExtractor={(message) => message.id}
			renderItem={renderMessage}
			initialNumToRender={6}
			windowSize={7}
			onEndReached={chat.fetchNextPage}
			ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			showsVerticalScrollIndicator={false}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	// The list is inverted, so its end is the top of the screen.
	content: { flexGrow: 1, justifyContent: "flex-end", gap: SPACING.md, paddingTop: SPACING.sm },
});
