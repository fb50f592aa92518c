import { useTranslation } from "react-i18next";

import { Button, Group, GroupedList, Row, Sheet, Text } from "../ui";

const MAX_UNVIRTUALISED_ROW_COUNT = 8;
const OUTCOME_ICONS = {
	success: "checkmark-circle-outline",
	info: "time-outline",
	neutral: "remove-circle-outline",
	error: "alert-circle-outline",
};

/**
 * The outcome of each row of a bulk action or an import, failures first. It is open while mounted.
 * `results` is `[{ title, subtitle?, message, tone, onPress? }]`.
 */
export default function ResultSheet({ title, results, onClose }) {
	const { t } = useTranslation("edi");
	const failures = results.filter(({ tone }) => tone === "error");
	const rows = [...failures, ...results.filter(({ tone }) => tone !== "error")];
	const isShort = rows.length <= MAX_UNVIRTUALISED_ROW_COUNT;

	function renderRow({ item, index }) {
		function openResult() {
			onClose();
			item.onPress();
		}
		return (
			<Row
				key={index}
				icon={OUTCOME_ICONS[item.tone]}
				tone={item.tone}
				title={item.title}
				subtitle={item.subtitle}
				hasChevron={Boolean(item.onPress)}
				onPress={item.onPress && openResult}
			>
				<Text variant="caption" color={item.tone === "error" ? "error" : "secondary"}>
					{item.message}
				</Text>
			</Row>
		);
	}

	return (
		<Sheet
			isOpen
			isScrollable={isShort}
			title={title}
			subtitle={
				failures.length > 0 && t("results.failed", { part: failures.length, total: rows.length })
			}
			footer={<Button label={t("actions.done")} variant="secondary" onPress={onClose} />}
			onClose={onClose}
		>
			{isShort ? (
				<Group>{rows.map((item, index) => renderRow({ item, index }))}</Group>
			) : (
				<GroupedList data={rows} keyExtractor={(_, index) => index} renderItem={renderRow} />
			)}
		</Sheet>
	);
}
