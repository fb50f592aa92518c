import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccessCodes, useAdministrativeAction } from "../../../hooks/useAdministration";
import { expireAccessCode } from "../../../src/api/generated";
import { useFormat } from "../../../src/i18n/useFormat";
import ActionDialog from "../../administration/ActionDialog";
import IssueCodeSheet from "../../administration/IssueCodeSheet";
import {
	ActionBar,
	Button,
	GroupedList,
	IconButton,
	Pill,
	QueryState,
	Row,
	Screen,
} from "../../ui";

export default function AccessCodesScreen() {
	const { t } = useTranslation("administration");
	const { formatWithPattern } = useFormat();
	const query = useAccessCodes();
	const [isIssuing, setIsIssuing] = useState(false);
	const [selectedCode, setSelectedCode] = useState(null);
	const expiry = useAdministrativeAction(["access-codes"], (id) =>
		expireAccessCode({ path: { id } }),
	);

	const renderCode = ({ item: code }) => (
		<Row
			icon="key-outline"
			tone="marking"
			title={code.employee_name}
			subtitle={code.location_name}
			accessory={
				<IconButton
					icon="close-circle-outline"
					color="error"
					label={t("accessCodes.expireLabel", { employee: code.employee_name })}
					onPress={() => setSelectedCode(code)}
				/>
			}
		>
			<Pill
				icon="time"
				label={t("accessCodes.expires", {
					time: formatWithPattern(code.expires_at, "d MMM, HH:mm"),
				})}
			/>
		</Row>
	);
	const footer = (
		<ActionBar>
			<Button
				label={t("codes.access.action")}
				icon="key-outline"
				onPress={() => setIsIssuing(true)}
			/>
		</ActionBar>
	);
	return (
		<Screen title={t("accessCodes.title")} isScrollable={false} footer={footer}>
			<QueryState
				query={query}
				isEmpty={({ items }) => items.length === 0}
				empty={{
					icon: "key-outline",
					title: t("accessCodes.emptyTitle"),
					message: t("codes.access.message"),
				}}
			>
				{({ items }) => (
					<GroupedList data={items} renderItem={renderCode} onRefresh={query.refetch} />
				)}
			</QueryState>
			{isIssuing && <IssueCodeSheet purpose="access" onClose={() => setIsIssuing(false)} />}
			{selectedCode && (
				<ActionDialog
					isDestructive
					mutation={expiry}
					variables={selectedCode.id}
					title={t("accessCodes.expireTitle")}
					subtitle={selectedCode.employee_name}
					message={t("accessCodes.expireMessage")}
					confirmLabel={t("accessCodes.expire")}
					cancelLabel={t("accessCodes.keep")}
					onClose={() => setSelectedCode(null)}
				/>
			)}
		</Screen>
	);
}
