import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ROUTES } from "../../constants/routes";
import { useHomeCounters } from "../../hooks/useHomeCounters";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { capitalize } from "../../utils/capitalize";
import SetupSteps from "../administration/SetupSteps";
import CounterCard from "../home/CounterCard";
import { COUNTERS, RECEIVING_TILES, ROW_GROUPS } from "../home/homeEntries";
import HomeRow from "../home/HomeRow";
import Tile from "../home/Tile";
import InventorySyncBanner from "../inventorySystem/InventorySyncBanner";
import SyncBanner from "../sync/SyncBanner";
import SyncPill from "../sync/SyncPill";
import { EmptyState, Group, Inline, Screen, SectionLabel } from "../ui";

export default function HomeScreen({ navigation }) {
	const { t } = useTranslation("home");
	const { formatWithPattern, getToday } = useFormat();
	const canOpenRoute = useCanOpenRoute();
	const { employee, location } = useSessionStore((session) => session.profile);
	const { data: counters, refetch } = useHomeCounters();

	const filterAllowed = (entries) => entries.filter(({ route }) => canOpenRoute(route));
	const openEntry = ({ route, params }) => navigation.navigate(route, params);
	const tiles = filterAllowed(RECEIVING_TILES);

	function getEntryProps(entry) {
		const { route, icon, tone, counter } = entry;
		const count = counters?.[counter];
		return {
			icon,
			tone,
			title: t(`${route}.title`),
			subtitle: count > 0 ? t(`${route}.count`, { count }) : t(`${route}.hint`),
			onPress: () => openEntry(entry),
		};
	}

	return (
		<Screen
			hasGlow
			overline={capitalize(formatWithPattern(getToday(), "EEEE, d MMMM"))}
			title={location.name}
			headerRight={<SyncPill />}
			onRefresh={refetch}
		>
			<SyncBanner />
			<InventorySyncBanner onPress={() => navigation.navigate(ROUTES.inventorySystem)} />
			{employee.is_admin && <SetupSteps />}
			<CounterCard entries={filterAllowed(COUNTERS)} counters={counters} onOpen={openEntry} />
			{tiles.length === 1 && (
				<Group title={t("groups.receiving")}>
					<HomeRow route={tiles[0].route} {...getEntryProps(tiles[0])} />
				</Group>
			)}
			{tiles.length > 1 && (
				<View>
					<SectionLabel title={t("groups.receiving")} />
					<Inline isWrapping align="stretch" style={styles.tiles}>
						{tiles.map((entry) => (
							<Tile key={entry.route} {...getEntryProps(entry)} />
						))}
					</Inline>
				</View>
			)}
			{Object.entries(ROW_GROUPS).map(([name, entries]) => (
				<Group key={name} title={t(`groups.${name}`)}>
					{filterAllowed(entries).map((entry) => (
						<HomeRow key={entry.route} route={entry.route} {...getEntryProps(entry)} />
					))}
				</Group>
			))}
			{employee.sections.length === 0 && (
				<EmptyState
					icon="lock-closed-outline"
					title={t("noSections.title")}
					message={t("noSections.message")}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	tiles: { gap: 10 },
});
