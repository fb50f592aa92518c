paths:
  /cash-receipts:
    get:
      operationId: listCashReceipts
      summary: List the location's receipts that are not confirmed yet or are still drafts, newest first
      x-access: { sections: [cash_receipts] }
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 50. A duplicate is listed for a day.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CashReceiptList" }
        default: { $ref: "#/components/responses/Problem" }
  /cash-receipts/{id}:
    put:
      operationId: addCashReceipt
      summary: Add a receipt by its QR text and fetch its lines. Repeating an id changes nothing.
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CashReceiptInput" }
      responses:
        "200":
          description: The receipt.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CashReceipt" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: removeCashReceipt
      summary: Remove an unconfirmed receipt from the list. It can be scanned again.
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The receipt is removed, now or earlier.
        default: { $ref: "#/components/responses/Problem" }
  /cash-receipts/{id}/retry:
    post:
      operationId: retryCashReceipt
      summary: Ask the tax service again for a receipt with `can_retry`
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The request is queued.
        default: { $ref: "#/components/responses/Problem" }
  /cash-purchases:
    post:
      operationId: confirmCashReceipts
      summary: Create a draft cash purchase from each receipt. A confirmed receipt keeps its document.
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CashReceiptConfirmation" }
      responses:
        "200":
          description: One result for each receipt, in the request's order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CashPurchaseResultList" }
        default: { $ref: "#/components/responses/Problem" }
  /cash-receipt-files:
    get:
      operationId: listCashReceiptFiles
      summary: List the location's files that are waiting, being searched or failed, newest first
      x-access: { sections: [cash_receipts] }
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 50.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CashReceiptFileList" }
        default: { $ref: "#/components/responses/Problem" }
  /cash-receipt-files/{id}:
    put:
      operationId: scanCashReceiptFile
      summary: Search the attachment `id` for fiscal QR codes. Repeating it restarts only a failed search.
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The search is queued.
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: removeCashReceiptFile
      summary: Remove a file from the list. The receipts found in it stay.
      x-access: { sections: [cash_receipts], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The file is removed, now or earlier.
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    CashReceiptStatus:
      type: string
      enum: [found, fetched, failed, duplicate]
    CashReceiptInput:
      type: object
      required: [payload]
      properties:
        payload:
          type: string
          maxLength: 1000
          example: t=20270115T0930&s=1250.50&fn=9999078900001234&i=4321&fp=123456789&n=1
    CashReceiptLine:
      type: object
      required: [name, qty, unit, amount, vat_rate, vat, gtin]
      properties:
        name: { type: string }
        qty: { $ref: "#/components/schemas/Decimal" }
        unit: { type: string, description: Empty for a fractional quantity without a stated unit. }
        amount: { $ref: "#/components/schemas/Decimal" }
        vat_rate: { $ref: "#/components/schemas/NullableDecimal" }
        vat: { $ref: "#/components/schemas/NullableDecimal" }
        gtin: { type: string }
    CashReceipt:
      type: object
      required:
        - id
        - fiscal_key
        - number
        - sum
        - issued_at
        - status
        - error
        - is_fetching
        - can_retry
        - can_confirm
        - seller_name
        - lines
        - document_id
        - original_document_id
        - created_at
      properties:
        id: { type: string, format: uuid }
        fiscal_key: { type: string }
        number: { type: string, description: The fiscal document number. }
        sum: { $ref: "#/components/schemas/Decimal" }
        issued_at:
          description: The printed time, taken to be in the facility's time zone.
          type: string
          format: date-time
        status: { $ref: "#/components/schemas/CashReceiptStatus" }
        error: { $ref: "#/components/schemas/JobError" }
        is_fetching:
          description: A request to the tax service is running or scheduled.
          type: boolean
        can_retry: { type: boolean }
        can_confirm: { type: boolean }
        seller_name: { type: string }
        lines:
          type: array
          items: { $ref: "#/components/schemas/CashReceiptLine" }
        document_id: { type: string, format: uuid, nullable: true }
        original_document_id:
          description: For a duplicate, the first copy's document, if it is in this location.
          type: string
          format: uuid
          nullable: true
        created_at: { type: string, format: date-time }
    CashReceiptList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/CashReceipt" }
        next_cursor: { type: string, nullable: true }
    CashReceiptSelection:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        excluded_line_indexes:
          description: Personal lines, counted from 0.
          type: array
          maxItems: 2000
          items: { type: integer, minimum: 0 }
          x-go-type-skip-optional-pointer: true
    CashReceiptConfirmation:
      type: object
      required: [receipts]
      properties:
        receipts:
          type: array
          minItems: 1
          items: { $ref: "#/components/schemas/CashReceiptSelection" }
    CashPurchaseResult:
      type: object
      required: [id, document_id, error]
      properties:
        id: { type: string, format: uuid }
        document_id: { type: string, format: uuid, nullable: true }
        error: { $ref: "#/components/schemas/JobError" }
    CashPurchaseResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/CashPurchaseResult" }
    CashReceiptFile:
      type: object
      required: [id, file_name, status, error, done_page_count, page_count, created_at]
      properties:
        id: { type: string, format: uuid }
        file_name: { type: string }
        status: { $ref: "#/components/schemas/RecognitionStatus" }
        error: { $ref: "#/components/schemas/JobError" }
        done_page_count: { type: integer }
        page_count: { type: integer }
        created_at: { type: string, format: date-time }
    CashReceiptFileList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/CashReceiptFile" }
        next_cursor: { type: string, nullable: true }
