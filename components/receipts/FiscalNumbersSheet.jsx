import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../src/i18n/useFormat";
import { buildFiscalCode } from "../../utils/fiscalCode";
import { Button, DateField, DecimalField, Inline, Sheet, TextField, useSnackbar } from "../ui";

/** Calls `onSubmit(code)` with the QR text of the typed numbers. They outlive closing the sheet. */
export default function FiscalNumbersSheet({ isOpen, onSubmit, onClose }) {
	const { t } = useTranslation("cashReceipts");
	const { getToday } = useFormat();
	const { showError } = useSnackbar();
	const emptyValues = { drive: "", number: "", sign: "", date: getToday(), time: "", sum: "" };
	const [values, setValues] = useState(emptyValues);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const { code, invalidFields = [] } = buildFiscalCode(values);
	const setValue = (field) => (value) => setValues((current) => ({ ...current, [field]: value }));
	const getFieldProps = (field) => ({
		label: t(`form.${field}.label`),
		value: values[field],
		error: hasSubmitted && invalidFields.includes(field) ? t(`form.${field}.error`) : undefined,
		onChangeText: setValue(field),
	});

	async function submitNumbers() {
		setHasSubmitted(!code);
		if (!code) return;
		await onSubmit(code);
		setValues(emptyValues);
		onClose();
	}

	return (
		<Sheet
			isOpen={isOpen}
			title={t("form.title")}
			subtitle={t("form.hint")}
			footer={<Button label={t("form.submit")} onPress={() => submitNumbers().catch(showError)} />}
			onClose={onClose}
		>
			<TextField inputMode="numeric" {...getFieldProps("drive")} />
			<Inline align="flex-start">
				<TextField inputMode="numeric" style={styles.column} {...getFieldProps("number")} />
				<TextField inputMode="numeric" style={styles.column} {...getFieldProps("sign")} />
			</Inline>
			<Inline align="flex-start">
				<DateField
					label={t("documents:header.date")}
					value={values.date}
					maximum={getToday()}
					onChange={setValue("date")}
					style={styles.column}
				/>
				<TextField
					inputMode="decimal"
					placeholder="09:30"
					style={styles.column}
					{...getFieldProps("time")}
				/>
			</Inline>
			<DecimalField suffix="₽" {...getFieldProps("sum")} />
		</Sheet>
	);
}

const styles = StyleSheet.create({ column: { flex: 1 } });
