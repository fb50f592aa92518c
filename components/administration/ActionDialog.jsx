import { getErrorMessage } from "../../src/i18n";
import { Banner, ConfirmDialog } from "../ui";

/** Asks before `mutation`, shows its error, and closes when it succeeds. Mount it to open it. */
export default function ActionDialog({ mutation, variables, onClose, children, ...props }) {
	function close() {
		mutation.reset();
		onClose();
	}

	return (
		<ConfirmDialog
			isOpen
			isLoading={mutation.isPending}
			onConfirm={() => mutation.mutate(variables, { onSuccess: close })}
			onClose={close}
			{...props}
		>
			{children}
			{mutation.error && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
		</ConfirmDialog>
	);
}
