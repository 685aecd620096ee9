paths:
  /auth/phone:
    post:
      operationId: requestSignInCode
      summary: Send a sign-in code by SMS
      description: Known and unknown numbers get the same response.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '200':
          description: The code was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhoneCodeDelivery' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session token
      description: Creates the account on first use.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the caller's session
      x-access: account
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  TypedPhone:
    type: string
    description: A mobile number as typed. Without a country code it is read as Australian.
    maxLength: 64
  TypedCode:
    type: string
    description: Six digits as typed or pasted; spaces and dashes are ignored.
    maxLength: 32
  SignInCodeRequest:
    type: object
    required: [phone]
    properties:
      phone: { $ref: '#/components/schemas/TypedPhone' }
      language: { $ref: '#/components/schemas/Language' }
  PhoneCodeDelivery:
    type: object
    required: [phone, resendAfterSeconds]
    properties:
      phone: { type: string, description: The number in E.164 form. }
      resendAfterSeconds: { type: integer }
  SignInRequest:
    type: object
    required: [phone, code]
    properties:
      phone: { $ref: '#/components/schemas/TypedPhone' }
      code: { $ref: '#/components/schemas/TypedCode' }
      language: { $ref: '#/components/schemas/Language' }
  Session:
    type: object
    required: [token, user]
    properties:
      token: { type: string }
      user: { $ref: '#/components/schemas/User' }

errorCodes:
  - phone_invalid
  - phone_not_mobile
  - code_incorrect
  - code_expired
  - code_attempts_exhausted
  - code_resend_too_soon
  - sms_unavailable
