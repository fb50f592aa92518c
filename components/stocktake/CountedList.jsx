import { memo, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { EmptyState, GroupCell, INITIAL_ROW_COUNT } from "../ui";
import { useCountFigures } from "./CountProvider";
import CountRow from "./CountRow";

const EMPTY_ICONS = { voice: "mic-outline", scanner: "barcode-outline" };
// In viewport heights. Every entry moves all mounted rows, so none waits outside the viewport
// until the user scrolls.
const WINDOW_SIZE_AT_TOP = 1;
const WINDOW_SIZE_WHEN_SCROLLED = 7;

const getLineId = ({ id }) => id;

const CountCell = memo(function CountCell({ isFirst, isLast, ...rowProps }) {
	return (
		<GroupCell isFirst={isFirst} isLast={isLast}>
			<CountRow {...rowProps} />
		</GroupCell>
	);
});

/** The counted items, the latest first. Unlike in GroupedList, a row that only moves does not render. */
export default memo(function CountedList({ mode, itemsById, header, onOpenItem, onUndo }) {
	const { t } = useTranslation("stocktake");
	const { lines, lastOwnEntryId } = useCountFigures();
	const listRef = useRef(null);
	const [isScrolled, setIsScrolled] = useState(false);
	const hasHeader = Boolean(header);

	const scrollToTop = useEffectEvent(() => {
		if (isScrolled) listRef.current.scrollToOffset({ offset: 0, animated: true });
	});
	useEffect(() => scrollToTop(), [lastOwnEntryId, hasHeader]);

	function renderLine({ item: line, index }) {
		return (
			<CountCell
				isFirst={index === 0}
				isLast={index === lines.length - 1}
				item={itemsById.get(line.id) ?? { id: line.id, name: t("count.newItem"), packs: [] }}
				line={line}
				undoableEntry={line.entries.find(({ id }) => id === lastOwnEntryId)}
				onOpenItem={onOpenItem}
				onUndo={onUndo}
			/>
		);
	}

	return (
		<FlatList
			ref={listRef}
			data={lines}
			renderItem={renderLine}
			keyExtractor={getLineId}
			initialNumToRender={INITIAL_ROW_COUNT}
			windowSize={isScrolled ? WINDOW_SIZE_WHEN_SCROLLED : WINDOW_SIZE_AT_TOP}
			onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
			style={styles.list}
			contentContainerStyle={styles.content}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.content}
			ListEmptyComponent={
				hasHeader || lines.length > 0 ? null : (
					<EmptyState
						icon={EMPTY_ICONS[mode]}
						title={t("count.emptyTitle")}
						message={t(`count.empty.${mode}`)}
					/>
				)
			}
		/>
	);
});

const styles = StyleSheet.create({
	list: { flex: 1 },
	content: { paddingBottom: SPACING.md },
});
