//! The balance formula: cleaning fees + extra fees + approved purchases - payments.

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ledger_entry_kind", rename_all = "snake_case")]
pub enum LedgerEntryKind {
    Cleaning,
    ExtraFee,
    Purchase,
    Payment,
}

/// The sum of one cleaner's entries of one kind, on one side of her last payment. It excludes
/// voided entries and purchases that are not approved.
pub struct LedgerSubtotal {
    pub kind: LedgerEntryKind,
    pub is_after_last_payment: bool,
    pub entry_count: i64,
    pub amount_cents: i64,
    pub last_entry_date: Date,
}

/// `owedCents - creditCents` equals `carriedOverCents` plus the three sums after the last payment.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BalanceBreakdown {
    /// Never negative: an overpayment is `creditCents`.
    pub owed_cents: i64,
    pub credit_cents: i64,
    pub last_paid_on: Option<Date>,
    /// The balance right after the last payment, negative when that left a credit.
    pub carried_over_cents: i64,
    pub cleaning_count: i64,
    pub cleaning_cents: i64,
    pub extra_fee_cents: i64,
    pub reimbursement_cents: i64,
}

pub fn compute_balance(subtotals: &[LedgerSubtotal]) -> BalanceBreakdown {
    let mut breakdown = BalanceBreakdown::default();
    for subtotal in subtotals {
        let amount_cents = subtotal.amount_cents;
        match subtotal.kind {
            LedgerEntryKind::Payment => {
                breakdown.carried_over_cents -= amount_cents;
                breakdown.last_paid_on = Some(subtotal.last_entry_date);
            }
            _ if !subtotal.is_after_last_payment => breakdown.carried_over_cents += amount_cents,
            LedgerEntryKind::Cleaning => {
                breakdown.cleaning_count += subtotal.entry_count;
                breakdown.cleaning_cents += amount_cents;
            }
            LedgerEntryKind::ExtraFee => breakdown.extra_fee_cents += amount_cents,
            LedgerEntryKind::Purchase => breakdown.reimbursement_cents += amount_cents,
        }
    }
    let balance_cents = breakdown.carried_over_cents
        + breakdown.cleaning_cents
        + breakdown.extra_fee_cents
        + breakdown.reimbursement_cents;
    BalanceBreakdown {
        owed_cents: balance_cents.max(0),
        credit_cents: (-balance_cents).max(0),
        ..breakdown
    }
}
