import { OtpInput } from "react-native-otp-entry";
import { MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { createThemedStyles, FieldError, Stack, useTheme } from "../ui";

export const CODE_LENGTH = 6;

export default function CodeField({ label, error, isDisabled, onChangeText }) {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<Stack>
			<OtpInput
				type="numeric"
				numberOfDigits={CODE_LENGTH}
				disabled={isDisabled}
				focusColor={error ? colors.error : colors.accent}
				onTextChange={onChangeText}
				textInputProps={{ "aria-label": label }}
				textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
				theme={{
					containerStyle: styles.cells,
					pinCodeContainerStyle: error ? styles.invalidCell : styles.cell,
					pinCodeTextStyle: styles.digit,
				}}
			/>
			<FieldError message={error} />
		</Stack>
	);
}

const useStyles = createThemedStyles(({ colors }) => {
	const cell = { flex: 1, height: 62, borderRadius: RADII.button, backgroundColor: colors.card };
	return {
		cells: { gap: SPACING.sm },
		cell: { ...cell, borderColor: colors.outline },
		invalidCell: { ...cell, borderColor: colors.error },
		digit: { ...TYPOGRAPHY.title, color: colors.text },
	};
});
