use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::{
    enums::{GuestCaused, ReportSeverity, ReportStatus, ReportType},
    language::Language,
};

pub struct NewReport<'a> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub house_id: Uuid,
    pub cleaning_id: Uuid,
    pub cleaner_id: Uuid,
    pub report_type: ReportType,
    pub area_id: Option<Uuid>,
    pub area_name: Option<String>,
    pub severity: ReportSeverity,
    pub guest_caused: GuestCaused,
    pub description: &'a str,
    pub summary: Option<&'a str>,
    pub language: Language,
    pub occurred_at: Timestamp,
    pub received_at: Timestamp,
}

/// `None` leaves a column unchanged.
pub struct ReportChanges {
    pub status: Option<ReportStatus>,
    pub report_type: Option<ReportType>,
    pub read_at: Option<Timestamp>,
}

/// Finds an archived area too.
pub async fn find_area_name(
    executor: impl PgExecutor<'_>,
    house_id: Uuid,
    area_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT name FROM checklist_areas WHERE house_id = $1 AND id = $2",
        house_id,
        area_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns false when the id exists.
pub async fn insert_report(
    executor: impl PgExecutor<'_>,
    report: NewReport<'_>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO reports
             (id, owner_id, house_id, cleaning_id, cleaner_id, report_type, area_id, area_name,
              severity, guest_caused, description, summary, language, occurred_at, received_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT DO NOTHING",
        report.id,
        report.owner_id,
        report.house_id,
        report.cleaning_id,
        report.cleaner_id,
        report.report_type,
        report.area_id,
        report.area_name,
        report.severity,
        report.guest_caused,
        report.description,
        report.summary,
        report.language,
        report.occurred_at,
        report.received_at,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Keeps the first `read_at`.
pub async fn update_report(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    report_id: Uuid,
    changes: ReportChanges,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports
         SET status = coalesce($3, status), report_type = coalesce($4, report_type),
             read_at = coalesce(read_at, $5)
         WHERE owner_id = $1 AND id = $2
           AND (status <> $3 OR report_type <> $4
                OR (read_at IS NULL AND $5::timestamptz IS NOT NULL))",
        owner_id,
        report_id,
        changes.status,
        changes.report_type,
        changes.read_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Marks the owner's `report_created` notification read.
pub async fn mark_report_alert_read(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    report_id: Uuid,
    read_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $3
         WHERE owner_id = $1 AND recipient_id = $1 AND read_at IS NULL
           AND (payload ->> 'reportId')::uuid = $2",
        owner_id,
        report_id,
        read_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
