import { useTranslation } from "react-i18next";
import { ROUTES } from "../../constants/routes";
import { refreshProfile, signOut, unbindDevice } from "../../services/sessionService";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useSessionStore } from "../../src/stores/useSessionStore";
import EndSessionRow from "../accounts/EndSessionRow";
import PreferenceRow from "../accounts/PreferenceRow";
import { Group, Pill, Row, Screen } from "../ui";

const LINKS = [
	{ route: ROUTES.administration, icon: "people-outline", tone: "accent" },
	{ route: ROUTES.sync, icon: "sync-outline", tone: "success" },
	{ route: ROUTES.changePassword, icon: "lock-closed-outline", tone: "info" },
];

export default function SettingsScreen({ navigation }) {
	const { t } = useTranslation("accounts");
	const canOpenRoute = useCanOpenRoute();
	const { employee, facility, location } = useSessionStore((session) => session.profile);
	return (
		<Screen title={t("tabs.Settings")} onRefresh={refreshProfile}>
			<Group>
				<Row
					icon="person-outline"
					title={employee.name}
					subtitle={employee.email}
					subtitleLineCount={1}
				>
					<Pill label={t(`roles.${employee.role}`)} tone="accent" />
					{employee.is_admin && (
						<Pill label={t("settings.administrator")} tone="info" icon="shield-checkmark" />
					)}
				</Row>
				<Row
					icon="storefront-outline"
					tone="success"
					title={location.name}
					subtitle={facility.name}
				/>
			</Group>
			<Group title={t("settings.appearance")}>
				<PreferenceRow
					name="language"
					values={["system", "ru", "en"]}
					icon="language-outline"
					tone="info"
				/>
				<PreferenceRow
					name="theme"
					values={["system", "dark", "light"]}
					icon="contrast-outline"
					tone="marking"
				/>
			</Group>
			<Group title={t("settings.account")}>
				{LINKS.filter(({ route }) => canOpenRoute(route)).map(({ route, ...link }) => (
					<Row
						key={route}
						title={t(`settings.links.${route}`)}
						hasChevron
						onPress={() => navigation.navigate(route)}
						{...link}
					/>
				))}
				<EndSessionRow textKey="signOut" icon="log-out-outline" endSession={signOut} />
				<EndSessionRow
					textKey="unbind"
					icon="unlink-outline"
					isDestructive
					endSession={unbindDevice}
				/>
			</Group>
		</Screen>
	);
}
