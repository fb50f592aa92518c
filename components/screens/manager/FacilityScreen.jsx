import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdministrativeAction } from "../../../hooks/useAdministration";
import { useForm } from "../../../hooks/useForm";
import { refreshProfile } from "../../../services/sessionService";
import { updateFacility } from "../../../src/api/generated";
import { useFormat } from "../../../src/i18n/useFormat";
import { useSessionStore } from "../../../src/stores/useSessionStore";
import { createFacilityForm, parseFacilityForm } from "../../administration/administrationForms";
import WeightBarcodeFields from "../../administration/WeightBarcodeFields";
import FormScreen from "../../catalog/FormScreen";
import { DetailRow, Group, Inline, SelectField, Text, TextField } from "../../ui";

const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0")).flatMap(
	(hour) => [`${hour}:00`, `${hour}:30`],
);

function getHoursHintKey({ opens_at, closes_at }) {
	if (closes_at === opens_at) return "facility.allDay";
	return closes_at < opens_at ? "facility.closesNextDay" : "facility.hoursHint";
}

export default function FacilityScreen() {
	const { t } = useTranslation("administration");
	const { formatWithPattern } = useFormat();
	const [now] = useState(Date.now);
	const facility = useSessionStore((session) => session.profile.facility);
	const form = useForm(() => createFacilityForm(facility), parseFacilityForm);
	const mutation = useAdministrativeAction([], (body) =>
		updateFacility({ body }).then(refreshProfile),
	);

	const renderTimeField = (name) => (
		<SelectField
			label={t(`facility.${name}`)}
			options={[...new Set([...HALF_HOURS, facility[name]])]
				.sort()
				.map((time) => ({ value: time, label: time }))}
			value={form.values[name]}
			onChange={(time) => form.setValue(name, time)}
			style={styles.timeField}
		/>
	);
	return (
		<FormScreen title={t("facility.title")} form={form} mutation={mutation}>
			<TextField label={t("name")} {...form.getFieldProps("name")} />
			<Inline gap="md">
				{renderTimeField("opens_at")}
				{renderTimeField("closes_at")}
			</Inline>
			<Text variant="caption" color="secondary">
				{t(getHoursHintKey(form.values))}
			</Text>
			<WeightBarcodeFields form={form} />
			<Group title={t("facility.fixed")}>
				<DetailRow label={t("facility.plan")} value={t(`plans.${facility.plan}`)} />
				<DetailRow label={t("facility.timeZone")} value={formatWithPattern(now, "'UTC'xxx")} />
				<DetailRow
					label={t("facility.valuation")}
					value={t(facility.reclaims_vat ? "facility.withoutVat" : "facility.withVat")}
				/>
			</Group>
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	timeField: { flex: 1 },
});
