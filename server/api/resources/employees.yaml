paths:
  /employees:
    get:
      operationId: listEmployees
      summary: List the facility's employees, in one page
      x-access: { admin: true }
      responses:
        "200":
          description: The employees by name.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/EmployeeList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createEmployee
      summary: Add an employee, who then sets a password with a password code
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmployeeInput" }
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Employee" }
        default: { $ref: "#/components/responses/Problem" }
  /employees/{id}:
    put:
      operationId: updateEmployee
      summary: Change or deactivate an employee
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/EmployeeInput" }
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Employee" }
        default: { $ref: "#/components/responses/Problem" }
  /access-codes:
    get:
      operationId: listAccessCodes
      summary: List the access codes that can still be used, in one page
      x-access: { admin: true }
      responses:
        "200":
          description: The codes without their digits, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccessCodeList" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: issueAccessCode
      summary: Issue an access code, which replaces the employee's earlier one
      x-access: { admin: true }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccessCodeInput" }
      responses:
        "200":
          description: The code. It cannot be read again.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedCode" }
        default: { $ref: "#/components/responses/Problem" }
  /access-codes/{id}:
    delete:
      operationId: expireAccessCode
      summary: Expire an access code
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The code no longer works.
        default: { $ref: "#/components/responses/Problem" }
  /bound-devices:
    get:
      operationId: listDevices
      summary: List the facility's bound devices, in one page
      x-access: { admin: true }
      responses:
        "200":
          description: The devices, most recently seen first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeviceList" }
        default: { $ref: "#/components/responses/Problem" }
  /bound-devices/{id}:
    delete:
      operationId: revokeDevice
      summary: Revoke another device and its sessions
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The device has no access.
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    EmployeeInput:
      type: object
      required: [name, email, role]
      properties:
        name: { type: string, pattern: '\S', maxLength: 100 }
        email: { type: string, minLength: 1, maxLength: 254 }
        role: { $ref: "#/components/schemas/Role" }
        sections:
          description: By default those of the role, or for an existing employee the current ones.
          type: array
          items: { $ref: "#/components/schemas/Section" }
          x-oapi-codegen-extra-tags: { validate: "omitnil,unique" }
        is_admin:
          description: Only a manager can be an administrator. An update keeps an absent value.
          type: boolean
        is_active:
          description: Ignored for a new employee. An update keeps an absent value.
          type: boolean
    EmployeeList:
      type: object
      required: [items, next_cursor, default_sections]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Employee" } }
        next_cursor: { type: string, nullable: true }
        default_sections:
          description: The sections of a new employee, by role.
          type: object
          additionalProperties: { type: array, items: { $ref: "#/components/schemas/Section" } }
    AccessCodeInput:
      type: object
      required: [employee_id, location_id]
      properties:
        employee_id: { type: string, format: uuid }
        location_id: { type: string, format: uuid }
    IssuedCode:
      type: object
      required: [code, expires_at]
      properties:
        code: { type: string }
        expires_at: { type: string, format: date-time }
    AccessCode:
      type: object
      required: [id, employee_id, employee_name, location_name, expires_at]
      properties:
        id: { type: string, format: uuid }
        employee_id: { type: string, format: uuid }
        employee_name: { type: string }
        location_name: { type: string }
        expires_at: { type: string, format: date-time }
    AccessCodeList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AccessCode" } }
        next_cursor: { type: string, nullable: true }
    Device:
      type: object
      required: [id, name, employee_id, employee_name, location_name, last_seen_at, is_current]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        employee_id: { type: string, format: uuid }
        employee_name: { type: string }
        location_name: { type: string }
        last_seen_at:
          description: The time of the last request, to 5 minutes.
          type: string
          format: date-time
        is_current: { type: boolean }
    DeviceList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Device" } }
        next_cursor: { type: string, nullable: true }
