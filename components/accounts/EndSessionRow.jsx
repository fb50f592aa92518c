import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSubmit } from "../../hooks/useSubmit";
import { getErrorMessage } from "../../src/i18n";
import UnsentWorkWarning from "../sync/UnsentWorkWarning";
import { Banner, ConfirmDialog, Row } from "../ui";

/** Runs `endSession` after a confirmation that is worded by the keys under `textKey`. */
export default function EndSessionRow({ textKey, icon, isDestructive, endSession }) {
	const { t } = useTranslation("accounts");
	const [isOpen, setIsOpen] = useState(false);
	const { submit, isPending, error, clearError } = useSubmit(endSession);

	function handleClose() {
		setIsOpen(false);
		clearError();
	}

	return (
		<>
			<Row
				icon={icon}
				tone={isDestructive ? "error" : "neutral"}
				title={t(`${textKey}.action`)}
				titleColor={isDestructive ? "error" : "text"}
				onPress={() => setIsOpen(true)}
			/>
			<ConfirmDialog
				isOpen={isOpen}
				title={t(`${textKey}.title`)}
				message={t(`${textKey}.message`)}
				confirmLabel={t(`${textKey}.action`)}
				isDestructive={isDestructive}
				isLoading={isPending}
				onConfirm={() => submit()}
				onClose={handleClose}
			>
				<UnsentWorkWarning />
				{error && <Banner tone="error" message={getErrorMessage(error)} />}
			</ConfirmDialog>
		</>
	);
}
