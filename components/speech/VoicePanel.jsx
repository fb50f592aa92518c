import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { RADII } from "../../constants/theme";
import { createThemedStyles, Stack, Text } from "../ui";
import MicrophoneButton from "./MicrophoneButton";
import SpeechNotice from "./SpeechNotice";

/** The transcript strip and the microphone. `speech` comes from `useSpeech`. */
export default memo(function VoicePanel({ speech, example, idleHint, buttonSize = 76 }) {
	const { t } = useTranslation("stocktake");
	const { isListening, transcriptStore, hasFailed, volume, start, stop } = speech;
	if (speech.blocker) {
		return <SpeechNotice speech={speech} />;
	}
	const idleStatus = hasFailed ? t("speech.failed") : idleHint;
	return (
		<Stack gap="sm">
			<Transcript store={transcriptStore} placeholder={example} />
			<MicrophoneButton {...{ isListening, volume, start, stop }} size={buttonSize} />
			<Text variant="caption" color={hasFailed ? "error" : "secondary"} align="center">
				{isListening ? t("speech.listening") : idleStatus}
			</Text>
		</Stack>
	);
});

function Transcript({ store, placeholder }) {
	const { t } = useTranslation("stocktake");
	const styles = useStyles();
	const transcript = useStore(store);
	return (
		<View style={styles.transcript}>
			<Text color={transcript ? "text" : "secondary"} numberOfLines={3} aria-live="polite">
				{transcript ? t("speech.quoted", { text: transcript }) : placeholder}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	transcript: {
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: RADII.button,
		backgroundColor: colors.elevated,
	},
}));
