import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Chip, ChipGroup, Inline, SectionLabel, SegmentedControl, Stack, Text } from "../ui";
import { toggleValue } from "./administrationForms";

const PREFIXES = Array.from({ length: 10 }, (_, digit) => `2${digit}`);
const ITEM_DIGIT_COUNTS = [4, 5, 6];
const WEIGHT_DECIMAL_COUNTS = [0, 1, 2, 3];
// The digits of an EAN-13 between its prefix and its check digit.
const PAYLOAD_DIGIT_COUNT = 10;
const SAMPLE_WEIGHT_KG = 2;

function LabelledControl({ label, children }) {
	return (
		<Stack gap="xs">
			<Text variant="captionStrong" color="secondary">
				{label}
			</Text>
			{children}
		</Stack>
	);
}

function SampleLabel({ prefixes, item_digits, weight_decimals }) {
	const { t } = useTranslation("administration");
	const weight = String(SAMPLE_WEIGHT_KG * 10 ** weight_decimals);
	const parts = [
		{ name: "prefix", digits: prefixes[0], color: "info" },
		{ name: "item", digits: "417".padStart(item_digits, "0"), color: "accent" },
		{
			name: "weight",
			digits: weight.padStart(PAYLOAD_DIGIT_COUNT - item_digits, "0"),
			color: "success",
		},
		{ name: "check", digits: "×", color: "secondary" },
	];
	return (
		<Card>
			<Inline justify="space-around" gap="xs" align="flex-start">
				{parts.map(({ name, digits, color }) => (
					<Stack key={name} gap="xs">
						<Text variant="subheading" color={color} align="center" isNumeric>
							{digits}
						</Text>
						<Text variant="caption" color="secondary" align="center">
							{t(`facility.sample.${name}`, { weight: SAMPLE_WEIGHT_KG })}
						</Text>
					</Stack>
				))}
			</Inline>
		</Card>
	);
}

/** Edits the `prefixes`, `item_digits` and `weight_decimals` of `form`. */
export default function WeightBarcodeFields({ form }) {
	const { t } = useTranslation("administration");
	const { prefixes } = form.values;
	const togglePrefix = (prefix) =>
		form.setValue("prefixes", toggleValue(prefixes, prefix, !prefixes.includes(prefix)).sort());
	const renderCountControl = (name, counts) => (
		<LabelledControl label={t(`facility.${name}`)}>
			<SegmentedControl
				options={counts.map((count) => ({ value: count, label: String(count) }))}
				value={form.values[name]}
				onChange={(count) => form.setValue(name, count)}
			/>
		</LabelledControl>
	);
	return (
		<Stack>
			<View>
				<SectionLabel title={t("facility.barcodes")} />
				<Text variant="caption" color="secondary">
					{t(prefixes.length > 0 ? "facility.barcodesHint" : "facility.barcodesOff")}
				</Text>
			</View>
			{prefixes.length > 0 && <SampleLabel {...form.values} />}
			<LabelledControl label={t("facility.prefixes")}>
				<ChipGroup>
					{PREFIXES.map((prefix) => (
						<Chip
							key={prefix}
							role="checkbox"
							aria-checked={prefixes.includes(prefix)}
							label={prefix}
							icon={prefixes.includes(prefix) ? "checkmark" : "add"}
							isSelected={prefixes.includes(prefix)}
							onPress={() => togglePrefix(prefix)}
						/>
					))}
				</ChipGroup>
			</LabelledControl>
			{renderCountControl("item_digits", ITEM_DIGIT_COUNTS)}
			{renderCountControl("weight_decimals", WEIGHT_DECIMAL_COUNTS)}
		</Stack>
	);
}
