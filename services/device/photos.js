import { lightFormat } from "date-fns/lightFormat";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_SIDE_PX = 3000;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

/** Re-encodes every photo, which also converts HEIC and applies the EXIF orientation. */
async function shrinkPhoto({ uri, width, height }, index) {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > MAX_SIDE_PX) {
		context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
	}
	const image = await context.renderAsync();
	const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	context.release();
	image.release();
	const name = `photo-${lightFormat(Date.now(), "yyyyMMdd-HHmmss")}-${index + 1}.jpg`;
	return { uri: result.uri, name, type: "image/jpeg" };
}

// One at a time: a decoded 48-megapixel photo takes about 200 MB.
async function shrinkPhotos({ assets }) {
	const shrunkPhotos = [];
	for (const [index, asset] of (assets ?? []).entries()) {
		shrunkPhotos.push(await shrinkPhoto(asset, index));
	}
	return shrunkPhotos;
}

export const photos = {
	async take() {
		const { granted } = await ImagePicker.requestCameraPermissionsAsync();
		if (!granted) {
			throw Object.assign(new Error("Camera permission is denied"), { code: "permission_denied" });
		}
		return shrinkPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
	},

	// The system's photo picker needs no permission.
	async pick({ multiple = false } = {}) {
		const options = {
			...PICKER_OPTIONS,
			allowsMultipleSelection: multiple,
			orderedSelection: true,
		};
		return shrinkPhotos(await ImagePicker.launchImageLibraryAsync(options));
	},
};
