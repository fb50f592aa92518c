import { useTranslation } from "react-i18next";

import { useConnections } from "../../../hooks/useAdministration";
import { useSessionStore } from "../../../src/stores/useSessionStore";
import ConnectionRow from "../../administration/ConnectionRow";
import { ADMIN_ROUTES } from "../../administration/routeNames";
import { Group, QueryState, Row, Screen, Skeleton } from "../../ui";

// `name` is a key of ADMIN_ROUTES and of the translations.
const LINK_GROUPS = {
	people: [
		{ name: "employees", icon: "people-outline", tone: "accent" },
		{ name: "accessCodes", icon: "key-outline", tone: "marking" },
		{ name: "devices", icon: "phone-portrait-outline", tone: "info" },
	],
	restaurant: [
		{ name: "locations", icon: "storefront-outline", tone: "success" },
		{ name: "facility", icon: "options-outline", tone: "accent" },
		{ name: "auditLog", icon: "list-outline", tone: "info" },
	],
};

export default function AdministrationScreen({ navigation }) {
	const { t } = useTranslation("administration");
	const facilityName = useSessionStore((session) => session.profile.facility.name);
	const connections = useConnections();
	return (
		<Screen title={t("title")} subtitle={facilityName} onRefresh={connections.refetch}>
			{Object.entries(LINK_GROUPS).map(([groupName, links]) => (
				<Group key={groupName} title={t(`groups.${groupName}`)}>
					{links.map(({ name, ...style }) => (
						<Row
							key={name}
							{...style}
							title={t(`${name}.title`)}
							subtitle={t(`${name}.hint`)}
							hasChevron
							onPress={() => navigation.navigate(ADMIN_ROUTES[name])}
						/>
					))}
				</Group>
			))}
			<QueryState query={connections} skeleton={<Skeleton rowCount={4} />}>
				{({ items }) => (
					<Group title={t("groups.connections")}>
						{items.map((connection) => (
							<ConnectionRow
								key={connection.kind}
								connection={connection}
								hasChevron
								onPress={() =>
									navigation.navigate(ADMIN_ROUTES.connection, { kind: connection.kind })
								}
							/>
						))}
					</Group>
				)}
			</QueryState>
		</Screen>
	);
}
