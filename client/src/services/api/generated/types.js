// @generated from server/openapi.json by `npm run generate:api`.

/**
 * @typedef {{
 *     cleanerId?: string | null;
 * }} AssignCleaningRequest
 */

/**
 * @typedef {"report_created" | "purchase_pending" | "feed_failing" | "reservation_changed_during_cleaning" | "started_reservation_cancelled" | "range_extended" | "late_work" | "late_finish" | "declined" | "unassigned" | "undelivered" | "start_overdue" | "finish_overdue"} AttentionReason
 */

/**
 * @typedef {BalanceBreakdown & {
 *     archived: boolean;
 *     cleanerId: string;
 *     cleanerName: string;
 *     currency: string;
 * }} Balance
 */

/**
 * @typedef {{
 *     carriedOverCents: number;
 *     cleaningCents: number;
 *     cleaningCount: number;
 *     creditCents: number;
 *     extraFeeCents: number;
 *     lastPaidOn?: string | null;
 *     owedCents: number;
 *     reimbursementCents: number;
 * }} BalanceBreakdown
 */

/**
 * @typedef {{
 *     blockCount: number;
 *     externalListingId?: string | null;
 *     houseId: string;
 *     id: string;
 *     kind: ConnectionKind;
 *     lastError?: SyncError | null;
 *     lastSyncAt?: string | null;
 *     providerName: string;
 *     reservationCount: number;
 *     retryAt?: string | null;
 *     status: ConnectionStatus;
 * }} CalendarConnection
 */

/**
 * @typedef {"sync" | "owner"} CancellationSource
 */

/**
 * @typedef {{
 *     currentPassword: string;
 *     newPassword: string;
 * }} ChangePasswordRequest
 */

/**
 * @typedef {{
 *     email: boolean;
 *     push: boolean;
 * }} ChannelPrefs
 */

/**
 * @typedef {{
 *     id: string;
 *     items: ChecklistItem[];
 *     name: string;
 * }} ChecklistArea
 */

/**
 * @typedef {{
 *     id: string;
 *     items: ChecklistItemRequest[];
 *     name: string;
 * }} ChecklistAreaRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     text: string;
 * }} ChecklistItem
 */

/**
 * @typedef {{
 *     id: string;
 *     text: string;
 * }} ChecklistItemRequest
 */

/**
 * @typedef {{
 *     address: string;
 *     afterPhotos: Photo[];
 *     beforePhotos: Photo[];
 *     checkinDate?: string | null;
 *     checkoutDate: string;
 *     ownerName: string;
 *     pendingPhotoCount: number;
 *     preselectedPhotoIds: string[];
 *     previousFinishedAt?: string | null;
 *     providerName?: string | null;
 *     report: Report;
 *     reservationCode?: string | null;
 *     translations: TranslationMap;
 * }} ClaimKit
 */

/**
 * @typedef {{
 *     archived: boolean;
 *     currency: string;
 *     displayName: string;
 *     hasActiveLink: boolean;
 *     id: string;
 *     language: Language;
 *     lastSeenAt?: string | null;
 *     linkRevoked: boolean;
 *     ownerId: string;
 *     ownerLanguage: Language;
 *     ownerName: string;
 * }} Cleaner
 */

/**
 * @typedef {{
 *     url: string;
 * }} CleanerLink
 */

/**
 * @typedef {{
 *     cleaner: Cleaner;
 *     token: Token;
 * }} CleanerSession
 */

/**
 * @typedef {{
 *     id: string;
 *     items: CleaningTask[];
 *     name: string;
 * }} CleaningArea
 */

/**
 * @typedef {CleaningSummary & {
 *     areas: CleaningArea[];
 *     checklistUpdatedAt: string;
 *     entryNotes?: string | null;
 *     lateWork: LateWork[];
 *     neededSupplies: string[];
 *     notes: string;
 *     openReports: Report[];
 *     paidCleanerIds: string[];
 *     photos: Photo[];
 *     previousPhotos: Photo[];
 *     purchases: Purchase[];
 *     reminders: CleaningReminder[];
 *     reports: Report[];
 *     sources: CleaningSource[];
 *     supplyItems: string[];
 *     todos: CleaningTask[];
 *     translations: TranslationMap;
 * }} CleaningDetail
 */

