import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles, GradientFill, Icon, Screen, Stack, Text } from "../ui";

/** The layout of the screens that lead into the app: a glowing `icon`, a title and a form. */
export default function AccountFrame({ icon, title, message, children, ...screenProps }) {
	const styles = useStyles();
	return (
		<Screen hasGlow contentStyle={styles.content} {...screenProps}>
			<View style={styles.halo}>
				<View style={styles.badge}>
					<GradientFill />
					<Icon name={icon} size={32} color="onGradient" />
				</View>
			</View>
			<Stack>
				<Text role="heading" variant="display">
					{title}
				</Text>
				<Text color="secondary">{message}</Text>
			</Stack>
			{children}
		</Screen>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	content: { gap: SPACING.xxl, paddingHorizontal: SPACING.xxl },
	halo: { alignSelf: "flex-start", borderRadius: RADII.card, boxShadow: `0 0 24px ${colors.halo}` },
	badge: {
		width: 64,
		height: 64,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADII.card,
	},
}));
