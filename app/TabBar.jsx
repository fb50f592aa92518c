import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../components/ui";
import { ROUTES } from "../constants/routes";
import { SPACING } from "../constants/theme";
import { useCanOpenRoute } from "../src/config/routeAccess";

/** The routes that are tabs, in their order. */
export const TAB_ICONS = {
	[ROUTES.home]: "home",
	[ROUTES.documents]: "documents",
	[ROUTES.assistant]: "sparkles",
	[ROUTES.settings]: "settings",
};

export default function TabBar({ state, navigation, insets }) {
	const { t } = useTranslation();
	const canOpenRoute = useCanOpenRoute();
	const activeName = state.routes[state.index].name;
	const options = state.routeNames.filter(canOpenRoute).map((name) => ({
		value: name,
		label: t(`tabs.${name}`),
		icon: name === activeName ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`,
	}));
	const margins = {
		marginHorizontal: SPACING.lg,
		marginTop: SPACING.sm,
		marginBottom: Math.max(insets.bottom, SPACING.md),
	};
	return (
		<SegmentedControl
			isStacked
			options={options}
			value={activeName}
			onChange={(name) => navigation.navigate(name)}
			style={margins}
		/>
	);
}
