import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useDocumentCommands } from "../../hooks/useDocumentCommands";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { invalidateResources } from "../../services/cache/queryClient";
import { linkPhotoBill } from "../../src/api/generated";
import { isPresent } from "../../utils/amounts";
import DocumentNotices from "../documents/DocumentNotices";
import { Banner, Button, useSnackbar } from "../ui";

/** A draft's usual notices, and those about pages. `onAddPage` is absent once the draft is saved. */
export default function BillNotices({ bill, document, onAddPage }) {
	const { t } = useTranslation("photoBill");
	const navigation = useNavigation();
	const queryClient = useQueryClient();
	const { showMessage } = useSnackbar();
	const commands = useDocumentCommands(document);
	const { unreadable_pages, skipped_pages, duplicate_of_id } = bill.result;
	const linking = useOnlineAction(() => linkPhotoBill({ path: { id: bill.id } }), {
		onSuccess() {
			showMessage(t("duplicate.linked"));
			navigation.replace(ROUTES.documentDetail, { id: duplicate_of_id });
			invalidateResources(queryClient, ["documents"]);
		},
	});
	const mayLackPage =
		!isPresent(document.printed_total) ||
		(document.has_total_mismatch && Number(document.total) < Number(document.printed_total));
	return (
		<>
			<DocumentNotices document={document} commands={commands} />
			{onAddPage && duplicate_of_id && (
				<Button
					label={t("duplicate.link")}
					variant="tonal"
					icon="attach"
					isLoading={linking.isPending}
					onPress={() => linking.mutate()}
				/>
			)}
			{Object.entries({ unreadable: unreadable_pages, skipped: skipped_pages }).map(
				([kind, pages]) =>
					pages.length > 0 && (
						<Banner
							key={kind}
							tone="accent"
							message={t(`pages.${kind}`, { pages: pages.join(", ") })}
						/>
					),
			)}
			{onAddPage && mayLackPage && (
				<Banner title={t("pages.missing")} message={t("pages.add")} onPress={onAddPage} />
			)}
		</>
	);
}
