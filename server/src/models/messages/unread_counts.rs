use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use crate::domain::session::Session;

/// No item is in two counts, so their sum is the total.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadCounts {
    pub messages: i64,
    /// Always 0 for a cleaner.
    pub damage_reports: i64,
    /// Always 0 for a cleaner.
    pub repair_reports: i64,
    /// Excludes the notifications that announce a message or a report.
    pub notifications: i64,
}

pub async fn count_unread_items(
    executor: impl PgExecutor<'_>,
    reader: &Session,
) -> sqlx::Result<UnreadCounts> {
    sqlx::query_as!(
        UnreadCounts,
        r#"WITH unread_reports AS (
               SELECT report_type FROM reports
               WHERE owner_id = $1 AND $2::uuid IS NULL AND read_at IS NULL
           )
           SELECT (SELECT count(*) FROM messages
                   WHERE owner_id = $1 AND ($2 IS NULL OR cleaner_id = $2)
                     AND sender_role <> $3 AND read_at IS NULL
                  ) AS "messages!",
                  (SELECT count(*) FROM unread_reports WHERE report_type = 'damage'
                  ) AS "damage_reports!",
                  (SELECT count(*) FROM unread_reports WHERE report_type = 'repair'
                  ) AS "repair_reports!",
                  (SELECT count(*) FROM notifications
                   WHERE owner_id = $1 AND recipient_id = $4 AND read_at IS NULL
                     AND event <> 'message'
                     AND payload ->> 'reason' IS DISTINCT FROM 'report_created'
                  ) AS "notifications!""#,
        reader.owner_id,
        reader.cleaner_id,
        reader.role(),
        reader.user_id(),
    )
    .fetch_one(executor)
    .await
}