/**
 * @typedef {{
 *     id: string;
 *     text: string;
 * }} CleaningReminder
 */

/**
 * @typedef {{
 *     checkoutAt: string;
 *     cleanerId?: string | null;
 *     cleanerName?: string | null;
 *     cleaningId: string;
 *     lastSeenAt?: string | null;
 *     nextCheckinAt?: string | null;
 *     reason: RiskReason;
 *     status: CleaningStatus;
 * }} CleaningRisk
 */

/**
 * @typedef {{
 *     checkinDate: string;
 *     checkoutDate: string;
 *     providerName: string;
 *     reservationCode?: string | null;
 * }} CleaningSource
 */

/**
 * @typedef {"scheduled" | "in_progress" | "finished" | "cancelled"} CleaningStatus
 */

/**
 * @typedef {{
 *     address: string;
 *     cancelledBy?: CancellationSource | null;
 *     checkoutAt: string;
 *     checkoutDate: string;
 *     cleanerId?: string | null;
 *     cleanerName?: string | null;
 *     confirmationStatus: ConfirmationStatus;
 *     dateChanged: boolean;
 *     feeCents: number;
 *     finishedAt?: string | null;
 *     houseId: string;
 *     houseName: string;
 *     id: string;
 *     nextCheckinAt?: string | null;
 *     reservationId?: string | null;
 *     sameDay: boolean;
 *     startedAt?: string | null;
 *     status: CleaningStatus;
 *     timezone: string;
 *     todoCount: number;
 * }} CleaningSummary
 */

/**
 * @typedef {{
 *     done: boolean;
 *     id: string;
 *     text: string;
 * }} CleaningTask
 */

/**
 * @typedef {{
 *     cleaningIds: string[];
 *     status: ConfirmationAnswer;
 * }} ConfirmCleaningsRequest
 */

/**
 * @typedef {{
 *     code: string;
 *     email: string;
 *     newPassword: string;
 * }} ConfirmPasswordResetRequest
 */

/**
 * @typedef {"confirmed" | "declined"} ConfirmationAnswer
 */

/**
 * @typedef {"undelivered" | "delivered" | "confirmed" | "declined"} ConfirmationStatus
 */

/**
 * @typedef {"ical" | "pms"} ConnectionKind
 */

/**
 * @typedef {"active" | "error"} ConnectionStatus
 */

/**
 * @typedef {{
 *     externalListingId?: string | null;
 *     feedUrl?: string | null;
 *     id: string;
 *     kind: ConnectionKind;
 * }} CreateCalendarConnectionRequest
 */

/**
 * @typedef {{
 *     displayName: string;
 *     houseIds?: string[];
 *     id: string;
 *     language: Language;
 * }} CreateCleanerRequest
 */

/**
 * @typedef {{
 *     linkToken: Token;
 * }} CreateCleanerSessionRequest
 */

/**
 * @typedef {{
 *     checkoutTime?: TimeOfDay | null;
 *     cleanerId?: string | null;
 *     date: string;
 *     id: string;
 * }} CreateCleaningRequest
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     cleaningId?: string | null;
 *     earnedOn: string;
 *     id: string;
 *     note?: string | null;
 * }} CreateExtraFeeRequest
 */

/**
 * @typedef {HouseRequest & {
 *     defaultCleanerId?: string | null;
 *     id: string;
 * }} CreateHouseRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     text: string;
 * }} CreateMessageRequest
 */

/**
 * @typedef {{
 *     currency: string;
 *     displayName: string;
 *     email: string;
 *     language: Language;
 *     password: string;
 * }} CreateOwnerRequest
 */

/**
 * @typedef {{
 *     email: string;
 *     password: string;
 * }} CreateOwnerSessionRequest
 */

/**
 * @typedef {{
 *     email: string;
 * }} CreatePasswordResetRequest
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     id: string;
 *     note?: string | null;
 *     paidOn: string;
 * }} CreatePaymentRequest
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     description: string;
 *     id: string;
 *     occurredAt: string;
 *     photoIds: string[];
 * }} CreatePurchaseRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     text: string;
 * }} CreateReminderRequest
 */

