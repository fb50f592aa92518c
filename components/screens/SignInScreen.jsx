import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ROUTES } from "../../constants/routes";
import { useCountdown } from "../../hooks/useCountdown";
import { useSubmit } from "../../hooks/useSubmit";
import { signIn } from "../../services/sessionService";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { getErrorMessage } from "../../src/i18n";
import { useSessionStore } from "../../src/stores/useSessionStore";
import AccountFrame from "../accounts/AccountFrame";
import EmailField from "../accounts/EmailField";
import { Banner, Button, PasswordField, Stack } from "../ui";

export default function SignInScreen({ navigation }) {
	const { t } = useTranslation("accounts");
	const canOpenRoute = useCanOpenRoute();
	const { endReason, profile } = useSessionStore();
	const [email, setEmail] = useState(endReason ? profile.employee.email : "");
	const [password, setPassword] = useState("");
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const passwordInput = useRef(null);
	const { submit, isPending, error } = useSubmit(signIn);
	const lock = useCountdown();
	const isLocked = lock.secondsLeft > 0;

	async function handleSubmit() {
		setHasSubmitted(true);
		if (email.trim() && password && !isLocked) {
			const failure = await submit({ email: email.trim(), password });
			lock.start(failure?.params?.retry_after_seconds ?? 0);
		}
	}

	return (
		<AccountFrame icon="cube" title={t("signIn.title")} message={t("signIn.message")}>
			<Stack gap="lg">
				{endReason && !error && <Banner message={getErrorMessage({ code: endReason })} />}
				<EmailField
					value={email}
					onChangeText={setEmail}
					error={hasSubmitted && !email.trim() && t("signIn.emailRequired")}
					autoComplete="username"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => passwordInput.current.focus()}
				/>
				<PasswordField
					ref={passwordInput}
					label={t("signIn.password")}
					value={password}
					onChangeText={setPassword}
					error={hasSubmitted && !password && t("signIn.passwordRequired")}
					autoComplete="current-password"
					enterKeyHint="go"
					onSubmitEditing={handleSubmit}
				/>
				{isLocked && <Banner tone="error" message={t("signIn.locked", { time: lock.timeLeft })} />}
				{error && !error.params?.retry_after_seconds && (
					<Banner tone="error" message={getErrorMessage(error)} />
				)}
			</Stack>
			<Stack gap="sm">
				<Button
					label={t("signIn.submit")}
					isLoading={isPending}
					isDisabled={isLocked}
					onPress={handleSubmit}
				/>
				{canOpenRoute(ROUTES.resetPassword) && (
					<Button
						label={t("signIn.resetPassword")}
						variant="quiet"
						onPress={() => navigation.navigate(ROUTES.resetPassword, { email: email.trim() })}
					/>
				)}
			</Stack>
		</AccountFrame>
	);
}
