import { usePriceRise } from "../../hooks/usePriceRise";
import { useReportContext } from "../../hooks/useReport";
import { Pill } from "../ui";

/** Warns of a price rise on a computed `line` of a receipt that is not posted yet; otherwise nothing. */
export function PriceRisePill({ line }) {
	const { t, format } = useReportContext();
	const rise = usePriceRise()(line);
	if (!rise) return null;
	const percent = format.formatPercent(rise.percent);
	return <Pill tone="error" icon="trending-up" label={t("priceWarning", { percent })} />;
}
