import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { Row } from "../ui";

export default function RecipeRow({ recipe, onPress }) {
	const { t } = useTranslation("recipes");
	const { formatCurrency, formatQuantity } = useFormat();
	const { dish_name, unit, lines, kcal, cost_per_portion, items_without_cost } = recipe;
	const details = [t("documents:picker.ingredientCount", { count: lines.length })];
	if (kcal !== null) details.push(formatQuantity(kcal, t("catalog:measures.kcal"), { digits: 0 }));
	const hasCost = Number(cost_per_portion) > 0;
	return (
		<Row
			title={dish_name}
			subtitle={details.join(" · ")}
			value={hasCost ? formatCurrency(cost_per_portion) : t("noCost")}
			valueColor={hasCost ? "text" : "secondary"}
			valueCaption={hasCost && t(items_without_cost.length > 0 ? "incompleteCost" : `per_${unit}`)}
			onPress={onPress}
		/>
	);
}
