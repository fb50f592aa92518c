import { useTranslation } from "react-i18next";
import { TextField } from "../ui";

export default function EmailField(props) {
	const { t } = useTranslation("accounts");
	return (
		<TextField
			label={t("signIn.email")}
			inputMode="email"
			autoCapitalize="none"
			autoCorrect={false}
			{...props}
		/>
	);
}
