import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useDocumentCommands } from "../../hooks/useDocumentCommands";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { usePosting } from "../../hooks/usePosting";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import {
	createLine,
	findMissingField,
	formatDocumentTitle,
	isPurchase,
	MAX_LINE_COUNT,
} from "../../utils/documents";
import ItemPicker from "../modals/ItemPicker";
import LineEditorSheet from "../modals/LineEditorSheet";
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

function upsertLine(lines, line, index = lines.length) {
	if (lines.some(({ id }) => id === line.id)) {
		return lines.map((other) => (other.id === line.id ? line : other));
	}
	return [...lines.slice(0, index), line, ...lines.slice(index)];
}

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
	const { showMessage, showError } = useSnackbar();
	const commands = useDocumentCommands(document);
	const posting = usePosting(document);
	const listRef = useRef(null);
	const [editedLine, setEditedLine] = useState(firstLine ?? null);
	const [isAdding, setIsAdding] = useState(false);
	const [hasTriedPosting, setHasTriedPosting] = useState(false);
	const title = formatDocumentTitle(document, t);
	const isSaved = Boolean(document.version || document.queuedOperation);

	const saveLine = (line, index) =>
		onUpdate(({ lines }) => ({ lines: upsertLine(lines, line, index) }));

	async function finishLine(line, { keepsAdding }) {
		await saveLine(line);
		haptics.tick();
		setEditedLine(null);
		setIsAdding(keepsAdding && document.lines.length + 1 < MAX_LINE_COUNT);
	}

	async function removeLine(line) {
		const index = document.lines.findIndex(({ id }) => id === line.id);
		await onUpdate(({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) }));
		setEditedLine(null);
		showMessage(t("editor.lineRemoved"), {
			label: t("actions.undo"),
			onPress: () => saveLine(line, index).catch(showError),
		});
	}

	function startAdding() {
		if (document.lines.length >= MAX_LINE_COUNT) showError({ code: "too_many_lines" });
		else setIsAdding(true);
	}

	function post() {
		setHasTriedPosting(true);
		const isIncomplete = findMissingField(document);
		if (!isIncomplete && document.unmapped_line_count === 0) return posting.post();
		haptics.error();
		listRef.current?.scrollToOffset({ offset: 0, animated: true });
		if (!isIncomplete) showError({ code: "unmapped_lines" });
	}

	const lineSheet = editedLine && (
		<LineEditorSheet
			key={editedLine.id}
			line={editedLine}
			hasPrices={isPurchase(document)}
			canBeShort={document.type === "receipt"}
			storeId={document.store_from_id}
			onSave={(line) => finishLine(line, { keepsAdding: false })}
			onSaveAndNext={editedLine.qty ? undefined : (line) => finishLine(line, { keepsAdding: true })}
			onRemove={editedLine.qty ? () => removeLine(editedLine).catch(showError) : undefined}
			onClose={() => setEditedLine(null)}
		/>
	);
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
							icon="add"
							variant={hasLines ? "secondary" : "primary"}
							isWide
							onPress={startAdding}
						/>
					)}
					{(hasLines || isProduction) && (
						<Button
							label={t("commands.post")}
							isWide
							isLoading={posting.isPending}
							onPress={post}
						/>
					)}
				</DocumentActionBar>
			}
		>
			<DocumentLineList
				ref={listRef}
				document={document}
				onChangeLine={(line) => saveLine(line).catch(showError)}
				onEditLine={setEditedLine}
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
			{isAdding ? (
				<ItemPicker
					storeId={document.store_from_id}
					onSelect={(item) =>
						setEditedLine(createLine(item, { vat_rate: document.lines.at(-1)?.vat_rate }))
					}
					onClose={() => setIsAdding(false)}
				>
					{lineSheet}
				</ItemPicker>
			) : (
				lineSheet
			)}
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
