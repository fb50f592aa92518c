import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Stack, Text } from "../ui";
import { describeConnectionFailure } from "./connectionFailure";

/** Why the last call of `connection` failed. Its technical text, for support, opens on request. */
export default function LastErrorCard({ connection: { last_error, last_failure } }) {
	const { t } = useTranslation("administration");
	const [areDetailsShown, setAreDetailsShown] = useState(false);
	return (
		<Card tone="error">
			<Stack gap="sm">
				<Text variant="bodyStrong" color="error">
					{t("connections.lastError")}
				</Text>
				<Text>{describeConnectionFailure(last_failure)}</Text>
				<Button
					isCompact
					variant="secondary"
					icon={areDetailsShown ? "chevron-up" : "chevron-down"}
					label={t("connectionFailures:details")}
					aria-expanded={areDetailsShown}
					onPress={() => setAreDetailsShown(!areDetailsShown)}
				/>
				{areDetailsShown && (
					<Text variant="caption" color="secondary" selectable>
						{last_error}
					</Text>
				)}
			</Stack>
		</Card>
	);
}
