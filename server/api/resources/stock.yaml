components:
  schemas:
    StockBalance:
      type: object
      required: [store_id, item_id, qty, avg_cost, stock_value, has_no_cost]
      properties:
        store_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        qty: { $ref: "#/components/schemas/Decimal" }
        avg_cost: { $ref: "#/components/schemas/Decimal" }
        stock_value: { $ref: "#/components/schemas/Decimal" }
        has_no_cost:
          description: The stock is valued at zero because the item was never received.
          type: boolean
    StockList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/StockBalance" }
        next_cursor: { type: string, nullable: true }
    LockDate:
      type: object
      required: [lock_date]
      properties:
        lock_date:
          description: The last closed day in the facility's time zone; null if every day is open.
          type: string
          format: date
          nullable: true
