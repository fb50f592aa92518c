import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { isLineUnchecked, isLineUnmapped } from "../../utils/documents";
import { PriceRisePill } from "../analytics/PriceRisePill";
import { areRowPropsEqual } from "../documents/areRowPropsEqual";
import LineMappingCard from "../documents/LineMappingCard";
import LineRow from "../documents/LineRow";
import { Chip, ChipGroup, Inline, Pill, Stack } from "../ui";
import LineCrop from "./LineCrop";

const hasFigures = ({ qty, amount }) => Number(qty) > 0 && Number(amount) > 0;

/** Returns the translation keys of the reasons why `line` is not proven. */
function listWarnings(line, reading) {
	if (!hasFigures(line)) return ["warnings.missing"];
	if (reading?.has_arithmetic_error) return ["warnings.arithmetic"];
	const warnings = [
		...(reading?.derived_fields ?? []).map((field) => `warnings.derived.${field}`),
		...(reading?.repaired_fields ?? []).map((field) => `warnings.repaired.${field}`),
	];
	return warnings.length > 0 ? warnings : ["warnings.unproven"];
}

/** A line of a bill. One that `needsAttention` shows its crop and asks one question at a time. */
function BillLine({ billId, line, item, reading, needsAttention, onChange, onEdit }) {
	const { t } = useTranslation("photoBill");
	const editLine = () => onEdit(line);
	const rowProps = { line, item, hasPrices: true, onPress: editLine };
	if (!needsAttention) return <LineRow {...rowProps} />;

	const isUnchecked = isLineUnchecked(line);
	const preview = (
		<Stack gap="sm">
			<LineCrop billId={billId} line={line} aspectRatio={reading?.crop_aspect_ratio} />
			{isUnchecked && (
				<Inline isWrapping>
					{listWarnings(line, reading).map((key) => (
						<Pill key={key} tone="accent" icon="alert-circle" label={t(key)} />
					))}
				</Inline>
			)}
		</Stack>
	);
	if (isLineUnmapped(line)) {
		return <LineMappingCard line={line} preview={preview} onChange={onChange} onEdit={editLine} />;
	}
	return (
		<View style={styles.card}>
			<View style={styles.inset}>{preview}</View>
			<LineRow {...rowProps}>
				<PriceRisePill line={line} />
			</LineRow>
			{isUnchecked && (
				<ChipGroup style={[styles.inset, styles.answers]}>
					{hasFigures(line) && (
						<Chip
							icon="checkmark"
							color="accent"
							label={t("review.accept")}
							onPress={() => onChange({ ...line, is_verified: true })}
						/>
					)}
					<Chip icon="create-outline" label={t("review.correct")} onPress={editLine} />
				</ChipGroup>
			)}
		</View>
	);
}

export default memo(BillLine, areRowPropsEqual);

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.md },
	inset: { paddingHorizontal: 14 },
	answers: { marginTop: -SPACING.md, paddingBottom: SPACING.sm },
});