/**
 * @typedef {{
 *     areaId?: string | null;
 *     description: string;
 *     guestCaused: GuestCaused;
 *     id: string;
 *     occurredAt: string;
 *     photoIds: string[];
 *     severity: ReportSeverity;
 *     summary?: string | null;
 *     type: ReportType;
 * }} CreateReportRequest
 */

/**
 * @typedef {{
 *     area?: string | null;
 *     description: string;
 *     guestCaused: GuestCaused;
 *     severity: ReportSeverity;
 *     type: ReportType;
 * }} CreateReportSummaryRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     item: string;
 * }} CreateSupplyFlagRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     recurrence: Recurrence;
 *     text: string;
 * }} CreateTodoRequest
 */

/**
 * @typedef {{
 *     items: string[];
 *     name: string;
 * }} DefaultArea
 */

/**
 * @typedef {{
 *     password: string;
 * }} DeleteOwnerRequest
 */

/**
 * @typedef {{
 *     code: ErrorCode;
 *     fieldErrors?: {
 *         [key: string]: string;
 *     };
 *     message: string;
 * }} ErrorBody
 */

/**
 * @typedef {"malformed_request" | "unauthorized" | "invalid_credentials" | "invalid_link" | "forbidden" | "not_found" | "method_not_allowed" | "request_timeout" | "id_conflict" | "email_taken" | "cleaning_in_progress" | "cleaning_finished" | "cleaning_cancelled" | "cleaning_not_restorable" | "cleaning_date_taken" | "currency_locked" | "extra_fee_exists" | "calendar_already_connected" | "body_too_large" | "photo_too_large" | "validation_failed" | "invalid_feed_url" | "wrong_password" | "invalid_reset_code" | "checkin_before_checkout" | "after_photos_missing" | "photo_not_jpeg" | "photo_dimensions_exceeded" | "photo_checksum_mismatch" | "house_limit_reached" | "connection_limit_reached" | "too_many_attempts" | "internal_error" | "service_unavailable"} ErrorCode
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     cleanerId: string;
 *     cleaningId?: string | null;
 *     earnedOn: string;
 *     id: string;
 *     note: string;
 *     voided: boolean;
 * }} ExtraFee
 */

/**
 * @typedef {{
 *     checklistUpdatedAt?: string | null;
 *     finishedAt: string;
 *     photos?: FinishPhoto[];
 * }} FinishCleaningRequest
 */

/**
 * @typedef {{
 *     areaId?: string | null;
 *     id: string;
 *     phase: PhotoPhase;
 * }} FinishPhoto
 */

/**
 * @typedef {"yes" | "no" | "unsure"} GuestCaused
 */

/**
 * @typedef {{
 *     address: string;
 *     areas: ChecklistArea[];
 *     checklistUpdatedAt: string;
 *     defaultCheckin: TimeOfDay;
 *     defaultCheckout: TimeOfDay;
 *     defaultCleanerId?: string | null;
 *     entryNotes: string;
 *     feeCents: number;
 *     id: string;
 *     name: string;
 *     supplyItems: string[];
 *     timezone: string;
 * }} House
 */

/**
 * @typedef {{
 *     connectionCount: number;
 *     defaultCheckin: TimeOfDay;
 *     defaultCheckout: TimeOfDay;
 *     defaultCleanerId?: string | null;
 *     failingConnectionCount: number;
 *     feeCents: number;
 *     id: string;
 *     name: string;
 *     nextCleaning?: NextCleaning | null;
 *     occupiedNights: boolean[];
 *     openReportCount: number;
 *     risks: CleaningRisk[];
 *     state: HouseState;
 *     timezone: string;
 *     today: string;
 *     weekCleanings: WeekCleaning[];
 * }} HouseCard
 */

/**
 * @typedef {{
 *     areas: DefaultArea[];
 *     supplyItems: string[];
 * }} HouseDefaults
 */

