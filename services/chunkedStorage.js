// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB.
const CHUNK_LENGTH = 300_000;
const CHUNK_PREFIX = "chunk:";

function splitText(text) {
	const chunks = [];
	let start = 0;
	while (start < text.length) {
		const isSurrogatePairAtEnd = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
		const end = start + CHUNK_LENGTH - (isSurrogatePairAtEnd ? 1 : 0);
		chunks.push(text.slice(start, end));
		start = end;
	}
	return chunks;
}

/**
 * Stores JSON objects in `storage` (AsyncStorage's interface) with no value above 1 MB, because
 * Android cannot read a larger row back. A large object's key holds the array of its chunk keys.
 * Calls for one key must not overlap.
 */
export function createChunkedStorage(storage) {
	async function listChunkKeys(key) {
		const keys = await storage.getAllKeys();
		return keys.filter((candidate) => candidate.startsWith(`${CHUNK_PREFIX}${key}:`));
	}

	async function readEntry([key, storedText]) {
		const isChunked = storedText.startsWith("[");
		const chunks = isChunked ? await storage.multiGet(JSON.parse(storedText)) : [[key, storedText]];
		const text = chunks.map(([, chunk]) => chunk).join("");
		return { key, object: JSON.parse(text), length: text.length };
	}

	/** Returns `{ key, object, length }` for all keys that start with `prefix`. */
	async function readEntries(prefix) {
		const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
		return Promise.all((await storage.multiGet(keys)).map(readEntry));
	}

	/**
	 * Returns the length of the object's JSON. An interrupted write leaves the previous object
	 * readable: its chunks are removed last.
	 */
	async function writeEntry(key, object) {
		const text = JSON.stringify(object);
		const previousChunkKeys = await listChunkKeys(key);
		if (text.length <= CHUNK_LENGTH) {
			await storage.setItem(key, text);
		} else {
			const indexes = previousChunkKeys.map((chunkKey) => Number(chunkKey.split(":").pop()));
			const firstIndex = Math.max(0, ...indexes) + 1;
			const chunks = splitText(text).map((chunk, index) => [
				`${CHUNK_PREFIX}${key}:${firstIndex + index}`,
				chunk,
			]);
			await storage.multiSet(chunks);
			await storage.setItem(key, JSON.stringify(chunks.map(([chunkKey]) => chunkKey)));
		}
		if (previousChunkKeys.length > 0) await storage.multiRemove(previousChunkKeys);
		return text.length;
	}

	async function removeEntry(key) {
		await storage.multiRemove([key, ...(await listChunkKeys(key))]);
	}

	return { readEntries, writeEntry, removeEntry };
}
