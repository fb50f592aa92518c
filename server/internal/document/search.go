package document

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
)

// More than maxIndexedItemCount items usually occur in so many documents that the latest
// recentPageCount pages hold a page of matches, so a search checks those before it reads each item's lines.
const (
	maxIndexedItemCount = 20
	recentPageCount     = 4
)

const trigramLength = 3

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// search returns the latest limit documents of selected that match the name key searchKey. Each matching
// item and supplier yields its latest documents from an index, and so do numbers and comments.
func search(ctx context.Context, db database.Querier, selected *selection, searchKey string, limit int) ([]api.DocumentSummary, error) {
	var itemIDs, supplierIDs []uuid.UUID
	err := db.QueryRow(ctx, `
		SELECT ARRAY(SELECT id FROM items WHERE facility_id = $1 AND strpos(name_key, $2) > 0),
			ARRAY(SELECT id FROM suppliers WHERE facility_id = $1 AND strpos(name_key, $2) > 0)`,
		selected.arguments["facility_id"], searchKey).Scan(&itemIDs, &supplierIDs)
	if err != nil {
		return nil, fmt.Errorf("search items and suppliers for %q: %w", searchKey, err)
	}
	arguments := selected.arguments
	arguments["item_ids"], arguments["supplier_ids"] = itemIDs, supplierIDs
	hasText := buildTextCondition(searchKey, arguments)

	if len(itemIDs) > maxIndexedItemCount {
		arguments["recent_count"] = recentPageCount * limit
		summaries, err := querySummaries(ctx, db, buildKeyCondition(selectRecentMatches(selected, hasText)), arguments)
		if err != nil || len(summaries) == limit {
			return summaries, err
		}
	}

	queries := []string{`(` + selected.selectLatest(`documents`, hasText) + `)`}
	if len(supplierIDs) > 0 {
		queries = append(queries, `SELECT latest.* FROM unnest(@supplier_ids::uuid[]) supplier (id),
			LATERAL (`+selected.selectLatest(`documents`, `d.supplier_id = supplier.id`)+`) latest`)
	}
	if len(itemIDs) > 0 {
		queries = append(queries, `SELECT latest.* FROM unnest(@item_ids::uuid[]) item (id),
			LATERAL (`+selected.selectLatest(linesWithHeaders, `d.item_id = item.id`)+`) latest`)
	}
	return querySummaries(ctx, db, buildKeyCondition(strings.Join(queries, ` UNION `)), arguments)
}

// selectRecentMatches returns a query of the matches among the latest @recent_count documents.
func selectRecentMatches(selected *selection, hasText string) string {
	// The scalar subquery stays a lookup per document. EXISTS would hash all lines of the items.
	return `
		SELECT d.occurred_at, d.id FROM (SELECT * FROM documents d WHERE ` + selected.condition + latestFirst + ` LIMIT @recent_count) d
		WHERE ` + hasText + ` OR d.supplier_id = ANY (@supplier_ids)
			OR (SELECT true FROM document_lines l WHERE l.document_id = d.id AND l.item_id IN (SELECT unnest(@item_ids::uuid[])) LIMIT 1)`
}

// buildTextCondition returns the condition on a document's number and comment, and adds its values to arguments.
func buildTextCondition(searchKey string, arguments pgx.NamedArgs) string {
	// A search for "№" has an empty number key, which every document would match.
	numberKey := cmp.Or(GetNumberKey(searchKey), searchKey)
	if utf8.RuneCountInString(numberKey) < trigramLength {
		// LIKE would read the whole trigram index, which is slower than reading the documents.
		arguments["number_key"], arguments["search_key"] = numberKey, searchKey
		return `(strpos(d.search_text, @number_key) > 0 OR strpos(d.search_text, @search_key) > 0)`
	}
	arguments["patterns"] = []string{"%" + likeEscaper.Replace(numberKey) + "%", "%" + likeEscaper.Replace(searchKey) + "%"}
	return `d.search_text LIKE ANY (@patterns)`
}
