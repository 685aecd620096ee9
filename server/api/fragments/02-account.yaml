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

schemas:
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

errorCodes:
  - verified_name_locked
  - adult_confirmation_required
  - phone_in_use
  - phone_unchanged
