import { useReportContext } from "../../hooks/useReport";
import { IMPORT_QUESTIONS } from "../../utils/analytics/imports";
import { formatPeriod } from "../../utils/analytics/period";
import { Banner, DetailRow, Group, GroupedList, Row, Stack } from "../ui";

const MAX_NAME_COUNT = 8;

/** What an import would save and each cell that stops a row. `onAnswer` takes request parameters. */
export default function ImportPreview({ kind, result, header, onAnswer }) {
	const { t, format } = useReportContext();
	const sections = [
		{
			title: t("import.problemsTitle", { count: result.invalid_row_count }),
			tone: "error",
			data: result.problems,
		},
		{ title: t("import.sample"), data: result.sample },
	];

	function renderItem({ item }) {
		if (item.code) {
			const suggestion =
				item.code === "unit_conflict" ? format.formatUnit(item.suggestion) : item.suggestion;
			return (
				<Row
					title={t("import.problemCell", {
						number: item.row_number,
						column: t(`import.columns.${kind}.${item.column}`),
					})}
					subtitle={t(`import.problems.${item.code}`, {
						value: item.value,
						suggestion,
						context: suggestion ? "suggested" : undefined,
					})}
				/>
			);
		}
		return (
			<Row
				title={item.name}
				subtitle={[
					item.date && format.formatDate(item.date),
					format.formatQuantity(item.qty, item.unit),
				]
					.filter(Boolean)
					.join(" · ")}
				value={format.formatCurrency(item.amount)}
			/>
		);
	}

	const listHeader = (
		<Stack>
			{header}
			<Questions problems={result.problems} onAnswer={onAnswer} />
			{result.row_count > 0 && <ImportTotals kind={kind} result={result} />}
			<Notices result={result} />
		</Stack>
	);
	return (
		<GroupedList sections={sections} renderItem={renderItem} ListHeaderComponent={listHeader} />
	);
}

export function ImportTotals({ kind, result }) {
	const { t, format } = useReportContext();
	return (
		<Group>
			{kind === "sales" ? (
				<DetailRow label={t("filters.period")} value={formatPeriod(result, format)} />
			) : (
				<DetailRow
					label={t("import.newItems")}
					value={format.formatNumber(result.new_item_count)}
				/>
			)}
			<DetailRow
				label={t(`import.${kind}.itemCount`)}
				value={format.formatNumber(result.item_count)}
			/>
			<DetailRow label={t(`import.${kind}.amount`)} value={format.formatCurrency(result.amount)} />
		</Group>
	);
}

function Questions({ problems, onAnswer }) {
	const { t } = useReportContext();
	return IMPORT_QUESTIONS.map(({ code, parameter, values }) => {
		const example = problems.find((problem) => problem.code === code)?.value;
		return (
			example && (
				<Group key={code} title={t("import.question", { example })} tone="accent">
					{values.map((value) => (
						<Row
							key={value}
							title={t(`import.answers.${value}`)}
							hasChevron
							onPress={() => onAnswer({ [parameter]: value })}
						/>
					))}
				</Group>
			)
		);
	});
}

function Notices({ result }) {
	const { t } = useReportContext();
	const names = result.names_without_recipe;
	const shownNames =
		names.length > MAX_NAME_COUNT ? [...names.slice(0, MAX_NAME_COUNT), "…"] : names;
	return (
		<>
			{result.row_count + result.invalid_row_count === 0 && (
				<Banner tone="error" message={t("errors.import_no_rows")} />
			)}
			{result.replaced_day_count > 0 && (
				<Banner
					tone="accent"
					icon="repeat"
					message={t("import.replaces", { count: result.replaced_day_count })}
				/>
			)}
			{names.length > 0 && (
				<Banner message={t("import.withoutRecipe", { names: shownNames.join(", ") })} />
			)}
		</>
	);
}
