import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADII } from "../../constants/theme";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useFormat } from "../../src/i18n/useFormat";
import { isPresent } from "../../utils/amounts";
import DraftHeaderFields from "../documents/DraftHeaderFields";
import { Card, createThemedStyles, Icon, Inline, Pill, Stack, Text, TextField } from "../ui";
import ServerImage from "./ServerImage";

function getTotalPill({ printed_total, has_total_mismatch }) {
	if (!isPresent(printed_total)) return { key: "noTotal", tone: "accent", icon: "alert-circle" };
	if (has_total_mismatch) return { key: "mismatch", tone: "error", icon: "alert-circle" };
	return { key: "match", tone: "success", icon: "checkmark-circle" };
}

/**
 * The summary of a bill's header, which opens its fields. They start open if one was not read.
 * `supplierName` is the name under which an unknown supplier will be created.
 */
export default function BillHeader({
	bill,
	document,
	supplierName,
	onChangeSupplierName,
	onChange,
}) {
	const { t } = useTranslation("photoBill");
	const styles = useStyles();
	const { formatDate } = useFormat();
	const names = useDocumentNames()(document);
	const { has_date, thumbnail_id } = bill.result;
	const isNewSupplier = !document.supplier_id && Boolean(bill.supplier_tax_id);
	const isDateAssumed = !has_date && document.date === bill.result.draft.date;
	const [isExpanded, setIsExpanded] = useState(
		!document.number || isDateAssumed || !(document.supplier_id || (isNewSupplier && supplierName)),
	);
	const { key, ...totalPill } = getTotalPill(document);
	const details = [
		document.number && t("number", { number: document.number }),
		formatDate(document.date),
		names.storeTo && t("header.store", { store: names.storeTo }),
	];
	return (
		<>
			<Card aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
				<Inline gap="md">
					<View style={styles.thumbnail}>
						<Icon name="document-text-outline" size={32} color="onGradient" />
						{thumbnail_id && (
							<ServerImage
								path={`/attachments/${thumbnail_id}`}
								accessibilityLabel={t("header.photo")}
								style={styles.photo}
							/>
						)}
					</View>
					<Stack gap="xs" style={styles.text}>
						<Text variant="subheading">
							{names.supplier?.name || supplierName || t("header.noSupplier")}
						</Text>
						<Text variant="caption" color="secondary">
							{details.filter(Boolean).join(" · ")}
						</Text>
						<Inline isWrapping gap="xs">
							<Pill label={t(`header.${key}`)} {...totalPill} />
							{isNewSupplier && (
								<Pill
									tone="info"
									label={t("header.newSupplier", { taxId: bill.supplier_tax_id })}
								/>
							)}
							{isDateAssumed && <Pill tone="accent" label={t("header.noDate")} />}
						</Inline>
					</Stack>
				</Inline>
			</Card>
			{isExpanded && isNewSupplier && (
				<TextField
					label={t("header.supplierName")}
					hint={t("header.supplierHint")}
					value={supplierName}
					maxLength={255}
					onChangeText={onChangeSupplierName}
				/>
			)}
			{isExpanded && <DraftHeaderFields document={document} onChange={onChange} />}
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	thumbnail: {
		width: 62,
		height: 80,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADII.small,
		backgroundColor: colors.paper,
	},
	photo: { position: "absolute", width: "100%", height: "100%" },
	text: { flex: 1 },
}));
