import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useDocumentCommands } from "../../hooks/useDocumentCommands";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { usePosting } from "../../hooks/usePosting";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { formatDocumentTitle } from "../../utils/documents";
import {
	Button,
	ConfirmDialog,
	DetailRow,
	Group,
	Row,
	Screen,
	Stack,
	StaleDataNotice,
} from "../ui";
import DocumentActionBar from "./DocumentActionBar";
import DocumentAttachments from "./DocumentAttachments";
import DocumentHistory from "./DocumentHistory";
import DocumentLineList from "./DocumentLineList";
import DocumentMenu from "./DocumentMenu";
import DocumentNotices from "./DocumentNotices";
import DocumentPills from "./DocumentPills";
import { DOCUMENT_ICONS } from "./documentStyle";
import PostingDialog from "./PostingDialog";

/** The read-only screen of `document`, which came from `query`. */
export default function DocumentDetail({ document, query }) {
	const { t } = useTranslation("documents");
	const { formatDate, formatDateTime } = useFormat();
	const names = useDocumentNames()(document);
	const commands = useDocumentCommands(document);
	const title = formatDocumentTitle(document, t);
	const details = [
		[t("header.movedAt"), document.occurred_at && formatDateTime(document.occurred_at)],
		[t("header.source"), t(`sources.${document.source}`)],
		[t("inventorySystem:number"), document.state !== "draft" && document.external_id],
		[t("header.comment"), document.comment],
	].filter(([, value]) => value);

	const header = (
		<Stack>
			<StaleDataNotice query={query} />
			<Group>
				<Row
					{...DOCUMENT_ICONS[document.type]}
					title={names.subject || names.route || t(`types.${document.type}`)}
					subtitle={names.subject && names.route}
				>
					<DocumentPills document={document} t={t} />
				</Row>
				{details.map(([label, value]) => (
					<DetailRow key={label} label={label} value={value} />
				))}
			</Group>
			<DocumentNotices document={document} commands={commands} />
		</Stack>
	);
	const footer = (
		<Stack style={styles.listFooter}>
			<DocumentAttachments attachmentIds={document.attachment_ids} />
			{Boolean(document.version) && <DocumentHistory documentId={document.id} />}
		</Stack>
	);
	return (
		<Screen
			isScrollable={false}
			title={title}
			subtitle={formatDate(document.date)}
			headerRight={<DocumentMenu title={title} commands={commands} />}
			footer={<DetailActions document={document} commands={commands} />}
		>
			<DocumentLineList
				document={document}
				ListHeaderComponent={header}
				ListFooterComponent={footer}
				onRefresh={query.refetch}
			/>
		</Screen>
	);
}

function DetailActions({ document, commands }) {
	const { t } = useTranslation("documents");
	const navigation = useNavigation();
	const canOpenRoute = useCanOpenRoute();
	const posting = usePosting(document);
	const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
	const { id, type, state } = document;
	const countRoute = document.state === "draft" ? ROUTES.stocktakeCount : ROUTES.stocktakeReview;
	const isEditable = commands.canEdit && type !== "stocktake";
	const needsMatching = isEditable && document.unmapped_line_count > 0;
	const postingProps = { isWide: true, isLoading: posting.isPending };

	const buttons = [
		isEditable && (
			<Button
				key="edit"
				label={t(needsMatching ? "commands.matchLines" : "actions.edit")}
				variant={needsMatching ? "primary" : "secondary"}
				isWide
				onPress={() => navigation.popTo(ROUTES.documentEditor, { id })}
			/>
		),
		commands.canCancel && (
			<Button
				key="cancel"
				label={t("commands.cancel")}
				variant="danger"
				{...postingProps}
				onPress={() => setIsConfirmingCancel(true)}
			/>
		),
		commands.canRepeat && state !== "draft" && (
			<Button
				key="repeat"
				label={t("commands.repeat")}
				variant="secondary"
				isWide
				onPress={commands.repeat}
				style={styles.repeatButton}
			/>
		),
		type === "stocktake" && canOpenRoute(countRoute) && (
			<Button
				key="count"
				label={t("commands.openCount")}
				variant="secondary"
				isWide
				onPress={() => navigation.navigate(countRoute, { id })}
			/>
		),
		(isEditable || commands.canRepost) && !needsMatching && (
			<Button
				key="post"
				label={t(isEditable ? "commands.post" : "commands.repost")}
				{...postingProps}
				onPress={posting.post}
			/>
		),
	].filter(Boolean);

	return (
		<>
			<DocumentActionBar document={document}>
				{buttons.length > 0 ? (
					buttons
				) : (
					<Button
						label={t("commands.sharePdf")}
						variant="secondary"
						isWide
						onPress={commands.shareDocument}
					/>
				)}
			</DocumentActionBar>
			<ConfirmDialog
				isOpen={isConfirmingCancel}
				title={t("commands.cancelTitle")}
				message={t("commands.cancelMessage")}
				confirmLabel={t("commands.cancelConfirm")}
				cancelLabel={t("commands.keepPosted")}
				isDestructive
				onClose={() => setIsConfirmingCancel(false)}
				onConfirm={() => {
					setIsConfirmingCancel(false);
					posting.cancel();
				}}
			/>
			<PostingDialog posting={posting} />
		</>
	);
}

const styles = StyleSheet.create({
	listFooter: { paddingBottom: SPACING.lg },
	// Its label is one word, so with large text its neighbour wraps instead.
	repeatButton: { flexShrink: 0 },
});
