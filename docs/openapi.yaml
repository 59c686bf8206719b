openapi: 3.1.0
info:
  title: Keystand API
  version: 0.1.0
  description: Made by `npm run openapi`; docs/api.md introduces it.
security:
  - accessToken: []
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        serviceId:
          type: string
          format: uuid
        version:
          type: integer
        token:
          type: string
        plate:
          type: string
        make:
          type: string
        colour:
          type: string
        keyHook:
          type:
            - string
            - 'null'
        conditionNote:
          type:
            - string
            - 'null'
        customerType:
          type: string
          enum:
            - visitor
            - employee
        visitorName:
          type:
            - string
            - 'null'
        visitorPhone:
          type:
            - string
            - 'null'
          description: Null for drivers
        employeeId:
          type:
            - string
            - 'null'
          format: uuid
        employeeCode:
          type:
            - string
            - 'null'
        employeeName:
          type:
            - string
            - 'null'
        employeeCompany:
          type:
            - string
            - 'null'
        photoUrls:
          type: array
          items:
            type: string
          description: Paths on this server; add `?size=thumb` for a thumbnail
        ticketSecret:
          type:
            - string
            - 'null'
          description: The last part of the guest’s link; null for drivers
        state:
          type: string
          enum:
            - claimed
            - in_route
            - parked
            - release_requested
            - handed_over
        driverId:
          type:
            - string
            - 'null'
          format: uuid
          description: Who parks it or, once its release is requested, who fetches it
        location:
          type:
            - string
            - 'null'
        bay:
          type:
            - string
            - 'null'
        fetchStatus:
          type:
            - string
            - 'null'
          enum:
            - on_its_way
            - at_desk
            - null
        sighting:
          type:
            - object
            - 'null'
          properties:
            location:
              type:
                - string
                - 'null'
            bay:
              type:
                - string
                - 'null'
            fetchStatus:
              type:
                - string
                - 'null'
              enum:
                - on_its_way
                - at_desk
                - null
            keyHook:
              type: string
              description: Where they hung its key, if they said
            driverId:
              type:
                - string
                - 'null'
              format: uuid
              description: Who drove it there
            at:
              type: string
              format: date-time
          required:
            - location
            - bay
            - fetchStatus
            - driverId
            - at
          description: Disagrees with the record, until it is accepted or dismissed
        stillToArrive:
          type: boolean
          description: Handed over, and still a job because it has not reached the desk
        continuedAs:
          type:
            - string
            - 'null'
          format: uuid
          description: The stay that took over when the car stayed on
        requestedByGuest:
          type: boolean
        requestedFor:
          type:
            - string
            - 'null'
          format: date-time
          description: The time that the guest booked, once its release is requested
        claimedAt:
          type: string
          format: date-time
        parkedAt:
          type:
            - string
            - 'null'
          format: date-time
        releaseRequestedAt:
          type:
            - string
            - 'null'
          format: date-time
        releaseCancelledAt:
          type:
            - string
            - 'null'
          format: date-time
        setOffAt:
          type:
            - string
            - 'null'
          format: date-time
          description: When its fetcher said that it was on its way
        atDeskAt:
          type:
            - string
            - 'null'
          format: date-time
        handedOverAt:
          type:
            - string
            - 'null'
          format: date-time
        lastEventAt:
          type: string
          format: date-time
        tariffId:
          type: string
          format: uuid
        tariff:
          $ref: '#/components/schemas/TariffTerms'
        validation:
          type:
            - object
            - 'null'
          properties:
            tenantId:
              type: string
              format: uuid
            tenantName:
              type: string
            cover:
              $ref: '#/components/schemas/Cover'
            by:
              type: string
              enum:
                - desk
                - reception
                - employer
              description: '`employer` where it pays for its employees'
            at:
              type: string
              format: date-time
            version:
              type:
                - integer
                - 'null'
              description: The vehicle’s version that added this and changed nothing else
            billedMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
              description: The sum of the tenant’s lines, which are written at the handover
          required:
            - tenantId
            - tenantName
            - cover
            - by
            - at
            - version
            - billedMinor
          description: The tenant that pays for some or all of the stay
        pass:
          type:
            - object
            - 'null'
          properties:
            id:
              type: string
              format: uuid
            lastDay:
              type: string
              format: date
              description: With any renewals
            until:
              type:
                - string
                - 'null'
              format: date-time
              description: The stay is free up to then. Null where the pass had lapsed or was in use
            inUseBy:
              type:
                - string
                - 'null'
              description: The token of the car that had the pass, or has it from `until`
            version:
              type:
                - integer
                - 'null'
              description: The vehicle’s version that set this and changed nothing else
          required:
            - id
            - lastDay
            - until
            - inUseBy
            - version
          description: The pass of its plate or its employee, even if lapsed or in use
        billedMinutes:
          type:
            - integer
            - 'null'
        feeMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
        taxMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
        totalMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: The stay’s price, with any tenant’s part, less any goodwill
        chargedMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
          description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
        paidMinor:
          type: integer
          description: Money received, net of refunds and corrections, without tips
        paidBy:
          type: object
          properties:
            cash:
              type: integer
              minimum: 0
              maximum: 1000000000000
            qr:
              type: integer
              minimum: 0
              maximum: 1000000000000
            card:
              type: integer
              minimum: 0
              maximum: 1000000000000
          description: Received by each method, before refunds
        settlement:
          type:
            - string
            - 'null'
          enum:
            - cash
            - qr
            - card
            - skipped
            - free
            - tenant
            - pass
            - null
        paymentId:
          type:
            - string
            - 'null'
          format: uuid
        skip:
          type:
            - object
            - 'null'
          properties:
            reason:
              type: string
              enum:
                - Management guest
                - Tenant agreement
                - Service failure
                - Other
            note:
              type: string
            approvedBy:
              type: string
              format: uuid
            at:
              type: string
              format: date-time
            waivedMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
          required:
            - reason
            - note
            - approvedBy
            - at
            - waivedMinor
        createdBy:
          type: string
          format: uuid
      required:
        - id
        - siteId
        - serviceId
        - version
        - token
        - plate
        - make
        - colour
        - keyHook
        - conditionNote
        - customerType
        - visitorName
        - visitorPhone
        - employeeId
        - employeeCode
        - employeeName
        - employeeCompany
        - photoUrls
        - ticketSecret
        - state
        - driverId
        - location
        - bay
        - fetchStatus
        - sighting
        - stillToArrive
        - continuedAs
        - requestedByGuest
        - requestedFor
        - claimedAt
        - parkedAt
        - releaseRequestedAt
        - releaseCancelledAt
        - setOffAt
        - atDeskAt
        - handedOverAt
        - lastEventAt
        - tariffId
        - tariff
        - validation
        - pass
        - billedMinutes
        - feeMinor
        - taxMinor
        - totalMinor
        - chargedMinor
        - paidMinor
        - paidBy
        - settlement
        - paymentId
        - skip
        - createdBy
    TariffTerms:
      type: object
      properties:
        firstHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: The first hour, or other unit. Steps take its place
        perHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: Each hour, or other unit, begun after the first or after the last step
        dailyCapMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: 0 means no cap
        steps:
          type:
            - array
            - 'null'
          items:
            type: object
            properties:
              upToMinutes:
                type: integer
                minimum: 1
                maximum: 44640
              priceMinor:
                type: integer
                minimum: 0
                maximum: 1000000000
            required:
              - upToMinutes
              - priceMinor
          maxItems: 48
          description: The whole price of a stay up to each length
        unitMinutes:
          type:
            - integer
            - 'null'
          minimum: 1
          maximum: 44640
          description: What time is charged by, where that is not the hour
        flatMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000
          description: One price however long the stay, in place of all the above
        graceMinutes:
          type: integer
          minimum: 0
          maximum: 1440
        employeeRateMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
        taxRatePct:
          type: number
          minimum: 0
          maximum: 30
        taxInclusive:
          type: boolean
        freeWait:
          type: boolean
          description: The wait from the request to the desk is not charged
        cashRoundingMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
          description: The unit to which cash paid in advance was rounded
      required:
        - firstHourMinor
        - perHourMinor
        - dailyCapMinor
        - graceMinutes
        - employeeRateMinor
        - taxRatePct
        - taxInclusive
    Cover:
      oneOf:
        - type: object
          properties:
            kind:
              type: string
              enum:
                - all
          required:
            - kind
        - type: object
          properties:
            kind:
              type: string
              enum:
                - minutes
            minutes:
              type: integer
              minimum: 1
              maximum: 44640
              description: The price of a stay this long
          required:
            - kind
            - minutes
        - type: object
          properties:
            kind:
              type: string
              enum:
                - amount
            amountMinor:
              type: integer
              minimum: 1
              maximum: 1000000000
              description: Of the tariff’s price, so before tax unless that includes it
          required:
            - kind
            - amountMinor
    Failure:
      type: object
      properties:
        success:
          type: boolean
          enum:
            - false
        code:
          type: string
          enum:
            - invalid
            - unreadable
            - driver_required
            - place_required
            - unknown_zone
            - customer_type_not_taken
            - cash_short
            - not_an_image
            - approver_required
            - unauthenticated
            - wrong_code
            - bad_signature
            - forbidden
            - approval_refused
            - proof_required
            - wrong_proof
            - pin_too_new
            - manager_too_new
            - own_email
            - own_item
            - desk_may_not_validate
            - pass_needs_manager
            - not_found
            - employee_not_found
            - stale_version
            - token_in_use
            - illegal_move
            - driver_unavailable
            - site_inactive
            - service_closed
            - payment_due
            - nothing_owed
            - quote_changed
            - already_paid
            - reference_used
            - refund_too_high
            - bank_confirmed
            - already_corrected
            - already_closed
            - already_continued
            - already_exists
            - key_reused
            - too_many_photos
            - no_payee
            - email_in_use
            - employee_code_in_use
            - employee_ambiguous
            - employee_codes_clash
            - employees_listed_twice
            - badge_in_use
            - tenant_name_in_use
            - already_validated
            - not_covered
            - tenant_limit_reached
            - month_not_over
            - paid_meanwhile
            - tenant_not_at_site
            - tenant_has_passes
            - no_pass_price
            - pass_overlaps
            - pass_ended
            - cards_off
            - edit_clash
            - has_open_vehicles
            - not_erasable
            - guest_erased
            - tariff_in_use
            - tariff_name_in_use
            - price_too_high
            - site_fixed
            - currency_fixed
            - last_manager
            - organisation_required
            - ticket_replaced
            - too_large
            - too_many_requests
            - pin_locked
            - internal
            - unavailable
            - mail_unavailable
            - photos_unavailable
        message:
          type: string
          description: In the language that Accept-Language asks for
        errors:
          type: object
          additionalProperties:
            anyOf:
              - type: string
              - type: number
          description: A message for each refused field, or the figures behind the refusal
      required:
        - success
        - code
        - message
    VehicleDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        serviceId:
          type: string
          format: uuid
        version:
          type: integer
        token:
          type: string
        plate:
          type: string
        make:
          type: string
        colour:
          type: string
        keyHook:
          type:
            - string
            - 'null'
        conditionNote:
          type:
            - string
            - 'null'
        customerType:
          type: string
          enum:
            - visitor
            - employee
        visitorName:
          type:
            - string
            - 'null'
        visitorPhone:
          type:
            - string
            - 'null'
          description: Null for drivers
        employeeId:
          type:
            - string
            - 'null'
          format: uuid
        employeeCode:
          type:
            - string
            - 'null'
        employeeName:
          type:
            - string
            - 'null'
        employeeCompany:
          type:
            - string
            - 'null'
        photoUrls:
          type: array
          items:
            type: string
          description: Paths on this server; add `?size=thumb` for a thumbnail
        ticketSecret:
          type:
            - string
            - 'null'
          description: The last part of the guest’s link; null for drivers
        state:
          type: string
          enum:
            - claimed
            - in_route
            - parked
            - release_requested
            - handed_over
        driverId:
          type:
            - string
            - 'null'
          format: uuid
          description: Who parks it or, once its release is requested, who fetches it
        location:
          type:
            - string
            - 'null'
        bay:
          type:
            - string
            - 'null'
        fetchStatus:
          type:
            - string
            - 'null'
          enum:
            - on_its_way
            - at_desk
            - null
        sighting:
          type:
            - object
            - 'null'
          properties:
            location:
              type:
                - string
                - 'null'
            bay:
              type:
                - string
                - 'null'
            fetchStatus:
              type:
                - string
                - 'null'
              enum:
                - on_its_way
                - at_desk
                - null
            keyHook:
              type: string
              description: Where they hung its key, if they said
            driverId:
              type:
                - string
                - 'null'
              format: uuid
              description: Who drove it there
            at:
              type: string
              format: date-time
          required:
            - location
            - bay
            - fetchStatus
            - driverId
            - at
          description: Disagrees with the record, until it is accepted or dismissed
        stillToArrive:
          type: boolean
          description: Handed over, and still a job because it has not reached the desk
        continuedAs:
          type:
            - string
            - 'null'
          format: uuid
          description: The stay that took over when the car stayed on
        requestedByGuest:
          type: boolean
        requestedFor:
          type:
            - string
            - 'null'
          format: date-time
          description: The time that the guest booked, once its release is requested
        claimedAt:
          type: string
          format: date-time
        parkedAt:
          type:
            - string
            - 'null'
          format: date-time
        releaseRequestedAt:
          type:
            - string
            - 'null'
          format: date-time
        releaseCancelledAt:
          type:
            - string
            - 'null'
          format: date-time
        setOffAt:
          type:
            - string
            - 'null'
          format: date-time
          description: When its fetcher said that it was on its way
        atDeskAt:
          type:
            - string
            - 'null'
          format: date-time
        handedOverAt:
          type:
            - string
            - 'null'
          format: date-time
        lastEventAt:
          type: string
          format: date-time
        tariffId:
          type: string
          format: uuid
        tariff:
          $ref: '#/components/schemas/TariffTerms'
        validation:
          type:
            - object
            - 'null'
          properties:
            tenantId:
              type: string
              format: uuid
            tenantName:
              type: string
            cover:
              $ref: '#/components/schemas/Cover'
            by:
              type: string
              enum:
                - desk
                - reception
                - employer
              description: '`employer` where it pays for its employees'
            at:
              type: string
              format: date-time
            version:
              type:
                - integer
                - 'null'
              description: The vehicle’s version that added this and changed nothing else
            billedMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
              description: The sum of the tenant’s lines, which are written at the handover
          required:
            - tenantId
            - tenantName
            - cover
            - by
            - at
            - version
            - billedMinor
          description: The tenant that pays for some or all of the stay
        pass:
          type:
            - object
            - 'null'
          properties:
            id:
              type: string
              format: uuid
            lastDay:
              type: string
              format: date
              description: With any renewals
            until:
              type:
                - string
                - 'null'
              format: date-time
              description: The stay is free up to then. Null where the pass had lapsed or was in use
            inUseBy:
              type:
                - string
                - 'null'
              description: The token of the car that had the pass, or has it from `until`
            version:
              type:
                - integer
                - 'null'
              description: The vehicle’s version that set this and changed nothing else
          required:
            - id
            - lastDay
            - until
            - inUseBy
            - version
          description: The pass of its plate or its employee, even if lapsed or in use
        billedMinutes:
          type:
            - integer
            - 'null'
        feeMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
        taxMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
        totalMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: The stay’s price, with any tenant’s part, less any goodwill
        chargedMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
          description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
        paidMinor:
          type: integer
          description: Money received, net of refunds and corrections, without tips
        paidBy:
          type: object
          properties:
            cash:
              type: integer
              minimum: 0
              maximum: 1000000000000
            qr:
              type: integer
              minimum: 0
              maximum: 1000000000000
            card:
              type: integer
              minimum: 0
              maximum: 1000000000000
          description: Received by each method, before refunds
        settlement:
          type:
            - string
            - 'null'
          enum:
            - cash
            - qr
            - card
            - skipped
            - free
            - tenant
            - pass
            - null
        paymentId:
          type:
            - string
            - 'null'
          format: uuid
        skip:
          type:
            - object
            - 'null'
          properties:
            reason:
              type: string
              enum:
                - Management guest
                - Tenant agreement
                - Service failure
                - Other
            note:
              type: string
            approvedBy:
              type: string
              format: uuid
            at:
              type: string
              format: date-time
            waivedMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
          required:
            - reason
            - note
            - approvedBy
            - at
            - waivedMinor
        createdBy:
          type: string
          format: uuid
        events:
          type: array
          items:
            $ref: '#/components/schemas/StateEvent'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
          description: Payments and QR codes, without refunds. Empty for drivers
        ledger:
          type: object
          properties:
            lines:
              type: array
              items:
                $ref: '#/components/schemas/BillLine'
            movements:
              type: array
              items:
                $ref: '#/components/schemas/Movement'
          required:
            - lines
            - movements
          description: Every line and movement of the stay. Empty for drivers
        feeHeldAt:
          type:
            - string
            - 'null'
          format: date-time
          description: When a live QR or a part payment froze the fee
        receiptNumber:
          type:
            - string
            - 'null'
          description: Null until the handover, and where the guest was charged nothing
        documents:
          type: array
          items:
            $ref: '#/components/schemas/TaxDocument'
          description: Its tax documents, in order. Empty for drivers
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        people:
          type: object
          additionalProperties:
            type: string
          description: The name behind each user id here; deleted accounts are left out
        ticketUrl:
          type:
            - string
            - 'null'
      required:
        - id
        - siteId
        - serviceId
        - version
        - token
        - plate
        - make
        - colour
        - keyHook
        - conditionNote
        - customerType
        - visitorName
        - visitorPhone
        - employeeId
        - employeeCode
        - employeeName
        - employeeCompany
        - photoUrls
        - ticketSecret
        - state
        - driverId
        - location
        - bay
        - fetchStatus
        - sighting
        - stillToArrive
        - continuedAs
        - requestedByGuest
        - requestedFor
        - claimedAt
        - parkedAt
        - releaseRequestedAt
        - releaseCancelledAt
        - setOffAt
        - atDeskAt
        - handedOverAt
        - lastEventAt
        - tariffId
        - tariff
        - validation
        - pass
        - billedMinutes
        - feeMinor
        - taxMinor
        - totalMinor
        - chargedMinor
        - paidMinor
        - paidBy
        - settlement
        - paymentId
        - skip
        - createdBy
        - events
        - payments
        - ledger
        - feeHeldAt
        - receiptNumber
        - documents
        - photos
        - people
        - ticketUrl
    StateEvent:
      type: object
      properties:
        id:
          type: string
        vehicleId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - claim
            - assign
            - park
            - move
            - request_release
            - assign_fetcher
            - cancel_release
            - start_fetch
            - arrive
            - correct
            - early_return
            - payment
            - skip
            - hand_over
            - refund
            - change_method
            - tip
            - bank_correction
            - name_buyer
            - report_sighting
            - accept_sighting
            - dismiss_sighting
            - complain
            - name_collector
            - continue_stay
            - erase
            - validate
            - remove_validation
            - void_validation
            - credit_tenant
            - review_pass
        from:
          type:
            - string
            - 'null'
          enum:
            - claimed
            - in_route
            - parked
            - release_requested
            - handed_over
            - null
        to:
          type: string
          enum:
            - claimed
            - in_route
            - parked
            - release_requested
            - handed_over
        byUserId:
          type:
            - string
            - 'null'
          format: uuid
          description: Null for the guest’s request and the bank’s confirmation
        driverId:
          type:
            - string
            - 'null'
          format: uuid
          description: The driver that this event gave the vehicle to, or who drove it
        at:
          type: string
          format: date-time
        recordedAt:
          type: string
          format: date-time
          description: When the server heard of it
        detail:
          type: object
          properties:
            location:
              type: string
            bay:
              type: string
            keyHook:
              type: string
            method:
              type: string
              enum:
                - cash
                - qr
                - card
            amountMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
            tipMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
            offline:
              type: boolean
            previousMethod:
              type: string
              enum:
                - cash
                - qr
                - card
            previousMinor:
              type: integer
              minimum: 0
              maximum: 1000000000000
              description: What the desk had entered, with its tip, before a correction
            approvedBy:
              type: string
              format: uuid
            reason:
              type: string
              enum:
                - guest_returned
                - mistaken_claim
            changed:
              type: array
              items:
                type: string
              description: The corrected fields
            previousToken:
              type: string
            previousPlate:
              type: string
            replaced:
              type: array
              items:
                type: string
              description: Which of the make, colour and name became another
            badge:
              type: string
              enum:
                - scanned
                - typed
              description: How the desk named the employee
            fetchStatus:
              type: string
              enum:
                - on_its_way
                - at_desk
            note:
              type: string
            collector:
              type: string
              description: Who collects without a token
            proof:
              type: string
              enum:
                - ticket
                - badge
                - phone
                - document
                - none
            tenantName:
              type: string
            stayId:
              type: string
              format: uuid
              description: The linked stay
      required:
        - id
        - vehicleId
        - kind
        - from
        - to
        - byUserId
        - driverId
        - at
        - recordedAt
        - detail
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        method:
          type: string
          enum:
            - cash
            - qr
            - card
        status:
          type: string
          enum:
            - pending
            - paid
            - failed
            - expired
        amountMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
        tipMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
        receivedMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: Cash handed in; the change is this less the amount and the tip
        offline:
          type: boolean
        takenBy:
          type:
            - string
            - 'null'
          format: uuid
          description: Who took the money or started the QR payment
        reference:
          type:
            - string
            - 'null'
        payload:
          type:
            - string
            - 'null'
          description: The text of the payment QR
        providerRef:
          type:
            - string
            - 'null'
        startedAt:
          type: string
          format: date-time
          description: The moment at which the fee was frozen
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type:
            - string
            - 'null'
          format: date-time
        paidAt:
          type:
            - string
            - 'null'
          format: date-time
      required:
        - id
        - vehicleId
        - siteId
        - method
        - status
        - amountMinor
        - tipMinor
        - receivedMinor
        - offline
        - takenBy
        - reference
        - payload
        - providerRef
        - startedAt
        - createdAt
        - expiresAt
        - paidAt
    BillLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type:
            - string
            - 'null'
          format: uuid
          description: Null for a pass
        siteId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - parking
            - waiver
            - rounding
            - undercharge
            - goodwill
            - pass
        payer:
          type: string
          enum:
            - guest
            - tenant
        tenantId:
          type:
            - string
            - 'null'
          format: uuid
        feeMinor:
          type: integer
          description: Negative where it is taken off, as is the tax
        taxMinor:
          type: integer
        reason:
          type:
            - string
            - 'null'
          enum:
            - Management guest
            - Tenant agreement
            - Service failure
            - Other
            - null
        enteredBy:
          type:
            - string
            - 'null'
          format: uuid
        approvedBy:
          type:
            - string
            - 'null'
          format: uuid
        at:
          type: string
          format: date-time
      required:
        - id
        - vehicleId
        - siteId
        - kind
        - payer
        - tenantId
        - feeMinor
        - taxMinor
        - reason
        - enteredBy
        - approvedBy
        - at
    Movement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type:
            - string
            - 'null'
          format: uuid
          description: Null for a payout or a pass
        siteId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - payment
            - refund
            - payout
        method:
          type: string
          enum:
            - cash
            - qr
            - card
        amountMinor:
          type: integer
          description: Negative for money that went out. It leaves out the tip
        tipMinor:
          type: integer
        receivedMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
        offline:
          type: boolean
        takenBy:
          type:
            - string
            - 'null'
          format: uuid
          description: Whose drawer it counts in
        approvedBy:
          type:
            - string
            - 'null'
          format: uuid
        note:
          type:
            - string
            - 'null'
        reverses:
          type:
            - string
            - 'null'
          format: uuid
        replaces:
          type:
            - string
            - 'null'
          format: uuid
        reference:
          type:
            - string
            - 'null'
          description: That of the payment code
        providerRef:
          type:
            - string
            - 'null'
          description: The card slip’s number or the bank’s reference, perhaps typed
        reportedRef:
          type:
            - string
            - 'null'
          description: The reference as the bank itself sent it
        startedAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
      required:
        - id
        - vehicleId
        - siteId
        - kind
        - method
        - amountMinor
        - tipMinor
        - receivedMinor
        - offline
        - takenBy
        - approvedBy
        - note
        - reverses
        - replaces
        - reference
        - providerRef
        - reportedRef
        - startedAt
        - paidAt
    TaxDocument:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
          description: The stay, or whatever else was sold
        position:
          type: integer
          description: Among the documents of its subject, from 0
        siteId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - receipt
            - invoice
            - credit_note
            - debit_note
            - refund_voucher
        series:
          type:
            - string
            - 'null'
          description: Null for a receipt of release 0.1.0, whose number is its stay’s reference
        number:
          type: string
        at:
          type: string
          format: date-time
          description: When the sale or refund happened, which gives its date and its financial year
        issuedAt:
          type: string
          format: date-time
          description: When the server numbered it
        seller:
          type: object
          properties:
            name:
              type: string
            siteName:
              type: string
            address:
              type:
                - string
                - 'null'
            taxId:
              type:
                - string
                - 'null'
            serviceCode:
              type:
                - string
                - 'null'
            country:
              type:
                - string
                - 'null'
            timezone:
              type: string
            currency:
              type: string
          required:
            - name
            - siteName
            - address
            - taxId
            - serviceCode
            - country
            - timezone
            - currency
        buyer:
          type:
            - object
            - 'null'
          properties:
            name:
              type: string
            taxId:
              type:
                - string
                - 'null'
            address:
              type:
                - string
                - 'null'
          required:
            - name
            - taxId
            - address
        original:
          type:
            - object
            - 'null'
          properties:
            number:
              type: string
            at:
              type: string
              format: date-time
          required:
            - number
            - at
          description: The receipt or invoice that it corrects or replaces
        lines:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                  - parking
                  - waiver
                  - rounding
                  - undercharge
                  - goodwill
                  - pass
              feeMinor:
                type: integer
                description: Negative where it is taken off, as is the tax
              taxMinor:
                type: integer
              ratePct:
                type:
                  - number
                  - 'null'
                description: Null for what is outside tax, such as rounding
              description:
                type: string
                description: Printed in place of the kind’s name
            required:
              - kind
              - feeMinor
              - taxMinor
              - ratePct
        taxes:
          type: array
          items:
            type: object
            properties:
              ratePct:
                type: number
              feeMinor:
                type: integer
                description: The taxable value
              taxMinor:
                type: integer
              parts:
                type: array
                items:
                  type: object
                  properties:
                    name:
                      type: string
                    ratePct:
                      type: number
                    taxMinor:
                      type: integer
                  required:
                    - name
                    - ratePct
                    - taxMinor
                description: None, or they add up to the tax
            required:
              - ratePct
              - feeMinor
              - taxMinor
              - parts
        refundedMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
      required:
        - subjectId
        - position
        - siteId
        - kind
        - series
        - number
        - at
        - issuedAt
        - seller
        - buyer
        - original
        - lines
        - taxes
        - refundedMinor
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        stage:
          type: string
          enum:
            - claim
            - parking
            - handover
            - after_handover
        takenBy:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
      required:
        - id
        - url
        - stage
        - takenBy
        - takenAt
    PaymentReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        method:
          type: string
          enum:
            - cash
            - qr
            - card
        status:
          type: string
          enum:
            - pending
            - paid
            - failed
            - expired
        amountMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
        tipMinor:
          type: integer
          minimum: 0
          maximum: 1000000000000
        receivedMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: Cash handed in; the change is this less the amount and the tip
        offline:
          type: boolean
        takenBy:
          type:
            - string
            - 'null'
          format: uuid
          description: Who took the money or started the QR payment
        reference:
          type:
            - string
            - 'null'
        payload:
          type:
            - string
            - 'null'
          description: The text of the payment QR
        providerRef:
          type:
            - string
            - 'null'
        startedAt:
          type: string
          format: date-time
          description: The moment at which the fee was frozen
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type:
            - string
            - 'null'
          format: date-time
        paidAt:
          type:
            - string
            - 'null'
          format: date-time
        vehicle:
          $ref: '#/components/schemas/Vehicle'
      required:
        - id
        - vehicleId
        - siteId
        - method
        - status
        - amountMinor
        - tipMinor
        - receivedMinor
        - offline
        - takenBy
        - reference
        - payload
        - providerRef
        - startedAt
        - createdAt
        - expiresAt
        - paidAt
        - vehicle
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        phone:
          type:
            - string
            - 'null'
        role:
          type: string
          enum:
            - supervisor
            - driver
            - manager
        siteIds:
          type: array
          items:
            type: string
            format: uuid
          description: A manager works at every site, whatever this lists
        onDuty:
          type: boolean
        available:
          type: boolean
        hasPin:
          type: boolean
        pushToken:
          type: 'null'
      required:
        - id
        - orgId
        - name
        - email
        - phone
        - role
        - siteIds
        - onDuty
        - available
        - hasPin
        - pushToken
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          type: string
        taxId:
          type:
            - string
            - 'null'
        language:
          type: string
          enum:
            - en
            - es
          description: For invitations, and for guests whose browser names no language we have
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - name
        - currency
        - taxId
        - language
        - createdAt
    Tokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
        - accessToken
        - refreshToken
    KnownCar:
      type: object
      properties:
        plate:
          type: string
        make:
          type: string
        colour:
          type: string
        customerType:
          type: string
          enum:
            - visitor
            - employee
        visitorName:
          type:
            - string
            - 'null'
        visitorPhone:
          type:
            - string
            - 'null'
          description: Null for drivers
        employeeId:
          type:
            - string
            - 'null'
          format: uuid
        employeeCode:
          type:
            - string
            - 'null'
        employeeName:
          type:
            - string
            - 'null'
        employeeCompany:
          type:
            - string
            - 'null'
        plateKey:
          type: string
          description: The plate without case or separators, and with look-alike characters as one
        seenAt:
          type: string
          format: date-time
      required:
        - plate
        - make
        - colour
        - customerType
        - visitorName
        - visitorPhone
        - employeeId
        - employeeCode
        - employeeName
        - employeeCompany
        - plateKey
        - seenAt
    Driver:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        onDuty:
          type: boolean
        available:
          type: boolean
      required:
        - id
        - name
        - onDuty
        - available
    Place:
      type: object
      properties:
        token:
          type: string
        location:
          type:
            - string
            - 'null'
        bay:
          type:
            - string
            - 'null'
        keyHook:
          type:
            - string
            - 'null'
        fetchStatus:
          type:
            - string
            - 'null'
          enum:
            - on_its_way
            - at_desk
            - null
      required:
        - token
        - location
        - bay
        - keyHook
        - fetchStatus
    Employee:
      type: object
      properties:
        employeeCode:
          type: string
          minLength: 1
          maxLength: 64
        name:
          type: string
          minLength: 1
          maxLength: 100
        company:
          type: string
          maxLength: 100
          default: ''
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        tenantId:
          type:
            - string
            - 'null'
          format: uuid
          description: The tenant that `company` names
        qrPayload:
          type: string
        verified:
          type: boolean
          description: False for someone first typed in at the desk
      required:
        - employeeCode
        - name
        - id
        - orgId
        - tenantId
        - qrPayload
        - verified
    DirectoryUpdate:
      type: object
      properties:
        revision:
          type: integer
          description: Send this as `since` next time
        whole:
          type: boolean
          description: These entries replace all that the phone holds
        entries:
          type: array
          items:
            type: array
            prefixItems:
              - type: string
                format: uuid
              - type: string
              - type: string
              - type: string
              - type: string
            minItems: 5
            maxItems: 5
            description: id, employeeCode, name, company and the badge’s hash
          description: Added or changed
        unverifiedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Those of these entries that no manager or roster has vouched for
        removedIds:
          type: array
          items:
            type: string
            format: uuid
      required:
        - revision
        - whole
        - entries
        - unverifiedIds
        - removedIds
    Pass:
      type: object
      properties:
        taxRatePct:
          type: number
          minimum: 0
          maximum: 30
        taxInclusive:
          type: boolean
        monthlyMinor:
          type: integer
          minimum: 1
          maximum: 1000000000
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        employeeId:
          type:
            - string
            - 'null'
          format: uuid
        plate:
          type:
            - string
            - 'null'
          description: Null for an employee’s pass
        tenantId:
          type:
            - string
            - 'null'
          format: uuid
          description: Who is billed each month. Null where it was paid at the desk
        firstDay:
          type: string
          format: date
          description: By the site’s clocks
        lastDay:
          type: string
          format: date
          description: Included
        createdAt:
          type: string
          format: date-time
        employeeName:
          type:
            - string
            - 'null'
        employeeCompany:
          type:
            - string
            - 'null'
        tenantName:
          type:
            - string
            - 'null'
        stoppedOn:
          type:
            - string
            - 'null'
          format: date
          description: When its site or employee was deleted, or its employee left its tenant. It holds on no later day
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
      required:
        - taxRatePct
        - taxInclusive
        - monthlyMinor
        - id
        - siteId
        - employeeId
        - plate
        - tenantId
        - firstDay
        - lastDay
        - createdAt
        - employeeName
        - employeeCompany
        - tenantName
        - stoppedOn
        - startsAt
        - endsAt
    HeldPass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type:
            - string
            - 'null'
          format: uuid
        lastDay:
          type: string
          format: date
          description: Included
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        plateKey:
          type:
            - string
            - 'null'
          description: The plate as it is compared
      required:
        - id
        - employeeId
        - lastDay
        - startsAt
        - endsAt
        - plateKey
    PlateReadings:
      type: object
      properties:
        readings:
          type: array
          items:
            type: object
            properties:
              plate:
                type: string
                description: Latin capitals and digits
              confidence:
                type: number
                minimum: 0
                maximum: 1
            required:
              - plate
              - confidence
          description: Up to three, the best first. Empty where the photo shows no plate
        sure:
          type: boolean
          description: Whether the best reading is sure enough to fill in unasked
        box:
          type:
            - object
            - 'null'
          properties:
            left:
              type: number
              minimum: 0
              maximum: 1
            top:
              type: number
              minimum: 0
              maximum: 1
            width:
              type: number
              minimum: 0
              maximum: 1
            height:
              type: number
              minimum: 0
              maximum: 1
          required:
            - left
            - top
            - width
            - height
          description: Where the best reading’s plate is, in shares of the upright photo’s width and height
      required:
        - readings
        - sure
        - box
    SiteCashiers:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
        cashiers:
          type: array
          items:
            type: object
            properties:
              userId:
                type: string
                format: uuid
              name:
                type: string
                description: Empty for a deleted account
              stays:
                type: integer
                description: Those that they ended, or whose QR they showed
              paidMinor:
                type: integer
                description: What those stays’ guests paid, less refunds
              traits:
                type: object
                properties:
                  free:
                    type: integer
                  unparked:
                    type: integer
                  skipped:
                    type: integer
                  validated:
                    type: integer
                  refunded:
                    type: integer
                  offline:
                    type: integer
                  corrected:
                    type: integer
                  byHand:
                    type: integer
                description: How many of the stays have each. `free` left free after parking, and `unparked` without it
              cashUps:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                      format: uuid
                    closedAt:
                      type: string
                      format: date-time
                    differenceMinor:
                      type: integer
                    floatChangeMinor:
                      type: integer
                  required:
                    - id
                    - closedAt
                    - differenceMinor
                    - floatChangeMinor
              standsOut:
                type: array
                items:
                  type: string
                  enum:
                    - stays
                    - takings
                    - free
                    - unparked
                    - skipped
                    - validated
                    - refunded
                    - offline
                    - corrected
                    - byHand
                    - short
                    - over
                    - floats
                description: Where they differ from the others beyond chance
            required:
              - userId
              - name
              - stays
              - paidMinor
              - traits
              - cashUps
              - standsOut
      required:
        - siteId
        - name
        - timezone
        - cashiers
    FlagDetail:
      type:
        - object
        - 'null'
      properties:
        collector:
          type: string
          description: Who collected a car without its token
        previousPlate:
          type: string
        correctedPlate:
          type: string
        note:
          type: string
          description: What the person who raised it wrote
        badge:
          type: string
          enum:
            - scanned
            - typed
          description: How the desk named the employee
        deviceId:
          type: string
          format: uuid
          description: The signed-in device that sent the steps
        day:
          type: string
          description: When the bank booked a deposit
        reference:
          type: string
          description: The payment code that the deposit names
        providerRef:
          type: string
          description: The bank’s reference for it
        tenantName:
          type: string
        checkId:
          type: string
          format: uuid
          description: The key check that raised it
        token:
          type:
            - string
            - 'null'
          description: On an extra key
        keyHook:
          type:
            - string
            - 'null'
          description: Where a key was, or should have been
        handedOverAt:
          type: string
          description: When an extra key’s car was handed over
        cashierId:
          type:
            - string
            - 'null'
          format: uuid
          description: Who handed it over; null for the bank
        otherStays:
          type: integer
          description: How many other stays an extra key fits about as well
        vehicleIds:
          type: array
          items:
            type: string
            format: uuid
          description: The stays of a flag that is about several
    Service:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        name:
          type: string
        tariffId:
          type: string
          format: uuid
        customerTypes:
          type: array
          items:
            type: string
            enum:
              - visitor
              - employee
      required:
        - id
        - siteId
        - name
        - tariffId
        - customerTypes
    SiteWithServices:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        zones:
          type: array
          items:
            type: string
        capacities:
          type: array
          items:
            $ref: '#/components/schemas/Capacity'
          description: How many cars a zone holds, for those that are counted
        timezone:
          type: string
        active:
          type: boolean
        pickupPoint:
          type:
            - string
            - 'null'
          description: Where guests collect their cars
        payee:
          $ref: '#/components/schemas/Payee'
        passPrice:
          type:
            - object
            - 'null'
          properties:
            taxRatePct:
              type: number
              minimum: 0
              maximum: 30
            taxInclusive:
              type: boolean
            monthlyMinor:
              type: integer
              minimum: 1
              maximum: 1000000000
          required:
            - taxRatePct
            - taxInclusive
            - monthlyMinor
          description: Null where no pass is sold
        cardsEnabled:
          type: boolean
        tipsEnabled:
          type: boolean
        cashRoundingMinor:
          type: integer
          minimum: 0
          maximum: 100000
          description: Cash is rounded to the nearest multiple; 0 for none
        country:
          type:
            - string
            - 'null'
          description: ISO 3166-1 alpha-2. Null means that of the site’s time zone
        legalName:
          type:
            - string
            - 'null'
          description: Null means the organisation’s name
        address:
          type:
            - string
            - 'null'
        taxId:
          type:
            - string
            - 'null'
          description: Null means the organisation’s
        serviceCode:
          type:
            - string
            - 'null'
        taxParts:
          type: array
          items:
            $ref: '#/components/schemas/TaxPart'
          description: The named parts of the tax, such as CGST and SGST
        financialYearStart:
          type:
            - integer
            - 'null'
          minimum: 1
          maximum: 12
          description: The month, from 1. Null means April in India, and January elsewhere
        services:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              siteId:
                type: string
                format: uuid
              name:
                type: string
              tariffId:
                type: string
                format: uuid
              customerTypes:
                type: array
                items:
                  type: string
                  enum:
                    - visitor
                    - employee
              tariff:
                $ref: '#/components/schemas/Tariff'
            required:
              - id
              - siteId
              - name
              - tariffId
              - customerTypes
              - tariff
        tenants:
          type: array
          items:
            $ref: '#/components/schemas/SiteTenant'
          description: Those at this site. Left out for drivers
        hasPasses:
          type: boolean
        past:
          type: string
          enum:
            - deleted
            - no_services
          description: 'With `past=true`: why a site that has records has no service'
      required:
        - id
        - orgId
        - name
        - zones
        - timezone
        - active
        - pickupPoint
        - payee
        - cardsEnabled
        - tipsEnabled
        - cashRoundingMinor
        - country
        - legalName
        - address
        - taxId
        - serviceCode
        - taxParts
        - financialYearStart
        - services
    Capacity:
      type: object
      properties:
        zone:
          type: string
        spaces:
          type: integer
          minimum: 0
          maximum: 100000
      required:
        - zone
        - spaces
    Payee:
      oneOf:
        - type: object
          properties:
            scheme:
              type: string
              enum:
                - upi
            name:
              type: string
              minLength: 1
              maxLength: 70
            address:
              type: string
              minLength: 1
              maxLength: 100
            mc:
              type:
                - string
                - 'null'
              description: The four digits of a merchant’s category, as its bank gave them
          required:
            - scheme
            - name
            - address
        - type: object
          properties:
            scheme:
              type: string
              enum:
                - pix
            name:
              type: string
              minLength: 1
              maxLength: 25
            key:
              type: string
              minLength: 1
              maxLength: 77
            city:
              type: string
              minLength: 1
              maxLength: 15
          required:
            - scheme
            - name
            - key
            - city
        - type: object
          properties:
            scheme:
              type: string
              enum:
                - sepa
            name:
              type: string
              minLength: 1
              maxLength: 70
            iban:
              type: string
              minLength: 1
              maxLength: 60
          required:
            - scheme
            - name
            - iban
        - type: object
          properties:
            scheme:
              type: string
              enum:
                - link
            template:
              type: string
              minLength: 1
              maxLength: 300
          required:
            - scheme
            - template
        - type: 'null'
    TaxPart:
      type: object
      properties:
        name:
          type: string
        ratePct:
          type: number
      required:
        - name
        - ratePct
    Tariff:
      type: object
      properties:
        firstHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: The first hour, or other unit. Steps take its place
        perHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: Each hour, or other unit, begun after the first or after the last step
        dailyCapMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: 0 means no cap
        steps:
          type:
            - array
            - 'null'
          items:
            type: object
            properties:
              upToMinutes:
                type: integer
                minimum: 1
                maximum: 44640
              priceMinor:
                type: integer
                minimum: 0
                maximum: 1000000000
            required:
              - upToMinutes
              - priceMinor
          maxItems: 48
          description: The whole price of a stay up to each length
        unitMinutes:
          type:
            - integer
            - 'null'
          minimum: 1
          maximum: 44640
          description: What time is charged by, where that is not the hour
        flatMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000
          description: One price however long the stay, in place of all the above
        graceMinutes:
          type: integer
          minimum: 0
          maximum: 1440
        employeeRateMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
        taxRatePct:
          type: number
          minimum: 0
          maximum: 30
        taxInclusive:
          type: boolean
        freeWait:
          type: boolean
          description: The wait from the request to the desk is not charged
        otherPrices:
          type:
            - array
            - 'null'
          items:
            $ref: '#/components/schemas/OtherPrice'
          maxItems: 50
          description: For visitors who arrive at certain times, by the site’s clocks
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
          description: 'Under a site’s service: the zone that `otherPrices` go by'
      required:
        - firstHourMinor
        - perHourMinor
        - dailyCapMinor
        - graceMinutes
        - employeeRateMinor
        - taxRatePct
        - taxInclusive
        - id
        - name
    OtherPrice:
      type: object
      properties:
        firstHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: The first hour, or other unit. Steps take its place
        perHourMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: Each hour, or other unit, begun after the first or after the last step
        dailyCapMinor:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: 0 means no cap
        steps:
          type:
            - array
            - 'null'
          items:
            type: object
            properties:
              upToMinutes:
                type: integer
                minimum: 1
                maximum: 44640
              priceMinor:
                type: integer
                minimum: 0
                maximum: 1000000000
            required:
              - upToMinutes
              - priceMinor
          maxItems: 48
          description: The whole price of a stay up to each length
        unitMinutes:
          type:
            - integer
            - 'null'
          minimum: 1
          maximum: 44640
          description: What time is charged by, where that is not the hour
        flatMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000
          description: One price however long the stay, in place of all the above
        weekdays:
          type:
            - array
            - 'null'
          items:
            type: string
            enum:
              - mon
              - tue
              - wed
              - thu
              - fri
              - sat
              - sun
          maxItems: 7
        fromTime:
          type:
            - string
            - 'null'
          description: '`HH:MM`'
        untilTime:
          type:
            - string
            - 'null'
          description: Not included. Before `fromTime`, it is on the next morning
        firstDay:
          type:
            - string
            - 'null'
          format: date
        lastDay:
          type:
            - string
            - 'null'
          format: date
          description: Included. Left out, it is the first day
      required:
        - firstHourMinor
        - perHourMinor
        - dailyCapMinor
    SiteTenant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        formerNames:
          type: array
          items:
            type: string
          description: From renames and merges. As a company, each still means it
        visitorCover:
          $ref: '#/components/schemas/Cover'
        paysForEmployees:
          type: boolean
        deskMayValidate:
          type: boolean
          description: A manager and its reception always may
      required:
        - id
        - name
        - formerNames
        - visitorCover
        - paysForEmployees
        - deskMayValidate
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        zones:
          type: array
          items:
            type: string
        capacities:
          type: array
          items:
            $ref: '#/components/schemas/Capacity'
          description: How many cars a zone holds, for those that are counted
        timezone:
          type: string
        active:
          type: boolean
        pickupPoint:
          type:
            - string
            - 'null'
          description: Where guests collect their cars
        payee:
          $ref: '#/components/schemas/Payee'
        passPrice:
          type:
            - object
            - 'null'
          properties:
            taxRatePct:
              type: number
              minimum: 0
              maximum: 30
            taxInclusive:
              type: boolean
            monthlyMinor:
              type: integer
              minimum: 1
              maximum: 1000000000
          required:
            - taxRatePct
            - taxInclusive
            - monthlyMinor
          description: Null where no pass is sold
        cardsEnabled:
          type: boolean
        tipsEnabled:
          type: boolean
        cashRoundingMinor:
          type: integer
          minimum: 0
          maximum: 100000
          description: Cash is rounded to the nearest multiple; 0 for none
        country:
          type:
            - string
            - 'null'
          description: ISO 3166-1 alpha-2. Null means that of the site’s time zone
        legalName:
          type:
            - string
            - 'null'
          description: Null means the organisation’s name
        address:
          type:
            - string
            - 'null'
        taxId:
          type:
            - string
            - 'null'
          description: Null means the organisation’s
        serviceCode:
          type:
            - string
            - 'null'
        taxParts:
          type: array
          items:
            $ref: '#/components/schemas/TaxPart'
          description: The named parts of the tax, such as CGST and SGST
        financialYearStart:
          type:
            - integer
            - 'null'
          minimum: 1
          maximum: 12
          description: The month, from 1. Null means April in India, and January elsewhere
      required:
        - id
        - orgId
        - name
        - zones
        - timezone
        - active
        - pickupPoint
        - payee
        - cardsEnabled
        - tipsEnabled
        - cashRoundingMinor
        - country
        - legalName
        - address
        - taxId
        - serviceCode
        - taxParts
        - financialYearStart
    PassPrice:
      type:
        - object
        - 'null'
      properties:
        taxRatePct:
          type: number
          minimum: 0
          maximum: 30
        taxInclusive:
          type: boolean
        monthlyMinor:
          type: integer
          minimum: 1
          maximum: 1000000000
      required:
        - taxRatePct
        - taxInclusive
        - monthlyMinor
    MonthEnd:
      type: object
      properties:
        month:
          type: string
          description: '`YYYY-MM`, by the site’s clocks'
        currentMonth:
          type: string
          description: '`YYYY-MM`, by the site’s clocks'
        unissuedMonths:
          type: array
          items:
            type: string
            description: '`YYYY-MM`, by the site’s clocks'
          description: Months that have ended with statements still to issue
        statements:
          type: array
          items:
            type: object
            properties:
              tenantId:
                type: string
                format: uuid
              tenantName:
                type: string
              mergedInto:
                type:
                  - string
                  - 'null'
                description: The name of the tenant that has taken it over, with its debts
              email:
                type:
                  - string
                  - 'null'
                description: Where a statement would be sent now
              isDeleted:
                type: boolean
              month:
                type: string
                description: '`YYYY-MM`, by the site’s clocks'
              lineCount:
                type: integer
              feeMinor:
                type: integer
              taxMinor:
                type: integer
              totalMinor:
                type: integer
              issued:
                type:
                  - object
                  - 'null'
                properties:
                  id:
                    type: string
                    format: uuid
                  at:
                    type: string
                    format: date-time
                  number:
                    type:
                      - string
                      - 'null'
                    description: Of its invoice or credit note. A statement that comes to nothing has none
                  paidMinor:
                    type: integer
                  owedMinor:
                    type: integer
                    description: After payments and the tenant’s credits. Negative for credit not yet used
                  mail:
                    type: string
                    enum:
                      - queued
                      - sent
                      - failed
                      - refused
                      - no_address
                  mailTo:
                    type:
                      - string
                      - 'null'
                required:
                  - id
                  - at
                  - number
                  - paidMinor
                  - owedMinor
                  - mail
                  - mailTo
                description: Null for a preview
            required:
              - tenantId
              - tenantName
              - mergedInto
              - email
              - isDeleted
              - month
              - lineCount
              - feeMinor
              - taxMinor
              - totalMinor
              - issued
        unsettled:
          type: array
          items:
            type: object
            properties:
              tenantId:
                type: string
                format: uuid
              tenantName:
                type: string
              mergedInto:
                type:
                  - string
                  - 'null'
                description: The name of the tenant that has taken it over, with its debts
              email:
                type:
                  - string
                  - 'null'
                description: Where a statement would be sent now
              isDeleted:
                type: boolean
              month:
                type: string
                description: '`YYYY-MM`, by the site’s clocks'
              lineCount:
                type: integer
              feeMinor:
                type: integer
              taxMinor:
                type: integer
              totalMinor:
                type: integer
              issued:
                type:
                  - object
                  - 'null'
                properties:
                  id:
                    type: string
                    format: uuid
                  at:
                    type: string
                    format: date-time
                  number:
                    type:
                      - string
                      - 'null'
                    description: Of its invoice or credit note. A statement that comes to nothing has none
                  paidMinor:
                    type: integer
                  owedMinor:
                    type: integer
                    description: After payments and the tenant’s credits. Negative for credit not yet used
                  mail:
                    type: string
                    enum:
                      - queued
                      - sent
                      - failed
                      - refused
                      - no_address
                  mailTo:
                    type:
                      - string
                      - 'null'
                required:
                  - id
                  - at
                  - number
                  - paidMinor
                  - owedMinor
                  - mail
                  - mailTo
                description: Null for a preview
            required:
              - tenantId
              - tenantName
              - mergedInto
              - email
              - isDeleted
              - month
              - lineCount
              - feeMinor
              - taxMinor
              - totalMinor
              - issued
          description: Those of any month that are owing or in credit, oldest first
      required:
        - month
        - currentMonth
        - unissuedMonths
        - statements
        - unsettled
    TenantStatement:
      type: object
      properties:
        tenantId:
          type: string
          format: uuid
        tenantName:
          type: string
        mergedInto:
          type:
            - string
            - 'null'
          description: The name of the tenant that has taken it over, with its debts
        email:
          type:
            - string
            - 'null'
          description: Where a statement would be sent now
        isDeleted:
          type: boolean
        month:
          type: string
          description: '`YYYY-MM`, by the site’s clocks'
        lineCount:
          type: integer
        feeMinor:
          type: integer
        taxMinor:
          type: integer
        totalMinor:
          type: integer
        issued:
          type:
            - object
            - 'null'
          properties:
            id:
              type: string
              format: uuid
            at:
              type: string
              format: date-time
            number:
              type:
                - string
                - 'null'
              description: Of its invoice or credit note. A statement that comes to nothing has none
            paidMinor:
              type: integer
            owedMinor:
              type: integer
              description: After payments and the tenant’s credits. Negative for credit not yet used
            mail:
              type: string
              enum:
                - queued
                - sent
                - failed
                - refused
                - no_address
            mailTo:
              type:
                - string
                - 'null'
          required:
            - id
            - at
            - number
            - paidMinor
            - owedMinor
            - mail
            - mailTo
          description: Null for a preview
        timezone:
          type: string
        currentMonth:
          type: string
          description: '`YYYY-MM`, by the site’s clocks'
        lines:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              kind:
                type: string
                enum:
                  - parking
                  - waiver
                  - rounding
                  - undercharge
                  - goodwill
                  - pass
              vehicleId:
                type:
                  - string
                  - 'null'
                format: uuid
                description: Null for a pass
              at:
                type: string
                format: date-time
              feeMinor:
                type: integer
              taxMinor:
                type: integer
              totalMinor:
                type: integer
              ratePct:
                type: number
              localTime:
                type: string
                description: '`YYYY-MM-DD HH:MM`, by the site’s clocks'
              name:
                type:
                  - string
                  - 'null'
                description: The visitor, the employee or the pass’s holder
              token:
                type:
                  - string
                  - 'null'
              plate:
                type:
                  - string
                  - 'null'
              minutes:
                type:
                  - integer
                  - 'null'
              validatedBy:
                type:
                  - string
                  - 'null'
                enum:
                  - desk
                  - reception
                  - employer
                  - null
                description: '`employer` where it pays for its employees'
              passMonth:
                type:
                  - string
                  - 'null'
              passDays:
                type:
                  - integer
                  - 'null'
            required:
              - id
              - kind
              - vehicleId
              - at
              - feeMinor
              - taxMinor
              - totalMinor
              - ratePct
              - localTime
              - name
              - token
              - plate
              - minutes
              - validatedBy
              - passMonth
              - passDays
          description: Fewer than `lineCount` once their stays are purged
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Remittance'
        url:
          type:
            - string
            - 'null'
          description: Its private, printable page
      required:
        - tenantId
        - tenantName
        - mergedInto
        - email
        - isDeleted
        - month
        - lineCount
        - feeMinor
        - taxMinor
        - totalMinor
        - issued
        - timezone
        - currentMonth
        - lines
        - payments
        - url
    Remittance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          type: string
          enum:
            - transfer
            - cheque
            - cash
            - card
        amountMinor:
          type: integer
          description: Negative where it goes to the tenant
        paidAt:
          type: string
          format: date-time
        note:
          type:
            - string
            - 'null'
        reverses:
          type:
            - string
            - 'null'
          format: uuid
        enteredByName:
          type: string
          description: Empty for a deleted account
      required:
        - id
        - method
        - amountMinor
        - paidAt
        - note
        - reverses
        - enteredByName
    ListedTenant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        formerNames:
          type: array
          items:
            type: string
          description: From renames and merges. As a company, each still means it
        email:
          type:
            - string
            - 'null'
        billingName:
          type:
            - string
            - 'null'
        billingAddress:
          type:
            - string
            - 'null'
        taxId:
          type:
            - string
            - 'null'
        siteIds:
          type: array
          items:
            type: string
            format: uuid
          description: Where its terms hold
        visitorCover:
          $ref: '#/components/schemas/Cover'
        paysForEmployees:
          type: boolean
        deskMayValidate:
          type: boolean
          description: A manager and its reception always may
        monthlyLimitMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: For its visitors’ stays at all sites, with tax
        employeeCount:
          type: integer
      required:
        - id
        - name
        - formerNames
        - email
        - billingName
        - billingAddress
        - taxId
        - siteIds
        - visitorCover
        - paysForEmployees
        - deskMayValidate
        - monthlyLimitMinor
        - employeeCount
    Tenant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        formerNames:
          type: array
          items:
            type: string
          description: From renames and merges. As a company, each still means it
        email:
          type:
            - string
            - 'null'
        billingName:
          type:
            - string
            - 'null'
        billingAddress:
          type:
            - string
            - 'null'
        taxId:
          type:
            - string
            - 'null'
        siteIds:
          type: array
          items:
            type: string
            format: uuid
          description: Where its terms hold
        visitorCover:
          $ref: '#/components/schemas/Cover'
        paysForEmployees:
          type: boolean
        deskMayValidate:
          type: boolean
          description: A manager and its reception always may
        monthlyLimitMinor:
          type:
            - integer
            - 'null'
          minimum: 0
          maximum: 1000000000000
          description: For its visitors’ stays at all sites, with tax
      required:
        - id
        - name
        - formerNames
        - email
        - billingName
        - billingAddress
        - taxId
        - siteIds
        - visitorCover
        - paysForEmployees
        - deskMayValidate
        - monthlyLimitMinor
    Profile:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        organisation:
          $ref: '#/components/schemas/Organisation'
        publicUrl:
          type: string
          description: Where guests reach this server
      required:
        - user
        - organisation
        - publicUrl
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type:
            - string
            - 'null'
        lastSeenAt:
          type: string
          format: date-time
          description: Up to 15 minutes behind
        isCurrent:
          type: boolean
          description: This request came from it
      required:
        - id
        - deviceName
        - lastSeenAt
        - isCurrent
  parameters: {}
