const PRODUCTS = [
	"Сливки",
	"Молоко",
	"Филе палтуса",
	"Томаты",
	"Свёкла",
	"Cream",
	"Butter",
	"Halibut fillet",
	"Olive oil",
	"Flour",
];
const VARIETIES = [
	"фермерские",
	"охлаждённое",
	"premium",
	"высший сорт",
	"organic",
	"Северная ферма",
	"для гриля",
];

/** Returns `count` distinct items in the API's shape. */
export function createLargeCatalog(count) {
	return Array.from({ length: count }, (_, index) => ({
		id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
		name: `${PRODUCTS[index % PRODUCTS.length]} ${VARIETIES[index % VARIETIES.length]} ${index % 40}% арт. ${index}`,
		unit: "kg",
		category: "Молочные продукты",
		packs: [{ name: "коробка", factor: "12" }],
		nutrition: { kcal: "120", protein: "3", fat: "10", carbs: "4" },
		unit_weight: null,
		min_stock: null,
		marked: false,
		is_archived: false,
		external_id: null,
	}));
}
