import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING, TOUCH_TARGET } from "../../constants/theme";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Pill, Touchable } from "../ui";
import { SYNC_ICONS } from "./syncStyle";

/** The sync status for a screen's header; it opens the Sync screen. */
export default function SyncPill() {
	const { t } = useTranslation("sync");
	const navigation = useNavigation();
	const { status } = useSyncStatus();
	return (
		<Touchable style={styles.target} onPress={() => navigation.navigate(ROUTES.sync)}>
			<Pill {...SYNC_ICONS[status]} label={t(`status.${status}`)} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: SPACING.md },
});