/**
 * @typedef {{
 *     address?: string | null;
 *     areas: ChecklistAreaRequest[];
 *     defaultCheckin: TimeOfDay;
 *     defaultCheckout: TimeOfDay;
 *     entryNotes?: string | null;
 *     feeCents: number;
 *     name: string;
 *     supplyItems?: string[] | null;
 *     timezone: string;
 * }} HouseRequest
 */

/**
 * @typedef {"occupied" | "needs_cleaning" | "cleaning_now" | "ready"} HouseState
 */

/**
 * @typedef {"en" | "pt-BR"} Language
 */

/**
 * @typedef {{
 *     cleanerId: string;
 *     cleanerName: string;
 *     finishedAt?: string | null;
 * }} LateWork
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     cleaningId?: string | null;
 *     date: string;
 *     houseName?: string | null;
 *     id: string;
 *     kind: LedgerEntryKind;
 *     note: string;
 *     purchaseStatus?: PurchaseStatus | null;
 *     voided: boolean;
 * }} LedgerEntry
 */

/**
 * @typedef {"cleaning" | "extra_fee" | "purchase" | "payment"} LedgerEntryKind
 */

/**
 * @typedef {{
 *     items: LedgerEntry[];
 *     nextCursor?: string | null;
 *     translations: TranslationMap;
 * }} LedgerPage
 */

/**
 * @typedef {{
 *     cleanerId: string;
 *     createdAt: string;
 *     id: string;
 *     lang: Language;
 *     readAt?: string | null;
 *     senderRole: UserRole;
 *     text: string;
 *     translatedText?: string | null;
 *     translationStatus: TranslationStatus;
 * }} Message
 */

/**
 * @typedef {{
 *     areaCount: number;
 *     checkoutAt: string;
 *     cleanerId?: string | null;
 *     cleanerName?: string | null;
 *     confirmationStatus: ConfirmationStatus;
 *     id: string;
 *     nextCheckinAt?: string | null;
 *     photographedAreaCount: number;
 *     sameDay: boolean;
 *     status: CleaningStatus;
 * }} NextCleaning
 */

/**
 * @typedef {{
 *     body: string;
 *     createdAt: string;
 *     event: NotificationEvent;
 *     id: string;
 *     payload: NotificationPayload;
 *     readAt?: string | null;
 *     title: string;
 * }} Notification
 */

/**
 * @typedef {"booked" | "moved" | "cancelled" | "reminder" | "same_day" | "payment" | "purchase_reviewed" | "message" | "finished" | "attention"} NotificationEvent
 */

/**
 * @typedef {{
 *     actorName?: string | null;
 *     amountCents?: number | null;
 *     checkoutAt?: string | null;
 *     cleanerId?: string | null;
 *     cleaningCount?: number | null;
 *     cleaningId?: string | null;
 *     connectionId?: string | null;
 *     currency?: string | null;
 *     houseId?: string | null;
 *     houseName?: string | null;
 *     lastSeenAt?: string | null;
 *     nextCheckinAt?: string | null;
 *     previousCheckoutAt?: string | null;
 *     providerName?: string | null;
 *     purchaseId?: string | null;
 *     purchaseStatus?: PurchaseStatus | null;
 *     reason?: AttentionReason | null;
 *     reportId?: string | null;
 *     reportType?: ReportType | null;
 *     text?: string | null;
 *     timezone?: string | null;
 * }} NotificationPayload
 */

/**
 * @typedef {{
 *     attention: ChannelPrefs;
 *     finished: ChannelPrefs;
 *     message: ChannelPrefs;
 * }} NotifyPrefs
 */

/**
 * @typedef {{
 *     checkinTime?: TimeOfDay | null;
 *     checkoutTime?: TimeOfDay | null;
 * }} OverrideCleaningTimesRequest
 */

/**
 * @typedef {{
 *     createdAt: string;
 *     currency: string;
 *     currencyLocked: boolean;
 *     displayName: string;
 *     email: string;
 *     id: string;
 *     language: Language;
 *     notifyPrefs: NotifyPrefs;
 * }} Owner
 */

/**
 * @typedef {{
 *     owner: Owner;
 *     token: Token;
 * }} OwnerSession
 */

