import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOnlineAction } from "../../hooks/useOnlineAction";
import { matchMarkCode } from "../../src/api/generated";
import { useAdapters } from "../../src/config/adapters";
import { getErrorMessage } from "../../src/i18n";
import { GOODS_BARCODE_TYPES } from "../../utils/barcode/parseBarcode";
import { describeScan } from "../../utils/edi";
import BarcodeScanner from "../scanner/BarcodeScanner";
import { Banner, Group, Sheet } from "../ui";
import MarkCodeRow from "./MarkCodeRow";

const RESULT_TONES = {
	listed: "success",
	counted: "success",
	packaged: "accent",
	other_unit: "error",
	absent: "error",
};

function getTone({ result, mark_code }) {
	return result === "listed" && mark_code.status !== "in_circulation"
		? "accent"
		: RESULT_TONES[result];
}

/** Tells whether a scanned package belongs to `document`, an EdiDocument. It is open while mounted. */
export default function PackageScanSheet({ document, onClose }) {
	const { t } = useTranslation("edi");
	const { haptics } = useAdapters();
	const matching = useOnlineAction(
		async (scan) =>
			(await matchMarkCode({ path: { id: document.summary.id }, body: describeScan(scan) })).data,
		{
			onSuccess: (match) => (getTone(match) === "success" ? haptics.success() : haptics.error()),
			onError: () => haptics.error(),
		},
	);
	const match = matching.data;
	return (
		<Sheet isOpen title={t("scan.title")} subtitle={t("scan.hint")} onClose={onClose}>
			<BarcodeScanner
				barcodeTypes={GOODS_BARCODE_TYPES}
				isPaused={matching.isPending}
				style={styles.viewfinder}
				onScan={(scan) => matching.mutate(scan)}
			/>
			{matching.error && <Banner tone="error" message={getErrorMessage(matching.error)} />}
			{match && (
				<Banner
					tone={getTone(match)}
					title={t(`scan.${match.result}.title`)}
					message={t(`scan.${match.result}.message`)}
				/>
			)}
			{RESULT_TONES[match?.result] === "success" && (
				<Group>
					<MarkCodeRow markCode={match.mark_code} lines={document.content.lines} />
				</Group>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ viewfinder: { height: 240 } });
