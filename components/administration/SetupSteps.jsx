import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { isSetupComplete, useSetupProgress } from "../../hooks/useAdministration";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { IMPORT_ROUTES } from "../../utils/analytics/imports";
import { Group, Row, Text } from "../ui";
import { ADMIN_ROUTES } from "./routeNames";

// `name` is the field of SetupProgress that marks the step as done.
const STEPS = [
	{ name: "has_stores", icon: "storefront-outline", route: ADMIN_ROUTES.locations },
	{ name: "has_items", icon: "nutrition-outline", route: IMPORT_ROUTES.items },
	{ name: "has_colleagues", icon: "people-outline", route: ADMIN_ROUTES.employees },
	{
		name: "has_stock_history",
		icon: "cube-outline",
		route: ROUTES.documentEditor,
		params: { type: "receipt" },
	},
];

/** Leads the administrator of a new facility to its first stock. */
export default function SetupSteps() {
	const { t } = useTranslation("administration");
	const navigation = useNavigation();
	const canOpenRoute = useCanOpenRoute();
	const { data: progress } = useSetupProgress();
	if (!progress || isSetupComplete(progress)) return null;

	const steps = STEPS.filter(({ route }) => canOpenRoute(route));
	const doneCount = steps.filter(({ name }) => progress[name]).length;
	const counter = (
		<Text variant="captionStrong" color="secondary" isNumeric>
			{t("setup.progress", { doneCount, stepCount: steps.length })}
		</Text>
	);
	return (
		<Group title={t("setup.title")} action={counter} tone="accent">
			{steps.map(({ name, icon, route, params }) => (
				<Row
					key={name}
					icon={progress[name] ? "checkmark" : icon}
					tone={progress[name] ? "success" : "accent"}
					title={t(`setup.${name}.title`)}
					titleColor={progress[name] ? "secondary" : "text"}
					subtitle={progress[name] ? undefined : t(`setup.${name}.hint`)}
					aria-label={
						progress[name] ? t("setup.done", { step: t(`setup.${name}.title`) }) : undefined
					}
					hasChevron
					onPress={() => navigation.navigate(route, params)}
				/>
			))}
		</Group>
	);
}
