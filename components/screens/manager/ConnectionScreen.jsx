import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../../constants/routes";
import { useAdministrativeAction, useConnections } from "../../../hooks/useAdministration";
import { deleteConnection, testConnection } from "../../../src/api/generated";
import { useCanOpenRoute } from "../../../src/config/routeAccess";
import { getErrorMessage } from "../../../src/i18n";
import { useFormat } from "../../../src/i18n/useFormat";
import ActionDialog from "../../administration/ActionDialog";
import ConnectionRow, { CONNECTION_STYLES } from "../../administration/ConnectionRow";
import { ADMIN_ROUTES } from "../../administration/routeNames";
import RecordPlaceholder from "../../catalog/RecordPlaceholder";
import { describeConnectionFailure } from "../../connections/connectionFailure";
import LastErrorCard from "../../connections/LastErrorCard";
import {
	ActionBar,
	Banner,
	Button,
	DetailRow,
	EmptyState,
	Group,
	Row,
	Screen,
	StaleDataNotice,
} from "../../ui";

export default function ConnectionScreen({ route, navigation }) {
	const { t } = useTranslation("administration");
	const { kind } = route.params;
	const query = useConnections();
	const connection = query.data?.items.find((candidate) => candidate.kind === kind);
	if (!connection) return <RecordPlaceholder title={t("groups.connections")} query={query} />;

	const openEditor = () => navigation.navigate(ADMIN_ROUTES.connectionEditor, { kind });
	if (connection.is_configured) {
		return <ConfiguredConnection connection={connection} query={query} onEdit={openEditor} />;
	}
	const footer = (
		<ActionBar>
			<Button label={t("connections.connect")} onPress={openEditor} />
		</ActionBar>
	);
	return (
		<Screen title={t(`connections.${kind}.title`)} footer={footer}>
			<EmptyState
				{...CONNECTION_STYLES[kind]}
				title={t("connections.status.off")}
				message={t(`connections.${kind}.description`)}
			/>
		</Screen>
	);
}

function ConfiguredConnection({ connection, query, onEdit }) {
	const { t } = useTranslation("administration");
	const { formatDateTime } = useFormat();
	const navigation = useNavigation();
	const canOpenRoute = useCanOpenRoute();
	const { kind, fields, last_error, last_used_at } = connection;
	const [isDisconnecting, setIsDisconnecting] = useState(false);
	const test = useAdministrativeAction(
		["connections"],
		async () => (await testConnection({ path: { kind } })).data,
	);
	const removal = useAdministrativeAction(["connections"], () =>
		deleteConnection({ path: { kind } }),
	);

	function editConnection() {
		test.reset();
		onEdit();
	}

	const footer = (
		<ActionBar>
			{test.error && <Banner tone="error" message={getErrorMessage(test.error)} />}
			{test.data && <TestResultBanner result={test.data} connection={connection} />}
			<Button
				label={t("connections.test")}
				isLoading={test.isPending}
				onPress={() => test.mutate()}
			/>
		</ActionBar>
	);
	return (
		<Screen title={t("connections.title")} footer={footer} onRefresh={query.refetch}>
			<StaleDataNotice query={query} />
			<Group>
				<ConnectionRow connection={connection} />
				<DetailRow
					label={t("connections.fields.url")}
					value={fields.find(({ name }) => name === "url").value}
				/>
				<DetailRow label={t("connections.lastUsed")} value={formatDateTime(last_used_at)} />
			</Group>
			{last_error && <LastErrorCard connection={connection} />}
			<Group>
				<Row
					icon="create-outline"
					tone="info"
					title={t("connections.edit")}
					hasChevron
					onPress={editConnection}
				/>
				{kind === "iiko" && canOpenRoute(ROUTES.inventorySystem) && (
					<Row
						icon="git-network-outline"
						title={t("connections.inventorySystem")}
						hasChevron
						onPress={() => navigation.navigate(ROUTES.inventorySystem)}
					/>
				)}
				<Row
					icon="unlink-outline"
					tone="error"
					title={t("connections.disconnect")}
					titleColor="error"
					onPress={() => setIsDisconnecting(true)}
				/>
			</Group>
			{isDisconnecting && (
				<ActionDialog
					isDestructive
					mutation={removal}
					title={t("connections.disconnectTitle")}
					subtitle={t(`connections.${kind}.title`)}
					message={t("connections.disconnectMessage")}
					confirmLabel={t("connections.disconnect")}
					onClose={() => setIsDisconnecting(false)}
				/>
			)}
		</Screen>
	);
}

/** A failure that LastErrorCard already words is not repeated. */
function TestResultBanner({ result: { error_code: code, error_params: params }, connection }) {
	const { t } = useTranslation("administration");
	if (!code) return <Banner tone="success" message={t("connections.passed")} />;
	const message =
		code === connection.last_failure?.code
			? t("connectionFailures:testFailed")
			: describeConnectionFailure({ code, params });
	return <Banner tone="error" message={message} />;
}