/**
 * @typedef {{
 *     items: (BalanceBreakdown & {
 *         archived: boolean;
 *         cleanerId: string;
 *         cleanerName: string;
 *         currency: string;
 *     })[];
 *     nextCursor?: string | null;
 * }} Page_Balance
 */

/**
 * @typedef {{
 *     items: {
 *         blockCount: number;
 *         externalListingId?: string | null;
 *         houseId: string;
 *         id: string;
 *         kind: ConnectionKind;
 *         lastError?: SyncError | null;
 *         lastSyncAt?: string | null;
 *         providerName: string;
 *         reservationCount: number;
 *         retryAt?: string | null;
 *         status: ConnectionStatus;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_CalendarConnection
 */

/**
 * @typedef {{
 *     items: {
 *         archived: boolean;
 *         currency: string;
 *         displayName: string;
 *         hasActiveLink: boolean;
 *         id: string;
 *         language: Language;
 *         lastSeenAt?: string | null;
 *         linkRevoked: boolean;
 *         ownerId: string;
 *         ownerLanguage: Language;
 *         ownerName: string;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Cleaner
 */

/**
 * @typedef {{
 *     items: {
 *         address: string;
 *         cancelledBy?: CancellationSource | null;
 *         checkoutAt: string;
 *         checkoutDate: string;
 *         cleanerId?: string | null;
 *         cleanerName?: string | null;
 *         confirmationStatus: ConfirmationStatus;
 *         dateChanged: boolean;
 *         feeCents: number;
 *         finishedAt?: string | null;
 *         houseId: string;
 *         houseName: string;
 *         id: string;
 *         nextCheckinAt?: string | null;
 *         reservationId?: string | null;
 *         sameDay: boolean;
 *         startedAt?: string | null;
 *         status: CleaningStatus;
 *         timezone: string;
 *         todoCount: number;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_CleaningSummary
 */

/**
 * @typedef {{
 *     items: {
 *         connectionCount: number;
 *         defaultCheckin: TimeOfDay;
 *         defaultCheckout: TimeOfDay;
 *         defaultCleanerId?: string | null;
 *         failingConnectionCount: number;
 *         feeCents: number;
 *         id: string;
 *         name: string;
 *         nextCleaning?: NextCleaning | null;
 *         occupiedNights: boolean[];
 *         openReportCount: number;
 *         risks: CleaningRisk[];
 *         state: HouseState;
 *         timezone: string;
 *         today: string;
 *         weekCleanings: WeekCleaning[];
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_HouseCard
 */

/**
 * @typedef {{
 *     items: {
 *         cleanerId: string;
 *         createdAt: string;
 *         id: string;
 *         lang: Language;
 *         readAt?: string | null;
 *         senderRole: UserRole;
 *         text: string;
 *         translatedText?: string | null;
 *         translationStatus: TranslationStatus;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Message
 */

/**
 * @typedef {{
 *     items: {
 *         body: string;
 *         createdAt: string;
 *         event: NotificationEvent;
 *         id: string;
 *         payload: NotificationPayload;
 *         readAt?: string | null;
 *         title: string;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Notification
 */

/**
 * @typedef {{
 *     items: {
 *         id: string;
 *         name: string;
 *         providerName: string;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_PmsListing
 */

/**
 * @typedef {{
 *     items: {
 *         active: boolean;
 *         houseId: string;
 *         id: string;
 *         text: string;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Reminder
 */

/**
 * @typedef {{
 *     items: {
 *         archived: boolean;
 *         cleanerId: string;
 *         cleanerName: string;
 *         lastMessage?: Message | null;
 *         unreadCount: number;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Thread
 */

/**
 * @typedef {{
 *     items: {
 *         active: boolean;
 *         completed: boolean;
 *         houseId: string;
 *         id: string;
 *         nextDate?: string | null;
 *         recurrence: Recurrence;
 *         text: string;
 *     }[];
 *     nextCursor?: string | null;
 * }} Page_Todo
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     cleanerId: string;
 *     id: string;
 *     note: string;
 *     paidOn: string;
 *     voided: boolean;
 * }} Payment
 */

