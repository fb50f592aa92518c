import { useState } from "react";

import { ROUTES } from "../../constants/routes";
import { useStores } from "../../hooks/useCatalog";
import { useImport } from "../../hooks/useImport";
import { useReportContext } from "../../hooks/useReport";
import { useAdapters } from "../../src/config/adapters";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { getErrorMessage } from "../../src/i18n";
import { IMPORT_COLUMNS, IMPORT_ROUTES, SPREADSHEET_TYPES } from "../../utils/analytics/imports";
import { ADMIN_ROUTES } from "../administration/routeNames";
import ImportPreview, { ImportTotals } from "../analytics/ImportPreview";
import PostingDialog from "../documents/PostingDialog";
import {
	ActionBar,
	Banner,
	Button,
	DateField,
	EmptyState,
	Group,
	QueryState,
	Row,
	Screen,
	SelectField,
	Skeleton,
	Stack,
	Text,
	useSnackbar,
} from "../ui";

export default function ImportScreen({ route, navigation }) {
	const kind = route.name === IMPORT_ROUTES.sales ? "sales" : "items";
	const { t, format } = useReportContext();
	const { files } = useAdapters();
	const { showError } = useSnackbar();
	const { stores, query: storesQuery } = useStores();
	const [file, setFile] = useState(null);
	const [options, setOptions] = useState({});
	const parameters = { store_id: stores[0]?.id, ...options };
	const { preview, saving } = useImport(kind, file, parameters);
	const changeOptions = (changes) => setOptions({ ...options, ...changes });
	const result = preview.data;

	async function chooseFile() {
		const [picked] = await files.pick({ types: SPREADSHEET_TYPES });
		if (!picked) return;
		// A file that was corrected and picked again can have the same URI.
		setFile({ ...picked, pickedAt: Date.now() });
		changeOptions({ date_order: undefined, decimal_mark: undefined });
	}
	const handleChooseFile = () => chooseFile().catch(showError);
	const saveRows = (more) =>
		saving.mutate({ skip_invalid_rows: result.invalid_row_count > 0, ...more });

	if (saving.data) return <ImportDone kind={kind} result={saving.data} navigation={navigation} />;
	if (stores.length === 0) {
		return <NoStores kind={kind} query={storesQuery} navigation={navigation} />;
	}

	const fields = (
		<Stack>
			{file && (
				<Group>
					<Row
						icon="document-outline"
						tone="success"
						title={file.name}
						subtitle={t("import.chooseAnother")}
						hasChevron
						isDisabled={saving.isPending}
						onPress={handleChooseFile}
					/>
				</Group>
			)}
			<SelectField
				label={t("filters.store")}
				hint={t("import.storeHint")}
				options={stores.map(({ id, name }) => ({ value: id, label: name }))}
				value={parameters.store_id}
				onChange={(store_id) => changeOptions({ store_id })}
			/>
			{kind === "items" && (
				<DateField
					label={t("import.items.date")}
					hint={t(options.date ? "import.items.dayStart" : "import.items.now")}
					value={options.date ?? format.getToday()}
					maximum={format.getToday()}
					onChange={(date) =>
						changeOptions({ date: date === format.getToday() ? undefined : date })
					}
				/>
			)}
		</Stack>
	);
	const hasRows = result?.row_count > 0;
	const footer = (
		<ActionBar
			summary={
				hasRows && result.invalid_row_count > 0
					? t("import.skips", { count: result.invalid_row_count })
					: undefined
			}
		>
			{hasRows ? (
				<Button
					label={t("import.save", { count: result.row_count })}
					isLoading={saving.isPending}
					onPress={() => saveRows()}
				/>
			) : (
				<Button
					label={t("import.choose")}
					icon="attach"
					isLoading={preview.isFetching}
					onPress={handleChooseFile}
				/>
			)}
		</ActionBar>
	);
	return (
		<Screen isScrollable={!result} title={t(`import.${kind}.title`)} footer={footer}>
			{result ? (
				<ImportPreview kind={kind} result={result} header={fields} onAnswer={changeOptions} />
			) : (
				<>
					{preview.error && (
						<RefusalBanner kind={kind} error={preview.error} onRetry={() => preview.refetch()} />
					)}
					{fields}
					{preview.isFetching ? <Skeleton rowCount={3} /> : <FormatGuide kind={kind} />}
				</>
			)}
			<PostingDialog
				posting={{ action: "post", error: saving.error, dismiss: saving.reset, resend: saveRows }}
			/>
		</Screen>
	);
}

/** An import needs a store, which a new facility does not have. */
function NoStores({ kind, query, navigation }) {
	const { t } = useReportContext();
	const canAddStore = useCanOpenRoute()(ADMIN_ROUTES.locations);
	return (
		<Screen title={t(`import.${kind}.title`)}>
			<QueryState query={query}>
				{() => (
					<EmptyState
						icon="storefront-outline"
						title={t("import.noStores.title")}
						message={t(canAddStore ? "import.noStores.message" : "import.noStores.askMessage")}
						actionLabel={canAddStore && t("administration:locations.addStore")}
						onAction={() => navigation.navigate(ADMIN_ROUTES.locations)}
					/>
				)}
			</QueryState>
		</Screen>
	);
}

function joinColumns(kind, columns, t) {
	return columns.map((column) => t(`import.columns.${kind}.${column}`)).join(", ");
}

function RefusalBanner({ kind, error, onRetry }) {
	const { t } = useReportContext();
	const { columns, sheets } = error.params ?? {};
	const params = {
		...error.params,
		columns: columns && joinColumns(kind, columns, t),
		sheets: sheets?.join(", "),
	};
	const retryProps = !(error.status < 500) && { actionLabel: t("actions.retry"), onPress: onRetry };
	return (
		<Banner
			tone="error"
			title={t("import.refused")}
			message={getErrorMessage({ code: error.code, params })}
			{...retryProps}
		/>
	);
}

function FormatGuide({ kind }) {
	const { t } = useReportContext();
	return (
		<>
			<Group title={t("import.guide")}>
				{Object.entries(IMPORT_COLUMNS[kind]).map(([need, columns]) => (
					<Row key={need} title={t(`import.${need}`)} subtitle={joinColumns(kind, columns, t)} />
				))}
			</Group>
			<Text variant="caption" color="secondary">
				{t(`import.${kind}.explanation`)}
			</Text>
		</>
	);
}

function ImportDone({ kind, result, navigation }) {
	const { t } = useReportContext();
	const openResult = () =>
		kind === "sales"
			? navigation.replace(ROUTES.report, { kind: "sales", from: result.from, to: result.to })
			: navigation.replace(ROUTES.stock);
	const footer = (
		<ActionBar>
			<Button label={t(`import.${kind}.open`)} onPress={openResult} />
		</ActionBar>
	);
	return (
		<Screen title={t(`import.${kind}.title`)} footer={footer}>
			<EmptyState
				icon="checkmark-done-outline"
				tone="success"
				title={t("import.saved", { count: result.row_count })}
				message={t(`import.${kind}.done`)}
			/>
			<ImportTotals kind={kind} result={result} />
		</Screen>
	);
}
