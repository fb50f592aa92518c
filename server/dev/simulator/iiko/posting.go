package iiko

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
)

const negativeStockText = "Недостаточно товара на складе.\nПроведение с отрицательными остатками запрещено."

// saveDocument stores document, whose ID is set only for an edit. It returns the text of a refusal, or "".
func (s *Simulator) saveDocument(document *Document) (refusal string) {
	document.Status = cmp.Or(document.Status, s.options.DefaultStatus, StatusNew)
	if refusal := cmp.Or(s.faults.refusalText, s.checkReferences(*document)); refusal != "" {
		return refusal
	}
	index := slices.IndexFunc(s.state.Documents, func(stored Document) bool {
		return stored.Type == document.Type && (stored.ID == document.ID || document.ID == "" && stored.Number == document.Number)
	})
	switch {
	case document.ID != "" && index < 0:
		return "Документ не найден"
	case document.ID != "" && s.state.Documents[index].Status != StatusNew:
		return "Нельзя редактировать проведённый документ"
	case document.ID != "":
	case index >= 0 && s.options.Duplicates == DuplicateRejected:
		return "Документ с номером " + document.Number + " уже существует"
	case index >= 0 && s.options.Duplicates == DuplicateOverwrites:
		document.ID = s.state.Documents[index].ID
	default:
		document.ID, index = uuid.NewString(), -1
	}

	changed := slices.Clone(s.state.Documents)
	if index >= 0 {
		changed = slices.Delete(changed, index, index+1)
	}
	return s.replaceDocuments(append(changed, *document))
}

// unpostDocument changes the first posted document that matches.
func (s *Simulator) unpostDocument(matches func(Document) bool) (refusal string) {
	index := slices.IndexFunc(s.state.Documents, func(stored Document) bool { return stored.Status == StatusProcessed && matches(stored) })
	if index < 0 || s.faults.refusalText != "" {
		return cmp.Or(s.faults.refusalText, "Проведённый документ не найден")
	}
	changed := slices.Clone(s.state.Documents)
	changed[index].Status = StatusNew
	return s.replaceDocuments(changed)
}

func (s *Simulator) replaceDocuments(documents []Document) (refusal string) {
	var replayed *journal
	if s.options.RejectsNegativeStock {
		replayed = replayDocuments(&State{Charts: s.state.Charts, Documents: documents})
		if replayed.shortfall.GreaterThan(s.getJournal().shortfall) {
			return negativeStockText
		}
	}
	s.state.Documents = documents
	s.markChanged()
	s.journal = replayed
	return ""
}

func (s *Simulator) checkReferences(document Document) (refusal string) {
	needsSource := document.Type != TypeInvoice && document.Type != TypeInventory
	switch {
	case needsSource && !hasRecord(s.state.Stores, document.StoreFrom),
		document.Type != TypeWriteoff && !hasRecord(s.state.Stores, document.StoreTo):
		return "Не указан склад"
	case document.Type == TypeInvoice && !hasRecord(s.state.Suppliers, document.SupplierID):
		return "Не указан поставщик"
	case document.Type == TypeWriteoff && !hasRecord(s.state.Accounts, document.AccountID):
		return "Не указан счёт списания"
	case len(document.Lines) == 0:
		return "Документ не содержит позиций"
	}
	for _, line := range document.Lines {
		if !s.hasProduct(line.ProductID) {
			return "Не найден элемент номенклатуры " + line.ProductID
		}
		if document.Type == TypeProduction && !slices.ContainsFunc(s.state.Charts, func(chart Chart) bool { return chart.ProductID == line.ProductID }) {
			return "Нет технологической карты"
		}
	}
	return ""
}
