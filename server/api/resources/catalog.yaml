paths:
  /items:
    get:
      operationId: listItems
      summary: List the facility's items by name, archived ones included
      x-access: {}
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 2,000.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ItemList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createItem
      summary: Create one of the items, or return the one with the same id or name and unit
      x-access:
        {
          sections:
            [catalog, warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi],
        }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ItemInput" }
      responses:
        "200":
          description: The item. Its id can differ from the request's.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Item" }
        default: { $ref: "#/components/responses/Problem" }
  /items/{id}:
    put:
      operationId: updateItem
      summary: Replace the item's editable fields
      x-access: { sections: [catalog] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ItemInput" }
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Item" }
        default: { $ref: "#/components/responses/Problem" }
  /suppliers:
    get:
      operationId: listSuppliers
      summary: List the facility's suppliers by name, archived ones included
      x-access: {}
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 2,000.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SupplierList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createSupplier
      summary: Create one of the suppliers, or return the one with the same id or tax id or name
      x-access:
        {
          sections:
            [catalog, warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi],
        }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SupplierInput" }
      responses:
        "200":
          description: The supplier. Its id can differ from the request's.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Supplier" }
        default: { $ref: "#/components/responses/Problem" }
  /suppliers/{id}:
    put:
      operationId: updateSupplier
      summary: Replace the supplier's editable fields
      x-access: { sections: [catalog] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SupplierInput" }
      responses:
        "200":
          description: The supplier.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Supplier" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    NullableDecimal:
      type: string
      nullable: true
      pattern: ^-?\d+(\.\d+)?$
      maxLength: 64
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    Unit:
      description: The unit in which an item's stock is held.
      type: string
      enum: [kg, l, pcs]
    Pack:
      type: object
      required: [name, factor]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        factor:
          description: Stock units in one pack.
          $ref: "#/components/schemas/Decimal"
    Nutrition:
      description: Values per 100 g unless the field that holds them says otherwise. Null is a missing value.
      type: object
      properties:
        kcal: { $ref: "#/components/schemas/NullableDecimal" }
        protein: { $ref: "#/components/schemas/NullableDecimal" }
        fat: { $ref: "#/components/schemas/NullableDecimal" }
        carbs: { $ref: "#/components/schemas/NullableDecimal" }
    ItemInput:
      type: object
      required: [name, unit]
      properties:
        id:
          description: Chosen by the phone on creation. It stays valid as an alias if the item already exists.
          type: string
          format: uuid
        name: { type: string, minLength: 1, maxLength: 300 }
        unit: { $ref: "#/components/schemas/Unit" }
        category: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        packs:
          type: array
          maxItems: 20
          items: { $ref: "#/components/schemas/Pack" }
          x-go-type-skip-optional-pointer: true
        nutrition: { $ref: "#/components/schemas/Nutrition" }
        unit_weight: { $ref: "#/components/schemas/NullableDecimal" }
        min_stock: { $ref: "#/components/schemas/NullableDecimal" }
        marked: { type: boolean, x-go-type-skip-optional-pointer: true }
        is_archived: { type: boolean, x-go-type-skip-optional-pointer: true }
    Item:
      description: |
        `unit_weight` is kilograms per litre or piece, for nutrition. An item with an `external_id`
        belongs to the inventory control system, which owns its name, unit and packs.
      type: object
      required:
        [
          id,
          name,
          unit,
          category,
          packs,
          nutrition,
          unit_weight,
          min_stock,
          marked,
          is_archived,
          external_id,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        category: { type: string }
        packs:
          type: array
          items: { $ref: "#/components/schemas/Pack" }
        nutrition: { $ref: "#/components/schemas/Nutrition" }
        unit_weight: { $ref: "#/components/schemas/NullableDecimal" }
        min_stock: { $ref: "#/components/schemas/NullableDecimal" }
        marked: { type: boolean }
        is_archived: { type: boolean }
        external_id: { type: string, nullable: true }
    ItemList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Item" }
        next_cursor: { type: string, nullable: true }
    SupplierInput:
      type: object
      required: [name]
      properties:
        id:
          description: Chosen by the phone on creation. It stays valid as an alias if the supplier already exists.
          type: string
          format: uuid
        name: { type: string, minLength: 1, maxLength: 300 }
        tax_id:
          description: ИНН of 10 or 12 digits, or empty.
          type: string
          maxLength: 30
          x-go-type-skip-optional-pointer: true
        is_archived: { type: boolean, x-go-type-skip-optional-pointer: true }
    Supplier:
      type: object
      required: [id, name, tax_id, is_archived, external_id]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        tax_id: { type: string }
        is_archived: { type: boolean }
        external_id: { type: string, nullable: true }
    SupplierList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Supplier" }
        next_cursor: { type: string, nullable: true }
