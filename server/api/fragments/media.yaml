paths:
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

schemas:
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

errorCodes:
  - file_too_large
  - image_format_unsupported
  - image_corrupt
  - image_too_many_pixels
  - video_format_unsupported
  - video_corrupt
  - video_too_long
  - video_processing_failed
  - receipt_format_unsupported
  - receipt_too_many_pages
  - upload_interrupted
  - storage_unavailable
  - media_unavailable
