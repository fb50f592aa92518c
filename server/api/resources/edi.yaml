paths:
  /edi-inbox:
    get:
      operationId: getEdiInbox
      x-access: { sections: [edi] }
      responses:
        "200":
          description: The state of the connections that feed the inbox.
          content: { application/json: { schema: { $ref: "#/components/schemas/EdiInbox" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-inbox/sync:
    post:
      operationId: syncEdiInbox
      x-access: { sections: [edi] }
      responses:
        "204": { description: The operator's feed will be read now. }
        default: { $ref: "#/components/responses/Problem" }
  /edi-inbox/import:
    post:
      operationId: importEdiFile
      x-access: { sections: [edi] }
      parameters:
        - {
            name: file_name,
            in: query,
            schema: { type: string, maxLength: 500 },
            x-go-type-skip-optional-pointer: true,
          }
      requestBody:
        required: true
        description: One XML file, or a ZIP archive of them.
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        "200":
          description: One result for each XML file. A single unreadable file is a problem instead.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EdiImportResultList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-inbox/sign:
    post:
      operationId: signEdiDocuments
      x-access: { sections: [edi], roles: [manager, accountant] }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EdiSelection" } } }
      responses:
        "200":
          description: A result without a problem is queued; the document shows the operator's verdict later.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EdiActionResultList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-inbox/reject:
    post:
      operationId: rejectEdiDocuments
      x-access: { sections: [edi], roles: [manager, accountant] }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EdiRejection" } } }
      responses:
        "200":
          description: A result without a problem is queued; the document shows the operator's verdict later.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EdiActionResultList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-inbox/receipts:
    post:
      operationId: createEdiReceipts
      x-access: { sections: [edi] }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EdiSelection" } } }
      responses:
        "200":
          description: A result without a problem has the id of its draft receipt.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EdiActionResultList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents:
    get:
      operationId: listEdiDocuments
      x-access: { sections: [edi] }
      parameters:
        - { name: kind, in: query, schema: { $ref: "#/components/schemas/EdiKind" } }
        - { name: signature, in: query, schema: { $ref: "#/components/schemas/EdiSignature" } }
        - { name: has_marked, in: query, schema: { type: boolean } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EdiDocumentList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}:
    get:
      operationId: getEdiDocument
      x-access: { sections: [edi] }
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "200":
          description: The document.
          content: { application/json: { schema: { $ref: "#/components/schemas/EdiDocument" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}/receipt-link:
    post:
      operationId: linkEdiReceipt
      x-access: { sections: [edi] }
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: The document is linked to the existing receipt of the same delivery. }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}/links/{linked_id}:
    put:
      operationId: linkEdiDocuments
      x-access: { sections: [edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - { name: linked_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The transfer document and the waybill are linked. }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: unlinkEdiDocuments
      x-access: { sections: [edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - { name: linked_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The documents are not linked. }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}/mark-codes:
    get:
      operationId: listMarkCodes
      x-access: { sections: [edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Withdrawn codes first, then unknown ones.
          content: { application/json: { schema: { $ref: "#/components/schemas/MarkCodeList" } } }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}/mark-codes/check:
    post:
      operationId: checkMarkCodes
      x-access: { sections: [edi] }
      parameters: [{ $ref: "#/components/parameters/ID" }]
      responses:
        "204": { description: The check is queued. }
        default: { $ref: "#/components/responses/Problem" }
  /edi-documents/{id}/mark-codes/match:
    post:
      operationId: matchMarkCode
      x-access: { sections: [edi] }
      parameters: [{ $ref: "#/components/parameters/ID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MarkCodeScan" } } }
      responses:
        "200":
          description: Whether the scanned package belongs to the document.
          content: { application/json: { schema: { $ref: "#/components/schemas/MarkCodeMatch" } } }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    EdiSignature:
      description: "`external` is an imported file, whose signing happens at its operator."
      type: string
      enum: [awaiting, signed, rejected, error, not_required, external]
    EdiAction:
      type: string
      enum: [sign, reject]
    EdiInbox:
      type: object
      required: [is_operator_connected, is_marking_connected, sync_error]
      properties:
        is_operator_connected: { type: boolean }
        is_marking_connected: { type: boolean }
        sync_error: { type: string, nullable: true, description: A problem code. }
    EdiDocumentSummary:
      type: object
      required:
        [
          id,
          kind,
          form,
          number,
          date,
          revision_number,
          supplier_id,
          supplier_name,
          supplier_tax_id,
          currency_code,
          total,
          vat,
          line_count,
          read_error,
          attachment_id,
          signature,
          signature_error,
          pending_action,
          has_discrepancies,
          is_revoked,
          is_superseded,
          linked_id,
          linked_number,
          receipt_id,
          receipt_state,
          has_short_delivery,
          has_marked,
          code_count,
          withdrawn_count,
          early_withdrawn_count,
          unknown_count,
          is_checking,
          check_error,
          checked_at,
          answer_refusal,
          receipt_refusal,
        ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/EdiKind" }
        form: { $ref: "#/components/schemas/EdiForm" }
        number: { type: string }
        date: { type: string, format: date }
        revision_number: { type: integer }
        supplier_id: { type: string, format: uuid, nullable: true }
        supplier_name: { type: string }
        supplier_tax_id: { type: string }
        currency_code: { type: string }
        total: { $ref: "#/components/schemas/NullableDecimal" }
        vat: { $ref: "#/components/schemas/NullableDecimal" }
        line_count: { type: integer }
        read_error:
          {
            type: string,
            nullable: true,
            description: The problem code of a file from the operator that could not be read.,
          }
        attachment_id: { type: string, format: uuid, description: The original bytes. }
        signature: { $ref: "#/components/schemas/EdiSignature" }
        signature_error: { type: string, nullable: true, description: A problem code. }
        pending_action:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/EdiAction" }]
        has_discrepancies: { type: boolean, description: Signed as accepted with discrepancies. }
        is_revoked: { type: boolean }
        is_superseded: { type: boolean, description: A later revision has arrived. }
        linked_id: { type: string, format: uuid, nullable: true }
        linked_number: { type: string, nullable: true }
        receipt_id: { type: string, format: uuid, nullable: true }
        receipt_state:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/DocumentState" }]
        has_short_delivery: { type: boolean, description: Signing will state discrepancies. }
        has_marked: { type: boolean }
        code_count: { type: integer, description: Codes that have a state of their own. }
        withdrawn_count: { type: integer }
        early_withdrawn_count:
          { type: integer, description: Codes that were withdrawn before signing. }
        unknown_count: { type: integer }
        is_checking: { type: boolean }
        check_error: { type: string, nullable: true, description: A problem code. }
        checked_at: { type: string, format: date-time, nullable: true }
        answer_refusal:
          {
            type: string,
            nullable: true,
            description: The problem code with which Sign and Reject would be refused.,
          }
        receipt_refusal:
          {
            type: string,
            nullable: true,
            description: The problem code with which a new receipt would be refused.,
          }
    EdiDocumentList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/EdiDocumentSummary" }
        next_cursor: { type: string, nullable: true }
    EdiDocument:
      type: object
      required: [summary, content, links, suggested_links, last_answer]
      properties:
        summary: { $ref: "#/components/schemas/EdiDocumentSummary" }
        content:
          description: The lines' `mark_codes` are empty here; `listMarkCodes` pages through them.
          allOf: [{ $ref: "#/components/schemas/EdiContent" }]
        links:
          type: array
          items: { $ref: "#/components/schemas/EdiDocumentSummary" }
        suggested_links:
          description: Unlinked documents of the other kind from the same supplier within three days.
          type: array
          items: { $ref: "#/components/schemas/EdiDocumentSummary" }
        last_answer: { $ref: "#/components/schemas/EdiAnswer" }
    EdiAnswer:
      description: Who asked to sign or reject, and when.
      type: object
      nullable: true
      required: [action, reason, employee_name, requested_at]
      properties:
        action: { $ref: "#/components/schemas/EdiAction" }
        reason: { type: string }
        employee_name: { type: string }
        requested_at: { type: string, format: date-time }
    EdiSelection:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          minItems: 1
          items: { type: string, format: uuid }
    EdiRejection:
      type: object
      required: [ids, reason]
      properties:
        ids:
          type: array
          minItems: 1
          items: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 1000 }
    EdiRefusal:
      description: The code and parameters of one row's problem.
      type: object
      required: [code, params]
      properties:
        code: { type: string }
        params: { type: object, additionalProperties: true }
    EdiActionResult:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        receipt_id: { type: string, format: uuid }
        problem: { $ref: "#/components/schemas/EdiRefusal" }
    EdiActionResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/EdiActionResult" }
    EdiImportResult:
      type: object
      required: [file_name, status]
      properties:
        file_name: { type: string }
        status:
          description: "`skipped` is XML of another kind, such as a buyer's title or a receipt notice."
          type: string
          enum: [imported, duplicate, skipped, failed]
        id: { type: string, format: uuid }
        problem: { $ref: "#/components/schemas/EdiRefusal" }
    EdiImportResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/EdiImportResult" }
    MarkCode:
      type: object
      required:
        [
          position,
          line_index,
          kind,
          code,
          gtin,
          qty,
          status,
          system_status,
          withdraw_reason,
          is_withdrawn_early,
          checked_at,
        ]
      properties:
        position: { type: integer }
        line_index: { type: integer }
        kind:
          description: A `volume` entry is a GTIN with a count, and has no state of its own.
          type: string
          enum: [unit, package, volume]
        code: { type: string }
        gtin: { type: string }
        qty: { $ref: "#/components/schemas/NullableDecimal" }
        status:
          type: string
          enum: [in_circulation, withdrawn, unknown]
        system_status:
          {
            type: string,
            nullable: true,
            description: "The marking system's own value, or NOT_FOUND.",
          }
        withdraw_reason: { type: string, nullable: true }
        is_withdrawn_early: { type: boolean }
        checked_at: { type: string, format: date-time, nullable: true }
    MarkCodeList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/MarkCode" }
        next_cursor: { type: string, nullable: true }
    MarkCodeScan:
      type: object
      required: [code]
      properties:
        code:
          {
            type: string,
            minLength: 1,
            maxLength: 500,
            description: The scanned text without its symbology prefix; it may keep the crypto tail.,
          }
        gtin: { type: string, pattern: "^\\d{14}$" }
    MarkCodeMatch:
      type: object
      required: [result]
      properties:
        result:
          description: |
            `listed`: the document lists this code. `counted`: it lists the product by count only.
            `other_unit`: it lists other codes of this product. `packaged`: it lists transport packages,
            whose contents it does not name.
          type: string
          enum: [listed, counted, other_unit, packaged, absent]
        mark_code: { $ref: "#/components/schemas/MarkCode" }
