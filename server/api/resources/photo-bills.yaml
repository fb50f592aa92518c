paths:
  /photo-bills:
    get:
      operationId: listPhotoBills
      summary: List the location's bills that are not saved yet or are still drafts, newest first
      x-access: { sections: [photo_bill] }
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page, by default of 50.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PhotoBillList" }
        default: { $ref: "#/components/responses/Problem" }
  /photo-bills/{id}:
    get:
      operationId: getPhotoBill
      summary: Get a bill with the receipt that it proposes
      x-access: { sections: [photo_bill] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The bill.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PhotoBill" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: savePhotoBill
      summary: Set a bill's pages and recognise them. Repeating the same pages changes nothing.
      description: A bill past the limit of pages or pixels is returned as `failed` at once.
      x-access: { sections: [photo_bill], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PhotoBillInput" }
      responses:
        "200":
          description: The bill.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PhotoBill" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deletePhotoBill
      summary: Discard a bill. A draft that was saved from it stays.
      x-access: { sections: [photo_bill], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The bill is discarded, now or earlier.
        default: { $ref: "#/components/responses/Problem" }
  /photo-bills/{id}/retry:
    post:
      operationId: retryPhotoBill
      summary: Recognise a failed bill again
      x-access: { sections: [photo_bill], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The bill is queued, unless it had not failed.
        default: { $ref: "#/components/responses/Problem" }
  /photo-bills/{id}/link:
    post:
      operationId: linkPhotoBill
      summary: Attach an unsaved bill's pages to the document that it duplicates, and discard the bill
      x-access: { sections: [photo_bill], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The pages are attached.
        default: { $ref: "#/components/responses/Problem" }
  /photo-bills/{id}/crops/{line_id}:
    get:
      operationId: getPhotoBillCrop
      summary: Get the part of the page that a line was read from
      x-access: { sections: [photo_bill] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - { name: line_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: The upright row.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    RecognitionStatus:
      type: string
      enum: [queued, running, done, failed]
    JobError:
      description: Why background work failed, as the `code` and `params` of a Problem.
      type: object
      nullable: true
      required: [code]
      properties:
        code: { type: string }
        params: { type: object, additionalProperties: true, x-go-type-skip-optional-pointer: true }
    PhotoBillInput:
      type: object
      required: [attachment_ids]
      properties:
        attachment_ids:
          description: The uploaded photos and PDFs of one document, in page order.
          type: array
          minItems: 1
          maxItems: 50
          uniqueItems: true
          items: { type: string, format: uuid }
    PhotoBillSummary:
      description: The draft receipt of a bill has the bill's id, so a bill gives one document at most.
      type: object
      required:
        - id
        - status
        - error
        - attachment_ids
        - done_page_count
        - page_count
        - supplier_name
        - supplier_tax_id
        - number
        - line_sum
        - is_saved
        - created_at
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/RecognitionStatus" }
        error: { $ref: "#/components/schemas/JobError" }
        attachment_ids:
          type: array
          items: { type: string, format: uuid }
        done_page_count: { type: integer }
        page_count: { type: integer }
        supplier_name: { type: string, description: As read; empty if not found. }
        supplier_tax_id: { type: string, description: As read; empty if not found. }
        number: { type: string }
        line_sum: { $ref: "#/components/schemas/NullableDecimal" }
        is_saved: { type: boolean, description: Whether the document with this id exists. }
        created_at: { type: string, format: date-time }
    PhotoBill:
      allOf:
        - $ref: "#/components/schemas/PhotoBillSummary"
        - type: object
          properties:
            result: { $ref: "#/components/schemas/PhotoBillResult" }
    PhotoBillResult:
      description: Present once `status` is `done`. Items are matched on each request.
      type: object
      required: [draft, readings, has_date, skipped_pages, unreadable_pages, duplicate_of_id]
      properties:
        draft: { $ref: "#/components/schemas/DocumentInput" }
        readings:
          type: array
          items: { $ref: "#/components/schemas/LineReading" }
        has_date: { type: boolean, description: "If false, the draft has the day of the photo." }
        skipped_pages:
          description: Pages, from 1, that repeat a page or follow a complete document.
          type: array
          items: { type: integer }
        unreadable_pages:
          type: array
          items: { type: integer }
        duplicate_of_id: { type: string, format: uuid, nullable: true }
        thumbnail_id:
          description: The first attachment that is an image.
          type: string
          format: uuid
    LineReading:
      description: How a line of the draft was read.
      type: object
      required: [line_id, has_arithmetic_error, derived_fields, repaired_fields]
      properties:
        line_id: { type: string, format: uuid }
        has_arithmetic_error: { type: boolean }
        derived_fields:
          description: Those of `qty`, `price`, `amount` and `unit` that were unreadable and are inferred.
          type: array
          items: { type: string }
        repaired_fields:
          description: Those that were read differently and are replaced to satisfy the arithmetic.
          type: array
          items: { type: string }
        crop_aspect_ratio:
          description: Width over height; absent if the line has no crop.
          type: number
    PhotoBillList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/PhotoBillSummary" }
        next_cursor: { type: string, nullable: true }
