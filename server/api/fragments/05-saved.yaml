paths:
  /saved/listings:
    get:
      operationId: listSavedListings
      summary: List the caller's saved listings, latest first
      description: Includes paused and filled listings.
      x-access: member
      parameters:
        - name: campusId
          in: query
          description: The commute's destination. Defaults to the caller's campus.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /saved/listing-ids:
    get:
      operationId: listSavedListingIDs
      summary: List the IDs of the caller's saved listings
      x-access: member
      responses:
        '200':
          description: All of them, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedListingIDPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /saved/listings/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: saveListing
      summary: Save a listing (at most 200)
      x-access: member
      responses:
        '204': { description: The listing is saved. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unsaveListing
      summary: Remove a saved listing
      x-access: member
      responses:
        '204': { description: The listing is not saved. }
        default: { $ref: '#/components/responses/Problem' }
  /saved/searches:
    get:
      operationId: listSavedSearches
      summary: List the caller's saved searches, latest first
      x-access: member
      responses:
        '200':
          description: All of them, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedSearchPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /saved/searches/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: saveSearch
      summary: Save a search (at most 20)
      description: The client generates `id`. The caller is notified once for each matching listing that goes live later.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SearchFilter' } } }
      responses:
        '200':
          description: The saved search.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedSearch' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSavedSearch
      summary: Delete a saved search
      x-access: member
      responses:
        '204': { description: The search is deleted. }
        default: { $ref: '#/components/responses/Problem' }

schemas:
  SavedListingIDPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { type: string, format: uuid } }
      nextCursor: { type: string, nullable: true }
  SearchFilter:
    type: object
    description: The filters of `GET /listings`.
    properties:
      campusId: { type: string, format: uuid }
      state: { $ref: '#/components/schemas/State' }
      suburbId: { $ref: '#/components/schemas/SuburbID' }
      maxRentWeekly: { type: integer, minimum: 50, maximum: 2000 }
      maxCommuteMinutes: { type: integer, minimum: 1, maximum: 300 }
      roomType: { $ref: '#/components/schemas/RoomType' }
      billsIncluded: { type: boolean }
      furnished: { type: boolean }
      householdGender: { $ref: '#/components/schemas/HouseholdGender' }
      moveIn: { type: string, format: date }
  SavedSearch:
    type: object
    required: [id, filter, createdAt]
    properties:
      id: { type: string, format: uuid }
      filter: { $ref: '#/components/schemas/SearchFilter' }
      suburb: { $ref: '#/components/schemas/Suburb' }
      createdAt: { type: string, format: date-time }
  SavedSearchPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/SavedSearch' } }
      nextCursor: { type: string, nullable: true }

errorCodes:
  - saved_limit_reached
