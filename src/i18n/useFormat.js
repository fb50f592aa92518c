import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSessionStore } from "../stores/useSessionStore";
import { createFormatters } from "./formatters";
import { getTimeZone } from "./index";

/** Returns the formatters for the current language and the facility's time zone. */
export function useFormat() {
	const { t, i18n } = useTranslation();
	const { language } = i18n;
	const timeZone = useSessionStore(getTimeZone);
	return useMemo(() => createFormatters({ language, timeZone, t }), [language, timeZone, t]);
}
