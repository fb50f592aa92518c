import { Image } from "expo-image";
import { useMemo } from "react";

import { getApiUrl } from "../../services/httpService";
import { useSessionStore } from "../../src/stores/useSessionStore";

/** The image at the API's `path`. It is kept in memory only, so signing out leaves no copy on disk. */
export default function ServerImage({ path, ...props }) {
	const token = useSessionStore((session) => session.token);
	const source = useMemo(
		() => ({ uri: getApiUrl(path), headers: { Authorization: `Bearer ${token}` } }),
		[path, token],
	);
	return <Image source={source} recyclingKey={path} cachePolicy="memory" {...props} />;
}
