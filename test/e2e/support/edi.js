function formatLine({ name, qty, amount, vat }, index) {
	return `<СведТов НомСтр="${index + 1}" НаимТов="${name}" ОКЕИ_Тов="796" НаимЕдИзм="шт" КолТов="${qty}" НалСт="22%" СтТовУчНал="${amount}">
		<СумНал><СумНал>${vat}</СумНал></СумНал>
	</СведТов>`;
}

/** Returns a УПД 5.03 as a file for `chooseFiles`. `lines` have `name`, `qty`, `amount` and `vat`. */
export function createTransferFile({ number, lines }) {
	const content = `<?xml version="1.0" encoding="utf-8"?>
<Файл ИдФайл="ON_NSCHFDOPPR_${number}" ВерсФорм="5.03">
	<Документ КНД="1115131" Функция="СЧФДОП">
		<СвСчФакт НомерДок="${number}" ДатаДок="14.08.2025">
			<СвПрод><ИдСв><СвЮЛУч НаимОрг="ООО «Поставка»" ИННЮЛ="7700000016"/></ИдСв></СвПрод>
			<СвПокуп><ИдСв><СвЮЛУч НаимОрг="ООО «Кафе»" ИННЮЛ="7700000023"/></ИдСв></СвПокуп>
		</СвСчФакт>
		<ТаблСчФакт>${lines.map(formatLine).join("")}</ТаблСчФакт>
	</Документ>
</Файл>`;
	return { name: `upd-${number}.xml`, mimeType: "text/xml", buffer: Buffer.from(content) };
}
