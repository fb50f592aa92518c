import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useForm } from "../../hooks/useForm";
import { useSubmit } from "../../hooks/useSubmit";
import { signIn } from "../../services/sessionService";
import { requestPasswordReset, resetPassword } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import EmailField from "../accounts/EmailField";
import { parsePasswordReset, parseResetRequest } from "../administration/administrationForms";
import {
	ActionBar,
	Banner,
	Button,
	PasswordField,
	Screen,
	Text,
	TextField,
	useSnackbar,
} from "../ui";

/** Sets a first or a forgotten password with a password code, then signs in. */
export default function ResetPasswordScreen({ route, navigation }) {
	const { t, i18n } = useTranslation("administration");
	const { showMessage } = useSnackbar();
	const initialValues = { email: route.params?.email ?? "", code: "", new_password: "" };
	const form = useForm(initialValues, parsePasswordReset);
	const [mailedTo, setMailedTo] = useState(null);

	const request = useSubmit(async ({ email }) => {
		setMailedTo(null);
		await requestPasswordReset({ body: { email, language: i18n.language } });
		setMailedTo(email);
	});
	const reset = useSubmit(async (body) => {
		await resetPassword({ body });
		// The code is spent, so a failed sign-in is repeated on the sign-in screen.
		await signIn({ email: body.email, password: body.new_password }).catch(() => {
			showMessage(t("passwords.isSet"));
			navigation.goBack();
		});
	});

	function requestCode() {
		const { input } = parseResetRequest(form.values);
		if (input) request.submit(input);
		else form.validate();
	}

	function savePassword() {
		const input = form.validate();
		if (input) reset.submit(input);
	}

	const footer = (
		<ActionBar>
			{reset.error && <Banner tone="error" message={getErrorMessage(reset.error)} />}
			<Button label={t("passwords.submit")} isLoading={reset.isPending} onPress={savePassword} />
		</ActionBar>
	);
	return (
		<Screen hasGlow title={t("passwords.resetTitle")} footer={footer}>
			<Text color="secondary">{t("passwords.resetMessage")}</Text>
			<EmailField autoComplete="username" {...form.getFieldProps("email")} />
			<Button
				label={t("passwords.requestCode")}
				variant="tonal"
				icon="mail-outline"
				isLoading={request.isPending}
				onPress={requestCode}
			/>
			{request.error && <Banner tone="error" message={getErrorMessage(request.error)} />}
			{mailedTo && (
				<Banner tone="success" message={t("passwords.requested", { email: mailedTo })} />
			)}
			<TextField
				label={t("codes.password.label")}
				hint={t("passwords.codeHint")}
				inputMode="numeric"
				autoComplete="one-time-code"
				{...form.getFieldProps("code")}
			/>
			<PasswordField
				label={t("passwords.new")}
				hint={t("passwords.newHint")}
				autoComplete="new-password"
				enterKeyHint="go"
				onSubmitEditing={savePassword}
				{...form.getFieldProps("new_password")}
			/>
		</Screen>
	);
}
