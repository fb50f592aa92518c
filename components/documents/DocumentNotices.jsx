import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { getErrorMessage } from "../../src/i18n";
import PostingStatusNotice from "../inventorySystem/PostingStatusNotice";
import { Banner } from "../ui";

/** Banners for whatever keeps `document` from being posted or needs a second look. */
export default function DocumentNotices({ document, commands }) {
	const { t } = useTranslation("documents");
	const navigation = useNavigation();
	return (
		<>
			{document.refusal && (
				<Banner
					tone="error"
					title={t("notices.refused")}
					message={getErrorMessage(document.refusal)}
					onPress={() => navigation.navigate(ROUTES.sync)}
				/>
			)}
			<PostingStatusNotice document={document} />
			{document.duplicate_of_id && document.state === "draft" && (
				<Banner
					tone="accent"
					title={t("duplicate.title")}
					message={t("duplicate.open")}
					onPress={() => navigation.push(ROUTES.documentDetail, { id: document.duplicate_of_id })}
				/>
			)}
			{document.has_total_mismatch && (
				<Banner
					tone="accent"
					message={t("notices.totalMismatch", {
						total: document.total,
						printed: document.printed_total,
					})}
				/>
			)}
			{document.has_vat_mismatch && (
				<Banner
					tone="accent"
					message={t("notices.vatMismatch", { total: document.vat, printed: document.printed_vat })}
				/>
			)}
			{commands.hasClaim && (
				<Banner
					icon="document-text-outline"
					message={t("shortage.claim", { claim: document.claim_total })}
					actionLabel={t("actions.share")}
					onPress={commands.shareClaim}
				/>
			)}
		</>
	);
}
