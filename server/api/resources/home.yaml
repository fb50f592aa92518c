paths:
  /home:
    get:
      operationId: getHome
      summary: Count what awaits the employee
      x-access: {}
      responses:
        "200":
          description: The counters.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HomeCounters" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    HomeCounters:
      description: What awaits the employee at the device's location, within the employee's sections.
      type: object
      required: [draft_documents, open_stocktakes, unsigned_edi_documents]
      properties:
        draft_documents: { type: integer }
        open_stocktakes: { type: integer }
        unsigned_edi_documents: { type: integer }
