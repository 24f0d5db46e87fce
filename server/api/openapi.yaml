openapi: 3.0.3
info:
  title: Parwell API
  version: 1.0.0
  description: |
    Inventory and purchasing for businesses that hold stock in several places.

    Every authenticated write accepts an `Idempotency-Key` header of up to 128 characters.
    Repeating a successful request with its key returns the first response and changes nothing.
    Money is a decimal string. Lists are paginated with `cursor` and `limit`.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create a user and a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201': { $ref: '#/components/responses/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Create a session. Repeated failures give 429.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out-everywhere:
    post:
      operationId: signOutEverywhere
      summary: Revoke every session of the user, including this one.
      responses:
        '204': { description: The sessions are revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code, which replaces any earlier one.
      description: |
        The response is the same whether or not the address has an account.
        The code has 8 characters, lasts 1 hour and allows 5 tries. More than 5 requests in an hour give 429.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestPasswordResetInput' } } }
      responses:
        '202': { description: The request is accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password with a reset code, and revoke every session.
      description: |
        A wrong, used or expired code gives 422 `invalid_reset_code` on the field `code`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetPasswordInput' } } }
      responses:
        '204': { description: The password is set. Sign in with it. }
        default: { $ref: '#/components/responses/Error' }
  /auth/leave-organization:
    post:
      operationId: leaveOrganization
      summary: End a deactivated membership and create a session without an organization.
      description: |
        This is for a user whose sign-in gives 401 `member_deactivated`. Afterwards they can accept an invitation,
        create an organization or delete their account, and an admin can no longer reactivate them.
        An active member gets 409 `member_active`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user with their membership, if any.
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Change the user's name.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProfileInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password and revoke every other session.
      description: |
        A wrong password gives 422 `incorrect_password` on the field `currentPassword`. Repeated failures give 429.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordInput' } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/delete:
    post:
      operationId: deleteAccount
      summary: Delete the user. The activity log keeps their entries and name.
      description: |
        A wrong password gives 422 `incorrect_password` on the field `password`. Repeated failures give 429.
        An owner gets 409 `owner_has_members` while another member is active. Otherwise their organization closes for good.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteAccountInput' } } }
      responses:
        '204': { description: The user and their sessions are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /organization:
    patch:
      operationId: updateOrganization
      summary: Change the organization's name or time zone.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateOrganizationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Organization' }
        default: { $ref: '#/components/responses/Error' }
  /organizations:
    post:
      operationId: createOrganization
      summary: Create an organization and its first location, owned by the signed-in user.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateOrganizationInput' } } }
      responses:
        '201': { $ref: '#/components/responses/Organization' }
        default: { $ref: '#/components/responses/Error' }

  /members:
    get:
      operationId: listMembers
      summary: List active and deactivated members by name. A manager sees the owner and those who share a location.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMemberPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getMember
      summary: Get a member.
      responses:
        '200': { $ref: '#/components/responses/TeamMember' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMember
      summary: Change a member's grants, or deactivate or reactivate them. Omitted fields stay as they are.
      description: |
        When `screens` no longer holds the home screen, home becomes `dashboard` if that is granted.
        Otherwise the result is 422 on the field `homeScreen`.
        A grant that the caller lacks gives 403 `grant_exceeds_own` on its field, and a stale `version` gives 409.
        A deactivated member gets 401 `member_deactivated`, and signs in again once reactivated.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateMemberInput' } } }
      responses:
        '200': { $ref: '#/components/responses/TeamMember' }
        default: { $ref: '#/components/responses/Error' }
  /grant-options:
    get:
      operationId: getGrantOptions
      summary: Get what the calling admin may grant, with the defaults of each role.
      responses:
        '200':
          description: The options.
          content: { application/json: { schema: { $ref: '#/components/schemas/GrantOptions' } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that are neither accepted nor revoked, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of invitations.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitationPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      summary: Invite an email address and mail it a code, which lasts 7 days.
      description: |
        The address of a member gives 409 `email_is_member`, and one with a pending invitation 409 `already_invited`,
        both on the field `email`. Grants are checked as in `updateMember`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateInvitationInput' } } }
      responses:
        '201': { $ref: '#/components/responses/IssuedInvitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Join an organization as the signed-in user to whose address the code was sent.
      description: |
        Refusals on the field `code` are 422 `invalid_invitation_code`, `invitation_expired` and `invitation_suspended`.
        A member gets 409 `already_member`. Repeated failures give 429.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptInvitationInput' } } }
      responses:
        '200':
          description: The new member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/resend:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: resendInvitation
      summary: Mail a new code, which replaces the old one. The caller becomes the inviter.
      responses:
        '200': { $ref: '#/components/responses/IssuedInvitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/revoke:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: revokeInvitation
      summary: Revoke an invitation, so that its code stops working.
      responses:
        '200':
          description: The invitation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        default: { $ref: '#/components/responses/Error' }

  /locations:
    get:
      operationId: listLocations
      summary: List locations by name.
      parameters:
        - $ref: '#/components/parameters/IncludeArchived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of locations.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLocation
      summary: Add a location.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateLocationInput' } } }
      responses:
        '201': { $ref: '#/components/responses/Location' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: updateLocation
      summary: Replace a location's name, type and address.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Location' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{id}/archived:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: setLocationArchived
      summary: Archive or restore a location. One with stock or open documents, or the last active one, gives 409.
      requestBody: { $ref: '#/components/requestBodies/Archived' }
      responses:
        '200': { $ref: '#/components/responses/Location' }
        default: { $ref: '#/components/responses/Error' }

  /categories:
    get:
      operationId: listCategories
      summary: List categories by name.
      parameters:
        - $ref: '#/components/parameters/IncludeArchived'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of categories.
          content: { application/json: { schema: { $ref: '#/components/schemas/CategoryPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCategory
      summary: Add a category.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CategoryInput' } } }
      responses:
        '201': { $ref: '#/components/responses/Category' }
        default: { $ref: '#/components/responses/Error' }
  /categories/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: updateCategory
      summary: Replace a category's name and icon.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CategoryInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Category' }
        default: { $ref: '#/components/responses/Error' }
  /categories/{id}/archived:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: setCategoryArchived
      summary: Archive or restore a category. One with active products gives 409.
      requestBody: { $ref: '#/components/requestBodies/Archived' }
      responses:
        '200': { $ref: '#/components/responses/Category' }
        default: { $ref: '#/components/responses/Error' }

  /products:
    get:
      operationId: listProducts
      summary: List products by category and name, with uncategorized products last.
      description: With `search`, each product holds only its matching variants.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/CategoryFilter'
        - { name: archived, in: query, description: List archived products in place of active ones., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of products, without archived variants or stock levels.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Add a product with its variants and their stock levels.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '201': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getProduct
      summary: Get a product with every variant and the member's stock levels.
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProduct
      summary: Replace a product. A variant left out is archived, and an archived one sent again is restored.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/archived:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: setProductArchived
      summary: Archive or restore a product. Its remaining stock stays in inventory until it is used.
      requestBody: { $ref: '#/components/requestBodies/Archived' }
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
  /variants/lookup:
    get:
      operationId: lookUpVariant
      summary: Find the variant with this SKU, ignoring case and outer spaces. An unknown SKU gives 404.
      parameters:
        - { name: sku, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
      responses:
        '200':
          description: The variant.
          content: { application/json: { schema: { $ref: '#/components/schemas/VariantSummary' } } }
        default: { $ref: '#/components/responses/Error' }

  /stock:
    get:
      operationId: listStockLevels
      summary: List stock levels at the member's locations by product name.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/CategoryFilter'
        - { name: lowStock, in: query, description: Only rows at or below a threshold above 0., schema: { type: boolean } }
        - { name: outOfStock, in: query, description: Only low rows with nothing on hand., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of stock levels.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockLevelPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock/summary:
    get:
      operationId: getStockSummary
      summary: Get stock totals, overall and for each of the member's locations.
      parameters: [{ $ref: '#/components/parameters/LocationFilter' }]
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    get:
      operationId: getStockLevel
      summary: Get one stock level.
      responses:
        '200': { $ref: '#/components/responses/StockLevel' }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}/other-locations:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    get:
      operationId: listOtherLocationQuantities
      summary: List the variant's quantity at the member's other locations, or at all others with the Transfers screen.
      responses:
        '200':
          description: Every such location, on one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationQuantityPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}/movements:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    get:
      operationId: listStockMovements
      summary: List a stock level's movements, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of movements.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}/adjust:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    post:
      operationId: adjustStock
      summary: Change the quantity on hand.
      description: A stale `version` gives 409 with the row in `details.current`. A negative result gives 422.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdjustStockInput' } } }
      responses:
        '200': { $ref: '#/components/responses/StockLevel' }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}/threshold:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    put:
      operationId: setStockThreshold
      summary: Set the reorder threshold. 0 turns alerts off.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetStockThresholdInput' } } }
      responses:
        '200': { $ref: '#/components/responses/StockLevel' }
        default: { $ref: '#/components/responses/Error' }
  /movements/{id}/undo:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: undoStockMovement
      summary: Reverse the member's own adjustment, once, within 15 minutes.
      responses:
        '200': { $ref: '#/components/responses/StockLevel' }
        default: { $ref: '#/components/responses/Error' }

  /alerts:
    get:
      operationId: listAlerts
      summary: List low-stock alerts at the member's locations, newest first.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - { name: state, in: query, description: Defaults to `active`., schema: { $ref: '#/components/schemas/AlertState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of alerts.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}/dismiss:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: dismissAlert
      summary: Hide an active alert. The next change that leaves the row low raises a new one.
      responses:
        '200':
          description: The dismissed alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Error' }

  /activity:
    get:
      operationId: listActivity
      summary: List activity entries that the member may see, newest first.
      description: |
        An action that changes many entities, such as an import, appears as one entry.
        Filtering by `entityType` also lists its entry for each changed entity.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - { name: memberId, in: query, schema: { type: string, format: uuid } }
        - { name: entityType, in: query, schema: { $ref: '#/components/schemas/EntityType' } }
        - { name: from, in: query, description: First day in the organization's time zone., schema: { type: string, format: date } }
        - { name: to, in: query, description: Last day in the organization's time zone., schema: { type: string, format: date } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/ActivityEntryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /activity/members:
    get:
      operationId: listActivityMembers
      summary: List the owner and the members who share a location with this member, for the user filter.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of member names.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberNamePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /dashboard:
    get:
      operationId: getDashboard
      summary: Get the figures and recent activity of the member's locations.
      parameters: [{ $ref: '#/components/parameters/LocationFilter' }]
      responses:
        '200':
          description: The dashboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Error' }
  /badges:
    get:
      operationId: getBadges
      summary: Count what needs attention. The count of a screen that is not granted is 0.
      parameters: [{ $ref: '#/components/parameters/LocationFilter' }]
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Badges' } } }
        default: { $ref: '#/components/responses/Error' }

  /imports:
    post:
      operationId: createImport
      summary: Upload a CSV or XLSX file and preview its effect. Changes no stock.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                kind: { $ref: '#/components/schemas/ImportKind' }
                locationId: { type: string, format: uuid }
                vendorId: { type: string, format: uuid }
      responses:
        '201': { $ref: '#/components/responses/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/preview:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: previewImport
      summary: Preview an uploaded file again with corrected options, which are kept for the commit.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200': { $ref: '#/components/responses/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/commit:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: commitImport
      summary: Apply an uploaded file, all or nothing.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200': { $ref: '#/components/responses/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }

  /variants:
    get:
      operationId: listVariants
      summary: List active variants by name, for pickers.
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: variantId, in: query, description: Only this variant., schema: { type: string, format: uuid } }
        - { name: vendorId, in: query, description: Adds this vendor's items and the last price paid. Needs the Vendors or Purchase orders screen., schema: { type: string, format: uuid } }
        - { name: locationId, in: query, description: Adds the quantity there. Another member's location needs the Transfers screen., schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of variants.
          content: { application/json: { schema: { $ref: '#/components/schemas/VariantOptionPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock/{id}/incoming:
    parameters: [{ $ref: '#/components/parameters/StockLevelId' }]
    get:
      operationId: getIncomingStock
      summary: Get the quantity on its way to a stock level.
      responses:
        '200':
          description: The quantities.
          content: { application/json: { schema: { $ref: '#/components/schemas/IncomingStock' } } }
        default: { $ref: '#/components/responses/Error' }

  /vendors:
    get:
      operationId: listVendors
      summary: List vendors by name.
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: archived, in: query, description: List archived vendors in place of active ones., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of vendors.
          content: { application/json: { schema: { $ref: '#/components/schemas/VendorPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVendor
      summary: Add a vendor.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VendorInput' } } }
      responses:
        '201':
          description: The vendor.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vendor' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendors/names:
    get:
      operationId: listVendorNames
      summary: List the names of active vendors, for pickers.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of names.
          content: { application/json: { schema: { $ref: '#/components/schemas/VendorNamePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendors/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getVendor
      summary: Get a vendor.
      responses:
        '200':
          description: The vendor.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vendor' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateVendor
      summary: Replace a vendor's details.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VendorInput' } } }
      responses:
        '200':
          description: The vendor.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vendor' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendors/{id}/archived:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: setVendorArchived
      summary: Archive or restore a vendor. Its open orders can still be completed.
      requestBody: { $ref: '#/components/requestBodies/Archived' }
      responses:
        '200':
          description: The vendor.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vendor' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendors/{id}/orders:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: listVendorOrders
      summary: List the vendor's orders for the member's locations, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendors/{id}/items:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: listVendorCatalog
      summary: List the vendor's items, and the variants whose default vendor it is, by name.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of catalog entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/VendorCatalogPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVendorItem
      summary: Record the vendor's item number, pack size and price for a variant.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VendorItemInput' } } }
      responses:
        '201':
          description: The vendor item.
          content: { application/json: { schema: { $ref: '#/components/schemas/VendorItem' } } }
        default: { $ref: '#/components/responses/Error' }
  /vendor-items/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: updateVendorItem
      summary: Replace a vendor item. Existing orders keep their prices.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VendorItemInput' } } }
      responses:
        '200':
          description: The vendor item.
          content: { application/json: { schema: { $ref: '#/components/schemas/VendorItem' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteVendorItem
      summary: Remove a vendor item.
      responses:
        '204': { description: The item is removed. }
        default: { $ref: '#/components/responses/Error' }

  /po:
    get:
      operationId: listPurchaseOrders
      summary: List orders for the member's locations, newest first.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - { name: status, in: query, description: Any of these., schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/OrderStatus' } } }
        - { name: overdue, in: query, schema: { type: boolean } }
        - { name: search, in: query, description: Part of a reference number or vendor name., schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPurchaseOrder
      summary: Create a draft, which takes the next reference number.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderInput' } } }
      responses:
        '201':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/summary:
    get:
      operationId: getOrderSummary
      summary: Count the open orders of the member's locations.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/draft-lines:
    post:
      operationId: addToDraftOrder
      summary: Add a variant to the member's own draft for a vendor and location, creating the draft if needed.
      description: Without `vendorId`, the product's default vendor or its only vendor is used. Otherwise the code is `vendor_required`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AddToDraftInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getPurchaseOrder
      summary: Get an order.
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePurchaseOrder
      summary: Replace a draft.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrderInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/submit:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: submitPurchaseOrder
      summary: Submit a draft for approval.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/approve:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: approvePurchaseOrder
      summary: Approve a submitted order, as the owner or as a manager who did not create it.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/reject:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: rejectPurchaseOrder
      summary: Reject a submitted order.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RejectInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/send:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: sendPurchaseOrder
      summary: Mark an approved order as sent, and optionally email its PDF to the vendor.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SendOrderInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: cancelPurchaseOrder
      summary: Cancel an order that has not been sent.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/copy:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: copyPurchaseOrder
      summary: Create a draft with the lines of any order, leaving out archived items.
      responses:
        '201':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/expected-date:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: setOrderExpectedDate
      summary: Change when an open order is expected.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpectedDateInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/receive:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: receivePurchaseOrder
      summary: Record one delivery and add it to stock.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiveInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/reconcile:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: reconcilePurchaseOrder
      summary: Flag lines, correct received quantities and close the order.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/ReconcileInput' } } }
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseOrder' } } }
        default: { $ref: '#/components/responses/Error' }
  /po/{id}/pdf-link:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: createOrderPdfLink
      summary: Create a link to the order's PDF that works for five minutes without a bearer token.
      responses:
        '201':
          description: The link.
          content: { application/json: { schema: { $ref: '#/components/schemas/DownloadLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /downloads/{token}:
    parameters: [{ name: token, in: path, required: true, schema: { type: string, maxLength: 2000 } }]
    get:
      operationId: downloadFile
      summary: Get the file of a download link.
      security: []
      responses:
        '200':
          description: The file.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /transfers:
    get:
      operationId: listTransfers
      summary: List transfers that touch the member's locations, newest first.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - { name: status, in: query, description: Any of these., schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/TransferStatus' } } }
        - { name: direction, in: query, description: Relative to `locationId` or to the member's locations., schema: { $ref: '#/components/schemas/TransferDirection' } }
        - { name: search, in: query, description: Part of a reference number., schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of transfers.
          content: { application/json: { schema: { $ref: '#/components/schemas/TransferPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTransfer
      summary: Request a transfer from or to one of the member's locations.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransferInput' } } }
      responses:
        '201':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/send-now:
    post:
      operationId: sendTransferNow
      summary: Request, approve and dispatch a transfer from one of the member's locations, as three logged steps.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransferInput' } } }
      responses:
        '201':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getTransfer
      summary: Get a transfer.
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/approve:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: approveTransfer
      summary: Approve a request, as the owner or a manager of the source.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/reject:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: rejectTransfer
      summary: Reject a request.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RejectInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/dispatch:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: dispatchTransfer
      summary: Take the stock out of the source. A line left out is sent in full.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/DispatchInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/confirm:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: confirmTransfer
      summary: Add the stock to the destination and write off any shortfall. A line left out arrived in full.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/ConfirmInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: cancelTransfer
      summary: Cancel a transfer that has not been dispatched.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionInput' } } }
      responses:
        '200':
          description: The transfer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Transfer' } } }
        default: { $ref: '#/components/responses/Error' }

  /journal:
    get:
      operationId: listJournalEntries
      summary: List journal entries of the member's locations, newest first.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
        - { name: syncStatus, in: query, schema: { $ref: '#/components/schemas/JournalSyncStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalEntryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /journal/summary:
    get:
      operationId: getJournalSummary
      summary: Count the entries that are not synced.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /journal/retry-all:
    post:
      operationId: retryAllJournalEntries
      summary: Retry every failed entry of the member's locations.
      parameters:
        - $ref: '#/components/parameters/LocationFilter'
      responses:
        '200':
          description: The counts after the retry.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /journal/{id}/retry:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    post:
      operationId: retryJournalEntry
      summary: Set a failed entry to pending, with its attempts reset.
      responses:
        '200':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /organization/accounting:
    get:
      operationId: getAccountingConnection
      summary: Get the accounting connection.
      responses:
        '200':
          description: The connection.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountingConnection' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setAccountingConnection
      summary: Set the endpoint and account codes. Journal entries are written from then on.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountingConnectionInput' } } }
      responses:
        '200':
          description: The connection.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountingConnection' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccountingConnection
      summary: Disconnect. No further entries are written, and connecting again issues a new signing secret.
      responses:
        '200':
          description: The connection.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountingConnection' } } }
        default: { $ref: '#/components/responses/Error' }
  /organization/accounting/test:
    post:
      operationId: testAccountingConnection
      summary: Send a signed test event to the stored endpoint.
      responses:
        '200':
          description: What the endpoint answered.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountingTestResult' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ResourceId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    StockLevelId:
      name: id
      in: path
      required: true
      description: '`{locationId}#{variantId}`, with `#` encoded as `%23`.'
      schema: { type: string }
    Cursor: { name: cursor, in: query, description: The previous page's `nextCursor`., schema: { type: string, maxLength: 8000 } }
    Limit: { name: limit, in: query, description: Defaults to 50., schema: { type: integer, minimum: 1, maximum: 200 } }
    Search:
      name: search
      in: query
      description: Words that must all occur in the name or SKU, ignoring case and accents.
      schema: { type: string, maxLength: 200 }
    LocationFilter: { name: locationId, in: query, schema: { type: string, format: uuid } }
    CategoryFilter: { name: categoryId, in: query, schema: { type: string, format: uuid } }
    IncludeArchived: { name: includeArchived, in: query, schema: { type: boolean } }

  requestBodies:
    Archived:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ArchivedInput' } } }

  responses:
    Error:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Health:
      description: The check passed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
    SessionToken:
      description: A new session.
      content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
    Organization:
      description: The organization.
      content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
    TeamMember:
      description: The member.
      content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
    IssuedInvitation:
      description: The invitation with its code, which no other response holds.
      content: { application/json: { schema: { $ref: '#/components/schemas/IssuedInvitation' } } }
    Location:
      description: The location.
      content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
    Category:
      description: The category.
      content: { application/json: { schema: { $ref: '#/components/schemas/Category' } } }
    Product:
      description: The product.
      content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
    StockLevel:
      description: The stock level.
      content: { application/json: { schema: { $ref: '#/components/schemas/StockLevel' } } }
    ImportPreview:
      description: What the file changes, or has changed once committed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }

  schemas:
    # Common
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, example: insufficient_stock }
        message: { type: string, description: Fit to show to the user., example: Only 2 available }
        details:
          type: object
          description: '`fields` maps an input path such as `variants.0.sku` to its message. Other keys depend on `code`.'
          additionalProperties: true
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    # The pattern needs one character that is not white space. Go's \s covers only ASCII, so the rest is listed.
    Name: { type: string, minLength: 1, maxLength: 200, pattern: &notBlank '[^\s\u000B\u0085\u00A0\u1680\u2000-\u202F\u205F\u3000]' }
    Email: { type: string, maxLength: 254, pattern: '^\s*[^@\s]+@[^@\s]+\.[^@\s]+\s*$' }
    NewPassword: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    Note: { type: string, nullable: true, maxLength: 1000 }
    Quantity: { type: integer, minimum: 0, maximum: 1000000000 }
    Amount: { type: string, description: A decimal in the currency's minor unit., example: '204.00' }
    UnitCost: { type: string, pattern: '^\d{1,9}(\.\d{1,4})?$', description: A decimal with up to four places., example: '0.068' }
    ArchivedInput:
      type: object
      required: [archived]
      properties:
        archived: { type: boolean }

    # Accounts
    SignUpInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/Name' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 1000 }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Me:
      type: object
      required: [user, member, organization, allowedActions]
      properties:
        user: { $ref: '#/components/schemas/User' }
        member: { nullable: true, x-go-type: Member, allOf: [{ $ref: '#/components/schemas/Member' }] }
        organization: { nullable: true, x-go-type: Organization, allOf: [{ $ref: '#/components/schemas/Organization' }] }
        allowedActions:
          type: array
          description: The `operationId` of each operation that this user may call.
          items: { type: string }
    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
    Role: { type: string, enum: [owner, manager, staff] }
    Permission: { type: string, enum: [manageUsers] }
    Screen:
      type: string
      enum: [dashboard, alerts, inventory, catalog, transfers, purchase_orders, vendors, reports, activity, journal, users]
    Member:
      type: object
      required: [id, orgId, email, displayName, role, locationIds, screens, homeScreen, permissions, active]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locationIds:
          type: array
          description: Empty for the owner, who has every location.
          items: { type: string, format: uuid }
        screens: { type: array, items: { $ref: '#/components/schemas/Screen' } }
        homeScreen: { $ref: '#/components/schemas/Screen' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        active: { type: boolean }
    Organization:
      type: object
      required: [id, name, currency, currencyDigits, timeZone, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        currency: { type: string }
        currencyDigits: { type: integer, description: Decimal places of the currency's minor unit. }
        timeZone: { type: string }
        createdAt: { type: string, format: date-time }
    CreateOrganizationInput:
      type: object
      required: [name, currency, firstLocation]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency: { type: string, minLength: 3, maxLength: 3, description: An ISO 4217 code. }
        timeZone: { type: string, maxLength: 100, description: An IANA name. Defaults to UTC. }
        firstLocation: { $ref: '#/components/schemas/LocationInput' }
    UpdateOrganizationInput:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { type: string, minLength: 1, maxLength: 100, description: An IANA name. }
    UpdateProfileInput:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
    CurrentPassword: { type: string, minLength: 1, maxLength: 1000 }
    OneTimeCode: { type: string, minLength: 1, maxLength: 100, pattern: *notBlank, description: 'Case, spaces and dashes are ignored.' }
    ChangePasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    DeleteAccountInput:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
    RequestPasswordResetInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordInput:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }

    # Team
    GrantedLocationIds: { type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
    GrantedScreens:
      type: array
      description: '`users` is kept only together with the permission `manageUsers`.'
      minItems: 1
      maxItems: 50
      items: { $ref: '#/components/schemas/Screen' }
    GrantedPermissions:
      type: array
      description: When omitted for a new role, the role's defaults apply.
      maxItems: 50
      items: { $ref: '#/components/schemas/Permission' }
    LocationName:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    TeamMember:
      allOf:
        - $ref: '#/components/schemas/Member'
        - type: object
          required: [locationNames, version, allowedActions]
          properties:
            locationNames: { type: array, description: Names of the active locations among `locationIds`., items: { type: string } }
            version: { type: integer }
            allowedActions: { type: array, description: 'Holds `updateMember` when the caller may edit this member.', items: { type: string } }
    TeamMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    UpdateMemberInput:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        locationIds: { $ref: '#/components/schemas/GrantedLocationIds' }
        screens: { $ref: '#/components/schemas/GrantedScreens' }
        homeScreen: { $ref: '#/components/schemas/Screen' }
        permissions: { $ref: '#/components/schemas/GrantedPermissions' }
        active: { type: boolean }
        version: { type: integer, description: Checked when sent. }
    GrantOptions:
      type: object
      description: A member may also keep a screen or an archived location that they have and that is not listed here.
      required: [roles, locations]
      properties:
        roles: { type: array, description: The first is the default., items: { $ref: '#/components/schemas/RoleOption' } }
        locations: { type: array, description: Active locations by name., items: { $ref: '#/components/schemas/LocationName' } }
    RoleOption:
      type: object
      required: [role, screens, permissions, defaultScreens, defaultHomeScreen, defaultPermissions]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        screens: { type: array, description: What the caller may grant to this role., items: { $ref: '#/components/schemas/ScreenOption' } }
        permissions: { type: array, description: What the caller may grant to this role., items: { $ref: '#/components/schemas/Permission' } }
        defaultScreens: { type: array, items: { $ref: '#/components/schemas/Screen' } }
        defaultHomeScreen: { $ref: '#/components/schemas/Screen' }
        defaultPermissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    ScreenOption:
      type: object
      required: [screen]
      properties:
        screen: { $ref: '#/components/schemas/Screen' }
        requiredPermission: { $ref: '#/components/schemas/Permission' }
    InvitationStatus:
      type: string
      description: '`suspended` means that the inviter may no longer give these grants. A resend makes it, or an expired one, pending again.'
      enum: [pending, expired, suspended, revoked]
    Invitation:
      type: object
      required: [id, email, role, locationIds, locationNames, screens, homeScreen, permissions, status, invitedByName, sentAt, expiresAt, allowedActions]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locationIds: { type: array, items: { type: string, format: uuid } }
        locationNames: { type: array, description: Names of the active locations among `locationIds`., items: { type: string } }
        screens: { type: array, items: { $ref: '#/components/schemas/Screen' } }
        homeScreen: { $ref: '#/components/schemas/Screen' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        invitedByName: { type: string }
        sentAt: { type: string, format: date-time, description: When the current code was issued. }
        expiresAt: { type: string, format: date-time }
        allowedActions: { type: array, description: 'Any of `resendInvitation` and `revokeInvitation`.', items: { type: string } }
    IssuedInvitation:
      allOf:
        - $ref: '#/components/schemas/Invitation'
        - type: object
          required: [code]
          properties:
            code: { type: string, example: 7KQ4-M9XD-2HTB }
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CreateInvitationInput:
      type: object
      required: [email, role, locationIds, screens, homeScreen]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        locationIds: { $ref: '#/components/schemas/GrantedLocationIds' }
        screens: { $ref: '#/components/schemas/GrantedScreens' }
        homeScreen: { $ref: '#/components/schemas/Screen' }
        permissions: { $ref: '#/components/schemas/GrantedPermissions' }
    AcceptInvitationInput:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/OneTimeCode' }

    # Locations
    LocationType: { type: string, enum: [office, clinic, storeroom, other] }
    Address: { type: string, maxLength: 500 }
    Location:
      type: object
      required: [id, name, type, address, archived, isAssigned]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/LocationType' }
        address: { type: string }
        archived: { type: boolean }
        isAssigned: { type: boolean, description: Whether this is one of the member's own locations. }
    LocationInput:
      type: object
      required: [name, type]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/LocationType' }
        address: { $ref: '#/components/schemas/Address' }
    CreateLocationInput:
      type: object
      required: [name, type]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/LocationType' }
        address: { $ref: '#/components/schemas/Address' }
        copyFromLocationId:
          type: string
          format: uuid
          description: Start with that location's items and thresholds, and nothing on hand.
    LocationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Catalog
    CategoryIcon:
      type: string
      enum: [general, gloves, protection, medication, liquids, instruments, restorative, hygiene, disposables, sterilization, imaging, laboratory, cleaning, office]
    Category:
      type: object
      required: [id, name, icon, archived, productCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        icon: { $ref: '#/components/schemas/CategoryIcon' }
        archived: { type: boolean }
        productCount: { type: integer, description: Active products. }
    CategoryInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        icon: { $ref: '#/components/schemas/CategoryIcon' }
    CategoryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Category' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Product:
      type: object
      required: [id, name, unit, archived, version, variants]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        categoryId: { type: string, format: uuid }
        defaultVendorId: { type: string, format: uuid }
        defaultVendorName: { type: string, description: Absent in lists. }
        archived: { type: boolean }
        version: { type: integer }
        variants: { type: array, items: { $ref: '#/components/schemas/Variant' } }
    Variant:
      type: object
      required: [id, productId, name, sku, unitCost, archived]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        name: { type: string, description: Empty when the product's name says it all. }
        sku: { type: string }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        archived: { type: boolean }
        stockLevels:
          type: array
          description: At the member's active locations. Absent in lists.
          items: { $ref: '#/components/schemas/VariantStockLevel' }
    VariantStockLevel:
      type: object
      required: [id, locationId, onHand, reorderThreshold, isLow]
      properties:
        id: { type: string }
        locationId: { type: string, format: uuid }
        onHand: { type: integer }
        reorderThreshold: { type: integer }
        isLow: { type: boolean }
    VariantSummary:
      type: object
      required: [id, productId, productName, name, sku, unit, unitCost, archived]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        productName: { type: string }
        categoryId: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        unit: { type: string }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        archived: { type: boolean, description: True when the variant or its product is archived. }
    ProductInput:
      type: object
      required: [name, unit, variants]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        unit: { type: string, minLength: 1, maxLength: 50, pattern: *notBlank }
        categoryId: { type: string, format: uuid, nullable: true }
        defaultVendorId: { type: string, format: uuid, nullable: true }
        version: { type: integer, description: Checked on update when sent. }
        variants: { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/VariantInput' } }
    VariantInput:
      type: object
      required: [sku, unitCost]
      properties:
        id: { type: string, format: uuid, description: Names an existing variant on update. }
        name: { type: string, maxLength: 200 }
        sku: { type: string, minLength: 1, maxLength: 100, pattern: *notBlank }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        stockLevels:
          type: array
          maxItems: 200
          description: |
            Locations at which to start stocking the variant. When absent, a new variant is stocked
            at every active location. Naming a location that already stocks it gives 422.
          items: { $ref: '#/components/schemas/OpeningStockInput' }
    OpeningStockInput:
      type: object
      required: [locationId]
      properties:
        locationId: { type: string, format: uuid }
        openingQuantity: { $ref: '#/components/schemas/Quantity' }
        reorderThreshold: { $ref: '#/components/schemas/Quantity' }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Stock
    StockLevel:
      type: object
      required: [id, locationId, locationName, variantId, productId, productName, variantName, sku, unit, onHand, reorderThreshold, isLow, value, archived, version, updatedAt]
      properties:
        id: { type: string }
        locationId: { type: string, format: uuid }
        locationName: { type: string }
        variantId: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        productName: { type: string }
        variantName: { type: string }
        categoryId: { type: string, format: uuid }
        sku: { type: string }
        unit: { type: string }
        onHand: { type: integer }
        reorderThreshold: { type: integer }
        isLow: { type: boolean }
        value: { $ref: '#/components/schemas/Amount' }
        archived: { type: boolean, description: True when its product or variant or location is archived. }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        movementId: { type: string, format: uuid, description: In the response to an adjustment. Pass it to undo. }
    StockLevelPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StockTotals:
      type: object
      required: [itemCount, unitCount, value, lowStockCount, outOfStockCount]
      properties:
        itemCount: { type: integer, description: Stock levels. }
        unitCount: { type: integer }
        value: { $ref: '#/components/schemas/Amount' }
        lowStockCount: { type: integer, description: Low rows whether or not their alert was dismissed. }
        outOfStockCount: { type: integer, description: Low rows with nothing on hand. }
    LocationTotals:
      type: object
      required: [locationId, locationName, totals]
      properties:
        locationId: { type: string, format: uuid }
        locationName: { type: string }
        totals: { $ref: '#/components/schemas/StockTotals' }
    StockSummary:
      type: object
      required: [totals, locations]
      properties:
        totals: { $ref: '#/components/schemas/StockTotals' }
        locations: { type: array, items: { $ref: '#/components/schemas/LocationTotals' } }
    LocationQuantity:
      type: object
      required: [locationId, locationName, onHand]
      properties:
        locationId: { type: string, format: uuid }
        locationName: { type: string }
        onHand: { type: integer }
        stockLevelId: { type: string, description: Present at the member's own locations. }
    LocationQuantityPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LocationQuantity' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AdjustmentReason:
      type: string
      description: Only `count_correction` and `other` may add stock. `other` needs a note.
      enum: [used, damaged, expired, count_correction, other]
    AdjustStockInput:
      type: object
      required: [quantity, reason, version]
      properties:
        quantity: { type: integer, minimum: -1000000000, maximum: 1000000000, description: The signed change. Not 0. }
        reason: { $ref: '#/components/schemas/AdjustmentReason' }
        note: { $ref: '#/components/schemas/Note' }
        version: { type: integer }
    SetStockThresholdInput:
      type: object
      required: [reorderThreshold, version]
      properties:
        reorderThreshold: { $ref: '#/components/schemas/Quantity' }
        version: { type: integer }
    MovementReason:
      type: string
      enum: [used, damaged, expired, count_correction, other, opening_balance, receipt, reconciliation, transfer_out, transfer_in, transfer_loss]
    MovementSourceType:
      type: string
      description: '`sourceId` is the order of a `receipt` or `reconcile`.'
      enum: [adjustment, product, import, receipt, reconcile, transfer]
    MovementAction: { type: string, enum: [undo] }
    StockMovement:
      type: object
      required: [id, quantity, value, onHandAfter, reason, note, sourceType, sourceId, sourceLabel, memberName, at, isReversal, isReversed, allowedActions]
      properties:
        id: { type: string, format: uuid }
        quantity: { type: integer }
        value: { $ref: '#/components/schemas/Amount' }
        onHandAfter: { type: integer }
        reason: { $ref: '#/components/schemas/MovementReason' }
        note: { type: string }
        sourceType: { $ref: '#/components/schemas/MovementSourceType' }
        sourceId: { type: string, format: uuid }
        sourceLabel: { type: string, description: The source document's name. Empty for an adjustment. }
        memberName: { type: string }
        at: { type: string, format: date-time }
        isReversal: { type: boolean, description: True for an undo. It keeps the reason of the movement that it reverses. }
        isReversed: { type: boolean }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/MovementAction' } }
    StockMovementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMovement' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Alerts
    AlertState: { type: string, enum: [active, dismissed, resolved] }
    Alert:
      type: object
      required: [id, stockLevelId, state, raisedAt, stockLevel]
      properties:
        id: { type: string, format: uuid }
        stockLevelId: { type: string }
        state: { $ref: '#/components/schemas/AlertState' }
        raisedAt: { type: string, format: date-time }
        stockLevel: { $ref: '#/components/schemas/StockLevel' }
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Activity
    EntityType: { type: string, enum: [stock_level, alert, product, category, import, location, organization, member, invitation, purchase_order, transfer, vendor, journal_entry] }
    ActivityEntry:
      type: object
      description: |
        `before` and `after` hold the fields that changed, under these names:

        | `entityType` | `action` | Fields |
        | --- | --- | --- |
        | `stock_level` | `adjusted`, `adjustment_undone` | `onHand`; `reason` is a `MovementReason` |
        | `stock_level` | `threshold_changed` | `reorderThreshold` |
        | `alert` | `dismissed` | |
        | `product` | `created`, `updated`, `archived`, `restored` | `name`, `unit`, `category` and `defaultVendor` (their names), `variants` (`id`, `name`, `sku`, `unitCost`) |
        | `category` | `created`, `updated`, `archived`, `restored` | `name`, `icon` |
        | `location` | `created`, `updated`, `archived`, `restored` | `name`, `type`, `address`, `copiedFrom` (a location's name) |
        | `vendor` | `created`, `updated`, `archived`, `restored` | Those of `VendorInput` |
        | `vendor` | `item_added`, `item_updated`, `item_removed` | `itemNumber`, `packSize`, `packPrice`; `note` is the item's name |
        | `purchase_order` | `created`, `updated` | `vendor`, `location`, `expectedDate`, `note`, `total`, `lines` (`name`, `qtyOrdered`, `unitCost`), `copiedFrom` |
        | `purchase_order` | `submitted`, `approved`, `rejected`, `sent`, `cancelled` | `status`, `emailedTo`; `reason` is the rejection's |
        | `purchase_order` | `received` | `status`, `qtyReceived` (the order's total); `qtyOrdered` and `packingSlipNumber` in `after` |
        | `purchase_order` | `reconciled` | `status`, `lines` (`name`, `qtyReceived`, `flagged`, `flagNote`) |
        | `transfer` | `requested`, `approved`, `rejected`, `dispatched`, `confirmed`, `cancelled` | `status`; `from`, `to`, `qtySent` and `qtyReceived` (totals) in `after`; `reason` is the rejection's |
        | `journal_entry` | `retried` | `entryCount` |
        | `organization` | `accounting_connected`, `accounting_updated`, `accounting_disconnected` | `endpointHost`, `inventory`, `cogs`, `shrinkage`, `payable` |
        | `import` | `committed` | Those of `ImportSummary` |
        | `organization` | `created`, `updated`, `closed` | `name`, `currency`, `timeZone` |
        | `member` | `joined`, `updated`, `deactivated`, `reactivated` | `displayName`, `role`, `locations` (their names), `screens`, `homeScreen`, `permissions`, `active` |
        | `member` | `left`, `account_deleted`, `password_changed`, `password_reset`, `signed_out_everywhere` | |
        | `invitation` | `created`, `resent`, `revoked` | `role`, `locations` (their names), `screens`, `homeScreen`, `permissions`; `entityName` is the address |
      required: [id, at, memberId, memberName, entityType, entityId, entityName, action, locationNames]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        entityType: { $ref: '#/components/schemas/EntityType' }
        entityId: { type: string }
        entityName: { type: string, description: The entity's name at the time., example: 'Nitrile gloves, M' }
        action: { type: string }
        before: { type: object, additionalProperties: true }
        after: { type: object, additionalProperties: true }
        reason: { type: string }
        note: { type: string }
        locationNames: { type: array, items: { type: string } }
    ActivityEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ActivityEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MemberName:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    MemberNamePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberName' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    # Dashboard
    Dashboard:
      type: object
      required: [hasProducts, stock, orders, transfers, activeAlertCount, recentActivity]
      properties:
        hasProducts: { type: boolean }
        stock: { $ref: '#/components/schemas/StockSummary' }
        orders: { $ref: '#/components/schemas/OrderSummary' }
        transfers: { $ref: '#/components/schemas/TransferSummary' }
        activeAlertCount: { type: integer }
        recentActivity: { type: array, description: The last 10 entries., items: { $ref: '#/components/schemas/ActivityEntry' } }
    Badges:
      type: object
      required: [activeAlertCount, orderTaskCount, transferTaskCount, failedJournalEntryCount]
      properties:
        activeAlertCount: { type: integer }
        orderTaskCount: { type: integer }
        transferTaskCount: { type: integer }
        failedJournalEntryCount: { type: integer }

    # Import
    ImportKind:
      type: string
      description: What a file holds. It is recognized from the columns unless it is sent. `products` needs the Catalog screen, and `price_list` the Vendors screen.
      enum: [products, price_list]
    ImportField:
      type: string
      description: A price list has `sku` and the fields from `vendor_name` on.
      enum: [ignored, sku, product_name, variant_name, category, unit, unit_cost, quantity, reorder_threshold, vendor_name, vendor_item_number, pack_size, pack_price, unit_price]
    ImportColumnMapping:
      type: object
      required: [index, field]
      properties:
        index: { type: integer, minimum: 0 }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportOptions:
      type: object
      description: Each option that is absent keeps its value from the last preview.
      properties:
        kind: { $ref: '#/components/schemas/ImportKind' }
        locationId: { type: string, format: uuid, description: Where quantities and thresholds apply. }
        vendorId: { type: string, format: uuid, description: The vendor of a price list's rows that name none. }
        columns: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ImportColumnMapping' } }
        answers:
          type: object
          description: Maps a question's `key` to the `value` of the chosen option.
          maxProperties: 50
          additionalProperties: { type: string, maxLength: 200 }
        skipInvalidRows: { type: boolean, description: Commit the valid rows although others have errors. }
    ImportColumn:
      type: object
      required: [index, header, field, samples]
      properties:
        index: { type: integer }
        header: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        samples: { type: array, items: { type: string } }
    ImportQuestionOption:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
    ImportQuestion:
      type: object
      description: Something that the file leaves ambiguous. A commit needs every question answered.
      required: [key, message, options]
      properties:
        key: { type: string }
        message: { type: string }
        options: { type: array, items: { $ref: '#/components/schemas/ImportQuestionOption' } }
        answer: { type: string }
    ImportRowError:
      type: object
      required: [rowNumber, column, message]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet numbers it. }
        column: { type: string, description: The column's header. }
        message: { type: string }
    ImportRowEffect: { type: string, enum: [create, update, unchanged] }
    ImportRow:
      type: object
      required: [rowNumber, effect, sku, productName, variantName]
      properties:
        rowNumber: { type: integer }
        effect: { $ref: '#/components/schemas/ImportRowEffect' }
        sku: { type: string }
        productName: { type: string }
        variantName: { type: string }
        category: { type: string }
        unit: { type: string }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        quantityBefore: { type: integer }
        quantity: { type: integer }
        reorderThreshold: { type: integer }
        price: { $ref: '#/components/schemas/ImportPrice' }
    ImportPrice:
      type: object
      description: The vendor item that a row of a price list gives.
      required: [vendorName, itemNumber, packSize, packPrice, unitCost]
      properties:
        vendorName: { type: string }
        itemNumber: { type: string }
        packSize: { $ref: '#/components/schemas/PackSize' }
        packPrice: { $ref: '#/components/schemas/UnitCost' }
        packPriceBefore: { $ref: '#/components/schemas/UnitCost' }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
    ImportSummary:
      type: object
      required: [rowCount, createdCount, updatedCount, unchangedCount, invalidRowCount, totalQuantity]
      properties:
        rowCount: { type: integer }
        createdCount: { type: integer, description: New variants or vendor items. }
        updatedCount: { type: integer, description: Existing variants or vendor items that change. }
        unchangedCount: { type: integer }
        invalidRowCount: { type: integer }
        totalQuantity: { type: integer, description: The sum of the valid rows' quantities. }
        newVendorCount: { type: integer, description: The vendors that a price list creates. Absent when there are none. }
    ImportPreview:
      type: object
      required: [id, kind, fileName, isCommitted, columns, questions, blockers, summary, rows, errors]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ImportKind' }
        fileName: { type: string }
        isCommitted: { type: boolean }
        locationId: { type: string, format: uuid }
        vendorId: { type: string, format: uuid }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
        blockers:
          type: array
          description: What must be put right before a commit, such as a missing SKU column or location.
          items: { type: string }
        summary: { $ref: '#/components/schemas/ImportSummary' }
        rows: { type: array, description: The first 100 valid rows., items: { $ref: '#/components/schemas/ImportRow' } }
        errors: { type: array, description: The first 100 errors., items: { $ref: '#/components/schemas/ImportRowError' } }

    # Vendors
    PositiveQuantity: { type: integer, minimum: 1, maximum: 1000000000 }
    PackSize: { type: integer, minimum: 1, maximum: 1000000, description: Stock units in one pack. }
    Vendor:
      type: object
      required: [id, name, contactName, email, phone, accountNumber, notes, archived, itemCount, openOrderCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        contactName: { type: string }
        email: { type: string }
        phone: { type: string }
        accountNumber: { type: string, description: Our account number with the vendor. }
        notes: { type: string }
        archived: { type: boolean }
        itemCount: { type: integer, description: Vendor items. }
        openOrderCount: { type: integer, description: At the member's locations. }
    VendorInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        contactName: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254, pattern: '^\s*([^@\s]+@[^@\s]+\.[^@\s]+)?\s*$' }
        phone: { type: string, maxLength: 50 }
        accountNumber: { type: string, maxLength: 100 }
        notes: { type: string, maxLength: 2000 }
    VendorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vendor' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VendorName:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    VendorNamePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VendorName' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VendorItem:
      type: object
      required: [id, vendorId, variantId, itemNumber, packSize, packPrice, unitCost]
      properties:
        id: { type: string, format: uuid }
        vendorId: { type: string, format: uuid }
        variantId: { type: string, format: uuid }
        itemNumber: { type: string }
        packSize: { $ref: '#/components/schemas/PackSize' }
        packPrice: { $ref: '#/components/schemas/UnitCost' }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        priceIncreasePercent: { $ref: '#/components/schemas/PriceIncreasePercent' }
    VendorItemInput:
      type: object
      required: [variantId, packSize, packPrice]
      properties:
        variantId: { type: string, format: uuid }
        itemNumber: { type: string, maxLength: 100 }
        packSize: { $ref: '#/components/schemas/PackSize' }
        packPrice: { $ref: '#/components/schemas/UnitCost' }
    PriceIncreasePercent: { type: string, description: How far the price per stock unit is above the last price paid. Absent unless it is., example: '4.5' }
    LastPrice:
      type: object
      description: What the latest delivery of a variant cost, from any vendor.
      required: [unitCost, vendorName, receivedAt]
      properties:
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        vendorName: { type: string }
        receivedAt: { type: string, format: date-time }
    VendorCatalogEntry:
      type: object
      description: "`item` is absent when the vendor is the default vendor but has no price for the variant."
      required: [variant]
      properties:
        variant: { $ref: '#/components/schemas/VariantSummary' }
        item: { $ref: '#/components/schemas/VendorItem' }
        lastPrice: { $ref: '#/components/schemas/LastPrice' }
    VendorCatalogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VendorCatalogEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VariantOption:
      type: object
      required: [variant, vendorItems]
      properties:
        variant: { $ref: '#/components/schemas/VariantSummary' }
        onHand: { type: integer, description: At `locationId`. }
        isLow: { type: boolean, description: At `locationId` when it is the member's own. }
        vendorItems: { type: array, description: Those of `vendorId` by price per unit., items: { $ref: '#/components/schemas/VendorItem' } }
        lastPrice: { $ref: '#/components/schemas/LastPrice' }
    VariantOptionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VariantOption' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    IncomingStock:
      type: object
      required: [onOrder, inTransit]
      properties:
        onOrder: { type: integer, description: Outstanding on approved and sent orders. }
        inTransit: { type: integer }

    # Purchase orders
    VersionInput:
      type: object
      properties:
        version: { type: integer, description: Checked when sent. }
    RejectInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 1000, pattern: *notBlank }
        version: { type: integer, description: Checked when sent. }
    TimelineEvent:
      type: object
      required: [action, memberName, at]
      properties:
        action: { type: string, description: As in the activity log. }
        memberName: { type: string }
        at: { type: string, format: date-time }
        reason: { type: string }
    DownloadLink:
      type: object
      required: [path, expiresAt]
      properties:
        path: { type: string, description: Relative to the API's address. }
        expiresAt: { type: string, format: date-time }
    OrderStatus: { type: string, enum: [draft, submitted, approved, rejected, sent, partially_received, received, reconciled, cancelled] }
    OrderAction: { type: string, enum: [edit, submit, approve, reject, send, cancel, reschedule, receive, reconcile, copy] }
    PurchaseOrderHeader:
      type: object
      description: "`nextAction` is the step that waits for this member. `total` is what was ordered and `receivedTotal` what is owed."
      required: [id, refNo, status, vendorId, vendorName, locationId, locationName, createdBy, createdByName, createdAt, isOverdue, lineCount, total, receivedTotal, outstandingTotal, version, allowedActions]
      properties:
        id: { type: string, format: uuid }
        refNo: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        vendorId: { type: string, format: uuid }
        vendorName: { type: string }
        locationId: { type: string, format: uuid }
        locationName: { type: string }
        createdBy: { type: string, format: uuid }
        createdByName: { type: string }
        approvedBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        expectedDate: { type: string, format: date }
        isOverdue: { type: boolean }
        lineCount: { type: integer }
        total: { $ref: '#/components/schemas/Amount' }
        receivedTotal: { $ref: '#/components/schemas/Amount' }
        outstandingTotal: { $ref: '#/components/schemas/Amount' }
        version: { type: integer }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/OrderAction' } }
        nextAction: { $ref: '#/components/schemas/OrderAction' }
    PurchaseOrder:
      allOf:
        - $ref: '#/components/schemas/PurchaseOrderHeader'
        - type: object
          required: [note, vendorEmail, lines, receipts, timeline]
          properties:
            note: { type: string, description: Printed for the vendor. }
            vendorEmail: { type: string }
            lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
            receipts: { type: array, items: { $ref: '#/components/schemas/Receipt' } }
            timeline: { type: array, items: { $ref: '#/components/schemas/TimelineEvent' } }
            reorderId: { type: string, format: uuid, description: The draft that reorders the shortfall. }
            reorderRefNo: { type: string }
    PurchaseOrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PurchaseOrderHeader' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OrderLine:
      type: object
      description: Quantities are in stock units. `lastPrice` is given until the first delivery.
      required: [id, variantId, productName, variantName, sku, unit, vendorItemNumber, qtyOrdered, qtyReceived, qtyOutstanding, variance, packSize, packPrice, unitCost, total, receivedTotal, flagged, onHand]
      properties:
        id: { type: string, format: uuid }
        variantId: { type: string, format: uuid }
        productName: { type: string }
        variantName: { type: string }
        sku: { type: string }
        unit: { type: string }
        vendorItemNumber: { type: string }
        qtyOrdered: { type: integer }
        qtyReceived: { type: integer }
        qtyOutstanding: { type: integer }
        variance: { type: integer }
        packSize: { $ref: '#/components/schemas/PackSize' }
        packPrice: { $ref: '#/components/schemas/UnitCost' }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        total: { $ref: '#/components/schemas/Amount' }
        receivedTotal: { $ref: '#/components/schemas/Amount' }
        flagged: { type: boolean }
        flagNote: { type: string }
        onHand: { type: integer, description: At the destination. }
        lastPrice: { $ref: '#/components/schemas/LastPrice' }
        priceIncreasePercent: { $ref: '#/components/schemas/PriceIncreasePercent' }
    Receipt:
      type: object
      required: [id, packingSlipNumber, note, memberName, receivedAt, total, lines]
      properties:
        id: { type: string, format: uuid }
        packingSlipNumber: { type: string }
        note: { type: string }
        memberName: { type: string }
        receivedAt: { type: string, format: date-time }
        total: { $ref: '#/components/schemas/Amount' }
        lines: { type: array, items: { $ref: '#/components/schemas/ReceiptLine' } }
    ReceiptLine:
      type: object
      required: [lineId, quantity]
      properties:
        lineId: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/Quantity' }
    PurchaseOrderInput:
      type: object
      required: [vendorId, locationId, lines]
      properties:
        vendorId: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        expectedDate: { type: string, format: date, nullable: true }
        note: { $ref: '#/components/schemas/Note' }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/OrderLineInput' } }
        version: { type: integer, description: Checked when sent. }
    OrderLineInput:
      type: object
      description: Give `unitCost`, or `packSize` with `packPrice`. `qtyOrdered` is in stock units and fills whole packs.
      required: [variantId, qtyOrdered]
      properties:
        variantId: { type: string, format: uuid }
        qtyOrdered: { $ref: '#/components/schemas/PositiveQuantity' }
        unitCost: { $ref: '#/components/schemas/UnitCost' }
        packSize: { $ref: '#/components/schemas/PackSize' }
        packPrice: { $ref: '#/components/schemas/UnitCost' }
        vendorItemNumber: { type: string, maxLength: 100 }
    AddToDraftInput:
      type: object
      description: The quantity is the whole packs that bring stock to twice its threshold, and at least one. A variant already on the draft is left as it is.
      required: [variantId, locationId]
      properties:
        variantId: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        vendorId: { type: string, format: uuid }
    SendOrderInput:
      type: object
      properties:
        emailToVendor: { type: boolean }
        expectedDate: { type: string, format: date }
        version: { type: integer, description: Checked when sent. }
    ExpectedDateInput:
      type: object
      required: [expectedDate]
      properties:
        expectedDate: { type: string, format: date, nullable: true }
        version: { type: integer, description: Checked when sent. }
    ReceiveInput:
      type: object
      required: [lines]
      properties:
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/ReceiptLine' } }
        packingSlipNumber: { type: string, maxLength: 100 }
        note: { $ref: '#/components/schemas/Note' }
        version: { type: integer, description: Checked when sent. }
    ReconcileInput:
      type: object
      properties:
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ReconcileLineInput' } }
        reorderShortfall: { type: boolean, description: Also create a draft for what did not arrive. }
        version: { type: integer, description: Checked when sent. }
    ReconcileLineInput:
      type: object
      description: A changed `qtyReceived` needs a `flagNote`.
      required: [lineId]
      properties:
        lineId: { type: string, format: uuid }
        qtyReceived: { $ref: '#/components/schemas/Quantity' }
        flagged: { type: boolean }
        flagNote: { $ref: '#/components/schemas/Note' }
    OrderStatusCount:
      type: object
      required: [status, count]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        count: { type: integer }
    OrderTask:
      type: object
      required: [action, count, statuses]
      properties:
        action: { $ref: '#/components/schemas/OrderAction' }
        count: { type: integer }
        statuses: { type: array, items: { $ref: '#/components/schemas/OrderStatus' } }
    OrderSummary:
      type: object
      required: [openCount, overdueCount, statusCounts, tasks]
      properties:
        openCount: { type: integer }
        overdueCount: { type: integer }
        statusCounts: { type: array, description: The open statuses that have orders., items: { $ref: '#/components/schemas/OrderStatusCount' } }
        tasks: { type: array, description: What waits for this member., items: { $ref: '#/components/schemas/OrderTask' } }

    # Transfers
    TransferStatus: { type: string, enum: [requested, approved, rejected, in_transit, completed, cancelled] }
    TransferAction: { type: string, enum: [approve, reject, dispatch, confirm, cancel] }
    TransferDirection: { type: string, enum: [incoming, outgoing] }
    TransferHeader:
      type: object
      description: "`nextAction` is the step that waits for this member."
      required: [id, refNo, status, fromLocationId, fromLocationName, toLocationId, toLocationName, requestedBy, requestedByName, createdAt, updatedAt, lineCount, firstItemName, totalSent, version, allowedActions]
      properties:
        id: { type: string, format: uuid }
        refNo: { type: string }
        status: { $ref: '#/components/schemas/TransferStatus' }
        fromLocationId: { type: string, format: uuid }
        fromLocationName: { type: string }
        toLocationId: { type: string, format: uuid }
        toLocationName: { type: string }
        requestedBy: { type: string, format: uuid }
        requestedByName: { type: string }
        approvedBy: { type: string, format: uuid }
        confirmedBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: When the status last changed. }
        lineCount: { type: integer }
        firstItemName: { type: string }
        totalSent: { type: integer, description: The sum of `qtySent`. }
        totalReceived: { type: integer }
        version: { type: integer }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/TransferAction' } }
        nextAction: { $ref: '#/components/schemas/TransferAction' }
    Transfer:
      allOf:
        - $ref: '#/components/schemas/TransferHeader'
        - type: object
          required: [note, lines, timeline]
          properties:
            note: { type: string }
            lines: { type: array, items: { $ref: '#/components/schemas/TransferLine' } }
            timeline: { type: array, items: { $ref: '#/components/schemas/TimelineEvent' } }
    TransferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TransferHeader' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TransferLine:
      type: object
      required: [id, variantId, productName, variantName, sku, unit, qtyRequested, qtySent, qtyReceived, available]
      properties:
        id: { type: string, format: uuid }
        variantId: { type: string, format: uuid }
        productName: { type: string }
        variantName: { type: string }
        sku: { type: string }
        unit: { type: string }
        qtyRequested: { type: integer }
        qtySent: { type: integer, description: Equals `qtyRequested` until dispatch. }
        qtyReceived: { type: integer, nullable: true }
        available: { type: integer, description: On hand at the source now. }
    TransferInput:
      type: object
      required: [fromLocationId, toLocationId, lines]
      properties:
        fromLocationId: { type: string, format: uuid }
        toLocationId: { type: string, format: uuid }
        note: { $ref: '#/components/schemas/Note' }
        lines: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/TransferLineInput' } }
    TransferLineInput:
      type: object
      required: [variantId, quantity]
      properties:
        variantId: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/PositiveQuantity' }
    DispatchInput:
      type: object
      properties:
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/DispatchLineInput' } }
        version: { type: integer, description: Checked when sent. }
    DispatchLineInput:
      type: object
      required: [lineId, qtySent]
      properties:
        lineId: { type: string, format: uuid }
        qtySent: { $ref: '#/components/schemas/Quantity' }
    ConfirmInput:
      type: object
      properties:
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ConfirmLineInput' } }
        note: { $ref: '#/components/schemas/Note' }
        version: { type: integer, description: Checked when sent. }
    ConfirmLineInput:
      type: object
      required: [lineId, qtyReceived]
      properties:
        lineId: { type: string, format: uuid }
        qtyReceived: { $ref: '#/components/schemas/Quantity' }
    TransferStatusCount:
      type: object
      required: [status, count]
      properties:
        status: { $ref: '#/components/schemas/TransferStatus' }
        count: { type: integer }
    TransferTask:
      type: object
      required: [action, count, status]
      properties:
        action: { $ref: '#/components/schemas/TransferAction' }
        count: { type: integer }
        status: { $ref: '#/components/schemas/TransferStatus' }
    TransferSummary:
      type: object
      required: [pendingCount, statusCounts, tasks, inTransitUnitCount, inTransitValue]
      properties:
        pendingCount: { type: integer }
        statusCounts: { type: array, description: The pending statuses that have transfers., items: { $ref: '#/components/schemas/TransferStatusCount' } }
        tasks: { type: array, description: What waits for this member., items: { $ref: '#/components/schemas/TransferTask' } }
        inTransitUnitCount: { type: integer }
        inTransitValue: { $ref: '#/components/schemas/Amount' }

    # Journal
    JournalSourceType: { type: string, enum: [receipt, adjustment, transfer, reconcile] }
    JournalSyncStatus: { type: string, enum: [pending, synced, failed] }
    JournalAction: { type: string, enum: [retry] }
    JournalLine:
      type: object
      required: [account, debit, credit]
      properties:
        account: { type: string, description: The organization's account code. }
        debit: { $ref: '#/components/schemas/Amount' }
        credit: { $ref: '#/components/schemas/Amount' }
    JournalEntry:
      type: object
      description: "`sourceId` is the order of a `receipt` or `reconcile`, and the transfer of a `transfer`."
      required: [id, sourceType, sourceId, description, locationNames, lines, total, syncStatus, attempts, createdAt, allowedActions]
      properties:
        id: { type: string, format: uuid }
        sourceType: { $ref: '#/components/schemas/JournalSourceType' }
        sourceId: { type: string, format: uuid }
        transferId: { type: string, format: uuid, description: 'The transfer of a `transfer` entry, and of the `adjustment` that writes off its loss.' }
        description: { type: string }
        locationNames: { type: array, items: { type: string } }
        lines: { type: array, items: { $ref: '#/components/schemas/JournalLine' } }
        total: { $ref: '#/components/schemas/Amount' }
        syncStatus: { $ref: '#/components/schemas/JournalSyncStatus' }
        attempts: { type: integer }
        lastError: { type: string }
        createdAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/JournalAction' } }
    JournalEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JournalEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JournalSummary:
      type: object
      required: [isConnected, pendingCount, failedCount]
      properties:
        isConnected: { type: boolean }
        accountCodes: { $ref: '#/components/schemas/AccountCodes' }
        pendingCount: { type: integer }
        failedCount: { type: integer }
    AccountCode: { type: string, minLength: 1, maxLength: 50, pattern: *notBlank }
    AccountCodes:
      type: object
      required: [inventory, cogs, shrinkage, payable]
      properties:
        inventory: { $ref: '#/components/schemas/AccountCode' }
        cogs: { $ref: '#/components/schemas/AccountCode' }
        shrinkage: { $ref: '#/components/schemas/AccountCode' }
        payable: { $ref: '#/components/schemas/AccountCode' }
    AccountingConnection:
      type: object
      required: [isConnected]
      properties:
        isConnected: { type: boolean }
        endpoint: { type: string }
        accountCodes: { $ref: '#/components/schemas/AccountCodes' }
        signingSecret: { type: string, description: The Standard Webhooks secret with which each delivery is signed. }
    AccountingConnectionInput:
      type: object
      required: [endpoint, accountCodes]
      properties:
        endpoint: { type: string, minLength: 1, maxLength: 2000 }
        accountCodes: { $ref: '#/components/schemas/AccountCodes' }
    AccountingTestResult:
      type: object
      required: [isSuccess, message]
      properties:
        isSuccess: { type: boolean }
        message: { type: string }
