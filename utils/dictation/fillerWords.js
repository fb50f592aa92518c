// Fillers are dropped from phrases and from item names, so none may distinguish two products.

export const RUSSIAN_FILLERS = `
	а, э, ээ, эээ, эм, эмм, м, мм, ммм, хм, ну, так, вот, это, значит, короче, типа, как бы, ага, да,
	ладно, окей, ок, хорошо, у нас, у меня, тут, здесь, там, есть, осталось, остался, осталась,
	остались, остаток, в остатке, в наличии, лежит, примерно, около, где то, приблизительно, ровно,
	всего, только, вроде, наверное, кажется, получается, будет, давай, давайте, запиши, запишите,
	запишем, записываю, пиши, пишем, добавь, добавьте, добавить, добавим, поставь, пожалуйста,
	спасибо, все, сейчас, секунду, подожди, погоди, посмотрим, смотри, привезли, пришло, пришли,
	купили, взяли, приняли, получили, количество, в количестве, весом, вес, жирность, жирности,
	жирностью, с, со, в, во, для, из, в общем, слушай, хотя, блин, собственно, просто, вообще,
	по моему, россыпью, насчитал, насчитала, посчитал, посчитала, имеется, порядка, чуть больше,
	почти, это самое, купил, купила, докупил, докупила, докупили, закупили, взял, взяла, привез,
	привезла, принял, приняла, получил, получила, пришел, пришла, поступило, нашел, нашла, нашли,
	вижу, лежат, внеси, вбей, забей, отметь, я, мы, нам, мне, он, она, они, их, его, ее, же, уж, уже,
	пока, сегодня, вчера, утром, итак, угу, ясно, понятно, отлично, готово, щас, минутку, секундочку,
	точно, реально, наверно, походу, похоже, видимо, думаю, по факту, факт, на остатке, на глаз,
	навскидку, сколько, что, совсем, опять, было, был, была, были, лишь, с копейками, с лишним,
	с небольшим, плюс минус, поштучно, отдельно, чистыми, чистого веса, ты, вы, оно, у них, нас, вас,
	тебе, им, этот, эта, эти, этого, этих, того, то, тоже, но, или, либо, ли, бы, вон, от, до, к, у,
	из них, надо, нужно, можно, должно, должно быть, может, может быть, будем, буду, идем, пойдем,
	поехали, едем, пошли, пошел, зашел, ездил, ходил, брал, брала, брали, имеем, считал, считала,
	вешу, весит, весят, остается, остаются, хранится, находится, числится, скажем, допустим, например,
	конечно, правда, вроде бы, как будто, где, как, когда, очень, чуть, чуть меньше, немного,
	примерно так, в сумме, в итоге, в целом, суммарно, вместе, сначала, во первых, первое, последнее,
	наконец, снова, позиция, товар, штучно, один кусок, одним куском, ребят, слушайте, смотрите, эх,
	ох, ух, оп, опа, ну ка, принято, записал, продолжаем`;

export const ENGLISH_FILLERS = `
	um, umm, uh, uhh, er, erm, hmm, ah, oh, ok, okay, so, well, like, right, alright, all right, yeah,
	yes, please, thanks, thank you, the, we, i, we've, i've, we're, i'm, have, has, got, there, here,
	there's, is, are, it, it's, that, that's, left, remaining, in stock, about, around, roughly,
	approximately, exactly, just, only, maybe, i think, you know, let's see, let me see, hold on, put,
	put down, write, write down, record, count, counted, received, bought, quantity, in, with, fat,
	loose, altogether, overall, let's, let's do, see, looks like, or, basically, kind of, sort of,
	still have, still got, there's still, some, picked up, pick up, grabbed, purchased, delivered, arrived, came in, found, enter,
	mark, note, mark down, note down, showing, counting, weighs, weighing, seems, seems like,
	i guess, i'd say, say, call it, down to, was, were, be, should be, do, does, they, they're, them,
	this, these, those, our, my, me, us, you, can you, could you, today, yesterday, this morning,
	right now, currently, at the moment, on hand, over here, all, probably, almost, nearly, approx,
	ish, or so, hang on, one sec, one second, anyway, great, yep, moving on, finally, lastly,
	again, what else, let me check, as for, next up, first up, up next, give or take, more or less,
	and a bit, a total of, that'll be, that will be, singles, individual, any, even,
	to be exact, but, odd, which, what, who, he, she, his, her, their, its, your, he's, she's, you've,
	they've, we'll, i'll, i'd, we'd, what's, here's, gonna, am, been, being, had, having, did, done,
	will, would, could, should, must, need, need to, going to, want to, to be, looks, look,
	looks to be, seems to be, appears to be, get, getting, gets, go, going, went, come, came, comes,
	take, took, taken, brought, ordered, says, said, shows, reads, think, guess, believe, reckon,
	suppose, seeing, checked, weighed, weigh, weight, weighs in at, sitting, stored, remain, remains,
	leftover, left over, really, very, quite, pretty much, barely, hardly, close to, somewhere,
	something like, already, yet, as well, from, hey, hi, guys, honestly, literally, apparently,
	obviously, item, quantity is, the count is, one moment, just a second, give me a second, good,
	sure, uh huh, mm, mmm, ahh, wow, damn, go on, carry on, continue`;

const VERB_ENDING =
	/^[а-я]{3,}(?:[ыи]вай|айте|[иь]те|[ая](?:ем|ю|юсь)|[аия]ть|ть?ся|л(?:ся|[аои]сь)|[оы]вал[аи]?)$/;
/** The prefix keeps «текила» and «хинкали» from being read as verbs. */
const PREFIXED_PAST_TENSE = /^(?:по|при|за|на|вы|до|пере|от|вз|с[бвхъ])[а-я]{2,}[аеия]л[аи]?$/;

/** Reports whether `word` has the form of a Russian verb, as «записывайте» and «сходил» do. */
export const isRussianVerb = (word) => VERB_ENDING.test(word) || PREFIXED_PAST_TENSE.test(word);
