paths:
  /assistant/messages:
    get:
      operationId: listAssistantMessages
      summary: List the employee's conversation at the device's location, latest first
      x-access: { sections: [assistant], plan: ai }
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssistantMessageList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: sendAssistantMessage
      summary: Send a message and get its answer
      x-access: { sections: [assistant], plan: ai }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AssistantMessageInput" }
      responses:
        "200":
          description: The answer. It is pending if the message has attachments.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssistantMessage" }
        default: { $ref: "#/components/responses/Problem" }
  /nutrition-references:
    get:
      operationId: listNutritionReferences
      summary: Suggest up to three reference foods for an item's name
      x-access: { sections: [catalog, assistant] }
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, maxLength: 300 } }
      responses:
        "200":
          description: The closest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NutritionReferenceList" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    AssistantMessageInput:
      description: Needs `text` or `attachment_ids`. A repeated `id` returns the first answer.
      type: object
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        attachment_ids:
          description: One spreadsheet, or the photos and PDFs of one document.
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        language:
          description: The language of the answer if `text` has no words.
          type: string
          enum: [en, ru]
    AssistantAction:
      description: |
        `open_report` has `report` and `filters`, and `list` if a list shows the whole answer.
        `draft_document` has `document_id`, and `recipe_proposal` has `recipe_id`.
      type: object
      nullable: true
      required: [type]
      properties:
        type: { type: string, enum: [open_report, draft_document, recipe_proposal] }
        report: { $ref: "#/components/schemas/ReportKind" }
        filters: { $ref: "#/components/schemas/ReportFilters" }
        list: { type: string, enum: [reorder, findings] }
        document_id: { type: string, format: uuid }
        recipe_id: { type: string, format: uuid }
    AssistantRow:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        caption: { type: string, x-go-type-skip-optional-pointer: true }
        value: { type: string }
    AssistantDetails:
      type: object
      properties:
        highlight:
          description: The part of `text` that is the main figure.
          type: string
          x-go-type-skip-optional-pointer: true
        rows:
          type: array
          items: { $ref: "#/components/schemas/AssistantRow" }
          x-go-type-skip-optional-pointer: true
        choices:
          description: Replies to tap; each is sent as a message.
          type: array
          items: { type: string }
          x-go-type-skip-optional-pointer: true
    AssistantMessage:
      type: object
      required: [id, role, question_id, is_pending, text, attachments, action, details, created_at]
      properties:
        id: { type: string, format: uuid }
        role: { type: string, enum: [user, assistant] }
        question_id: { type: string, format: uuid, nullable: true }
        is_pending: { type: boolean }
        text: { type: string }
        attachments:
          description: File names.
          type: array
          items: { type: string }
        action: { $ref: "#/components/schemas/AssistantAction" }
        details: { $ref: "#/components/schemas/AssistantDetails" }
        created_at: { type: string, format: date-time }
    AssistantMessageList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/AssistantMessage" }
        next_cursor: { type: string, nullable: true }
    NutritionReference:
      description: A food of the USDA National Nutrient Database for Standard Reference, release 26.
      type: object
      required: [source_id, source_description, name_en, name_ru, nutrition]
      properties:
        source_id: { type: string, description: The NDB number. }
        source_description: { type: string }
        name_en: { type: string }
        name_ru: { type: string }
        nutrition: { $ref: "#/components/schemas/Nutrition" }
    NutritionReferenceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/NutritionReference" }
