import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the button role that dims while pressed or disabled. */
export function Touchable({ style, isDisabled, ...props }) {
	return (
		<Pressable
			role="button"
			disabled={isDisabled}
			style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.45 },
});
