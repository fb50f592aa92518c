const RUSSIAN_LOCATION_NOUNS = `полк|полочк|холодильник|холод|морозилк|морозильник|морозк|камер|склад|кухн|бар|стойк|
стеллаж|витрин|подсобк|кладовк|кладов|цех|зал|стол|шкаф|лар|подвал|погреб|поддон|паллет|раздач|лини|станци|
угл|полу|весах|рынк|базар|баз|оптовк|магазин|супермаркет|фермер|ферм|поставщик|метро|пятерочк|магнит|лент|
ашан|перекрестк|вкусвилл`;
const RUSSIAN_LOCATION_ADJECTIVES = "верхн|нижн|средн|дальн|ближн|соседн|друг";

const ENGLISH_LOCATION_NOUNS = `fridge|freezer|shelf|shelves|walk[ -]in|cooler|chiller|cellar|pantry|kitchen|bar|back|
front|counter|line|rack|store|storeroom|storage|warehouse|cupboard|cabinet|station|floor|scales?|market|shop|
supermarket|supplier|farm|farmer|wholesaler`;
const ENGLISH_LOCATION_ADJECTIVES =
	"top|bottom|middle|upper|lower|dry|cold|big|small|other|main|first|second|back|front|prep|chest|bar|kitchen";

const joinLines = (text) => text.replace(/\n/g, "");

/**
 * Matches where goods lie or were bought: «в маленьком холодильнике», «на верхней», "on the top shelf".
 * A location joins two counts of one item, as "and" does.
 */
export const LOCATION_PATTERN = new RegExp(
	[
		`(?:во?|на|со?|из|под|за|у|от) (?:(?:[а-я]{2,}(?:ом|ем|ой|ей|ого|его|ых|их) ){0,2}` +
			`(?:${joinLines(RUSSIAN_LOCATION_NOUNS)})(?:[аеиуы]|ой|ом|ах|ов)?|(?:${RUSSIAN_LOCATION_ADJECTIVES})[ео][йм])(?![а-я-])`,
		`(?:in|on|at|from|behind|under) the (?:(?:${ENGLISH_LOCATION_ADJECTIVES}) )?(?:${joinLines(ENGLISH_LOCATION_NOUNS)})\\b`,
	].join("|"),
);
