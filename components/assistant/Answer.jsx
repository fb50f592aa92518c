import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { Card, Chip, ChipGroup, Inline, Spinner, Stack, Text } from "../ui";
import DraftCard from "./DraftCard";
import FigureRow from "./FigureRow";
import ProposalCard from "./ProposalCard";

export function Activity({ label }) {
	return (
		<Inline>
			<Spinner />
			<Text color="secondary" style={styles.activityLabel}>
				{label}
			</Text>
		</Inline>
	);
}

/** An answer: its text, its rows, and then a card or the chips that continue it. */
export default function Answer({ message, isLatest, onChoose }) {
	const { t } = useTranslation("assistant");
	const { text, action, details } = message;
	if (message.is_pending) return <Activity label={t("reading")} />;
	const choices = (isLatest && details.choices) || [];
	const hasReport = action?.type === "open_report";
	return (
		<Stack gap="sm" aria-live={isLatest ? "polite" : "off"}>
			<AnswerText text={text} highlight={details.highlight} />
			{details.rows?.length > 0 && (
				<Card>
					<Stack>
						{details.rows.map((row, index) => (
							<FigureRow key={index} {...row} />
						))}
					</Stack>
				</Card>
			)}
			{action?.type === "draft_document" && <DraftCard id={action.document_id} />}
			{action?.type === "recipe_proposal" && <ProposalCard id={action.recipe_id} />}
			{(hasReport || choices.length > 0) && (
				<ChipGroup style={styles.chips}>
					{hasReport && <ReportChips action={action} />}
					{choices.map((choice) => (
						<Chip key={choice} label={choice} color="text" onPress={() => onChoose(choice)} />
					))}
				</ChipGroup>
			)}
		</Stack>
	);
}

function AnswerText({ text, highlight }) {
	const start = highlight ? text.indexOf(highlight) : -1;
	if (start < 0) return <Text selectable>{text}</Text>;
	return (
		<Text selectable>
			{text.slice(0, start)}
			<Text variant="bodyStrong">{highlight}</Text>
			{text.slice(start + highlight.length)}
		</Text>
	);
}

function ReportChips({ action: { report, filters, list } }) {
	const { t } = useTranslation("assistant");
	const navigation = useNavigation();
	const canOpenRoute = useCanOpenRoute();
	if (!canOpenRoute(ROUTES.report)) return null;
	const openList = () =>
		list === "findings"
			? navigation.setParams({ segment: "findings" })
			: navigation.navigate(ROUTES.reorder);
	return (
		<>
			{list && <Chip icon="list" color="accent" label={t(`lists.${list}`)} onPress={openList} />}
			<Chip
				icon="bar-chart-outline"
				color="accent"
				label={t("openReport")}
				onPress={() => navigation.navigate(ROUTES.report, { kind: report, ...filters })}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	activityLabel: { flex: 1 },
	chips: { marginVertical: -4 },
});
