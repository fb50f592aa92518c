import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
	ActionBar,
	Button,
	Card,
	IconTile,
	Inline,
	ProgressBar,
	Screen,
	Skeleton,
	Stack,
	Text,
} from "../ui";
import BillMenu from "./BillMenu";
import { useScanStatus } from "./scanStatus";

/** A bill that is waiting, being sent or being read. */
export default function BillProgress({ bill, pageActions, onDiscard, children }) {
	const { t } = useTranslation("photoBill");
	const navigation = useNavigation();
	const { label, isWaiting } = useScanStatus(bill);
	const progress = bill.page_count > 1 ? bill.done_page_count / bill.page_count : undefined;
	return (
		<Screen
			title={t("sections.photo_bill")}
			subtitle={t("fileCount", { count: bill.attachment_ids.length })}
			headerRight={<BillMenu onRetake={pageActions.onRetake} onDiscard={onDiscard} />}
			footer={
				<ActionBar>
					<Button
						label={t("pages.add")}
						variant="tonal"
						icon="add"
						onPress={pageActions.onAddPage}
					/>
					<Button label={t("progress.leave")} variant="secondary" onPress={navigation.goBack} />
				</ActionBar>
			}
		>
			{children}
			<Card>
				<Stack>
					<Inline gap="md">
						<IconTile icon={isWaiting ? "cloud-offline-outline" : "scan-outline"} tone="info" />
						<Text variant="subheading" aria-live="polite" style={styles.label}>
							{label}
						</Text>
					</Inline>
					{!isWaiting && <ProgressBar progress={progress} label={label} />}
					<Text color="secondary">{t(isWaiting ? "progress.offline" : "progress.online")}</Text>
				</Stack>
			</Card>
			{!isWaiting && <Skeleton rowCount={4} />}
		</Screen>
	);
}

const styles = StyleSheet.create({ label: { flex: 1 } });
