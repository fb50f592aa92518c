import { createSearchIndex, searchIndex } from "./search";

const NAMES = [
	"Buttermilk",
	"Coconut milk",
	"Milk 3.2%",
	"Cream 20%",
	"Cream 33%",
	"Свёкла",
	"Mozzarella",
];
const index = createSearchIndex(NAMES, (name) => name);

test.each([
	[
		"ranks a name's start above a word's start above a substring",
		"milk",
		["Milk 3.2%", "Coconut milk", "Buttermilk"],
	],
	["accepts words in any order", "33 cre", ["Cream 33%"]],
	["reads a decimal comma as a point", "milk 3,2", ["Milk 3.2%"]],
	["reads «е» as «ё»", "СВЕКЛА", ["Свёкла"]],
	["tolerates one wrong letter", "mozzerella", ["Mozzarella"]],
	["does not correct numbers", "cream 35", []],
	["returns everything for a blank query", "  ", NAMES],
])("search %s", (_rule, query, expected) => {
	expect(searchIndex(index, query)).toEqual(expected);
});
