package planner

import (
	"slices"

	"github.com/google/uuid"
)

// collectFeatures gathers the cues of unclaimed tokens, what the message mentions, and the
// combinations that mean more than their parts.
func (m *message) collectFeatures() {
	m.features = map[string]bool{}
	for _, word := range m.tokens {
		for _, cue := range word.cues {
			m.features[cue] = m.features[cue] || !word.isClaimed
		}
	}
	m.collectMentionFeatures()
	m.collectActionFeatures()
	m.collectQuestionFeatures()
}

func (m *message) isDish(name mention) bool {
	return slices.ContainsFunc(name.entries, func(current *entry) bool { return m.index.HasRecipe[current.id] })
}

func (m *message) collectMentionFeatures() {
	items, quantities, period := m.listMentions(kindItem), m.listMentions(kindQuantity), m.getPeriod()
	features := m.features
	features["has_item"] = len(items) > 0
	features["has_subject"] = len(m.listMentions(kindItem, kindCategory)) > 0
	features["has_dish"] = slices.ContainsFunc(items, m.isDish)
	features["has_no_dish"] = len(items) > 0 && !m.has("has_dish")
	features["has_only_dish"] = len(items) == 1 && m.has("has_dish") && !m.has("create")
	features["has_ingredient_in_dish"] = len(items) > 1 && slices.ContainsFunc(items, func(name mention) bool {
		return m.isDish(name) && m.getPreposition(name.start).hasCue("in")
	})
	features["has_store"] = len(m.listMentions(kindStore)) > 0
	features["has_supplier"] = len(m.listMentions(kindSupplier)) > 0
	features["has_money"] = len(m.listMentions(kindAmount, kindPrice)) > 0
	features["has_quantity"] = len(quantities) > 0
	features["has_several_quantities"] = len(quantities) > 1 && len(items) > 1
	features["has_per_unit"] = m.hasPerUnit()
	features["has_period"] = period != nil
	features["has_past_period"] = period != nil && period.From.Before(m.today)
}

// hasPerUnit recognises "per kilo" and «за литр».
func (m *message) hasPerUnit() bool {
	for position := range m.tokens {
		if m.isCue(position, "each", "for") && isUnitWord(m.getToken(position+1).text) {
			return true
		}
	}
	return false
}

func (m *message) collectActionFeatures() {
	from, to, other := m.findStores()
	features := m.features
	features["has_two_stores"] = boolToInt(from != nil)+boolToInt(to != nil)+boolToInt(other != nil) > 1 && (from != nil || to != nil)
	features["has_taken_to_store"] = m.has("take") && to != nil
	features["has_taken_from_store"] = m.has("take", "remove") && from != nil && !m.has("has_two_stores")
	features["has_added_to_store"] = m.has("add") && (m.has("has_store", "stock") || !m.has("has_dish", "recipe")) && from == nil
	features["has_used_up"] = (m.has("use") || m.has("spend") && m.language == Russian && !m.has("has_supplier")) && !m.has("write_off", "has_two_stores", "has_money")
	features["has_got"] = m.has("get") && !m.has("have", "stock") && m.has("has_supplier", "has_money", "from", "has_period", "has_store")
	features["has_bare_purchase"] = m.has("to_buy") && m.has("has_quantity") && !m.has("receive")
	features["has_implied_edit"] = m.has("has_ingredient_in_dish") && (m.findReplacedItem() != nil || m.has("create") && m.has("has_quantity"))
	features["has_dish_edit"] = m.has("has_dish") && (m.has("scale", "has_implied_edit") || m.has("edit") && (m.has("recipe") || len(m.listMentions(kindItem)) > 1))
	features["has_recipe_text"] = m.has("has_several_quantities") && m.has("composition", "prime_cost", "nutrition", "dish") && !m.has("has_store")
}

func (m *message) collectQuestionFeatures() {
	isBuying := m.has("purchase", "spend", "receive", "get")
	features := m.features
	features["has_use_against_recipe"] = m.has("recipe", "by_recipe") && m.has("use", "write_off", "compare")
	features["has_need_to_buy"] = m.has("to_buy", "order") && m.has("need")
	features["has_dish_cost"] = m.has("has_dish") && m.has("cost", "spend", "price") && !m.has("has_period", "has_supplier")
	features["has_dish_need"] = m.has("has_dish") && (m.has("need", "produce", "days_left") && m.has("has_quantity") ||
		len(m.listMentions(kindItem)) > 1 && m.has("in") && !m.has("has_period", "has_store", "stock") ||
		m.has("question") && m.has("in") && !m.has("how_much", "has_period", "has_store", "stock"))
	features["has_dish_period"] = m.has("has_dish") && m.has("has_period")
	features["has_dish_card"] = m.has("has_dish") && m.has("card")
	features["has_dish_performance"] = m.has("performance") && slices.ContainsFunc(m.listMentions(kindItem, kindCategory), func(name mention) bool {
		return slices.ContainsFunc(m.listItemIDs(name), func(id uuid.UUID) bool { return m.index.HasRecipe[id] })
	})
	features["has_item_amount"] = m.has("has_item") && m.has("how_much", "has_quantity")
	features["has_order_list"] = m.has("order") && m.has("create", "supplier")
	features["has_running_out"] = m.has("runs_out") && !m.has("has_subject")
	features["has_current_price"] = m.has("paying") && m.has("has_item") && !m.has("has_period")
	features["has_goods_turnover"] = m.has("turnover") && m.has("has_no_dish")
	features["has_other_topic"] = m.countUnknownWords() > 0 && !m.has("has_subject", "stock", "have", "how_much", "show")
	features["has_item_rise"] = m.has("has_subject") && m.has("rise")
	features["has_item_cost"] = m.has("has_subject") && m.has("cost")
	features["has_cost_period"] = m.has("cost") && m.has("has_period", "most") && !m.has("has_quantity", "each")
	features["has_item_supplier_question"] = m.has("has_item") && !m.has("has_supplier") &&
		(m.has("supplier") && m.has("compare", "most") || m.has("where") && m.has("to_buy"))
	features["has_unit_question"] = m.has("has_item") && (m.has("each") && m.has("spend", "cost", "how_much") ||
		m.has("how_much") && m.has("has_quantity") && m.has("auxiliary") && !m.has("have", "stock") || m.has("spend", "purchase") && m.has("last_time"))
	features["has_who_purchase"] = (m.has("who") || m.has("where") && m.has("get", "supplier")) && (isBuying || m.has("money")) && !m.has("has_supplier")
	features["has_money_made"] = m.has("money", "how_much") && m.has("produce", "yield") && !m.has("has_subject")
	features["has_money_used"] = m.has("money") && m.has("use", "take", "movement") && !m.has("write_off") || m.has("has_supplier") && m.has("move", "use")
	features["has_money_held"] = m.has("money") && !m.has("has_period") && m.has("goods")
	features["has_got_period"] = m.has("get", "order") && m.has("has_period") || m.has("get") && m.language == Russian && !m.has("has_store")
	features["has_where_gone"] = m.has("where") && m.has("take", "use") && !m.has("money")
	features["has_produced"] = m.has("produce") && m.has("has_subject")
	features["has_item_period"] = m.has("has_subject") && m.has("has_past_period") && !m.has("have", "stock", "was")
}
