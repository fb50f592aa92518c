import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { MAX_FONT_SCALE, SPACING, TOUCH_TARGET, TYPOGRAPHY } from "../../constants/theme";
import { useItems } from "../../hooks/useCatalog";
import { useFileSources } from "../../hooks/useFileSources";
import { useSpeech } from "../../hooks/useSpeech";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import CameraDeniedBanner from "../photoBill/CameraDeniedBanner";
import SpeechNotice from "../speech/SpeechNotice";
import {
	Banner,
	Chip,
	ChipBar,
	createThemedStyles,
	IconButton,
	Inline,
	Stack,
	useSnackbar,
	useTheme,
} from "../ui";
import AttachButton from "./AttachButton";
import { QuestionChips } from "./SuggestedQuestions";

const MAX_TEXT_LENGTH = 4000;
const MAX_ROW_COUNT = 4;
const MAX_FILE_COUNT = 10;
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** Edits `chat.input`. Dictated text is added to it and is not sent by itself. */
export default function Composer({ chat }) {
	const { input } = chat;
	const { t } = useTranslation("assistant");
	const styles = useStyles();
	const { colors, isDark } = useTheme();
	const { showMessage } = useSnackbar();
	const isOnline = useNetworkStore((state) => state.isOnline);
	const { items } = useItems();
	const [isFocused, setIsFocused] = useState(false);
	const [hasTriedSpeech, setHasTriedSpeech] = useState(false);
	const fileSources = useFileSources();
	const speech = useSpeech({
		onPhrase: (phrase) =>
			chat.updateText((text) => `${text} ${phrase}`.trim().slice(0, MAX_TEXT_LENGTH)),
		getContextualStrings: () => items.slice(0, MAX_CONTEXTUAL_STRING_COUNT).map(({ name }) => name),
	});
	const hasInput = input.text.trim() !== "" || input.files.length > 0;
	const canSend = hasInput && isOnline && !chat.isSending;

	async function attachFiles(localFiles) {
		if (input.files.length + localFiles.length > MAX_FILE_COUNT) {
			showMessage(t("attach.tooMany", { limit: MAX_FILE_COUNT }));
		} else {
			await chat.attachFiles(localFiles);
		}
	}

	function startDictation() {
		setHasTriedSpeech(true);
		if (!speech.blocker) speech.start();
	}

	function getMainButtonProps() {
		if (speech.isListening) return { icon: "stop", label: t("stop"), onPress: speech.stop };
		if (hasInput)
			return { icon: "arrow-up", label: t("send"), isDisabled: !canSend, onPress: chat.sendInput };
		return { icon: "mic", label: t("dictate"), onPress: startDictation };
	}

	return (
		<Stack gap="sm" style={styles.composer}>
			{!isOnline && (
				<Banner
					tone="info"
					icon="cloud-offline-outline"
					title={t("states.offlineTitle")}
					message={t("offline")}
				/>
			)}
			{fileSources.isCameraDenied && <CameraDeniedBanner />}
			{hasTriedSpeech && !hasInput && <SpeechNotice speech={speech} />}
			{speech.hasFailed && !speech.blocker && !hasInput && (
				<Banner tone="error" message={t("dictationFailed")} />
			)}
			{isFocused && isOnline && !hasInput && chat.messages.length > 0 && (
				<QuestionChips onAsk={chat.sendMessage} />
			)}
			{input.files.length > 0 && (
				<ChipBar>
					{input.files.map((file) => (
						<Chip
							key={file.id}
							icon="close"
							color="text"
							label={file.name}
							aria-label={t("attach.remove", { name: file.name })}
							onPress={() => chat.detachFile(file)}
						/>
					))}
				</ChipBar>
			)}
			<Inline gap="xs" align="flex-end" style={[styles.field, isFocused && styles.focused]}>
				<AttachButton onChoose={(source) => fileSources.chooseFiles(source, attachFiles)} />
				<TextInput
					multiline
					rows={input.text ? MAX_ROW_COUNT : 1}
					aria-label={t("message")}
					placeholder={t(speech.isListening ? "listening" : "placeholder")}
					placeholderTextColor={colors.secondary}
					selectionColor={colors.accent}
					keyboardAppearance={isDark ? "dark" : "light"}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					maxLength={MAX_TEXT_LENGTH}
					value={input.text}
					onChangeText={(text) => chat.updateText(() => text)}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={styles.input}
				/>
				<IconButton isPrimary {...getMainButtonProps()} />
			</Inline>
		</Stack>
	);
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
	composer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
	field: {
		padding: 2,
		borderWidth: 1,
		borderRadius: TOUCH_TARGET / 2 + 3,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	focused: { borderColor: tones.accent.border },
	input: {
		...TYPOGRAPHY.body,
		flex: 1,
		maxHeight: 130,
		paddingTop: 13,
		paddingBottom: 14,
		color: colors.text,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
}));
