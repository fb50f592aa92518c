import { useTranslation } from "react-i18next";

import { useDevices } from "../../../hooks/useAdministration";
import DeviceRow from "../../administration/DeviceRow";
import { GroupedList, QueryState, Screen } from "../../ui";

export default function DevicesScreen() {
	const { t } = useTranslation("administration");
	const query = useDevices();
	return (
		<Screen title={t("devices.title")} subtitle={t("devices.hint")} isScrollable={false}>
			<QueryState query={query}>
				{({ items }) => (
					<GroupedList
						data={items}
						// The key keeps a recycled row from showing its dialog for another device.
						renderItem={({ item }) => <DeviceRow key={item.id} device={item} />}
						onRefresh={query.refetch}
					/>
				)}
			</QueryState>
		</Screen>
	);
}
