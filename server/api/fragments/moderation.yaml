paths:
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: List undecided items, oldest first
      description: Open reports on one target form one item. Items about the caller are left out.
      x-access: moderator
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ModerationItemKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of items.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationItemPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /moderation/queue/{kind}/{id}:
    parameters:
      - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ModerationItemKind' } }
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getModerationEvidence
      summary: Get an undecided item's evidence
      x-access: moderator
      responses:
        '200':
          description: The evidence.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationEvidence' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: decideModerationItem
      summary: Decide an item
      description: A second decision is `moderation_item_closed`. A repeated `id` changes nothing.
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '204': { description: The decision is applied. }
        default: { $ref: '#/components/responses/Problem' }
  /moderation/decisions:
    get:
      operationId: listModerationDecisions
      summary: List the audit trail, most recent first
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of decisions.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationDecisionPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      summary: List suspended users, most recent first
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of suspensions.
          content: { application/json: { schema: { $ref: '#/components/schemas/SuspensionPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /moderation/suspensions/{id}/lift:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: liftSuspension
      summary: Lift a user's suspension
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '204': { description: The user is no longer suspended. }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  ModerationItemKind: { type: string, enum: [report, identity, video, listing] }
  ModerationAction: { type: string, enum: [approve, reject, warn, remove_listing, suspend_user, lift_suspension] }
  ModerationReason:
    type: string
    enum:
      - checks_passed
      - video_mismatch
      - video_unclear
      - video_private_details
      - copied_media
      - misleading
      - scam
      - abuse
      - rules_broken
      - no_violation
      - insufficient_evidence
      - appeal_accepted
      - suspension_mistaken
      - blurry
      - document_expired
      - document_unsupported
      - name_mismatch
      - selfie_mismatch
      - underage
      - other
  ModerationItem:
    type: object
    description: The property that `kind` names is present; a held listing has `findings`.
    required: [id, kind, createdAt, subjectName]
    properties:
      id: { type: string, format: uuid }
      kind: { $ref: '#/components/schemas/ModerationItemKind' }
      createdAt: { type: string, format: date-time }
      subjectName: { type: string, description: 'The submitted name for an ID, and the snapshot''s name for a deleted account.' }
      subject: { $ref: '#/components/schemas/PublicUser' }
      listing: { $ref: '#/components/schemas/ListingPreview' }
      report: { $ref: '#/components/schemas/ReportGroup' }
      identity: { $ref: '#/components/schemas/IdentityEvidence' }
      video: { $ref: '#/components/schemas/ListingVideo' }
      findings: { $ref: '#/components/schemas/ListingFindings' }
  ModerationItemPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ModerationItem' } }
      nextCursor: { type: string, nullable: true }
  ReportGroup:
    type: object
    description: The open reports on one target. `reason` and `excerpt` come from the oldest.
    required: [status, targetType, targetId, reason, reportCount, excerpt, isOwn]
    properties:
      status: { $ref: '#/components/schemas/ReportStatus' }
      targetType: { $ref: '#/components/schemas/ReportTargetType' }
      targetId: { type: string, format: uuid }
      reason: { $ref: '#/components/schemas/ReportReason' }
      reportCount: { type: integer }
      excerpt: { type: string }
      isOwn: { type: boolean, description: The caller filed one of the reports and cannot decide them. }
  IdentityEvidence:
    type: object
    required: [documentType]
    properties:
      documentType: { $ref: '#/components/schemas/IDDocumentType' }
      documentKey: { type: string, format: uuid }
      selfieKey: { type: string, format: uuid }
  ListingFindings:
    type: object
    required: [copiedPhotos]
    properties:
      copiedPhotos: { type: array, items: { $ref: '#/components/schemas/CopiedPhoto' } }
      lowRent: { $ref: '#/components/schemas/LowRent' }
  CopiedPhoto:
    type: object
    required: [photoKey, originalPhotoKey]
    properties:
      photoKey: { type: string, format: uuid }
      originalPhotoKey: { type: string, format: uuid }
  LowRent:
    type: object
    required: [rentWeekly, medianRentWeekly, listingCount]
    properties:
      rentWeekly: { type: integer }
      medianRentWeekly: { type: integer }
      listingCount: { type: integer }
  ListingEvidence:
    type: object
    description: A listing's public content, without its address.
    required: [title, description, billsNote, houseRules, suburb, state, roomType, rentWeekly, photoKeys]
    properties:
      title: { type: string }
      description: { type: string }
      billsNote: { type: string }
      houseRules: { type: array, items: { type: string } }
      suburb: { type: string }
      state: { $ref: '#/components/schemas/State' }
      roomType: { $ref: '#/components/schemas/RoomType' }
      rentWeekly: { type: integer }
      bondAmount: { type: integer }
      photoKeys: { type: array, items: { type: string, format: uuid } }
  ReportedMessage:
    type: object
    required: [id, sender, text, scamFlags, sentAt]
    properties:
      id: { type: string, format: uuid }
      sender: { type: string, enum: [subject, reporter, other] }
      text: { type: string, description: Empty for a shared listing. }
      englishTranslation: { type: string }
      scamFlags: { type: array, items: { $ref: '#/components/schemas/ScamFlag' } }
      sentAt: { type: string, format: date-time }
  ReportEvidence:
    type: object
    description: One report, with its target as it was when reported.
    required: [id, isAutomatic, reason, note, createdAt, bio, messages]
    properties:
      id: { type: string, format: uuid }
      isAutomatic: { type: boolean }
      reporterName: { type: string }
      reason: { $ref: '#/components/schemas/ReportReason' }
      note: { type: string }
      createdAt: { type: string, format: date-time }
      bio: { type: string }
      profilePhotoKey: { type: string, format: uuid }
      listing: { $ref: '#/components/schemas/ListingEvidence' }
      messages: { type: array, items: { $ref: '#/components/schemas/ReportedMessage' } }
  DecisionOption:
    type: object
    required: [action, reasons]
    properties:
      action: { $ref: '#/components/schemas/ModerationAction' }
      reasons: { type: array, items: { $ref: '#/components/schemas/ModerationReason' } }
  ModerationEvidence:
    type: object
    required: [item, options, violationCount, isSubjectSuspended, reports]
    properties:
      item: { $ref: '#/components/schemas/ModerationItem' }
      options: { type: array, items: { $ref: '#/components/schemas/DecisionOption' }, description: The decisions that the caller may make. }
      violationCount: { type: integer, format: int64, description: Earlier decisions that upheld a report on the subject. }
      isSubjectSuspended: { type: boolean }
      listing: { $ref: '#/components/schemas/ListingEvidence' }
      reports: { type: array, items: { $ref: '#/components/schemas/ReportEvidence' } }
  DecisionRequest:
    type: object
    required: [id, action, reason]
    properties:
      id: { type: string, format: uuid }
      action: { $ref: '#/components/schemas/ModerationAction' }
      reason: { $ref: '#/components/schemas/ModerationReason' }
      note: { type: string, maxLength: 1000, description: Only moderators read it. }
      reportIds:
        type: array
        description: For a report item, the reports that the moderator saw. The others stay open.
        maxItems: 50
        uniqueItems: true
        items: { type: string, format: uuid }
  ModerationDecision:
    type: object
    description: A name is absent once its account is deleted.
    required: [id, kind, action, reason, note, createdAt]
    properties:
      id: { type: string, format: uuid }
      kind: { type: string, enum: [report, identity, video, listing, suspension] }
      action: { $ref: '#/components/schemas/ModerationAction' }
      reason: { $ref: '#/components/schemas/ModerationReason' }
      note: { type: string }
      createdAt: { type: string, format: date-time }
      moderatorName: { type: string }
      subjectName: { type: string }
      listingTitle: { type: string }
  ModerationDecisionPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ModerationDecision' } }
      nextCursor: { type: string, nullable: true }
  Suspension:
    type: object
    required: [user, suspendedAt, note, liftOption]
    properties:
      user: { $ref: '#/components/schemas/PublicUser' }
      suspendedAt: { type: string, format: date-time }
      reason: { $ref: '#/components/schemas/ModerationReason' }
      note: { type: string }
      liftOption: { $ref: '#/components/schemas/DecisionOption' }
  SuspensionPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
      nextCursor: { type: string, nullable: true }

errorCodes:
  - moderation_item_closed
  - own_moderation_item
