openapi: 3.0.3
info:
  title: Nidelle API
  version: 1.0.0
  description: |
    Strings in JSON bodies are trimmed before validation, and lengths count code points. An empty optional
    string is stored as null. Amounts are integers in the ISO 4217 minor unit of their currency.
    Errors are RFC 9457 problem documents with a stable `code`. Another user's resource is 404.
    Every API response has a `Server-Time` header (ISO 8601), from which clients derive their clock offset.
x-limits:
  maxAmountMajorUnits: 100000
  maxItemsPerRegistry: 1000
  maxChecklistEntries: 1000
  maxPhotoBytes: 10485760
  maxPhotoPixels: 50000000
  freeActiveRegistries: 1
security:
  - session: []

paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        200:
          description: The server reaches its database.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties: { status: { type: string, enum: [ok] } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/request:
    post:
      operationId: requestSignIn
      description: Mails a code and a magic link, valid for 10 minutes. The answer is the same for every address.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        204: { description: The mail server accepted the message. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignIn
      description: 'Errors: 401 `invalid_code`, 403 `account_deleted`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInProof' } } }
      responses:
        200:
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the session and the push token that it registered.
      responses:
        204: { description: Revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /account:
    get:
      operationId: getAccount
      responses:
        200: { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAccount
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        200: { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /account/delete:
    post:
      operationId: deleteAccount
      description: Blocks the account at once and purges its data 24 hours later.
      responses:
        204: { description: Blocked. }
        default: { $ref: '#/components/responses/Problem' }
  /account/export:
    get:
      operationId: exportAccount
      responses:
        200: { $ref: '#/components/responses/AccountExport' }
        default: { $ref: '#/components/responses/Problem' }
  /account/export-link:
    post:
      operationId: createExportLink
      responses:
        201:
          description: A short-lived address that downloads the export without a session.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties: { url: { type: string } }
        default: { $ref: '#/components/responses/Problem' }
  /exports/{token}:
    get:
      operationId: downloadExport
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        200: { $ref: '#/components/responses/AccountExport' }
        default: { $ref: '#/components/responses/Problem' }

  /registries:
    get:
      operationId: listRegistries
      responses:
        200:
          description: The user's registries, oldest first, without their items.
          content:
            application/json:
              schema:
                type: object
                required: [registries]
                properties:
                  registries: { type: array, items: { $ref: '#/components/schemas/Registry' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createRegistry
      description: 'A replay returns the stored registry. Errors: 403 `registry_limit_reached`, 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegistryCreate' } } }
      responses:
        201: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getRegistry
      responses:
        200:
          description: The registry with its items, in the owners' order.
          content: { application/json: { schema: { $ref: '#/components/schemas/RegistryWithItems' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateRegistry
      description: 'Errors: 403 `registry_limit_reached` on unarchiving, 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegistryUpdate' } } }
      responses:
        200: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRegistry
      responses:
        204: { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/regenerate-link:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: regenerateLink
      responses:
        200: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/items:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createItem
      description: 'Appends an item. A replay returns the stored item. Errors: 409 `item_limit_reached`, 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemCreate' } } }
      responses:
        201: { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/item-order:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: reorderItems
      description: Unknown ids are ignored. Items that are not listed follow, in their previous order.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemOrder' } } }
      responses:
        200:
          description: The stored order, which differs from the request if a later reorder won.
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemOrder' } } }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/photos/{photoId}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: uploadPhoto
      description: |
        Stores a JPEG, PNG or WebP photo under a client-generated id, for an item's `photoId` or the registry's
        `birthPhotoId`. A replay is harmless. Errors: 400 `invalid_image`, 413 `payload_too_large`.
      requestBody:
        required: true
        content:
          application/octet-stream: { schema: { type: string, format: binary } }
      responses:
        200:
          description: Stored.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/invitation:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: inviteCoOwner
      description: 'Replaces a pending invitation. Errors: 400 `self_invitation`, 409 `co_owner_exists`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties: { email: { $ref: '#/components/schemas/Email' } }
      responses:
        200: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeInvitation
      responses:
        200: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
  /registries/{id}/co-owner:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: removeCoOwner
      description: The creator removes the co-owner, or the co-owner leaves.
      responses:
        204: { description: Only the creator remains. }
        default: { $ref: '#/components/responses/Problem' }

  /invitations:
    get:
      operationId: listInvitations
      responses:
        200:
          description: Pending invitations to the user's e-mail address.
          content:
            application/json:
              schema:
                type: object
                required: [invitations]
                properties:
                  invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: acceptInvitation
      responses:
        200: { $ref: '#/components/responses/Registry' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/decline:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: declineInvitation
      responses:
        204: { description: Declined. }
        default: { $ref: '#/components/responses/Problem' }

  /items/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateItem
      description: 'Errors: 409 `group_gift_locked`, 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemUpdate' } } }
      responses:
        200: { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteItem
      responses:
        204: { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /items/{id}/claims:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: recordGift
      description: |
        The owner records a gift made offline, or an item already owned. A replay is harmless.
        Errors: 409 `claims_hidden`, `item_unavailable` or `amount_exceeds_remaining`; 410 `deleted`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftRecord' } } }
      responses:
        201: { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Problem' }

  /claims:
    post:
      operationId: createClaim
      description: |
        A guest claims an item, and receives the guest token cookie. A retry with the same `id` returns the same
        claim. Errors: 404 `invalid_link` or `not_found`; 409 `item_unavailable`, `amount_exceeds_remaining` or
        `registry_closed`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimCreate' } } }
      responses:
        201:
          description: The claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/GuestClaim' } } }
        default: { $ref: '#/components/responses/Problem' }
  /claims/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: cancelClaim
      description: 'The guest whose token cookie made the claim cancels it. Error: 403 `cancellation_expired`.'
      security: []
      responses:
        204: { description: Cancelled. }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateClaim
      description: 'An owner ticks "received" or "thanked". 404 while that owner hides claims; 410 `deleted` if cancelled.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimUpdate' } } }
      responses:
        200: { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /claims/{id}/reset:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: resetClaim
      description: An owner cancels the claim. 404 while that owner hides claims.
      responses:
        204: { description: Cancelled. }
        default: { $ref: '#/components/responses/Problem' }
  /claims/{id}/reset-guest:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: resetGuestClaims
      description: An owner cancels every claim of the registry that has this claim's `guestId`.
      responses:
        204: { description: Cancelled. }
        default: { $ref: '#/components/responses/Problem' }

  /checklist:
    get:
      operationId: listChecklistEntries
      responses:
        200:
          description: The user's entries, by position.
          content:
            application/json:
              schema:
                type: object
                required: [entries]
                properties:
                  entries: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createChecklistEntry
      description: 'A replay returns the stored entry. Errors: 409 `checklist_limit_reached`, 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryCreate' } } }
      responses:
        201: { $ref: '#/components/responses/ChecklistEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /checklist/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateChecklistEntry
      description: 'Error: 410 `deleted`.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntryUpdate' } } }
      responses:
        200: { $ref: '#/components/responses/ChecklistEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteChecklistEntry
      responses:
        204: { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /products/fetch:
    post:
      operationId: fetchProduct
      description: Reads a shop page within 8 seconds. An unreadable page gives null fields, not an error.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [url]
              properties:
                url: { type: string, format: http-url, maxLength: 2048 }
      responses:
        200:
          description: What the page says of its product.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductInfo' } } }
        default: { $ref: '#/components/responses/Problem' }

  /stats/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStats
      description: '`id` is a registry id. Error: 403 `premium_required`.'
      responses:
        200:
          description: The registry's statistics.
          content: { application/json: { schema: { $ref: '#/components/schemas/Stats' } } }
        default: { $ref: '#/components/responses/Problem' }
  /billing/receipts:
    post:
      operationId: submitReceipt
      description: 'Errors: 400 `invalid_receipt`, 409 `receipt_in_use`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receipt]
              properties: { receipt: { type: string, minLength: 1 } }
      responses:
        200: { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /push-tokens:
    post:
      operationId: registerPushToken
      description: Binds the device's native push token to the current session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, platform]
              properties:
                token: { type: string, minLength: 1, maxLength: 512 }
                platform: { type: string, enum: [ios, android] }
      responses:
        204: { description: Stored. }
        default: { $ref: '#/components/responses/Problem' }

  /public/{slug}:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: getPublicRegistry
      description: 'The share link. `?preview=1` is not counted as a view. Errors: 404 `invalid_link`, 410 `registry_closed`.'
      security: []
      responses:
        200:
          description: The guest page, or its data for a client that accepts only JSON.
          content:
            text/html: { schema: { type: string } }
            application/json: { schema: { $ref: '#/components/schemas/PublicRegistry' } }
        default: { $ref: '#/components/responses/Problem' }
  /public/{slug}/events:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: streamRegistryEvents
      description: Server-sent `change` events that carry the registry's version, the first on connect, and `heartbeat` events.
      security: []
      responses:
        200:
          description: The stream. It closes when the slug stops being valid.
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /public/{slug}/views:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    post:
      operationId: recordView
      description: The page's beacon. It counts once per visitor per registry per hour.
      security: []
      responses:
        204: { description: Handled. }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Slug: { name: slug, in: path, required: true, schema: { type: string } }

  responses:
    Problem:
      description: An error.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
    User:
      description: The signed-in user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Registry:
      description: The registry, without its items.
      content: { application/json: { schema: { $ref: '#/components/schemas/Registry' } } }
    Item:
      description: The item.
      content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
    ChecklistEntry:
      description: The entry.
      content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistEntry' } } }
    AccountExport:
      description: All of the user's data, without secrets.
      content:
        application/json:
          schema:
            type: object
            required: [user, registries, checklist]
            properties:
              user: { $ref: '#/components/schemas/User' }
              registries: { type: array, items: { type: object } }
              checklist: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }

  schemas:
    Id: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    OptionalId: { type: string, nullable: true, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    Timestamp: { type: string, format: date-time }
    EditedAt:
      type: string
      format: edit-time
      description: ISO 8601 time of the edit on the server's clock. A field is applied unless it was edited later. Absent means now.
    CalendarDate: { type: string, nullable: true, format: date, pattern: '^[12]' }
    Locale: { type: string, enum: [fr, en] }
    Email: { type: string, format: email, maxLength: 254 }
    Url: { type: string, nullable: true, format: http-url, maxLength: 2048 }
    Currency: { type: string, format: currency }
    Amount: { type: integer, nullable: true, minimum: 0, maximum: 1000000000 }
    PledgeAmount: { type: integer, minimum: 1, maximum: 1000000000 }
    Quantity: { type: integer, minimum: 1, maximum: 20 }
    Title: { type: string, minLength: 1, maxLength: 80 }
    ItemName: { type: string, minLength: 1, maxLength: 120 }
    GiverName: { type: string, minLength: 1, maxLength: 60 }
    OptionalName: { type: string, nullable: true, maxLength: 60 }
    Contact: { type: string, nullable: true, maxLength: 200 }
    LongText: { type: string, nullable: true, maxLength: 500 }
    ChecklistLabel: { type: string, minLength: 1, maxLength: 120 }
    RegistryStatus: { type: string, enum: [active, archived] }
    ItemStatus: { type: string, enum: [available, given] }
    ItemCategory:
      type: string
      enum: [nursery, hospital_bag, equipment, clothing, care, feeding, toys, other]
    ChecklistCategory:
      type: string
      enum: [nursery, hospital_bag, equipment, clothing, care, feeding]

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable identifier that clients translate. }
        detail: { type: string }
        field: { type: string, description: The body field at fault for `invalid_request`. }
        remainingQuantity: { type: integer }
        remainingAmount: { type: integer }
        retryAfterSeconds: { type: integer }

    SignInRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInProof:
      oneOf:
        - type: object
          additionalProperties: false
          required: [email, code]
          properties:
            email: { $ref: '#/components/schemas/Email' }
            code: { type: string, maxLength: 20, description: Characters other than digits are ignored. }
        - type: object
          additionalProperties: false
          required: [token]
          properties:
            token: { type: string, maxLength: 100 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          locale,
          timeZone,
          isPremium,
          premiumUntil,
          notifyItemGiven,
          notifyDailySummary,
          isPushAvailable,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { $ref: '#/components/schemas/OptionalName' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string }
        isPremium: { type: boolean }
        premiumUntil: { type: string, nullable: true, format: date-time }
        notifyItemGiven: { type: boolean }
        notifyDailySummary: { type: boolean }
        isPushAvailable: { type: boolean, description: False when the server has no push gateway. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AccountUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/OptionalName' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string, format: time-zone, maxLength: 64 }
        notifyItemGiven: { type: boolean }
        notifyDailySummary: { type: boolean }
        editedAt: { $ref: '#/components/schemas/EditedAt' }

    Photo:
      type: object
      nullable: true
      required: [cardUrl, detailUrl]
      properties:
        cardUrl: { type: string }
        detailUrl: { type: string }

    Registry:
      type: object
      required:
        - id
        - creatorId
        - ownerIds
        - owners
        - invitedEmail
        - title
        - babyName
        - dueDate
        - welcome
        - shareSlug
        - shareUrl
        - showGiverNames
        - showBabyName
        - hideClaims
        - status
        - deliveryDetails
        - paymentInstructions
        - birthDate
        - birthMessage
        - birthPhotoId
        - birthPhoto
        - createdAt
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        creatorId: { $ref: '#/components/schemas/Id' }
        ownerIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        owners:
          type: array
          items:
            type: object
            required: [id, email, displayName]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              email: { type: string }
              displayName: { $ref: '#/components/schemas/OptionalName' }
        invitedEmail: { type: string, nullable: true }
        title: { $ref: '#/components/schemas/Title' }
        babyName: { $ref: '#/components/schemas/OptionalName' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        welcome: { $ref: '#/components/schemas/LongText' }
        shareSlug: { type: string }
        shareUrl: { type: string }
        showGiverNames: { type: boolean }
        showBabyName: { type: boolean }
        hideClaims: { type: boolean, description: The requesting owner's "keep the surprise" setting. }
        status: { $ref: '#/components/schemas/RegistryStatus' }
        deliveryDetails: { $ref: '#/components/schemas/LongText' }
        paymentInstructions: { $ref: '#/components/schemas/LongText' }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        birthMessage: { $ref: '#/components/schemas/LongText' }
        birthPhotoId: { $ref: '#/components/schemas/OptionalId' }
        birthPhoto: { $ref: '#/components/schemas/Photo' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    RegistryWithItems:
      allOf:
        - { $ref: '#/components/schemas/Registry' }
        - type: object
          required: [items]
          properties:
            items: { type: array, items: { $ref: '#/components/schemas/Item' } }
    RegistryCreate:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Title' }
        babyName: { $ref: '#/components/schemas/OptionalName' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        welcome: { $ref: '#/components/schemas/LongText' }
        deliveryDetails: { $ref: '#/components/schemas/LongText' }
        paymentInstructions: { $ref: '#/components/schemas/LongText' }
    RegistryUpdate:
      type: object
      additionalProperties: false
      description: A non-null `birthDate` announces the birth.
      properties:
        title: { $ref: '#/components/schemas/Title' }
        babyName: { $ref: '#/components/schemas/OptionalName' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        welcome: { $ref: '#/components/schemas/LongText' }
        showGiverNames: { type: boolean }
        showBabyName: { type: boolean }
        hideClaims: { type: boolean }
        status: { $ref: '#/components/schemas/RegistryStatus' }
        deliveryDetails: { $ref: '#/components/schemas/LongText' }
        paymentInstructions: { $ref: '#/components/schemas/LongText' }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        birthMessage: { $ref: '#/components/schemas/LongText' }
        birthPhotoId: { $ref: '#/components/schemas/OptionalId' }
        editedAt: { $ref: '#/components/schemas/EditedAt' }
    Invitation:
      type: object
      required: [id, registryTitle, inviterEmail, inviterName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        registryTitle: { type: string }
        inviterEmail: { type: string }
        inviterName: { $ref: '#/components/schemas/OptionalName' }

    Item:
      type: object
      description: '`status`, `quantityGiven`, `amountPledged` and `claims` are absent while the owner hides claims.'
      required:
        - id
        - registryId
        - name
        - sourceUrl
        - imageUrl
        - photoId
        - photo
        - price
        - currency
        - suggestedBudget
        - quantityWanted
        - note
        - category
        - position
        - isMustHave
        - acceptsSecondHand
        - isGroupGift
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        registryId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ItemName' }
        sourceUrl: { $ref: '#/components/schemas/Url' }
        imageUrl: { $ref: '#/components/schemas/Url' }
        photoId: { $ref: '#/components/schemas/OptionalId' }
        photo: { $ref: '#/components/schemas/Photo' }
        price: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        suggestedBudget: { $ref: '#/components/schemas/Amount' }
        quantityWanted: { $ref: '#/components/schemas/Quantity' }
        note: { $ref: '#/components/schemas/LongText' }
        category: { $ref: '#/components/schemas/ItemCategory' }
        position: { type: integer }
        isMustHave: { type: boolean }
        acceptsSecondHand: { type: boolean }
        isGroupGift: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        status: { $ref: '#/components/schemas/ItemStatus' }
        quantityGiven: { type: integer }
        amountPledged: { type: integer }
        claims: { type: array, items: { $ref: '#/components/schemas/Claim' } }
    ItemCreate:
      type: object
      additionalProperties: false
      description: |
        `photoId` names an uploaded photo. Without one, `photo` becomes the server's copy of `imageUrl` once a job
        has made it. `currency` defaults to that of the registry's newest item, else EUR.
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ItemName' }
        sourceUrl: { $ref: '#/components/schemas/Url' }
        imageUrl: { $ref: '#/components/schemas/Url' }
        photoId: { $ref: '#/components/schemas/OptionalId' }
        price: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        suggestedBudget: { $ref: '#/components/schemas/Amount' }
        quantityWanted: { $ref: '#/components/schemas/Quantity' }
        note: { $ref: '#/components/schemas/LongText' }
        category: { $ref: '#/components/schemas/ItemCategory' }
        isMustHave: { type: boolean }
        acceptsSecondHand: { type: boolean }
        isGroupGift: { type: boolean }
    ItemUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ItemName' }
        sourceUrl: { $ref: '#/components/schemas/Url' }
        imageUrl: { $ref: '#/components/schemas/Url' }
        photoId: { $ref: '#/components/schemas/OptionalId' }
        price: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        suggestedBudget: { $ref: '#/components/schemas/Amount' }
        quantityWanted: { $ref: '#/components/schemas/Quantity' }
        note: { $ref: '#/components/schemas/LongText' }
        category: { $ref: '#/components/schemas/ItemCategory' }
        isMustHave: { type: boolean }
        acceptsSecondHand: { type: boolean }
        isGroupGift: { type: boolean }
        editedAt: { $ref: '#/components/schemas/EditedAt' }
    ItemOrder:
      type: object
      additionalProperties: false
      required: [itemIds]
      properties:
        itemIds: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Id' } }
        editedAt: { $ref: '#/components/schemas/EditedAt' }

    Claim:
      type: object
      description: An active claim, as an owner sees it.
      required:
        [
          id,
          itemId,
          registryId,
          source,
          guestId,
          giverName,
          message,
          contact,
          quantity,
          amount,
          isReceived,
          isThanked,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        registryId: { $ref: '#/components/schemas/Id' }
        source: { type: string, enum: [guest, recorded, owned] }
        guestId:
          type: string
          nullable: true
          description: Equal for the claims of one guest token in one registry. Null unless `source` is `guest`.
        giverName: { type: string, nullable: true, description: Null when `source` is `owned`. }
        message: { $ref: '#/components/schemas/LongText' }
        contact: { $ref: '#/components/schemas/Contact' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        amount: { $ref: '#/components/schemas/Amount' }
        isReceived: { type: boolean }
        isThanked: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ClaimCreate:
      type: object
      additionalProperties: false
      description: '`amount` is required for a group gift, and refused for any other item.'
      required: [slug, itemId, giverName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        slug: { type: string, maxLength: 100 }
        itemId: { $ref: '#/components/schemas/Id' }
        giverName: { $ref: '#/components/schemas/GiverName' }
        message: { $ref: '#/components/schemas/LongText' }
        contact: { $ref: '#/components/schemas/Contact' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        amount: { $ref: '#/components/schemas/PledgeAmount' }
    GuestClaim:
      type: object
      required: [id, itemId, giverName, message, quantity, amount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        giverName: { $ref: '#/components/schemas/GiverName' }
        message: { $ref: '#/components/schemas/LongText' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        amount: { $ref: '#/components/schemas/Amount' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    GiftRecord:
      type: object
      additionalProperties: false
      description: Without `giverName` the item is recorded as already owned. `amount` is required for a group gift.
      properties:
        id: { $ref: '#/components/schemas/Id' }
        giverName: { $ref: '#/components/schemas/GiverName' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        amount: { $ref: '#/components/schemas/PledgeAmount' }
    ClaimUpdate:
      type: object
      additionalProperties: false
      properties:
        isReceived: { type: boolean }
        isThanked: { type: boolean }
        editedAt: { $ref: '#/components/schemas/EditedAt' }

    ChecklistEntry:
      type: object
      required: [id, category, label, labels, done, isDefault, templateKey, linkedItemId, position]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/ChecklistCategory' }
        label: { type: string, description: For a default entry its text in the user's language. }
        labels:
          type: object
          nullable: true
          description: A default entry's text in each language, so that a language change shows offline. Null once renamed.
          required: [fr, en]
          properties: { fr: { type: string }, en: { type: string } }
        done: { type: boolean }
        isDefault: { type: boolean }
        templateKey: { type: string, nullable: true }
        linkedItemId: { $ref: '#/components/schemas/OptionalId' }
        position: { type: integer }
    ChecklistEntryCreate:
      type: object
      additionalProperties: false
      required: [category, label]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/ChecklistCategory' }
        label: { $ref: '#/components/schemas/ChecklistLabel' }
    ChecklistEntryUpdate:
      type: object
      additionalProperties: false
      properties:
        label: { $ref: '#/components/schemas/ChecklistLabel' }
        done: { type: boolean }
        linkedItemId: { $ref: '#/components/schemas/OptionalId' }
        editedAt: { $ref: '#/components/schemas/EditedAt' }

    ProductInfo:
      type: object
      required: [url, name, imageUrl, price, currency, priceCandidate]
      properties:
        url: { type: string }
        name: { type: string, nullable: true }
        imageUrl: { type: string, nullable: true }
        price: { type: integer, nullable: true, description: Only from product metadata. }
        currency: { type: string, nullable: true }
        priceCandidate:
          type: object
          nullable: true
          description: A price found elsewhere on the page, offered as a suggestion.
          required: [price, currency]
          properties:
            price: { type: integer }
            currency: { type: string, nullable: true }

    Stats:
      type: object
      description: '`claimCount`, `valueShares` and `unpricedItemCount` are absent while the owner hides claims.'
      required: [days, totalViews, uniqueVisitors]
      properties:
        days:
          type: array
          description: The last 30 calendar days in the user's time zone, oldest first.
          items:
            type: object
            required: [date, viewCount]
            properties:
              date: { type: string, format: date }
              viewCount: { type: integer }
        totalViews: { type: integer }
        uniqueVisitors: { type: integer }
        claimCount: { type: integer }
        valueShares:
          type: array
          description: One element per currency, largest `totalAmount` first.
          items:
            type: object
            required: [currency, givenAmount, totalAmount]
            properties:
              currency: { type: string }
              givenAmount: { type: integer }
              totalAmount: { type: integer }
        unpricedItemCount: { type: integer }

    PublicRegistry:
      type: object
      required: [version, title, welcome, dueDate, birthDate, items]
      properties:
        version: { type: integer }
        title: { type: string }
        babyName: { type: string, nullable: true, description: Absent unless `showBabyName` is on. }
        welcome: { $ref: '#/components/schemas/LongText' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        birthMessage: { $ref: '#/components/schemas/LongText' }
        birthPhoto: { $ref: '#/components/schemas/Photo' }
        items: { type: array, items: { $ref: '#/components/schemas/PublicItem' } }
    PublicItem:
      type: object
      required: [id, name, price, currency, quantityWanted, quantityGiven, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        sourceUrl: { $ref: '#/components/schemas/Url' }
        photo: { $ref: '#/components/schemas/Photo' }
        price: { $ref: '#/components/schemas/Amount' }
        currency: { type: string }
        suggestedBudget: { $ref: '#/components/schemas/Amount' }
        note: { $ref: '#/components/schemas/LongText' }
        category: { $ref: '#/components/schemas/ItemCategory' }
        isMustHave: { type: boolean }
        acceptsSecondHand: { type: boolean }
        isGroupGift: { type: boolean }
        quantityWanted: { type: integer }
        quantityGiven: { type: integer }
        amountPledged: { type: integer }
        status: { $ref: '#/components/schemas/ItemStatus' }
        giverNames:
          type: array
          description: Absent unless `showGiverNames` is on.
          items: { type: string }
