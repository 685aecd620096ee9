paths:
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

schemas:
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

errorCodes:
  - self_block
