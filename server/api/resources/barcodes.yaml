paths:
  /barcode-links:
    get:
      operationId: listBarcodeLinks
      summary: List the facility's barcode links in the order of barcode
      x-access: { sections: [stocktake, direct_note, barcode_links] }
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of links.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BarcodeLinkList" }
        default: { $ref: "#/components/responses/Problem" }
  /barcode-links/{barcode}:
    put:
      operationId: saveBarcodeLink
      summary: Link a barcode. A different link is refused with `barcode_linked` unless `replace` is set.
      x-access:
        { sections: [stocktake, direct_note, barcode_links], roles: [manager, merchandiser] }
      parameters:
        - $ref: "#/components/parameters/Barcode"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BarcodeLinkInput" }
      responses:
        "204": { description: The link is saved. }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteBarcodeLink
      summary: Delete a link. Deleting it again succeeds.
      x-access: { sections: [barcode_links] }
      parameters:
        - $ref: "#/components/parameters/Barcode"
      responses:
        "204": { description: The link is deleted. }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    Barcode:
      name: barcode
      in: path
      required: true
      description: A GTIN-14. A weight barcode has zeros in place of its weight.
      schema: { type: string, pattern: '^\d{14}$' }
  schemas:
    BarcodeLinkInput:
      type: object
      required: [item_id, pack_qty]
      properties:
        operation_id: { type: string, format: uuid }
        item_id: { type: string, format: uuid }
        pack_qty: { $ref: "#/components/schemas/Decimal" }
        replace: { type: boolean, x-go-type-skip-optional-pointer: true }
    BarcodeLink:
      description: One scan of `barcode` is `pack_qty` of the item, in the item's unit.
      type: object
      required: [barcode, item_id, pack_qty, created_by, author_name, created_at]
      properties:
        barcode: { type: string }
        item_id: { type: string, format: uuid }
        pack_qty: { $ref: "#/components/schemas/Decimal" }
        created_by: { type: string, format: uuid, nullable: true }
        author_name: { type: string }
        created_at: { type: string, format: date-time }
    BarcodeLinkList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/BarcodeLink" }
        next_cursor: { type: string, nullable: true }
