paths:
  /inventory-system/sync:
    get:
      operationId: getInventorySync
      summary: Get the state of the sync with the inventory control system
      x-access: {}
      responses:
        "200":
          description: The state. A standalone facility gets 409 `connection_not_configured`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InventorySync" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: requestInventorySync
      summary: Start a sync ahead of its schedule
      x-access: {}
      responses:
        "202":
          description: The state, with `is_running` set.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InventorySync" }
        default: { $ref: "#/components/responses/Problem" }
  /inventory-system/test:
    post:
      operationId: testInventorySystem
      summary: Log in with the saved connection and list what its settings can name
      x-access: { admin: true }
      responses:
        "200":
          description: The choices. A failure is a 409 whose code is an `InventoryErrorCode`, with the parameter `text`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InventorySystemTest" }
        default: { $ref: "#/components/responses/Problem" }
  /inventory-system/settings:
    get:
      operationId: getInventorySettings
      summary: Get the settings that name records of the inventory control system
      x-access: { admin: true }
      responses:
        "200":
          description: The settings, with every location.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InventorySettings" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: saveInventorySettings
      summary: Save those settings and start a sync
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InventorySettings" }
      responses:
        "200":
          description: The saved settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InventorySettings" }
        default: { $ref: "#/components/responses/Problem" }
  /documents/{id}/posting-outcome:
    post:
      operationId: confirmPostingOutcome
      summary: Settle a Post or Cancel whose `posting_error` is `confirmation_required`
      x-access:
        roles: [manager]
        sections: [warehouse_documents, photo_bill, cash_receipts, direct_note, stocktake, edi]
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PostingOutcome" }
      responses:
        "200":
          description: The settled document.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Document" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    PostingOutcome:
      type: object
      required: [is_posted, version]
      properties:
        is_posted:
          description: Whether the manager sees the document posted in the inventory control system.
          type: boolean
        version: { type: integer }
    InventoryErrorCode:
      type: string
      enum:
        - inventory_system_unavailable
        - inventory_system_no_licence
        - inventory_system_login_refused
        - inventory_system_refused
        - inventory_system_not_mapped
        - inventory_system_failed
    InventorySync:
      type: object
      required: [synced_at, is_running, progress_percent, error_code, error_text]
      properties:
        synced_at:
          description: The end of the last complete sync.
          type: string
          format: date-time
          nullable: true
        is_running:
          description: A sync is due or under way.
          type: boolean
        progress_percent:
          description: The loaded share of the history; null after the first sync.
          type: integer
          nullable: true
        error_code:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/InventoryErrorCode" }]
        error_text:
          description: The system's own words, with `inventory_system_refused`.
          type: string
          nullable: true
    DepartmentMapping:
      type: object
      required: [location_id, department_id]
      properties:
        location_id: { type: string, format: uuid }
        location_name:
          description: Ignored in requests.
          type: string
          x-go-type-skip-optional-pointer: true
        department_id: { type: string, maxLength: 100, nullable: true }
    InventorySettings:
      type: object
      required: [departments, writeoff_account_id, default_supplier_id]
      properties:
        departments:
          type: array
          items: { $ref: "#/components/schemas/DepartmentMapping" }
        writeoff_account_id: { type: string, maxLength: 100, nullable: true }
        default_supplier_id:
          description: The supplier of purchases that name none.
          type: string
          format: uuid
          nullable: true
    InventoryRecord:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    InventorySystemTest:
      type: object
      required: [departments, accounts, can_unpost, unpost_error_code]
      properties:
        departments:
          type: array
          items: { $ref: "#/components/schemas/InventoryRecord" }
        accounts:
          type: array
          items: { $ref: "#/components/schemas/InventoryRecord" }
        can_unpost:
          description: The cloud credentials work, so that every type can be cancelled from the app.
          type: boolean
        unpost_error_code:
          description: Why the cloud credentials failed; null if they work or are absent.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/InventoryErrorCode" }]
