import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useEdiAction } from "../../hooks/useEdiActions";
import { useEdiDocuments } from "../../hooks/useEdiQueries";
import { linkEdiDocuments, unlinkEdiDocuments } from "../../src/api/generated";
import { useFormat } from "../../src/i18n/useFormat";
import { Button, Group, GroupedList, QueryState, Row, Sheet, useSnackbar } from "../ui";
import EdiDocumentRow from "./EdiDocumentRow";

/** What a document of each form can be linked with. */
const LINK_TARGETS = {
	transfer: { form: "waybill", kind: "transport_waybill" },
	waybill: { form: "transfer", kind: "transfer_doc" },
};

/** The links of an EdiDocument to documents of the other kind, and suggestions for new ones. */
export default function LinkGroup({ document: { summary, links, suggested_links } }) {
	const { t } = useTranslation("edi");
	const navigation = useNavigation();
	const { formatRelativeDay } = useFormat();
	const { showMessage } = useSnackbar();
	const [isChoosing, setIsChoosing] = useState(false);
	const createOptions = (other) => ({ path: { id: summary.id, linked_id: other.id } });
	const linking = useEdiAction((other) => linkEdiDocuments(createOptions(other)));
	const unlinking = useEdiAction((other) => unlinkEdiDocuments(createOptions(other)), {
		onSuccess: (_, other) =>
			showMessage(t("links.unlinked"), {
				label: t("actions.undo"),
				onPress: () => linking.mutate(other),
			}),
	});
	const target = LINK_TARGETS[summary.form];
	if (!target) return null;

	function renderLink(other, isLinked) {
		const change = isLinked ? unlinking : linking;
		return (
			<Row
				key={other.id}
				icon={isLinked ? "link" : "sparkles-outline"}
				tone={isLinked ? "info" : "neutral"}
				title={t("pills.number", { number: other.number })}
				subtitle={`${t(isLinked ? "links.linked" : "links.suggested")} · ${formatRelativeDay(other.date)}`}
				accessory={
					<Button
						label={t(isLinked ? "links.unlink" : "links.link")}
						variant="link"
						isLoading={change.isPending && change.variables.id === other.id}
						onPress={() => change.mutate(other)}
					/>
				}
				onPress={() => navigation.push(ROUTES.ediDocumentDetail, { id: other.id })}
			/>
		);
	}

	return (
		<>
			<Group title={t(`links.title.${target.form}`)}>
				{links.map((other) => renderLink(other, true))}
				{links.length === 0 && suggested_links.map((other) => renderLink(other, false))}
				<Row
					icon="add"
					tone="neutral"
					title={t(`links.choose.${target.form}`)}
					hasChevron
					onPress={() => setIsChoosing(true)}
				/>
			</Group>
			{isChoosing && (
				<LinkPicker
					target={target}
					links={links}
					onSelect={(other) => {
						setIsChoosing(false);
						linking.mutate(other);
					}}
					onClose={() => setIsChoosing(false)}
				/>
			)}
		</>
	);
}

function LinkPicker({ target, links, onSelect, onClose }) {
	const { t } = useTranslation("edi");
	const { query, records, fetchNextPage } = useEdiDocuments({ kind: target.kind });
	const candidates = records.filter(
		({ id, form }) => form === target.form && !links.some((link) => link.id === id),
	);
	return (
		<Sheet isOpen isScrollable={false} title={t(`links.choose.${target.form}`)} onClose={onClose}>
			<QueryState
				query={query}
				isEmpty={() => candidates.length === 0}
				empty={{ icon: "link", title: t("links.emptyTitle"), message: t("links.emptyMessage") }}
			>
				{() => (
					<GroupedList
						data={candidates}
						renderItem={({ item }) => (
							<EdiDocumentRow document={item} showsDate onPress={() => onSelect(item)} />
						)}
						onEndReached={fetchNextPage}
					/>
				)}
			</QueryState>
		</Sheet>
	);
}
