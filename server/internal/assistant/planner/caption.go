package planner

import "time"

var tableIntentsByCue = []cueIntent{{"count_sheet", IntentStocktake}, {"price_list", IntentPriceList}, {"recipe", IntentRecipeNew}, {"waybill", IntentWaybill}}

// ParseCaption returns what text, the words sent with a table or the table's title, says about that
// table: its kind, store, supplier and dish.
// It scores no intent and reads no lines, so a request inside an attachment has no effect.
func (index *Index) ParseCaption(text string) (caption Plan) {
	m := readMessage(text, index, time.Now(), English)
	caption.Intent = m.findIntentByCue(tableIntentsByCue)
	m.setRecords(&caption, IntentReceipt)
	if m.setNewRecipe(&caption); caption.Dish.Text == "" {
		caption.Dish = nil
	}
	caption.Lines = nil
	return caption
}
