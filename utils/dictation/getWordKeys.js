import { stemmer as stemEnglish } from "@orama/stemmers/english";
import { stemmer as stemRussian } from "@orama/stemmers/russian";

/** Stems of one product that the stemmers cannot relate: synonyms and irregular plurals. */
const EQUIVALENT_STEMS = new Map(
	Object.entries({
		помидор: "томат",
		помидорк: "томат",
		картошк: "картофел",
		морковк: "морков",
		огурчик: "огурц",
		картох: "картофел",
		картошечк: "картофел",
		помидорчик: "томат",
		молочк: "молок",
		маслиц: "масл",
		сметанк: "сметан",
		сахарк: "сахар",
		лучк: "лук",
		репк: "репчат~",
		перчик: "перц",
		печенк: "печен",
		капустк: "капуст",
		водичк: "вод",
		креветочк: "креветк",
		грудочк: "грудк",
		сливочк: "сливк",
		зеленушк: "зелен",
		свеколк: "свекл",
		чесночк: "чеснк",
		мучк: "мук",
		рыбк: "рыб",
		рукол: "руккол",
		поре: "пор",
		tom: "tomato",
		spud: "potato",
		coke: "cola",
		shrimp: "prawn",
		arugula: "rocket",
		cilantro: "coriand",
		mayo: "mayonnais",
		parm: "parmesan",
		mozz: "mozzarella",
		яиц: "яйц",
		яичк: "яйц",
		гречк: "греч",
		селедк: "сельд",
		льд: "лед",
		угр: "угор",
		aubergin: "eggplant",
		courgett: "zucchini",
		flower: "flour",
		filet: "fillet",
		leav: "leaf",
		loav: "loaf",
		yoghurt: "yogurt",
		chilli: "chili",
	}),
);

const ADJECTIVE_ENDING = /(ый|ая|ое|ые|ого|ому|ых|ую|ой|ым)$/;
const NOUN_OR_ADJECTIVE_ENDING = /(ий|ие|их|ее|его|ей)$/;

/**
 * Returns the lookup keys of a lower-case word. Two words are forms of one another when they share
 * a key. Adjective keys end in "~", so that «лимоны» does not match «лимонный».
 */
export function getWordKeys(word) {
	if (!/[а-я]/.test(word)) {
		return [normalizeStem(stemEnglish(word.replace(/'s$/, "")))];
	}
	// Snowball gives «печенье» (biscuits) the stem of «печень» (liver).
	if (/^печень[еяю]$/.test(word)) {
		return ["печенье"];
	}
	const stem = normalizeStem(stemRussian(word));
	if (ADJECTIVE_ENDING.test(word)) {
		return [`${stem}~`];
	}
	if (NOUN_OR_ADJECTIVE_ENDING.test(word)) {
		return [stem, `${stem}~`];
	}
	// Snowball takes the end of «банан» for a verb ending, but not that of «бананов».
	const base = normalizeStem(word.replace(/[аеиоуыьюя]$/, ""));
	return base === stem ? [stem] : [base, stem];
}

function normalizeStem(stem) {
	// The last vowel of «огурец» and «сливок» is absent from their other forms.
	const regular = stem.replace(/(..[^аеиоуыэюя])[ое]([кц])$/, "$1$2");
	// «Укропчик» is a diminutive of «укроп».
	return EQUIVALENT_STEMS.get(regular) ?? regular.replace(/(....)чик$/, "$1");
}
