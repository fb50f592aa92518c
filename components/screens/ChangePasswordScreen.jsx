import { useTranslation } from "react-i18next";

import { useForm } from "../../hooks/useForm";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { changePassword } from "../../src/api/generated";
import { parsePasswordChange } from "../administration/administrationForms";
import FormScreen from "../catalog/FormScreen";
import { Banner, PasswordField } from "../ui";

export default function ChangePasswordScreen() {
	const { t } = useTranslation("administration");
	const form = useForm({ current_password: "", new_password: "" }, parsePasswordChange);
	const mutation = useOnlineAction((body) => changePassword({ body }), { onError: undefined });
	return (
		<FormScreen title={t("passwords.changeTitle")} form={form} mutation={mutation}>
			<PasswordField
				label={t("passwords.current")}
				autoComplete="current-password"
				autoFocus
				{...form.getFieldProps("current_password")}
			/>
			<PasswordField
				label={t("passwords.new")}
				hint={t("passwords.newHint")}
				autoComplete="new-password"
				{...form.getFieldProps("new_password")}
			/>
			<Banner message={t("passwords.otherPhones")} />
		</FormScreen>
	);
}
