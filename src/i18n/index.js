// Hermes has no Intl.PluralRules, without which i18next picks wrong Russian plurals.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ru.js";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { usePreferencesStore } from "../stores/usePreferencesStore";
import { useSessionStore } from "../stores/useSessionStore";
import en from "./en";
import { createFormatters } from "./formatters";
import ru from "./ru";

const RESOURCES = { en, ru };
const NAMESPACES = Object.keys(en);

// Usable in translations, as in "{{total, currency}}".
const INTERPOLATION_FORMATS = {
	money: "formatMoney",
	currency: "formatCurrency",
	decimal: "formatNumber",
	unit: "formatUnit",
	day: "formatDate",
};

function resolveLanguage(preference) {
	if (preference in RESOURCES) {
		return preference;
	}
	return getLocales().find((locale) => locale.languageCode in RESOURCES)?.languageCode ?? "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	resources: RESOURCES,
	lng: resolveLanguage(usePreferencesStore.getState().language),
	ns: NAMESPACES,
	defaultNS: "common",
	fallbackNS: "common",
	fallbackLng: "en",
	initAsync: false,
	interpolation: { escapeValue: false },
});

for (const [name, formatter] of Object.entries(INTERPOLATION_FORMATS)) {
	i18n.services.formatter.add(name, (value) => getFormatters()[formatter](value));
}

usePreferencesStore.subscribe(({ language }) => i18n.changeLanguage(resolveLanguage(language)));

let formatters = null;

/** Returns the same object until the language or the facility's time zone changes. */
export function getFormatters() {
	const { language } = i18n;
	const timeZone = useSessionStore.getState().profile?.facility.timezone ?? "UTC";
	if (formatters?.language !== language || formatters.timeZone !== timeZone) {
		formatters = createFormatters({ language, timeZone, t: i18n.getFixedT(language) });
	}
	return formatters;
}

/**
 * Words any error or `{ code, params }` for the user. The text is the key `errors.<code>` of any
 * namespace; `params.count` selects its plural form.
 */
export function getErrorMessage(error) {
	const params = error?.params ?? {};
	return i18n.t([`errors.${error?.code}`, "errors.unknown"], {
		ns: NAMESPACES,
		count: params.count,
		replace: params,
	});
}
