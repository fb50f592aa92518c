import { html } from "../export/html";
import { formatAxisValue, getLineColors } from "./chartModel";
import { CLASS_TONES } from "./reportKinds";

const MARGINS = { left: 56, right: 38, top: 10, bottom: 24 };
const MAX_LABEL_COUNT = 6;
const MAX_NAME_LENGTH = 22;

/** Returns round ticks from at most `min` to at least `max`. */
function createTicks(min, max) {
	const roughStep = (max - min || Math.abs(max) || 1) / 4;
	const power = 10 ** Math.floor(Math.log10(roughStep));
	const step = power * [1, 2, 5, 10].find((factor) => factor * power >= roughStep);
	const first = Math.floor(min / step);
	const count = Math.max(2, Math.ceil(max / step) - first + 1);
	return Array.from({ length: count }, (_, index) => (first + index) * step);
}

function createPlot(chart, { width, height }) {
	const values = chart.lines?.flatMap((line) => line.values.filter((value) => value !== null)) ?? [
		0,
		...chart.points.map(({ value }) => value),
	];
	const ticks = createTicks(Math.min(...values), Math.max(...values));
	const labels = chart.labels ?? chart.points.map(({ label }) => label);
	const [right, bottom] = [width - MARGINS.right, height - MARGINS.bottom];
	const bandWidth = (right - MARGINS.left) / labels.length;
	const getShareY = (share) => bottom - share * (bottom - MARGINS.top);
	return {
		ticks,
		labels,
		right,
		bottom,
		bandWidth,
		getShareY,
		getX: (index) => MARGINS.left + (index + 0.5) * bandWidth,
		getY: (value) => getShareY((value - ticks[0]) / (ticks.at(-1) - ticks[0])),
	};
}

function renderText(x, y, anchor, text) {
	return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

function renderBars(points, plot, getColor) {
	const width = plot.bandWidth * (plot.bandWidth > 4 ? 0.7 : 1);
	return points.map((point, index) => {
		const [top, bottom] = [
			plot.getY(Math.max(point.value, 0)),
			plot.getY(Math.min(point.value, 0)),
		];
		return html`<rect
			x="${plot.getX(index) - width / 2}"
			y="${top}"
			width="${width}"
			height="${bottom - top}"
			fill="${getColor(point)}"
		/>`;
	});
}

function renderLine(coordinates, color) {
	return html`<polyline
		points="${coordinates.join(" ")}"
		fill="none"
		stroke="${color}"
		stroke-width="2"
		stroke-linejoin="round"
	/>`;
}

function renderDots(coordinates, color) {
	return coordinates.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="2.5" fill="${color}" />`);
}

function renderLabels(plot) {
	const step = Math.ceil(plot.labels.length / MAX_LABEL_COUNT);
	return plot.labels.map(
		(label, index) =>
			index % step === 0 &&
			renderText(plot.getX(index), plot.bottom + 16, "middle", label.slice(0, MAX_NAME_LENGTH)),
	);
}

/** Bars in the colours of their classes, under the cumulative share on its own axis. */
function renderPareto({ points }, plot, { colors, tones }) {
	const classLabels = Object.keys(CLASS_TONES).map((name) => {
		const indexes = points.flatMap((point, index) => (point.class === name ? [index] : []));
		return (
			indexes.length > 0 &&
			renderText(plot.getX((indexes[0] + indexes.at(-1)) / 2), plot.bottom + 16, "middle", name)
		);
	});
	const cumulative = points.map((point, index) => [
		plot.getX(index),
		plot.getShareY(point.cumulativeShare / 100),
	]);
	const limitY = plot.getShareY(0.8);
	return [
		renderBars(points, plot, (point) => tones[CLASS_TONES[point.class]].color),
		html`<line
			x1="${MARGINS.left}"
			x2="${plot.right}"
			y1="${limitY}"
			y2="${limitY}"
			stroke="${colors.outline}"
			stroke-dasharray="3 4"
		/>`,
		renderLine(cumulative, colors.info),
		[0, 80, 100].map((percent) =>
			renderText(plot.right + 5, plot.getShareY(percent / 100) + 4, "start", `${percent}%`),
		),
		classLabels,
	];
}

function renderMarks(chart, plot, theme) {
	const colors = getLineColors(theme);
	const toCoordinates = (values) =>
		values.flatMap((value, index) =>
			value === null ? [] : [[plot.getX(index), plot.getY(value)]],
		);
	switch (chart.type) {
		case "pareto":
			return renderPareto(chart, plot, theme);
		case "area":
			return [
				renderLine(toCoordinates(chart.points.map(({ value }) => value)), colors[0]),
				renderLabels(plot),
			];
		case "lines":
			return [
				chart.lines.map(({ values }, index) => [
					renderLine(toCoordinates(values), colors[index]),
					renderDots(toCoordinates(values), colors[index]),
				]),
				renderLabels(plot),
			];
		default:
			return [renderBars(chart.points, plot, () => colors[0]), renderLabels(plot)];
	}
}

/** Draws a chart model as SVG markup: every type for the PDF, and the Pareto chart for the screen too. */
export function renderChartSvg(chart, { width, height, theme, fontFamily }, context) {
	const plot = createPlot(chart, { width, height });
	const grid = plot.ticks.map((tick) => [
		html`<line
			x1="${MARGINS.left}"
			x2="${plot.right}"
			y1="${plot.getY(tick)}"
			y2="${plot.getY(tick)}"
			stroke="${theme.colors.border}"
		/>`,
		renderText(MARGINS.left - 6, plot.getY(tick) + 4, "end", formatAxisValue(tick, context)),
	]);
	return html`<svg xmlns="http://www.w3.org/2000/svg" width="100%" viewBox="0 0 ${width} ${height}">
		<g font-family="${fontFamily}" font-size="11" fill="${theme.colors.secondary}">
			${grid}${renderMarks(chart, plot, theme)}
		</g>
	</svg>`;
}
