import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, useTheme } from "../../components/ui";

export default function DatePicker({ title, value, minimum, maximum, onChange, onClose }) {
	const { t } = useTranslation();
	const { isDark } = useTheme();
	const [day, setDay] = useState(value);
	const isAllowed = day !== "" && day >= (minimum ?? day) && day <= (maximum ?? day);

	function handleDone() {
		onClose();
		onChange(day);
	}

	return (
		<Sheet
			isOpen
			title={title}
			onClose={onClose}
			footer={<Button label={t("actions.done")} isDisabled={!isAllowed} onPress={handleDone} />}
		>
			<input
				type="date"
				aria-label={title}
				value={day}
				min={minimum}
				max={maximum}
				onChange={(event) => setDay(event.target.value)}
				style={{ padding: 12, fontSize: 17, colorScheme: isDark ? "dark" : "light" }}
			/>
		</Sheet>
	);
}
