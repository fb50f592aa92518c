import { Children, Fragment } from "react";
import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { Divider } from "./Layout";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

/** A padded, bordered surface. `tone` colours the border. */
export function Card({ tone, onPress, style, ...props }) {
	const styles = useStyles();
	const { tones } = useTheme();
	const Container = onPress ? Touchable : View;
	return (
		<Container
			onPress={onPress}
			style={[styles.card, tone && { borderColor: tones[tone].border }, style]}
			{...props}
		/>
	);
}

/** A card of rows with dividers, under an optional `title`. Renders nothing without children. */
export function Group({ title, action, tone, children, style }) {
	const styles = useStyles();
	const rows = Children.toArray(children);
	if (rows.length === 0) {
		return null;
	}
	return (
		<View style={style}>
			{title ? <SectionLabel title={title} action={action} /> : null}
			<Card tone={tone} style={styles.group}>
				{rows.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
			</Card>
		</View>
	);
}

/** One row's part of a Group's card, for virtualised lists. */
export function GroupCell({ isFirst, isLast, tone, style, children }) {
	const styles = useStyles();
	const { colors, tones } = useTheme();
	// The top border of a later cell is the divider, which takes no tone.
	const border = tone && {
		borderColor: tones[tone].border,
		borderTopColor: isFirst ? tones[tone].border : colors.border,
	};
	return (
		<View
			style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, border, style]}
		>
			{children}
		</View>
	);
}

export function SectionLabel({ title, action, style }) {
	const styles = useStyles();
	return (
		<View style={[styles.section, style]}>
			<Text role="heading" variant="label" color="secondary" style={styles.sectionTitle}>
				{title}
			</Text>
			{action}
		</View>
	);
}

/**
 * A small card with a label above a figure. Three, or two with `isHalf`, share an Inline with
 * `isWrapping`; a card whose figure is too wide takes a row of its own.
 */
export function StatCard({ label, value, color, isHalf }) {
	const styles = useStyles();
	return (
		<Card style={[styles.stat, isHalf && styles.halfStat]}>
			<Text variant="caption" color="secondary">
				{label}
			</Text>
			<Text variant="heading" color={color} isNumeric>
				{value}
			</Text>
		</Card>
	);
}

const useStyles = createThemedStyles(({ colors }) => {
	const surface = { borderColor: colors.border, backgroundColor: colors.card, overflow: "hidden" };
	return {
		card: { ...surface, gap: SPACING.md, padding: 14, borderWidth: 1, borderRadius: RADII.card },
		group: { gap: 0, padding: 0 },
		cell: { ...surface, borderTopWidth: 1, borderLeftWidth: 1, borderRightWidth: 1 },
		firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
		lastCell: {
			borderBottomWidth: 1,
			borderBottomLeftRadius: RADII.card,
			borderBottomRightRadius: RADII.card,
		},
		section: {
			flexDirection: "row",
			alignItems: "center",
			paddingTop: SPACING.xs,
			paddingBottom: SPACING.sm,
			paddingHorizontal: 2,
		},
		sectionTitle: { flex: 1, letterSpacing: 0.8, textTransform: "uppercase" },
		stat: { flexGrow: 1, minWidth: "28%", maxWidth: "100%", gap: 2, paddingVertical: SPACING.md },
		halfStat: { minWidth: "48%" },
	};
});
