import { useQuery } from "@tanstack/react-query";
import { getHome } from "../src/api/generated";

export function useHomeCounters() {
	return useQuery({
		queryKey: ["home"],
		queryFn: async ({ signal }) => (await getHome({ signal })).data,
		meta: { resources: ["documents", "edi-documents"] },
	});
}
