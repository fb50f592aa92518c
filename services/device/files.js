import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const A4_POINTS = { short: 595, long: 842 };
const IOS_PAGE_MARGINS = { top: 32, right: 32, bottom: 32, left: 32 };
// File systems refuse some of these, and Android's URI parser the others.
const UNSAFE_NAME_CHARACTERS = /[\u0000-\u001f\\/:*?"<>|#%[\]^{}`]/g;
// A name has at most 255 bytes, and a letter takes up to 3.
const MAX_NAME_LENGTH = 85;

// iOS moves the app's directory on an update, so a persisted file is found by `storageName`.
function openFile({ uri, storageName }) {
	return storageName ? new File(Paths.document, storageName) : new File(uri);
}

// The share sheet shows the file's own name, so each file gets a directory of its own.
function createTemporaryFile(name) {
	const directory = new Directory(Paths.cache, randomUUID());
	directory.create();
	return new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, "_").slice(-MAX_NAME_LENGTH));
}

export const files = {
	async pick({ types = ["*/*"], multiple = false } = {}) {
		const { assets } = await getDocumentAsync({
			type: types,
			multiple,
			copyToCacheDirectory: true,
		});
		return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
			uri,
			name,
			type: mimeType ?? "application/octet-stream",
			size,
		}));
	},

	async persist(file) {
		const source = openFile(file);
		const storageName = randomUUID() + source.extension;
		const destination = new File(Paths.document, storageName);
		await source.copy(destination);
		return { ...file, uri: destination.uri, storageName };
	},

	async remove(file) {
		const storedFile = openFile(file);
		if (storedFile.exists) {
			storedFile.delete();
		}
	},

	read: async (file) => openFile(file).arrayBuffer(),

	async write({ name, type, content }) {
		const file = createTemporaryFile(name);
		file.create();
		file.write(content);
		return { uri: file.uri, name, type, size: file.size };
	},
};

export const printer = {
	async createPdf({ html, name, isLandscape = false }) {
		const { uri } = await printToFileAsync({
			html,
			width: isLandscape ? A4_POINTS.long : A4_POINTS.short,
			height: isLandscape ? A4_POINTS.short : A4_POINTS.long,
			margins: IOS_PAGE_MARGINS,
		});
		const file = createTemporaryFile(name);
		await new File(uri).move(file);
		return { uri: file.uri, name, type: "application/pdf" };
	},
};

export const sharing = {
	shareFile: (file) =>
		shareAsync(openFile(file).uri, { mimeType: file.type, dialogTitle: file.name }),
	shareText: (message) => Share.share({ message }),
};
