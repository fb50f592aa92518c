import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, Sheet, useTheme } from "../../components/ui";

function getLimits({ minimum, maximum }) {
	return {
		minimumDate: minimum ? parseISO(minimum) : undefined,
		maximumDate: maximum ? parseISO(maximum) : undefined,
	};
}

function confirmDate({ onChange, onClose }, date) {
	onClose();
	onChange(formatISO(date, { representation: "date" }));
}

// The library's component reopens its dialog, and loses the selection, on every render.
function AndroidDatePicker(props) {
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode: "date",
			value: parseISO(props.value),
			...getLimits(props),
			onValueChange: (_event, date) => confirmDate(props, date),
			onDismiss: props.onClose,
		}),
	);
	useEffect(() => {
		openDialog();
	}, []);
	return null;
}

function IosDatePicker(props) {
	const { t, i18n } = useTranslation();
	const { colors, isDark } = useTheme();
	const [date, setDate] = useState(() => parseISO(props.value));
	return (
		<Sheet
			isOpen
			title={props.title}
			onClose={props.onClose}
			footer={<Button label={t("actions.done")} onPress={() => confirmDate(props, date)} />}
		>
			<DateTimePicker
				mode="date"
				display="inline"
				value={date}
				{...getLimits(props)}
				locale={i18n.language}
				accentColor={colors.accent}
				themeVariant={isDark ? "dark" : "light"}
				onValueChange={(_event, selectedDate) => setDate(selectedDate)}
			/>
		</Sheet>
	);
}

export default Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
