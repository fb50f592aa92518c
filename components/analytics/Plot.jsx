import { View } from "react-native";
import { BarChart, LineChart } from "react-native-chart-kit/v2";
import { SvgXml } from "react-native-svg";

import { FONTS, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { useReportContext } from "../../hooks/useReport";
import { formatAxisValue, getLineColors } from "../../utils/analytics/chartModel";
import { renderChartSvg } from "../../utils/analytics/chartSvg";
import { Inline, Text, useTheme } from "../ui";

const DOT_STYLE = { width: SPACING.sm, height: SPACING.sm, borderRadius: SPACING.xs };

function createChartTheme(theme) {
	const { card, border, text, secondary } = theme.colors;
	return {
		background: card,
		plotBackground: card,
		grid: border,
		axis: border,
		text,
		mutedText: secondary,
		series: getLineColors(theme),
		typography: { fontFamily: FONTS.regular, axisLabelSize: TYPOGRAPHY.label.fontSize },
	};
}

export default function Plot({ chart, width, height }) {
	const context = useReportContext();
	const theme = useTheme();
	const accessibilityLabel = context.t("chart.label");
	const sharedProps = {
		width,
		height,
		accessibilityLabel,
		xKey: "label",
		theme: createChartTheme(theme),
		formatYLabel: (value) => formatAxisValue(value, context),
		showHorizontalGridLines: true,
		legend: false,
	};

	switch (chart.type) {
		case "pareto": {
			const { text } = renderChartSvg(
				chart,
				{ width, height, theme, fontFamily: FONTS.regular },
				context,
			);
			return (
				<View accessible role="img" aria-label={accessibilityLabel}>
					<SvgXml xml={text} width={width} height={height} />
				</View>
			);
		}
		case "bars":
			return (
				<BarChart {...sharedProps} data={chart.points} yKey="value" barRadius={2} yTickCount={4} />
			);
		case "area":
			return (
				<LineChart
					{...sharedProps}
					data={chart.points}
					series={[{ yKey: "value", strokeWidth: 2.5 }]}
					area
					areaFill={{ fromOpacity: 0.35, toOpacity: 0.02 }}
					showDots={false}
					labelStrategy="skip"
					labelMinGap={24}
					yDomain={{ includeZero: true, nice: true }}
				/>
			);
		default:
			return <PriceLines chart={chart} {...sharedProps} />;
	}
}

function PriceLines({ chart: { labels, lines }, ...props }) {
	const data = labels.map((label, dayIndex) => ({
		...lines.map(({ values }) => values[dayIndex]),
		label,
	}));
	const series = lines.map(({ label }, index) => ({ yKey: String(index), label, strokeWidth: 2 }));
	return (
		<>
			<LineChart
				{...props}
				data={data}
				series={series}
				connectNulls
				dots={{ radius: 2.5 }}
				labelStrategy="skip"
				labelMinGap={24}
				yDomain={{ includeZero: false, nice: true }}
			/>
			<Inline isWrapping gap="md">
				{lines.map(({ label }, index) => (
					<Inline key={label} gap="xs">
						<View style={[DOT_STYLE, { backgroundColor: props.theme.series[index] }]} />
						<Text variant="caption" color="secondary">
							{label}
						</Text>
					</Inline>
				))}
			</Inline>
		</>
	);
}
