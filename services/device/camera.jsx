import { useKeepAwake } from "expo-keep-awake";
import { toPermissionStatus } from "./permissions";

// The library loads when a screen first needs the camera.
const loadLibrary = () => require("expo-camera");

/** Calls `onScan({ data, type })` for every frame that shows a code of `barcodeTypes`. */
function ScannerView({ barcodeTypes, isTorchOn, onScan, onError, style }) {
	useKeepAwake();
	const { CameraView } = loadLibrary();
	return (
		<CameraView
			facing="back"
			enableTorch={isTorchOn}
			barcodeScannerSettings={{ barcodeTypes }}
			// Android's `data` is a display value without GS1 separators.
			onBarcodeScanned={({ raw, data, type }) => onScan({ data: raw ?? data, type })}
			onMountError={onError}
			style={style}
		/>
	);
}

export const camera = {
	ScannerView,
	getPermission: async () =>
		toPermissionStatus(await loadLibrary().Camera.getCameraPermissionsAsync()),
	requestPermission: async () =>
		toPermissionStatus(await loadLibrary().Camera.requestCameraPermissionsAsync()),
};
