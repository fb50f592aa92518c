components:
  schemas:
    CountOrder:
      description: Whether the goods moved before or after that day's count; the answer to `count_order_required`.
      type: string
      enum: [before, after]
    PostingRequest:
      type: object
      properties:
        operation_id:
          description: A repeated id returns the first successful result and changes nothing.
          type: string
          format: uuid
        version:
          description: The version that the user saw. Another one is a `version_conflict`.
          type: integer
        confirm_negative_stock:
          description: A manager's answer to `negative_stock`.
          type: boolean
          x-go-type-skip-optional-pointer: true
        count_order: { $ref: "#/components/schemas/CountOrder" }
    StockDeficit:
      description: An element of the `deficits` parameter of the `negative_stock` problem.
      type: object
      required: [store_id, store_name, item_id, item_name, unit, deficit_qty, occurred_at]
      properties:
        store_id: { type: string, format: uuid }
        store_name: { type: string }
        item_id: { type: string, format: uuid }
        item_name: { type: string }
        unit: { type: string }
        deficit_qty: { $ref: "#/components/schemas/Decimal" }
        occurred_at: { type: string, format: date-time }
paths:
  /documents/{id}/post:
    post:
      operationId: postDocument
      description: Posts a draft, or a cancelled document again. docs/ledger.md lists the refusals.
      x-access:
        sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi]
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PostingRequest" }
      responses:
        "200":
          description: The posted document.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        "202":
          description: The document, whose `posting_status` is `pending` until the inventory control system answers.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
  /documents/{id}/cancel:
    post:
      operationId: cancelDocument
      x-access:
        roles: [manager]
        sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi]
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PostingRequest" }
      responses:
        "200":
          description: The cancelled document.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        "202":
          description: The document, whose `posting_status` is `pending` until the inventory control system answers.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
