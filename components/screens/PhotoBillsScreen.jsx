import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useSuppliers } from "../../hooks/useCatalog";
import { useFileSources } from "../../hooks/useFileSources";
import { usePhotoBillActions, usePhotoBillList } from "../../hooks/usePhotoBills";
import { useFormat } from "../../src/i18n/useFormat";
import { isPresent } from "../../utils/amounts";
import CameraDeniedBanner from "../photoBill/CameraDeniedBanner";
import ListNotice from "../photoBill/ListNotice";
import PhotoTips from "../photoBill/PhotoTips";
import { useScanStatus } from "../photoBill/scanStatus";
import {
	ActionBar,
	Button,
	EmptyState,
	GroupedList,
	Inline,
	Pill,
	Row,
	Screen,
	Skeleton,
} from "../ui";

/** Takes a new bill, and lists those that are being read or wait for a review. */
export default function PhotoBillsScreen({ navigation }) {
	const { t } = useTranslation("photoBill");
	const { bills, query } = usePhotoBillList();
	const { createBill } = usePhotoBillActions();
	const sources = useFileSources();
	const openBill = (id) => navigation.push(ROUTES.photoBillReview, { id });
	const getSourceProps = (source) => ({
		label: t(`sources.${source}`),
		onPress: () => sources.chooseFiles(source, async (files) => openBill(await createBill(files))),
	});
	const sections = [
		{ title: t("list.unsaved"), data: bills.filter(({ is_saved }) => !is_saved) },
		{ title: t("list.saved"), data: bills.filter(({ is_saved }) => is_saved) },
	];
	return (
		<Screen
			isScrollable={false}
			title={t("sections.photo_bill")}
			footer={
				<ActionBar>
					<Inline align="stretch">
						<Button
							variant="secondary"
							icon="images-outline"
							isWide
							{...getSourceProps("gallery")}
						/>
						<Button variant="secondary" icon="document-outline" isWide {...getSourceProps("pdf")} />
					</Inline>
					<Button icon="camera" {...getSourceProps("camera")} />
				</ActionBar>
			}
		>
			{sources.isCameraDenied && <CameraDeniedBanner />}
			<ListNotice query={query} />
			<GroupedList
				sections={sections}
				renderItem={({ item: bill }) => <BillRow bill={bill} onPress={() => openBill(bill.id)} />}
				onRefresh={query.refetch}
				ListEmptyComponent={
					query.isPending ? (
						<Skeleton rowCount={3} />
					) : (
						<EmptyState
							icon="camera-outline"
							title={t("list.emptyTitle")}
							message={t("list.emptyMessage")}
						/>
					)
				}
				ListFooterComponent={!query.isPending && <PhotoTips />}
			/>
		</Screen>
	);
}

function BillRow({ bill, onPress }) {
	const { t } = useTranslation("photoBill");
	const { formatDateTime, formatMoney } = useFormat();
	const { suppliers } = useSuppliers();
	const { label, tone } = useScanStatus(bill);
	const supplier = suppliers.find(({ tax_id }) => tax_id && tax_id === bill.supplier_tax_id);
	const details = [
		bill.number && t("number", { number: bill.number }),
		formatDateTime(bill.created_at),
	];
	return (
		<Row
			icon="document-text-outline"
			tone={bill.is_saved ? "neutral" : tone}
			title={supplier?.name || bill.supplier_name || t("list.untitled")}
			subtitle={details.filter(Boolean).join(" · ")}
			value={isPresent(bill.line_sum) ? formatMoney(bill.line_sum) : undefined}
			onPress={onPress}
		>
			{!bill.is_saved && <Pill label={label} tone={tone} />}
		</Row>
	);
}
