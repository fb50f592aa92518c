import { useTranslation } from "react-i18next";

import { zEdiKind, zEdiSignature } from "../../src/api/generated/zod.gen";
import { ChipBar, FilterChip } from "../ui";

/** `filters` has the API's `kind`, `signature` and `has_marked`; `onChange` gets the changed one. */
export default function EdiFilters({ filters, onChange }) {
	const { t } = useTranslation("edi");
	const bindFilter = (name) => ({
		value: filters[name],
		onChange: (value) => onChange({ [name]: value ?? undefined }),
	});
	return (
		<ChipBar>
			<FilterChip
				title={t("filters.kind")}
				anyLabel={t("filters.anyKind")}
				options={zEdiKind.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
				{...bindFilter("kind")}
			/>
			<FilterChip
				title={t("filters.signature")}
				anyLabel={t("filters.anySignature")}
				options={zEdiSignature.options.map((value) => ({ value, label: t(`signatures.${value}`) }))}
				{...bindFilter("signature")}
			/>
			<FilterChip
				title={t("marking.title")}
				anyLabel={t("filters.anyGoods")}
				options={[
					{ value: "true", label: t("filters.marked") },
					{ value: "false", label: t("filters.unmarked") },
				]}
				{...bindFilter("has_marked")}
			/>
		</ChipBar>
	);
}
