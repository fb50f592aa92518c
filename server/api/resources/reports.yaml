paths:
  /reports/{kind}:
    get:
      operationId: getReport
      summary: Compute a report for the device's location
      x-access: { sections: [analytics] }
      parameters:
        - {
            name: kind,
            in: path,
            required: true,
            schema: { $ref: "#/components/schemas/ReportKind" },
          }
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
        - { name: store_id, in: query, schema: { type: string, format: uuid } }
        - { name: supplier_id, in: query, schema: { type: string, format: uuid } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - { name: category, in: query, schema: { type: string, maxLength: 100 } }
        - { name: basis, in: query, schema: { $ref: "#/components/schemas/AbcBasis" } }
      responses:
        "200":
          description: All rows of the report.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Report" }
        default: { $ref: "#/components/responses/Problem" }
  /reorder-list:
    get:
      operationId: getReorderList
      summary: List the purchased items that are below their minimum or about to run out
      x-access: { sections: [analytics] }
      responses:
        "200":
          description: The most urgent item first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReorderList" }
        default: { $ref: "#/components/responses/Problem" }
  /month-end:
    get:
      operationId: getMonthEnd
      summary: Count what is unfinished on or before a day
      x-access: { sections: [analytics] }
      parameters:
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
      responses:
        "200":
          description: The checklist.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MonthEnd" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    ReportKind:
      type: string
      enum: [purchases_by_item, purchases_by_supplier, stock_balance, product_movement, sales, abc]
    AbcBasis:
      type: string
      enum: [revenue, margin, purchases]
    AbcClass:
      type: string
      enum: [A, B, C]
    ReportFilters:
      description: |
        `from` and `to` are inclusive days of the facility, by default the 30 days up to today. Outside
        purchases, `supplier_id` selects the items ever bought from that supplier. Only `abc` reads `basis`.
      type: object
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        store_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        category: { type: string, maxLength: 100 }
        basis: { $ref: "#/components/schemas/AbcBasis" }
    ReportRow:
      description: |
        A row or the totals. docs/analytics.md lists the fields of each report. Shares are percentages.
        Totals have quantities only in a report on one item.
      type: object
      properties:
        item_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        name: { type: string, x-go-type-skip-optional-pointer: true }
        unit: { $ref: "#/components/schemas/Unit" }
        class: { $ref: "#/components/schemas/AbcClass" }
        document_count: { type: integer }
        qty: { $ref: "#/components/schemas/Decimal" }
        amount: { $ref: "#/components/schemas/Decimal" }
        price: { $ref: "#/components/schemas/Decimal" }
        last_price: { $ref: "#/components/schemas/Decimal" }
        share: { $ref: "#/components/schemas/Decimal" }
        cumulative_share: { $ref: "#/components/schemas/Decimal" }
        opening_qty: { $ref: "#/components/schemas/Decimal" }
        opening_value: { $ref: "#/components/schemas/Decimal" }
        in_qty: { $ref: "#/components/schemas/Decimal" }
        in_value: { $ref: "#/components/schemas/Decimal" }
        out_qty: { $ref: "#/components/schemas/Decimal" }
        out_value: { $ref: "#/components/schemas/Decimal" }
        closing_qty: { $ref: "#/components/schemas/Decimal" }
        closing_value: { $ref: "#/components/schemas/Decimal" }
        days_left: { $ref: "#/components/schemas/Decimal" }
        revenue: { $ref: "#/components/schemas/Decimal" }
        cost: { $ref: "#/components/schemas/Decimal" }
        margin: { $ref: "#/components/schemas/Decimal" }
        food_cost_percent: { $ref: "#/components/schemas/Decimal" }
    ReportPoint:
      description: |
        A step of the chart that starts on `date`: a sum, or the quantity at its end.
      type: object
      required: [date, value]
      properties:
        date: { type: string, format: date }
        value: { $ref: "#/components/schemas/Decimal" }
    ReportEntry:
      description: |
        What one document adds to a report. A posting that was made in the inventory control system has no
        `document_id`. `qty` and `price` need an item filter.
      type: object
      required: [number, kind, occurred_at, counterpart, store_name, amount]
      properties:
        document_id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/DocumentType" }
        number: { type: string }
        kind: { type: string, description: The kind of movement in the ledger. }
        reason: { type: string }
        occurred_at: { type: string, format: date-time }
        supplier_id: { type: string, format: uuid }
        counterpart:
          {
            type: string,
            description: "The name of the supplier, of the other store of a transfer, or of the dish produced.",
          }
        store_name: { type: string }
        qty: { $ref: "#/components/schemas/Decimal" }
        amount: { $ref: "#/components/schemas/Decimal" }
        price: { $ref: "#/components/schemas/Decimal" }
    ReportHeadline:
      description: |
        The main figure, and the same figure for the previous period.
      type: object
      required: [value, previous_value, previous_from, previous_to]
      properties:
        value: { $ref: "#/components/schemas/Decimal" }
        previous_value: { $ref: "#/components/schemas/Decimal" }
        previous_from: { type: string, format: date }
        previous_to: { type: string, format: date }
    Report:
      description: |
        `filters` has its defaults filled in. `entries`, latest first, need an item filter or, in purchases,
        a supplier filter. `suppliers` compares the suppliers of one item in `purchases_by_item`.
      type: object
      required: [kind, filters, headline, items, totals, step_day_count, series, suppliers, entries]
      properties:
        kind: { $ref: "#/components/schemas/ReportKind" }
        filters: { $ref: "#/components/schemas/ReportFilters" }
        headline: { $ref: "#/components/schemas/ReportHeadline" }
        items: { type: array, items: { $ref: "#/components/schemas/ReportRow" } }
        totals: { $ref: "#/components/schemas/ReportRow" }
        step_day_count: { type: integer }
        series: { type: array, items: { $ref: "#/components/schemas/ReportPoint" } }
        suppliers: { type: array, items: { $ref: "#/components/schemas/ReportRow" } }
        entries: { type: array, items: { $ref: "#/components/schemas/ReportEntry" } }
    ReorderItem:
      type: object
      required: [item_id, name, unit, qty, order_qty]
      properties:
        item_id: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        qty: { $ref: "#/components/schemas/Decimal" }
        min_stock: { $ref: "#/components/schemas/Decimal" }
        days_left: { $ref: "#/components/schemas/Decimal" }
        order_qty: { $ref: "#/components/schemas/Decimal" }
        pack_name: { type: string }
        pack_count: { $ref: "#/components/schemas/Decimal" }
        supplier_id: { type: string, format: uuid }
        supplier_name: { type: string }
        last_price: { $ref: "#/components/schemas/Decimal" }
    ReorderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ReorderItem" } }
    NegativeBalance:
      type: object
      required: [store_id, item_id, qty]
      properties:
        store_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: "#/components/schemas/Decimal" }
    MonthEnd:
      type: object
      required: [date, draft_documents, open_stocktakes, unsigned_edi_documents, negative_balances]
      properties:
        date: { type: string, format: date }
        lock_date: { type: string, format: date }
        draft_documents: { type: integer }
        open_stocktakes: { type: integer }
        unsigned_edi_documents: { type: integer }
        negative_balances: { type: array, items: { $ref: "#/components/schemas/NegativeBalance" } }
