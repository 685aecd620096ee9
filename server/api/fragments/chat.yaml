paths:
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

schemas:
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

errorCodes:
  - thread_not_found
  - thread_closed
  - own_listing_thread
  - message_empty
  - message_too_long
