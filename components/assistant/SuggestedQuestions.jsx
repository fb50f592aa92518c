import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { Chip, ChipBar, Group, IconTile, Row, Stack, Text } from "../ui";

const QUESTIONS = [
	{ key: "reorder", icon: "cart-outline", tone: "accent", section: "analytics" },
	{ key: "suppliers", icon: "people-outline", tone: "success", section: "analytics" },
	{ key: "sales", icon: "bar-chart-outline", tone: "marking", section: "analytics" },
	{ key: "stock", icon: "cube-outline", tone: "info", section: "assistant" },
	{ key: "help", icon: "help-circle-outline", tone: "neutral", section: "assistant" },
];

/** Returns the questions that the employee may get an answer to. */
function useQuestions() {
	const { t } = useTranslation("assistant");
	const sections = useSessionStore(({ profile }) => profile?.employee.sections);
	return QUESTIONS.filter(({ section }) => sections?.includes(section)).map((question) => ({
		...question,
		text: t(`questions.${question.key}`),
	}));
}

/** The empty conversation. */
export function Welcome({ onAsk }) {
	const { t } = useTranslation("assistant");
	const questions = useQuestions();
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
			<Stack gap="sm" style={styles.introduction}>
				<IconTile icon="sparkles" size={52} />
				<Text variant="subheading" align="center">
					{t("welcome.title")}
				</Text>
				<Text color="secondary" align="center">
					{t("welcome.message")}
				</Text>
			</Stack>
			<Group>
				{questions.map(({ key, icon, tone, text }) => (
					<Row key={key} icon={icon} tone={tone} title={text} onPress={() => onAsk(text)} />
				))}
			</Group>
		</ScrollView>
	);
}

export function QuestionChips({ onAsk }) {
	return (
		<ChipBar>
			{useQuestions().map(({ key, text }) => (
				<Chip key={key} label={text} onPress={() => onAsk(text)} />
			))}
		</ChipBar>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, paddingBottom: SPACING.md },
	introduction: { alignItems: "center", paddingHorizontal: SPACING.md },
});
