import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "../ui";
import { useCountFigures } from "./CountProvider";

const MemoizedProgressBar = memo(ProgressBar);

/** The content of the screen's subtitle. */
export function CountSubtitle() {
	const { t } = useTranslation("stocktake");
	const { lines, expectedCount, participantCount } = useCountFigures();
	const progress = t("count.progress", { counted: lines.length, count: expectedCount });
	return participantCount > 1
		? `${progress} · ${t("participants", { count: participantCount })}`
		: progress;
}

export function CountProgressBar({ label }) {
	const { lines, expectedCount } = useCountFigures();
	return <MemoizedProgressBar progress={lines.length / Math.max(expectedCount, 1)} label={label} />;
}
