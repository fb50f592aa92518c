paths:
  /facility:
    put:
      operationId: updateFacility
      summary: Change the facility's name, trading hours and weight-barcode layout
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FacilityInput" }
      responses:
        "200":
          description: The facility.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Facility" }
        default: { $ref: "#/components/responses/Problem" }
  /facility/setup:
    get:
      operationId: getSetupProgress
      summary: Read which first steps the facility has taken
      x-access: { admin: true }
      responses:
        "200":
          description: The progress.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SetupProgress" }
        default: { $ref: "#/components/responses/Problem" }
  /locations:
    get:
      operationId: listLocations
      summary: List the facility's locations with their stores, in one page
      x-access: { admin: true }
      responses:
        "200":
          description: The locations, oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LocationList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createLocation
      summary: Create a location
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NameInput" }
      responses:
        "200":
          description: The location.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Location" }
        default: { $ref: "#/components/responses/Problem" }
  /locations/{id}:
    put:
      operationId: renameLocation
      summary: Rename a location
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NameInput" }
      responses:
        "200":
          description: The location.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Location" }
        default: { $ref: "#/components/responses/Problem" }
  /stores/{id}:
    put:
      operationId: renameStore
      summary: Rename a store
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NameInput" }
      responses:
        "200":
          description: The store.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Store" }
        default: { $ref: "#/components/responses/Problem" }
  /audit-log:
    get:
      operationId: listAuditLog
      summary: List the facility's audit log
      x-access: { admin: true }
      parameters:
        - { name: category, in: query, schema: { $ref: "#/components/schemas/AuditCategory" } }
        - { name: employee_id, in: query, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuditLog" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    FacilityInput:
      type: object
      required: [name, opens_at, closes_at, weight_barcode_layout]
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
        opens_at: { $ref: "#/components/schemas/TimeOfDay" }
        closes_at: { $ref: "#/components/schemas/TimeOfDay" }
        weight_barcode_layout: { $ref: "#/components/schemas/WeightBarcodeLayout" }
    SetupProgress:
      type: object
      required: [has_stores, has_items, has_colleagues, has_stock_history]
      properties:
        has_stores: { description: At the device's location., type: boolean }
        has_items: { type: boolean }
        has_colleagues: { type: boolean }
        has_stock_history: { type: boolean }
    NameInput:
      type: object
      required: [name]
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
    LocationWithStores:
      type: object
      required: [id, name, stores]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        stores: { type: array, items: { $ref: "#/components/schemas/LocationStore" } }
    LocationStore:
      type: object
      required: [id, name, is_external]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        is_external:
          description: The inventory control system names the store, and each sync restores that name.
          type: boolean
    LocationList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/LocationWithStores" } }
        next_cursor: { type: string, nullable: true }
    AuditCategory:
      type: string
      enum: [administration, records]
    AuditLogEntry:
      type: object
      required: [id, action, entity_id, entity_name, employee_name, details, created_at]
      properties:
        id: { type: integer, format: int64 }
        action: { type: string, example: document.posted }
        entity_id: { type: string, format: uuid }
        entity_name:
          description: The current name or number of the record, or of the employee whom it is for.
          type: string
          nullable: true
        employee_name:
          { description: Null for the system or the operator., type: string, nullable: true }
        details: { type: object, additionalProperties: true }
        created_at: { type: string, format: date-time }
    AuditLog:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditLogEntry" } }
        next_cursor: { type: string, nullable: true }
