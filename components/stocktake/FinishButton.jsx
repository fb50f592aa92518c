import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { Button, ConfirmDialog } from "../ui";

/** Opens the review of the count `id`, after asking about `unresolved` (from `useUnresolvedLines`). */
export default memo(function FinishButton({ id, unresolved }) {
	const { t } = useTranslation("stocktake");
	const navigation = useNavigation();
	const [isAsking, setIsAsking] = useState(false);

	function finishCount() {
		setIsAsking(false);
		unresolved.lines.forEach((line) => unresolved.removeLine(line.id));
		navigation.navigate(ROUTES.stocktakeReview, { id });
	}

	return (
		<>
			<Button
				variant="link"
				label={t("count.finish")}
				onPress={unresolved.lines.length > 0 ? () => setIsAsking(true) : finishCount}
			/>
			<ConfirmDialog
				isOpen={isAsking}
				title={t("unresolved.finishTitle", { count: unresolved.lines.length })}
				message={t("unresolved.finishMessage")}
				confirmLabel={t("unresolved.finishAnyway")}
				cancelLabel={t("unresolved.keepCounting")}
				isDestructive
				onConfirm={finishCount}
				onClose={() => setIsAsking(false)}
			/>
		</>
	);
});
