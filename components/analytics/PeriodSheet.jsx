import { useState } from "react";
import { StyleSheet } from "react-native";

import { useReportContext } from "../../hooks/useReport";
import { DEFAULT_PRESET, PERIOD_PRESETS, resolvePreset } from "../../utils/analytics/period";
import { Button, Chip, ChipGroup, DateField, Inline, Sheet } from "../ui";

/** Chooses a preset or two dates, as `onChange({ period, from, to })`. It is open while mounted. */
export default function PeriodSheet({ preset, period, onChange, onClose }) {
	const { t, format } = useReportContext();
	const today = format.getToday();
	const [{ from, to }, setDates] = useState(period ?? resolvePreset(DEFAULT_PRESET, today));

	function applyPeriod(filters) {
		onClose();
		onChange({ period: undefined, from: undefined, to: undefined, ...filters });
	}

	const footer = <Button label={t("filters.apply")} onPress={() => applyPeriod({ from, to })} />;
	return (
		<Sheet isOpen title={t("filters.period")} footer={footer} onClose={onClose}>
			<ChipGroup>
				{PERIOD_PRESETS.map((name) => (
					<Chip
						key={name}
						label={t(`presets.${name}`)}
						isSelected={name === preset}
						onPress={() => applyPeriod({ period: name })}
					/>
				))}
			</ChipGroup>
			<Inline gap="md" align="flex-start">
				<DateField
					label={t("filters.from")}
					value={from}
					maximum={today}
					style={styles.date}
					onChange={(day) => setDates({ from: day, to: day > to ? day : to })}
				/>
				<DateField
					label={t("filters.to")}
					value={to}
					maximum={today}
					style={styles.date}
					onChange={(day) => setDates({ from: day < from ? day : from, to: day })}
				/>
			</Inline>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	date: { flex: 1 },
});
