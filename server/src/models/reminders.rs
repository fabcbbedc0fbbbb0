use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

/// A standing note that every cleaning of the house shows while it is active.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub id: Uuid,
    pub house_id: Uuid,
    pub text: String,
    pub active: bool,
}

/// Does nothing when the id exists.
pub async fn insert_reminder(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    house_id: Uuid,
    reminder_id: Uuid,
    text: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reminders (owner_id, house_id, id, text) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        owner_id,
        house_id,
        reminder_id,
        text,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Finds an archived reminder too.
pub async fn find_reminder(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    reminder_id: Uuid,
) -> sqlx::Result<Option<Reminder>> {
    sqlx::query_as!(
        Reminder,
        "SELECT id, house_id, text, active FROM reminders WHERE owner_id = $1 AND id = $2",
        owner_id,
        reminder_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_reminders(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    house_id: Uuid,
) -> sqlx::Result<Vec<Reminder>> {
    sqlx::query_as!(
        Reminder,
        "SELECT id, house_id, text, active FROM reminders
         WHERE owner_id = $1 AND house_id = $2 AND NOT archived
         ORDER BY sequence_number",
        owner_id,
        house_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` when the owner has no such unarchived reminder.
pub async fn update_reminder(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    reminder_id: Uuid,
    text: &str,
    active: bool,
) -> sqlx::Result<Option<Reminder>> {
    sqlx::query_as!(
        Reminder,
        "UPDATE reminders SET text = $3, active = $4
         WHERE owner_id = $1 AND id = $2 AND NOT archived
         RETURNING id, house_id, text, active",
        owner_id,
        reminder_id,
        text,
        active,
    )
    .fetch_optional(executor)
    .await
}

/// Returns false when the owner has no such reminder.
pub async fn archive_reminder(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    reminder_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE reminders SET archived = true WHERE owner_id = $1 AND id = $2",
        owner_id,
        reminder_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}
