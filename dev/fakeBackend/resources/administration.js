export function createState() {
	return {
		setupProgress: {
			has_stores: true,
			has_items: true,
			has_colleagues: true,
			has_stock_history: true,
		},
	};
}

export const handlers = {
	"GET /facility/setup": ({ state }) => state.setupProgress,
};
