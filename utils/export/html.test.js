import { renderPage, renderTable } from "./html";

test("users' text stays text in the title and in cells", () => {
	const text = `<img src="x"> & Co`;
	const content = renderTable({ columns: [{ title: "Item" }], rows: [[text]] });

	const page = renderPage({ title: text, language: "en", content });

	expect(page).not.toContain("<img");
	expect(page).toContain(">&lt;img src=&quot;x&quot;&gt; &amp; Co</td>");
});
