import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { OptionSheet, Row } from "../ui";

/** Shows and changes the preference `name`, which is one of `values`. */
export default function PreferenceRow({ name, values, icon, tone }) {
	const { t } = useTranslation("accounts");
	const value = usePreferencesStore((preferences) => preferences[name]);
	const [isOpen, setIsOpen] = useState(false);
	const title = t(`${name}.title`);
	return (
		<>
			<Row
				icon={icon}
				tone={tone}
				title={title}
				subtitle={t(`${name}.${value}`)}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				isOpen={isOpen}
				title={title}
				options={values.map((option) => ({ value: option, label: t(`${name}.${option}`) }))}
				value={value}
				onChange={(option) => usePreferencesStore.setState({ [name]: option })}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
