paths:
  /imports/sales:
    post:
      operationId: importSales
      summary: Import the till's sales from an xlsx or csv file, replacing the days that it holds
      x-access: { sections: [analytics], roles: [manager] }
      parameters:
        - $ref: "#/components/parameters/ImportStoreID"
        - $ref: "#/components/parameters/ImportIsPreview"
        - $ref: "#/components/parameters/ImportSkipInvalidRows"
        - $ref: "#/components/parameters/ImportDecimalMark"
        - $ref: "#/components/parameters/ImportDateOrder"
        - $ref: "#/components/parameters/ImportConfirmNegativeStock"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "200":
          description: What was saved, or what would be.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/items:
    post:
      operationId: importItems
      summary: Import items and their opening balances from an xlsx or csv file
      x-access: { sections: [catalog], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ImportStoreID"
        - $ref: "#/components/parameters/ImportIsPreview"
        - $ref: "#/components/parameters/ImportSkipInvalidRows"
        - $ref: "#/components/parameters/ImportDecimalMark"
        - {
            name: date,
            in: query,
            description: "The day at whose start the balances held; by default now.",
            schema: { type: string, format: date },
          }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "200":
          description: What was saved, or what would be.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    ImportStoreID:
      name: store_id
      in: query
      required: true
      description: The store of rows that name none.
      schema: { type: string, format: uuid }
    ImportIsPreview:
      name: is_preview
      in: query
      x-go-type-skip-optional-pointer: true
      description: Checks the file and saves nothing.
      schema: { type: boolean }
    ImportSkipInvalidRows:
      name: skip_invalid_rows
      in: query
      x-go-type-skip-optional-pointer: true
      description: Saves the valid rows of a file that is otherwise refused with `import_has_problems`.
      schema: { type: boolean }
    ImportDecimalMark:
      name: decimal_mark
      in: query
      x-go-type-skip-optional-pointer: true
      description: The answer to `ambiguous_number`.
      schema: { $ref: "#/components/schemas/DecimalMark" }
    ImportDateOrder:
      name: date_order
      in: query
      x-go-type-skip-optional-pointer: true
      description: The answer to `ambiguous_date`.
      schema: { $ref: "#/components/schemas/DateOrder" }
    ImportConfirmNegativeStock:
      name: confirm_negative_stock
      in: query
      x-go-type-skip-optional-pointer: true
      description: The answer to `negative_stock`.
      schema: { type: boolean }
  schemas:
    DecimalMark:
      type: string
      enum: [point, comma]
    DateOrder:
      type: string
      enum: [day_first, month_first]
    ImportProblem:
      type: object
      required: [row_number, column, code, value]
      properties:
        row_number: { type: integer }
        column: { type: string, description: The field that the cell fills. }
        code: { type: string }
        value: { type: string }
        suggestion: { type: string, x-go-type-skip-optional-pointer: true }
    ImportRow:
      type: object
      required: [name, unit, qty, amount]
      properties:
        name: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        date: { type: string, format: date }
        qty: { $ref: "#/components/schemas/Decimal" }
        amount: { $ref: "#/components/schemas/Decimal" }
    ImportResult:
      description: |
        `row_count` and `amount`, the revenue or the stock's value, cover the valid rows, and `sample` is the
        first of them. `problems` lists at most 10,000 cells.
      type: object
      required:
        [
          row_count,
          invalid_row_count,
          problems,
          sample,
          amount,
          item_count,
          new_item_count,
          day_count,
          replaced_day_count,
          names_without_recipe,
        ]
      properties:
        row_count: { type: integer }
        invalid_row_count: { type: integer }
        problems: { type: array, items: { $ref: "#/components/schemas/ImportProblem" } }
        sample: { type: array, items: { $ref: "#/components/schemas/ImportRow" } }
        amount: { $ref: "#/components/schemas/Decimal" }
        item_count: { type: integer }
        new_item_count: { type: integer }
        day_count: { type: integer }
        replaced_day_count: { type: integer }
        from: { type: string, format: date }
        to: { type: string, format: date }
        names_without_recipe: { type: array, items: { type: string } }
