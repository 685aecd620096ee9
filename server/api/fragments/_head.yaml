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
#PATHS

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
#ERROR_CODES

#SCHEMAS
