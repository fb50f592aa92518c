import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdministrativeAction } from "../../hooks/useAdministration";
import { revokeDevice } from "../../src/api/generated";
import { useFormat } from "../../src/i18n/useFormat";
import { IconButton, Pill, Row } from "../ui";
import ActionDialog from "./ActionDialog";

export default function DeviceRow({ device, hidesEmployee }) {
	const { t } = useTranslation("administration");
	const { formatAge } = useFormat();
	const [isRevoking, setIsRevoking] = useState(false);
	const revocation = useAdministrativeAction(["bound-devices"], () =>
		revokeDevice({ path: { id: device.id } }),
	);
	const names = { employee: device.employee_name, phone: device.name || t("devices.unnamed") };
	const revokeButton = (
		<IconButton
			icon="close-circle-outline"
			color="error"
			label={t("devices.revokeLabel", names)}
			onPress={() => setIsRevoking(true)}
		/>
	);
	return (
		<>
			<Row
				icon="phone-portrait-outline"
				tone="info"
				title={hidesEmployee ? names.phone : names.employee}
				subtitle={hidesEmployee ? device.location_name : `${names.phone} · ${device.location_name}`}
				accessory={!device.is_current && revokeButton}
			>
				{device.is_current ? (
					<Pill label={t("devices.current")} tone="success" />
				) : (
					<Pill
						label={t("devices.lastSeen", { age: formatAge(device.last_seen_at) })}
						icon="time"
					/>
				)}
			</Row>
			{isRevoking && (
				<ActionDialog
					isDestructive
					mutation={revocation}
					title={t("devices.revokeTitle")}
					message={t("devices.revokeMessage", names)}
					confirmLabel={t("devices.revoke")}
					onClose={() => setIsRevoking(false)}
				/>
			)}
		</>
	);
}
