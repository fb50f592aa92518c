const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

// Paper is white in both themes, so these colours are not tokens.
const PAGE_STYLE = `
	@page { margin: 14mm; }
	body { font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; color: #0f172a; }
	h1 { font-size: 16pt; margin: 0 0 2mm; }
	h2 { font-size: 12pt; margin: 6mm 0 2mm; }
	.subtitle, th, dt { color: #475569; }
	dl { display: grid; grid-template-columns: max-content 1fr; gap: 1mm 6mm; }
	dd { margin: 0; }
	table { width: 100%; border-collapse: collapse; margin-top: 5mm; }
	th, td { padding: 1.5mm 2mm; border-bottom: 0.2mm solid #cbd5e1; text-align: left; vertical-align: top; }
	td { overflow-wrap: anywhere; }
	tr { break-inside: avoid; }
	.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
	.total td { font-weight: 700; border-bottom: 0; }
	.signatures { display: flex; gap: 16mm; margin-top: 18mm; break-inside: avoid; }
	.signatures div { flex: 1; border-top: 0.2mm solid #0f172a; padding-top: 1mm; color: #475569; }
`;

class Markup {
	constructor(text) {
		this.text = text;
	}
}

function renderValue(value) {
	if (value instanceof Markup) return value.text;
	if (Array.isArray(value)) return value.map(renderValue).join("");
	if (value === null || value === undefined || value === false) return "";
	return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** Template tag that escapes every interpolated value except the results of other `html` tags. */
export function html(strings, ...values) {
	return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(""));
}

/** `fields` is `[label, value]` pairs; those without a value are left out. */
export function renderFields(fields) {
	const rows = fields
		.filter(([, value]) => value)
		.map(
			([label, value]) =>
				html`<dt>${label}</dt>
					<dd>${value}</dd>`,
		);
	return html`<dl>${rows}</dl>`;
}

/** `columns` is `{ title, isNumeric? }[]`; `rows` and `totalRows` are arrays of cell texts. */
export function renderTable({ columns, rows, totalRows = [] }) {
	const getClass = (index) => (columns[index].isNumeric ? "number" : "");
	const renderCells = (cells) =>
		cells.map((cell, index) => html`<td class="${getClass(index)}">${cell}</td>`);
	const headings = columns.map(
		({ title }, index) => html`<th class="${getClass(index)}">${title}</th>`,
	);
	return html`<table>
		<thead>
			<tr>
				${headings}
			</tr>
		</thead>
		<tbody>
			${rows.map(
				(cells) =>
					html`<tr>
						${renderCells(cells)}
					</tr>`,
			)}
			${totalRows.map(
				(cells) =>
					html`<tr class="total">
						${renderCells(cells)}
					</tr>`,
			)}
		</tbody>
	</table>`;
}

export function renderSignatures(labels) {
	return html`<div class="signatures">${labels.map((label) => html`<div>${label}</div>`)}</div>`;
}

/** Returns the complete page as the string that `printer.createPdf` takes. */
export function renderPage({ title, subtitle, language, content }) {
	return html`<!doctype html>
		<html lang="${language}">
			<head>
				<meta charset="utf-8" />
				<title>${title}</title>
				${new Markup(`<style>${PAGE_STYLE}</style>`)}
			</head>
			<body>
				<h1>${title}</h1>
				<div class="subtitle">${subtitle}</div>
				${content}
			</body>
		</html>`.text;
}
