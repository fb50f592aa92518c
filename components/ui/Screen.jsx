import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { memo, useContext } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_FONT_SCALE, SPACING } from "../../constants/theme";
import { IconButton } from "./Button";
import { useBottomInset, useIsKeyboardVisible } from "./keyboard";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { useRefreshControl } from "./useRefreshControl";
import { useSnackbarClearance } from "./useSnackbar";

// A large title shares its row with buttons, and at 130% a word breaks on a 360-point screen.
const MAX_LARGE_TITLE_SCALE = 1.1;

function useIsTabScreen() {
	return useContext(BottomTabBarHeightContext) !== undefined;
}

// The tab bar already keeps clear of the home indicator.
function useScreenBottomInset() {
	const bottomInset = useBottomInset();
	return useIsTabScreen() ? 0 : bottomInset;
}

/**
 * The frame of every screen. From the top: the header, a fixed `toolbar`, `children` with side
 * padding and gaps, and a fixed `footer` (usually an ActionBar) that stays above the keyboard.
 * Pass `isScrollable={false}` when `children` hold a list. `onBack` replaces going back, and
 * `onClose` shows a cross instead of the arrow.
 */
export function Screen({
	toolbar,
	footer,
	isScrollable = true,
	hasGlow,
	onRefresh,
	contentStyle,
	children,
	...headerProps
}) {
	const styles = useStyles();
	const { colors } = useTheme();
	const { top } = useSafeAreaInsets();
	const bottomInset = useScreenBottomInset();
	const refreshControl = useRefreshControl(onRefresh);
	const paddingBottom = (footer ? 0 : bottomInset) + (isScrollable ? SPACING.lg : 0);
	const contentStyles = [styles.content, { paddingBottom }, contentStyle];
	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
			{hasGlow && <LinearGradient colors={[colors.glow, colors.background]} style={styles.glow} />}
			<Header {...headerProps} />
			{toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
			{isScrollable ? (
				<ScrollView
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
					contentContainerStyle={contentStyles}
				>
					{children}
				</ScrollView>
			) : (
				<View style={[contentStyles, styles.fill]}>{children}</View>
			)}
			{footer}
		</KeyboardAvoidingView>
	);
}

const LeaveButton = memo(function LeaveButton({ isClose, onLeave }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<IconButton
			icon={isClose ? "close" : "chevron-back"}
			label={t(isClose ? "actions.close" : "actions.back")}
			onPress={() => onLeave()}
			style={styles.leaveButton}
		/>
	);
});

function Header({ title, subtitle, overline, headerRight, onBack, onClose }) {
	const styles = useStyles();
	const navigation = useContext(NavigationContext);
	const isTabScreen = useIsTabScreen();
	const goBack = !isTabScreen && navigation?.canGoBack() ? navigation.goBack : undefined;
	const onLeave = onClose ?? onBack ?? goBack;
	return (
		<Inline gap="xs" style={[styles.header, onLeave && styles.headerWithButton]}>
			{onLeave && <LeaveButton isClose={Boolean(onClose)} onLeave={onLeave} />}
			<View style={styles.fill}>
				{overline ? (
					<Text variant="caption" color="secondary">
						{overline}
					</Text>
				) : null}
				{title ? (
					<Text
						role="heading"
						variant={onLeave ? "heading" : "title"}
						numberOfLines={2}
						maxFontSizeMultiplier={onLeave ? MAX_FONT_SCALE : MAX_LARGE_TITLE_SCALE}
					>
						{title}
					</Text>
				) : null}
				{subtitle ? (
					<Text variant="caption" color="secondary" numberOfLines={2}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{headerRight}
		</Inline>
	);
}

/**
 * The bar under a screen: an optional `summary` with its `total`, then `children` in a column.
 * With `isTall` it hides while the keyboard is open, because the two would cover the field.
 */
export function ActionBar({ summary, total, isTall, children }) {
	const styles = useStyles();
	const handleLayout = useSnackbarClearance();
	const isHidden = useIsKeyboardVisible() && isTall;
	const paddingBottom = Math.max(useScreenBottomInset(), SPACING.md);
	return (
		<Stack
			onLayout={handleLayout}
			style={[styles.actionBar, { paddingBottom }, isHidden && styles.hidden]}
		>
			{summary || total ? (
				<Inline isWrapping justify="flex-end" style={styles.totalLine}>
					<Text variant="caption" color="secondary" style={styles.summary}>
						{summary}
					</Text>
					<Text variant="heading" isNumeric>
						{total}
					</Text>
				</Inline>
			) : null}
			{children}
		</Stack>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	glow: { position: "absolute", top: 0, left: 0, right: 0, height: 260 },
	fill: { flex: 1 },
	hidden: { display: "none" },
	header: { minHeight: 68, paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: 10 },
	headerWithButton: { paddingLeft: SPACING.xs },
	leaveButton: { marginRight: -SPACING.xs },
	toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
	content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
	totalLine: { rowGap: 0 },
	summary: { flexGrow: 1, flexBasis: "30%" },
	actionBar: {
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
}));
