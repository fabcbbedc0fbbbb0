use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::risk::RiskReason;

/// The open cleanings of all owners that are declined or overlap `start_at..=end_at`.
pub async fn list_candidate_cleaning_ids(
    executor: impl PgExecutor<'_>,
    start_at: Timestamp,
    end_at: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM cleanings
         WHERE coalesce(next_checkin_at, checkout_at) >= $1 AND (
             (status IN ('scheduled', 'in_progress') AND checkout_at <= $2)
             OR (status = 'scheduled' AND confirmation_status = 'declined')
         )",
        start_at,
        end_at,
    )
    .fetch_all(executor)
    .await
}

/// Each cleaning id and reason that has already alerted.
pub async fn list_risk_alerts(
    executor: impl PgExecutor<'_>,
    cleaning_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, RiskReason)>> {
    sqlx::query!(
        r#"SELECT cleaning_id, reason AS "reason: RiskReason"
           FROM risk_alerts WHERE cleaning_id = ANY($1)"#,
        cleaning_ids,
    )
    .map(|row| (row.cleaning_id, row.reason))
    .fetch_all(executor)
    .await
}

/// Returns false when `reason` has already alerted for this cleaning.
pub async fn insert_risk_alert(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaning_id: Uuid,
    reason: RiskReason,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO risk_alerts (owner_id, cleaning_id, reason) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        owner_id,
        cleaning_id,
        reason as _,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}
