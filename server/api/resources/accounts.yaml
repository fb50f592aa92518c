paths:
  /sessions:
    post:
      operationId: createSession
      summary: Sign in
      x-access: { public: true }
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /sessions/current:
    delete:
      operationId: deleteSession
      summary: Sign out. The device stays bound.
      x-access: { unbound: true }
      responses:
        "204":
          description: The session has ended.
        default: { $ref: "#/components/responses/Problem" }
  /devices:
    post:
      operationId: bindDevice
      summary: Bind the session's device to the location of an access code
      x-access: { unbound: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceBinding" }
      responses:
        "200":
          description: The profile with its new location.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Problem" }
  /devices/current:
    delete:
      operationId: unbindDevice
      summary: Unbind the session's device. The session stays valid.
      x-access: { unbound: true }
      responses:
        "204":
          description: The device is not bound.
        default: { $ref: "#/components/responses/Problem" }
  /me:
    get:
      operationId: getProfile
      summary: Read the caller's employee, facility and location
      x-access: { unbound: true }
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Problem" }
  /stores:
    get:
      operationId: listStores
      summary: List the stores of the device's location, in one page
      x-access: {}
      responses:
        "200":
          description: The stores, oldest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StoreList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createStore
      summary: Create a store
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StoreInput" }
      responses:
        "200":
          description: The store.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Store" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    Role:
      type: string
      enum: [manager, merchandiser, accountant]
    Section:
      type: string
      enum:
        - photo_bill
        - cash_receipts
        - direct_note
        - stocktake
        - edi
        - warehouse_documents
        - assistant
        - analytics
        - barcode_links
        - catalog
    Plan:
      type: string
      enum: [basic, ai]
    Credentials:
      type: object
      required: [email, password, device_id]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
        device_id:
          description: A random identifier that the app creates once per installation.
          type: string
          minLength: 1
          maxLength: 100
    Session:
      type: object
      required: [token, expires_at, profile]
      properties:
        token: { type: string }
        expires_at: { type: string, format: date-time }
        profile: { $ref: "#/components/schemas/Profile" }
    DeviceBinding:
      type: object
      required: [access_code]
      properties:
        access_code: { type: string, pattern: '^\d{6}$' }
        name:
          description: The phone's name in the administrator's device list.
          type: string
          maxLength: 100
    Profile:
      type: object
      required: [employee, facility, location, binding_retry_after_seconds]
      properties:
        employee: { $ref: "#/components/schemas/Employee" }
        facility: { $ref: "#/components/schemas/Facility" }
        location:
          description: Null until the device is bound.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Location" }]
        binding_retry_after_seconds:
          description: The time left of the lock after wrong access codes, or 0.
          type: integer
    Employee:
      type: object
      required: [id, name, email, role, sections, is_admin, is_active, has_password]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        sections: { type: array, items: { $ref: "#/components/schemas/Section" } }
        is_admin: { type: boolean }
        is_active: { type: boolean }
        has_password: { type: boolean }
    Facility:
      type: object
      required:
        - id
        - name
        - plan
        - timezone
        - reclaims_vat
        - lock_date
        - opens_at
        - closes_at
        - weight_barcode_layout
        - connections
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        plan: { $ref: "#/components/schemas/Plan" }
        timezone: { type: string }
        reclaims_vat: { type: boolean }
        lock_date: { type: string, format: date, nullable: true }
        opens_at: { $ref: "#/components/schemas/TimeOfDay" }
        closes_at: { $ref: "#/components/schemas/TimeOfDay" }
        weight_barcode_layout: { $ref: "#/components/schemas/WeightBarcodeLayout" }
        connections:
          description: The outside systems that the facility has configured.
          type: array
          items: { $ref: "#/components/schemas/ConnectionKind" }
    ConnectionKind:
      type: string
      enum: [iiko, edi, marking, tax_service]
    TimeOfDay:
      type: string
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
    WeightBarcodeLayout:
      description: >-
        An in-store EAN-13: a two-digit prefix, `item_digits` digits of item code, the weight in
        kilograms with `weight_decimals` decimals, and the check digit.
      type: object
      required: [prefixes, item_digits, weight_decimals]
      properties:
        prefixes: { type: array, maxItems: 10, items: { type: string, pattern: '^2\d$' } }
        item_digits: { type: integer, minimum: 4, maximum: 6 }
        weight_decimals: { type: integer, minimum: 0, maximum: 3 }
    Location:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    Store:
      type: object
      required: [id, location_id, name]
      properties:
        id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
        name: { type: string }
    StoreInput:
      type: object
      required: [name]
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
        location_id:
          description: By default the device's location.
          type: string
          format: uuid
    StoreList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Store" } }
        next_cursor: { type: string, nullable: true }
    AuditEntry:
      type: object
      required: [id, action, entity_id, employee_id, employee_name, details, created_at]
      properties:
        id: { type: integer, format: int64 }
        action: { type: string, example: document.posted }
        entity_id: { type: string, format: uuid }
        employee_id: { type: string, format: uuid, nullable: true }
        employee_name: { type: string, nullable: true }
        details: { type: object, additionalProperties: true }
        created_at: { type: string, format: date-time }
