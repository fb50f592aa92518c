paths:
  /me/password:
    put:
      operationId: changePassword
      summary: Change the caller's password and end their other sessions
      x-access: {}
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChange" }
      responses:
        "204":
          description: The password is changed.
        default: { $ref: "#/components/responses/Problem" }
  /employees/{id}/password-codes:
    post:
      operationId: issuePasswordCode
      summary: Issue an invitation or reset code, and mail it if the server sends mail
      x-access: { admin: true }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordCodeInput" }
      responses:
        "200":
          description: The code. It cannot be read again.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedPasswordCode" }
        default: { $ref: "#/components/responses/Problem" }
  /password-reset-requests:
    post:
      operationId: requestPasswordReset
      summary: Ask for a password code by mail
      x-access: { public: true }
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetRequest" }
      responses:
        "204":
          description: The request is accepted, whether or not the email is an employee's.
        default: { $ref: "#/components/responses/Problem" }
  /password-resets:
    post:
      operationId: resetPassword
      summary: Set a password with a password code and end all sessions
      x-access: { public: true }
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordReset" }
      responses:
        "204":
          description: The password is set.
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    MailLanguage:
      type: string
      enum: [ru, en]
    NewPassword:
      description: At most 72 bytes in UTF-8.
      type: string
      minLength: 8
      maxLength: 72
    PasswordChange:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { type: string, minLength: 1, maxLength: 200 }
        new_password:
          allOf: [{ $ref: "#/components/schemas/NewPassword" }]
          x-oapi-codegen-extra-tags: { validate: nefield=CurrentPassword }
    PasswordCodeInput:
      type: object
      required: [language]
      properties:
        language: { $ref: "#/components/schemas/MailLanguage" }
    IssuedPasswordCode:
      type: object
      required: [code, expires_at, mail_status]
      properties:
        code: { type: string }
        expires_at: { type: string, format: date-time }
        mail_status: { $ref: "#/components/schemas/MailStatus" }
    MailStatus:
      type: string
      enum: [sent, failed, not_configured]
    PasswordResetRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        language: { $ref: "#/components/schemas/MailLanguage" }
    PasswordReset:
      type: object
      required: [email, code, new_password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        code: { type: string, pattern: '^\d{10}$' }
        new_password: { $ref: "#/components/schemas/NewPassword" }
