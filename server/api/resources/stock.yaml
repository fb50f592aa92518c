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
paths:
  /stock:
    get:
      operationId: listStock
      description: Balances of the stores of the device's location, ordered by store and item id.
      x-access: {}
      parameters:
        - { name: store_id, in: query, schema: { type: string, format: uuid } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - name: at
          in: query
          description: Count only the movements up to and including this instant.
          schema: { type: string, format: date-time }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of balances.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockList" }
        default: { $ref: "#/components/responses/Problem" }
  /lock-date:
    get:
      operationId: getLockDate
      x-access: {}
      responses:
        "200":
          description: The facility's lock date.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LockDate" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: setLockDate
      description: Refused with `lock_date_in_future` for a day after today.
      x-access: { roles: [manager, accountant] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LockDate" }
      responses:
        "200":
          description: The new lock date.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LockDate" }
        default: { $ref: "#/components/responses/Problem" }
