use jiff::{Timestamp, tz::TimeZone};
use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{NotificationEvent, PurchaseStatus, ReportType};

/// Why an owner receives an `attention` event.
#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AttentionReason {
    ReportCreated,
    PurchasePending,
    /// A connection has failed for 6 hours.
    FeedFailing,
    /// The reservation of an in-progress cleaning disappeared or changed date.
    ReservationChangedDuringCleaning,
    /// A reservation was cancelled after its check-in.
    StartedReservationCancelled,
    /// An ambiguous range gained nights, and with them a cleaning.
    RangeExtended,
    /// Ticks, notes or photos arrived after a cancellation or reassignment.
    LateWork,
    /// A Finish arrived after a cancellation or reassignment.
    LateFinish,
    Declined,
    Unassigned,
    Undelivered,
    StartOverdue,
    FinishOverdue,
}

/// The subject of a notification, and the values that its text needs as they were at the time.
#[skip_serializing_none]
#[derive(Clone, Debug, Default, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPayload {
    pub reason: Option<AttentionReason>,
    pub house_id: Option<Uuid>,
    pub house_name: Option<String>,
    pub timezone: Option<String>,
    pub cleaning_id: Option<Uuid>,
    /// Only in a push that summarizes several cleanings, which has no `cleaningId`.
    pub cleaning_count: Option<i64>,
    pub checkout_at: Option<Timestamp>,
    pub previous_checkout_at: Option<Timestamp>,
    pub next_checkin_at: Option<Timestamp>,
    pub cleaner_id: Option<Uuid>,
    /// The person who sent, finished, reported, paid or is expected.
    pub actor_name: Option<String>,
    /// When the cleaner's phone was last online.
    pub last_seen_at: Option<Timestamp>,
    pub connection_id: Option<Uuid>,
    pub provider_name: Option<String>,
    pub report_id: Option<Uuid>,
    pub report_type: Option<ReportType>,
    pub purchase_id: Option<Uuid>,
    pub purchase_status: Option<PurchaseStatus>,
    pub amount_cents: Option<i64>,
    pub currency: Option<String>,
    /// A message in the recipient's language, a report's title or a purchase's description.
    pub text: Option<String>,
}

impl NotificationPayload {
    /// The house's time zone, or UTC when the notification is not about a house.
    pub fn load_time_zone(&self) -> TimeZone {
        self.timezone
            .as_deref()
            .and_then(|name| TimeZone::get(name).ok())
            .unwrap_or(TimeZone::UTC)
    }
}

#[derive(Debug)]
pub struct NewNotification {
    /// `None` when the recipient is the owner.
    pub cleaner_id: Option<Uuid>,
    pub event: NotificationEvent,
    pub payload: NotificationPayload,
}

/// The notifications of one transaction. They are stored with one `batch_id`.
#[derive(Debug)]
pub struct NotificationBatch {
    pub owner_id: Uuid,
    pub created_at: Timestamp,
    pub notifications: Vec<NewNotification>,
}

impl NotificationBatch {
    pub fn new(owner_id: Uuid, created_at: Timestamp) -> Self {
        Self {
            owner_id,
            created_at,
            notifications: Vec::new(),
        }
    }

    pub fn notify_cleaner(
        &mut self,
        cleaner_id: Uuid,
        event: NotificationEvent,
        payload: NotificationPayload,
    ) {
        self.notifications.push(NewNotification {
            cleaner_id: Some(cleaner_id),
            event,
            payload,
        });
    }

    pub fn notify_owner(&mut self, event: NotificationEvent, payload: NotificationPayload) {
        self.notifications.push(NewNotification {
            cleaner_id: None,
            event,
            payload,
        });
    }

    /// Adds an `attention` event for the owner.
    pub fn alert_owner(&mut self, reason: AttentionReason, payload: NotificationPayload) {
        let payload = NotificationPayload {
            reason: Some(reason),
            ..payload
        };
        self.notify_owner(NotificationEvent::Attention, payload);
    }
}

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct PushDevice {
    /// The APNs or FCM device token.
    pub token: String,
    pub platform: PushPlatform,
}
