import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useDocumentCommands } from "../../hooks/useDocumentCommands";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { usePosting } from "../../hooks/usePosting";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { findMissingField, formatDocumentTitle } from "../../utils/documents";
import {
	Button,
	EmptyState,
	Group,
	Icon,
	Row,
	Screen,
	Stack,
	StaleDataNotice,
	useSnackbar,
} from "../ui";
import DocumentActionBar from "./DocumentActionBar";
import DocumentLineList from "./DocumentLineList";
import DocumentMenu from "./DocumentMenu";
import DocumentNotices from "./DocumentNotices";
import { DOCUMENT_ICONS } from "./documentStyle";
import DraftHeaderFields from "./DraftHeaderFields";
import PostingDialog from "./PostingDialog";
import { useLineEditor } from "./useLineEditor";

function getStatusKey({ unmapped_line_count, queuedOperation, version }) {
	if (unmapped_line_count > 0) return "editor.attention";
	if (queuedOperation) return "editor.savedOnPhone";
	return version ? "editor.saved" : "editor.new";
}

/**
 * The screen of a draft that the employee may edit. `onUpdate(getChanges)` persists the fields
 * that `getChanges(draft)` returns. `firstLine` opens in the line editor at once.
 */
export default function DraftEditor({ document, query, firstLine, onUpdate }) {
	const { t } = useTranslation("documents");
	const navigation = useNavigation();
	const { haptics } = useAdapters();
	const { showError } = useSnackbar();
	const commands = useDocumentCommands(document);
	const posting = usePosting(document);
	const listRef = useRef(null);
	const lineEditor = useLineEditor({ document, firstLine, onUpdate });
	const [hasTriedPosting, setHasTriedPosting] = useState(false);
	const title = formatDocumentTitle(document, t);
	const isSaved = Boolean(document.version || document.queuedOperation);

	function postDraft() {
		setHasTriedPosting(true);
		const isIncomplete = findMissingField(document);
		if (!isIncomplete && document.unmapped_line_count === 0) return posting.post();
		haptics.error();
		listRef.current?.scrollToOffset({ offset: 0, animated: true });
		if (!isIncomplete) showError({ code: "unmapped_lines" });
	}

	const detailsAction = {
		label: t("editor.details"),
		icon: "time-outline",
		tone: "neutral",
		onPress: () => navigation.push(ROUTES.documentDetail, { id: document.id }),
	};
	const hasLines = document.lines.length > 0;
	const isProduction = document.type === "production";
	return (
		<Screen
			isScrollable={false}
			title={title}
			subtitle={t(getStatusKey(document), { count: document.unmapped_line_count })}
			headerRight={
				isSaved && <DocumentMenu title={title} commands={commands} firstActions={[detailsAction]} />
			}
			footer={
				<DocumentActionBar document={document}>
					{!isProduction && (
						<Button
							label={t("editor.addItem")}
							icon={hasLines ? undefined : "add"}
							variant={hasLines ? "secondary" : "primary"}
							isWide
							onPress={lineEditor.startAdding}
						/>
					)}
					{(hasLines || isProduction) && (
						<Button
							label={t("commands.post")}
							isWide
							isLoading={posting.isPending}
							onPress={postDraft}
						/>
					)}
				</DocumentActionBar>
			}
		>
			<DocumentLineList
				ref={listRef}
				document={document}
				onChangeLine={lineEditor.changeLine}
				onEditLine={lineEditor.editLine}
				ListHeaderComponent={
					<Stack>
						<StaleDataNotice query={query} />
						<DocumentNotices document={document} commands={commands} />
						<DraftHeader
							document={document}
							missingField={hasTriedPosting ? findMissingField(document) : undefined}
							onChange={(fields) => onUpdate(() => fields).catch(showError)}
						/>
					</Stack>
				}
				ListEmptyComponent={
					<EmptyState
						{...DOCUMENT_ICONS[document.type]}
						title={t("editor.emptyTitle")}
						message={t(isProduction ? "editor.emptyProduction" : "editor.emptyMessage")}
					/>
				}
			/>
			{lineEditor.sheets}
			<PostingDialog posting={posting} />
		</Screen>
	);
}

/** A draft that arrives complete shows a one-row summary, which leaves the screen to its lines. */
function DraftHeader({ document, missingField, onChange }) {
	const { formatDate } = useFormat();
	const names = useDocumentNames()(document);
	const [isExpanded, setIsExpanded] = useState(
		document.lines.length === 0 ||
			document.type === "production" ||
			Boolean(findMissingField(document)),
	);
	if (isExpanded || missingField) {
		return (
			<DraftHeaderFields document={document} missingField={missingField} onChange={onChange} />
		);
	}
	return (
		<Group>
			<Row
				{...DOCUMENT_ICONS[document.type]}
				title={names.subject || names.route}
				subtitle={[formatDate(document.date), names.subject && names.route]
					.filter(Boolean)
					.join(" · ")}
				trailing={<Icon name="create-outline" color="accent" />}
				aria-expanded={false}
				onPress={() => setIsExpanded(true)}
			/>
		</Group>
	);
}
