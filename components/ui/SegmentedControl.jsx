import { View } from "react-native";
import { MAX_FONT_SCALE, RADII, SPACING } from "../../constants/theme";
import { Icon } from "./Icon";
import { Pill } from "./Pill";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { Touchable } from "./Touchable";

// At 130% four Russian labels touch on a 360-point screen.
const MAX_STACKED_FONT_SCALE = 1.1;

/**
 * `options` is `[{ value, label, icon?, badge?, isDisabled? }]`; each has the tab role.
 * `isStacked` puts icons above labels, as in the tab bar.
 */
export function SegmentedControl({ options, value, onChange, isStacked, style }) {
	const styles = useStyles();
	return (
		<View role="tablist" style={[styles.track, style]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				const color = isSelected ? "accent" : "secondary";
				return (
					<Touchable
						key={String(option.value)}
						role="tab"
						aria-label={option.badge ? `${option.label}, ${option.badge}` : option.label}
						aria-selected={isSelected}
						isDisabled={option.isDisabled}
						hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
						onPress={() => onChange(option.value)}
						style={[styles.segment, isStacked && styles.stacked, isSelected && styles.selected]}
					>
						{option.icon ? (
							<Icon name={option.icon} size={isStacked ? 22 : 16} color={color} />
						) : null}
						<Text
							variant={isStacked ? "label" : "bodyStrong"}
							color={color}
							numberOfLines={1}
							adjustsFontSizeToFit
							maxFontSizeMultiplier={isStacked ? MAX_STACKED_FONT_SCALE : MAX_FONT_SCALE}
							style={styles.label}
						>
							{option.label}
						</Text>
						{option.badge ? <Pill label={option.badge} tone="error" /> : null}
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
	track: {
		flexDirection: "row",
		padding: SPACING.xs,
		borderWidth: 1,
		borderRadius: RADII.card,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
	},
	segment: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 40,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: SPACING.xs,
		borderWidth: 1,
		borderRadius: RADII.button,
		borderColor: "transparent",
	},
	stacked: { flexBasis: 0, minHeight: 52, flexDirection: "column", gap: 2, paddingHorizontal: 0 },
	selected: { borderColor: tones.accent.border, backgroundColor: tones.accent.fill },
	label: { flexShrink: 1 },
}));
