import { useMutation } from "@tanstack/react-query";

import { useSnackbar } from "../components/ui";
import { useAdapters } from "../src/config/adapters";
import { useSessionStore } from "../src/stores/useSessionStore";
import { SPREADSHEET_TYPES } from "../utils/analytics/imports";
import { renderReportPdf } from "../utils/export/reportPdf";
import { useFilterNames, useReportContext } from "./useReport";

/** Returns a mutation that takes "pdf" or "xlsx" and shares all rows of `report`. It works offline. */
export function useReportExport(report) {
	const { t, format } = useReportContext();
	const { files, printer, sharing } = useAdapters();
	const { showError } = useSnackbar();
	const { facility, location } = useSessionStore((session) => session.profile);
	const names = useFilterNames(report.filters);

	async function createFile(extension) {
		const { from, to, basis } = report.filters;
		const name = `${t(`kinds.${report.kind}.title`)} ${from} ${to}.${extension}`;
		const context = {
			t,
			format,
			subtitle: [...new Set([facility.name, location.name])].join(", "),
			filterLabels: Object.entries({ ...names, basis: basis && t(`basis.${basis}`) }).map(
				([filter, value]) => [t(`filters.${filter}`), value],
			),
		};
		if (extension === "pdf")
			return printer.createPdf({ name, ...renderReportPdf(report, context) });
		// The spreadsheet library is large, so it loads on its first use.
		const { writeReportWorkbook } = require("../utils/export/reportWorkbook");
		return files.write({
			name,
			type: SPREADSHEET_TYPES[0],
			content: writeReportWorkbook(report, context),
		});
	}

	return useMutation({
		mutationFn: async (extension) => sharing.shareFile(await createFile(extension)),
		onError: (error) => showError(error),
	});
}
