import { useQueryClient } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useBarcodeLinks } from "../../../hooks/useBarcodeLinks";
import { useItems } from "../../../hooks/useCatalog";
import { useOnlineAction } from "../../../hooks/useOnlineAction";
import { useOutbox } from "../../../hooks/useOutbox";
import { invalidateResources } from "../../../services/cache/queryClient";
import { deleteBarcodeLink } from "../../../src/api/generated";
import { useFormat } from "../../../src/i18n/useFormat";
import { useSessionStore } from "../../../src/stores/useSessionStore";
import { formatBarcode, isInStoreCode } from "../../../utils/barcode/parseBarcode";
import { createSearchIndex, searchIndex } from "../../../utils/search";
import LinkBarcodeFlow from "../../barcodes/LinkBarcodeFlow";
import {
	ConfirmDialog,
	EmptyState,
	GroupedList,
	IconButton,
	QueryState,
	Row,
	Screen,
	SearchField,
	useSnackbar,
} from "../../ui";

const getBarcode = ({ barcode }) => barcode;

export default function BarcodeLinksScreen() {
	const { t } = useTranslation("barcodes");
	const { formatQuantity } = useFormat();
	const { showMessage } = useSnackbar();
	const queryClient = useQueryClient();
	const outbox = useOutbox();
	const weightLayout = useSessionStore(
		(session) => session.profile?.facility.weight_barcode_layout,
	);
	const { itemsById } = useItems();
	const { query, linksByBarcode } = useBarcodeLinks();
	const [search, setSearch] = useState("");
	const [editedLink, setEditedLink] = useState(null);
	const [deletedLink, setDeletedLink] = useState(null);

	const index = useMemo(() => {
		const links = [...linksByBarcode.values()]
			.map((link) => ({ ...link, item: itemsById.get(link.item_id) ?? { name: "" } }))
			.sort((left, right) => left.item.name.localeCompare(right.item.name));
		return createSearchIndex(links, ({ item, barcode }) => `${item.name} ${barcode}`);
	}, [linksByBarcode, itemsById]);
	const links = useMemo(() => searchIndex(index, search), [index, search]);

	const deletion = useOnlineAction(async ({ barcode }) => {
		await outbox.discard(barcode);
		await deleteBarcodeLink({ path: { barcode } });
		await invalidateResources(queryClient, ["barcode_links"]);
		showMessage(t("list.deleted"));
	});

	function renderLink({ item: link }) {
		return (
			<Row
				title={link.item.name}
				subtitle={[formatBarcode(link.barcode), link.author_name].filter(Boolean).join(" · ")}
				value={
					link.item.unit === "kg" && isInStoreCode(link.barcode, weightLayout)
						? t("list.byWeight")
						: formatQuantity(link.pack_qty, link.item.unit)
				}
				onPress={() => setEditedLink(link)}
				accessory={
					<IconButton
						icon="trash-outline"
						color="secondary"
						label={t("list.deleteLabel", { item: link.item.name })}
						onPress={() => setDeletedLink(link)}
					/>
				}
			/>
		);
	}

	return (
		<Screen
			isScrollable={false}
			title={t("list.title")}
			subtitle={index.length > 0 && t("list.count", { count: index.length })}
			toolbar={
				index.length > 0 && (
					<SearchField placeholder={t("list.search")} value={search} onChangeText={setSearch} />
				)
			}
		>
			<QueryState
				query={query}
				isEmpty={() => index.length === 0}
				empty={{
					icon: "barcode-outline",
					title: t("list.emptyTitle"),
					message: t("list.emptyMessage"),
				}}
			>
				{() => (
					<GroupedList
						data={links}
						keyExtractor={getBarcode}
						renderItem={renderLink}
						onRefresh={query.refetch}
						ListEmptyComponent={<EmptyState icon="search" title={t("list.noMatches")} />}
					/>
				)}
			</QueryState>
			{editedLink && (
				<LinkBarcodeFlow
					code={{ gtin: editedLink.barcode, barcode: editedLink.barcode }}
					onLinked={() => setEditedLink(null)}
					onClose={() => setEditedLink(null)}
				/>
			)}
			<ConfirmDialog
				isOpen={deletedLink !== null}
				title={t("list.deleteTitle")}
				message={
					deletedLink &&
					t("list.deleteMessage", {
						barcode: formatBarcode(deletedLink.barcode),
						item: deletedLink.item.name,
					})
				}
				confirmLabel={t("actions.delete")}
				isDestructive
				isLoading={deletion.isPending}
				onConfirm={() => deletion.mutate(deletedLink, { onSettled: () => setDeletedLink(null) })}
				onClose={() => setDeletedLink(null)}
			/>
		</Screen>
	);
}
