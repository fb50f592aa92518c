import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "../ui";
import { useCountFigures } from "./CountProvider";

const MemoizedProgressBar = memo(ProgressBar);

function useProgress() {
	const { t } = useTranslation("stocktake");
	const { lines, uncountedItems, participantCount } = useCountFigures();
	const expectedCount = lines.length + uncountedItems.length;
	return {
		progress: lines.length / Math.max(expectedCount, 1),
		progressText: t("count.progress", { counted: lines.length, count: expectedCount }),
		participantText: participantCount > 1 && t("participants", { count: participantCount }),
	};
}

/** The content of the screen's subtitle. */
export function CountSubtitle() {
	const { progressText, participantText } = useProgress();
	return [progressText, participantText].filter(Boolean).join(" · ");
}

export function CountProgressBar() {
	const { progress, progressText } = useProgress();
	return <MemoizedProgressBar progress={progress} label={progressText} />;
}
