paths:
  /bond/rules:
    get:
      operationId: listBondRules
      summary: List the bond rules of every state
      x-access: member
      responses:
        '200':
          description: All five states, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/BondRulePage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /bond/rules/{state}:
    parameters: &bondStateParameters
      - { name: state, in: path, required: true, schema: { $ref: '#/components/schemas/State' } }
    put:
      operationId: updateBondRule
      summary: Replace a state's bond rules
      description: When the English notes change, each translation that did not change with them is removed.
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BondRuleContent' } } }
      responses:
        '200':
          description: The stored rules.
          content: { application/json: { schema: { $ref: '#/components/schemas/BondRule' } } }
        default: { $ref: '#/components/responses/Problem' }
  /bond/rules/{state}/changes:
    parameters: *bondStateParameters
    get:
      operationId: listBondRuleChanges
      summary: List who changed a state's bond rules, newest first
      x-access: moderator
      responses:
        '200':
          description: The latest 20 changes, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/BondRuleChangePage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /bond/listings:
    get:
      operationId: listReceiptListings
      summary: List the listings that the caller can check a receipt against
      description: Those that the caller has asked to inspect or has messaged about, most recent contact first.
      x-access: member
      responses:
        '200':
          description: At most 50 listings, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptListingPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /bond/receipts:
    get:
      operationId: listReceiptChecks
      summary: List the caller's receipt checks, newest first
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptCheckPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createReceiptCheck
      summary: Start checking an uploaded receipt
      description: The check is `pending` until a background job has read the file. A repeated `id` returns the stored check.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptCheckRequest' } } }
      responses:
        '200': &receiptCheckResponse
          description: The check.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptCheck' } } }
        default: { $ref: '#/components/responses/Problem' }
  /bond/receipts/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getReceiptCheck
      summary: Get one of the caller's receipt checks
      x-access: member
      responses:
        '200': *receiptCheckResponse
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteReceiptCheck
      summary: Delete a receipt check and its file
      x-access: member
      responses:
        '204': { description: The check is deleted. }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  LodgeDaysUnit: { type: string, enum: [business, calendar] }
  BondRuleNotes:
    type: object
    description: The exceptions to a state's rules by language code, one on each line. Readers of an absent language get `en`.
    maxProperties: 10
    additionalProperties: { type: string, maxLength: 1500 }
  BondRuleContent:
    type: object
    required: [maxWeeks, lodgeBody, lodgeDays, lodgeDaysUnit, websiteUrl, notes]
    properties:
      maxWeeks: { type: integer, minimum: 1, maximum: 12 }
      lodgeBody: { type: string, minLength: 1, maxLength: 100 }
      lodgeDays: { type: integer, minimum: 1, maximum: 90 }
      lodgeDaysUnit: { $ref: '#/components/schemas/LodgeDaysUnit' }
      websiteUrl: { type: string, minLength: 1, maxLength: 300, description: An HTTPS address under gov.au. }
      notes: { $ref: '#/components/schemas/BondRuleNotes' }
  BondRule:
    type: object
    required: [state, maxWeeks, lodgeBody, lodgeDays, lodgeDaysUnit, websiteUrl, notes, updatedAt]
    properties:
      state: { $ref: '#/components/schemas/State' }
      maxWeeks: { type: integer, description: The bond cap is `rentWeekly` times this. }
      lodgeBody: { type: string }
      lodgeDays: { type: integer }
      lodgeDaysUnit: { $ref: '#/components/schemas/LodgeDaysUnit' }
      websiteUrl: { type: string }
      notes: { $ref: '#/components/schemas/BondRuleNotes' }
      updatedAt: { type: string, format: date-time }
  BondRulePage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/BondRule' } }
      nextCursor: { type: string, nullable: true }
  BondRuleChange:
    type: object
    required: [id, maxWeeks, createdAt]
    properties:
      id: { type: string, format: uuid }
      moderatorName: { type: string, description: Absent once the moderator's account is deleted. }
      maxWeeks: { type: integer }
      createdAt: { type: string, format: date-time }
  BondRuleChangePage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/BondRuleChange' } }
      nextCursor: { type: string, nullable: true }
  ReceiptListing:
    type: object
    required: [id, title, suburb, state, rentWeekly, bondAmount]
    properties:
      id: { type: string, format: uuid }
      title: { type: string }
      suburb: { type: string }
      state: { $ref: '#/components/schemas/State' }
      rentWeekly: { type: integer }
      bondAmount: { type: integer }
  ReceiptListingPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ReceiptListing' } }
      nextCursor: { type: string, nullable: true }
  ReceiptCheckRequest:
    type: object
    description: Either `listingId`, or all of `state`, `rentWeekly` and `bondAmount`.
    required: [id, fileKey]
    properties:
      id: { type: string, format: uuid }
      fileKey: { type: string, format: uuid, description: 'The key from POST /media with the purpose `receipt`.' }
      listingId: { type: string, format: uuid }
      state: { $ref: '#/components/schemas/State' }
      rentWeekly: { type: integer, minimum: 50, maximum: 2000 }
      bondAmount: { type: integer, minimum: 1, maximum: 100000 }
  ReceiptResult: { type: string, enum: [pending, pass, warn, fail] }
  ReceiptFindingCode:
    type: string
    enum:
      - amount_matches
      - amount_above_cap
      - amount_mismatch
      - amount_missing
      - body_found
      - body_other_state
      - body_missing
      - bond_number_found
      - bond_number_missing
      - not_lodged
      - not_a_receipt
      - no_text
      - file_encrypted
      - file_corrupt
      - file_too_large
      - too_many_pages
      - check_failed
  ReceiptFinding:
    type: object
    required: [code, result]
    properties:
      code: { $ref: '#/components/schemas/ReceiptFindingCode' }
      result: { $ref: '#/components/schemas/ReceiptResult' }
      amountCents: { type: integer, description: The bond on the receipt. }
      bondNumber: { type: string }
      bodyState: { $ref: '#/components/schemas/State' }
  ReceiptCheck:
    type: object
    description: The rent, bond and cap are those that applied when the check was made.
    required: [id, fileKey, state, rentWeekly, bondAmount, maxWeeks, maxBondAmount, result, findings, createdAt]
    properties:
      id: { type: string, format: uuid }
      fileKey: { type: string, format: uuid }
      listingId: { type: string, format: uuid }
      suburb: { type: string, description: Present for a check against a listing. }
      state: { $ref: '#/components/schemas/State' }
      rentWeekly: { type: integer }
      bondAmount: { type: integer }
      maxWeeks: { type: integer }
      maxBondAmount: { type: integer }
      result: { $ref: '#/components/schemas/ReceiptResult' }
      findings: { type: array, items: { $ref: '#/components/schemas/ReceiptFinding' } }
      createdAt: { type: string, format: date-time }
  ReceiptCheckPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ReceiptCheck' } }
      nextCursor: { type: string, nullable: true }

errorCodes:
  - bond_website_not_official
  - receipt_listing_unavailable
