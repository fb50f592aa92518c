import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { Row, Text } from "../ui";
import { ADMIN_ROUTES } from "./routeNames";

// By the part of an action before its dot. `route` opens the record by its id.
const ENTITIES = {
	access_code: { icon: "key-outline", tone: "marking" },
	connection: { icon: "link-outline", tone: "info" },
	device: { icon: "phone-portrait-outline", tone: "info" },
	document: { icon: "document-text-outline", tone: "success", route: ROUTES.documentDetail },
	edi_document: { icon: "mail-unread-outline", tone: "info", route: ROUTES.ediDocumentDetail },
	employee: { icon: "person-outline", tone: "accent", route: ADMIN_ROUTES.employee },
	facility: { icon: "options-outline", tone: "accent" },
	location: { icon: "storefront-outline", tone: "success" },
	store: { icon: "cube-outline", tone: "success" },
};
const OTHER_ENTITY = { icon: "albums-outline", tone: "neutral" };

function describeSubject({ entity_name, details }, entity, t) {
	if (entity === "connection") return t(`connections.${details.kind}.title`);
	if (entity.endsWith("document"))
		return entity_name && t("auditLog.number", { number: entity_name });
	return [
		entity_name,
		details.role && t(`roles.${details.role}`),
		details.plan && t(`plans.${details.plan}`),
	]
		.filter(Boolean)
		.join(", ");
}

export default function AuditRow({ entry }) {
	const { t } = useTranslation("administration");
	const { formatTime } = useFormat();
	const navigation = useNavigation();
	const canOpenRoute = useCanOpenRoute();
	const [entity] = entry.action.split(".");
	const { route, ...style } = ENTITIES[entity] ?? OTHER_ENTITY;
	const canOpen = canOpenRoute(route) && entry.action !== "document.deleted";
	const author = t("auditLog.author", { name: entry.employee_name ?? t("auditLog.system") });
	return (
		<Row
			{...style}
			title={t([`auditActions.${entry.action}`, "auditActions.other"])}
			subtitle={[describeSubject(entry, entity, t), author].filter(Boolean).join("\n")}
			trailing={
				<Text variant="caption" color="secondary" isNumeric>
					{formatTime(entry.created_at)}
				</Text>
			}
			onPress={canOpen ? () => navigation.navigate(route, { id: entry.entity_id }) : undefined}
		/>
	);
}
