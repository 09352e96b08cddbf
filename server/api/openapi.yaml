openapi: 3.0.3
info:
  title: Chalkline API
  version: 1.0.0
  description: >-
    The contract between the Chalkline app and its server. JSON is camelCase,
    ids are UUIDs, instants are RFC 3339, and a date is YYYY-MM-DD with no time
    zone. An optional field is omitted, never null. A request body is at most
    1 MB. Every error is an ApiError, and ErrorCode lists the status codes.

security:
  - bearerAuth: []

paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and mail a confirmation code
      description: >-
        409 `email_taken` when the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: Signed in
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'

  /auth/login:
    post:
      operationId: logIn
      summary: Sign in with a password
      description: >-
        401 `invalid_credentials` for an unknown address or a wrong password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        '200':
          description: Signed in
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'

  /auth/magic:
    post:
      operationId: requestSignInCode
      summary: Mail a 6-digit code and a sign-in link
      description: >-
        The response is the same whether or not the account exists. The code and
        the link last 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
      responses:
        '202':
          description: The mail is queued
        default:
          $ref: '#/components/responses/Error'

  /auth/verify:
    post:
      operationId: verifyEmail
      summary: Sign in or confirm an address with a mailed code or link
      description: >-
        Creates the account if it is new. Without the account's own bearer
        token, verifying an unconfirmed address clears its password and ends its
        other sign-ins. 400 `invalid_code` for a wrong, used or expired code or
        token.
      security:
        - {}
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
      responses:
        '200':
          description: Signed in
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the refresh token
      description: >-
        Repeating a refresh returns the same successor. An older token ends the
        sign-in with 401 `invalid_refresh_token`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
      responses:
        '200':
          description: New tokens
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
        default:
          $ref: '#/components/responses/Error'

  /auth/logout:
    post:
      operationId: logOut
      summary: End this sign-in
      responses:
        '204':
          description: Both tokens have stopped working
        default:
          $ref: '#/components/responses/Error'

  /account:
    get:
      operationId: getAccount
      summary: Read the signed-in user
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateAccount
      summary: Change the display name or the default sport
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountUpdate'
      responses:
        '200':
          description: The updated user
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAccount
      summary: Delete the person's data and leave the clubs' content
      description: >-
        409 `sole_admin` lists in `clubs` each club whose only admin is this
        user.
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Error'

  /account/password:
    put:
      operationId: changePassword
      summary: Set a password and end all other sign-ins
      description: >-
        `currentPassword` may be omitted when the account has no password, or
        within 15 minutes of signing in with a mailed code or link. Otherwise a
        missing or wrong one gives 422 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        '204':
          description: Changed
        default:
          $ref: '#/components/responses/Error'

  /account/confirmation:
    post:
      operationId: resendConfirmationCode
      summary: Mail a new code that confirms the address
      responses:
        '202':
          description: The mail is queued, unless the address is already confirmed
        default:
          $ref: '#/components/responses/Error'

  /clubs:
    post:
      operationId: createClub
      summary: Create a club and start its 30-day trial
      description: >-
        Repeating the request returns the same club. 409 `club_limit_reached`
        past 10 owned clubs.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubCreation'
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: renameClub
      summary: Rename a club (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubUpdate'
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteClub
      summary: Delete a club with its documents and files (admin)
      responses:
        '204':
          description: Deleted
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}/crest:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCrest
      summary: Download the crest (any member)
      description: >-
        404 `not_found` when the club has no crest.
      responses:
        '200':
          description: The crest
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Crest'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: uploadCrest
      summary: Replace the crest (admin)
      description: >-
        A PNG or JPEG file of at most 2 MB and 4096 pixels a side. 413
        `payload_too_large` for a larger file, 422 `invalid_image` for any other
        content.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrestUpload'
      responses:
        '200':
          description: The club, with a new crestVersion
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteCrest
      summary: Remove the crest (admin)
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}/exports:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: requestExport
      summary: Start an export of the club's documents as one JSON file (admin)
      responses:
        '202':
          description: The export; poll it until it is ready or failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubExport'
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}/exports/{exportId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/ExportId'
    get:
      operationId: getExport
      summary: Read the status of an export (admin)
      description: >-
        An export is kept for 24 hours. Each read gives a new link that lasts 15
        minutes.
      responses:
        '200':
          description: The export
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubExport'
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}/invites:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createInvite
      summary: Invite an address to the staff (admin)
      description: >-
        409 `membership_exists` for a member or a pending invite, 409
        `staff_limit_reached` past 200 staff, and 402 `subscription_expired`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCreation'
      responses:
        '200':
          description: The membership, with status invited
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Error'

  /clubs/{id}/subscription:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: submitReceipt
      summary: Record a purchase from its store receipt (admin)
      description: >-
        422 `invalid_receipt` when the verifier rejects it, 409 `receipt_in_use`
        when it serves another club, and 409 `purchase_unavailable` when the
        server has no store adapter.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptSubmission'
      responses:
        '200':
          description: The club
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
        default:
          $ref: '#/components/responses/Error'

  /invites/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getInvite
      summary: Describe an invite without consuming it
      description: >-
        410 `invite_expired` for an expired, used, cancelled or unknown token.
      security: []
      responses:
        '200':
          description: The invite
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteSummary'
        default:
          $ref: '#/components/responses/Error'

  /invites/{token}/accept:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: acceptInvite
      summary: Join a club, which also confirms the address
      description: >-
        410 `invite_expired` for an expired, used, cancelled or unknown token,
        and 403 `invite_email_mismatch` for an account with another address.
      responses:
        '200':
          description: The membership, with status active
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Error'

  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: changeRole
      summary: Change a role or transfer admin (admin)
      description: >-
        The role admin makes an active member an admin and the club's owner; the
        caller stays an admin until they change their own role or leave. 409
        `sole_admin` when the club would have no admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipUpdate'
      responses:
        '200':
          description: The membership
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeMembership
      summary: Revoke a member or cancel an invite (admin), or leave (anyone)
      description: >-
        409 `sole_admin` when the club would have no admin.
      responses:
        '204':
          description: Removed
        default:
          $ref: '#/components/responses/Error'

  /memberships/{id}/resend:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resendInvite
      summary: Mail a pending invite again, for another 14 days (admin)
      description: >-
        The earlier link stops working. 409 `membership_exists` once the invite
        is accepted.
      responses:
        '200':
          description: The membership
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Error'

  /docs/{type}/{id}:
    put:
      operationId: putDocument
      summary: Write a whole document (admin or editor)
      description: >-
        `version` is the version that the edit started from, 0 for a new
        document. When it differs from the stored version, the later `updatedAt`
        wins and the loser becomes a conflict copy. Errors: 402
        `subscription_expired`, 403 `membership_revoked` or `role_forbidden`,
        409 `document_identity_mismatch`, `document_limit_reached` or
        `idempotency_key_reused`, 413 and 422.
      parameters:
        - name: type
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/DocumentType'
        - $ref: '#/components/parameters/Id'
        - name: Idempotency-Key
          in: header
          description: A retry with the same key returns the recorded outcome.
          schema: { type: string, pattern: '^[!-~]+$', maxLength: 128 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubDocument'
      responses:
        '200':
          description: The outcome
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
        default:
          $ref: '#/components/responses/Error'

  /sync:
    get:
      operationId: pullChanges
      summary: Read the next page of changes
      description: >-
        A page is read from one snapshot and ends at 500 documents or 2 MB.
        `clubs` and `memberships` are always complete.
      parameters:
        - name: since
          in: query
          description: >-
            The previous page's cursor, or an RFC 3339 instant. Omit it to read
            everything.
          allowEmptyValue: true
          schema: { type: string, maxLength: 16000 }
      responses:
        '200':
          description: A page
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
        default:
          $ref: '#/components/responses/Error'

  /ws:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that announces changes
      description: >-
        The client sends a LiveAuthentication as its first message, within 10
        seconds. The server then sends LiveMessage values and pings every 30
        seconds. It closes with code 4401 when the token is rejected or the
        sign-in ends.
      security: []
      responses:
        '101':
          description: Switching protocols
        default:
          $ref: '#/components/responses/Error'

  /support:
    post:
      operationId: sendSupportMessage
      summary: Store a message and mail it to the support address
      description: >-
        Repeating an id stores and mails nothing more.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportMessageCreation'
      responses:
        '200':
          description: The stored message
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessage'
        default:
          $ref: '#/components/responses/Error'

  /capabilities:
    get:
      operationId: getCapabilities
      summary: Report what this deployment offers
      security: []
      responses:
        '200':
          description: The capabilities
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capabilities'
        default:
          $ref: '#/components/responses/Error'

  /open/sign-in/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: openSignInLink
      summary: A page that opens the app and consumes nothing
      security: []
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /open/invite/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: openInviteLink
      summary: A page that opens the app and consumes nothing
      security: []
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /open/exercise/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: openExerciseLink
      summary: A page that opens the app and shows no content
      security: []
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /open/session/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: openSessionLink
      summary: A page that opens the app and shows no content
      security: []
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /open/match/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: openMatchLink
      summary: A page that opens the app and shows no content
      security: []
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /healthz:
    get:
      operationId: checkLiveness
      summary: Report that the process is serving
      security: []
      responses:
        '200':
          description: Alive
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'

  /readyz:
    get:
      operationId: checkReadiness
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200':
          description: Ready
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    ExportId:
      name: exportId
      in: path
      required: true
      schema: { type: string, format: uuid }
    Token:
      name: token
      in: path
      required: true
      schema: { type: string, maxLength: 128 }

  responses:
    Error:
      description: An error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_code # 400
        - unauthorized # 401
        - invalid_credentials # 401
        - invalid_refresh_token # 401
        - subscription_expired # 402
        - membership_revoked # 403; also for a non-member or a deleted club
        - role_forbidden # 403
        - invite_email_mismatch # 403
        - not_found # 404
        - email_taken # 409
        - club_id_taken # 409
        - membership_exists # 409
        - sole_admin # 409
        - document_identity_mismatch # 409
        - idempotency_key_reused # 409
        - document_limit_reached # 409
        - staff_limit_reached # 409
        - club_limit_reached # 409
        - receipt_in_use # 409
        - purchase_unavailable # 409
        - invite_expired # 410
        - payload_too_large # 413
        - validation_failed # 422
        - wrong_password # 422
        - invalid_receipt # 422
        - invalid_image # 422
        - rate_limited # 429, with a Retry-After header
        - internal_error # 500
        - service_unavailable # 503

    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message: { type: string, maxLength: 500 }
        fields:
          description: >-
            The reason for each invalid field, by dotted path such as
            `frames.0.durationMs`.
          type: object
          additionalProperties: { type: string, maxLength: 500 }
        clubs:
          description: With `sole_admin`, the clubs concerned.
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/ClubReference'

    ClubReference:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 80 }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Capabilities:
      type: object
      required: [isPurchaseAvailable]
      properties:
        isPurchaseAvailable:
          description: Whether the server can verify store receipts.
          type: boolean

    Sport:
      type: string
      enum: [football, futsal, basketball, handball, hockey]

    Role:
      type: string
      enum: [admin, editor, viewer]

    MembershipStatus:
      type: string
      enum: [invited, active, revoked]

    SubscriptionStatus:
      description: >-
        The status by the server's clock when the response was written.
      type: string
      enum: [trial, active, expired, canceled]

    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          defaultSport,
          isEmailConfirmed,
          hasPassword,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        displayName:
          description: Empty before onboarding.
          type: string
          maxLength: 80
        defaultSport:
          $ref: '#/components/schemas/Sport'
        isEmailConfirmed: { type: boolean }
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }

    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          description: Trimmed and lower-cased by the server.
          type: string
          minLength: 1
          maxLength: 320
        password:
          description: 8 characters to 72 bytes.
          type: string
          minLength: 8
          maxLength: 72

    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email:
          description: Trimmed and lower-cased by the server.
          type: string
          minLength: 1
          maxLength: 320

    VerifyRequest:
      description: Either email and code, or token.
      type: object
      additionalProperties: false
      properties:
        email:
          description: Trimmed and lower-cased by the server.
          type: string
          minLength: 1
          maxLength: 320
        code: { type: string, pattern: '^[0-9]{6}$', maxLength: 6 }
        token: { type: string, minLength: 1, maxLength: 128 }

    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2000 }

    AuthResponse:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string, maxLength: 2000 }
        refreshToken: { type: string, maxLength: 2000 }
        user:
          $ref: '#/components/schemas/User'
        passwordCleared:
          description: >-
            True when this verification cleared the password, so the app asks
            for a new one.
          type: boolean

    AccountUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        defaultSport:
          $ref: '#/components/schemas/Sport'

    PasswordChange:
      type: object
      additionalProperties: false
      required: [newPassword]
      properties:
        currentPassword: { type: string, maxLength: 72 }
        newPassword:
          description: 8 characters to 72 bytes.
          type: string
          minLength: 8
          maxLength: 72

    Club:
      type: object
      required: [id, name, ownerId, trialEndsAt, subscriptionStatus]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 80 }
        ownerId: { type: string, format: uuid }
        trialEndsAt: { type: string, format: date-time }
        subscriptionStatus:
          $ref: '#/components/schemas/SubscriptionStatus'
        subscriptionExpiresAt: { type: string, format: date-time }
        crestVersion:
          description: Changes with each upload; absent without a crest.
          type: string
          maxLength: 64

    ClubCreation:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }

    ClubUpdate:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }

    CrestUpload:
      type: object
      additionalProperties: false
      required: [imageBase64]
      properties:
        imageBase64:
          description: The file in standard base64, without a data URI prefix.
          type: string
          minLength: 1
          maxLength: 3145728

    Crest:
      type: object
      required: [crestVersion, contentType, imageBase64]
      properties:
        crestVersion: { type: string, maxLength: 64 }
        contentType: { type: string, enum: [image/png, image/jpeg] }
        imageBase64:
          description: The file in standard base64, without a data URI prefix.
          type: string
          minLength: 1
          maxLength: 3145728

    ClubExport:
      type: object
      required: [id, clubId, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        status: { type: string, enum: [pending, ready, failed] }
        createdAt: { type: string, format: date-time }
        downloadUrl:
          description: Present when the status is ready.
          type: string
          maxLength: 4000
        downloadUrlExpiresAt: { type: string, format: date-time }

    ReceiptSubmission:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 100000 }

    Membership:
      type: object
      required: [id, clubId, role, status, invitedEmail]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        userId:
          description: Absent while the invite is pending.
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        invitedEmail:
          description: The member's address, also for the club's founder.
          type: string
          maxLength: 254
        displayName: { type: string, maxLength: 80 }
        inviteExpiresAt: { type: string, format: date-time }

    InviteCreation:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email:
          description: Trimmed and lower-cased by the server.
          type: string
          minLength: 1
          maxLength: 320
        role: { type: string, enum: [editor, viewer] }

    InviteSummary:
      type: object
      required: [clubId, clubName, inviterName, invitedEmail, role, expiresAt]
      properties:
        clubId: { type: string, format: uuid }
        clubName: { type: string, maxLength: 80 }
        inviterName: { type: string, maxLength: 80 }
        invitedEmail: { type: string, maxLength: 254 }
        role:
          $ref: '#/components/schemas/Role'
        expiresAt: { type: string, format: date-time }

    MembershipUpdate:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role:
          $ref: '#/components/schemas/Role'

    SupportMessageCreation:
      type: object
      additionalProperties: false
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 5000 }

    SupportMessage:
      type: object
      required: [id, userId, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        body: { type: string, maxLength: 5000 }
        createdAt: { type: string, format: date-time }

    LiveAuthentication:
      type: object
      additionalProperties: false
      required: [accessToken]
      properties:
        accessToken: { type: string, maxLength: 2000 }

    LiveMessage:
      type: object
      properties:
        ready:
          description: >-
            Sent once the socket is subscribed, and again when announcements may
            have been missed. Pull on it.
          type: boolean
        clubId:
          description: The club that changed. Pull on it.
          type: string
          format: uuid

    WriteResult:
      type: object
      required: [outcome, document]
      properties:
        outcome:
          description: >-
            `superseded` when the stored document won and differs from the
            write.
          type: string
          enum: [stored, superseded]
        document:
          $ref: '#/components/schemas/ClubDocument'
        conflictCopy:
          $ref: '#/components/schemas/ClubDocument'

    SyncPage:
      type: object
      required:
        [cursor, hasMore, serverTime, user, clubs, memberships, documents]
      properties:
        cursor:
          description: Opaque. Pass it back as `since`.
          type: string
          maxLength: 16000
        hasMore: { type: boolean }
        remainingCount:
          description: With hasMore, the number of documents after this page.
          type: integer
        serverTime: { type: string, format: date-time }
        user:
          $ref: '#/components/schemas/User'
        clubs:
          description: Every club of which the user is an active member.
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/Club'
        memberships:
          description: The active members and pending invites of those clubs.
          type: array
          maxItems: 40000
          items:
            $ref: '#/components/schemas/Membership'
        documents:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/ClubDocument'

    DocumentType:
      type: string
      enum: [exercise, session, matchSetup, event, note, team]

    ClubDocument:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/Exercise'
        - $ref: '#/components/schemas/TrainingSession'
        - $ref: '#/components/schemas/MatchSetup'
        - $ref: '#/components/schemas/CalendarEvent'
        - $ref: '#/components/schemas/Note'
        - $ref: '#/components/schemas/Team'
      discriminator:
        propertyName: documentType
        mapping:
          exercise: '#/components/schemas/Exercise'
          session: '#/components/schemas/TrainingSession'
          matchSetup: '#/components/schemas/MatchSetup'
          event: '#/components/schemas/CalendarEvent'
          note: '#/components/schemas/Note'
          team: '#/components/schemas/Team'

    Version:
      description: >-
        The change timestamp in microseconds. In a request, the version that
        the edit started from, 0 for a new document.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991

    LocalId:
      description: Unique within its list in one document.
      type: string
      minLength: 1
      maxLength: 64

    Coordinate:
      description: A fraction of the full surface and its margin.
      type: number
      minimum: 0
      maximum: 1

    Surface:
      type: object
      additionalProperties: false
      properties:
        variant:
          description: For hockey.
          type: string
          enum: [field, rink, ice]
        view: { type: string, enum: [full, half, grid] }
        lengthMeters: { type: number, minimum: 5, maximum: 120 }
        widthMeters: { type: number, minimum: 5, maximum: 120 }

    BoardItemType:
      type: string
      enum:
        [
          playerA,
          playerB,
          goalkeeper,
          neutral,
          ball,
          cone,
          goal,
          miniGoal,
          pole,
          mannequin,
          ladder,
          hurdle,
          zone,
          text,
          line,
        ]

    LineStyle:
      type: string
      enum: [pass, run, dribble, shot, screen, handOff]

    ItemColor:
      type: string
      enum: [blue, red, yellow, orange, green, purple, white, black]

    BoardItem:
      description: >-
        An item keeps its id across frames. x runs along the length and y
        across. A line or a zone spans (x, y) to (x2, y2).
      type: object
      additionalProperties: false
      required: [id, type, x, 'y', label]
      properties:
        id:
          $ref: '#/components/schemas/LocalId'
        type:
          $ref: '#/components/schemas/BoardItemType'
        x:
          $ref: '#/components/schemas/Coordinate'
        'y':
          $ref: '#/components/schemas/Coordinate'
        label: { type: string, maxLength: 80 }
        lineStyle:
          $ref: '#/components/schemas/LineStyle'
        x2:
          $ref: '#/components/schemas/Coordinate'
        y2:
          $ref: '#/components/schemas/Coordinate'
        controlX:
          $ref: '#/components/schemas/Coordinate'
        controlY:
          $ref: '#/components/schemas/Coordinate'
        color:
          $ref: '#/components/schemas/ItemColor'
        rotationDegrees: { type: number, minimum: 0, maximum: 360 }
        isKeyframed:
          description: True where the coach positioned it in this frame.
          type: boolean
        sourceItemId:
          $ref: '#/components/schemas/LocalId'
        targetItemId:
          $ref: '#/components/schemas/LocalId'
        carrierItemId:
          $ref: '#/components/schemas/LocalId'
        playerName: { type: string, maxLength: 80 }

    Frame:
      type: object
      additionalProperties: false
      required: [index, durationMs, items]
      properties:
        index: { type: integer, minimum: 0, maximum: 29 }
        durationMs: { type: integer, minimum: 200, maximum: 5000 }
        items:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/BoardItem'
        note: { type: string, maxLength: 280 }

    Exercise:
      type: object
      additionalProperties: false
      required:
        [
          id,
          documentType,
          clubId,
          version,
          updatedAt,
          deleted,
          sport,
          kind,
          title,
          description,
          objectives,
          durationMin,
          playerCount,
          tags,
          series,
          reps,
          workSec,
          restSec,
          frames,
        ]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [exercise] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        kind: { type: string, enum: [exercise, setPiece] }
        title: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 2000 }
        objectives:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 200 }
        durationMin:
          description: >-
            The manual value when there is one, else the computed one.
          type: integer
          minimum: 0
          maximum: 120000
        manualDurationMin: { type: integer, minimum: 1, maximum: 600 }
        intensity: { type: integer, minimum: 1, maximum: 10 }
        playerCount: { type: integer, minimum: 0, maximum: 99 }
        tags:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 30 }
        series: { type: integer, minimum: 1, maximum: 20 }
        reps: { type: integer, minimum: 1, maximum: 50 }
        workSec: { type: integer, minimum: 0, maximum: 3600 }
        restSec: { type: integer, minimum: 0, maximum: 3600 }
        surface:
          $ref: '#/components/schemas/Surface'
        frames:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/Frame'

    SessionEntry:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id:
          $ref: '#/components/schemas/LocalId'
        exerciseId: { type: string, format: uuid }
        title: { type: string, maxLength: 80 }
        durationMin: { type: integer, minimum: 0, maximum: 600 }
        note: { type: string, maxLength: 500 }

    TrainingSession:
      type: object
      additionalProperties: false
      required:
        [
          id,
          documentType,
          clubId,
          version,
          updatedAt,
          deleted,
          sport,
          title,
          date,
          team,
          exerciseIds,
          notes,
        ]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [session] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        title: { type: string, minLength: 1, maxLength: 80 }
        date: { type: string, format: date }
        team: { type: string, maxLength: 80 }
        teamId: { type: string, format: uuid }
        exerciseIds:
          description: Derived from entries on save.
          type: array
          maxItems: 50
          items: { type: string, format: uuid }
        entries:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/SessionEntry'
        notes: { type: string, maxLength: 5000 }

    MatchSetup:
      type: object
      additionalProperties: false
      required:
        [
          id,
          documentType,
          clubId,
          version,
          updatedAt,
          deleted,
          sport,
          opponent,
          date,
          formationFrame,
          starters,
          subs,
          notes,
        ]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [matchSetup] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        opponent: { type: string, minLength: 1, maxLength: 80 }
        date: { type: string, format: date }
        team: { type: string, maxLength: 80 }
        teamId: { type: string, format: uuid }
        teamSize: { type: integer, minimum: 1, maximum: 11 }
        formationName: { type: string, maxLength: 80 }
        surface:
          $ref: '#/components/schemas/Surface'
        formationFrame:
          $ref: '#/components/schemas/Frame'
        starters:
          type: array
          maxItems: 30
          items: { type: string, maxLength: 80 }
        subs:
          type: array
          maxItems: 40
          items: { type: string, maxLength: 80 }
        playerIdsByName:
          type: object
          maxProperties: 130
          additionalProperties:
            $ref: '#/components/schemas/LocalId'
        unavailablePlayerIds:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/LocalId'
        setPieceIds:
          type: array
          maxItems: 20
          items: { type: string, format: uuid }
        notes: { type: string, maxLength: 5000 }

    CalendarEvent:
      type: object
      additionalProperties: false
      required:
        [
          id,
          documentType,
          clubId,
          version,
          updatedAt,
          deleted,
          type,
          title,
          start,
          end,
          location,
        ]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [event] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        type: { type: string, enum: [training, game, meeting] }
        title: { type: string, minLength: 1, maxLength: 80 }
        start: { type: string, format: date-time }
        end:
          description: After start.
          type: string
          format: date-time
        location: { type: string, maxLength: 120 }
        notes: { type: string, maxLength: 5000 }
        team: { type: string, maxLength: 80 }
        sessionId: { type: string, format: uuid }
        matchSetupId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        recurrenceId: { type: string, format: uuid }

    ChecklistItem:
      type: object
      additionalProperties: false
      required: [id, text, isChecked]
      properties:
        id:
          $ref: '#/components/schemas/LocalId'
        text: { type: string, maxLength: 200 }
        isChecked: { type: boolean }

    Note:
      type: object
      additionalProperties: false
      required:
        [id, documentType, clubId, version, updatedAt, deleted, title, body]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [note] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        title: { type: string, maxLength: 80 }
        body: { type: string, maxLength: 20000 }
        color: { type: string, enum: [yellow, green, blue, pink, purple, gray] }
        isPinned: { type: boolean }
        checklist:
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/ChecklistItem'
        sport:
          $ref: '#/components/schemas/Sport'
        surface:
          $ref: '#/components/schemas/Surface'
        sketchFrame:
          $ref: '#/components/schemas/Frame'

    Player:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id:
          $ref: '#/components/schemas/LocalId'
        name: { type: string, minLength: 1, maxLength: 80 }
        number: { type: integer, minimum: 0, maximum: 999 }
        position: { type: string, maxLength: 30 }

    Team:
      type: object
      additionalProperties: false
      required:
        [
          id,
          documentType,
          clubId,
          version,
          updatedAt,
          deleted,
          name,
          sport,
          size,
          players,
        ]
      properties:
        id: { type: string, format: uuid }
        documentType: { type: string, enum: [team] }
        clubId: { type: string, format: uuid }
        version:
          $ref: '#/components/schemas/Version'
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        authorId:
          description: Set by the server.
          type: string
          format: uuid
        conflictSourceId:
          description: >-
            Set by the server on a conflict copy. A write that omits it turns
            the copy into an ordinary document.
          type: string
          format: uuid
        name: { type: string, minLength: 1, maxLength: 80 }
        sport:
          $ref: '#/components/schemas/Sport'
        size: { type: integer, minimum: 1, maximum: 11 }
        players:
          type: array
          maxItems: 60
          items:
            $ref: '#/components/schemas/Player'
