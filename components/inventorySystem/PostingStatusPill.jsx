import { useTranslation } from "react-i18next";

import { Pill } from "../ui";
import { getPostingStage, POSTING_STAGES } from "./postingStatus";

export default function PostingStatusPill({ document }) {
	const { t } = useTranslation("inventorySystem");
	const stage = getPostingStage(document);
	return stage && <Pill {...POSTING_STAGES[stage]} label={t(`stages.${stage}.label`)} />;
}
