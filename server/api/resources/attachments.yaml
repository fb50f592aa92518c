paths:
  /attachments/{id}:
    put:
      operationId: uploadAttachment
      summary: Store a file of up to 25 MB. Repeating an upload with the same bytes succeeds.
      x-access: {}
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: section
          in: query
          required: true
          description: The section that the file is for. The caller must have it.
          schema: { $ref: "#/components/schemas/Section" }
        - name: file_name
          in: query
          required: true
          schema: { type: string, maxLength: 255 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        "200":
          description: The stored file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Attachment" }
        default: { $ref: "#/components/responses/Problem" }
    get:
      operationId: downloadAttachment
      summary: Read a file's original bytes
      x-access: {}
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The bytes as uploaded.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            "*/*":
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }
  /attachments/{id}/description:
    get:
      operationId: getAttachment
      summary: Read a file's name, type and size
      x-access: {}
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The stored file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Attachment" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    Attachment:
      type: object
      required: [id, section, file_name, content_type, size, created_at]
      properties:
        id: { type: string, format: uuid }
        section: { $ref: "#/components/schemas/Section" }
        file_name: { type: string }
        content_type:
          description: The media type detected from the bytes.
          type: string
        size: { type: integer }
        created_at: { type: string, format: date-time }