/**
 * @typedef {{
 *     areaId?: string | null;
 *     cleanerId: string;
 *     cleaningId: string;
 *     id: string;
 *     phase: PhotoPhase;
 *     purchaseId?: string | null;
 *     reportId?: string | null;
 *     sha256?: string | null;
 *     stampText?: string | null;
 *     storageKey?: string | null;
 *     takenAt?: string | null;
 *     uploadedAt?: string | null;
 * }} Photo
 */

/**
 * @typedef {"before" | "after" | "evidence" | "receipt"} PhotoPhase
 */

/**
 * @typedef {{
 *     id: string;
 *     name: string;
 *     providerName: string;
 * }} PmsListing
 */

/**
 * @typedef {{
 *     amountCents: number;
 *     cleanerId: string;
 *     cleanerName: string;
 *     cleaningId: string;
 *     createdAt: string;
 *     currency: string;
 *     description: string;
 *     houseId: string;
 *     houseName: string;
 *     id: string;
 *     photos: Photo[];
 *     status: PurchaseStatus;
 * }} Purchase
 */

/**
 * @typedef {Purchase & {
 *     translations: TranslationMap;
 * }} PurchaseDetail
 */

/**
 * @typedef {{
 *     items: Purchase[];
 *     nextCursor?: string | null;
 *     translations: TranslationMap;
 * }} PurchasePage
 */

/**
 * @typedef {"pending" | "approved" | "rejected"} PurchaseStatus
 */

/**
 * @typedef {"ios" | "android"} PushPlatform
 */

/**
 * @typedef {{
 *     platform: PushPlatform;
 *     token: string;
 * }} PushTokenRequest
 */

/**
 * @typedef {{
 *     ids?: string[] | null;
 * }} ReadNotificationsRequest
 */

/**
 * @typedef {{
 *     date: string;
 *     type: "once";
 * } | {
 *     n: number;
 *     type: "everyN";
 * } | {
 *     type: "weekly";
 *     weekday: number;
 * }} Recurrence
 */

/**
 * @typedef {{
 *     active: boolean;
 *     houseId: string;
 *     id: string;
 *     text: string;
 * }} Reminder
 */

/**
 * @typedef {{
 *     feedUrl: string;
 * }} ReplaceFeedUrlRequest
 */

/**
 * @typedef {{
 *     area?: string | null;
 *     areaId?: string | null;
 *     checkoutAt: string;
 *     cleanerId: string;
 *     cleanerName: string;
 *     cleaningId: string;
 *     createdAt: string;
 *     description: string;
 *     guestCaused: GuestCaused;
 *     houseId: string;
 *     houseName: string;
 *     id: string;
 *     photos: Photo[];
 *     readAt?: string | null;
 *     severity: ReportSeverity;
 *     status: ReportStatus;
 *     summary?: string | null;
 *     timezone: string;
 *     type: ReportType;
 * }} Report
 */

/**
 * @typedef {Report & {
 *     translations: TranslationMap;
 * }} ReportDetail
 */

/**
 * @typedef {{
 *     items: Report[];
 *     nextCursor?: string | null;
 *     translations: TranslationMap;
 * }} ReportPage
 */

/**
 * @typedef {"cosmetic" | "functional" | "unsafe"} ReportSeverity
 */

/**
 * @typedef {"open" | "acknowledged" | "resolved"} ReportStatus
 */

/**
 * @typedef {{
 *     summary?: string | null;
 * }} ReportSummary
 */

/**
 * @typedef {"damage" | "repair"} ReportType
 */

/**
 * @typedef {{
 *     resource: string;
 * }} ResourceChange
 */

/**
 * @typedef {{
 *     status: PurchaseStatus;
 * }} ReviewPurchaseRequest
 */

/**
 * @typedef {"declined" | "unassigned" | "undelivered" | "start_overdue" | "finish_overdue"} RiskReason
 */

/**
 * @typedef {{
 *     cleanerId?: string | null;
 *     moveCleanings?: boolean;
 * }} SetDefaultCleanerRequest
 */

