import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADII, SPACING } from "../../constants/theme";
import { useItems } from "../../hooks/useCatalog";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { isPresent } from "../../utils/amounts";
import { mapLine } from "../../utils/documents";
import { parsePositiveField } from "../../utils/lineForm";
import ItemPicker from "../modals/ItemPicker";
import {
	Button,
	Chip,
	ChipGroup,
	createThemedStyles,
	DecimalField,
	Inline,
	Row,
	Text,
} from "../ui";
import { formatLineFigures } from "./formatLine";

const MAX_SUGGESTION_COUNT = 3;

/**
 * Asks for what `line` lacks: its item, then its pack factor. It belongs in a Group or GroupedList
 * and calls `onChange(line)`. `preview` replaces the line's text, for example with a photo crop.
 */
export default function LineMappingCard({ line, preview, onChange, onEdit }) {
	const { t } = useTranslation("documents");
	const styles = useStyles();
	const format = useFormat();
	const { haptics } = useAdapters();
	const { itemsById } = useItems();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const item = itemsById.get(line.item_id);
	const suggestions = (line.suggested_item_ids ?? [])
		.map((id) => itemsById.get(id))
		.filter(Boolean)
		.slice(0, MAX_SUGGESTION_COUNT);

	function changeLine(changed) {
		setIsPickerOpen(false);
		haptics.tick();
		onChange(changed);
	}

	return (
		<View style={styles.card}>
			<View style={styles.inset}>
				{preview ??
					(Boolean(line.raw_text) && (
						<View style={styles.paper}>
							<Text variant="caption" color="onGradient">
								{line.raw_text}
							</Text>
						</View>
					))}
			</View>
			<Row
				title={item?.name ?? t("mapping.question")}
				subtitle={formatLineFigures(line, item, format)}
				value={isPresent(line.amount) ? format.formatMoney(line.amount) : undefined}
				onPress={onEdit}
				style={styles.row}
			/>
			{item ? (
				<FactorQuestion
					key={line.id}
					line={line}
					item={item}
					onAnswer={(factor) => changeLine({ ...line, factor })}
				/>
			) : (
				<ChipGroup style={styles.inset}>
					{suggestions.map((suggestion, index) => (
						<Chip
							key={suggestion.id}
							label={suggestion.name}
							color={index === 0 ? "accent" : "secondary"}
							onPress={() => changeLine(mapLine(line, suggestion))}
						/>
					))}
					<Chip
						icon="search"
						label={t(suggestions.length > 0 ? "mapping.other" : "mapping.choose")}
						color={suggestions.length > 0 ? "secondary" : "accent"}
						onPress={() => setIsPickerOpen(true)}
					/>
				</ChipGroup>
			)}
			{isPickerOpen && (
				<ItemPicker
					subtitle={line.raw_text}
					newItem={{ name: line.raw_text, unit: line.unit }}
					onSelect={(selected) => changeLine(mapLine(line, selected))}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</View>
	);
}

function FactorQuestion({ line, item, onAnswer }) {
	const { t } = useTranslation("documents");
	const styles = useStyles();
	const { formatUnit, formatQuantity } = useFormat();
	const [text, setText] = useState("");
	const [error, setError] = useState(null);
	const label = t("line.factor", { unit: formatUnit(line.unit) });

	function submitFactor() {
		const result = parsePositiveField("factor", text);
		setError(result.error && t(`numberErrors.${result.error}`));
		if (result.value) onAnswer(result.value);
	}

	return (
		<View style={[styles.inset, styles.question]}>
			<Text variant="captionStrong" color="secondary">
				{label}
			</Text>
			<Inline align="flex-start">
				<DecimalField
					aria-label={label}
					suffix={formatUnit(item.unit)}
					value={text}
					error={error}
					onChangeText={setText}
					onSubmitEditing={submitFactor}
					style={styles.field}
				/>
				<Button label={t("actions.save")} variant="tonal" onPress={submitFactor} />
			</Inline>
			<ChipGroup>
				{item.packs.map(({ name, factor }) => (
					<Chip
						key={name}
						label={`${name} · ${formatQuantity(factor, item.unit)}`}
						onPress={() => onAnswer(factor)}
					/>
				))}
			</ChipGroup>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
	inset: { paddingHorizontal: 14 },
	paper: {
		paddingHorizontal: 10,
		paddingVertical: 6,
		borderRadius: RADII.small,
		backgroundColor: colors.paper,
	},
	row: { paddingVertical: 6 },
	question: { gap: SPACING.xs },
	field: { flex: 1 },
}));
