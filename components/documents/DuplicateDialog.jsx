import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { useOutbox } from "../../hooks/useOutbox";
import { linkDuplicate } from "../../services/postingService";
import { Group, Row, Sheet, Spinner, Text, useSnackbar } from "../ui";

/** Offers to open the posted copy of a delivery, which `params` describe, or to link a draft to it. */
export default function DuplicateDialog({ posting, params }) {
	const { t } = useTranslation("documents");
	const navigation = useNavigation();
	const { showMessage } = useSnackbar();
	const context = { queryClient: useQueryClient(), outbox: useOutbox() };
	const id = params.document_id;
	const linking = useOnlineAction(() => linkDuplicate(context, posting.document, id), {
		onSuccess() {
			showMessage(t("duplicate.linked"));
			navigation.replace(ROUTES.documentDetail, { id });
		},
	});

	function openFirstCopy() {
		posting.dismiss();
		navigation.push(ROUTES.documentDetail, { id });
	}

	return (
		<Sheet isOpen title={t("duplicate.title")} onClose={posting.dismiss}>
			<Text color="secondary">{t("duplicate.message", params)}</Text>
			<Group>
				<Row
					icon="document-text-outline"
					tone="neutral"
					title={t("duplicate.open")}
					isDisabled={linking.isPending}
					onPress={openFirstCopy}
				/>
				{posting.document.state === "draft" && (
					<Row
						icon="link"
						tone="info"
						title={t("duplicate.link")}
						subtitle={t("duplicate.linkHint")}
						trailing={linking.isPending && <Spinner />}
						isDisabled={linking.isPending}
						onPress={() => linking.mutate()}
					/>
				)}
			</Group>
		</Sheet>
	);
}
