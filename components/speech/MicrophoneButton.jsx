import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles, IconButton, Inline } from "../ui";

const BAR_HEIGHTS = [8, 14, 22, 12, 26, 32, 20, 10];
/** A longer press listens only while it lasts; a shorter one switches listening on or off. */
const HOLD_DURATION_MS = 500;

/** The microphone between two volume meters. The props are those of `useSpeech`, and `size`. */
export default memo(function MicrophoneButton({ isListening, volume, start, stop, size }) {
	const { t } = useTranslation("stocktake");
	const styles = useStyles();
	const pressStartedAt = useRef(null);

	// Listening starts on touch, so that a held button loses no first word.
	function handlePressIn() {
		pressStartedAt.current = isListening ? null : Date.now();
		start();
	}

	function handlePressOut() {
		if (
			pressStartedAt.current !== null &&
			Date.now() - pressStartedAt.current >= HOLD_DURATION_MS
		) {
			stop();
		}
	}

	// A screen reader activates the button without touching it.
	function handlePress() {
		if (pressStartedAt.current === null) {
			(isListening ? stop : start)();
		}
		pressStartedAt.current = null;
	}

	return (
		<Inline gap="lg" justify="center">
			<VolumeBars volume={volume} heights={BAR_HEIGHTS} isActive={isListening} />
			<View style={[styles.halo, isListening && styles.activeHalo]}>
				<IconButton
					isPrimary
					size={size}
					icon={isListening ? "mic" : "mic-outline"}
					label={t(isListening ? "speech.stop" : "speech.start")}
					onPressIn={handlePressIn}
					onPressOut={handlePressOut}
					onPress={handlePress}
				/>
			</View>
			<VolumeBars volume={volume} heights={[...BAR_HEIGHTS].reverse()} isActive={isListening} />
		</Inline>
	);
});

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
	halo: { borderRadius: RADII.full },
	activeHalo: { boxShadow: `0 0 24px 6px ${colors.halo}` },
	bars: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	bar: { width: 4, borderRadius: RADII.full, backgroundColor: colors.border },
	activeBar: { backgroundColor: colors.gradientEnd },
}));
