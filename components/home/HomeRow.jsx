import { ROUTES } from "../../constants/routes";
import { useAnalyticsHint } from "../../hooks/useReport";
import { useStocktakeHint } from "../../hooks/useStocktakes";
import { Row } from "../ui";

// Each hint is read in its own row, so that a change of it does not render the whole of Home.

function StocktakeRow({ subtitle, ...props }) {
	return <Row subtitle={useStocktakeHint() ?? subtitle} {...props} />;
}

function AnalyticsRow({ subtitle, ...props }) {
	return <Row subtitle={useAnalyticsHint() ?? subtitle} {...props} />;
}

const ROWS_BY_ROUTE = { [ROUTES.stocktakes]: StocktakeRow, [ROUTES.analytics]: AnalyticsRow };

/** The Row that opens `route`. Current figures replace `subtitle` for the routes that have them. */
export default function HomeRow({ route, ...props }) {
	const RouteRow = ROWS_BY_ROUTE[route] ?? Row;
	return <RouteRow hasChevron {...props} />;
}
