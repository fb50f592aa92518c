import { useTranslation } from "react-i18next";

import { useInventorySync } from "../../hooks/useInventorySystem";
import { useSessionStore } from "../../src/stores/useSessionStore";
import InventorySettings from "../inventorySystem/InventorySettings";
import InventorySyncBanner from "../inventorySystem/InventorySyncBanner";
import { ActionBar, Button, Group, QueryState, Row, Screen } from "../ui";

const EXCHANGES = [
	{ key: "incoming", icon: "arrow-down-outline", tone: "info" },
	{ key: "outgoing", icon: "arrow-up-outline", tone: "accent" },
];

/** The sync with iiko for everyone, and its settings for an administrator. */
export default function InventorySystemScreen() {
	const { t } = useTranslation("inventorySystem");
	const isAdmin = useSessionStore(({ profile }) => profile?.employee.is_admin);
	const { query, request } = useInventorySync();
	const footer = query.data && (
		<ActionBar>
			<Button
				label={t("sync.now")}
				isLoading={request.isPending || query.data.is_running}
				onPress={() => request.mutate()}
			/>
		</ActionBar>
	);
	return (
		<Screen title={t("title")} footer={footer} onRefresh={query.refetch}>
			<QueryState query={query}>{() => <InventorySyncBanner />}</QueryState>
			{isAdmin && <InventorySettings />}
			<Group title={t("exchange.title")}>
				{EXCHANGES.map(({ key, ...rowProps }) => (
					<Row
						key={key}
						{...rowProps}
						title={t(`exchange.${key}.title`)}
						subtitle={t(`exchange.${key}.hint`)}
					/>
				))}
			</Group>
		</Screen>
	);
}
