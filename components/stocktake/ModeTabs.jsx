import { memo } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../ui";

const ICONS = { voice: "mic", scanner: "barcode-outline", list: "list" };

/** Switches between the input `modes` "voice", "scanner" and "list". */
export default memo(function ModeTabs({ modes, value, onChange }) {
	const { t } = useTranslation("stocktake");
	const options = modes.map((mode) => ({
		value: mode,
		label: t(`modes.${mode}`),
		icon: ICONS[mode],
	}));
	return <SegmentedControl options={options} value={value} onChange={onChange} />;
});
