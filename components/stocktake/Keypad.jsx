import { memo } from "react";
import { useTranslation } from "react-i18next";

import { RADII } from "../../constants/theme";
import { BACKSPACE, formatExpression, hasOperator } from "../../utils/stocktake/expression";
import { createThemedStyles, Icon, Inline, Stack, Text, Touchable } from "../ui";

const KEY_ROWS = [
	["1", "2", "3", "×"],
	["4", "5", "6", "+"],
	["7", "8", "9", "-"],
	[".", "0", BACKSPACE],
];
const KEY_NAMES = {
	"×": "times",
	"+": "plus",
	"-": "minus",
	".": "point",
	[BACKSPACE]: "backspace",
};

export default memo(function Keypad({ onKey }) {
	const { t, i18n } = useTranslation("stocktake");
	const styles = useStyles();
	return (
		<Stack gap="sm">
			{KEY_ROWS.map((keys) => (
				<Inline key={keys[0]}>
					{keys.map((key) => (
						<Touchable
							key={key}
							aria-label={KEY_NAMES[key] ? t(`keypad.${KEY_NAMES[key]}`) : key}
							onPress={() => onKey(key)}
							style={[
								styles.key,
								hasOperator(key) && styles.operator,
								key === BACKSPACE && styles.wide,
							]}
						>
							{key === BACKSPACE ? (
								<Icon name="backspace-outline" size={24} />
							) : (
								<Text variant="title" color={hasOperator(key) ? "accent" : "text"}>
									{formatExpression(key, i18n.language)}
								</Text>
							)}
						</Touchable>
					))}
				</Inline>
			))}
		</Stack>
	);
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
	key: {
		flex: 1,
		height: 52,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.button,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
	},
	operator: { backgroundColor: tones.accent.fill },
	wide: { flexGrow: 2, flexBasis: 10 },
}));
