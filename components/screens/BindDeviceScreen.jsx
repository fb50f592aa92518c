import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCountdown } from "../../hooks/useCountdown";
import { useSubmit } from "../../hooks/useSubmit";
import { bindDevice, refreshProfile, signOut } from "../../services/sessionService";
import { useAdapters } from "../../src/config/adapters";
import { getErrorMessage } from "../../src/i18n";
import { useSessionStore } from "../../src/stores/useSessionStore";
import AccountFrame from "../accounts/AccountFrame";
import CodeField, { CODE_LENGTH } from "../accounts/CodeField";
import { Button, Stack } from "../ui";

export default function BindDeviceScreen() {
	const { t } = useTranslation("accounts");
	const { deviceName, haptics } = useAdapters();
	const profile = useSessionStore((session) => session.profile);
	const [accessCode, setAccessCode] = useState("");
	const { submit, isPending, error, clearError } = useSubmit(bindDevice);
	const { secondsLeft, timeLeft, start: startLock } = useCountdown();
	const isLocked = secondsLeft > 0;

	// The server keeps the lock, so its remaining time survives a restart of the app.
	useEffect(() => {
		refreshProfile();
	}, []);
	useEffect(() => startLock(profile.binding_retry_after_seconds), [profile, startLock]);

	async function handleSubmit() {
		const failure = await submit({ accessCode, deviceName });
		if (failure) {
			haptics.error();
			startLock(failure.params?.retry_after_seconds ?? 0);
		}
	}

	function handleChangeText(text) {
		setAccessCode(text);
		clearError();
	}

	function getErrorText() {
		if (isLocked) {
			return t("bind.locked", { time: timeLeft });
		}
		if (error?.code === "access_code_invalid") {
			return t("bind.wrongCode", { count: error.params.attempts_left });
		}
		return error && !error.params?.retry_after_seconds ? getErrorMessage(error) : undefined;
	}

	return (
		<AccountFrame icon="key-outline" title={t("bind.title")} message={t("bind.message")}>
			<CodeField
				label={t("bind.code")}
				error={getErrorText()}
				isDisabled={isLocked}
				onChangeText={handleChangeText}
			/>
			<Stack gap="xs">
				<Button
					label={t("bind.submit")}
					isLoading={isPending}
					isDisabled={isLocked || accessCode.length < CODE_LENGTH}
					onPress={handleSubmit}
				/>
				<Button label={t("signOut.action")} variant="quiet" onPress={signOut} />
			</Stack>
		</AccountFrame>
	);
}
