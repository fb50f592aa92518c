import { useDocument } from "../../hooks/useDrafts";
import DocumentDetail from "../documents/DocumentDetail";
import DocumentPlaceholder, { canShowDocument } from "../documents/DocumentPlaceholder";

export default function DocumentDetailScreen({ route }) {
	const result = useDocument(route.params.id);
	return canShowDocument(result) ? (
		<DocumentDetail {...result} />
	) : (
		<DocumentPlaceholder {...result} />
	);
}
