//! Each list selects ids through its own index, and `load_reports` completes them.

use sqlx::PgPool;
use uuid::Uuid;

use super::{Report, load_reports};
use crate::domain::enums::ReportType;

pub struct ReportFilter {
    pub owner_id: Uuid,
    pub report_type: Option<ReportType>,
    pub house_id: Option<Uuid>,
}

/// Newest first, starting after the report `cursor_id`.
pub async fn list_reports(
    pool: &PgPool,
    filter: ReportFilter,
    cursor_id: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<Report>> {
    let report_ids = sqlx::query_scalar!(
        "SELECT id FROM reports
         WHERE owner_id = $1
           AND ($2::report_type IS NULL OR report_type = $2)
           AND ($3::uuid IS NULL OR house_id = $3)
           AND ($4::uuid IS NULL OR (created_at, sequence_number) < (
               SELECT created_at, sequence_number FROM reports WHERE owner_id = $1 AND id = $4))
         ORDER BY created_at DESC, sequence_number DESC
         LIMIT $5",
        filter.owner_id,
        filter.report_type,
        filter.house_id,
        cursor_id,
        row_limit,
    )
    .fetch_all(pool)
    .await?;
    load_reports(pool, filter.owner_id, &report_ids).await
}

pub async fn list_cleaning_reports(
    pool: &PgPool,
    owner_id: Uuid,
    cleaning_id: Uuid,
) -> sqlx::Result<Vec<Report>> {
    let report_ids =
        sqlx::query_scalar!("SELECT id FROM reports WHERE cleaning_id = $1", cleaning_id)
            .fetch_all(pool)
            .await?;
    load_reports(pool, owner_id, &report_ids).await
}

/// The house's open and acknowledged reports, except those of `excluded_cleaning_id`.
pub async fn list_unresolved_reports(
    pool: &PgPool,
    owner_id: Uuid,
    house_id: Uuid,
    excluded_cleaning_id: Uuid,
) -> sqlx::Result<Vec<Report>> {
    let report_ids = sqlx::query_scalar!(
        "SELECT id FROM reports WHERE house_id = $1 AND status <> 'resolved' AND cleaning_id <> $2",
        house_id,
        excluded_cleaning_id,
    )
    .fetch_all(pool)
    .await?;
    load_reports(pool, owner_id, &report_ids).await
}
