components:
  schemas:
    EdiKind:
      type: string
      enum: [transfer_doc, transport_waybill]
    EdiForm:
      description: What the document does. Only a `transfer` can become a goods receipt.
      type: string
      enum: [transfer, invoice_only, correction, commission_report, waybill]
    EdiContent:
      description: The values of one XML file. `zapas parse-edi` prints this object.
      type: object
      required:
        - kind
        - form
        - function
        - file_id
        - number
        - date
        - revision_number
        - supplier_name
        - supplier_tax_id
        - buyer_name
        - buyer_tax_id
        - currency_code
        - is_withdrawing_codes
        - total
        - vat
        - lines
        - references
      properties:
        kind: { $ref: "#/components/schemas/EdiKind" }
        form: { $ref: "#/components/schemas/EdiForm" }
        function: { type: string, description: The function as the file states it. }
        file_id: { type: string }
        number: { type: string }
        date: { type: string, format: date }
        revision_number: { type: integer, description: Zero for an original. }
        supplier_name: { type: string }
        supplier_tax_id: { type: string }
        buyer_name: { type: string }
        buyer_tax_id: { type: string }
        currency_code: { type: string, description: ISO 4217 numeric code. }
        is_withdrawing_codes:
          type: boolean
          description: Whether signing withdraws the document's marking codes from circulation.
        total:
          description: Includes VAT. For a correction it is the signed difference.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Decimal" }]
        vat:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Decimal" }]
        lines:
          type: array
          items: { $ref: "#/components/schemas/EdiLine" }
        references:
          description: The transfer documents of a waybill, the waybills of a transfer document, or the originals of a correction.
          type: array
          items: { $ref: "#/components/schemas/EdiReference" }
        transport: { $ref: "#/components/schemas/EdiTransport" }
    EdiLine:
      description: Quantities and amounts of a correction are those after the change.
      type: object
      required: [raw_text, article, gtin, unit_code, unit_name, qty, amount, mark_codes]
      properties:
        raw_text: { type: string }
        article: { type: string }
        gtin: { type: string }
        unit_code: { type: string, description: OKEI code. }
        unit_name: { type: string }
        qty:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Decimal" }]
        amount:
          description: Includes VAT.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Decimal" }]
        vat: { $ref: "#/components/schemas/Decimal" }
        vat_rate: { $ref: "#/components/schemas/Decimal" }
        qty_before: { $ref: "#/components/schemas/Decimal" }
        amount_before: { $ref: "#/components/schemas/Decimal" }
        gross_weight_kg: { $ref: "#/components/schemas/Decimal" }
        marked_qty: { $ref: "#/components/schemas/Decimal" }
        mark_codes:
          type: array
          items: { type: string }
    EdiReference:
      type: object
      required: [number, file_id, issuer_tax_id]
      properties:
        number: { type: string }
        date: { type: string, format: date }
        file_id: { type: string }
        issuer_tax_id: { type: string }
    EdiTransport:
      type: object
      required: [carrier_name, vehicle_number, delivery_address]
      properties:
        carrier_name: { type: string }
        vehicle_number: { type: string }
        delivery_address: { type: string }
