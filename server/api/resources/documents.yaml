paths:
  /documents:
    get:
      operationId: listDocuments
      summary: List the location's documents, latest movement first
      x-access:
        { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi] }
      parameters:
        - { name: type, in: query, schema: { $ref: "#/components/schemas/DocumentType" } }
        - { name: state, in: query, schema: { $ref: "#/components/schemas/DocumentState" } }
        - {
            name: search,
            in: query,
            description: "Part of a number, a comment, or a supplier's or an item's name.",
            schema: { type: string, maxLength: 200 },
          }
        - { name: supplier_id, in: query, schema: { type: string, format: uuid } }
        - { name: store_id, in: query, schema: { type: string, format: uuid } }
        - { name: item_id, in: query, schema: { type: string, format: uuid } }
        - {
            name: from,
            in: query,
            description: "The first day of movement.",
            schema: { type: string, format: date },
          }
        - {
            name: to,
            in: query,
            description: "The last day of movement.",
            schema: { type: string, format: date },
          }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 50.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DocumentList" }
        default: { $ref: "#/components/responses/Problem" }
  /documents/{id}:
    get:
      operationId: getDocument
      summary: Get a document with its lines
      x-access:
        { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: saveDocument
      summary: Create or replace a draft
      x-access:
        { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DocumentInput" }
      responses:
        "200":
          description: The draft, or the first result of a repeated `operation_id`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteDocument
      summary: Delete a draft
      x-access:
        { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - {
            name: version,
            in: query,
            description: "Refuses the deletion if the draft has another version.",
            schema: { type: integer },
          }
      responses:
        "204":
          description: The draft is deleted, now or earlier.
        default: { $ref: "#/components/responses/Problem" }
  /documents/{id}/history:
    get:
      operationId: getDocumentHistory
      summary: List a document's audit entries
      x-access:
        { sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The entries, oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DocumentHistory" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    DocumentType:
      type: string
      enum: [receipt, cash_purchase, direct_note, transfer, consumption, production, stocktake]
    DocumentState:
      type: string
      enum: [draft, posted, cancelled]
    DocumentSource:
      type: string
      enum: [photo, edi, qr, voice, scanner, assistant, manual]
    PostingStatus:
      type: string
      enum: [idle, pending, unknown, failed]
    ConsumptionReason:
      type: string
      enum: [kitchen_use, sales, spoilage, staff_meal, breakage]
    LineKind:
      description: Lines of a production are `output`, `ingredient` or `trim_loss`; all others are `goods`.
      type: string
      enum: [goods, output, ingredient, trim_loss]
      x-go-type-skip-optional-pointer: true
    LineRegion:
      description: Where a line was read on an attachment, in fractions of the upright page.
      type: object
      nullable: true
      required: [attachment_id, x, y, width, height]
      properties:
        attachment_id: { type: string, format: uuid }
        x: { type: number }
        y: { type: number }
        width: { type: number }
        height: { type: number }
    DocumentLine:
      description: |
        `qty`, `accepted_qty` and `price` are in `unit`, which is the item's unit when empty and may
        be `g`, `ml`, a pack's name or the supplier's word. `factor` is stock units per `unit`: the
        server resolves a null one, and null in a response is an unknown conversion. `amount` includes
        VAT; a null `vat_rate` is "without VAT". `printed_vat` replaces the formula for this line.
        The server computes `vat`, `stock_qty`, `stock_amount`, `stock_vat` and `claim_amount` and
        ignores them in requests; the `stock_` fields are the accepted part, in the item's unit.
      type: object
      required: [id, qty]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/LineKind" }
        item_id: { type: string, format: uuid, nullable: true, x-omitempty: false }
        raw_text:
          {
            type: string,
            maxLength: 2000,
            x-go-type-skip-optional-pointer: true,
            x-omitempty: false,
          }
        qty: { $ref: "#/components/schemas/Decimal" }
        qty_expr:
          {
            type: string,
            maxLength: 2000,
            x-go-type-skip-optional-pointer: true,
            x-omitempty: false,
          }
        unit:
          {
            type: string,
            maxLength: 255,
            x-go-type-skip-optional-pointer: true,
            x-omitempty: false,
          }
        factor: { $ref: "#/components/schemas/LineDecimal" }
        price: { $ref: "#/components/schemas/LineDecimal" }
        amount: { $ref: "#/components/schemas/LineDecimal" }
        vat_rate: { $ref: "#/components/schemas/LineDecimal" }
        printed_vat: { $ref: "#/components/schemas/NullableDecimal" }
        accepted_qty: { $ref: "#/components/schemas/NullableDecimal" }
        shortage_reason:
          {
            type: string,
            maxLength: 500,
            x-go-type-skip-optional-pointer: true,
            x-omitempty: false,
          }
        article:
          {
            type: string,
            maxLength: 255,
            x-go-type-skip-optional-pointer: true,
            x-omitempty: false,
          }
        gtin:
          { type: string, maxLength: 14, x-go-type-skip-optional-pointer: true, x-omitempty: false }
        confidence: { type: number, nullable: true, minimum: 0, maximum: 1, x-omitempty: false }
        is_verified: { type: boolean, x-go-type-skip-optional-pointer: true, x-omitempty: false }
        region: { $ref: "#/components/schemas/LineRegion" }
        suggested_item_ids:
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        vat: { $ref: "#/components/schemas/ComputedDecimal" }
        stock_qty: { $ref: "#/components/schemas/LineDecimal" }
        stock_amount: { $ref: "#/components/schemas/ComputedDecimal" }
        stock_vat: { $ref: "#/components/schemas/ComputedDecimal" }
        claim_amount: { $ref: "#/components/schemas/ComputedDecimal" }
    LineDecimal:
      description: Optional in requests; null or a value in responses.
      type: string
      nullable: true
      pattern: ^-?\d+(\.\d+)?$
      x-omitempty: false
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    ComputedDecimal:
      description: Ignored in requests; always present in responses.
      type: string
      pattern: ^-?\d+(\.\d+)?$
      x-go-type-skip-optional-pointer: true
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    DocumentInput:
      description: |
        The whole draft. Receipts, cash purchases, direct notes and stocktakes use `store_to_id`,
        consumption uses `store_from_id`, transfers and production use both. A fetched document is a
        valid input. A production without lines gets them from `recipe_id` and `portions`.
      type: object
      required: [type, date]
      properties:
        operation_id: { type: string, format: uuid }
        version:
          description: The version that this edit is based on. Absent on creation.
          type: integer
          nullable: true
        type: { $ref: "#/components/schemas/DocumentType" }
        source: { $ref: "#/components/schemas/DocumentSource" }
        date: { type: string, format: date }
        occurred_at: { type: string, format: date-time, nullable: true }
        is_time_defaulted:
          description: When true, `occurred_at` is ignored and follows `date`.
          type: boolean
          x-go-type-skip-optional-pointer: true
        created_at:
          description: When the draft was started on the phone. Read on creation only.
          type: string
          format: date-time
        number: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        supplier_id: { type: string, format: uuid, nullable: true }
        store_from_id: { type: string, format: uuid, nullable: true }
        store_to_id: { type: string, format: uuid, nullable: true }
        reason:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/ConsumptionReason" }]
        recipe_id: { type: string, format: uuid, nullable: true }
        portions: { $ref: "#/components/schemas/NullableDecimal" }
        comment: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        printed_total: { $ref: "#/components/schemas/NullableDecimal" }
        printed_vat: { $ref: "#/components/schemas/NullableDecimal" }
        attachment_ids:
          description: Added to the document's attachments; originals are never detached.
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        lines:
          type: array
          items: { $ref: "#/components/schemas/DocumentLine" }
          x-go-type-skip-optional-pointer: true
    DocumentSummary:
      type: object
      required:
        - id
        - facility_id
        - location_id
        - type
        - state
        - source
        - section
        - version
        - number
        - date
        - occurred_at
        - is_time_defaulted
        - supplier_id
        - store_from_id
        - store_to_id
        - reason
        - recipe_id
        - portions
        - comment
        - total
        - vat
        - printed_total
        - printed_vat
        - has_total_mismatch
        - has_vat_mismatch
        - claim_total
        - line_count
        - unmapped_line_count
        - attachment_ids
        - posting_status
        - posting_error
        - external_id
        - created_by
        - created_at
        - updated_at
      properties:
        id: { type: string, format: uuid }
        facility_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/DocumentType" }
        state: { $ref: "#/components/schemas/DocumentState" }
        source: { $ref: "#/components/schemas/DocumentSource" }
        section: { $ref: "#/components/schemas/Section" }
        version: { type: integer }
        number: { type: string }
        date: { type: string, format: date }
        occurred_at: { type: string, format: date-time }
        is_time_defaulted: { type: boolean }
        supplier_id: { type: string, format: uuid, nullable: true }
        store_from_id: { type: string, format: uuid, nullable: true }
        store_to_id: { type: string, format: uuid, nullable: true }
        reason:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/ConsumptionReason" }]
        recipe_id: { type: string, format: uuid, nullable: true }
        portions: { $ref: "#/components/schemas/NullableDecimal" }
        comment: { type: string }
        total: { $ref: "#/components/schemas/Decimal" }
        vat: { $ref: "#/components/schemas/Decimal" }
        printed_total: { $ref: "#/components/schemas/NullableDecimal" }
        printed_vat: { $ref: "#/components/schemas/NullableDecimal" }
        has_total_mismatch: { type: boolean }
        has_vat_mismatch: { type: boolean }
        claim_total: { $ref: "#/components/schemas/Decimal" }
        line_count: { type: integer }
        unmapped_line_count:
          description: Lines without an item or with an unknown conversion. They block posting.
          type: integer
        attachment_ids:
          type: array
          items: { type: string, format: uuid }
        posting_status: { $ref: "#/components/schemas/PostingStatus" }
        posting_error: { type: string, nullable: true }
        external_id: { type: string, nullable: true }
        created_by: { type: string, format: uuid, nullable: true }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
    Document:
      allOf:
        - $ref: "#/components/schemas/DocumentSummary"
        - type: object
          required: [lines, duplicate_of_id]
          properties:
            duplicate_of_id:
              description: A posted or earlier delivery with the same supplier, number and date.
              type: string
              format: uuid
              nullable: true
            lines:
              type: array
              items: { $ref: "#/components/schemas/DocumentLine" }
    DocumentList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/DocumentSummary" }
        next_cursor: { type: string, nullable: true }
    DocumentHistory:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/AuditEntry" }
