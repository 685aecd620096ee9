paths:
  /listings/{id}/slots:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listOpenSlots
      summary: List the slots that a seeker can request, earliest first
      x-access: member
      responses:
        '200':
          description: All of them, in one page. Empty unless the listing is live.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/slots:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getSlotSchedule
      summary: Get an own listing's slots that have not ended, with their active inspections
      x-access: member
      responses:
        '200':
          description: The schedule.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotSchedule' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSlots
      summary: Add slots on one day
      description: |
        Adds all of them or none. A slot whose `id` already exists is left as it is. A listing has at most 100
        future slots, each within 90 days.
      x-access: verified
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SlotCreation' } } }
      responses:
        '200':
          description: The schedule.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotSchedule' } } }
        default: { $ref: '#/components/responses/Problem' }
  /host/slots/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: removeSlot
      summary: Remove a slot that has not started, and cancel its inspections
      x-access: member
      responses:
        '204': { description: The slot is removed. }
        default: { $ref: '#/components/responses/Problem' }
  /inspections:
    get:
      operationId: listInspections
      summary: List the inspections in which the caller is the seeker or the host
      description: Leaves out those whose other party is suspended or separated from the caller by a block.
      x-access: member
      parameters:
        - { name: period, in: query, schema: { $ref: '#/components/schemas/InspectionPeriod' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/InspectionPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: requestInspection
      summary: Request a slot
      description: Repeating an `id` returns the stored inspection.
      x-access: verified
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionRequest' } } }
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Problem' }
  /inspections/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: acceptInspection
      summary: As the host, accept a request and decline the slot's others
      description: 409 once the slot has started or the status is not requested.
      x-access: verified
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Problem' }
  /inspections/{id}/decline:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: declineInspection
      summary: As the host, decline a request
      description: 409 once the slot has started or the status is not requested.
      x-access: member
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Problem' }
  /inspections/{id}/confirm:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: confirmInspection
      summary: As the seeker, confirm an accepted inspection, which reveals the address
      description: 409 once the slot has started or the status is not accepted.
      x-access: verified
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Problem' }
  /inspections/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: cancelInspection
      summary: As either party, cancel an inspection
      description: 409 once the slot has started or the status is not requested, accepted or confirmed.
      x-access: member
      responses:
        '200':
          description: The inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  Slot:
    type: object
    required: [id, startsAt, durationMin]
    properties:
      id: { type: string, format: uuid }
      startsAt: { type: string, format: date-time }
      durationMin: { type: integer }
  SlotPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
      nextCursor: { type: string, nullable: true }
  SlotSchedule:
    type: object
    required: [listing, timeZone, slots, inspections]
    properties:
      listing: { $ref: '#/components/schemas/ListingPreview' }
      timeZone: { type: string, example: Australia/Sydney }
      slots: { type: array, items: { $ref: '#/components/schemas/Slot' }, description: Earliest first. }
      inspections: { type: array, items: { $ref: '#/components/schemas/Inspection' }, description: Oldest request first. }
  SlotCreation:
    type: object
    description: The date and times are local to the listing.
    required: [date, durationMin, slots]
    properties:
      date: { type: string, format: date }
      durationMin: { type: integer, minimum: 10, maximum: 120 }
      slots: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/SlotStart' } }
  SlotStart:
    type: object
    required: [id, time]
    properties:
      id: { type: string, format: uuid, description: Generated by the client. }
      time: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', example: '17:30' }
  InspectionStatus: { type: string, enum: [requested, accepted, declined, confirmed, cancelled, completed] }
  InspectionReason:
    type: string
    description: Why an inspection is declined or cancelled.
    enum: [by_host, by_seeker, slot_taken, expired, listing_closed, member_unavailable]
  InspectionPeriod:
    type: string
    description: '`upcoming`, the default, is requested, accepted and confirmed, earliest first. `past` is the rest, latest first.'
    enum: [upcoming, past]
  InspectionRequest:
    type: object
    required: [id, slotId]
    properties:
      id: { type: string, format: uuid, description: Generated by the client. }
      slotId: { type: string, format: uuid }
  Inspection:
    type: object
    required: [id, slotId, status, startsAt, durationMin, timeZone, listing, host, seeker]
    properties:
      id: { type: string, format: uuid }
      slotId: { type: string, format: uuid }
      status: { $ref: '#/components/schemas/InspectionStatus' }
      reason: { $ref: '#/components/schemas/InspectionReason' }
      startsAt: { type: string, format: date-time }
      durationMin: { type: integer }
      timeZone: { type: string, example: Australia/Sydney }
      listing: { $ref: '#/components/schemas/ListingPreview' }
      host: { $ref: '#/components/schemas/PublicUser' }
      seeker: { $ref: '#/components/schemas/PublicUser' }
      address: { $ref: '#/components/schemas/ListingAddress' }
  InspectionPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
      nextCursor: { type: string, nullable: true }

errorCodes:
  - slot_in_past
  - slot_too_far_ahead
  - slot_time_skipped
  - slot_overlap
  - slot_limit_reached
  - slot_unavailable
  - inspection_own_listing
  - inspection_already_requested
  - inspection_status_conflict
  - inspection_started
