import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdministrativeAction, useLocations } from "../../../hooks/useAdministration";
import { refreshProfile } from "../../../services/sessionService";
import {
	createLocation,
	createStore,
	renameLocation,
	renameStore,
} from "../../../src/api/generated";
import { zNameInput } from "../../../src/api/generated/zod.gen";
import ActionDialog from "../../administration/ActionDialog";
import { ActionBar, Button, Group, Icon, QueryState, Row, Screen, TextField } from "../../ui";

// By the key of the dialog's title. `record` is the location or store that the user tapped.
const SAVE_FUNCTIONS = {
	addLocation: (name) => createLocation({ body: { name } }),
	renameLocation: (name, { id }) =>
		renameLocation({ path: { id }, body: { name } }).then(refreshProfile),
	addStore: (name, { id }) => createStore({ body: { name, location_id: id } }),
	renameStore: (name, { id }) => renameStore({ path: { id }, body: { name } }),
};

export default function LocationsScreen() {
	const { t } = useTranslation("administration");
	const query = useLocations();
	const [edit, setEdit] = useState(null);
	const getRenameProps = (action, record) => ({
		title: record.name,
		trailing: <Icon name="pencil" size={16} color="secondary" />,
		onPress: () => setEdit({ action, record, initialName: record.name }),
	});

	const renderLocation = (location) => (
		<Group key={location.id}>
			<Row
				icon="storefront-outline"
				tone="success"
				subtitle={t(location.stores.length > 0 ? "location" : "locations.noStores")}
				{...getRenameProps("renameLocation", location)}
			/>
			{location.stores.map((store) => (
				<Row
					key={store.id}
					icon="cube-outline"
					tone="neutral"
					{...(store.is_external
						? { title: store.name, subtitle: t("locations.external") }
						: getRenameProps("renameStore", store))}
				/>
			))}
			<Row
				icon="add"
				title={t("locations.addStore")}
				titleColor="accent"
				onPress={() => setEdit({ action: "addStore", record: location })}
			/>
		</Group>
	);
	const footer = (
		<ActionBar>
			<Button
				label={t("locations.addLocation")}
				variant="secondary"
				icon="add"
				onPress={() => setEdit({ action: "addLocation" })}
			/>
		</ActionBar>
	);
	return (
		<Screen title={t("locations.title")} footer={footer} onRefresh={query.refetch}>
			<QueryState query={query}>{({ items }) => items.map(renderLocation)}</QueryState>
			{edit && <NameDialog {...edit} onClose={() => setEdit(null)} />}
		</Screen>
	);
}

function NameDialog({ action, record, initialName = "", onClose }) {
	const { t } = useTranslation("administration");
	const [name, setName] = useState(initialName);
	const mutation = useAdministrativeAction(["locations", "stores"], () =>
		SAVE_FUNCTIONS[action](name, record),
	);
	return (
		<ActionDialog
			mutation={mutation}
			title={t(`locations.${action}`)}
			subtitle={record?.name}
			confirmLabel={t("actions.save")}
			isConfirmDisabled={name.trim() === ""}
			onClose={onClose}
		>
			<TextField
				label={t("name")}
				hint={t(action.endsWith("Store") ? "locations.storeHint" : "locations.locationHint")}
				value={name}
				onChangeText={setName}
				maxLength={zNameInput.shape.name.maxLength}
				autoFocus
			/>
		</ActionDialog>
	);
}
