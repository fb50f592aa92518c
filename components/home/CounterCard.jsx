import { useTranslation } from "react-i18next";
import { SPACING } from "../../constants/theme";
import { MISSING_VALUE } from "../../utils/formatNumber";
import { Card, createThemedStyles, Text, Touchable } from "../ui";

/** `counters` is undefined until it has loaded. */
export default function CounterCard({ entries, counters, onOpen }) {
	const { t } = useTranslation("home");
	const styles = useStyles();
	if (entries.length === 0) {
		return null;
	}
	return (
		<Card style={styles.card}>
			{entries.map((entry, index) => {
				const count = counters?.[entry.counter];
				return (
					<Touchable
						key={entry.counter}
						onPress={() => onOpen(entry)}
						style={[styles.counter, index > 0 && styles.divided]}
					>
						<Text variant="display" color={count > 0 ? entry.color : "secondary"} isNumeric>
							{count ?? MISSING_VALUE}
						</Text>
						<Text variant="caption" color="secondary" align="center">
							{t(`counters.${entry.counter}`, { count: count ?? 0 })}
						</Text>
					</Touchable>
				);
			})}
		</Card>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { flexDirection: "row", gap: 0, paddingHorizontal: 0 },
	counter: { flex: 1, alignItems: "center", paddingHorizontal: SPACING.xs },
	divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
