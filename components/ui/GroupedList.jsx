import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { GroupCell, SectionLabel } from "./Card";
import { useRefreshControl } from "./useRefreshControl";

function getItemId(item) {
	return item.id;
}

function flattenSections(sections, keyExtractor) {
	return sections
		.filter((section) => section.data.length > 0)
		.flatMap(({ title, tone, data }, sectionIndex) => [
			...(title ? [{ type: "label", key: `label:${sectionIndex}`, title }] : []),
			...data.map((item, index) => ({
				type: "row",
				key: `${sectionIndex}:${keyExtractor(item, index)}`,
				item,
				index,
				tone,
				isLast: index === data.length - 1,
			})),
		]);
}

/**
 * A virtualised list that looks like Groups, for a Screen or Sheet with `isScrollable={false}`.
 * Takes `data` or `sections` (`[{ title?, tone?, data }]`), `renderItem({ item, index })`, an
 * async `onRefresh` and FlashList's other props.
 */
export function GroupedList({
	data,
	sections,
	renderItem,
	keyExtractor = getItemId,
	onRefresh,
	...props
}) {
	const refreshControl = useRefreshControl(onRefresh);
	const entries = useMemo(
		() => flattenSections(sections ?? [{ data }], keyExtractor),
		[sections, data, keyExtractor],
	);

	function renderEntry({ item: { type, title, item, index, tone, isLast } }) {
		if (type === "label") {
			return <SectionLabel title={title} />;
		}
		return (
			<View style={isLast && styles.sectionEnd}>
				<GroupCell isFirst={index === 0} isLast={isLast} tone={tone}>
					{renderItem({ item, index })}
				</GroupCell>
			</View>
		);
	}

	return (
		<View style={styles.list}>
			<FlashList
				data={entries}
				renderItem={renderEntry}
				keyExtractor={(entry) => entry.key}
				getItemType={(entry) => entry.type}
				refreshControl={refreshControl}
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.content}
				ListHeaderComponentStyle={styles.sectionEnd}
				{...props}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginHorizontal: -SPACING.lg },
	content: { paddingHorizontal: SPACING.lg },
	sectionEnd: { paddingBottom: SPACING.md },
});
