paths:
  /connections:
    get:
      operationId: listConnections
      summary: List every kind of connection with its form and state, in one page
      x-access: { admin: true }
      responses:
        "200":
          description: The connections, without secrets.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConnectionList" }
        default: { $ref: "#/components/responses/Problem" }
  /connections/{kind}:
    put:
      operationId: saveConnection
      summary: Create or replace a connection
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ConnectionKindParameter"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ConnectionInput" }
      responses:
        "200":
          description: The connection.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Connection" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteConnection
      summary: Remove a connection and its secrets
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ConnectionKindParameter"
      responses:
        "204":
          description: The facility has no such connection.
        default: { $ref: "#/components/responses/Problem" }
  /connections/{kind}/test:
    post:
      operationId: testConnection
      summary: Sign in to the outside system and record the result
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ConnectionKindParameter"
      responses:
        "200":
          description: The result, also of a failed test.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ConnectionTest" }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    ConnectionKindParameter:
      name: kind
      in: path
      required: true
      schema: { $ref: "#/components/schemas/ConnectionKind" }
  schemas:
    ConnectionInput:
      type: object
      required: [values]
      properties:
        values:
          description: >-
            By field name. An empty secret keeps the stored one, unless an address changes: secrets
            go only to the addresses that they were entered for.
          type: object
          additionalProperties: { type: string }
          x-oapi-codegen-extra-tags: { validate: "max=30,dive,max=4000" }
    ConnectionFieldType:
      description: A `flag` is "true" or empty.
      type: string
      enum: [url, text, secret, flag]
    ConnectionField:
      type: object
      required: [name, type, is_required, value]
      properties:
        name: { type: string }
        type: { $ref: "#/components/schemas/ConnectionFieldType" }
        is_required: { type: boolean }
        value:
          description: The stored value, or the usual one before the first save. Empty for a secret.
          type: string
    Connection:
      type: object
      required: [kind, is_configured, fields, last_error, last_failure, last_used_at]
      properties:
        kind: { $ref: "#/components/schemas/ConnectionKind" }
        is_configured: { type: boolean }
        fields: { type: array, items: { $ref: "#/components/schemas/ConnectionField" } }
        last_error:
          description: >-
            The technical text of the last call's failure, without secrets. `last_failure` names its
            cause, and is null if the text was stored without one.
          type: string
          nullable: true
        last_failure: { $ref: "#/components/schemas/JobError" }
        last_used_at:
          description: The last call since the connection was saved.
          type: string
          format: date-time
          nullable: true
    ConnectionList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Connection" } }
        next_cursor: { type: string, nullable: true }
    ConnectionTest:
      type: object
      required: [error_code]
      properties:
        error_code: { description: Null after a successful test., type: string, nullable: true }
        error_params:
          description: "`is_cloud` is true if iiko's server works and only the iikoCloud key failed."
          type: object
          additionalProperties: true
