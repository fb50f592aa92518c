import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DARK_THEME, RADII, SPACING } from "../../constants/theme";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { usePermission } from "../../hooks/usePermission";
import { useAdapters } from "../../src/config/adapters";
import { createRepeatFilter } from "../../utils/barcode/createRepeatFilter";
import CameraDeniedBanner from "../photoBill/CameraDeniedBanner";
import { Banner, createThemedStyles, IconButton } from "../ui";

/**
 * A continuous scanner with a torch. It asks for the camera, explains a refusal, and turns the
 * camera off with its screen.
 *
 * `onScan({ data, type })` is called once each time a code of `barcodeTypes` (expo-camera's names)
 * comes into view. Scans are ignored while `isPaused` and until its promise settles. The caller
 * gives the haptic tick, since only it knows whether the code was accepted.
 * `style` sizes the viewfinder.
 */
export default function BarcodeScanner({ barcodeTypes, onScan, isPaused, style }) {
	const { t } = useTranslation("barcodes");
	const styles = useStyles();
	const { camera } = useAdapters();
	const { status, request } = usePermission(camera);
	const isFocused = useIsFocused();
	const isAppActive = useIsAppActive();
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [hasFailed, setHasFailed] = useState(false);
	const [isNewDetection] = useState(createRepeatFilter);
	const isBusy = useRef(false);

	useEffect(() => {
		if (status === "undetermined") {
			request();
		}
	}, [status, request]);

	async function handleScan(scan) {
		const isIgnored = isPaused || isBusy.current;
		if (!isNewDetection(scan.data, Date.now(), { isIgnored })) {
			return;
		}
		isBusy.current = true;
		try {
			await onScan(scan);
		} finally {
			isBusy.current = false;
		}
	}

	if (status === "denied") {
		return <CameraDeniedBanner />;
	}
	if (hasFailed) {
		return (
			<Banner
				tone="error"
				message={t("scanner.failed")}
				actionLabel={t("actions.retry")}
				onPress={() => setHasFailed(false)}
			/>
		);
	}
	return (
		<View style={[styles.viewfinder, style]}>
			{status === "granted" && isFocused && isAppActive && (
				<camera.ScannerView
					barcodeTypes={barcodeTypes}
					isTorchOn={isTorchOn}
					onScan={handleScan}
					onError={() => setHasFailed(true)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View style={styles.target} />
			<IconButton
				icon={isTorchOn ? "flashlight" : "flashlight-outline"}
				label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
				isPrimary={isTorchOn}
				onPress={() => setIsTorchOn(!isTorchOn)}
				style={styles.torch}
			/>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	viewfinder: {
		minHeight: 170,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADII.card,
		backgroundColor: DARK_THEME.colors.background,
	},
	target: {
		position: "absolute",
		top: "18%",
		bottom: "18%",
		left: "19%",
		right: "19%",
		borderWidth: 2,
		borderRadius: RADII.button,
		borderColor: colors.gradientStart,
		pointerEvents: "none",
	},
	torch: {
		position: "absolute",
		right: SPACING.sm,
		bottom: SPACING.sm,
		backgroundColor: colors.elevated,
	},
}));
