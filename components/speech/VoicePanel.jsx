import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADII } from "../../constants/theme";
import { createThemedStyles, Stack, Text } from "../ui";
import MicrophoneButton from "./MicrophoneButton";
import SpeechNotice from "./SpeechNotice";

/** The transcript strip and the microphone. `speech` comes from `useSpeech`. */
export default function VoicePanel({ speech, example, idleHint, buttonSize = 76 }) {
	const { t } = useTranslation("stocktake");
	const styles = useStyles();
	const { isListening, transcript, hasFailed, volume, start, stop } = speech;
	if (speech.blocker) {
		return <SpeechNotice speech={speech} />;
	}
	const idleStatus = hasFailed ? t("speech.failed") : idleHint;
	return (
		<Stack gap="sm">
			<View style={styles.transcript}>
				<Text color={transcript ? "text" : "secondary"} numberOfLines={3} aria-live="polite">
					{transcript ? t("speech.quoted", { text: transcript }) : example}
				</Text>
			</View>
			<MicrophoneButton {...{ isListening, volume, start, stop }} size={buttonSize} />
			<Text variant="caption" color={hasFailed ? "error" : "secondary"} align="center">
				{isListening ? t("speech.listening") : idleStatus}
			</Text>
		</Stack>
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
