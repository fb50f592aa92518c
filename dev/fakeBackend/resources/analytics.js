/** Returns a report of `kind` that has no rows, unless `fields` adds them. */
export function createReport(kind, fields) {
	return {
		kind,
		filters: { from: "2027-01-01", to: "2027-01-02" },
		headline: {
			value: "0",
			previous_value: "0",
			previous_from: "2026-12-30",
			previous_to: "2026-12-31",
		},
		items: [],
		totals: {},
		step_day_count: 1,
		series: [],
		suppliers: [],
		entries: [],
		...fields,
	};
}

export const createState = () => ({ reports: {}, findings: [], averagePrices: [] });

export const handlers = {
	"GET /reports/:kind": ({ state, path }) => state.reports[path.kind] ?? createReport(path.kind),
	"GET /average-prices": ({ state }) => ({ items: state.averagePrices }),
	"GET /findings": ({ state }) => ({
		items: state.findings.filter(({ status }) => status === "open"),
		next_cursor: null,
	}),
	"PUT /findings/:id/dismissal": ({ state, path, body }) => {
		state.findings.find(({ id }) => id === path.id).status = body.is_dismissed
			? "dismissed"
			: "open";
	},
};
