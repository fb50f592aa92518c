import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { ActionBar, Banner, Button, ConfirmDialog, FieldError, Screen, useSnackbar } from "../ui";

/**
 * An editor that passes the input of `form` (see useForm) to the `mutation`, and asks before
 * unsaved changes are left. After saving it calls `onSaved(result)`, by default going back.
 * `errorAction` (`{ actionLabel, onPress }`) is offered beside the mutation's error.
 */
export default function FormScreen({
	form,
	mutation,
	errorAction,
	isReadOnly,
	onSaved,
	children,
	...props
}) {
	const { t } = useTranslation("catalog");
	const navigation = useNavigation();
	const { showMessage } = useSnackbar();
	const [leaveAction, setLeaveAction] = useState(null);
	const { isSuccess, isPending, error } = mutation;
	usePreventRemove(form.isChanged && !isSuccess, ({ data }) => setLeaveAction(data.action));

	// Leaving waits for the render in which the question above is switched off.
	const finishEditing = useEffectEvent(() => {
		showMessage(t("saved"));
		if (onSaved) onSaved(mutation.data);
		else navigation.goBack();
	});
	useEffect(() => {
		if (isSuccess) finishEditing();
	}, [isSuccess]);

	function saveForm() {
		mutation.reset();
		const input = form.validate();
		if (input) mutation.mutate(input);
	}

	const footer = (
		<ActionBar>
			{error && <Banner tone="error" message={getErrorMessage(error)} {...errorAction} />}
			<FieldError message={form.hasErrors && t("checkFields")} />
			<Button label={t("actions.save")} isLoading={isPending} onPress={saveForm} />
		</ActionBar>
	);
	return (
		<Screen footer={!isReadOnly && footer} {...props}>
			{children}
			<ConfirmDialog
				isOpen={leaveAction !== null}
				isDestructive
				title={t("discard.title")}
				confirmLabel={t("discard.confirm")}
				cancelLabel={t("discard.cancel")}
				onClose={() => setLeaveAction(null)}
				onConfirm={() => {
					setLeaveAction(null);
					navigation.dispatch(leaveAction);
				}}
			/>
		</Screen>
	);
}
