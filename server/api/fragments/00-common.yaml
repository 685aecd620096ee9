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

schemas:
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

errorCodes:
  - internal_error
  - service_unavailable
  - malformed_request
  - validation_failed
  - request_too_large
  - not_found
  - conflict
  - forbidden
  - unauthenticated
  - verification_required
  - account_suspended
  - rate_limited
  - invalid_cursor
  - field_required
  - field_invalid
  - field_too_short
  - field_too_long
  - field_too_small
  - field_too_large
  - field_too_many
