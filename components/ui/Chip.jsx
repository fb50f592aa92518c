import { useState } from "react";
import { ScrollView, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGET } from "../../constants/theme";
import { Icon } from "./Icon";
import { OptionSheet } from "./OptionSheet";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { Touchable } from "./Touchable";

/** `isSelected` fills the chip; `color` colours the label of one that is not selected. */
export function Chip({ label, icon, color = "secondary", isSelected, hasChevron, ...props }) {
	const styles = useStyles();
	const contentColor = isSelected ? "accent" : color;
	return (
		<Touchable
			aria-label={label}
			accessibilityState={{ selected: Boolean(isSelected) }}
			style={styles.target}
			{...props}
		>
			<View style={[styles.chip, isSelected && styles.selected]}>
				{icon ? <Icon name={icon} size={15} color={contentColor} /> : null}
				<Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{hasChevron && <Icon name="chevron-down" size={14} color={contentColor} />}
			</View>
		</Touchable>
	);
}

/** Chips that wrap. Their touch targets already keep the rows apart. */
export function ChipGroup({ style, children }) {
	const styles = useStyles();
	return <View style={[styles.group, style]}>{children}</View>;
}

/** A horizontally scrolling line of chips that reaches the edges of the screen. */
export function ChipBar({ children }) {
	const styles = useStyles();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.bar}
			contentContainerStyle={styles.barContent}
		>
			{children}
		</ScrollView>
	);
}

/** A chip that opens an OptionSheet. `anyLabel` adds a first option whose value is null. */
export function FilterChip({ title, anyLabel, options, value = null, onChange, icon }) {
	const [isOpen, setIsOpen] = useState(false);
	const allOptions = anyLabel ? [{ value: null, label: anyLabel }, ...options] : options;
	return (
		<>
			<Chip
				label={allOptions.find((option) => option.value === value)?.label ?? title}
				icon={icon}
				isSelected={value !== null}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				isOpen={isOpen}
				title={title}
				options={allOptions}
				value={value}
				onChange={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
	target: { minHeight: TOUCH_TARGET, maxWidth: 300, justifyContent: "center" },
	chip: {
		minHeight: 38,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 13,
		borderWidth: 1,
		borderRadius: RADII.full,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	selected: { borderColor: tones.accent.border, backgroundColor: tones.accent.fill },
	label: { flexShrink: 1 },
	group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
	bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -5 },
	barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
