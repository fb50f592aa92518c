import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEdiDocument, useMarkCodes } from "../../hooks/useEdiQueries";
import { formatEdiTitle } from "../edi/formatEdiDocument";
import MarkCodeRow from "../edi/MarkCodeRow";
import PackageScanSheet from "../edi/PackageScanSheet";
import { ActionBar, Button, GroupedList, QueryState, Screen, Skeleton } from "../ui";

export default function MarkCodesScreen({ route }) {
	const { t } = useTranslation("edi");
	const documentQuery = useEdiDocument(route.params.id);
	const { query, records: markCodes, fetchNextPage } = useMarkCodes(route.params.id);
	const [isScanning, setIsScanning] = useState(false);
	const document = documentQuery.data;
	const footer = document && (
		<ActionBar>
			<Button label={t("scan.title")} icon="scan-outline" onPress={() => setIsScanning(true)} />
		</ActionBar>
	);
	return (
		<Screen
			isScrollable={false}
			title={t("marking.codes")}
			subtitle={document && formatEdiTitle(document.summary, t)}
			footer={footer}
		>
			<QueryState
				query={document ? query : documentQuery}
				isEmpty={() => markCodes.length === 0}
				empty={{ icon: "qr-code-outline", title: t("filters.unmarked") }}
			>
				{() => (
					<GroupedList
						data={markCodes}
						keyExtractor={({ position }) => position}
						renderItem={({ item }) => (
							<MarkCodeRow markCode={item} lines={document.content.lines} />
						)}
						onRefresh={query.refetch}
						onEndReached={fetchNextPage}
						ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={2} /> : null}
					/>
				)}
			</QueryState>
			{isScanning && <PackageScanSheet document={document} onClose={() => setIsScanning(false)} />}
		</Screen>
	);
}
