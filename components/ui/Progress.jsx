import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { ActivityIndicator, ProgressBar as PaperProgressBar } from "react-native-paper";
import { RADII, SPACING } from "../../constants/theme";
import { Group } from "./Card";
import { Inline, Stack } from "./Layout";
import { createThemedStyles, useTheme } from "./theme";

const PULSE_DURATION_MS = 800;

/** `progress` is from 0 to 1; without it the bar is indeterminate. */
export function ProgressBar({ progress, label, color = "gradientStart" }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<View style={styles.track}>
			<PaperProgressBar
				aria-label={label ?? t("states.loading")}
				progress={progress}
				indeterminate={progress === undefined}
				color={colors[color]}
				style={styles.bar}
			/>
		</View>
	);
}

export function Spinner({ size = 20, color = "accent" }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return <ActivityIndicator aria-label={t("states.loading")} size={size} color={colors[color]} />;
}

/** The loading state: a pulsing card of `rowCount` placeholder rows. */
export function Skeleton({ rowCount = 5 }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [opacity] = useState(() => new Animated.Value(1));

	useEffect(() => {
		const fadeTo = (toValue) =>
			Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
		const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
		pulse.start();
		return () => pulse.stop();
	}, [opacity]);

	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t("states.loading")}
			style={{ opacity }}
		>
			<Group>
				{Array.from({ length: rowCount }, (_, index) => (
					<Inline key={index} gap="md" style={styles.row}>
						<View style={styles.tile} />
						<Stack gap="sm" style={styles.lines}>
							<View style={[styles.line, { width: index % 2 ? "55%" : "70%" }]} />
							<View style={[styles.line, { width: "40%" }]} />
						</Stack>
					</Inline>
				))}
			</Group>
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ tones }) => ({
	track: { height: 4, alignSelf: "stretch" },
	bar: { borderRadius: RADII.full, backgroundColor: tones.neutral.fill },
	row: { padding: SPACING.md },
	tile: { width: 40, height: 40, borderRadius: 12, backgroundColor: tones.neutral.fill },
	lines: { flex: 1 },
	line: { height: 10, borderRadius: RADII.full, backgroundColor: tones.neutral.fill },
}));
