//! Reads of the `ledger_entries` view, and writes of the entries that an owner records.

pub mod balances;
pub mod extra_fees;
pub mod payments;

use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{enums::PurchaseStatus, language::Language, ledger::LedgerEntryKind};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LedgerEntry {
    /// The id of the cleaning, extra fee, purchase or payment.
    pub id: Uuid,
    pub kind: LedgerEntryKind,
    /// For a cleaning or a purchase, the house-local date on which it was finished or made.
    pub date: Date,
    /// Never negative: `kind` gives the sign.
    pub amount_cents: i64,
    pub house_name: Option<String>,
    pub cleaning_id: Option<Uuid>,
    /// The owner's note, or a purchase's description.
    pub note: String,
    #[serde(skip)]
    pub note_language: Option<Language>,
    pub voided: bool,
    pub purchase_status: Option<PurchaseStatus>,
}

impl LedgerEntry {
    /// The note with its author's language. A cleaning has no note.
    pub fn get_source_text(&self) -> Option<(&str, Language)> {
        Some((&self.note, self.note_language?))
    }
}

/// Newest first, starting after the entry `cursor_id`.
pub async fn list_ledger_entries(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_id: Uuid,
    cursor_id: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<LedgerEntry>> {
    sqlx::query_as!(
        LedgerEntry,
        r#"SELECT id AS "id!", kind AS "kind!: LedgerEntryKind", entry_date AS "date!",
                  amount_cents AS "amount_cents!", cleaning_id, note AS "note!", note_language,
                  voided AS "voided!", purchase_status,
                  (SELECT houses.name FROM cleanings JOIN houses ON houses.id = house_id
                   WHERE cleanings.id = ledger_entries.cleaning_id) AS house_name
           FROM ledger_entries
           WHERE owner_id = $1 AND cleaner_id = $2
             AND ($3::uuid IS NULL OR (entry_date, recorded_at, kind, id) < (
                 SELECT entry_date, recorded_at, kind, id FROM ledger_entries
                 WHERE owner_id = $1 AND cleaner_id = $2 AND id = $3
                 LIMIT 1))
           ORDER BY entry_date DESC, recorded_at DESC, kind DESC, id DESC
           LIMIT $4"#,
        owner_id,
        cleaner_id,
        cursor_id,
        row_limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns the owner's currency, and blocks a change of it until `transaction` ends.
pub async fn lock_currency(transaction: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!(
        "SELECT currency FROM owners WHERE id = $1 FOR SHARE",
        owner_id
    )
    .fetch_one(transaction)
    .await
}
