openapi: 3.0.3
info:
  title: Verandah API
  version: 1.0.0
  description: |
    Each operation's `x-access` names who may call it:

    - `public`: anyone
    - `account`: any signed-in user, also while suspended
    - `member`: a signed-in user who is not suspended
    - `verified`: a member whose ID is verified
    - `moderator`: a member with the moderator role

    Amounts are whole Australian dollars. A `date` has no time zone.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      x-access: public
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable
      x-access: public
      security: []
      responses:
        '200':
          description: The instance can serve requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }
  /campuses:
    get:
      operationId: listCampuses
      summary: List every campus
      x-access: public
      security: []
      responses:
        '200':
          description: All campuses, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CampusPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /suburbs:
    get:
      operationId: listSuburbs
      summary: Find suburbs by name or postcode
      description: Best matches first, then nearest to `campusId`. Without `query`, the suburbs nearest to `campusId`.
      x-access: member
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/State' } }
        - { name: campusId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: At most 30 suburbs, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SuburbPage' } } }
        default: { $ref: '#/components/responses/Problem' }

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

  /me:
    get:
      operationId: getCurrentUser
      summary: Get the caller's account
      x-access: account
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      summary: Change the given profile fields
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: The changed account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account
      x-access: account
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /me/photo:
    put:
      operationId: setCurrentUserPhoto
      summary: Use an uploaded avatar as the caller's photo
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserPhotoRequest' } } }
      responses:
        '200':
          description: The changed account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUserPhoto
      summary: Remove the caller's photo
      x-access: member
      responses:
        '200':
          description: The changed account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/phone:
    post:
      operationId: requestPhoneChangeCode
      summary: Send a code to the caller's new number
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneChangeCodeRequest' } } }
      responses:
        '200':
          description: The code was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhoneCodeDelivery' } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: changePhone
      summary: Change the caller's number and sign out their other devices
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneChangeRequest' } } }
      responses:
        '200':
          description: The changed account.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Problem' }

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

  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the caller has blocked, most recent first
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of blocked users.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /blocks/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: blockUser
      summary: Block a user
      description: Hides the two users from each other and cancels their inspections.
      x-access: member
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockUser
      summary: Remove the caller's block of a user
      x-access: member
      responses:
        '204': { description: The caller no longer blocks the user. }
        default: { $ref: '#/components/responses/Problem' }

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

  /threads:
    get:
      operationId: listThreads
      summary: List the caller's threads, most recent message first
      description: A listing or roommate thread without messages is listed only for the user who opened it.
      x-access: member
      parameters:
        - name: type
          in: query
          schema: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/ThreadType' } }
        - { name: listingId, in: query, schema: { type: string, format: uuid } }
        - { name: unread, in: query, description: 'Only threads with unread messages.', schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of threads.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: openListingThread
      summary: Get or create the thread between a listing's host and a seeker
      x-access: verified
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingThreadRequest' } } }
      responses:
        '200':
          description: The thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Problem' }
  /threads/unread-count:
    get:
      operationId: getUnreadMessageCount
      summary: Count the caller's unread messages
      x-access: member
      responses:
        '200':
          description: The sum of the threads' unread counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadMessageCount' } } }
        default: { $ref: '#/components/responses/Problem' }
  /threads/listings:
    get:
      operationId: listThreadListings
      summary: List the caller's own listings that have threads
      x-access: member
      responses:
        '200':
          description: The newest 100 listings, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadListingPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /threads/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getThread
      summary: Get one of the caller's threads
      x-access: member
      responses:
        '200':
          description: The thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Problem' }
  /threads/{id}/messages:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listMessages
      summary: List a thread's messages
      description: Newest first. With `after`, oldest first.
      x-access: member
      parameters:
        - { name: before, in: query, schema: { $ref: '#/components/schemas/MessageSequence' } }
        - { name: after, in: query, schema: { $ref: '#/components/schemas/MessageSequence' } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /threads/{id}/read-mark:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: markThreadRead
      summary: Mark a thread's messages as read, up to a sequence number
      description: The mark never moves back.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadMark' } } }
      responses:
        '204': { description: The mark is stored. }
        default: { $ref: '#/components/responses/Problem' }

  /groups:
    get:
      operationId: listGroups
      summary: List the caller's groups, newest first
      x-access: member
      responses:
        '200':
          description: At most 10 groups, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/GroupPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getGroup
      summary: Get one of the caller's groups
      x-access: member
      responses:
        '200':
          description: The group.
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Problem' }
  /groups/{id}/membership:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: leaveGroup
      summary: Leave a group
      description: Withdraws the caller's pending invitations to it. The group is deleted with its last member.
      x-access: member
      responses:
        '204': { description: The caller is not a member. }
        default: { $ref: '#/components/responses/Problem' }
  /invitations:
    get:
      operationId: listInvitations
      summary: List the pending invitations that the caller has received
      x-access: member
      responses:
        '200':
          description: The newest 20 invitations, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceivedInvitationPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createInvitation
      summary: Invite a user to one of the caller's groups, or to a new group
      x-access: verified
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationRequest' } } }
      responses:
        '200':
          description: The group.
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: acceptInvitation
      summary: Accept an invitation and join its group
      x-access: verified
      responses:
        '200':
          description: The group.
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/decline:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: declineInvitation
      summary: Decline an invitation
      x-access: member
      responses:
        '204': { description: The invitation is declined. }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/withdraw:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: withdrawInvitation
      summary: Withdraw an invitation to one of the caller's groups
      x-access: member
      responses:
        '204': { description: The invitation is withdrawn. }
        default: { $ref: '#/components/responses/Problem' }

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

  /media:
    post:
      operationId: uploadMedia
      summary: Store a photo, video or receipt
      description: |
        The format is read from the content. Photos: JPEG, PNG or WebP up to 15 MB and 50 megapixels.
        Videos: MP4 or MOV up to 200 MB and 3 minutes. Receipts: a photo, or a PDF up to 15 MB.
        A repeated `id` returns the stored file. A file that nothing refers to is deleted after 24 hours.
      x-access: member
      parameters:
        - { name: id, in: query, required: true, description: Becomes the media key., schema: { type: string, format: uuid } }
        - { name: purpose, in: query, required: true, schema: { $ref: '#/components/schemas/UploadPurpose' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file. A video is `processing` until it has been rewritten.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Problem' }
  /media/{key}:
    get:
      operationId: getMediaContent
      summary: Download a file
      description: |
        Listing photos, listing videos and avatars need no token. ID images and report evidence need a
        moderator's token, and a receipt its owner's; any other caller gets 404.
      x-access: public
      security: []
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: variant, in: query, schema: { $ref: '#/components/schemas/MediaVariant' } }
      responses:
        '200':
          description: The content.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206':
          description: The part named by the `Range` header.
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }
  /media/{key}/status:
    get:
      operationId: getMediaStatus
      summary: Get the processing status of one of the caller's files
      x-access: member
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Problem' }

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

  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      description: The text is in the caller's language. A suspended user can read why.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      summary: Count the caller's unread notifications
      x-access: account
      responses:
        '200':
          description: The count, capped at 100.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotificationCount' } } }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark one of the caller's notifications as read
      description: An ID that is not in the caller's list changes nothing.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: includeOlder
          in: query
          description: Also mark every older notification. Newer ones, which the caller has not seen, stay unread.
          schema: { type: boolean }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Problem' }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Get the caller's notification toggles
      x-access: member
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/notification-settings/{category}:
    put:
      operationId: setNotificationCategory
      summary: Switch one category on or off
      description: A category that is off sends no push, and its notifications enter the list as read.
      x-access: member
      parameters:
        - { name: category, in: path, required: true, schema: { $ref: '#/components/schemas/NotificationCategory' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isEnabled]
              properties:
                isEnabled: { type: boolean }
      responses:
        '204': { description: The toggle is stored. }
        default: { $ref: '#/components/responses/Problem' }
  /me/device-token:
    put:
      operationId: registerDeviceToken
      summary: Set the push token of the caller's session
      description: The token is removed from any other session, and ends with this one.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceTokenRegistration' } } }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Problem' }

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

  /me/roommate-profile:
    get:
      operationId: getOwnRoommateProfile
      summary: Get the caller's roommate profile
      x-access: member
      responses:
        '200':
          description: The profile, if the caller has saved one.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnRoommateProfile' } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveRoommateProfile
      summary: Create or replace the caller's roommate profile
      description: A visible profile needs a verified ID.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoommateProfileContent' } } }
      responses:
        '200':
          description: The saved profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnRoommateProfile' } } }
        default: { $ref: '#/components/responses/Problem' }
  /roommates:
    get:
      operationId: listRoommates
      summary: List published roommate profiles, most in common first
      description: |
        The newest profiles overall and in the caller's suburbs are ranked by what they have in common with the
        caller. Every other match follows, newest first. A caller without a profile is compared by campus and language.
      x-access: member
      parameters:
        - { name: minBudgetWeekly, in: query, schema: { $ref: '#/components/schemas/WeeklyBudget' } }
        - { name: maxBudgetWeekly, in: query, schema: { $ref: '#/components/schemas/WeeklyBudget' } }
        - name: suburbId
          in: query
          description: Any of these suburbs.
          schema: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/SuburbID' } }
        - name: language
          in: query
          description: Any of these languages.
          schema: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Language' } }
        - name: lifestyle
          in: query
          description: All of these tags.
          schema: { type: array, maxItems: 12, items: { $ref: '#/components/schemas/LifestyleTag' } }
        - { name: moveIn, in: query, description: 'Can move in on or before this date.', schema: { type: string, format: date } }
        - { name: gender, in: query, schema: { $ref: '#/components/schemas/Gender' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of roommates.
          content: { application/json: { schema: { $ref: '#/components/schemas/RoommatePage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getMember
      summary: Get a user's public profile
      description: |
        The user has a published roommate profile or a listing that the caller can see, or shares a thread, an
        inspection or a pending invitation with the caller. A blocked or suspended user is never found.
      x-access: member
      responses:
        '200':
          description: The public profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/thread:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: openRoommateThread
      summary: Get or create the direct thread with a user whose `canMessage` is true
      x-access: verified
      responses:
        '200':
          description: The thread.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Problem' }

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

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 512 }
    Limit:
      name: limit
      in: query
      description: The page size, 20 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Problem:
      description: RFC 9457 problem details.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - account_suspended
        - address_hidden
        - address_locked
        - adult_confirmation_required
        - already_invited
        - available_until_too_early
        - bond_exceeds_cap
        - bond_website_not_official
        - campus_required
        - code_attempts_exhausted
        - code_expired
        - code_incorrect
        - code_resend_too_soon
        - conflict
        - email_in_use
        - email_invalid
        - email_not_student
        - field_invalid
        - field_required
        - field_too_large
        - field_too_long
        - field_too_many
        - field_too_short
        - field_too_small
        - file_too_large
        - forbidden
        - group_full
        - group_limit_reached
        - group_not_found
        - group_unavailable
        - id_submission_pending
        - image_corrupt
        - image_format_unsupported
        - image_too_many_pixels
        - inspection_already_requested
        - inspection_own_listing
        - inspection_started
        - inspection_status_conflict
        - internal_error
        - invalid_cursor
        - invitation_closed
        - invitation_limit_reached
        - invitation_not_found
        - listing_not_found
        - listing_status_conflict
        - mail_unavailable
        - malformed_request
        - media_unavailable
        - member_not_found
        - message_empty
        - message_too_long
        - moderation_item_closed
        - not_found
        - own_listing_thread
        - own_moderation_item
        - phone_in_use
        - phone_invalid
        - phone_not_mobile
        - phone_unchanged
        - photo_required
        - pin_outside_suburb
        - rate_limited
        - receipt_format_unsupported
        - receipt_listing_unavailable
        - receipt_too_many_pages
        - report_target_not_found
        - request_too_large
        - saved_limit_reached
        - self_block
        - self_report
        - service_unavailable
        - slot_in_past
        - slot_limit_reached
        - slot_overlap
        - slot_time_skipped
        - slot_too_far_ahead
        - slot_unavailable
        - sms_unavailable
        - storage_unavailable
        - text_contains_address
        - text_contains_contact_details
        - text_contains_scam_pattern
        - thread_closed
        - thread_not_found
        - unauthenticated
        - upload_interrupted
        - validation_failed
        - verification_required
        - verified_name_locked
        - video_confirmation_required
        - video_corrupt
        - video_format_unsupported
        - video_processing_failed
        - video_too_long

    Problem:
      type: object
      required: [title, status, code, detail, parameters, errors]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: For programmers. The app localises `code` instead. }
        parameters: { $ref: '#/components/schemas/ErrorParameters' }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code, parameters]
      properties:
        field: { type: string, description: The top-level property or parameter name. }
        code: { $ref: '#/components/schemas/ErrorCode' }
        parameters: { $ref: '#/components/schemas/ErrorParameters' }
    ErrorParameters:
      type: object
      description: |
        Values for the localised message: `minimum` for field_too_small and field_too_short; `maximum` for
        field_too_large, field_too_long and field_too_many; `retryAfterSeconds` for every 429.
      additionalProperties: true
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    State: { type: string, enum: [NSW, VIC, QLD, SA, WA] }
    Language: { type: string, enum: [en, zh, hi, ne, es, vi, ko, pt, th, id] }
    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Campus:
      type: object
      required: [id, name, university, shortName, campusName, suburb, state, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, example: UNSW Kensington }
        university: { type: string, example: University of New South Wales }
        shortName: { type: string, example: UNSW }
        campusName: { type: string, example: Kensington }
        suburb: { type: string }
        state: { $ref: '#/components/schemas/State' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    CampusPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Campus' } }
        nextCursor: { type: string, nullable: true }
    SuburbID: { type: integer, minimum: 1, maximum: 1000000 }
    Suburb:
      type: object
      required: [id, name, state, postcode, lat, lng]
      properties:
        id: { $ref: '#/components/schemas/SuburbID' }
        name: { type: string }
        state: { $ref: '#/components/schemas/State' }
        postcode: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    SuburbPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suburb' } }
        nextCursor: { type: string, nullable: true }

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

    UserPhotoRequest:
      type: object
      required: [key]
      properties:
        key: { type: string, format: uuid }
    PhoneChangeCodeRequest:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/TypedPhone' }
    PhoneChangeRequest:
      type: object
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/TypedPhone' }
        code: { $ref: '#/components/schemas/TypedCode' }
    Role: { type: string, enum: [student, host, moderator] }
    IDStatus: { type: string, enum: [none, pending, verified, rejected] }
    Gender: { type: string, enum: [unspecified, female, male, non_binary] }
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    User:
      type: object
      description: The caller's own account. Other users receive PublicUser.
      required:
        [id, phone, email, role, language, displayName, photoKey, bio, gender, phoneVerified, studentEmailVerified, idStatus, campusId, isOnboarded, isSuspended, createdAt]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        email: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        displayName: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        bio: { type: string }
        gender: { $ref: '#/components/schemas/Gender' }
        phoneVerified: { type: boolean }
        studentEmailVerified: { type: boolean }
        idStatus: { $ref: '#/components/schemas/IDStatus' }
        campusId: { type: string, format: uuid, nullable: true }
        isOnboarded: { type: boolean, description: The user has a name and has confirmed being 18 or over. }
        isSuspended: { type: boolean }
        createdAt: { type: string, format: date-time }
    PublicUser:
      type: object
      required: [id, displayName, photoKey, role, idVerified, studentEmailVerified]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        idVerified: { type: boolean }
        studentEmailVerified: { type: boolean }
    UserUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        language: { $ref: '#/components/schemas/Language' }
        role: { type: string, enum: [student, host] }
        campusId: { type: string, format: uuid }
        isAdult: { type: boolean, description: Must be true. }
        bio: { type: string, maxLength: 500 }
        gender: { $ref: '#/components/schemas/Gender' }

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

    BlockedUser:
      type: object
      required: [user, blockedAt]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        blockedAt: { type: string, format: date-time }
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextCursor: { type: string, nullable: true }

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

    ThreadType: { type: string, enum: [listing, roommate, group] }
    MessageSequence: { type: integer, format: int32, minimum: 0, description: A message's position in its thread. }
    ScamFlag:
      type: string
      enum: [payment_before_inspection, untraceable_payment, off_platform_contact, overseas_landlord, unknown_link]
    Thread:
      type: object
      required: [id, type, otherMembers, isCallerHost, canSend, unreadCount, lastMessageAt]
      properties:
        id: { type: string, format: uuid, description: A group thread has its group's ID. }
        type: { $ref: '#/components/schemas/ThreadType' }
        otherMembers:
          type: array
          description: Without the caller, and without blocked and deleted members.
          items: { $ref: '#/components/schemas/PublicUser' }
        listing: { $ref: '#/components/schemas/ListingPreview' }
        isCallerHost: { type: boolean, description: The caller is the host's side of a listing thread. }
        canSend: { type: boolean, description: False when the other user of a two-user thread is deleted or suspended. }
        unreadCount: { type: integer, description: Capped at 100. }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string, nullable: true }
    ThreadListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListingPreview' } }
        nextCursor: { type: string, nullable: true }
    ListingThreadRequest:
      type: object
      required: [listingId]
      properties:
        listingId: { type: string, format: uuid }
        seekerId:
          type: string
          format: uuid
          description: For the listing's host only. The seeker must have requested an inspection.
    UnreadMessageCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    ReadMark:
      type: object
      required: [sequence]
      properties:
        sequence: { $ref: '#/components/schemas/MessageSequence' }
    Message:
      type: object
      required: [id, threadId, sequence, senderId, senderName, kind, text, lang, translations, scamFlags, hasPaymentReminder, sentAt]
      properties:
        id: { type: string, format: uuid, description: The sender's clientMessageId. }
        threadId: { type: string, format: uuid }
        sequence: { $ref: '#/components/schemas/MessageSequence' }
        senderId: { type: string, format: uuid, nullable: true, description: Null for a deleted account. }
        senderName: { type: string }
        kind:
          type: string
          description: A `listing` message without `listing` shares one that the caller can no longer see.
          enum: [text, listing, deleted]
        text: { type: string }
        lang: { $ref: '#/components/schemas/Language' }
        translations:
          type: object
          description: The text by language. A language whose translation failed is absent.
          additionalProperties: { type: string }
        scamFlags: { type: array, description: 'Empty for the sender.', items: { $ref: '#/components/schemas/ScamFlag' } }
        hasPaymentReminder: { type: boolean, description: The host asked for money before a confirmed inspection started. }
        listing: { $ref: '#/components/schemas/ListingPreview' }
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: integer, format: int32, nullable: true, description: The next page's `before` or `after`. }
    SocketError:
      type: object
      required: [code, parameters]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        parameters: { $ref: '#/components/schemas/ErrorParameters' }
    MessageSendEvent:
      type: object
      description: The payload of the client event `message:send`. It has either `text` or `listingId`.
      required: [clientMessageId, threadId]
      properties:
        clientMessageId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        text: { type: string, maxLength: 2000 }
        lang: { $ref: '#/components/schemas/Language' }
        listingId: { type: string, format: uuid }
    MessageSendAck:
      type: object
      description: The acknowledgement of `message:send`. It has either `message` or `error`.
      properties:
        message: { $ref: '#/components/schemas/Message' }
        error: { $ref: '#/components/schemas/SocketError' }
    ThreadJoinEvent:
      type: object
      description: The payload of the client event `thread:join`.
      required: [threadId]
      properties:
        threadId: { type: string, format: uuid }
    ThreadJoinAck:
      type: object
      description: The acknowledgement of `thread:join`. It has either `lastSequence` or `error`.
      properties:
        lastSequence: { $ref: '#/components/schemas/MessageSequence' }
        error: { $ref: '#/components/schemas/SocketError' }
    MessageStatusEvent:
      type: object
      description: The payload of the server event `message:status`, which follows each acknowledgement of `message:send`.
      required: [clientMessageId, threadId, status]
      properties:
        clientMessageId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        status: { type: string, enum: [sent, failed] }
    ScamFlagEvent:
      type: object
      description: The payload of the server event `scam:flag`, which follows `message:new` for a flagged message.
      required: [messageId, threadId, flags]
      properties:
        messageId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        flags: { type: array, items: { $ref: '#/components/schemas/ScamFlag' } }
    ResourceChangedEvent:
      type: object
      description: The payload of the server event `resource:changed`.
      required: [resource]
      properties:
        resource: { type: string, example: inspections }

    InvitationRequest:
      type: object
      required: [id, inviteeId]
      properties:
        id: { type: string, format: uuid, description: 'Generated by the client, so that a retry invites once.' }
        inviteeId: { type: string, format: uuid }
        groupId: { type: string, format: uuid, description: Omit it to start a group. }
    GroupMember:
      type: object
      required: [user, budgetWeeklyMax]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        budgetWeeklyMax: { type: integer, nullable: true, description: Null without a roommate profile. }
    GroupInvitation:
      type: object
      required: [id, invitee, createdAt]
      properties:
        id: { type: string, format: uuid }
        invitee: { $ref: '#/components/schemas/PublicUser' }
        createdAt: { type: string, format: date-time }
    Group:
      type: object
      description: Blocked and suspended users are left out of everything but `isFull`.
      required: [id, members, invitations, isFull, combinedBudgetWeekly, commonSuburbs]
      properties:
        id: { type: string, format: uuid, description: Also the ID of the group's thread. }
        members: { type: array, items: { $ref: '#/components/schemas/GroupMember' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/GroupInvitation' } }
        isFull: { type: boolean }
        combinedBudgetWeekly: { type: integer, description: The sum of the members' budgets. }
        commonSuburbs:
          type: array
          description: The suburbs in the roommate profile of every member who has one.
          items: { $ref: '#/components/schemas/Suburb' }
    GroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Group' } }
        nextCursor: { type: string, nullable: true }
    ReceivedInvitation:
      type: object
      required: [id, inviter, members, createdAt]
      properties:
        id: { type: string, format: uuid }
        inviter: { $ref: '#/components/schemas/PublicUser' }
        members: { type: array, items: { $ref: '#/components/schemas/PublicUser' } }
        createdAt: { type: string, format: date-time }
    ReceivedInvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReceivedInvitation' } }
        nextCursor: { type: string, nullable: true }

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

    UploadPurpose: { type: string, enum: [listing_photo, listing_video, avatar, receipt] }
    MediaVariant:
      type: string
      description: The default is `full`. For a video, `card` and `poster` are sizes of one frame.
      enum: [card, full, poster]
    Media:
      type: object
      required: [key, status, contentType, byteCount, durationSec]
      properties:
        key: { type: string, format: uuid }
        status: { type: string, enum: [processing, ready, failed] }
        failureCode: { $ref: '#/components/schemas/ErrorCode' }
        contentType: { type: string }
        byteCount: { type: integer, format: int64 }
        durationSec: { type: integer, description: 0 unless the file is a video. }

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

    NotificationCategory: { type: string, enum: [messages, inspections, roommates, savedListings, account] }
    NotificationTargetType:
      type: string
      enum: [none, listing, host_listing, thread, inspections, slots, verification, receipt, group, invitations, saved]
    Notification:
      type: object
      required: [id, type, category, title, body, targetType, targetId, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, example: inspection_accepted }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        targetType: { $ref: '#/components/schemas/NotificationTargetType' }
        targetId: { type: string, format: uuid, nullable: true }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadNotificationCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    NotificationSettings:
      type: object
      required: [mutedCategories, isPushAvailable]
      properties:
        mutedCategories: { type: array, items: { $ref: '#/components/schemas/NotificationCategory' } }
        isPushAvailable: { type: boolean, description: The server has a push gateway. }
    DeviceTokenRegistration:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[A-Za-z0-9:_-]+$', maxLength: 1024, description: The native APNs or FCM token. }
    PushData:
      type: object
      description: The data of a push notification.
      required: [targetType]
      properties:
        targetType: { $ref: '#/components/schemas/NotificationTargetType' }
        targetId: { type: string, format: uuid }
        notificationId: { type: string, format: uuid, description: Absent for a push without a list row. }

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

    WeeklyBudget: { type: integer, minimum: 50, maximum: 2000 }
    LifestyleTag:
      type: string
      enum: [early_riser, night_owl, non_smoker, no_alcohol, tidy, quiet, social, loves_cooking, vegetarian, halal, pet_friendly, sporty]
    RoommateProfileContent:
      type: object
      required: [budgetWeeklyMax, suburbIds, languages, lifestyle, moveIn, visible]
      properties:
        budgetWeeklyMax: { $ref: '#/components/schemas/WeeklyBudget' }
        suburbIds: { type: array, minItems: 1, maxItems: 6, items: { $ref: '#/components/schemas/SuburbID' } }
        languages: { type: array, minItems: 1, maxItems: 10, items: { $ref: '#/components/schemas/Language' } }
        lifestyle: { type: array, maxItems: 12, items: { $ref: '#/components/schemas/LifestyleTag' } }
        moveIn: { type: string, format: date }
        visible: { type: boolean }
    RoommateProfile:
      type: object
      required: [budgetWeeklyMax, suburbs, languages, lifestyle, moveIn, visible]
      properties:
        budgetWeeklyMax: { type: integer }
        suburbs: { type: array, items: { $ref: '#/components/schemas/Suburb' } }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        lifestyle: { type: array, items: { $ref: '#/components/schemas/LifestyleTag' } }
        moveIn: { type: string, format: date }
        visible: { type: boolean }
    OwnRoommateProfile:
      type: object
      properties:
        profile: { $ref: '#/components/schemas/RoommateProfile' }
    CommonTraits:
      type: object
      description: What a roommate has in common with the caller.
      required: [isSameCampus, suburbs, languages, lifestyle, isSimilarBudget, isSimilarMoveIn]
      properties:
        isSameCampus: { type: boolean }
        suburbs: { type: array, items: { $ref: '#/components/schemas/Suburb' } }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        lifestyle: { type: array, items: { $ref: '#/components/schemas/LifestyleTag' } }
        isSimilarBudget: { type: boolean, description: Within $40 a week. }
        isSimilarMoveIn: { type: boolean, description: Within 14 days. }
    Roommate:
      type: object
      required: [user, gender, campusId, profile, inCommon]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        gender: { $ref: '#/components/schemas/Gender' }
        campusId: { type: string, format: uuid, nullable: true }
        profile: { $ref: '#/components/schemas/RoommateProfile' }
        inCommon: { $ref: '#/components/schemas/CommonTraits' }
    RoommatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Roommate' } }
        nextCursor: { type: string, nullable: true }
    Member:
      type: object
      required: [user, bio, joinedAt, canMessage, canInvite]
      properties:
        user: { $ref: '#/components/schemas/PublicUser' }
        bio: { type: string }
        joinedAt: { type: string, format: date-time }
        canMessage: { type: boolean, description: 'False for a user known only through a listing, whose thread belongs to that listing.' }
        canInvite: { type: boolean }
        roommate: { $ref: '#/components/schemas/Roommate' }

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
