paths:
  /findings:
    get:
      operationId: listFindings
      summary: List the open findings of the device's location
      x-access: { sections: [assistant], plan: ai }
      parameters:
        - name: allow_stale
          in: query
          x-go-type-skip-optional-pointer: true
          description: Answers with the findings as last computed, without waiting for those of the latest postings.
          schema: { type: boolean }
      responses:
        "200":
          description: The largest amount first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FindingList" }
        default: { $ref: "#/components/responses/Problem" }
  /findings/{id}/dismissal:
    put:
      operationId: setFindingDismissal
      summary: Dismiss a finding, or undo that
      x-access: { sections: [assistant], plan: ai }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              {
                type: object,
                required: [is_dismissed],
                properties: { is_dismissed: { type: boolean } },
              }
      responses:
        "204": { description: The status is stored. }
        default: { $ref: "#/components/responses/Problem" }
  /average-prices:
    get:
      operationId: listAveragePrices
      summary: List the 90-day average purchase prices that a new receipt is compared with
      x-access: { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, edi] }
      responses:
        "200":
          description: One row per item that was bought in those days.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AveragePriceList" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    FindingKind:
      type: string
      enum: [idle_stock, writeoff_mismatch, price_rise]
    FindingStatus:
      type: string
      enum: [open, dismissed, resolved]
    FindingSuggestion:
      type: string
      enum: [compare_suppliers, view_movement, draft_transfer]
    FindingDetail:
      description: |
        The evidence, over the days `from` to `to`. `price_rise` has the prices and suppliers,
        `writeoff_mismatch` the actual and norm quantities, and `idle_stock` the rest. `percent` is the
        difference from the average or from a norm above zero.
      type: object
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        percent: { $ref: "#/components/schemas/Decimal" }
        price: { $ref: "#/components/schemas/Decimal" }
        average_price: { $ref: "#/components/schemas/Decimal" }
        supplier_name: { type: string, x-go-type-skip-optional-pointer: true }
        cheaper_supplier_name: { type: string, x-go-type-skip-optional-pointer: true }
        cheaper_price: { $ref: "#/components/schemas/Decimal" }
        actual_qty: { $ref: "#/components/schemas/Decimal" }
        norm_qty: { $ref: "#/components/schemas/Decimal" }
        qty: { $ref: "#/components/schemas/Decimal" }
        idle_day_count: { type: integer }
        store_name: { type: string, x-go-type-skip-optional-pointer: true }
        target_store_id: { type: string, format: uuid }
        target_store_name: { type: string, x-go-type-skip-optional-pointer: true }
    FindingDocument:
      type: object
      required: [id, type, number, date]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/DocumentType" }
        number: { type: string }
        date: { type: string, format: date }
    Finding:
      description: |
        `amount` is the extra cost a month for `price_rise`, the cost of the week's difference for
        `writeoff_mismatch`, and the value of the stock for `idle_stock`.
      type: object
      required: [id, kind, status, item_id, item_name, unit, amount, detail, suggestion, documents]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/FindingKind" }
        status: { $ref: "#/components/schemas/FindingStatus" }
        item_id: { type: string, format: uuid }
        item_name: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        store_id: { type: string, format: uuid }
        amount: { $ref: "#/components/schemas/Decimal" }
        detail: { $ref: "#/components/schemas/FindingDetail" }
        suggestion: { $ref: "#/components/schemas/FindingSuggestion" }
        documents: { type: array, items: { $ref: "#/components/schemas/FindingDocument" } }
    FindingList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Finding" } }
        next_cursor: { type: string, nullable: true }
    AveragePrice:
      description: |
        Prices are per stock unit, with VAT. A price above `max_price` is a rise.
      type: object
      required: [item_id, average_price, max_price]
      properties:
        item_id: { type: string, format: uuid }
        average_price: { $ref: "#/components/schemas/Decimal" }
        max_price: { $ref: "#/components/schemas/Decimal" }
    AveragePriceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AveragePrice" } }
