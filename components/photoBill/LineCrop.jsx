import { useState } from "react";
import { ScrollView, View } from "react-native";

import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles, Text } from "../ui";
import ServerImage from "./ServerImage";

// A whole row of ТОРГ-12 is illegible at the width of a phone, so a long crop scrolls sideways.
const MIN_FITTED_HEIGHT = 15;
const SCROLLED_HEIGHT = 23;
const MAX_HEIGHT = 72;
const FRAME_BORDER_WIDTH = 3;

function computeHeight(frameWidth, aspectRatio) {
	const fittedHeight = frameWidth / aspectRatio;
	return fittedHeight < MIN_FITTED_HEIGHT ? SCROLLED_HEIGHT : Math.min(fittedHeight, MAX_HEIGHT);
}

/** The row of the paper that `line` was read from, or its text if the image is unavailable. */
export default function LineCrop({ billId, line, aspectRatio }) {
	const styles = useStyles();
	const [frameWidth, setFrameWidth] = useState(0);
	const [failedLineId, setFailedLineId] = useState(null);
	const height = computeHeight(frameWidth, aspectRatio);
	const hasImage = Boolean(aspectRatio) && failedLineId !== line.id;
	if (!hasImage && !line.raw_text) return null;
	return (
		<View
			style={styles.paper}
			onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width - 2 * FRAME_BORDER_WIDTH)}
		>
			{hasImage ? (
				<ScrollView key={line.id} horizontal persistentScrollbar>
					<ServerImage
						path={`/photo-bills/${billId}/crops/${line.id}`}
						accessibilityLabel={line.raw_text}
						onError={() => setFailedLineId(line.id)}
						style={{ height, width: height * aspectRatio }}
					/>
				</ScrollView>
			) : (
				<Text variant="caption" color="onGradient" style={styles.text}>
					{line.raw_text}
				</Text>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	paper: {
		overflow: "hidden",
		borderRadius: RADII.small,
		borderWidth: FRAME_BORDER_WIDTH,
		borderColor: colors.paper,
		backgroundColor: colors.paper,
	},
	text: { padding: SPACING.sm },
}));
