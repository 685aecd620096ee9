paths:
  /host/listings:
    get:
      operationId: listHostListings
      summary: List the caller's listings, newest first
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, without removed listings.
          content: { application/json: { schema: { $ref: '#/components/schemas/HostListingPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getHostListing
      summary: Get one of the caller's listings
      x-access: member
      responses:
        '200': &hostListingResponse
          description: The listing as its host sees it.
          content: { application/json: { schema: { $ref: '#/components/schemas/HostListing' } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveHostListing
      summary: Create a draft or replace a listing's content
      description: |
        The client generates `id`. A draft may be incomplete. Any other listing must pass the automated checks,
        or nothing changes; a live one is `pending` until the background checks finish.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingContent' } } }
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeHostListing
      summary: Remove a listing and cancel its inspections
      x-access: member
      responses:
        '204': { description: The listing is removed. }
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/publish:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: publishHostListing
      summary: Submit a draft, or resume a paused or filled listing
      description: A failed automated check is a 422 that names each field. Otherwise the listing is `pending`, then `live`.
      x-access: verified
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/pause:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: pauseHostListing
      summary: Take a listing out of search
      x-access: member
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/fill:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: fillHostListing
      summary: Mark a listing as filled, cancel its inspections and notify everyone who enquired
      x-access: member
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/confirm-availability:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: confirmHostListingAvailability
      summary: Answer "Still available?" with yes
      x-access: member
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }
  /host/listings/{id}/duplicate:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: duplicateHostListing
      summary: Start a draft for another room in the same house
      description: Copies everything except the video.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingDuplicateRequest' } } }
      responses:
        '200': *hostListingResponse
        default: { $ref: '#/components/responses/Problem' }

schemas:
  ListingContent:
    type: object
    description: |
      What a host edits. Publishing also requires `title`, `description`, `rentWeekly`, `bondAmount`, `availableFrom`,
      `suburbId`, `addressLine`, `location` and one photo, and `isVideoFilmedByHost` with a video.
    properties:
      title: { type: string, maxLength: 80 }
      description: { type: string, maxLength: 2000 }
      roomType: { $ref: '#/components/schemas/RoomType' }
      rentWeekly: { type: integer, minimum: 50, maximum: 2000 }
      bondAmount: { type: integer, minimum: 0, maximum: 100000 }
      availableFrom: { type: string, format: date }
      availableUntil: { type: string, format: date }
      minimumStayWeeks: { type: integer, minimum: 1, maximum: 104 }
      furnished: { type: boolean }
      billsIncluded: { type: boolean }
      billsNote: { type: string, maxLength: 200 }
      billsWeeklyEstimate: { type: integer, minimum: 0, maximum: 500 }
      amenities: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/Amenity' } }
      houseRulePresets: { type: array, uniqueItems: true, items: { $ref: '#/components/schemas/HouseRulePreset' } }
      houseRules: { type: array, maxItems: 10, items: { type: string, maxLength: 120 } }
      occupantCount: { type: integer, minimum: 0, maximum: 20 }
      householdGender: { $ref: '#/components/schemas/HouseholdGender' }
      isHostResident: { type: boolean }
      photos: { type: array, maxItems: 12, uniqueItems: true, items: { type: string, format: uuid } }
      videoKey: { type: string, format: uuid }
      isVideoFilmedByHost: { type: boolean }
      suburbId: { $ref: '#/components/schemas/SuburbID' }
      addressLine: { type: string, maxLength: 120 }
      location: { $ref: '#/components/schemas/Coordinates' }
  HostListing:
    type: object
    required:
      [id, status, content, verifiedBadge, isInReview, isAddressLocked, viewCount, threadCount, unreadThreadCount, pausesAt, updatedAt]
    properties:
      id: { type: string, format: uuid }
      status: { $ref: '#/components/schemas/ListingStatus' }
      content: { $ref: '#/components/schemas/ListingContent' }
      suburb: { $ref: '#/components/schemas/Suburb' }
      videoStatus: { type: string, enum: [processing, failed, pending, verified, rejected] }
      verifiedBadge: { type: boolean }
      isInReview: { type: boolean, description: The listing stays pending until a moderator decides. }
      isAddressLocked: { type: boolean, description: An inspection has been confirmed. }
      viewCount: { type: integer }
      threadCount: { type: integer }
      unreadThreadCount: { type: integer }
      pausesAt:
        type: string
        format: date-time
        nullable: true
        description: Set while "Still available?" is unanswered.
      updatedAt: { type: string, format: date-time }
  HostListingPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/HostListing' } }
      nextCursor: { type: string, nullable: true }
  ListingDuplicateRequest:
    type: object
    required: [id]
    properties:
      id: { type: string, format: uuid, description: The new draft's client-generated ID. }

errorCodes:
  - listing_status_conflict
  - bond_exceeds_cap
  - photo_required
  - pin_outside_suburb
  - address_locked
  - available_until_too_early
  - video_confirmation_required
  - text_contains_address
  - text_contains_contact_details
  - text_contains_scam_pattern
