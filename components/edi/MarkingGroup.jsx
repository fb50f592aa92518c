import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEdiAction } from "../../hooks/useEdiActions";
import { useEdiInbox, useMarkCodes } from "../../hooks/useEdiQueries";
import { checkMarkCodes } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { MARK_CODES_ROUTE } from "../../utils/edi";
import { Group, IconButton, Row, Spinner } from "../ui";
import { formatCheckTime } from "./formatEdiDocument";
import MarkCodeRow from "./MarkCodeRow";
import PackageScanSheet from "./PackageScanSheet";

const PREVIEW_CODE_COUNT = 3;

/** The codes of an EdiDocument that need attention, the way to all of them, and the scanner. */
export default function MarkingGroup({ document }) {
	const { t } = useTranslation("edi");
	const navigation = useNavigation();
	const format = useFormat();
	const { summary, content } = document;
	const { inbox } = useEdiInbox();
	const { records: markCodes } = useMarkCodes(summary.id);
	const [isScanning, setIsScanning] = useState(false);
	const checking = useEdiAction(() => checkMarkCodes({ path: { id: summary.id } }));
	const canCheck = summary.code_count > 0 && inbox?.is_marking_connected;
	const isChecking = summary.is_checking || checking.isPending;

	function describeCheck() {
		if (isChecking) return t("marking.checking");
		if (summary.code_count === 0) return t("marking.volumeOnly");
		if (inbox?.is_marking_connected === false) return t("errors.edi_marking_not_connected");
		if (summary.check_error) {
			return t("marking.checkFailed", { cause: getErrorMessage({ code: summary.check_error }) });
		}
		return summary.checked_at
			? formatCheckTime(summary.checked_at, t, format)
			: t("marking.notChecked");
	}

	const checkButton = isChecking ? (
		<Spinner />
	) : (
		<IconButton
			icon="refresh"
			color="accent"
			label={t("marking.check")}
			onPress={() => checking.mutate()}
		/>
	);
	return (
		<>
			<Group
				title={t("marking.title")}
				tone={summary.early_withdrawn_count > 0 ? "error" : undefined}
			>
				<Row
					icon="qr-code-outline"
					tone="marking"
					title={
						summary.code_count > 0
							? t("marking.allCodes", { count: summary.code_count })
							: t("filters.marked")
					}
					subtitle={describeCheck()}
					hasChevron={!canCheck}
					accessory={canCheck && checkButton}
					onPress={() => navigation.navigate(MARK_CODES_ROUTE, { id: summary.id })}
				/>
				{markCodes
					.filter(({ status }) => status !== "in_circulation")
					.slice(0, PREVIEW_CODE_COUNT)
					.map((markCode) => (
						<MarkCodeRow key={markCode.position} markCode={markCode} lines={content.lines} />
					))}
				<Row
					icon="scan-outline"
					tone="accent"
					title={t("scan.title")}
					hasChevron
					onPress={() => setIsScanning(true)}
				/>
			</Group>
			{isScanning && <PackageScanSheet document={document} onClose={() => setIsScanning(false)} />}
		</>
	);
}
