import { useTranslation } from "react-i18next";

import { Group, Row } from "../ui";

const TIP_ICONS = { flat: "scan-outline", light: "sunny-outline", pages: "documents-outline" };

export default function PhotoTips() {
	const { t } = useTranslation("photoBill");
	return (
		<Group title={t("tips.title")}>
			{Object.entries(TIP_ICONS).map(([tip, icon]) => (
				<Row
					key={tip}
					icon={icon}
					tone="neutral"
					title={t(`tips.${tip}.title`)}
					subtitle={t(`tips.${tip}.message`)}
				/>
			))}
		</Group>
	);
}
