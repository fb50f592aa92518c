import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { parseTypedTime } from "../../utils/typedNumber";
import { Button, DateField, PickerField, Sheet, TextField } from "../ui";

/** When the goods of `document` moved, in the facility's time zone. Calls `onChange(fields)`. */
export default function MovementTimeField({ document, onChange }) {
	const { t } = useTranslation("documents");
	const { formatDateTime } = useFormat();
	const [isOpen, setIsOpen] = useState(false);

	function saveFields(fields) {
		setIsOpen(false);
		onChange(fields);
	}

	return (
		<>
			<PickerField
				label={t("header.movedAt")}
				icon="time-outline"
				value={
					document.is_time_defaulted ? t("header.automatic") : formatDateTime(document.occurred_at)
				}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<MovementTimeSheet
					document={document}
					onSave={saveFields}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

function MovementTimeSheet({ document, onSave, onClose }) {
	const { t } = useTranslation("documents");
	const { timeZone, getDay, formatTime } = useFormat();
	const [day, setDay] = useState(
		document.is_time_defaulted ? document.date : getDay(document.occurred_at),
	);
	const [time, setTime] = useState(formatTime(document.occurred_at ?? document.created_at));
	const [error, setError] = useState(null);

	function submitTime() {
		const parsedTime = parseTypedTime(time);
		if (!parsedTime) return setError(t("header.invalidTime"));
		const occurredAt = fromZonedTime(`${day}T${parsedTime}:00`, timeZone);
		onSave({ occurred_at: occurredAt.toISOString(), is_time_defaulted: false });
	}

	const footer = (
		<>
			<Button label={t("actions.save")} onPress={submitTime} />
			<Button
				label={t("header.automatic")}
				variant="quiet"
				onPress={() => onSave({ occurred_at: null, is_time_defaulted: true })}
			/>
		</>
	);
	return (
		<Sheet
			isOpen
			title={t("header.movedAt")}
			subtitle={t("header.movedAtHint")}
			footer={footer}
			onClose={onClose}
		>
			<DateField label={t("header.date")} value={day} onChange={setDay} />
			<TextField
				label={t("header.time")}
				inputMode="numeric"
				selectTextOnFocus
				value={time}
				error={error}
				onChangeText={setTime}
			/>
		</Sheet>
	);
}
