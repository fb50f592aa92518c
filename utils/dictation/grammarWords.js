import { ENGLISH_FILLERS, RUSSIAN_FILLERS } from "./fillerWords.js";

/** Splits a comma-separated list of words and phrases. */
export const splitList = (list) => list.split(",").map((entry) => entry.trim());

/**
 * The words that structure a dictated line, by token type. Russian and English use different
 * scripts, so one table serves both. Number and unit words are in the shared vocabulary file.
 */
export const GRAMMAR_WORDS = {
	plus: "+, плюс, прибавить, прибавь, прибавим, прибавляем, плюсуем, плюсом, plus, add",
	minus: `−, минус, без, отнять, отними, отнимаем, вычесть, вычти, вычитаем, убери, за вычетом, за минусом,
		minus, less, take away, take off, subtract`,
	times:
		"×, *, x, х, умножить на, умножаем на, умножь на, умножить, помножить на, раза по, раз по, times, multiplied by, by, lots of",
	of: "of",
	// A unit price in a direct note, otherwise a multiplication.
	at: "@, по, at",
	// A total in a direct note, otherwise a multiplication.
	on: "на",
	price:
		"цена, ценой, по цене, цена за единицу, price, priced at, price is, unit price, at a price of",
	total: `за, сумма, суммой, на сумму, на общую сумму, общая сумма, итого, стоимость, стоимостью,
		стоит, стоят, for, total, totals, totalling, totaling, total of, for a total of, amount, sum,
		cost, costs, costing, worth, comes to, in total, total price, total cost, общая стоимость,
		paid, spent, cost us, cost me, came to, вышло, вышли, вышел, вышла, выходит, обошлось, обошлись,
		обошелся, обошлась, заплатил, заплатила, заплатили, отдал, отдала, отдали, к оплате, charged,
		по чеку, по накладной, receipt says, bill was, потратил, потратила, потратили, стоил, стоила, стоило, стоили,
		for the lot, for everything, за все, за всю партию, за все про все, встал в, встала в, встало в, встали в,
		оплатил, оплатила, оплатили, оплачено, насчитали, в чеке, общей стоимостью, set us back, set me back`,
	per: "per, /",
	each: "each, apiece, каждый, каждая, каждое, каждую, каждой",
	percent: "%, процент, процента, процентов, percent, per cent",
	and: `&, и, еще, также, and, another, more, also, out back, upstairs, downstairs, сверху, снизу,
		наверху, внизу, сзади, рядом`,
	separator: `дальше, далее, потом, затем, теперь, следующий, следующее, следующая, следующая позиция,
		следующим пунктом, следующий пункт, следующий товар, следом, после этого,
		next, then, now, next item, next one, after that`,
	correction: `нет, ой, точнее, вернее, то есть, стоп, ошибся, ошиблась, ошибка, исправь, поправка,
		извини, извините, прости, простите, пардон, не так, отставить, отмена, no, nope, oops, sorry, i mean, i meant,
		actually, rather, correction, wait, make that, make it, scratch that, my mistake,
		my bad, whoops, woops, wrong, that's wrong, correct that, should say, извиняюсь, сорри, неверно, неправильно,
		оговорился, оговорилась, исправляю, не то, тьфу, стало, change that to, вру, виноват, виновата, перепутал, перепутала`,
	not: "не, not",
	none: `нету, закончился, закончилась, закончилось, закончились, кончился, кончилась, кончилось,
		кончились, не осталось, пусто, отсутствует, отсутствуют, none, nothing, out of stock, out of,
		empty, all gone, ran out, run out, ran out of, run out of, finished, no more, больше нет,
		don't have, haven't got, do not have, aren't any, isn't any, sold out, used up, по нулям, ничего нет,
		все вышли, весь вышел, вся вышла, все вышло, весь ушел, вся ушла, все ушло, все ушли, ни одного, ни одной,
		ни штуки, ни грамма, ни капли, под ноль, в ноль, не нашел, не нашла, не нашли, не вижу, нет в наличии`,
	filler: `${RUSSIAN_FILLERS}, ${ENGLISH_FILLERS}`,
};

/** Words that describe a count beside a figure ("two full cases") and goods elsewhere ("whole milk"). */
export const COUNT_ADJECTIVES = new Set(
	splitList(
		`full, whole, unopened, sealed, open, opened, extra, single, new, broken, cracked, spoiled, bad,
		целый, целая, целое, полный, полная, полное, полных, полные, закрытый, закрытая, закрытых, закрытые,
		открытый, открытая, открытых, открытые, запечатанных, початая, початый, начатая, начатый, вскрытая, вскрытый, битых, битые, разбитых,
		испорченных, гнилых`,
	),
);

/** The stems of Russian ordinals, which give the number of a name: «сливки двадцатые». */
export const ORDINAL_VALUES = new Map(
	Object.entries({
		перв: "1",
		втор: "2",
		трет: "3",
		четверт: "4",
		пят: "5",
		шест: "6",
		седьм: "7",
		восьм: "8",
		девят: "9",
		десят: "10",
		одиннадцат: "11",
		двенадцат: "12",
		пятнадцат: "15",
		восемнадцат: "18",
		двадцат: "20",
		тридцат: "30",
		сороков: "40",
	}),
);

/** Words that give the volume in the name of a bottle: «вода полторашка». */
export const VOLUME_PATTERNS = [
	[/^полторашк|^полторашек$/, "1.5"],
	[/^поллитров/, "0.5"],
	[/^пятилитровк/, "5"],
];

/** What recognisers write for a number word when a phrase gives them little context. */
export const NUMBER_HOMOPHONES = new Map([
	["won", "1"],
	["to", "2"],
	["too", "2"],
	["for", "4"],
	["ate", "8"],
]);

export const UNDO_COMMANDS = splitList(
	"отмена, отменить, отмени, удали, удалить, undo, undo that, cancel, cancel that, scratch that",
);
