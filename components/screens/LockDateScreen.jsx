import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOnlineAction } from "../../hooks/useOnlineAction";
import { getLockDate, setLockDate } from "../../src/api/generated";
import { useFormat } from "../../src/i18n/useFormat";
import { getPastMonth } from "../../utils/analytics/period";
import {
	ActionBar,
	Button,
	Chip,
	ChipBar,
	ConfirmDialog,
	DateField,
	Group,
	QueryState,
	Row,
	Screen,
	useSnackbar,
} from "../ui";

const QUERY_KEY = ["lock_date"];

export default function LockDateScreen() {
	const { t } = useTranslation("documents");
	const { getToday } = useFormat();
	const { showMessage } = useSnackbar();
	const queryClient = useQueryClient();
	const query = useQuery({ queryKey: QUERY_KEY, queryFn: async () => (await getLockDate()).data });
	const [chosenDate, setChosenDate] = useState(null);
	const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
	const saving = useOnlineAction(async (lock_date) => {
		await setLockDate({ body: { lock_date } });
		queryClient.setQueryData(QUERY_KEY, { lock_date });
		setChosenDate(null);
		showMessage(t("lockDate.saved"));
	});

	const lockDate = query.data?.lock_date;
	const date = chosenDate ?? lockDate;
	const endOfLastMonth = getPastMonth(getToday(), 1).to;
	const footer = query.data && (
		<ActionBar>
			<Button
				label={t("lockDate.save")}
				isDisabled={!date || date === lockDate}
				isLoading={saving.isPending}
				onPress={() => saving.mutate(date)}
			/>
			{lockDate && (
				<Button
					label={t("lockDate.remove")}
					variant="quiet"
					onPress={() => setIsConfirmingRemoval(true)}
				/>
			)}
		</ActionBar>
	);
	return (
		<Screen title={t("lockDate.title")} footer={footer} onRefresh={query.refetch}>
			<QueryState query={query}>
				{() => (
					<>
						<Group>
							<Row
								icon={lockDate ? "lock-closed-outline" : "lock-open-outline"}
								tone={lockDate ? "accent" : "success"}
								title={lockDate ? t("lockDate.locked", { date: lockDate }) : t("lockDate.open")}
							/>
						</Group>
						<DateField
							label={t("lockDate.field")}
							hint={t("lockDate.explanation")}
							value={date}
							maximum={getToday()}
							onChange={setChosenDate}
						/>
						<ChipBar>
							<Chip
								label={t("lockDate.lastMonth")}
								isSelected={date === endOfLastMonth}
								onPress={() => setChosenDate(endOfLastMonth)}
							/>
						</ChipBar>
					</>
				)}
			</QueryState>
			<ConfirmDialog
				isOpen={isConfirmingRemoval}
				title={t("lockDate.remove")}
				message={t("lockDate.removeMessage")}
				confirmLabel={t("lockDate.remove")}
				isDestructive
				onClose={() => setIsConfirmingRemoval(false)}
				onConfirm={() => {
					setIsConfirmingRemoval(false);
					saving.mutate(null);
				}}
			/>
		</Screen>
	);
}
