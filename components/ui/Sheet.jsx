import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { Button, IconButton } from "./Button";
import { useBottomInset } from "./keyboard";
import { Inline, Stack } from "./Layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 160;

/**
 * A bottom sheet whose `children` are mounted only while `isOpen`. `footer` stays above the
 * keyboard. With `isScrollable={false}` it takes the full height, for a GroupedList.
 * Sheets stack in the order in which they open.
 */
export function Sheet({ isOpen, ...props }) {
	const styles = useStyles();
	return isOpen ? (
		<Overlay label={props.title} onClose={props.onClose} style={styles.backdrop}>
			<SheetPanel {...props} />
		</Overlay>
	) : null;
}

function SheetPanel({ title, subtitle, onClose, footer, isScrollable = true, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const bottomInset = useBottomInset();
	const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

	useEffect(() => {
		const slide = Animated.timing(translateY, {
			toValue: 0,
			duration: SLIDE_DURATION_MS,
			useNativeDriver: true,
		});
		slide.start();
		return () => slide.stop();
	}, [translateY]);

	const position = {
		marginTop: top + SPACING.xxl,
		paddingBottom: Math.max(bottomInset, SPACING.lg),
		transform: [{ translateY }],
	};
	return (
		<>
			<Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
			<Animated.View style={[styles.sheet, !isScrollable && styles.fill, position]}>
				<Inline style={styles.header}>
					<View style={styles.titles}>
						<Text role="heading" variant="heading">
							{title}
						</Text>
						{subtitle ? (
							<Text variant="caption" color="secondary">
								{subtitle}
							</Text>
						) : null}
					</View>
					<IconButton icon="close" label={t("actions.close")} color="secondary" onPress={onClose} />
				</Inline>
				{isScrollable ? (
					<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
						{children}
					</ScrollView>
				) : (
					<View style={[styles.content, styles.fill]}>{children}</View>
				)}
				{footer ? (
					<Stack gap="sm" style={styles.footer}>
						{footer}
					</Stack>
				) : null}
			</Animated.View>
		</>
	);
}

/** Asks before an action. The caller closes it in `onConfirm` and in `onClose`. */
export function ConfirmDialog({
	message,
	confirmLabel,
	cancelLabel,
	isDestructive,
	isLoading,
	isConfirmDisabled,
	onConfirm,
	children,
	...props
}) {
	const { t } = useTranslation();
	const footer = (
		<>
			<Button
				label={confirmLabel}
				variant={isDestructive ? "danger" : "primary"}
				isLoading={isLoading}
				isDisabled={isConfirmDisabled}
				onPress={onConfirm}
			/>
			<Button label={cancelLabel ?? t("actions.cancel")} variant="quiet" onPress={props.onClose} />
		</>
	);
	return (
		<Sheet footer={footer} {...props}>
			{message ? <Text color="secondary">{message}</Text> : null}
			{children}
		</Sheet>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	backdrop: { justifyContent: "flex-end", backgroundColor: colors.backdrop },
	sheet: {
		flexShrink: 1,
		borderTopLeftRadius: SPACING.xxl,
		borderTopRightRadius: SPACING.xxl,
		borderWidth: 1,
		borderBottomWidth: 0,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	fill: { flex: 1 },
	header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
	titles: { flex: 1, paddingVertical: SPACING.sm },
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
	footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
