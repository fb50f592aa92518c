paths:
  /documents/{id}/link:
    post:
      operationId: linkDuplicateDocument
      summary: Move a draft's originals to the first copy of its delivery, and delete the draft
      x-access: { sections: [warehouse_documents, photo_bill, direct_note, edi] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [first_document_id]
              properties:
                first_document_id: { type: string, format: uuid }
                version: { type: integer }
      responses:
        "200":
          description: The first copy.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
