use std::collections::HashMap;

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::domain::ledger::{LedgerEntryKind, LedgerSubtotal};

pub type SubtotalsByCleaner = HashMap<Uuid, Vec<LedgerSubtotal>>;

pub struct Payee {
    pub cleaner_id: Uuid,
    pub cleaner_name: String,
    pub archived: bool,
    pub currency: String,
}

/// The owner's cleaners by name. An archived one is included only if she has ledger entries.
pub async fn list_payees(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Payee>> {
    sqlx::query_as!(
        Payee,
        "SELECT cleaners.id AS cleaner_id, cleaners.display_name AS cleaner_name, archived, currency
         FROM cleaners JOIN owners ON owners.id = owner_id
         WHERE owner_id = $1 AND (NOT archived OR EXISTS (
             SELECT FROM ledger_entries WHERE owner_id = $1 AND cleaner_id = cleaners.id))
         ORDER BY archived, lower(cleaners.display_name), cleaners.id",
        owner_id,
    )
    .fetch_all(executor)
    .await
}

/// Sums each cleaner's ledger in one statement. A cleaner with nothing to sum is absent.
pub async fn load_subtotals_by_cleaner(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cleaner_ids: &[Uuid],
) -> sqlx::Result<SubtotalsByCleaner> {
    let rows = sqlx::query!(
        r#"SELECT payee.id AS "cleaner_id!", kind AS "kind!: LedgerEntryKind",
                  is_after_last_payment AS "is_after_last_payment!",
                  entry_count AS "entry_count!", amount_cents AS "amount_cents!",
                  last_entry_date AS "last_entry_date!"
           FROM unnest($2::uuid[]) AS payee (id)
           LEFT JOIN LATERAL (
               SELECT paid_on, created_at FROM payments
               WHERE owner_id = $1 AND cleaner_id = payee.id AND voided_at IS NULL
               ORDER BY paid_on DESC, created_at DESC
               LIMIT 1
           ) AS last_payment ON true
           CROSS JOIN LATERAL (
               SELECT kind, count(*) AS entry_count, sum(amount_cents)::bigint AS amount_cents,
                      max(entry_date) AS last_entry_date,
                      coalesce((entry_date, recorded_at) > (paid_on, last_payment.created_at), true)
                          AS is_after_last_payment
               FROM ledger_entries
               WHERE owner_id = $1 AND cleaner_id = payee.id AND affects_balance
               GROUP BY kind, is_after_last_payment
           ) AS subtotals"#,
        owner_id,
        cleaner_ids,
    )
    .fetch_all(executor)
    .await?;

    let mut subtotals_by_cleaner = SubtotalsByCleaner::new();
    for row in rows {
        let subtotals = subtotals_by_cleaner.entry(row.cleaner_id).or_default();
        subtotals.push(LedgerSubtotal {
            kind: row.kind,
            is_after_last_payment: row.is_after_last_payment,
            entry_count: row.entry_count,
            amount_cents: row.amount_cents,
            last_entry_date: row.last_entry_date.to_jiff(),
        });
    }
    Ok(subtotals_by_cleaner)
}
