import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReportContext } from "../../hooks/useReport";
import { Inline, ProgressBar, Stack, Text } from "../ui";

const CHART_HEIGHT = 180;

/** Draws the result of `createChartModel`. The table below it has the same figures as text. */
export default memo(function ReportChart({ chart }) {
	return (
		<Stack gap="sm">
			{chart.title ? (
				<Text variant="captionStrong" color="secondary">
					{chart.title}
				</Text>
			) : null}
			{chart.type === "ranking" ? <Ranking points={chart.points} /> : <LazyPlot chart={chart} />}
		</Stack>
	);
});

/** The chart library loads once there is a width, so after the report's first frame. */
function LazyPlot({ chart }) {
	const [width, setWidth] = useState(0);
	const Plot = width > 0 ? require("./Plot").default : null;
	return (
		<View
			testID="chart"
			style={styles.plot}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			{Plot && <Plot chart={chart} width={width} height={CHART_HEIGHT} />}
		</View>
	);
}

function Ranking({ points }) {
	const { format } = useReportContext();
	return points.map(({ label, value }, index) => (
		<Stack key={index} gap="xs">
			<Inline>
				<Text variant="caption" numberOfLines={1} style={styles.name}>
					{label}
				</Text>
				<Text variant="captionStrong" isNumeric>
					{format.formatCurrency(value, { digits: 0 })}
				</Text>
			</Inline>
			<ProgressBar progress={value / points[0].value} label={label} />
		</Stack>
	));
}

const styles = StyleSheet.create({
	plot: { minHeight: CHART_HEIGHT },
	name: { flex: 1 },
});