paths:
  /vehicles:
    get:
      tags:
        - vehicles
      summary: A site’s open vehicles, and those still to arrive at the desk
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - vehicles
      summary: Claim a vehicle; it stays Claimed if its driver is not available
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                plate:
                  type: string
                make:
                  type: string
                  maxLength: 40
                  default: ''
                colour:
                  type: string
                  maxLength: 30
                  default: ''
                keyHook:
                  type:
                    - string
                    - 'null'
                  maxLength: 8
                customerType:
                  type: string
                  enum:
                    - visitor
                    - employee
                visitorName:
                  type:
                    - string
                    - 'null'
                  maxLength: 100
                visitorPhone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                employeeId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                employee:
                  type:
                    - object
                    - 'null'
                  properties:
                    employeeCode:
                      type: string
                      minLength: 1
                      maxLength: 64
                    name:
                      type: string
                      minLength: 1
                      maxLength: 100
                    company:
                      type: string
                      maxLength: 100
                      default: ''
                  required:
                    - employeeCode
                    - name
                  description: Manual entry, in place of `employeeId`
                occurredAt:
                  type: string
                  format: date-time
                id:
                  type: string
                  format: uuid
                siteId:
                  type: string
                  format: uuid
                serviceId:
                  type: string
                  format: uuid
                driverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                conditionNote:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                badge:
                  type: string
                  enum:
                    - scanned
                    - typed
                  description: How the desk named the employee
                tenantId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                  description: Validates a visitor’s stay
                offline:
                  type: boolean
                  description: The guest was told without the server’s answer, so what would be refused is flagged
                ticketSecret:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: Random; lets a phone issue the guest’s ticket offline
              required:
                - token
                - plate
                - customerType
                - siteId
                - serviceId
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/transition:
    post:
      tags:
        - vehicles
      summary: Move to the next state; naming the present one changes the driver or the bay
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
                location:
                  type: string
                  minLength: 1
                  maxLength: 30
                bay:
                  type: string
                  minLength: 1
                  maxLength: 10
                keyHook:
                  type: string
                  maxLength: 8
                  description: Where its key now hangs. Blank for none; left out, it stays
                action:
                  type: string
                  enum:
                    - assign
                    - park
                    - move
                    - cancel_release
                    - request_release
                    - assign_fetcher
                    - hand_over
                to:
                  type: string
                  enum:
                    - claimed
                    - in_route
                    - parked
                    - release_requested
                    - handed_over
                  description: 'Without `action`: whichever action leads to this state'
                driverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                  description: Who gets the job or, for a move, who drove
                startedAt:
                  type: string
                  format: date-time
                  description: 'For a handover: when the fee was frozen'
              required:
                - expectedVersion
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}:
    get:
      tags:
        - vehicles
      summary: A vehicle with its timeline, payments and photos
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/VehicleDetail'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/fetch:
    post:
      tags:
        - vehicles
      summary: Report that a vehicle is on its way, or at the desk
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                status:
                  type: string
                  enum:
                    - on_its_way
                    - at_desk
              required:
                - status
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/details:
    put:
      tags:
        - vehicles
      summary: Replace the car’s and the customer’s details
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                plate:
                  type: string
                make:
                  type: string
                  maxLength: 40
                  default: ''
                colour:
                  type: string
                  maxLength: 30
                  default: ''
                keyHook:
                  type:
                    - string
                    - 'null'
                  maxLength: 8
                customerType:
                  type: string
                  enum:
                    - visitor
                    - employee
                visitorName:
                  type:
                    - string
                    - 'null'
                  maxLength: 100
                visitorPhone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                employeeId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                employee:
                  type:
                    - object
                    - 'null'
                  properties:
                    employeeCode:
                      type: string
                      minLength: 1
                      maxLength: 64
                    name:
                      type: string
                      minLength: 1
                      maxLength: 100
                    company:
                      type: string
                      maxLength: 100
                      default: ''
                  required:
                    - employeeCode
                    - name
                  description: Manual entry, in place of `employeeId`
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
              required:
                - token
                - plate
                - customerType
                - expectedVersion
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    patch:
      tags:
        - vehicles
      summary: Correct only the details that are sent
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                plate:
                  type: string
                make:
                  type: string
                  maxLength: 40
                  default: ''
                colour:
                  type: string
                  maxLength: 30
                  default: ''
                keyHook:
                  type:
                    - string
                    - 'null'
                  maxLength: 8
                customerType:
                  type: string
                  enum:
                    - visitor
                    - employee
                visitorName:
                  type:
                    - string
                    - 'null'
                  maxLength: 100
                visitorPhone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                employeeId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                employee:
                  type:
                    - object
                    - 'null'
                  properties:
                    employeeCode:
                      type: string
                      minLength: 1
                      maxLength: 64
                    name:
                      type: string
                      minLength: 1
                      maxLength: 100
                    company:
                      type: string
                      maxLength: 100
                      default: ''
                  required:
                    - employeeCode
                    - name
                  description: Manual entry, in place of `employeeId`
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
                serviceId:
                  type: string
                  format: uuid
                  description: Another of the site’s services, whose tariff then prices the whole stay
                ticketSecret:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: Random; replaces the guest’s link, and ends the old one
              required:
                - expectedVersion
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/early-return:
    post:
      tags:
        - vehicles
      summary: Take a vehicle that is not parked yet straight to its release
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
                reason:
                  type: string
                  enum:
                    - guest_returned
                    - mistaken_claim
              required:
                - expectedVersion
                - reason
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/sighting:
    post:
      tags:
        - vehicles
      summary: Say where a car was left, after the move itself lost a race
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                location:
                  type: string
                  minLength: 1
                  maxLength: 30
                bay:
                  type: string
                  minLength: 1
                  maxLength: 10
                keyHook:
                  type: string
                  maxLength: 8
                  description: Where its key now hangs. Blank for none; left out, it stays
                fetchStatus:
                  type: string
                  enum:
                    - on_its_way
                    - at_desk
                  description: For a car that has left its bay
                driverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                  description: Who drove it there. A driver can name only themself
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type:
                      - object
                      - 'null'
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      serviceId:
                        type: string
                        format: uuid
                      version:
                        type: integer
                      token:
                        type: string
                      plate:
                        type: string
                      make:
                        type: string
                      colour:
                        type: string
                      keyHook:
                        type:
                          - string
                          - 'null'
                      conditionNote:
                        type:
                          - string
                          - 'null'
                      customerType:
                        type: string
                        enum:
                          - visitor
                          - employee
                      visitorName:
                        type:
                          - string
                          - 'null'
                      visitorPhone:
                        type:
                          - string
                          - 'null'
                        description: Null for drivers
                      employeeId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      employeeCode:
                        type:
                          - string
                          - 'null'
                      employeeName:
                        type:
                          - string
                          - 'null'
                      employeeCompany:
                        type:
                          - string
                          - 'null'
                      photoUrls:
                        type: array
                        items:
                          type: string
                        description: Paths on this server; add `?size=thumb` for a thumbnail
                      ticketSecret:
                        type:
                          - string
                          - 'null'
                        description: The last part of the guest’s link; null for drivers
                      state:
                        type: string
                        enum:
                          - claimed
                          - in_route
                          - parked
                          - release_requested
                          - handed_over
                      driverId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: Who parks it or, once its release is requested, who fetches it
                      location:
                        type:
                          - string
                          - 'null'
                      bay:
                        type:
                          - string
                          - 'null'
                      fetchStatus:
                        type:
                          - string
                          - 'null'
                        enum:
                          - on_its_way
                          - at_desk
                          - null
                      sighting:
                        type:
                          - object
                          - 'null'
                        properties:
                          location:
                            type:
                              - string
                              - 'null'
                          bay:
                            type:
                              - string
                              - 'null'
                          fetchStatus:
                            type:
                              - string
                              - 'null'
                            enum:
                              - on_its_way
                              - at_desk
                              - null
                          keyHook:
                            type: string
                            description: Where they hung its key, if they said
                          driverId:
                            type:
                              - string
                              - 'null'
                            format: uuid
                            description: Who drove it there
                          at:
                            type: string
                            format: date-time
                        required:
                          - location
                          - bay
                          - fetchStatus
                          - driverId
                          - at
                        description: Disagrees with the record, until it is accepted or dismissed
                      stillToArrive:
                        type: boolean
                        description: Handed over, and still a job because it has not reached the desk
                      continuedAs:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: The stay that took over when the car stayed on
                      requestedByGuest:
                        type: boolean
                      requestedFor:
                        type:
                          - string
                          - 'null'
                        format: date-time
                        description: The time that the guest booked, once its release is requested
                      claimedAt:
                        type: string
                        format: date-time
                      parkedAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      releaseRequestedAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      releaseCancelledAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      setOffAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                        description: When its fetcher said that it was on its way
                      atDeskAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      handedOverAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      lastEventAt:
                        type: string
                        format: date-time
                      tariffId:
                        type: string
                        format: uuid
                      tariff:
                        $ref: '#/components/schemas/TariffTerms'
                      validation:
                        type:
                          - object
                          - 'null'
                        properties:
                          tenantId:
                            type: string
                            format: uuid
                          tenantName:
                            type: string
                          cover:
                            $ref: '#/components/schemas/Cover'
                          by:
                            type: string
                            enum:
                              - desk
                              - reception
                              - employer
                            description: '`employer` where it pays for its employees'
                          at:
                            type: string
                            format: date-time
                          version:
                            type:
                              - integer
                              - 'null'
                            description: The vehicle’s version that added this and changed nothing else
                          billedMinor:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                            description: The sum of the tenant’s lines, which are written at the handover
                        required:
                          - tenantId
                          - tenantName
                          - cover
                          - by
                          - at
                          - version
                          - billedMinor
                        description: The tenant that pays for some or all of the stay
                      pass:
                        type:
                          - object
                          - 'null'
                        properties:
                          id:
                            type: string
                            format: uuid
                          lastDay:
                            type: string
                            format: date
                            description: With any renewals
                          until:
                            type:
                              - string
                              - 'null'
                            format: date-time
                            description: The stay is free up to then. Null where the pass had lapsed or was in use
                          inUseBy:
                            type:
                              - string
                              - 'null'
                            description: The token of the car that had the pass, or has it from `until`
                          version:
                            type:
                              - integer
                              - 'null'
                            description: The vehicle’s version that set this and changed nothing else
                        required:
                          - id
                          - lastDay
                          - until
                          - inUseBy
                          - version
                        description: The pass of its plate or its employee, even if lapsed or in use
                      billedMinutes:
                        type:
                          - integer
                          - 'null'
                      feeMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                      taxMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                      totalMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                        description: The stay’s price, with any tenant’s part, less any goodwill
                      chargedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                        description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
                      paidMinor:
                        type: integer
                        description: Money received, net of refunds and corrections, without tips
                      paidBy:
                        type: object
                        properties:
                          cash:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                          qr:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                          card:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                        description: Received by each method, before refunds
                      settlement:
                        type:
                          - string
                          - 'null'
                        enum:
                          - cash
                          - qr
                          - card
                          - skipped
                          - free
                          - tenant
                          - pass
                          - null
                      paymentId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      skip:
                        type:
                          - object
                          - 'null'
                        properties:
                          reason:
                            type: string
                            enum:
                              - Management guest
                              - Tenant agreement
                              - Service failure
                              - Other
                          note:
                            type: string
                          approvedBy:
                            type: string
                            format: uuid
                          at:
                            type: string
                            format: date-time
                          waivedMinor:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                        required:
                          - reason
                          - note
                          - approvedBy
                          - at
                          - waivedMinor
                      createdBy:
                        type: string
                        format: uuid
                    required:
                      - id
                      - siteId
                      - serviceId
                      - version
                      - token
                      - plate
                      - make
                      - colour
                      - keyHook
                      - conditionNote
                      - customerType
                      - visitorName
                      - visitorPhone
                      - employeeId
                      - employeeCode
                      - employeeName
                      - employeeCompany
                      - photoUrls
                      - ticketSecret
                      - state
                      - driverId
                      - location
                      - bay
                      - fetchStatus
                      - sighting
                      - stillToArrive
                      - continuedAs
                      - requestedByGuest
                      - requestedFor
                      - claimedAt
                      - parkedAt
                      - releaseRequestedAt
                      - releaseCancelledAt
                      - setOffAt
                      - atDeskAt
                      - handedOverAt
                      - lastEventAt
                      - tariffId
                      - tariff
                      - validation
                      - pass
                      - billedMinutes
                      - feeMinor
                      - taxMinor
                      - totalMinor
                      - chargedMinor
                      - paidMinor
                      - paidBy
                      - settlement
                      - paymentId
                      - skip
                      - createdBy
                    description: Null for a driver who may not see the vehicle
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/sighting/answer:
    post:
      tags:
        - vehicles
      summary: Put a car where it was seen, or keep the record as it is
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
                accept:
                  type: boolean
              required:
                - expectedVersion
                - accept
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/complaints:
    post:
      tags:
        - vehicles
      summary: Record a guest’s complaint for Review, up to 7 days after the handover
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                note:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - note
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/continue:
    post:
      tags:
        - vehicles
      summary: Continue a handed-over stay as a linked one, with its bay, photos and ticket link
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  description: The new stay’s, made by the caller so that a repeat changes nothing
                token:
                  type: string
                  description: Where another car has taken its token since
                inBay:
                  type: boolean
                  description: Whether it stands in its bay; left out, as the record has it
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/photos:
    post:
      tags:
        - vehicles
      summary: Add a JPEG, PNG or WebP photo
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                photo:
                  type: string
                  format: binary
                  description: At most 10485760 bytes
                occurredAt:
                  type: string
                  format: date-time
                id:
                  type: string
                  format: uuid
                stage:
                  type: string
                  enum:
                    - claim
                    - parking
                    - handover
                    - after_handover
                  default: claim
              required:
                - photo
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      photoUrls:
                        type: array
                        items:
                          type: string
                        description: Paths on this server; add `?size=thumb` for a thumbnail
                    required:
                      - photoUrls
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/photos/{photoId}:
    get:
      tags:
        - vehicles
      summary: A photo or its thumbnail
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: photoId
          in: path
        - schema:
            type: string
            enum:
              - full
              - thumb
            default: full
          required: false
          name: size
          in: query
      responses:
        '200':
          description: Success
          content:
            image/jpeg:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments:
    post:
      tags:
        - payments
      summary: Record cash or a card, or start a QR payment
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  properties:
                    occurredAt:
                      type: string
                      format: date-time
                    id:
                      type: string
                      format: uuid
                    vehicleId:
                      type: string
                      format: uuid
                    tipMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: On top of the amount
                    startedAt:
                      type: string
                      format: date-time
                      description: When the fee was frozen
                    quotedMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: What the customer was told that they owe
                    offline:
                      type: boolean
                      description: The money was taken without the server’s answer
                    handedOver:
                      type: boolean
                      description: Offline, this money ended the stay, so it does here too, whatever stage the vehicle is at
                    onlyIfOwed:
                      type: boolean
                      description: Online, refuse with `already_paid` where the stay is settled, in place of recording a refund due
                    method:
                      type: string
                      enum:
                        - cash
                    receivedMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                  required:
                    - vehicleId
                    - method
                    - receivedMinor
                - type: object
                  properties:
                    occurredAt:
                      type: string
                      format: date-time
                    id:
                      type: string
                      format: uuid
                    vehicleId:
                      type: string
                      format: uuid
                    tipMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: On top of the amount
                    startedAt:
                      type: string
                      format: date-time
                      description: When the fee was frozen
                    quotedMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: What the customer was told that they owe
                    offline:
                      type: boolean
                      description: The money was taken without the server’s answer
                    handedOver:
                      type: boolean
                      description: Offline, this money ended the stay, so it does here too, whatever stage the vehicle is at
                    onlyIfOwed:
                      type: boolean
                      description: Online, refuse with `already_paid` where the stay is settled, in place of recording a refund due
                    method:
                      type: string
                      enum:
                        - card
                    amountMinor:
                      type: integer
                      minimum: 1
                      maximum: 1000000000000
                      description: Left out for all that is owed
                    providerRef:
                      type:
                        - string
                        - 'null'
                      maxLength: 100
                      description: The number on the terminal’s slip
                  required:
                    - vehicleId
                    - method
                - type: object
                  properties:
                    occurredAt:
                      type: string
                      format: date-time
                    id:
                      type: string
                      format: uuid
                    vehicleId:
                      type: string
                      format: uuid
                    tipMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: On top of the amount
                    startedAt:
                      type: string
                      format: date-time
                      description: When the fee was frozen
                    method:
                      type: string
                      enum:
                        - qr
                    amountMinor:
                      type: integer
                      minimum: 1
                      maximum: 1000000000000
                      description: Left out for all that is owed
                  required:
                    - vehicleId
                    - method
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}:
    get:
      tags:
        - payments
      summary: A payment and its vehicle
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/confirm:
    post:
      tags:
        - payments
      summary: Confirm a QR payment by the bank’s reference, which is flagged for review
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                occurredAt:
                  type: string
                  format: date-time
                providerRef:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: The bank’s own reference for the transfer
                amountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000000
                  description: Left out for all that the code still asks
                tipMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000000
                  description: What the guest sent on top, and meant to
              required:
                - providerRef
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/cancel:
    post:
      tags:
        - payments
      summary: Expire a pending QR payment; any other payment is left as it is
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/refund:
    post:
      tags:
        - payments
      summary: Pay back some or all that this payment’s stay has paid, with a manager’s PIN
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                amountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000000
                method:
                  type: string
                  enum:
                    - cash
                    - qr
                    - card
                  description: How the money went back; `qr` is a bank transfer
                expectedVersion:
                  type: number
                  minimum: 0
                id:
                  type: string
                  format: uuid
                  description: Made by the caller, so that a repeat changes nothing
                note:
                  type: string
                  maxLength: 300
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - amountMinor
                - method
                - note
                - pin
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/method:
    post:
      tags:
        - payments
      summary: Replace a payment or a refund with one of the right method, tip or card amount, with a manager’s PIN
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                method:
                  type: string
                  enum:
                    - cash
                    - qr
                    - card
                providerRef:
                  type:
                    - string
                    - 'null'
                  maxLength: 100
                  description: The bank’s reference, which a QR payment needs, or a card’s slip number
                id:
                  type: string
                  format: uuid
                  description: Made by the caller, so that a repeat changes nothing
                note:
                  type: string
                  maxLength: 300
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                amountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000000
                  description: What a card really paid, without its tip
                tipMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000000
                  description: A payment’s real tip
              required:
                - method
                - note
                - pin
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/tip:
    post:
      tags:
        - payments
      summary: Keep what a transfer paid beyond its QR code as a tip
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PaymentReply'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payouts:
    post:
      tags:
        - payouts
      summary: Record cash paid out of your drawer, with a manager’s PIN
      description: 'Roles: supervisor, manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteId:
                  type: string
                  format: uuid
                amountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000000
                id:
                  type: string
                  format: uuid
                  description: Made by the caller, so that a repeat changes nothing
                note:
                  type: string
                  maxLength: 300
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - siteId
                - amountMinor
                - id
                - note
                - pin
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Movement'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    get:
      tags:
        - payouts
      summary: Your payouts at a site that are uncounted or under a week old, newest first, bar cancelled ones
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        vehicleId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                          description: Null for a payout or a pass
                        siteId:
                          type: string
                          format: uuid
                        kind:
                          type: string
                          enum:
                            - payment
                            - refund
                            - payout
                        method:
                          type: string
                          enum:
                            - cash
                            - qr
                            - card
                        amountMinor:
                          type: integer
                          description: Negative for money that went out. It leaves out the tip
                        tipMinor:
                          type: integer
                        receivedMinor:
                          type:
                            - integer
                            - 'null'
                          minimum: 0
                          maximum: 1000000000000
                        offline:
                          type: boolean
                        takenBy:
                          type:
                            - string
                            - 'null'
                          format: uuid
                          description: Whose drawer it counts in
                        approvedBy:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        note:
                          type:
                            - string
                            - 'null'
                        reverses:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        replaces:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        reference:
                          type:
                            - string
                            - 'null'
                          description: That of the payment code
                        providerRef:
                          type:
                            - string
                            - 'null'
                          description: The card slip’s number or the bank’s reference, perhaps typed
                        reportedRef:
                          type:
                            - string
                            - 'null'
                          description: The reference as the bank itself sent it
                        startedAt:
                          type: string
                          format: date-time
                        paidAt:
                          type: string
                          format: date-time
                        counted:
                          type: boolean
                          description: It is in a cash-up
                      required:
                        - id
                        - vehicleId
                        - siteId
                        - kind
                        - method
                        - amountMinor
                        - tipMinor
                        - receivedMinor
                        - offline
                        - takenBy
                        - approvedBy
                        - note
                        - reverses
                        - replaces
                        - reference
                        - providerRef
                        - reportedRef
                        - startedAt
                        - paidAt
                        - counted
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payouts/{id}/cancel:
    post:
      tags:
        - payouts
      summary: Reverse a payout, with a manager’s PIN. A repeat gets the same reversal
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  maxLength: 300
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - note
                - pin
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Movement'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/events:
    get:
      tags:
        - sites
      summary: A site’s changes as server-sent events
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            text/event-stream:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /activity:
    get:
      tags:
        - activity
      summary: Every Admin change, sign-out of a device, export and erasure, newest first
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            maxLength: 40
          required: false
          name: subject
          in: query
        - schema:
            type: string
            format: uuid
          required: false
          name: byUserId
          in: query
        - schema:
            type: string
            format: date
          required: false
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: false
          description: The last day, included
          name: to
          in: query
        - schema:
            type: string
            default: UTC
            description: Where those days are
          required: false
          description: Where those days are
          name: timezone
          in: query
        - schema:
            type: string
            pattern: ^\d{1,15}$
            description: The `nextCursor` of the page before
          required: false
          description: The `nextCursor` of the page before
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                            at:
                              type: string
                              format: date-time
                            byUserId:
                              type: string
                              format: uuid
                            byName:
                              type: string
                              description: Empty for a deleted account
                            subject:
                              type: string
                              description: What it is about, such as tariff, payee, session, export or guest
                            verb:
                              type: string
                              enum:
                                - create
                                - update
                                - delete
                                - import
                                - export
                                - erase
                            recordId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                              description: The record or, where that has no name, the one that it belongs to
                            before:
                              type:
                                - object
                                - 'null'
                              additionalProperties: {}
                              description: The fields that changed, as they were. Null for something new
                            after:
                              type:
                                - object
                                - 'null'
                              additionalProperties: {}
                              description: As they became. Null for something deleted. A secret reads •••
                            names:
                              type: object
                              additionalProperties:
                                type: string
                              description: The present name behind each id here
                          required:
                            - id
                            - at
                            - byUserId
                            - byName
                            - subject
                            - verb
                            - recordId
                            - before
                            - after
                            - names
                      nextCursor:
                        type:
                          - string
                          - 'null'
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /activity/subjects:
    get:
      tags:
        - activity
      summary: The subjects that the organisation’s activity has entries about
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: string
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /approvers:
    get:
      tags:
        - approvers
      summary: The managers who have set a PIN, and so can approve a skip, a refund or a payout
      description: 'Roles: supervisor, manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        name:
                          type: string
                      required:
                        - id
                        - name
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/skip:
    post:
      tags:
        - vehicles
      summary: Waive what is owed and hand the vehicle over, with a manager’s PIN
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  enum:
                    - Management guest
                    - Tenant agreement
                    - Service failure
                    - Other
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                occurredAt:
                  type: string
                  format: date-time
                expectedVersion:
                  type: number
                  minimum: 0
                startedAt:
                  type: string
                  format: date-time
                  description: When the fee was frozen
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - reason
                - expectedVersion
                - pin
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/collector:
    post:
      tags:
        - vehicles
      summary: Record who collects a car without its token. With no proof, or wrong digits, and no PIN, it is flagged
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: Who collects the car
                proof:
                  type: string
                  enum:
                    - ticket
                    - badge
                    - phone
                    - document
                    - none
                digits:
                  type:
                    - string
                    - 'null'
                  maxLength: 20
                  description: 'For `phone`: at least the last four of the claim’s number. Never stored'
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                  description: For `none`, unless a manager gives their PIN
                occurredAt:
                  type: string
                  format: date-time
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - name
                - proof
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /auth/code:
    post:
      tags:
        - auth
      summary: E-mail a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
              required:
                - email
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /auth/verify:
    post:
      tags:
        - auth
      summary: Sign in with the code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
                  description: The six digits, or the backup code
                orgId:
                  type: string
                  format: uuid
                  description: The organisation to enter, which is remembered
                offerChoice:
                  type: string
                  enum:
                    - once
                    - always
                  description: When an address in several organisations gets `organisation_required`
                deviceName:
                  type:
                    - string
                    - 'null'
                  maxLength: 60
                attemptId:
                  type: string
                  format: uuid
                  description: Random and secret. With it, a sign-in whose reply was lost can be repeated
              required:
                - email
                - code
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      accessToken:
                        type: string
                      refreshToken:
                        type: string
                      user:
                        $ref: '#/components/schemas/User'
                      organisation:
                        $ref: '#/components/schemas/Organisation'
                      publicUrl:
                        type: string
                        description: Where guests reach this server
                      hasOtherOrganisations:
                        type: boolean
                    required:
                      - accessToken
                      - refreshToken
                      - user
                      - organisation
                      - publicUrl
                      - hasOtherOrganisations
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /auth/refresh:
    post:
      tags:
        - auth
      summary: Trade a refresh token for new tokens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - refreshToken
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tokens'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /auth/sign-out:
    post:
      tags:
        - auth
      summary: End the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - refreshToken
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /bank/connection:
    get:
      tags:
        - bank
      summary: The organisation’s webhook address and secret
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      url:
                        type: string
                        description: Where the bank sends its notices
                      secret:
                        type: string
                        description: The Standard Webhooks secret that signs them
                      lastNoticeAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                        description: When a notice signed with this secret last arrived
                    required:
                      - url
                      - secret
                      - lastNoticeAt
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /bank/connection/rotate:
    post:
      tags:
        - bank
      summary: Replace the webhook secret, with your PIN or a code; the old one stops working at once
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPin:
                  type: string
                  description: The manager’s PIN
                currentCode:
                  type: string
                  description: The code from POST /users/{id}/code
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      url:
                        type: string
                        description: Where the bank sends its notices
                      secret:
                        type: string
                        description: The Standard Webhooks secret that signs them
                      lastNoticeAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                        description: When a notice signed with this secret last arrived
                    required:
                      - url
                      - secret
                      - lastNoticeAt
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /bank/webhooks/{id}:
    post:
      tags:
        - bank
      summary: The bank reports a QR payment as paid or failed, signed as Standard Webhooks lays down
      security: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  properties:
                    type:
                      type: string
                      enum:
                        - payment.paid
                    data:
                      type: object
                      properties:
                        reference:
                          type: string
                          minLength: 1
                          maxLength: 140
                          description: The reference in the payment code
                        providerRef:
                          type: string
                          minLength: 1
                          maxLength: 100
                          description: The bank’s own reference for the transfer
                        amountMinor:
                          type: integer
                          minimum: 1
                          maximum: 1000000000000
                        currency:
                          type: string
                      required:
                        - reference
                        - providerRef
                        - amountMinor
                        - currency
                  required:
                    - type
                    - data
                - type: object
                  properties:
                    type:
                      type: string
                      enum:
                        - payment.failed
                    data:
                      type: object
                      properties:
                        reference:
                          type: string
                          minLength: 1
                          maxLength: 140
                          description: The reference in the payment code
                      required:
                        - reference
                  required:
                    - type
                    - data
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /bank/statements/preview:
    post:
      tags:
        - bank
      summary: Match a CSV, xlsx or xls statement to QR payments. What the body leaves out is suggested
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
                  description: At most 10485760 bytes
                sheet:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                headerRow:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                date:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                amount:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                  description: Deposits, or one amount for both directions
                direction:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                  description: Cr or Dr, where the amount does not say
                text:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                reference:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                  description: The bank’s own reference
                dateOrder:
                  type: string
                  enum:
                    - dmy
                    - mdy
              required:
                - file
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      sheets:
                        type: array
                        items:
                          type: string
                      columns:
                        type: array
                        items:
                          type: object
                          properties:
                            heading:
                              type: string
                            example:
                              type: string
                          required:
                            - heading
                            - example
                      firstRow:
                        type: integer
                        description: The table’s first row, whether or not it holds headings
                      layout:
                        type: object
                        properties:
                          sheet:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          headerRow:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          date:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          amount:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                            description: Deposits, or one amount for both directions
                          direction:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                            description: Cr or Dr, where the amount does not say
                          text:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          reference:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                            description: The bank’s own reference
                          dateOrder:
                            type: string
                            enum:
                              - dmy
                              - mdy
                        required:
                          - sheet
                          - headerRow
                          - date
                          - amount
                          - direction
                          - text
                          - reference
                          - dateOrder
                        description: The sheet, the row of headings and each field’s column, counted from 1; 0 is none
                      period:
                        type:
                          - object
                          - 'null'
                        properties:
                          from:
                            type: string
                            format: date
                          to:
                            type: string
                            format: date
                        required:
                          - from
                          - to
                        description: From the first row’s day to the last’s. Null if no row was read
                      isDateOrderUnclear:
                        type: boolean
                      sites:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            name:
                              type: string
                            timezone:
                              type: string
                            isPaidHere:
                              type: boolean
                              description: The file has its payments, or those of a site with the same payee
                          required:
                            - id
                            - name
                            - timezone
                            - isPaidHere
                      matches:
                        type: array
                        items:
                          type: object
                          properties:
                            providerRef:
                              type: string
                              minLength: 1
                              maxLength: 100
                              description: The bank’s own reference for the transfer
                            amountMinor:
                              type: integer
                              minimum: 1
                              maximum: 1000000000000
                            day:
                              type: string
                              format: date
                            paymentId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                              description: The payment that the desk confirmed by hand, if any
                            reference:
                              type:
                                - string
                                - 'null'
                              minLength: 1
                              maxLength: 40
                              description: That of the payment code
                            reportedAtMost:
                              type: integer
                              minimum: 1
                              description: Where the bank has by now reported this many of the stay’s transfers, this is one of them
                          required:
                            - providerRef
                            - amountMinor
                            - day
                            - paymentId
                            - reference
                            - reportedAtMost
                        description: The bank agrees with the desk
                      corrections:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: object
                              properties:
                                row:
                                  type: integer
                                day:
                                  type: string
                                  format: date
                                amountMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                text:
                                  type: string
                              required:
                                - row
                                - day
                                - amountMinor
                                - text
                            payment:
                              type: object
                              properties:
                                id:
                                  type: string
                                  format: uuid
                                siteId:
                                  type: string
                                  format: uuid
                                token:
                                  type: string
                                plate:
                                  type: string
                                at:
                                  type: string
                                  format: date-time
                                amountMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                  description: With any tip
                                providerRef:
                                  type:
                                    - string
                                    - 'null'
                              required:
                                - id
                                - siteId
                                - token
                                - plate
                                - at
                                - amountMinor
                                - providerRef
                            transfer:
                              type: object
                              properties:
                                providerRef:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                  description: The bank’s own reference for the transfer
                                amountMinor:
                                  type: integer
                                  minimum: 1
                                  maximum: 1000000000000
                                day:
                                  type: string
                                  format: date
                                paymentId:
                                  type:
                                    - string
                                    - 'null'
                                  format: uuid
                                  description: The payment that the desk confirmed by hand, if any
                                reference:
                                  type:
                                    - string
                                    - 'null'
                                  minLength: 1
                                  maxLength: 40
                                  description: That of the payment code
                                reportedAtMost:
                                  type: integer
                                  minimum: 1
                                  description: Where the bank has by now reported this many of the stay’s transfers, this is one of them
                              required:
                                - providerRef
                                - amountMinor
                                - day
                                - paymentId
                                - reference
                                - reportedAtMost
                          required:
                            - row
                            - payment
                            - transfer
                        description: The bank has another amount, or money that nobody confirmed
                      suggestions:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: object
                              properties:
                                row:
                                  type: integer
                                day:
                                  type: string
                                  format: date
                                amountMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                text:
                                  type: string
                              required:
                                - row
                                - day
                                - amountMinor
                                - text
                            payment:
                              type: object
                              properties:
                                id:
                                  type: string
                                  format: uuid
                                siteId:
                                  type: string
                                  format: uuid
                                token:
                                  type: string
                                plate:
                                  type: string
                                at:
                                  type: string
                                  format: date-time
                                amountMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                  description: With any tip
                                providerRef:
                                  type:
                                    - string
                                    - 'null'
                              required:
                                - id
                                - siteId
                                - token
                                - plate
                                - at
                                - amountMinor
                                - providerRef
                            transfer:
                              type: object
                              properties:
                                providerRef:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                  description: The bank’s own reference for the transfer
                                amountMinor:
                                  type: integer
                                  minimum: 1
                                  maximum: 1000000000000
                                day:
                                  type: string
                                  format: date
                                paymentId:
                                  type:
                                    - string
                                    - 'null'
                                  format: uuid
                                  description: The payment that the desk confirmed by hand, if any
                                reference:
                                  type:
                                    - string
                                    - 'null'
                                  minLength: 1
                                  maxLength: 40
                                  description: That of the payment code
                                reportedAtMost:
                                  type: integer
                                  minimum: 1
                                  description: Where the bank has by now reported this many of the stay’s transfers, this is one of them
                              required:
                                - providerRef
                                - amountMinor
                                - day
                                - paymentId
                                - reference
                                - reportedAtMost
                            doubt:
                              type: string
                              enum:
                                - amount
                                - shared
                                - loose
                                - counted
                                - other_car
                          required:
                            - row
                            - payment
                            - transfer
                            - doubt
                      missing:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            siteId:
                              type: string
                              format: uuid
                            token:
                              type: string
                            plate:
                              type: string
                            at:
                              type: string
                              format: date-time
                            amountMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                              description: With any tip
                            providerRef:
                              type:
                                - string
                                - 'null'
                          required:
                            - id
                            - siteId
                            - token
                            - plate
                            - at
                            - amountMinor
                            - providerRef
                        description: Confirmed by hand on these days, at any site, with no sure row
                      strays:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: object
                              properties:
                                row:
                                  type: integer
                                day:
                                  type: string
                                  format: date
                                amountMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                text:
                                  type: string
                              required:
                                - row
                                - day
                                - amountMinor
                                - text
                            deposit:
                              type: object
                              properties:
                                providerRef:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                  description: The bank’s own reference for the transfer
                                amountMinor:
                                  type: integer
                                  minimum: 1
                                  maximum: 1000000000000
                                day:
                                  type: string
                                  format: date
                                reference:
                                  type:
                                    - string
                                    - 'null'
                                  minLength: 1
                                  maxLength: 40
                                  description: That of the payment code
                                vehicleId:
                                  type:
                                    - string
                                    - 'null'
                                  format: uuid
                              required:
                                - providerRef
                                - amountMinor
                                - day
                                - reference
                                - vehicleId
                          required:
                            - row
                            - deposit
                        description: Deposits that hold a reference of ours, with no sure payment
                      others:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: integer
                            day:
                              type: string
                              format: date
                            amountMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                            text:
                              type: string
                          required:
                            - row
                            - day
                            - amountMinor
                            - text
                        description: The first of the deposits that concern no payment
                      counts:
                        type: object
                        properties:
                          known:
                            type: integer
                            description: Deposits that the bank had already reported
                          tooRecent:
                            type: integer
                            description: Payments that a later statement may yet show
                          others:
                            type: integer
                        required:
                          - known
                          - tooRecent
                          - others
                      problems:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: integer
                            cause:
                              type: string
                          required:
                            - row
                            - cause
                    required:
                      - sheets
                      - columns
                      - firstRow
                      - layout
                      - period
                      - isDateOrderUnclear
                      - sites
                      - matches
                      - corrections
                      - suggestions
                      - missing
                      - strays
                      - others
                      - counts
                      - problems
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /bank/statements:
    post:
      tags:
        - bank
      summary: Apply a batch of what a preview found. Sending a batch again changes nothing
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 1000
                  default: []
                  description: The sites that are paid into the account
                transfers:
                  type: array
                  items:
                    type: object
                    properties:
                      providerRef:
                        type: string
                        minLength: 1
                        maxLength: 100
                        description: The bank’s own reference for the transfer
                      amountMinor:
                        type: integer
                        minimum: 1
                        maximum: 1000000000000
                      day:
                        type: string
                        format: date
                      paymentId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: The payment that the desk confirmed by hand, if any
                      reference:
                        type:
                          - string
                          - 'null'
                        minLength: 1
                        maxLength: 40
                        description: That of the payment code
                      reportedAtMost:
                        type: integer
                        minimum: 1
                        description: Where the bank has by now reported this many of the stay’s transfers, this is one of them
                    required:
                      - providerRef
                      - amountMinor
                      - day
                      - paymentId
                      - reference
                      - reportedAtMost
                  maxItems: 1000
                  default: []
                missing:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 1000
                  default: []
                  description: Payments for Review
                strays:
                  type: array
                  items:
                    type: object
                    properties:
                      providerRef:
                        type: string
                        minLength: 1
                        maxLength: 100
                        description: The bank’s own reference for the transfer
                      amountMinor:
                        type: integer
                        minimum: 1
                        maximum: 1000000000000
                      day:
                        type: string
                        format: date
                      reference:
                        type:
                          - string
                          - 'null'
                        minLength: 1
                        maxLength: 40
                        description: That of the payment code
                      vehicleId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                    required:
                      - providerRef
                      - amountMinor
                      - day
                      - reference
                      - vehicleId
                  maxItems: 1000
                  default: []
                  description: Deposits for Review
                period:
                  type: object
                  properties:
                    from:
                      type: string
                      format: date
                    to:
                      type: string
                      format: date
                  required:
                    - from
                    - to
                  description: Sent last, to record that these sites’ days have been checked
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /payments/{id}/withdraw:
    post:
      tags:
        - payments
      summary: Reverse a QR payment that was confirmed by hand and never reached the bank, with a manager’s PIN
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  maxLength: 300
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
              required:
                - note
                - pin
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /cash-ups:
    post:
      tags:
        - cash-ups
      summary: Close a drawer with its count. The reply is the first sight of the expected figure
      description: 'Roles: supervisor, manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  description: Made by the caller. A repeat gets the same cash-up, or `already_closed` if its count differs
                siteId:
                  type: string
                  format: uuid
                userId:
                  type: string
                  format: uuid
                  description: A manager may count someone else’s drawer
                floatMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000000
                countedMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000000
                  description: All the cash in the drawer, the float included
                terminalMinor:
                  type:
                    - integer
                    - 'null'
                  minimum: -1000000000000
                  maximum: 1000000000000
                  description: The card terminal’s total, net of its refunds
                previousId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                  description: The drawer’s last cash-up as the caller knows it, or null for none. A later one gets `already_closed`
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
              required:
                - id
                - siteId
                - floatMinor
                - countedMinor
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      siteName:
                        type: string
                      timezone:
                        type: string
                      userId:
                        type: string
                        format: uuid
                        description: Whose drawer it is
                      userName:
                        type: string
                        description: Empty for a deleted account
                      closedBy:
                        type: string
                        format: uuid
                        description: Who counted it
                      closedByName:
                        type: string
                        description: Empty for a deleted account
                      previousClosedAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      closedAt:
                        type: string
                        format: date-time
                      floatMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      carriedFloatMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                        description: The float of the drawer’s last cash-up or, for its first, of the site’s
                      cashMinor:
                        type: integer
                        description: Taken, with late cash and corrections, without tips and before refunds
                      cashCount:
                        type: integer
                      lateMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                        description: Cash taken before the previous cash-up that reached the server after it
                      lateCount:
                        type: integer
                      cashTipMinor:
                        type: integer
                      cashRefundMinor:
                        type: integer
                      paidOutMinor:
                        type: integer
                        description: Less the payouts that were cancelled
                      earlierCashMinor:
                        type: integer
                        description: The part of the cash figures that corrects earlier cash-ups. No cash moved, so none is expected
                      expectedMinor:
                        type: integer
                        description: Float + cash + cash tips − cash refunds − paid out, less `earlierCashMinor`
                      countedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      differenceMinor:
                        type: integer
                        description: Counted less expected
                      qrMinor:
                        type: integer
                      qrCount:
                        type: integer
                      cardMinor:
                        type: integer
                      cardCount:
                        type: integer
                      expectedCardMinor:
                        type: integer
                        description: 'What the terminal should show: cards and their tips, less card refunds'
                      terminalMinor:
                        type:
                          - integer
                          - 'null'
                        description: What the terminal showed
                      tipMinor:
                        type: integer
                        description: Tips by every method
                      refundedMinor:
                        type: integer
                        description: Refunds by every method
                      correctedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                        description: Entries that a manager put right
                      waivedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      skipCount:
                        type: integer
                      note:
                        type:
                          - string
                          - 'null'
                    required:
                      - id
                      - siteId
                      - siteName
                      - timezone
                      - userId
                      - userName
                      - closedBy
                      - closedByName
                      - previousClosedAt
                      - closedAt
                      - floatMinor
                      - carriedFloatMinor
                      - cashMinor
                      - cashCount
                      - lateMinor
                      - lateCount
                      - cashTipMinor
                      - cashRefundMinor
                      - paidOutMinor
                      - earlierCashMinor
                      - expectedMinor
                      - countedMinor
                      - differenceMinor
                      - qrMinor
                      - qrCount
                      - cardMinor
                      - cardCount
                      - expectedCardMinor
                      - terminalMinor
                      - tipMinor
                      - refundedMinor
                      - correctedMinor
                      - waivedMinor
                      - skipCount
                      - note
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    get:
      tags:
        - cash-ups
      summary: 'A site’s closed cash-ups, newest first: one’s own or, for a manager, everyone’s'
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            maxLength: 100
            description: The `nextCursor` of the page before
          required: false
          description: The `nextCursor` of the page before
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            siteId:
                              type: string
                              format: uuid
                            siteName:
                              type: string
                            timezone:
                              type: string
                            userId:
                              type: string
                              format: uuid
                              description: Whose drawer it is
                            userName:
                              type: string
                              description: Empty for a deleted account
                            closedBy:
                              type: string
                              format: uuid
                              description: Who counted it
                            closedByName:
                              type: string
                              description: Empty for a deleted account
                            previousClosedAt:
                              type:
                                - string
                                - 'null'
                              format: date-time
                            closedAt:
                              type: string
                              format: date-time
                            floatMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                            carriedFloatMinor:
                              type:
                                - integer
                                - 'null'
                              minimum: 0
                              maximum: 1000000000000
                              description: The float of the drawer’s last cash-up or, for its first, of the site’s
                            cashMinor:
                              type: integer
                              description: Taken, with late cash and corrections, without tips and before refunds
                            cashCount:
                              type: integer
                            lateMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                              description: Cash taken before the previous cash-up that reached the server after it
                            lateCount:
                              type: integer
                            cashTipMinor:
                              type: integer
                            cashRefundMinor:
                              type: integer
                            paidOutMinor:
                              type: integer
                              description: Less the payouts that were cancelled
                            earlierCashMinor:
                              type: integer
                              description: The part of the cash figures that corrects earlier cash-ups. No cash moved, so none is expected
                            expectedMinor:
                              type: integer
                              description: Float + cash + cash tips − cash refunds − paid out, less `earlierCashMinor`
                            countedMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                            differenceMinor:
                              type: integer
                              description: Counted less expected
                            qrMinor:
                              type: integer
                            qrCount:
                              type: integer
                            cardMinor:
                              type: integer
                            cardCount:
                              type: integer
                            expectedCardMinor:
                              type: integer
                              description: 'What the terminal should show: cards and their tips, less card refunds'
                            terminalMinor:
                              type:
                                - integer
                                - 'null'
                              description: What the terminal showed
                            tipMinor:
                              type: integer
                              description: Tips by every method
                            refundedMinor:
                              type: integer
                              description: Refunds by every method
                            correctedMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                              description: Entries that a manager put right
                            waivedMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                            skipCount:
                              type: integer
                            note:
                              type:
                                - string
                                - 'null'
                          required:
                            - id
                            - siteId
                            - siteName
                            - timezone
                            - userId
                            - userName
                            - closedBy
                            - closedByName
                            - previousClosedAt
                            - closedAt
                            - floatMinor
                            - carriedFloatMinor
                            - cashMinor
                            - cashCount
                            - lateMinor
                            - lateCount
                            - cashTipMinor
                            - cashRefundMinor
                            - paidOutMinor
                            - earlierCashMinor
                            - expectedMinor
                            - countedMinor
                            - differenceMinor
                            - qrMinor
                            - qrCount
                            - cardMinor
                            - cardCount
                            - expectedCardMinor
                            - terminalMinor
                            - tipMinor
                            - refundedMinor
                            - correctedMinor
                            - waivedMinor
                            - skipCount
                            - note
                      nextCursor:
                        type:
                          - string
                          - 'null'
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /cash-ups/open-drawers:
    get:
      tags:
        - cash-ups
      summary: Who has payments or skips at a site that are in no cash-up yet
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        userId:
                          type: string
                          format: uuid
                        userName:
                          type: string
                          description: Empty for a deleted account
                        since:
                          type: string
                          format: date-time
                          description: The oldest payment or skip in it
                        previousId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                          description: The drawer’s last cash-up
                        cashMinor:
                          type:
                            - integer
                            - 'null'
                          description: Null for the asker’s own drawer, which they count blind
                      required:
                        - userId
                        - userName
                        - since
                        - previousId
                        - cashMinor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /cash-ups/float:
    get:
      tags:
        - cash-ups
      summary: The float that carries over to one’s own drawer or, for a manager, to anyone’s
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            format: uuid
            description: A manager may count someone else’s drawer
          required: false
          description: A manager may count someone else’s drawer
          name: userId
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      carriedFloatMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                        description: The float of the drawer’s last cash-up or, for its first, of the site’s
                    required:
                      - carriedFloatMinor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /cash-ups/{id}:
    get:
      tags:
        - cash-ups
      summary: A closed cash-up
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      siteName:
                        type: string
                      timezone:
                        type: string
                      userId:
                        type: string
                        format: uuid
                        description: Whose drawer it is
                      userName:
                        type: string
                        description: Empty for a deleted account
                      closedBy:
                        type: string
                        format: uuid
                        description: Who counted it
                      closedByName:
                        type: string
                        description: Empty for a deleted account
                      previousClosedAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      closedAt:
                        type: string
                        format: date-time
                      floatMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      carriedFloatMinor:
                        type:
                          - integer
                          - 'null'
                        minimum: 0
                        maximum: 1000000000000
                        description: The float of the drawer’s last cash-up or, for its first, of the site’s
                      cashMinor:
                        type: integer
                        description: Taken, with late cash and corrections, without tips and before refunds
                      cashCount:
                        type: integer
                      lateMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                        description: Cash taken before the previous cash-up that reached the server after it
                      lateCount:
                        type: integer
                      cashTipMinor:
                        type: integer
                      cashRefundMinor:
                        type: integer
                      paidOutMinor:
                        type: integer
                        description: Less the payouts that were cancelled
                      earlierCashMinor:
                        type: integer
                        description: The part of the cash figures that corrects earlier cash-ups. No cash moved, so none is expected
                      expectedMinor:
                        type: integer
                        description: Float + cash + cash tips − cash refunds − paid out, less `earlierCashMinor`
                      countedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      differenceMinor:
                        type: integer
                        description: Counted less expected
                      qrMinor:
                        type: integer
                      qrCount:
                        type: integer
                      cardMinor:
                        type: integer
                      cardCount:
                        type: integer
                      expectedCardMinor:
                        type: integer
                        description: 'What the terminal should show: cards and their tips, less card refunds'
                      terminalMinor:
                        type:
                          - integer
                          - 'null'
                        description: What the terminal showed
                      tipMinor:
                        type: integer
                        description: Tips by every method
                      refundedMinor:
                        type: integer
                        description: Refunds by every method
                      correctedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                        description: Entries that a manager put right
                      waivedMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000000
                      skipCount:
                        type: integer
                      note:
                        type:
                          - string
                          - 'null'
                    required:
                      - id
                      - siteId
                      - siteName
                      - timezone
                      - userId
                      - userName
                      - closedBy
                      - closedByName
                      - previousClosedAt
                      - closedAt
                      - floatMinor
                      - carriedFloatMinor
                      - cashMinor
                      - cashCount
                      - lateMinor
                      - lateCount
                      - cashTipMinor
                      - cashRefundMinor
                      - paidOutMinor
                      - earlierCashMinor
                      - expectedMinor
                      - countedMinor
                      - differenceMinor
                      - qrMinor
                      - qrCount
                      - cardMinor
                      - cardCount
                      - expectedCardMinor
                      - terminalMinor
                      - tipMinor
                      - refundedMinor
                      - correctedMinor
                      - waivedMinor
                      - skipCount
                      - note
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /cash-ups/{id}/entries:
    get:
      tags:
        - cash-ups
      summary: The payments and skips in a cash-up whose stays are still in History, newest first
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            maxLength: 100
            description: The `nextCursor` of the page before
          required: false
          description: The `nextCursor` of the page before
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            kind:
                              type: string
                              enum:
                                - cash
                                - qr
                                - card
                                - skipped
                                - free
                                - tenant
                                - pass
                                - refund
                                - payout
                            method:
                              type:
                                - string
                                - 'null'
                              enum:
                                - cash
                                - qr
                                - card
                                - null
                            vehicleId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                              description: Null for a payout or a pass, as are the token and the plate
                            passId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                            token:
                              type:
                                - string
                                - 'null'
                            plate:
                              type:
                                - string
                                - 'null'
                            amountMinor:
                              type: integer
                              description: Negative for money that went out, or a payment that was reversed
                            tipMinor:
                              type: integer
                            correction:
                              type: boolean
                              description: It reverses or replaces another entry
                            note:
                              type:
                                - string
                                - 'null'
                            at:
                              type: string
                              format: date-time
                            late:
                              type: boolean
                          required:
                            - id
                            - kind
                            - method
                            - vehicleId
                            - passId
                            - token
                            - plate
                            - amountMinor
                            - tipMinor
                            - correction
                            - note
                            - at
                            - late
                      nextCursor:
                        type:
                          - string
                          - 'null'
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/known-cars:
    get:
      tags:
        - sites
      summary: The cars that a site handed over most recently, one entry for each plate, newest first
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: date-time
            description: Only cars handed over from this moment on
          required: false
          description: Only cars handed over from this moment on
          name: since
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/KnownCar'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tickets/look-up:
    post:
      tags:
        - tickets
      summary: Which stay a guest’s ticket is for, at any site of the organisation. It changes nothing
      description: 'Roles: supervisor, manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                secret:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: In the body, which no proxy logs
              required:
                - secret
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      token:
                        type: string
                      handedOverAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      stillToArrive:
                        type: boolean
                        description: Handed over, and still a job because it has not reached the desk
                      siteName:
                        type: string
                    required:
                      - id
                      - siteId
                      - token
                      - handedOverAt
                      - stillToArrive
                      - siteName
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /queues:
    get:
      tags:
        - queues
      summary: How busy each site is at this moment
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        siteId:
                          type: string
                          format: uuid
                        cars:
                          type: integer
                          description: On its board
                        waiting:
                          type: integer
                          description: Called for, and not at the desk yet
                        unassigned:
                          type: integer
                          description: Those of them with no driver
                        waitingSince:
                          type:
                            - string
                            - 'null'
                          format: date-time
                          description: When the longest wait began
                        drivers:
                          type: integer
                          description: On duty and available
                      required:
                        - siteId
                        - cars
                        - waiting
                        - unassigned
                        - waitingSince
                        - drivers
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /drivers:
    get:
      tags:
        - drivers
      summary: A site’s drivers; a driver gets only themself
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/Driver'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /drivers/{id}:
    patch:
      tags:
        - drivers
      summary: Set duty and availability; a driver sets only their own
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                onDuty:
                  type: boolean
                available:
                  type: boolean
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Driver'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /drivers/{id}/jobs:
    get:
      tags:
        - drivers
      summary: What one site’s board does not show of a driver’s work; a driver gets only their own
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      sites:
                        type: array
                        items:
                          type: object
                          properties:
                            siteId:
                              type: string
                              format: uuid
                            jobs:
                              type: integer
                          required:
                            - siteId
                            - jobs
                        description: Their active jobs at each site
                      leftByOthers:
                        type: array
                        items:
                          $ref: '#/components/schemas/Vehicle'
                        description: Paid cars that they may take because the fetcher is off duty, shown as unassigned
                    required:
                      - sites
                      - leftByOthers
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/shown:
    post:
      tags:
        - vehicles
      summary: Say that a job was on its driver’s screen. It changes no version, and from anyone else nothing
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                lastEventAt:
                  type: string
                  format: date-time
                  description: That of the copy that was shown
              required:
                - lastEventAt
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/places:
    get:
      tags:
        - sites
      summary: The bays and key hooks of all the cars on a site’s board, without whose they are
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/Place'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/by-qr:
    get:
      tags:
        - employees
      summary: The employee who holds a badge
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            minLength: 1
          required: true
          name: payload
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Employee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/directory:
    get:
      tags:
        - employees
      summary: The directory that desk phones hold, or what has changed in it
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type:
              - integer
              - 'null'
            minimum: 0
            default: 0
          required: false
          name: since
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/DirectoryUpdate'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees:
    get:
      tags:
        - employees
      summary: Employees, by name
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            maxLength: 100
            description: Words of a name, employee code or company
          required: false
          description: Words of a name, employee code or company
          name: search
          in: query
        - schema:
            type: string
            enum:
              - 'true'
          required: false
          name: unverified
          in: query
        - schema:
            type: string
            format: uuid
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
          required: false
          name: limit
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          $ref: '#/components/schemas/Employee'
                      nextCursor:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      total:
                        type: integer
                    required:
                      - items
                      - nextCursor
                      - total
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - employees
      summary: Add an employee
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                employeeCode:
                  type: string
                  minLength: 1
                  maxLength: 64
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                company:
                  type: string
                  maxLength: 100
                  default: ''
                qrPayload:
                  type:
                    - string
                    - 'null'
                  description: An existing badge’s text. Without it, a random badge is issued
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - employeeCode
                - name
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Employee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/{id}:
    get:
      tags:
        - employees
      summary: An employee
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Employee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    patch:
      tags:
        - employees
      summary: Change or verify an employee
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                employeeCode:
                  type: string
                  minLength: 1
                  maxLength: 64
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                company:
                  type: string
                  maxLength: 100
                qrPayload:
                  type:
                    - string
                    - 'null'
                  description: An existing badge’s text. Without it, a random badge is issued
                verified:
                  type: boolean
                  enum:
                    - true
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Employee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - employees
      summary: Delete an employee; their stays remain in History
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/{id}/badge:
    post:
      tags:
        - employees
      summary: Issue a new random badge; the old one stops working
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Employee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/import/preview:
    post:
      tags:
        - employees
      summary: Read a CSV, xlsx or xls roster and say what it would change. What the body leaves out is suggested
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
                  description: At most 10485760 bytes
                sheet:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                headerRow:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                employeeCode:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                name:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                  description: The whole name or, with `lastName`, the first name
                lastName:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                secondLastName:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                company:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                qrPayload:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                status:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 20000
                companyName:
                  type: string
                  maxLength: 100
                  description: Whose file it is, where it has no company column
                statuses:
                  type: object
                  additionalProperties:
                    type: boolean
                  description: 'JSON: whether each status means active'
                moves:
                  type: boolean
                  description: False adds anew those who have the same id and name under another tenant
              required:
                - file
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      sheets:
                        type: array
                        items:
                          type: string
                      columns:
                        type: array
                        items:
                          type: object
                          properties:
                            heading:
                              type: string
                            example:
                              type: string
                          required:
                            - heading
                            - example
                      firstRow:
                        type: integer
                        description: The table’s first row, whether or not it holds headings
                      layout:
                        type: object
                        properties:
                          sheet:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          headerRow:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          employeeCode:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          name:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                            description: The whole name or, with `lastName`, the first name
                          lastName:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          secondLastName:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          company:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          qrPayload:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                          status:
                            type:
                              - integer
                              - 'null'
                            minimum: 0
                            maximum: 20000
                        required:
                          - sheet
                          - headerRow
                          - employeeCode
                          - name
                          - lastName
                          - secondLastName
                          - company
                          - qrPayload
                          - status
                        description: The sheet, the row of headings and each field’s column, counted from 1; 0 is none
                      hiddenRows:
                        type: integer
                        description: Rows that the workbook hides, which are left out
                      statuses:
                        type: array
                        items:
                          type: object
                          properties:
                            value:
                              type: string
                            rows:
                              type: integer
                            suggested:
                              type:
                                - boolean
                                - 'null'
                          required:
                            - value
                            - rows
                            - suggested
                        description: The status column’s commonest values, and whether each seems to mean active; null is unclear
                      movable:
                        type: integer
                        description: How many have the same id and name under another tenant
                      counts:
                        type: object
                        properties:
                          added:
                            type: integer
                          updated:
                            type: integer
                            description: With those who move
                          unchanged:
                            type: integer
                          removed:
                            type: integer
                          inactive:
                            type: integer
                            description: Inactive workers who are not employees here, and are left out
                        required:
                          - added
                          - updated
                          - unchanged
                          - removed
                          - inactive
                      examples:
                        type: array
                        items:
                          type: object
                          properties:
                            employeeCode:
                              type: string
                              minLength: 1
                              maxLength: 64
                            name:
                              type: string
                              minLength: 1
                              maxLength: 100
                            company:
                              type: string
                              maxLength: 100
                              default: ''
                            qrPayload:
                              type:
                                - string
                                - 'null'
                              description: An existing badge’s text. Without it, a random badge is issued
                          required:
                            - employeeCode
                            - name
                        description: The first few people, as they were read
                      affected:
                        type: array
                        items:
                          type: object
                          properties:
                            outcome:
                              type: string
                              enum:
                                - updated
                                - moved
                                - removed
                            was:
                              type: object
                              properties:
                                employeeCode:
                                  type: string
                                  minLength: 1
                                  maxLength: 64
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                company:
                                  type: string
                                  maxLength: 100
                                  default: ''
                              required:
                                - employeeCode
                                - name
                            now:
                              type:
                                - object
                                - 'null'
                              properties:
                                employeeCode:
                                  type: string
                                  minLength: 1
                                  maxLength: 64
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                company:
                                  type: string
                                  maxLength: 100
                                  default: ''
                              required:
                                - employeeCode
                                - name
                            replacesBadge:
                              type: boolean
                          required:
                            - outcome
                            - was
                            - now
                            - replacesBadge
                        description: Every employee who would be changed or deleted
                      problems:
                        type: array
                        items:
                          type: object
                          properties:
                            row:
                              type: integer
                            who:
                              type: string
                            cause:
                              type: string
                          required:
                            - row
                            - who
                            - cause
                      changes:
                        type: object
                        properties:
                          people:
                            type: array
                            items:
                              type: object
                              properties:
                                employeeCode:
                                  type: string
                                  minLength: 1
                                  maxLength: 64
                                name:
                                  type: string
                                  minLength: 1
                                  maxLength: 100
                                company:
                                  type: string
                                  maxLength: 100
                                  default: ''
                                qrPayload:
                                  type:
                                    - string
                                    - 'null'
                                  description: An existing badge’s text. Without it, a random badge is issued
                                id:
                                  type:
                                    - string
                                    - 'null'
                                  format: uuid
                                  description: The employee to update, or null for a new one. Left out, the code and company decide
                              required:
                                - employeeCode
                                - name
                            description: Added or updated. A blank company or badge is left as it is
                          leavers:
                            type: array
                            items:
                              type: string
                              minLength: 1
                              maxLength: 64
                            description: Employees to delete, each by their `id` or by a code that only they have
                        required:
                          - people
                          - leavers
                    required:
                      - sheets
                      - columns
                      - firstRow
                      - layout
                      - hiddenRows
                      - statuses
                      - movable
                      - counts
                      - examples
                      - affected
                      - problems
                      - changes
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/import:
    post:
      tags:
        - employees
      summary: Apply a batch of a preview’s changes. Sending a batch again changes nothing
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                people:
                  type: array
                  items:
                    type: object
                    properties:
                      employeeCode:
                        type: string
                        minLength: 1
                        maxLength: 64
                      name:
                        type: string
                        minLength: 1
                        maxLength: 100
                      company:
                        type: string
                        maxLength: 100
                        default: ''
                      qrPayload:
                        type:
                          - string
                          - 'null'
                        description: An existing badge’s text. Without it, a random badge is issued
                      id:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: The employee to update, or null for a new one. Left out, the code and company decide
                    required:
                      - employeeCode
                      - name
                  maxItems: 1000
                  default: []
                  description: Added or updated. A blank company or badge is left as it is
                leavers:
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 64
                  maxItems: 1000
                  default: []
                  description: Employees to delete, each by their `id` or by a code that only they have
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /erasures/stays:
    get:
      tags:
        - erasures
      summary: A guest’s stays at every site, the newest 1000
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 100
            description: A whole plate, name or phone number
          required: true
          description: A whole plate, name or phone number
          name: search
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        token:
                          type: string
                        plate:
                          type: string
                        visitorName:
                          type:
                            - string
                            - 'null'
                        visitorPhone:
                          type:
                            - string
                            - 'null'
                          description: Null for drivers
                        employeeName:
                          type:
                            - string
                            - 'null'
                        claimedAt:
                          type: string
                          format: date-time
                        siteName:
                          type: string
                        timezone:
                          type: string
                        photoCount:
                          type: integer
                        inDirectory:
                          type: boolean
                          description: Its employee has not been deleted
                        heldBack:
                          type:
                            - string
                            - 'null'
                          enum:
                            - on_site
                            - under_review
                            - has_pass
                            - null
                          description: Why it cannot be erased yet
                      required:
                        - id
                        - token
                        - plate
                        - visitorName
                        - visitorPhone
                        - employeeName
                        - claimedAt
                        - siteName
                        - timezone
                        - photoCount
                        - inDirectory
                        - heldBack
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /erasures:
    post:
      tags:
        - erasures
      summary: Erase the name, phone, plate, notes and photos of finished stays. Amounts stay, and a repeat changes nothing
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                vehicleIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  minItems: 1
                  maxItems: 1000
              required:
                - vehicleIds
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    get:
      tags:
        - erasures
      summary: The erased stays that a phone must let go of, oldest first
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: date-time
            description: The `at` of the last one that it has heard of
          required: false
          description: The `at` of the last one that it has heard of
          name: after
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        vehicleId:
                          type: string
                          format: uuid
                        at:
                          type: string
                          format: date-time
                        photoIds:
                          type: array
                          items:
                            type: string
                            format: uuid
                      required:
                        - vehicleId
                        - at
                        - photoIds
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /erasures/passes:
    get:
      tags:
        - erasures
      summary: How many passes have a plate, at every site
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 100
            description: A whole plate, name or phone number
          required: true
          description: A whole plate, name or phone number
          name: search
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      ended:
                        type: integer
                      unended:
                        type: integer
                    required:
                      - ended
                      - unended
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - erasures
      summary: Take a plate off its passes that have ended, as erasing one of its stays does
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                search:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: A whole plate, name or phone number
              required:
                - search
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /t/{secret}:
    get:
      tags:
        - t
      summary: 'The guest’s ticket page: 404 until its claim has synced, 410 from 7 days after the handover'
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            enum:
              - time
              - called
            description: Why the last tap was refused
          required: false
          description: Why the last tap was refused
          name: problem
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - t
      summary: Request the release of a parked car as its guest, then redirect to the ticket page
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{22,64}$
            description: The standing link to go back to
          required: false
          description: The standing link to go back to
          name: from
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /e/{secret}:
    get:
      tags:
        - e
      summary: The ticket page of an employee’s present car
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            enum:
              - time
              - called
            description: Why the last tap was refused
          required: false
          description: Why the last tap was refused
          name: problem
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /t/{secret}/booking:
    post:
      tags:
        - t
      summary: Book the car for a time today or tomorrow, or change that time, then redirect
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{22,64}$
            description: The standing link to go back to
          required: false
          description: The standing link to go back to
          name: from
          in: query
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                day:
                  type: string
                  format: date
                time:
                  type: string
                  format: time
                  description: '`17:45`, by the site’s clocks'
              required:
                - day
                - time
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /t/{secret}/withdrawal:
    post:
      tags:
        - t
      summary: Withdraw the booking, then redirect
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{22,64}$
            description: The standing link to go back to
          required: false
          description: The standing link to go back to
          name: from
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /t/{secret}/payment:
    post:
      tags:
        - t
      summary: Start a QR payment as the guest, then redirect
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{22,64}$
            description: The standing link to go back to
          required: false
          description: The standing link to go back to
          name: from
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /health:
    get:
      tags:
        - health
      summary: 'Liveness: the process answers'
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /health/ready:
    get:
      tags:
        - health
      summary: 'Readiness: the database and live updates work'
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/history:
    get:
      tags:
        - vehicles
      summary: Handed-over vehicles that arrived or left on the given days, newest handover first. A token matches as a prefix
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in the site’s time zone
          required: false
          description: The first day, in the site’s time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: false
          description: The last day, included
          name: to
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: token
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: plate
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: name
          in: query
        - schema:
            type: string
            maxLength: 100
            description: The whole number of any of a stay’s tax documents
          required: false
          description: The whole number of any of a stay’s tax documents
          name: receipt
          in: query
        - schema:
            type: string
            enum:
              - cash
              - qr
              - card
              - skipped
              - free
              - tenant
              - pass
          required: false
          name: method
          in: query
        - schema:
            type: string
            format: uuid
            description: Who ended the stay, or showed the QR that did
          required: false
          description: Who ended the stay, or showed the QR that did
          name: cashierId
          in: query
        - schema:
            type: string
            enum:
              - free
              - unparked
              - skipped
              - validated
              - refunded
              - offline
              - corrected
              - byHand
            description: The stays behind a figure of `/reports/cashiers`
          required: false
          description: The stays behind a figure of `/reports/cashiers`
          name: trait
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          $ref: '#/components/schemas/Vehicle'
                      nextCursor:
                        type:
                          - string
                          - 'null'
                      cashiers:
                        type: object
                        additionalProperties:
                          type: string
                          description: Empty for a deleted account
                        description: Each stay’s cashier, by the stay’s id
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/history/export:
    get:
      tags:
        - vehicles
      summary: The filtered History as CSV or xlsx
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in the site’s time zone
          required: false
          description: The first day, in the site’s time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: false
          description: The last day, included
          name: to
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: token
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: plate
          in: query
        - schema:
            type: string
            maxLength: 100
          required: false
          name: name
          in: query
        - schema:
            type: string
            maxLength: 100
            description: The whole number of any of a stay’s tax documents
          required: false
          description: The whole number of any of a stay’s tax documents
          name: receipt
          in: query
        - schema:
            type: string
            enum:
              - cash
              - qr
              - card
              - skipped
              - free
              - tenant
              - pass
          required: false
          name: method
          in: query
        - schema:
            type: string
            format: uuid
            description: Who ended the stay, or showed the QR that did
          required: false
          description: Who ended the stay, or showed the QR that did
          name: cashierId
          in: query
        - schema:
            type: string
            enum:
              - free
              - unparked
              - skipped
              - validated
              - refunded
              - offline
              - corrected
              - byHand
            description: The stays behind a figure of `/reports/cashiers`
          required: false
          description: The stays behind a figure of `/reports/cashiers`
          name: trait
          in: query
        - schema:
            type: string
            enum:
              - xlsx
              - csv
            default: csv
          required: false
          name: format
          in: query
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/key-checks:
    post:
      tags:
        - sites
      summary: Record a check of a site’s keys. Missing and extra ones go to Review
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  description: Made by the caller, so that a repeat changes nothing
                startedAt:
                  type: string
                  format: date-time
                finishedAt:
                  type: string
                  format: date-time
                found:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 5000
                  description: The stays whose keys were ticked
                missing:
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      lastEventAt:
                        type: string
                        format: date-time
                    required:
                      - id
                      - lastEventAt
                  maxItems: 5000
                  description: The stays whose keys should have been there, each as the checker knew it
                extra:
                  type: array
                  items:
                    type: object
                    properties:
                      token:
                        type:
                          - string
                          - 'null'
                        maxLength: 8
                      keyHook:
                        type:
                          - string
                          - 'null'
                        maxLength: 8
                      at:
                        type: string
                        format: date-time
                    required:
                      - at
                  maxItems: 200
              required:
                - id
                - startedAt
                - finishedAt
                - found
                - missing
                - extra
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      checkedBy:
                        type: string
                        format: uuid
                      checkedByName:
                        type: string
                        description: Empty for a deleted account
                      finishedAt:
                        type: string
                        format: date-time
                      found:
                        type: integer
                      missing:
                        type: integer
                      extra:
                        type: integer
                    required:
                      - id
                      - siteId
                      - checkedBy
                      - checkedByName
                      - finishedAt
                      - found
                      - missing
                      - extra
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    get:
      tags:
        - sites
      summary: A site’s last 30 key checks, the latest first
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        siteId:
                          type: string
                          format: uuid
                        checkedBy:
                          type: string
                          format: uuid
                        checkedByName:
                          type: string
                          description: Empty for a deleted account
                        finishedAt:
                          type: string
                          format: date-time
                        found:
                          type: integer
                        missing:
                          type: integer
                        extra:
                          type: integer
                      required:
                        - id
                        - siteId
                        - checkedBy
                        - checkedByName
                        - finishedAt
                        - found
                        - missing
                        - extra
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /lobby/{secret}:
    get:
      tags:
        - lobby
      summary: A site’s tokens that are coming and ready
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /organisation:
    patch:
      tags:
        - organisation
      summary: Change the organisation’s details
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                currency:
                  type: string
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                language:
                  type: string
                  enum:
                    - en
                    - es
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Organisation'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /passes:
    get:
      tags:
        - passes
      summary: A site’s passes, the newest first
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            maxLength: 100
            description: Part of a plate, or of an employee’s or a company’s name
          required: false
          description: Part of a plate, or of an employee’s or a company’s name
          name: search
          in: query
        - schema:
            type: string
            maxLength: 100
            description: The `nextCursor` of the page before
          required: false
          description: The `nextCursor` of the page before
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          $ref: '#/components/schemas/Pass'
                      nextCursor:
                        type:
                          - string
                          - 'null'
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - passes
      summary: Sell a pass, or bill it to a tenant. A supervisor’s starts today or later and lasts 28 days or more
      description: 'Roles: supervisor, manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteId:
                  type: string
                  format: uuid
                employeeId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                plate:
                  type:
                    - string
                    - 'null'
                  description: In place of `employeeId`
                firstDay:
                  type: string
                  format: date
                lastDay:
                  type: string
                  format: date
                payment:
                  type:
                    - object
                    - 'null'
                  properties:
                    method:
                      type: string
                      enum:
                        - cash
                        - card
                    quotedMinor:
                      type: integer
                      minimum: 0
                      maximum: 1000000000000
                      description: What the buyer was asked for. A wrong figure is refused with the right one
                    providerRef:
                      type:
                        - string
                        - 'null'
                      maxLength: 100
                      description: The number on the terminal’s slip
                  required:
                    - method
                    - quotedMinor
                tenantId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                  description: In place of `payment`. For managers alone
                monthlyMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000
                  description: In place of the site’s price. For managers alone
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - siteId
                - firstDay
                - lastDay
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      taxRatePct:
                        type: number
                        minimum: 0
                        maximum: 30
                      taxInclusive:
                        type: boolean
                      monthlyMinor:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      employeeId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      plate:
                        type:
                          - string
                          - 'null'
                        description: Null for an employee’s pass
                      tenantId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: Who is billed each month. Null where it was paid at the desk
                      firstDay:
                        type: string
                        format: date
                        description: By the site’s clocks
                      lastDay:
                        type: string
                        format: date
                        description: Included
                      createdAt:
                        type: string
                        format: date-time
                      employeeName:
                        type:
                          - string
                          - 'null'
                      employeeCompany:
                        type:
                          - string
                          - 'null'
                      tenantName:
                        type:
                          - string
                          - 'null'
                      stoppedOn:
                        type:
                          - string
                          - 'null'
                        format: date
                        description: When its site or employee was deleted, or its employee left its tenant. It holds on no later day
                      startsAt:
                        type: string
                        format: date-time
                      endsAt:
                        type: string
                        format: date-time
                      ledger:
                        type: object
                        properties:
                          lines:
                            type: array
                            items:
                              $ref: '#/components/schemas/BillLine'
                          movements:
                            type: array
                            items:
                              $ref: '#/components/schemas/Movement'
                        required:
                          - lines
                          - movements
                        description: Its sale and refunds at the desk. A tenant’s lines are on its statements
                      documents:
                        type: array
                        items:
                          $ref: '#/components/schemas/TaxDocument'
                    required:
                      - taxRatePct
                      - taxInclusive
                      - monthlyMinor
                      - id
                      - siteId
                      - employeeId
                      - plate
                      - tenantId
                      - firstDay
                      - lastDay
                      - createdAt
                      - employeeName
                      - employeeCompany
                      - tenantName
                      - stoppedOn
                      - startsAt
                      - endsAt
                      - ledger
                      - documents
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/passes:
    get:
      tags:
        - sites
      summary: 'The passes that a desk phone holds: those that run, are to come or have just lapsed'
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/HeldPass'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /passes/{id}:
    get:
      tags:
        - passes
      summary: A pass, with its money and its tax documents
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      taxRatePct:
                        type: number
                        minimum: 0
                        maximum: 30
                      taxInclusive:
                        type: boolean
                      monthlyMinor:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      employeeId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      plate:
                        type:
                          - string
                          - 'null'
                        description: Null for an employee’s pass
                      tenantId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: Who is billed each month. Null where it was paid at the desk
                      firstDay:
                        type: string
                        format: date
                        description: By the site’s clocks
                      lastDay:
                        type: string
                        format: date
                        description: Included
                      createdAt:
                        type: string
                        format: date-time
                      employeeName:
                        type:
                          - string
                          - 'null'
                      employeeCompany:
                        type:
                          - string
                          - 'null'
                      tenantName:
                        type:
                          - string
                          - 'null'
                      stoppedOn:
                        type:
                          - string
                          - 'null'
                        format: date
                        description: When its site or employee was deleted, or its employee left its tenant. It holds on no later day
                      startsAt:
                        type: string
                        format: date-time
                      endsAt:
                        type: string
                        format: date-time
                      ledger:
                        type: object
                        properties:
                          lines:
                            type: array
                            items:
                              $ref: '#/components/schemas/BillLine'
                          movements:
                            type: array
                            items:
                              $ref: '#/components/schemas/Movement'
                        required:
                          - lines
                          - movements
                        description: Its sale and refunds at the desk. A tenant’s lines are on its statements
                      documents:
                        type: array
                        items:
                          $ref: '#/components/schemas/TaxDocument'
                    required:
                      - taxRatePct
                      - taxInclusive
                      - monthlyMinor
                      - id
                      - siteId
                      - employeeId
                      - plate
                      - tenantId
                      - firstDay
                      - lastDay
                      - createdAt
                      - employeeName
                      - employeeCompany
                      - tenantName
                      - stoppedOn
                      - startsAt
                      - endsAt
                      - ledger
                      - documents
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /passes/{id}/ending:
    post:
      tags:
        - passes
      summary: Bring a pass’s last day forward with a manager’s PIN, and refund some of what was paid
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                pin:
                  type: string
                approverId:
                  type:
                    - string
                    - 'null'
                  format: uuid
                lastDay:
                  type: string
                  format: date
                  description: The day before its first cancels all of it
                refundMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000000
                  default: 0
                method:
                  type: string
                  enum:
                    - cash
                    - qr
                    - card
                  default: cash
                  description: How the money went back; `qr` is a bank transfer
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - pin
                - lastDay
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      taxRatePct:
                        type: number
                        minimum: 0
                        maximum: 30
                      taxInclusive:
                        type: boolean
                      monthlyMinor:
                        type: integer
                        minimum: 1
                        maximum: 1000000000
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      employeeId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      plate:
                        type:
                          - string
                          - 'null'
                        description: Null for an employee’s pass
                      tenantId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: Who is billed each month. Null where it was paid at the desk
                      firstDay:
                        type: string
                        format: date
                        description: By the site’s clocks
                      lastDay:
                        type: string
                        format: date
                        description: Included
                      createdAt:
                        type: string
                        format: date-time
                      employeeName:
                        type:
                          - string
                          - 'null'
                      employeeCompany:
                        type:
                          - string
                          - 'null'
                      tenantName:
                        type:
                          - string
                          - 'null'
                      stoppedOn:
                        type:
                          - string
                          - 'null'
                        format: date
                        description: When its site or employee was deleted, or its employee left its tenant. It holds on no later day
                      startsAt:
                        type: string
                        format: date-time
                      endsAt:
                        type: string
                        format: date-time
                      ledger:
                        type: object
                        properties:
                          lines:
                            type: array
                            items:
                              $ref: '#/components/schemas/BillLine'
                          movements:
                            type: array
                            items:
                              $ref: '#/components/schemas/Movement'
                        required:
                          - lines
                          - movements
                        description: Its sale and refunds at the desk. A tenant’s lines are on its statements
                      documents:
                        type: array
                        items:
                          $ref: '#/components/schemas/TaxDocument'
                    required:
                      - taxRatePct
                      - taxInclusive
                      - monthlyMinor
                      - id
                      - siteId
                      - employeeId
                      - plate
                      - tenantId
                      - firstDay
                      - lastDay
                      - createdAt
                      - employeeName
                      - employeeCompany
                      - tenantName
                      - stoppedOn
                      - startsAt
                      - endsAt
                      - ledger
                      - documents
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /employees/{id}/link:
    get:
      tags:
        - employees
      summary: Read an employee’s standing link, or null while there is none
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type:
                      - object
                      - 'null'
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - employees
      summary: Make an employee’s standing link unless there is one. A repeat gets the same link
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                replaces:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: The secret of a link to end first
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - employees
      summary: End an employee’s standing link
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/lobby-link:
    get:
      tags:
        - sites
      summary: Read the link to a site’s lobby screen, or null while there is none
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type:
                      - object
                      - 'null'
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - sites
      summary: Make the link to a site’s lobby screen unless there is one. A repeat gets the same link
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                replaces:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: The secret of a link to end first
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - sites
      summary: End the link to a site’s lobby screen
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants/{id}/link:
    get:
      tags:
        - tenants
      summary: Read the link of a tenant’s reception, or null while there is none
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type:
                      - object
                      - 'null'
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - tenants
      summary: Make the link of a tenant’s reception unless there is one. A repeat gets the same link
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                replaces:
                  type: string
                  pattern: ^[\w-]{22,64}$
                  description: The secret of a link to end first
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      secret:
                        type: string
                      url:
                        type: string
                    required:
                      - secret
                      - url
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - tenants
      summary: End the link of a tenant’s reception
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /r/{secret}:
    get:
      tags:
        - r
      summary: A tenant’s reception page, with this month’s visitors
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            maxLength: 40
          required: false
          name: token
          in: query
        - schema:
            type: string
            maxLength: 40
            description: Its last three characters or more
          required: false
          description: Its last three characters or more
          name: plate
          in: query
        - schema:
            type: string
            enum:
              - validated
              - queried
              - no_match
              - too_short
              - too_many_requests
              - already_validated
              - already_paid
              - not_covered
              - tenant_limit_reached
          required: false
          name: answer
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 10000
            default: 1
          required: false
          name: page
          in: query
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - r
      summary: Validate a visitor as the tenant’s reception, then redirect to its page
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                token:
                  type: string
                  maxLength: 40
                plate:
                  type: string
                  maxLength: 40
                  description: Its last three characters or more
              required:
                - token
                - plate
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /r/{secret}/queries:
    post:
      tags:
        - r
      summary: Send one of this month’s validations to Review, then redirect to the page
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                vehicleId:
                  type: string
                  format: uuid
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
              required:
                - vehicleId
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/plate-readings:
    post:
      tags:
        - sites
      summary: Read the plate in a JPEG, PNG or WebP photo of a car. Nothing is stored
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                photo:
                  type: string
                  format: binary
                  description: At most 10485760 bytes
              required:
                - photo
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/PlateReadings'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /reports/summary:
    get:
      tags:
        - reports
      summary: Takings, tax, waivers, arrivals, fetch times, drivers and tenants for a range of days
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
            description: Left out for every site
          required: false
          description: Left out for every site
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in each site’s own time zone
          required: true
          description: The first day, in each site’s own time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: true
          description: The last day, included
          name: to
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      cashMinor:
                        type: integer
                        description: Cash taken, without tips and before refunds; QR and card likewise
                      qrMinor:
                        type: integer
                      cardMinor:
                        type: integer
                      tipMinor:
                        type: integer
                      refundedMinor:
                        type: integer
                      paidOutMinor:
                        type: integer
                        description: Cash paid out of drawers
                      correctedMinor:
                        type: integer
                        description: Entries that a manager put right
                      feeMinor:
                        type: integer
                        description: Charged before tax, less all that was taken off
                      taxMinor:
                        type: integer
                        description: Tax charged, less all that was taken off
                      waivedMinor:
                        type: integer
                      underchargedMinor:
                        type: integer
                      goodwillMinor:
                        type: integer
                        description: Taken off charges by refunds
                      roundingMinor:
                        type: integer
                        description: Gained, or lost if negative, by rounding cash
                      tenantMinor:
                        type: integer
                        description: Charged to tenants
                      tenantPaidMinor:
                        type: integer
                        description: Paid on tenants’ statements, which is no part of the takings
                      passMinor:
                        type: integer
                        description: Passes, sold at the desk or charged to tenants, less those ended early
                      stays:
                        type: integer
                        description: Stays handed over on these days
                      refundDueMinor:
                        type: integer
                        description: What is still to be paid back on those stays
                      unpaidMinor:
                        type: integer
                        description: What those stays still owe
                      from:
                        type: string
                        format: date
                      to:
                        type: string
                        format: date
                      currency:
                        type: string
                      days:
                        type: array
                        items:
                          type: object
                          properties:
                            cashMinor:
                              type: integer
                              description: Cash taken, without tips and before refunds; QR and card likewise
                            qrMinor:
                              type: integer
                            cardMinor:
                              type: integer
                            tipMinor:
                              type: integer
                            refundedMinor:
                              type: integer
                            paidOutMinor:
                              type: integer
                              description: Cash paid out of drawers
                            correctedMinor:
                              type: integer
                              description: Entries that a manager put right
                            feeMinor:
                              type: integer
                              description: Charged before tax, less all that was taken off
                            taxMinor:
                              type: integer
                              description: Tax charged, less all that was taken off
                            waivedMinor:
                              type: integer
                            underchargedMinor:
                              type: integer
                            goodwillMinor:
                              type: integer
                              description: Taken off charges by refunds
                            roundingMinor:
                              type: integer
                              description: Gained, or lost if negative, by rounding cash
                            tenantMinor:
                              type: integer
                              description: Charged to tenants
                            tenantPaidMinor:
                              type: integer
                              description: Paid on tenants’ statements, which is no part of the takings
                            passMinor:
                              type: integer
                              description: Passes, sold at the desk or charged to tenants, less those ended early
                            stays:
                              type: integer
                              description: Stays handed over on these days
                            refundDueMinor:
                              type: integer
                              description: What is still to be paid back on those stays
                            unpaidMinor:
                              type: integer
                              description: What those stays still owe
                            day:
                              type: string
                              format: date
                          required:
                            - cashMinor
                            - qrMinor
                            - cardMinor
                            - tipMinor
                            - refundedMinor
                            - paidOutMinor
                            - correctedMinor
                            - feeMinor
                            - taxMinor
                            - waivedMinor
                            - underchargedMinor
                            - goodwillMinor
                            - roundingMinor
                            - tenantMinor
                            - tenantPaidMinor
                            - passMinor
                            - stays
                            - refundDueMinor
                            - unpaidMinor
                            - day
                        description: Days with no payment and no handover are left out
                      sites:
                        type: array
                        items:
                          type: object
                          properties:
                            cashMinor:
                              type: integer
                              description: Cash taken, without tips and before refunds; QR and card likewise
                            qrMinor:
                              type: integer
                            cardMinor:
                              type: integer
                            tipMinor:
                              type: integer
                            refundedMinor:
                              type: integer
                            paidOutMinor:
                              type: integer
                              description: Cash paid out of drawers
                            correctedMinor:
                              type: integer
                              description: Entries that a manager put right
                            feeMinor:
                              type: integer
                              description: Charged before tax, less all that was taken off
                            taxMinor:
                              type: integer
                              description: Tax charged, less all that was taken off
                            waivedMinor:
                              type: integer
                            underchargedMinor:
                              type: integer
                            goodwillMinor:
                              type: integer
                              description: Taken off charges by refunds
                            roundingMinor:
                              type: integer
                              description: Gained, or lost if negative, by rounding cash
                            tenantMinor:
                              type: integer
                              description: Charged to tenants
                            tenantPaidMinor:
                              type: integer
                              description: Paid on tenants’ statements, which is no part of the takings
                            passMinor:
                              type: integer
                              description: Passes, sold at the desk or charged to tenants, less those ended early
                            stays:
                              type: integer
                              description: Stays handed over on these days
                            refundDueMinor:
                              type: integer
                              description: What is still to be paid back on those stays
                            unpaidMinor:
                              type: integer
                              description: What those stays still owe
                            siteId:
                              type: string
                              format: uuid
                            name:
                              type: string
                          required:
                            - cashMinor
                            - qrMinor
                            - cardMinor
                            - tipMinor
                            - refundedMinor
                            - paidOutMinor
                            - correctedMinor
                            - feeMinor
                            - taxMinor
                            - waivedMinor
                            - underchargedMinor
                            - goodwillMinor
                            - roundingMinor
                            - tenantMinor
                            - tenantPaidMinor
                            - passMinor
                            - stays
                            - refundDueMinor
                            - unpaidMinor
                            - siteId
                            - name
                      waivedByReason:
                        type: array
                        items:
                          type: object
                          properties:
                            reason:
                              type: string
                              enum:
                                - Management guest
                                - Tenant agreement
                                - Service failure
                                - Other
                            skips:
                              type: integer
                            waivedMinor:
                              type: integer
                          required:
                            - reason
                            - skips
                            - waivedMinor
                      waivedByApprover:
                        type: array
                        items:
                          type: object
                          properties:
                            userId:
                              type: string
                              format: uuid
                            name:
                              type: string
                              description: Empty for a deleted account
                            skips:
                              type: integer
                            waivedMinor:
                              type: integer
                          required:
                            - userId
                            - name
                            - skips
                            - waivedMinor
                      arrivalsByHour:
                        type: array
                        items:
                          type: integer
                      fetchTime:
                        type: object
                        properties:
                          fetches:
                            type: integer
                          medianSeconds:
                            type:
                              - integer
                              - 'null'
                          p90Seconds:
                            type:
                              - integer
                              - 'null'
                        required:
                          - fetches
                          - medianSeconds
                          - p90Seconds
                        description: From the release request to “At desk”
                      drivers:
                        type: array
                        items:
                          type: object
                          properties:
                            userId:
                              type: string
                              format: uuid
                            name:
                              type: string
                              description: Empty for a deleted account
                            parked:
                              type: integer
                            fetched:
                              type: integer
                          required:
                            - userId
                            - name
                            - parked
                            - fetched
                      companies:
                        type: array
                        items:
                          type: object
                          properties:
                            company:
                              type: string
                            stays:
                              type: integer
                            chargedMinor:
                              type: integer
                            waivedMinor:
                              type: integer
                          required:
                            - company
                            - stays
                            - chargedMinor
                            - waivedMinor
                      tenants:
                        type: array
                        items:
                          type: object
                          properties:
                            tenantId:
                              type: string
                              format: uuid
                            name:
                              type: string
                            lineCount:
                              type: integer
                            billedMinor:
                              type: integer
                          required:
                            - tenantId
                            - name
                            - lineCount
                            - billedMinor
                      hasTaxDetails:
                        type: boolean
                        description: Whether one of these sites has tax details, or has had them
                    required:
                      - cashMinor
                      - qrMinor
                      - cardMinor
                      - tipMinor
                      - refundedMinor
                      - paidOutMinor
                      - correctedMinor
                      - feeMinor
                      - taxMinor
                      - waivedMinor
                      - underchargedMinor
                      - goodwillMinor
                      - roundingMinor
                      - tenantMinor
                      - tenantPaidMinor
                      - passMinor
                      - stays
                      - refundDueMinor
                      - unpaidMinor
                      - from
                      - to
                      - currency
                      - days
                      - sites
                      - waivedByReason
                      - waivedByApprover
                      - arrivalsByHour
                      - fetchTime
                      - drivers
                      - companies
                      - tenants
                      - hasTaxDetails
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /reports/cashiers:
    get:
      tags:
        - reports
      summary: Cashiers side by side, for each site that had several on these days
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
            description: Left out for every site
          required: false
          description: Left out for every site
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in each site’s own time zone
          required: true
          description: The first day, in each site’s own time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: true
          description: The last day, included
          name: to
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/SiteCashiers'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /reports/export:
    get:
      tags:
        - reports
      summary: The summary and the cashiers as CSV or xlsx
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
            description: Left out for every site
          required: false
          description: Left out for every site
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in each site’s own time zone
          required: true
          description: The first day, in each site’s own time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: true
          description: The last day, included
          name: to
          in: query
        - schema:
            type: string
            enum:
              - xlsx
              - csv
            default: csv
          required: false
          name: format
          in: query
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /flags:
    get:
      tags:
        - flags
      summary: 'The review inbox of every site: open flags by when they were raised, closed ones by closing'
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            enum:
              - open
              - closed
            default: open
          required: false
          name: status
          in: query
        - schema:
            type: string
            enum:
              - skip
              - refund_due
              - unpaid
              - manual_qr
              - not_on_statement
              - unmatched_deposit
              - wrong_amount
              - late_qr
              - offline_cash_differs
              - card_not_enabled
              - tip_not_enabled
              - price_changed
              - late_handovers
              - second_car
              - another_car
              - unverified_employee
              - photo_missing
              - drawer_difference
              - float_changed
              - terminal_difference
              - clock_jump
              - old_claim
              - sent_for_author
              - left_site
              - complaint
              - key_missing
              - key_extra
              - key_overdue
              - no_proof
              - tenant_over_limit
              - validation_refused
              - validation_queried
          required: false
          name: kind
          in: query
        - schema:
            type: string
            enum:
              - skip
              - refund_due
              - unpaid
              - manual_qr
              - not_on_statement
              - unmatched_deposit
              - wrong_amount
              - late_qr
              - offline_cash_differs
              - card_not_enabled
              - tip_not_enabled
              - price_changed
              - late_handovers
              - second_car
              - another_car
              - unverified_employee
              - photo_missing
              - drawer_difference
              - float_changed
              - terminal_difference
              - clock_jump
              - old_claim
              - sent_for_author
              - left_site
              - complaint
              - key_missing
              - key_extra
              - key_overdue
              - no_proof
              - tenant_over_limit
              - validation_refused
              - validation_queried
            description: A kind to leave out
          required: false
          description: A kind to leave out
          name: except
          in: query
        - schema:
            type: string
            maxLength: 100
            description: The `nextCursor` of the page before
          required: false
          description: The `nextCursor` of the page before
          name: cursor
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      items:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            siteId:
                              type: string
                              format: uuid
                            kind:
                              type: string
                              enum:
                                - skip
                                - refund_due
                                - unpaid
                                - manual_qr
                                - not_on_statement
                                - unmatched_deposit
                                - wrong_amount
                                - late_qr
                                - offline_cash_differs
                                - card_not_enabled
                                - tip_not_enabled
                                - price_changed
                                - late_handovers
                                - second_car
                                - another_car
                                - unverified_employee
                                - photo_missing
                                - drawer_difference
                                - float_changed
                                - terminal_difference
                                - clock_jump
                                - old_claim
                                - sent_for_author
                                - left_site
                                - complaint
                                - key_missing
                                - key_extra
                                - key_overdue
                                - no_proof
                                - tenant_over_limit
                                - validation_refused
                                - validation_queried
                            vehicleId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                            cashUpId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                            paymentId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                              description: The payment or QR code that was confirmed by hand
                            byUserId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                            amountMinor:
                              type:
                                - integer
                                - 'null'
                              description: The amount taken, waived, counted or to be refunded
                            expectedMinor:
                              type:
                                - integer
                                - 'null'
                              description: What it should have been, where the two differ
                            detail:
                              $ref: '#/components/schemas/FlagDetail'
                            at:
                              type: string
                              format: date-time
                            closedAt:
                              type:
                                - string
                                - 'null'
                              format: date-time
                            closedBy:
                              type:
                                - string
                                - 'null'
                              format: uuid
                              description: Null on a closed flag where the bank’s money, or a step that synced late, settled it
                            closingNote:
                              type:
                                - string
                                - 'null'
                            siteName:
                              type: string
                            timezone:
                              type: string
                            byName:
                              type:
                                - string
                                - 'null'
                              description: Empty for a deleted account
                            closedByName:
                              type:
                                - string
                                - 'null'
                              description: Empty for a deleted account
                            cashierName:
                              type:
                                - string
                                - 'null'
                              description: Who handed over an extra key’s car
                            approverName:
                              type:
                                - string
                                - 'null'
                              description: Empty for a deleted account
                            own:
                              type: boolean
                              description: It is about your own doing or, once closed, that of whoever closed it
                            forAnotherManager:
                              type: boolean
                              description: It is your own, and there is a manager who had no part in it
                            providerRef:
                              type:
                                - string
                                - 'null'
                              description: The bank’s reference, for a QR payment confirmed by hand
                            vehicle:
                              type:
                                - object
                                - 'null'
                              properties:
                                token:
                                  type: string
                                plate:
                                  type: string
                                photoUrls:
                                  type: array
                                  items:
                                    type: string
                                  description: Paths on this server; add `?size=thumb` for a thumbnail
                                skip:
                                  type:
                                    - object
                                    - 'null'
                                  properties:
                                    reason:
                                      type: string
                                      enum:
                                        - Management guest
                                        - Tenant agreement
                                        - Service failure
                                        - Other
                                    note:
                                      type: string
                                    approvedBy:
                                      type: string
                                      format: uuid
                                    at:
                                      type: string
                                      format: date-time
                                    waivedMinor:
                                      type: integer
                                      minimum: 0
                                      maximum: 1000000000000
                                  required:
                                    - reason
                                    - note
                                    - approvedBy
                                    - at
                                    - waivedMinor
                                employeeId:
                                  type:
                                    - string
                                    - 'null'
                                  format: uuid
                                employeeCode:
                                  type:
                                    - string
                                    - 'null'
                                employeeName:
                                  type:
                                    - string
                                    - 'null'
                                state:
                                  type: string
                                  enum:
                                    - claimed
                                    - in_route
                                    - parked
                                    - release_requested
                                    - handed_over
                                chargedMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                                  description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
                                paidMinor:
                                  type: integer
                                  description: Money received, net of refunds and corrections, without tips
                              required:
                                - token
                                - plate
                                - photoUrls
                                - skip
                                - employeeId
                                - employeeCode
                                - employeeName
                                - state
                                - chargedMinor
                                - paidMinor
                            vehicles:
                              type: array
                              items:
                                type: object
                                properties:
                                  id:
                                    type: string
                                    format: uuid
                                  token:
                                    type: string
                                  plate:
                                    type: string
                                required:
                                  - id
                                  - token
                                  - plate
                              description: Those that its detail names
                          required:
                            - id
                            - siteId
                            - kind
                            - vehicleId
                            - cashUpId
                            - paymentId
                            - byUserId
                            - amountMinor
                            - expectedMinor
                            - detail
                            - at
                            - closedAt
                            - closedBy
                            - closingNote
                            - siteName
                            - timezone
                            - byName
                            - closedByName
                            - cashierName
                            - approverName
                            - own
                            - forAnotherManager
                            - providerRef
                            - vehicle
                            - vehicles
                      nextCursor:
                        type:
                          - string
                          - 'null'
                    required:
                      - items
                      - nextCursor
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /flags/count:
    get:
      tags:
        - flags
      summary: How many flags are open
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      open:
                        type: integer
                      kinds:
                        type: array
                        items:
                          type: object
                          properties:
                            kind:
                              type: string
                              enum:
                                - skip
                                - refund_due
                                - unpaid
                                - manual_qr
                                - not_on_statement
                                - unmatched_deposit
                                - wrong_amount
                                - late_qr
                                - offline_cash_differs
                                - card_not_enabled
                                - tip_not_enabled
                                - price_changed
                                - late_handovers
                                - second_car
                                - another_car
                                - unverified_employee
                                - photo_missing
                                - drawer_difference
                                - float_changed
                                - terminal_difference
                                - clock_jump
                                - old_claim
                                - sent_for_author
                                - left_site
                                - complaint
                                - key_missing
                                - key_extra
                                - key_overdue
                                - no_proof
                                - tenant_over_limit
                                - validation_refused
                                - validation_queried
                            open:
                              type: integer
                          required:
                            - kind
                            - open
                      awaiting:
                        type: array
                        items:
                          type: object
                          properties:
                            siteId:
                              type: string
                              format: uuid
                            siteName:
                              type: string
                            timezone:
                              type: string
                            payments:
                              type: integer
                            amountMinor:
                              type: integer
                            since:
                              type: string
                              format: date-time
                          required:
                            - siteId
                            - siteName
                            - timezone
                            - payments
                            - amountMinor
                            - since
                        description: Each site’s `manual_qr` flags, which await the bank’s statement
                    required:
                      - open
                      - kinds
                      - awaiting
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /flags/{id}/close:
    post:
      tags:
        - flags
      summary: Close a flag with a note. If it is already closed, the first note stands
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  maxLength: 500
              required:
                - note
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      siteId:
                        type: string
                        format: uuid
                      kind:
                        type: string
                        enum:
                          - skip
                          - refund_due
                          - unpaid
                          - manual_qr
                          - not_on_statement
                          - unmatched_deposit
                          - wrong_amount
                          - late_qr
                          - offline_cash_differs
                          - card_not_enabled
                          - tip_not_enabled
                          - price_changed
                          - late_handovers
                          - second_car
                          - another_car
                          - unverified_employee
                          - photo_missing
                          - drawer_difference
                          - float_changed
                          - terminal_difference
                          - clock_jump
                          - old_claim
                          - sent_for_author
                          - left_site
                          - complaint
                          - key_missing
                          - key_extra
                          - key_overdue
                          - no_proof
                          - tenant_over_limit
                          - validation_refused
                          - validation_queried
                      vehicleId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      cashUpId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      paymentId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: The payment or QR code that was confirmed by hand
                      byUserId:
                        type:
                          - string
                          - 'null'
                        format: uuid
                      amountMinor:
                        type:
                          - integer
                          - 'null'
                        description: The amount taken, waived, counted or to be refunded
                      expectedMinor:
                        type:
                          - integer
                          - 'null'
                        description: What it should have been, where the two differ
                      detail:
                        $ref: '#/components/schemas/FlagDetail'
                      at:
                        type: string
                        format: date-time
                      closedAt:
                        type:
                          - string
                          - 'null'
                        format: date-time
                      closedBy:
                        type:
                          - string
                          - 'null'
                        format: uuid
                        description: Null on a closed flag where the bank’s money, or a step that synced late, settled it
                      closingNote:
                        type:
                          - string
                          - 'null'
                      siteName:
                        type: string
                      timezone:
                        type: string
                      byName:
                        type:
                          - string
                          - 'null'
                        description: Empty for a deleted account
                      closedByName:
                        type:
                          - string
                          - 'null'
                        description: Empty for a deleted account
                      cashierName:
                        type:
                          - string
                          - 'null'
                        description: Who handed over an extra key’s car
                      approverName:
                        type:
                          - string
                          - 'null'
                        description: Empty for a deleted account
                      own:
                        type: boolean
                        description: It is about your own doing or, once closed, that of whoever closed it
                      forAnotherManager:
                        type: boolean
                        description: It is your own, and there is a manager who had no part in it
                      providerRef:
                        type:
                          - string
                          - 'null'
                        description: The bank’s reference, for a QR payment confirmed by hand
                      vehicle:
                        type:
                          - object
                          - 'null'
                        properties:
                          token:
                            type: string
                          plate:
                            type: string
                          photoUrls:
                            type: array
                            items:
                              type: string
                            description: Paths on this server; add `?size=thumb` for a thumbnail
                          skip:
                            type:
                              - object
                              - 'null'
                            properties:
                              reason:
                                type: string
                                enum:
                                  - Management guest
                                  - Tenant agreement
                                  - Service failure
                                  - Other
                              note:
                                type: string
                              approvedBy:
                                type: string
                                format: uuid
                              at:
                                type: string
                                format: date-time
                              waivedMinor:
                                type: integer
                                minimum: 0
                                maximum: 1000000000000
                            required:
                              - reason
                              - note
                              - approvedBy
                              - at
                              - waivedMinor
                          employeeId:
                            type:
                              - string
                              - 'null'
                            format: uuid
                          employeeCode:
                            type:
                              - string
                              - 'null'
                          employeeName:
                            type:
                              - string
                              - 'null'
                          state:
                            type: string
                            enum:
                              - claimed
                              - in_route
                              - parked
                              - release_requested
                              - handed_over
                          chargedMinor:
                            type: integer
                            minimum: 0
                            maximum: 1000000000000
                            description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
                          paidMinor:
                            type: integer
                            description: Money received, net of refunds and corrections, without tips
                        required:
                          - token
                          - plate
                          - photoUrls
                          - skip
                          - employeeId
                          - employeeCode
                          - employeeName
                          - state
                          - chargedMinor
                          - paidMinor
                      vehicles:
                        type: array
                        items:
                          type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            token:
                              type: string
                            plate:
                              type: string
                          required:
                            - id
                            - token
                            - plate
                        description: Those that its detail names
                    required:
                      - id
                      - siteId
                      - kind
                      - vehicleId
                      - cashUpId
                      - paymentId
                      - byUserId
                      - amountMinor
                      - expectedMinor
                      - detail
                      - at
                      - closedAt
                      - closedBy
                      - closingNote
                      - siteName
                      - timezone
                      - byName
                      - closedByName
                      - cashierName
                      - approverName
                      - own
                      - forAnotherManager
                      - providerRef
                      - vehicle
                      - vehicles
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /flags/close:
    post:
      tags:
        - flags
      summary: Close several flags with one note, passing over any that have since been withdrawn
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  maxLength: 500
                ids:
                  type: array
                  items:
                    type: string
                    format: uuid
                  minItems: 1
                  maxItems: 1000
              required:
                - note
                - ids
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        siteId:
                          type: string
                          format: uuid
                        kind:
                          type: string
                          enum:
                            - skip
                            - refund_due
                            - unpaid
                            - manual_qr
                            - not_on_statement
                            - unmatched_deposit
                            - wrong_amount
                            - late_qr
                            - offline_cash_differs
                            - card_not_enabled
                            - tip_not_enabled
                            - price_changed
                            - late_handovers
                            - second_car
                            - another_car
                            - unverified_employee
                            - photo_missing
                            - drawer_difference
                            - float_changed
                            - terminal_difference
                            - clock_jump
                            - old_claim
                            - sent_for_author
                            - left_site
                            - complaint
                            - key_missing
                            - key_extra
                            - key_overdue
                            - no_proof
                            - tenant_over_limit
                            - validation_refused
                            - validation_queried
                        vehicleId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        cashUpId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        paymentId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                          description: The payment or QR code that was confirmed by hand
                        byUserId:
                          type:
                            - string
                            - 'null'
                          format: uuid
                        amountMinor:
                          type:
                            - integer
                            - 'null'
                          description: The amount taken, waived, counted or to be refunded
                        expectedMinor:
                          type:
                            - integer
                            - 'null'
                          description: What it should have been, where the two differ
                        detail:
                          $ref: '#/components/schemas/FlagDetail'
                        at:
                          type: string
                          format: date-time
                        closedAt:
                          type:
                            - string
                            - 'null'
                          format: date-time
                        closedBy:
                          type:
                            - string
                            - 'null'
                          format: uuid
                          description: Null on a closed flag where the bank’s money, or a step that synced late, settled it
                        closingNote:
                          type:
                            - string
                            - 'null'
                        siteName:
                          type: string
                        timezone:
                          type: string
                        byName:
                          type:
                            - string
                            - 'null'
                          description: Empty for a deleted account
                        closedByName:
                          type:
                            - string
                            - 'null'
                          description: Empty for a deleted account
                        cashierName:
                          type:
                            - string
                            - 'null'
                          description: Who handed over an extra key’s car
                        approverName:
                          type:
                            - string
                            - 'null'
                          description: Empty for a deleted account
                        own:
                          type: boolean
                          description: It is about your own doing or, once closed, that of whoever closed it
                        forAnotherManager:
                          type: boolean
                          description: It is your own, and there is a manager who had no part in it
                        providerRef:
                          type:
                            - string
                            - 'null'
                          description: The bank’s reference, for a QR payment confirmed by hand
                        vehicle:
                          type:
                            - object
                            - 'null'
                          properties:
                            token:
                              type: string
                            plate:
                              type: string
                            photoUrls:
                              type: array
                              items:
                                type: string
                              description: Paths on this server; add `?size=thumb` for a thumbnail
                            skip:
                              type:
                                - object
                                - 'null'
                              properties:
                                reason:
                                  type: string
                                  enum:
                                    - Management guest
                                    - Tenant agreement
                                    - Service failure
                                    - Other
                                note:
                                  type: string
                                approvedBy:
                                  type: string
                                  format: uuid
                                at:
                                  type: string
                                  format: date-time
                                waivedMinor:
                                  type: integer
                                  minimum: 0
                                  maximum: 1000000000000
                              required:
                                - reason
                                - note
                                - approvedBy
                                - at
                                - waivedMinor
                            employeeId:
                              type:
                                - string
                                - 'null'
                              format: uuid
                            employeeCode:
                              type:
                                - string
                                - 'null'
                            employeeName:
                              type:
                                - string
                                - 'null'
                            state:
                              type: string
                              enum:
                                - claimed
                                - in_route
                                - parked
                                - release_requested
                                - handed_over
                            chargedMinor:
                              type: integer
                              minimum: 0
                              maximum: 1000000000000
                              description: 'The guest’s lines: the total after any waiver, undercharge and rounding'
                            paidMinor:
                              type: integer
                              description: Money received, net of refunds and corrections, without tips
                          required:
                            - token
                            - plate
                            - photoUrls
                            - skip
                            - employeeId
                            - employeeCode
                            - employeeName
                            - state
                            - chargedMinor
                            - paidMinor
                        vehicles:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                                format: uuid
                              token:
                                type: string
                              plate:
                                type: string
                            required:
                              - id
                              - token
                              - plate
                          description: Those that its detail names
                      required:
                        - id
                        - siteId
                        - kind
                        - vehicleId
                        - cashUpId
                        - paymentId
                        - byUserId
                        - amountMinor
                        - expectedMinor
                        - detail
                        - at
                        - closedAt
                        - closedBy
                        - closingNote
                        - siteName
                        - timezone
                        - byName
                        - closedByName
                        - cashierName
                        - approverName
                        - own
                        - forAnotherManager
                        - providerRef
                        - vehicle
                        - vehicles
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /services:
    post:
      tags:
        - services
      summary: Add a service
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteId:
                  type: string
                  format: uuid
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                tariffId:
                  type: string
                  format: uuid
                customerTypes:
                  type: array
                  items:
                    type: string
                    enum:
                      - visitor
                      - employee
                  minItems: 1
                  maxItems: 2
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - siteId
                - name
                - tariffId
                - customerTypes
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Service'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /services/{id}:
    patch:
      tags:
        - services
      summary: Change a service; its site only before its first claim
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteId:
                  type: string
                  format: uuid
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                tariffId:
                  type: string
                  format: uuid
                customerTypes:
                  type: array
                  items:
                    type: string
                    enum:
                      - visitor
                      - employee
                  minItems: 1
                  maxItems: 2
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Service'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - services
      summary: Delete a service with no open vehicle
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites:
    get:
      tags:
        - sites
      summary: Your sites, with their services and tariffs
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            enum:
              - 'true'
            description: For a manager, also the deleted sites that have records
          required: false
          description: For a manager, also the deleted sites that have records
          name: past
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/SiteWithServices'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - sites
      summary: Add a site
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                zones:
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 30
                  minItems: 1
                  maxItems: 100
                capacities:
                  type: array
                  items:
                    type: object
                    properties:
                      zone:
                        type: string
                        minLength: 1
                        maxLength: 30
                      spaces:
                        type: integer
                        minimum: 0
                        maximum: 100000
                    required:
                      - zone
                      - spaces
                  maxItems: 100
                timezone:
                  type: string
                active:
                  type: boolean
                pickupPoint:
                  type:
                    - string
                    - 'null'
                  maxLength: 80
                passPrice:
                  $ref: '#/components/schemas/PassPrice'
                cardsEnabled:
                  type: boolean
                tipsEnabled:
                  type: boolean
                cashRoundingMinor:
                  type: integer
                  minimum: 0
                  maximum: 100000
                  description: Cash is rounded to the nearest multiple; 0 for none
                country:
                  type:
                    - string
                    - 'null'
                legalName:
                  type:
                    - string
                    - 'null'
                  maxLength: 120
                address:
                  type:
                    - string
                    - 'null'
                  maxLength: 200
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                serviceCode:
                  type:
                    - string
                    - 'null'
                  maxLength: 20
                taxParts:
                  type: array
                  items:
                    type: object
                    properties:
                      name:
                        type: string
                        minLength: 1
                        maxLength: 20
                      ratePct:
                        type: number
                        minimum: 0
                        maximum: 30
                    required:
                      - name
                      - ratePct
                  maxItems: 4
                financialYearStart:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 12
                  description: The month, from 1. Null means April in India, and January elsewhere
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - name
                - zones
                - timezone
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Site'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}:
    patch:
      tags:
        - sites
      summary: Change a site or its zones
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                zones:
                  type: array
                  items:
                    type: string
                    minLength: 1
                    maxLength: 30
                  minItems: 1
                  maxItems: 100
                capacities:
                  type: array
                  items:
                    type: object
                    properties:
                      zone:
                        type: string
                        minLength: 1
                        maxLength: 30
                      spaces:
                        type: integer
                        minimum: 0
                        maximum: 100000
                    required:
                      - zone
                      - spaces
                  maxItems: 100
                timezone:
                  type: string
                active:
                  type: boolean
                pickupPoint:
                  type:
                    - string
                    - 'null'
                  maxLength: 80
                passPrice:
                  $ref: '#/components/schemas/PassPrice'
                cardsEnabled:
                  type: boolean
                tipsEnabled:
                  type: boolean
                cashRoundingMinor:
                  type: integer
                  minimum: 0
                  maximum: 100000
                  description: Cash is rounded to the nearest multiple; 0 for none
                country:
                  type:
                    - string
                    - 'null'
                legalName:
                  type:
                    - string
                    - 'null'
                  maxLength: 120
                address:
                  type:
                    - string
                    - 'null'
                  maxLength: 200
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                serviceCode:
                  type:
                    - string
                    - 'null'
                  maxLength: 20
                taxParts:
                  type: array
                  items:
                    type: object
                    properties:
                      name:
                        type: string
                        minLength: 1
                        maxLength: 20
                      ratePct:
                        type: number
                        minimum: 0
                        maximum: 30
                    required:
                      - name
                      - ratePct
                  maxItems: 4
                financialYearStart:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 12
                  description: The month, from 1. Null means April in India, and January elsewhere
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Site'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - sites
      summary: Delete a site with no open vehicle
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/payee:
    patch:
      tags:
        - sites
      summary: Change some details of who a site’s QR payments go to, with your PIN or a code
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                scheme:
                  type: string
                  enum:
                    - upi
                    - pix
                    - sepa
                    - link
                name:
                  type: string
                  maxLength: 300
                address:
                  type: string
                  maxLength: 300
                mc:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                key:
                  type: string
                  maxLength: 300
                city:
                  type: string
                  maxLength: 300
                iban:
                  type: string
                  maxLength: 300
                template:
                  type: string
                  maxLength: 300
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
                currentPin:
                  type: string
                  description: The manager’s PIN
                currentCode:
                  type: string
                  description: The code from POST /users/{id}/code
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Payee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    put:
      tags:
        - sites
      summary: Set who a site’s QR payments go to. Replacing a payee takes your PIN or a code
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - oneOf:
                    - type: object
                      properties:
                        scheme:
                          type: string
                          enum:
                            - upi
                        name:
                          type: string
                          minLength: 1
                          maxLength: 70
                        address:
                          type: string
                          minLength: 1
                          maxLength: 100
                        mc:
                          type:
                            - string
                            - 'null'
                          description: The four digits of a merchant’s category, as its bank gave them
                      required:
                        - scheme
                        - name
                        - address
                    - type: object
                      properties:
                        scheme:
                          type: string
                          enum:
                            - pix
                        name:
                          type: string
                          minLength: 1
                          maxLength: 25
                        key:
                          type: string
                          minLength: 1
                          maxLength: 77
                        city:
                          type: string
                          minLength: 1
                          maxLength: 15
                      required:
                        - scheme
                        - name
                        - key
                        - city
                    - type: object
                      properties:
                        scheme:
                          type: string
                          enum:
                            - sepa
                        name:
                          type: string
                          minLength: 1
                          maxLength: 70
                        iban:
                          type: string
                          minLength: 1
                          maxLength: 60
                      required:
                        - scheme
                        - name
                        - iban
                    - type: object
                      properties:
                        scheme:
                          type: string
                          enum:
                            - link
                        template:
                          type: string
                          minLength: 1
                          maxLength: 300
                      required:
                        - scheme
                        - template
                - type: object
                  properties:
                    currentPin:
                      type: string
                      description: The manager’s PIN
                    currentCode:
                      type: string
                      description: The code from POST /users/{id}/code
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Payee'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - sites
      summary: Stop taking QR payments at a site
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /statements/sites:
    get:
      tags:
        - statements
      summary: The sites at which a tenant has terms or has been charged, deleted ones included
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        name:
                          type: string
                        isDeleted:
                          type: boolean
                      required:
                        - id
                        - name
                        - isDeleted
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /statements:
    get:
      tags:
        - statements
      summary: A site’s statements for a month, by default the first still to issue, and who still owes
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            description: '`YYYY-MM`, by the site’s clocks'
          required: false
          description: '`YYYY-MM`, by the site’s clocks'
          name: month
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/MonthEnd'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - statements
      summary: Issue and e-mail a month’s statements. Any that are already issued stay as they are
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                siteId:
                  type: string
                  format: uuid
                month:
                  type: string
                  description: '`YYYY-MM`, by the site’s clocks'
                tenantIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  minItems: 1
                  maxItems: 1000
                  description: Left out for every tenant
                early:
                  type: boolean
                  description: Issue the month under way. The rest of it goes on the next
              required:
                - siteId
                - month
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      issuedCount:
                        type: integer
                    required:
                      - issuedCount
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants/{id}/statement:
    get:
      tags:
        - tenants
      summary: A tenant’s statement for a site and month, whether or not it is issued yet
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            description: '`YYYY-MM`, by the site’s clocks'
          required: true
          description: '`YYYY-MM`, by the site’s clocks'
          name: month
          in: query
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/TenantStatement'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants/{id}/statement/export:
    get:
      tags:
        - tenants
      summary: Its lines as CSV or xlsx
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: siteId
          in: query
        - schema:
            type: string
            description: '`YYYY-MM`, by the site’s clocks'
          required: true
          description: '`YYYY-MM`, by the site’s clocks'
          name: month
          in: query
        - schema:
            type: string
            enum:
              - xlsx
              - csv
            default: csv
          required: false
          name: format
          in: query
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /statements/send:
    post:
      tags:
        - statements
      summary: E-mail statements again, each to its tenant’s present address
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                ids:
                  type: array
                  items:
                    type: string
                    format: uuid
                  minItems: 1
                  maxItems: 1000
              required:
                - ids
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /statements/{id}/payments:
    post:
      tags:
        - statements
      summary: Record a tenant’s payment. Any excess is set against its other statements at the site
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                amountMinor:
                  type: integer
                  minimum: 1
                  maximum: 1000000000000
                payBack:
                  type: boolean
                  description: The money went to the tenant, out of this statement’s credit
                method:
                  type: string
                  enum:
                    - transfer
                    - cheque
                    - cash
                    - card
                paidOn:
                  type: string
                  format: date
                  description: Today, by the site’s clocks, unless it is given
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 200
                paidBeforeMinor:
                  type: integer
                  description: What the sender saw as paid, so that two people record it once
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - amountMinor
                - method
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Remittance'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /statements/{id}/payments/{paymentId}/reversal:
    post:
      tags:
        - statements
      summary: Reverse a payment that was recorded by mistake, or that bounced
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: paymentId
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - note
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Remittance'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /s/{secret}:
    get:
      tags:
        - s
      summary: An issued statement’s printable page
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /s/{secret}/export:
    get:
      tags:
        - s
      summary: Its lines as CSV or xlsx
      security: []
      parameters:
        - schema:
            type: string
          required: true
          name: secret
          in: path
        - schema:
            type: string
            enum:
              - xlsx
              - csv
            default: csv
          required: false
          name: format
          in: query
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tariffs:
    get:
      tags:
        - tariffs
      summary: The organisation’s tariffs
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/Tariff'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - tariffs
      summary: Add a tariff
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                firstHourMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: The first hour, or other unit. Steps take its place
                perHourMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: Each hour, or other unit, begun after the first or after the last step
                dailyCapMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: 0 means no cap
                steps:
                  type:
                    - array
                    - 'null'
                  items:
                    type: object
                    properties:
                      upToMinutes:
                        type: integer
                        minimum: 1
                        maximum: 44640
                      priceMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000
                    required:
                      - upToMinutes
                      - priceMinor
                  maxItems: 48
                  description: The whole price of a stay up to each length
                unitMinutes:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 44640
                  description: What time is charged by, where that is not the hour
                flatMinor:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 1000000000
                  description: One price however long the stay, in place of all the above
                graceMinutes:
                  type: integer
                  minimum: 0
                  maximum: 1440
                employeeRateMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                taxRatePct:
                  type: number
                  minimum: 0
                  maximum: 30
                taxInclusive:
                  type: boolean
                freeWait:
                  type: boolean
                  description: The wait from the request to the desk is not charged
                otherPrices:
                  type:
                    - array
                    - 'null'
                  items:
                    $ref: '#/components/schemas/OtherPrice'
                  maxItems: 50
                  description: For visitors who arrive at certain times, by the site’s clocks
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - firstHourMinor
                - perHourMinor
                - dailyCapMinor
                - graceMinutes
                - employeeRateMinor
                - taxRatePct
                - taxInclusive
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tariff'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tariffs/{id}:
    patch:
      tags:
        - tariffs
      summary: Change a tariff, for vehicles claimed from now on
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                firstHourMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: The first hour, or other unit. Steps take its place
                perHourMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: Each hour, or other unit, begun after the first or after the last step
                dailyCapMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                  description: 0 means no cap
                steps:
                  type:
                    - array
                    - 'null'
                  items:
                    type: object
                    properties:
                      upToMinutes:
                        type: integer
                        minimum: 1
                        maximum: 44640
                      priceMinor:
                        type: integer
                        minimum: 0
                        maximum: 1000000000
                    required:
                      - upToMinutes
                      - priceMinor
                  maxItems: 48
                  description: The whole price of a stay up to each length
                unitMinutes:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 44640
                  description: What time is charged by, where that is not the hour
                flatMinor:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
                  maximum: 1000000000
                  description: One price however long the stay, in place of all the above
                graceMinutes:
                  type: integer
                  minimum: 0
                  maximum: 1440
                employeeRateMinor:
                  type: integer
                  minimum: 0
                  maximum: 1000000000
                taxRatePct:
                  type: number
                  minimum: 0
                  maximum: 30
                taxInclusive:
                  type: boolean
                freeWait:
                  type: boolean
                  description: The wait from the request to the desk is not charged
                otherPrices:
                  type:
                    - array
                    - 'null'
                  items:
                    $ref: '#/components/schemas/OtherPrice'
                  maxItems: 50
                  description: For visitors who arrive at certain times, by the site’s clocks
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tariff'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - tariffs
      summary: Delete a tariff that is not in use
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/buyer:
    put:
      tags:
        - vehicles
      summary: Replace a stay’s receipt with one that names a company. The same details again change nothing
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                address:
                  type:
                    - string
                    - 'null'
                  maxLength: 200
              required:
                - name
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/TaxDocument'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /reports/tax-register:
    get:
      tags:
        - reports
      summary: The tax documents of some days, with totals by rate and part
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
            description: Left out for every site
          required: false
          description: Left out for every site
          name: siteId
          in: query
        - schema:
            type: string
            format: date
            description: The first day, in each site’s own time zone
          required: true
          description: The first day, in each site’s own time zone
          name: from
          in: query
        - schema:
            type: string
            format: date
            description: The last day, included
          required: true
          description: The last day, included
          name: to
          in: query
        - schema:
            type: string
            enum:
              - xlsx
              - csv
            default: csv
          required: false
          name: format
          in: query
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema:
                type: string
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants:
    get:
      tags:
        - tenants
      summary: The organisation’s tenants, with every employee’s company
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/ListedTenant'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - tenants
      summary: Add a tenant, or set up the company of that name if it has no site yet
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                siteIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 500
                email:
                  type:
                    - string
                    - 'null'
                  maxLength: 254
                  format: email
                billingName:
                  type:
                    - string
                    - 'null'
                  maxLength: 150
                billingAddress:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                visitorCover:
                  $ref: '#/components/schemas/Cover'
                paysForEmployees:
                  type: boolean
                deskMayValidate:
                  type: boolean
                monthlyLimitMinor:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 1000000000000
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - name
                - siteIds
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tenant'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants/{id}:
    patch:
      tags:
        - tenants
      summary: Change a tenant, for stays validated from now on
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                siteIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 500
                email:
                  type:
                    - string
                    - 'null'
                  maxLength: 254
                  format: email
                billingName:
                  type:
                    - string
                    - 'null'
                  maxLength: 150
                billingAddress:
                  type:
                    - string
                    - 'null'
                  maxLength: 300
                taxId:
                  type:
                    - string
                    - 'null'
                  maxLength: 40
                visitorCover:
                  $ref: '#/components/schemas/Cover'
                paysForEmployees:
                  type: boolean
                deskMayValidate:
                  type: boolean
                monthlyLimitMinor:
                  type:
                    - integer
                    - 'null'
                  minimum: 1
                  maximum: 1000000000000
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tenant'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - tenants
      summary: Delete a tenant that covers no open stay; its employees and charges remain
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /tenants/{id}/merge:
    post:
      tags:
        - tenants
      summary: Give a tenant’s employees and charges to another, whose details and terms stand
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                intoId:
                  type: string
                  format: uuid
                joinDuplicates:
                  type: boolean
                  description: Whoever has the same id and name under both keeps the other’s record and badge
              required:
                - intoId
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Tenant'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/validation:
    post:
      tags:
        - vehicles
      summary: Have a tenant pay for a visitor’s stay, by its terms. The first validation wins
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                tenantId:
                  type: string
                  format: uuid
                offline:
                  type: boolean
                  description: The guest was told without the server’s answer, so what would be refused is flagged
                occurredAt:
                  type: string
                  format: date-time
              required:
                - tenantId
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/validation/removal:
    post:
      tags:
        - vehicles
      summary: Take this tenant’s validation off before the handover
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                tenantId:
                  type: string
                  format: uuid
                offline:
                  type: boolean
                  description: The guest was told without the server’s answer, so what would be refused is flagged
                occurredAt:
                  type: string
                  format: date-time
              required:
                - tenantId
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /vehicles/{id}/validation/credit:
    post:
      tags:
        - vehicles
      summary: Take a finished stay off its tenant’s bill
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            description: A repeat gets the first answer
          required: false
          description: A repeat gets the first answer
          name: Idempotency-Key
          in: header
        - schema:
            type: string
            format: uuid
            description: The colleague whose queued command this is
          required: false
          description: The colleague whose queued command this is
          name: On-Behalf-Of
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                note:
                  type: string
                  maxLength: 500
              required:
                - note
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Vehicle'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/me:
    get:
      tags:
        - users
      summary: The signed-in user and their organisation
      description: 'Roles: supervisor, driver, manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/Profile'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    patch:
      tags:
        - users
      summary: Change your name or phone
      description: 'Roles: supervisor, driver, manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                phone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/User'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - users
      summary: Delete your account
      description: 'Roles: supervisor, driver, manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/me/pin:
    put:
      tags:
        - users
      summary: Set your approval PIN; changing it takes currentPin or currentCode
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPin:
                  type: string
                  description: The manager’s PIN
                currentCode:
                  type: string
                  description: The code from POST /users/{id}/code
                pin:
                  type: string
              required:
                - pin
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/me/email:
    post:
      tags:
        - users
      summary: E-mail a code to your new address; takes currentPin or currentCode
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPin:
                  type: string
                  description: The manager’s PIN
                currentCode:
                  type: string
                  description: The code from POST /users/{id}/code
                email:
                  type: string
                  maxLength: 254
                  format: email
              required:
                - email
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    put:
      tags:
        - users
      summary: Move to the new address with its code, and sign your other devices out
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
              required:
                - email
                - code
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/User'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/{id}/sessions:
    get:
      tags:
        - users
      summary: Your signed-in devices; a manager sees anyone’s
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/Device'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - users
      summary: End all of your sessions; a manager ends anyone’s
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/{id}/sessions/{sessionId}:
    delete:
      tags:
        - users
      summary: End one of your sessions; a manager ends anyone’s
      description: 'Roles: supervisor, driver, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: sessionId
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users:
    get:
      tags:
        - users
      summary: The organisation’s users
      description: 'Roles: manager'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: array
                    items:
                      $ref: '#/components/schemas/User'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    post:
      tags:
        - users
      summary: Add a user and e-mail an invitation
      description: 'Roles: manager'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                phone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                onDuty:
                  type: boolean
                available:
                  type: boolean
                email:
                  type: string
                  maxLength: 254
                  format: email
                role:
                  type: string
                  enum:
                    - supervisor
                    - driver
                    - manager
                siteIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 200
                requestId:
                  type: string
                  format: uuid
                  description: A repeat gets the record that the first request made
              required:
                - name
                - email
                - role
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/User'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/{id}:
    patch:
      tags:
        - users
      summary: Change a user; another manager’s e-mail takes their currentPin or currentCode
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 100
                phone:
                  type:
                    - string
                    - 'null'
                  maxLength: 30
                onDuty:
                  type: boolean
                available:
                  type: boolean
                email:
                  type: string
                  maxLength: 254
                  format: email
                role:
                  type: string
                  enum:
                    - supervisor
                    - driver
                    - manager
                siteIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 200
                currentPin:
                  type: string
                  description: The manager’s PIN
                currentCode:
                  type: string
                  description: The code from POST /users/{id}/code
                was:
                  type: object
                  additionalProperties:
                    anyOf:
                      - type: string
                      - type: number
                      - type: boolean
                      - type: 'null'
                      - type: array
                        items:
                          anyOf:
                            - type: string
                            - type: number
                            - type: object
                              properties: {}
                              additionalProperties: {}
                      - type: object
                        properties: {}
                        additionalProperties: {}
                  description: Each changed field as the sender saw it, so that nobody else’s change is undone
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    $ref: '#/components/schemas/User'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
    delete:
      tags:
        - users
      summary: Remove a user
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /users/{id}/code:
    post:
      tags:
        - users
      summary: E-mail a manager the code that allows a change to their e-mail or PIN
      description: 'Roles: manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: 'null'
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
  /sites/{id}/forecast:
    get:
      tags:
        - sites
      summary: The waits that a site’s guests are told, its bookings, and the jobs that no driver has seen
      description: 'Roles: supervisor, manager'
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  success:
                    type: boolean
                    enum:
                      - true
                  data:
                    type: object
                    properties:
                      waits:
                        type: object
                        additionalProperties:
                          type: object
                          properties:
                            ahead:
                              type: integer
                              description: Cars that were asked for earlier, and have yet to reach the desk
                            minutes:
                              type:
                                - integer
                                - 'null'
                              description: Null where nothing can be promised
                            isLate:
                              type: boolean
                              description: Its fetch has taken longer than any recent one
                          required:
                            - ahead
                            - minutes
                            - isLate
                        description: By the id of each car in the queue
                      nextMinutes:
                        type:
                          - integer
                          - 'null'
                        description: The wait for a car that is asked for now
                      bookings:
                        type: array
                        items:
                          type: object
                          properties:
                            vehicleId:
                              type: string
                              format: uuid
                            bringAt:
                              type: string
                              format: date-time
                          required:
                            - vehicleId
                            - bringAt
                        description: Those yet to enter the queue, soonest first
                      unshown:
                        type: object
                        additionalProperties:
                          type: string
                          format: uuid
                        description: By a car’s id, the driver whose phone has not shown the job in 45 seconds
                    required:
                      - waits
                      - nextMinutes
                      - bookings
                      - unshown
                required:
                  - success
                  - data
        default:
          description: Failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Failure'
webhooks: {}
