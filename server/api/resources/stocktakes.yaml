paths:
  /stocktakes:
    get:
      operationId: listStocktakes
      summary: List the location's open counts, each store's last posted count and counts with late entries
      x-access: { sections: [stocktake] }
      responses:
        "200":
          description: The counts, latest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StocktakeList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: openStocktake
      summary: Join a store's open count, or start one with the given id
      x-access: { sections: [stocktake], roles: [manager, merchandiser] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StocktakeInput" }
      responses:
        "200":
          description: The count. Its `id` differs from the request's if it was already open.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Stocktake" }
        default: { $ref: "#/components/responses/Problem" }
  /stocktakes/{id}:
    get:
      operationId: getStocktake
      summary: Read a count with its entries
      x-access: { sections: [stocktake, warehouse_documents] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: after_version
          in: query
          description: Returns only the entries that changed after this version.
          schema: { type: integer, minimum: 0, maximum: 2147483647 }
      responses:
        "200":
          description: The count.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Stocktake" }
        default: { $ref: "#/components/responses/Problem" }
  /stocktakes/{id}/review:
    get:
      operationId: getStocktakeReview
      summary: Compare a count with the book
      x-access: { sections: [stocktake, warehouse_documents] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: What posting gives, or gave.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StocktakeReview" }
        default: { $ref: "#/components/responses/Problem" }
  /stocktakes/{id}/zero-counts:
    post:
      operationId: zeroUncountedItems
      summary: Count items as zero, except those that have an entry by now
      x-access: { sections: [stocktake], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [item_ids]
              properties:
                item_ids:
                  type: array
                  maxItems: 2000
                  items: { type: string, format: uuid }
      responses:
        "204": { description: The items are counted. }
        default: { $ref: "#/components/responses/Problem" }
  /documents/{id}/count-entries/{entry_id}:
    put:
      operationId: saveCountEntry
      summary: Add an entry to a count. Repeating it succeeds; after Post it is kept as late.
      x-access: { sections: [stocktake], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/EntryID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CountEntryInput" }
      responses:
        "200":
          description: The entry as stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CountEntry" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: undoCountEntry
      summary: Undo an entry for good, also one that has not arrived yet
      x-access: { sections: [stocktake], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/EntryID"
      responses:
        "204": { description: The entry is undone. }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    EntryID:
      name: entry_id
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    StocktakeInput:
      type: object
      required: [id, store_id]
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid }
    CountEntryInput:
      type: object
      required: [item_id, qty, counted_at]
      properties:
        item_id: { type: string, format: uuid }
        qty: { $ref: "#/components/schemas/Decimal" }
        qty_expr: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        counted_at: { type: string, format: date-time }
        sent_at:
          description: The phone's clock at sending. The server shifts `counted_at` by its offset.
          type: string
          format: date-time
    CountEntry:
      description: "`qty` is in the item's unit. An entry that was undone before it arrived has a nil `item_id`."
      type: object
      required:
        [
          id,
          item_id,
          qty,
          qty_expr,
          counted_at,
          created_by,
          author_name,
          is_undone,
          is_late,
          is_line,
        ]
      properties:
        id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: "#/components/schemas/Decimal" }
        qty_expr: { type: string }
        counted_at: { type: string, format: date-time }
        created_by: { type: string, format: uuid, nullable: true }
        author_name: { type: string }
        is_undone: { type: boolean }
        is_line:
          description: A line that was saved with the document. All of them come with every new version.
          type: boolean
        is_late:
          description: The entry arrived after Post and is not counted.
          type: boolean
    StocktakeSummary:
      type: object
      required:
        - id
        - store_id
        - number
        - state
        - version
        - started_at
        - posting_status
        - late_entry_count
        - counted_item_count
        - expected_item_count
        - unmapped_line_count
        - participant_count
      properties:
        id: { type: string, format: uuid }
        store_id: { type: string, format: uuid, nullable: true }
        number: { type: string }
        state: { $ref: "#/components/schemas/DocumentState" }
        version: { type: integer }
        started_at: { type: string, format: date-time }
        posting_status: { $ref: "#/components/schemas/PostingStatus" }
        late_entry_count: { type: integer }
        counted_item_count: { type: integer }
        expected_item_count:
          description: Items that are counted or have stock in the store.
          type: integer
        unmapped_line_count: { type: integer }
        participant_count: { type: integer }
    StocktakeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/StocktakeSummary" }
    Stocktake:
      type: object
      required: [summary, entries]
      properties:
        summary: { $ref: "#/components/schemas/StocktakeSummary" }
        entries:
          type: array
          items: { $ref: "#/components/schemas/CountEntry" }
    CountDifference:
      type: object
      required:
        [
          item_id,
          counted_qty,
          book_qty,
          qty,
          value,
          counted_at,
          has_moved,
          has_no_cost,
          is_estimated,
        ]
      properties:
        item_id: { type: string, format: uuid }
        counted_qty: { $ref: "#/components/schemas/Decimal" }
        book_qty: { $ref: "#/components/schemas/Decimal" }
        qty: { $ref: "#/components/schemas/Decimal" }
        value: { $ref: "#/components/schemas/Decimal" }
        counted_at: { type: string, format: date-time }
        has_moved:
          description: The item moved between its first and last entries, so it needs a recount.
          type: boolean
        has_no_cost: { type: boolean }
        is_estimated:
          description: The book quantity depends on a day's sales that were divided at the count.
          type: boolean
    StocktakeReview:
      type: object
      required: [summary, differences, uncounted, late_entries, shortage_value, surplus_value]
      properties:
        summary: { $ref: "#/components/schemas/StocktakeSummary" }
        differences:
          description: One per counted item, the largest value first.
          type: array
          items: { $ref: "#/components/schemas/CountDifference" }
        uncounted:
          description: The stock of items without an entry; empty unless the count is a draft.
          type: array
          items: { $ref: "#/components/schemas/StockBalance" }
        late_entries:
          type: array
          items: { $ref: "#/components/schemas/CountEntry" }
        shortage_value: { $ref: "#/components/schemas/Decimal" }
        surplus_value: { $ref: "#/components/schemas/Decimal" }
