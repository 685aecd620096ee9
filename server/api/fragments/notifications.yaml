paths:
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

schemas:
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
