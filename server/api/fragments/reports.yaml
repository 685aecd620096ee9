paths:
  /reports:
    post:
      operationId: createReport
      summary: Report a user, a listing or a message
      description: Stores a snapshot of the target and of the caller's messages with it. A repeated `id` returns the stored report.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportRequest' } } }
      responses:
        '201':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  ReportTargetType: { type: string, enum: [user, listing, message] }
  ReportReason: { type: string, enum: [scam, fake, abuse, other] }
  ReportStatus: { type: string, enum: [open, actioned, dismissed] }
  ReportRequest:
    type: object
    required: [id, targetType, targetId, reason]
    properties:
      id: { type: string, format: uuid }
      targetType: { $ref: '#/components/schemas/ReportTargetType' }
      targetId: { type: string, format: uuid }
      reason: { $ref: '#/components/schemas/ReportReason' }
      note: { type: string, maxLength: 1000 }
  Report:
    type: object
    required: [id, targetType, targetId, reason, note, status, createdAt]
    properties:
      id: { type: string, format: uuid }
      targetType: { $ref: '#/components/schemas/ReportTargetType' }
      targetId: { type: string, format: uuid }
      reason: { $ref: '#/components/schemas/ReportReason' }
      note: { type: string }
      status: { $ref: '#/components/schemas/ReportStatus' }
      createdAt: { type: string, format: date-time }

errorCodes:
  - self_report
  - report_target_not_found
