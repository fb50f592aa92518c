import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../components/ui";
import { listFindings, setFindingDismissal } from "../src/api/generated";
import { useSessionStore } from "../src/stores/useSessionStore";
import { useOnlineAction } from "./useOnlineAction";

const QUERY_KEY = ["findings"];

export function useFindings() {
	const enabled = useSessionStore(
		({ profile }) =>
			profile?.facility.plan === "ai" && profile.employee.sections.includes("assistant"),
	);
	return useQuery({
		queryKey: QUERY_KEY,
		queryFn: async ({ signal }) =>
			(await listFindings({ query: { allow_stale: true }, signal })).data.items,
		enabled,
	});
}

/** Returns the number of open findings, which is 0 outside the ai plan. */
export function useFindingCount() {
	return useFindings().data?.length ?? 0;
}

/** Returns `dismissFinding(id)`, which needs a connection and offers Undo. */
export function useFindingDismissal() {
	const { t } = useTranslation("analytics");
	const { showMessage } = useSnackbar();
	const queryClient = useQueryClient();

	async function saveDismissal(id, is_dismissed) {
		await setFindingDismissal({ path: { id }, body: { is_dismissed } });
		queryClient.invalidateQueries({ queryKey: QUERY_KEY });
	}

	const reopening = useOnlineAction((id) => saveDismissal(id, false));
	const dismissing = useOnlineAction(async (id) => {
		await saveDismissal(id, true);
		queryClient.setQueryData(QUERY_KEY, (findings) =>
			findings?.filter((finding) => finding.id !== id),
		);
		showMessage(t("findings.dismissed"), {
			label: t("actions.undo"),
			onPress: () => reopening.mutate(id),
		});
	});
	return dismissing.mutate;
}
