/** Splits a comma-separated list of words and phrases. */
export const splitList = (list) => list.split(",").map((entry) => entry.trim());

/**
 * The words that structure a dictated line, by token type. Russian and English use different
 * scripts, so one table serves both. Number and unit words are in the shared vocabulary file.
 */
export const GRAMMAR_WORDS = {
	plus: "+, плюс, прибавить, plus, add",
	minus: "−, минус, без, отнять, за вычетом, minus, less, take away, subtract",
	times:
		"×, *, x, х, умножить на, умножить, помножить на, раза по, раз по, times, multiplied by, by, lots of",
	of: "of",
	// A unit price in a direct note, otherwise a multiplication.
	at: "@, по, at",
	// A total in a direct note, otherwise a multiplication.
	on: "на",
	price:
		"цена, ценой, по цене, цена за единицу, price, priced at, price is, unit price, at a price of",
	total: `за, сумма, суммой, на сумму, на общую сумму, общая сумма, итого, стоимость, стоимостью,
		стоит, стоят, for, total, totals, totalling, totaling, total of, for a total of, amount, sum,
		cost, costs, costing, worth, comes to, in total, total price, total cost, общая стоимость`,
	per: "per, /",
	each: "each, apiece, каждый, каждая, каждое, каждую, каждой",
	percent: "%, процент, процента, процентов, percent, per cent",
	and: `&, и, еще, также, and, another, more, also, на полке, в холодильнике, в морозилке, на складе,
		in the fridge, in the freezer, on the shelf`,
	separator: `дальше, далее, потом, затем, теперь, следующий, следующее, следующая, следующая позиция,
		next, then, now, next item, next one, after that`,
	correction: `нет, ой, точнее, вернее, то есть, стоп, ошибся, ошиблась, ошибка, исправь, поправка,
		извини, извините, прости, простите, пардон, не так, отставить, отмена, no, nope, oops, sorry, i mean, i meant,
		actually, rather, correction, wait, make that, make it, scratch that, my mistake`,
	not: "не, not",
	none: `нету, закончился, закончилась, закончилось, закончились, кончился, кончилась, кончилось,
		кончились, не осталось, пусто, отсутствует, отсутствуют, none, nothing, out of stock, out of,
		empty, all gone`,
	filler: `а, э, ээ, эээ, эм, эмм, м, мм, ммм, хм, ну, так, вот, это, значит, короче, типа, как бы, ага,
		да, ладно, окей, ок, хорошо, у нас, у меня, тут, здесь, там, есть, осталось, остался, осталась,
		остались, остаток, в остатке, в наличии, лежит, примерно, около, где то, приблизительно, ровно,
		всего, только, вроде, наверное, кажется, получается, будет, давай, давайте, запиши, запишите,
		запишем, записываю, пиши, пишем, добавь, добавьте, добавить, добавим, поставь, пожалуйста, спасибо,
		все, сейчас, секунду, подожди, погоди, посмотрим, смотри, привезли, пришло, пришли, купили, взяли,
		приняли, получили, количество, в количестве, весом, вес, жирность, жирности, жирностью, с, со, в,
		во, для, из, um, umm, uh, uhh, er, erm, hmm, ah, oh, ok, okay, so, well, like, right, alright,
		all right, yeah, yes, please, thanks, thank you, the, we, i, we've, i've, we're, i'm, have, has, got, there,
		here, there's, is, are, it, it's, that, that's, left, remaining, in stock, about, around, roughly,
		approximately, exactly, just, only, maybe, i think, you know, let's see, let me see, hold on, put,
		put down, write, write down, record, count, counted, received, bought, quantity, in, with, fat,
		loose, altogether, overall, let's, let's do, see, looks like, or, basically, kind of, sort of, still,
		some, в общем, слушай, хотя, блин, собственно, просто, вообще, по моему, россыпью,
		насчитал, насчитала, посчитал, посчитала, имеется, порядка, чуть больше, почти, это самое`,
};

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
