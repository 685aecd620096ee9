paths:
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

schemas:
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

errorCodes:
  - member_not_found
