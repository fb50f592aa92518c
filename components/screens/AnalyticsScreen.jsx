import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useCanImport } from "../../hooks/useImport";
import { IMPORT_ROUTES } from "../../utils/analytics/imports";
import { REPORT_KINDS } from "../../utils/analytics/reportKinds";
import { Group, Row, Screen } from "../ui";

const REPORT_GROUPS = {
	purchases: ["purchases_by_item", "purchases_by_supplier"],
	stock: ["stock_balance", "product_movement"],
	sales: ["sales", "abc"],
};

export default function AnalyticsScreen({ navigation }) {
	const { t } = useTranslation("analytics");
	const canImport = useCanImport();
	const imports = Object.entries(IMPORT_ROUTES).filter(([kind]) => canImport(kind));
	return (
		<Screen title={t("sections.analytics")}>
			{Object.entries(REPORT_GROUPS).map(([name, kinds]) => (
				<Group key={name} title={t(`groups.${name}`)}>
					{kinds.map((kind) => (
						<Row
							key={kind}
							icon={REPORT_KINDS[kind].icon}
							tone={REPORT_KINDS[kind].tone}
							title={t(`kinds.${kind}.title`)}
							subtitle={t(`kinds.${kind}.hint`)}
							hasChevron
							onPress={() => navigation.push(ROUTES.report, { kind })}
						/>
					))}
				</Group>
			))}
			<Group title={t("groups.imports")}>
				{imports.map(([kind, route]) => (
					<Row
						key={kind}
						icon="cloud-upload-outline"
						tone="neutral"
						title={t(`import.${kind}.title`)}
						subtitle={t(`import.${kind}.hint`)}
						hasChevron
						onPress={() => navigation.navigate(route)}
					/>
				))}
			</Group>
		</Screen>
	);
}
