openapi: 3.0.3
info:
  title: Zapas API
  version: 1.1.0
servers:
  - url: /v1
security:
  - session: []
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 2000 }
  schemas:
    Decimal:
      type: string
      pattern: ^-?\d+(\.\d+)?$
      maxLength: 64
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    Problem:
      description: RFC 9457 problem details. Clients word the message from `code` and `params`.
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
        params: { type: object, additionalProperties: true }
