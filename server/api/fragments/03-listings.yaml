paths:
  /listings:
    get:
      operationId: searchListings
      summary: Search live listings
      description: With `campusId`, only listings within 100 km of that campus. Positions are approximate locations.
      x-access: member
      parameters:
        - { name: campusId, in: query, schema: { type: string, format: uuid } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/State' } }
        - { name: suburbId, in: query, schema: { $ref: '#/components/schemas/SuburbID' } }
        - { name: maxRentWeekly, in: query, schema: { type: integer, minimum: 50, maximum: 2000 } }
        - name: maxCommuteMinutes
          in: query
          description: Requires `campusId`. Excludes listings without a commute.
          schema: { type: integer, minimum: 1, maximum: 300 }
        - { name: roomType, in: query, schema: { $ref: '#/components/schemas/RoomType' } }
        - { name: billsIncluded, in: query, schema: { type: boolean } }
        - { name: furnished, in: query, schema: { type: boolean } }
        - { name: householdGender, in: query, schema: { $ref: '#/components/schemas/HouseholdGender' } }
        - name: moveIn
          in: query
          description: The room is available on this date.
          schema: { type: string, format: date }
        - name: bounds
          in: query
          description: South, west, north, east.
          explode: false
          schema: { type: array, minItems: 4, maxItems: 4, items: { type: number, format: double, minimum: -180, maximum: 180 } }
        - name: sort
          in: query
          description: Defaults to `newest`. `commute` requires `campusId`; `distance` requires `lat` and `lng`, or `campusId`.
          schema: { $ref: '#/components/schemas/ListingSort' }
        - { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of results.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /listings/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getListing
      summary: Get a listing
      description: Counts one view per viewer and day.
      x-access: member
      parameters:
        - name: campusId
          in: query
          description: The commute's destination. Defaults to the caller's campus.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Problem' }
  /listings/{id}/address:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getListingAddress
      summary: Get a listing's street address
      description: 403 unless the caller is the host or holds a confirmed or completed inspection.
      x-access: member
      responses:
        '200':
          description: The address.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingAddress' } } }
        default: { $ref: '#/components/responses/Problem' }
  /listings/{id}/translation:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getListingTranslation
      summary: Get a listing's text in the caller's language
      x-access: member
      responses:
        '200':
          description: The text. Parts that could not be translated are the originals.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingTranslation' } } }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  RoomType: { type: string, enum: [private, shared, ensuite] }
  HouseholdGender: { type: string, enum: [female, male, mixed] }
  Amenity: { type: string, enum: [wifi, air_conditioning, heating, laundry, desk, bedroom_lock, parking] }
  HouseRulePreset:
    type: string
    enum: [no_smoking, no_pets, no_parties, quiet_after_10pm, no_overnight_guests, shoes_off, shared_cleaning, no_alcohol, vegetarian_kitchen]
  ListingStatus: { type: string, enum: [draft, pending, live, paused, filled, removed] }
  ListingSort: { type: string, enum: [newest, commute, rent, distance] }
  CommuteSource: { type: string, enum: [estimate, timetable] }
  ListingPreview:
    type: object
    description: Identifies a listing inside another resource.
    required: [id, title, suburb, state, rentWeekly, photoKey, status]
    properties:
      id: { type: string, format: uuid }
      title: { type: string }
      suburb: { type: string }
      state: { $ref: '#/components/schemas/State' }
      rentWeekly: { type: integer }
      photoKey: { type: string, format: uuid, nullable: true }
      status: { $ref: '#/components/schemas/ListingStatus' }
  ListingSummary:
    type: object
    required:
      [id, title, suburb, state, status, rentWeekly, roomType, furnished, billsIncluded, availableFrom, verifiedBadge, photos, approximateLocation, commuteMinutes]
    properties:
      id: { type: string, format: uuid }
      title: { type: string }
      suburb: { type: string }
      state: { $ref: '#/components/schemas/State' }
      status: { $ref: '#/components/schemas/ListingStatus' }
      rentWeekly: { type: integer }
      roomType: { $ref: '#/components/schemas/RoomType' }
      furnished: { type: boolean }
      billsIncluded: { type: boolean }
      availableFrom: { type: string, format: date }
      verifiedBadge: { type: boolean }
      photos: { type: array, items: { type: string }, description: 'Media keys, cover first.' }
      approximateLocation: { $ref: '#/components/schemas/Coordinates' }
      commuteMinutes: { type: integer, nullable: true, description: Null without a campus or a journey. }
      commuteSource: { $ref: '#/components/schemas/CommuteSource' }
  ListingPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
      nextCursor: { type: string, nullable: true }
      totalCount: { type: integer, description: 'On the first page only, capped at 1,000.' }
  Listing:
    type: object
    required:
      [id, title, description, language, suburb, postcode, state, status, rentWeekly, bondAmount, roomType, furnished, billsIncluded, billsNote, billsWeeklyEstimate, amenities, houseRulePresets, houseRules, availableFrom, availableUntil, minimumStayWeeks, occupantCount, householdGender, isHostResident, verifiedBadge, photos, approximateLocation, timeZone, host]
    properties:
      id: { type: string, format: uuid }
      title: { type: string }
      description: { type: string }
      language: { $ref: '#/components/schemas/Language' }
      suburb: { type: string }
      postcode: { type: string }
      state: { $ref: '#/components/schemas/State' }
      status: { $ref: '#/components/schemas/ListingStatus' }
      rentWeekly: { type: integer }
      bondAmount: { type: integer }
      roomType: { $ref: '#/components/schemas/RoomType' }
      furnished: { type: boolean }
      billsIncluded: { type: boolean }
      billsNote: { type: string }
      billsWeeklyEstimate: { type: integer, nullable: true }
      amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
      houseRulePresets: { type: array, items: { $ref: '#/components/schemas/HouseRulePreset' } }
      houseRules: { type: array, items: { type: string }, description: Rules in the host's own words. }
      availableFrom: { type: string, format: date }
      availableUntil: { type: string, format: date, nullable: true }
      minimumStayWeeks: { type: integer, nullable: true }
      occupantCount: { type: integer, description: People who live there now. }
      householdGender: { $ref: '#/components/schemas/HouseholdGender' }
      isHostResident: { type: boolean }
      verifiedBadge: { type: boolean }
      photos: { type: array, items: { type: string } }
      approximateLocation: { $ref: '#/components/schemas/Coordinates' }
      timeZone: { type: string, example: Australia/Sydney }
      host: { $ref: '#/components/schemas/PublicUser' }
      video: { $ref: '#/components/schemas/ListingVideo' }
      commute: { $ref: '#/components/schemas/Commute' }
      address: { $ref: '#/components/schemas/ListingAddress' }
  ListingVideo:
    type: object
    description: A walkthrough that a moderator has verified.
    required: [key, durationSec]
    properties:
      key: { type: string, format: uuid }
      durationSec: { type: integer }
  ListingAddress:
    type: object
    description: Only for the host and for holders of a confirmed or completed inspection.
    required: [addressLine, suburb, state, postcode, lat, lng]
    properties:
      addressLine: { type: string }
      suburb: { type: string }
      state: { $ref: '#/components/schemas/State' }
      postcode: { type: string }
      lat: { type: number, format: double }
      lng: { type: number, format: double }
  Commute:
    type: object
    description: The public transport journey from the approximate location, leaving at 08:00 on a weekday.
    required: [minutes, source, walkingMinutes, transferCount, legs]
    properties:
      minutes: { type: integer }
      source: { $ref: '#/components/schemas/CommuteSource' }
      walkingMinutes: { type: integer }
      transferCount: { type: integer }
      legs: { type: array, items: { $ref: '#/components/schemas/CommuteLeg' } }
  CommuteLeg:
    type: object
    required: [mode, line, minutes]
    properties:
      mode: { type: string, enum: [walk, bus, train, metro, tram, ferry] }
      line: { type: string, description: Empty for a walk and for an unnamed local bus. }
      minutes: { type: integer }
  ListingTranslation:
    type: object
    required: [status, title, description, billsNote, houseRules]
    properties:
      status:
        type: string
        description: '`original` when the text is already in the caller''s language.'
        enum: [translated, original, unavailable]
      title: { type: string }
      description: { type: string }
      billsNote: { type: string }
      houseRules: { type: array, items: { type: string } }

errorCodes:
  - listing_not_found
  - address_hidden
  - campus_required
