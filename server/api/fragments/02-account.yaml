paths:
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

schemas:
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

errorCodes:
  - verified_name_locked
  - adult_confirmation_required
