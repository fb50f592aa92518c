import { memo, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { GroupCell, SectionLabel } from "./Card";
import { useRefreshControl } from "./useRefreshControl";

/** In viewport heights: the visible one, and three above and below it. */
const WINDOW_SIZE = 7;
/** The rows of the first frame. The others follow while the screen is still sliding in. */
export const INITIAL_ROW_COUNT = 6;

function getItemKey(item, index) {
	return item.id ?? index;
}

function flattenSections(sections) {
	const entries = [];
	sections.forEach(({ title, tone, data }, sectionIndex) => {
		if (title && data.length > 0) {
			entries.push({ sectionIndex, title });
		}
		data.forEach((item, index) => {
			entries.push({ sectionIndex, item, index, tone, isLast: index === data.length - 1 });
		});
	});
	return entries;
}

// FlatList renders its mounted cells again with each batch that it adds.
const Entry = memo(function Entry({ title, item, index, tone, isLast, renderItem }) {
	if (title) {
		return <SectionLabel title={typeof title === "function" ? title() : title} />;
	}
	return (
		<GroupCell
			isFirst={index === 0}
			isLast={isLast}
			tone={tone}
			style={isLast && styles.sectionEnd}
		>
			{renderItem({ item, index })}
		</GroupCell>
	);
});

/**
 * A virtualised list that looks like Groups, for a Screen or Sheet with `isScrollable={false}`.
 * Takes `data` or `sections` (`[{ title?, tone?, data }]`), `renderItem({ item, index })`, an
 * async `onRefresh` and FlatList's other props. A `title` that is a function is called only when
 * its label is drawn. A row renders again when its item or `renderItem` changes.
 */
export function GroupedList({
	data,
	sections,
	renderItem,
	keyExtractor = getItemKey,
	onRefresh,
	...props
}) {
	const refreshControl = useRefreshControl(onRefresh);
	const entries = useMemo(() => flattenSections(sections ?? [{ data }]), [sections, data]);
	return (
		<View style={styles.list}>
			<FlatList
				data={entries}
				renderItem={({ item: entry }) => <Entry {...entry} renderItem={renderItem} />}
				keyExtractor={({ sectionIndex, title, item, index }) =>
					title ? `${sectionIndex}` : `${sectionIndex}:${keyExtractor(item, index)}`
				}
				initialNumToRender={INITIAL_ROW_COUNT}
				windowSize={WINDOW_SIZE}
				// On Android, clipping detaches a focused field that scrolls out of view.
				removeClippedSubviews={false}
				refreshControl={refreshControl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
				ListHeaderComponentStyle={styles.header}
				{...props}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginHorizontal: -SPACING.lg },
	content: { paddingHorizontal: SPACING.lg },
	header: { paddingBottom: SPACING.md },
	sectionEnd: { marginBottom: SPACING.md },
});
