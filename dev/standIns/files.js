import { randomUUID } from "expo-crypto";

const CACHE_NAME = "persisted-files";

function toLocalFile(blob, name) {
	return { uri: URL.createObjectURL(blob), name, type: blob.type, size: blob.size };
}

async function readResponse({ uri, storageName }) {
	return storageName ? (await caches.open(CACHE_NAME)).match(storageName) : fetch(uri);
}

function chooseFiles({ types = [], multiple = false } = {}) {
	const input = document.createElement("input");
	Object.assign(input, { type: "file", accept: types.join(","), multiple });
	return new Promise((resolve) => {
		input.onchange = () => resolve([...input.files].map((file) => toLocalFile(file, file.name)));
		input.oncancel = () => resolve([]);
		input.click();
	});
}

export const files = {
	pick: chooseFiles,
	async persist(file) {
		const storageName = `/${CACHE_NAME}/${randomUUID()}`;
		const blob = await (await readResponse(file)).blob();
		await (await caches.open(CACHE_NAME)).put(storageName, new Response(blob));
		return { ...file, storageName };
	},
	async remove({ storageName }) {
		await (await caches.open(CACHE_NAME)).delete(storageName);
	},
	read: async (file) => (await readResponse(file)).arrayBuffer(),
	write: async ({ name, type, content }) => toLocalFile(new Blob([content], { type }), name),
};

/** Both open the file chooser, and the chosen images keep their size and format. */
export const photos = {
	take: () => chooseFiles({ types: ["image/*"] }),
	pick: ({ multiple } = {}) => chooseFiles({ types: ["image/*"], multiple }),
};

/** A page cannot create a PDF, so the result is the HTML that the phone would print. */
export const printer = {
	createPdf: ({ html, name }) =>
		files.write({ name: `${name}.html`, type: "text/html", content: html }),
};

/** Sharing is a download. */
export const sharing = {
	async shareFile({ uri, name }) {
		Object.assign(document.createElement("a"), { href: uri, download: name }).click();
	},
	async shareText(content) {
		await sharing.shareFile(await files.write({ name: "shared.txt", type: "text/plain", content }));
	},
};
