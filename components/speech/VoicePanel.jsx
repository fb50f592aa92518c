import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles, IconButton, Inline, Stack, Text } from "../ui";
import SpeechNotice from "./SpeechNotice";

const BAR_HEIGHTS = [8, 14, 22, 12, 26, 32, 20, 10];
/** A longer press listens only while it lasts; a shorter one switches listening on or off. */
const HOLD_DURATION_MS = 500;

/** The transcript strip and the microphone. `speech` comes from `useSpeech`. */
export default function VoicePanel({ speech, example, idleHint, buttonSize = 76 }) {
	const { t } = useTranslation("stocktake");
	const styles = useStyles();
	const pressStartedAt = useRef(null);
	const { isListening, transcript, hasFailed, volume } = speech;
	if (speech.blocker) {
		return <SpeechNotice speech={speech} />;
	}

	// Listening starts on touch, so that a held button loses no first word.
	function handlePressIn() {
		pressStartedAt.current = isListening ? null : Date.now();
		speech.start();
	}

	function handlePressOut() {
		if (
			pressStartedAt.current !== null &&
			Date.now() - pressStartedAt.current >= HOLD_DURATION_MS
		) {
			speech.stop();
		}
	}

	// A screen reader activates the button without touching it.
	function handlePress() {
		if (pressStartedAt.current === null) {
			(isListening ? speech.stop : speech.start)();
		}
		pressStartedAt.current = null;
	}

	const idleStatus = hasFailed ? t("speech.failed") : idleHint;
	return (
		<Stack gap="sm">
			<View style={styles.transcript}>
				<Text color={transcript ? "text" : "secondary"} numberOfLines={3} aria-live="polite">
					{transcript ? t("speech.quoted", { text: transcript }) : example}
				</Text>
			</View>
			<Inline gap="lg" justify="center">
				<VolumeBars volume={volume} heights={BAR_HEIGHTS} isActive={isListening} />
				<View style={[styles.halo, isListening && styles.activeHalo]}>
					<IconButton
						isPrimary
						size={buttonSize}
						icon={isListening ? "mic" : "mic-outline"}
						label={t(isListening ? "speech.stop" : "speech.start")}
						onPressIn={handlePressIn}
						onPressOut={handlePressOut}
						onPress={handlePress}
					/>
				</View>
				<VolumeBars volume={volume} heights={[...BAR_HEIGHTS].reverse()} isActive={isListening} />
			</Inline>
			<Text variant="caption" color={hasFailed ? "error" : "secondary"} align="center">
				{isListening ? t("speech.listening") : idleStatus}
			</Text>
		</Stack>
	);
}

function VolumeBars({ volume, heights, isActive }) {
	const styles = useStyles();
	const scaleY = volume.interpolate({ inputRange: [0, 1], outputRange: [0.45, 1.3] });
	return (
		<Animated.View style={[styles.bars, { transform: [{ scaleY }] }]}>
			{heights.map((height, index) => (
				<View key={index} style={[styles.bar, { height }, isActive && styles.activeBar]} />
			))}
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	transcript: {
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: RADII.button,
		backgroundColor: colors.elevated,
	},
	halo: { borderRadius: RADII.full },
	activeHalo: { boxShadow: `0 0 24px 6px ${colors.halo}` },
	bars: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	bar: { width: 4, borderRadius: RADII.full, backgroundColor: colors.border },
	activeBar: { backgroundColor: colors.gradientEnd },
}));