/**
 * @typedef {{
 *     notes: string;
 *     occurredAt: string;
 * }} SetNotesRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     item: string;
 *     needed: boolean;
 *     occurredAt: string;
 * }} SetSupplyFlagRequest
 */

/**
 * @typedef {{
 *     done: boolean;
 *     occurredAt: string;
 * }} SetTickRequest
 */

/**
 * @typedef {{
 *     createdAt: string;
 *     flaggedBy?: string | null;
 *     flaggedByName?: string | null;
 *     houseId: string;
 *     houseName: string;
 *     id: string;
 *     item: string;
 *     state: SupplyState;
 * }} SupplyFlag
 */

/**
 * @typedef {{
 *     id: string;
 * }} SupplyFlagAcknowledgement
 */

/**
 * @typedef {{
 *     items: SupplyFlag[];
 *     nextCursor?: string | null;
 *     translations: TranslationMap;
 * }} SupplyFlagPage
 */

/**
 * @typedef {"needed" | "bought"} SupplyState
 */

/**
 * @typedef {"unreachable" | "timeout" | "feed_not_found" | "rate_limited" | "http_error" | "address_refused" | "too_many_redirects" | "invalid_feed" | "feed_too_large" | "too_many_events" | "nesting_too_deep" | "unexpectedly_empty" | "pms_unavailable"} SyncError
 */

/**
 * @typedef {{
 *     archived: boolean;
 *     cleanerId: string;
 *     cleanerName: string;
 *     lastMessage?: Message | null;
 *     unreadCount: number;
 * }} Thread
 */

/**
 * @typedef {string} TimeOfDay
 */

/**
 * @typedef {{
 *     active: boolean;
 *     completed: boolean;
 *     houseId: string;
 *     id: string;
 *     nextDate?: string | null;
 *     recurrence: Recurrence;
 *     text: string;
 * }} Todo
 */

/**
 * @typedef {string} Token
 */

/**
 * @typedef {{
 *     [key: string]: string;
 * }} TranslationMap
 */

/**
 * @typedef {"not_required" | "translated" | "failed"} TranslationStatus
 */

/**
 * @typedef {{
 *     damageReports: number;
 *     messages: number;
 *     notifications: number;
 *     repairReports: number;
 * }} UnreadCounts
 */

/**
 * @typedef {{
 *     displayName?: string | null;
 *     language?: Language | null;
 * }} UpdateCleanerRequest
 */

/**
 * @typedef {{
 *     language: Language;
 * }} UpdateCurrentCleanerRequest
 */

/**
 * @typedef {{
 *     currency?: string | null;
 *     displayName?: string | null;
 *     language?: Language | null;
 *     notifyPrefs?: NotifyPrefs | null;
 * }} UpdateOwnerRequest
 */

/**
 * @typedef {{
 *     active: boolean;
 *     text: string;
 * }} UpdateReminderRequest
 */

/**
 * @typedef {{
 *     read?: boolean;
 *     status?: ReportStatus | null;
 *     type?: ReportType | null;
 * }} UpdateReportRequest
 */

/**
 * @typedef {{
 *     state: SupplyState;
 * }} UpdateSupplyFlagRequest
 */

/**
 * @typedef {{
 *     active: boolean;
 *     recurrence: Recurrence;
 *     text: string;
 * }} UpdateTodoRequest
 */

/**
 * @typedef {{
 *     areaId?: string | null;
 *     file: string;
 *     id: string;
 *     phase: PhotoPhase;
 *     purchaseId?: string | null;
 *     reportId?: string | null;
 *     sha256: string;
 *     stampText: string;
 *     takenAt: string;
 * }} UploadPhotoRequest
 */

/**
 * @typedef {{
 *     id: string;
 *     storageKey: string;
 * }} UploadedPhoto
 */

/**
 * @typedef {"owner" | "cleaner"} UserRole
 */

/**
 * @typedef {{
 *     assigned: boolean;
 *     dayIndex: number;
 *     sameDay: boolean;
 *     status: CleaningStatus;
 * }} WeekCleaning
 */

/**
 * @typedef {{
 *     id: string;
 *     status: CleaningStatus;
 * }} WorkAcknowledgement
 */

export {};
