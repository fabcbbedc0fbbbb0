pub mod entries;

use uuid::Uuid;

use super::translations::load_translations;
use crate::{
    api_types::{
        ledger::{Balance, LedgerPage},
        pagination::{Page, PageQuery},
    },
    domain::{ledger::compute_balance, session::Session},
    error::{AppResult, OrNotFound},
    models::{
        cleaners::find_cleaner,
        ledger::{
            self,
            balances::{Payee, SubtotalsByCleaner, list_payees, load_subtotals_by_cleaner},
        },
    },
    state::AppState,
};

const DEFAULT_PAGE_SIZE: i64 = 50;

pub async fn get_balance(state: &AppState, owner_id: Uuid, cleaner_id: Uuid) -> AppResult<Balance> {
    let cleaner = find_cleaner(&state.pool, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    let payee = Payee {
        cleaner_id,
        cleaner_name: cleaner.display_name,
        archived: cleaner.archived,
        currency: cleaner.currency,
    };
    let subtotals = load_subtotals_by_cleaner(&state.pool, owner_id, &[cleaner_id]).await?;
    Ok(build_balance(payee, &subtotals))
}

pub async fn list_balances(state: &AppState, owner_id: Uuid) -> AppResult<Vec<Balance>> {
    let payees = list_payees(&state.pool, owner_id).await?;
    let cleaner_ids: Vec<_> = payees.iter().map(|payee| payee.cleaner_id).collect();
    let subtotals = load_subtotals_by_cleaner(&state.pool, owner_id, &cleaner_ids).await?;
    Ok(payees
        .into_iter()
        .map(|payee| build_balance(payee, &subtotals))
        .collect())
}

fn build_balance(payee: Payee, subtotals_by_cleaner: &SubtotalsByCleaner) -> Balance {
    let breakdown = subtotals_by_cleaner
        .get(&payee.cleaner_id)
        .map(|subtotals| compute_balance(subtotals))
        .unwrap_or_default();
    Balance {
        cleaner_id: payee.cleaner_id,
        cleaner_name: payee.cleaner_name,
        archived: payee.archived,
        currency: payee.currency,
        breakdown,
    }
}

pub async fn list_ledger_entries(
    state: &AppState,
    session: Session,
    cleaner_id: Uuid,
    page_query: PageQuery,
) -> AppResult<LedgerPage> {
    let owner_id = session.owner_id;
    find_cleaner(&state.pool, owner_id, cleaner_id)
        .await?
        .or_not_found("cleaner")?;
    let limit = page_query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let cursor_id = page_query.parse_cursor()?;
    let rows = ledger::list_ledger_entries(&state.pool, owner_id, cleaner_id, cursor_id, limit + 1)
        .await?;
    let Page { items, next_cursor } = Page::from_rows(rows, limit, |row| row.id.to_string());
    let texts: Vec<_> = items
        .iter()
        .filter_map(|entry| entry.get_source_text())
        .collect();
    let translations = load_translations(state, owner_id, session.language, &texts).await?;
    Ok(LedgerPage {
        items,
        next_cursor,
        translations,
    })
}
