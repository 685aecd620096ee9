paths:
  /verify/email:
    post:
      operationId: requestStudentEmailCode
      summary: Send a code to a student email address
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StudentEmailCodeRequest' } } }
      responses:
        '200':
          description: The code was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmailCodeDelivery' } } }
        default: { $ref: '#/components/responses/Problem' }
  /verify/email/confirm:
    post:
      operationId: confirmStudentEmail
      summary: Verify a student email address with its code
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StudentEmailConfirmation' } } }
      responses:
        '200':
          description: The changed account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
  /verify/id:
    get:
      operationId: getIdVerification
      summary: Get the caller's latest ID submission
      x-access: member
      responses:
        '200':
          description: The state of the caller's ID check.
          content: { application/json: { schema: { $ref: '#/components/schemas/IDVerification' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: submitId
      summary: Submit an identity document and a selfie for review
      description: |
        Approval sets the account's name to `displayName`. A verified member submits again to change that
        name, and stays verified meanwhile. A repeated `id` returns the stored submission.
      x-access: member
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, documentType, displayName, document, selfie]
              properties:
                id: { type: string, format: uuid }
                documentType: { $ref: '#/components/schemas/IDDocumentType' }
                displayName: { $ref: '#/components/schemas/DisplayName' }
                document: { type: string, format: binary }
                selfie: { type: string, format: binary }
      responses:
        '201':
          description: The submission.
          content: { application/json: { schema: { $ref: '#/components/schemas/IDSubmission' } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  TypedEmail:
    type: string
    description: An email address as typed; case and spaces are ignored.
    maxLength: 254
  StudentEmailCodeRequest:
    type: object
    required: [email]
    properties:
      email: { $ref: '#/components/schemas/TypedEmail' }
  EmailCodeDelivery:
    type: object
    required: [email, resendAfterSeconds]
    properties:
      email: { type: string, description: The normalised address. }
      resendAfterSeconds: { type: integer }
  StudentEmailConfirmation:
    type: object
    required: [email, code]
    properties:
      email: { $ref: '#/components/schemas/TypedEmail' }
      code: { $ref: '#/components/schemas/TypedCode' }
  IDDocumentType: { type: string, enum: [passport, driver_licence, national_id] }
  IDRejectionReason:
    type: string
    enum: [blurry, document_expired, document_unsupported, name_mismatch, selfie_mismatch, underage, other]
  IDSubmission:
    type: object
    required: [id, documentType, displayName, status, createdAt]
    properties:
      id: { type: string, format: uuid }
      documentType: { $ref: '#/components/schemas/IDDocumentType' }
      displayName: { type: string }
      status: { type: string, enum: [pending, verified, rejected] }
      rejectionReason: { $ref: '#/components/schemas/IDRejectionReason' }
      createdAt: { type: string, format: date-time }
  IDVerification:
    type: object
    required: [idStatus]
    properties:
      idStatus: { $ref: '#/components/schemas/IDStatus' }
      latestSubmission: { $ref: '#/components/schemas/IDSubmission' }

errorCodes:
  - email_invalid
  - email_not_student
  - email_in_use
  - mail_unavailable
  - id_submission_pending
