//! Records random ledgers through the API and compares each balance with a reference calculation.

use jiff::SignedDuration;
use proptest::{
    collection::vec,
    prelude::*,
    sample::select,
    test_runner::{Config, RngSeed, TestRunner},
};
use serde_json::{Value, json};
use tokio::runtime::Runtime;
use uuid::Uuid;
use virada_server::domain::ledger::LedgerEntryKind::{self, Cleaning, ExtraFee, Payment, Purchase};

use super::requests::{
    create_extra_fee, create_payment, create_purchase, get_balance, review_purchase, void_entry,
};
use crate::{
    reports::finish_without_uploads,
    support::{Tenant, TestApp, merge_fields, spawn_app},
};

#[derive(Clone, Debug)]
struct Entry {
    kind: LedgerEntryKind,
    amount_cents: i64,
    date: String,
    /// When false, the entry ends up unfinished, rejected or voided.
    is_counted: bool,
}

prop_compose! {
    /// Few distinct dates, so that many entries share one.
    fn generate_entry()(
        kind in select(vec![Cleaning, ExtraFee, Purchase, Payment]),
        amount_cents in 1..=100_000_000_i64,
        date in "2031-02-1[1-4]",
        is_counted in prop::bool::weighted(0.75),
    ) -> Entry {
        Entry { kind, amount_cents, date, is_counted }
    }
}

async fn record_entry(tenant: &Tenant, cleaning_id: Uuid, entry: &Entry) {
    let Entry {
        amount_cents,
        date,
        is_counted,
        ..
    } = entry;
    let instant = format!("{date}T18:00:00Z");
    match entry.kind {
        Cleaning if !is_counted => {}
        Cleaning => {
            let path = format!("/houses/{}", tenant.house.id);
            let fee = json!({ "feeCents": amount_cents });
            let request = merge_fields(tenant.house.request.clone(), fee);
            tenant.owner.api.put(&path, &request).await.expect_success();
            finish_without_uploads(tenant, cleaning_id, &instant).await;
        }
        ExtraFee => {
            let fields = json!({ "amountCents": amount_cents, "earnedOn": date });
            let id = create_extra_fee(tenant, fields).await;
            if !is_counted {
                void_entry(tenant, "extra-fees", id).await.expect_success();
            }
        }
        Purchase => {
            let fields = json!({ "amountCents": amount_cents, "occurredAt": instant });
            let id = create_purchase(tenant, cleaning_id, fields).await;
            let status = if *is_counted { "approved" } else { "rejected" };
            review_purchase(tenant, id, status).await.expect_success();
        }
        Payment => {
            let fields = json!({ "amountCents": amount_cents, "paidOn": date });
            let id = create_payment(tenant, fields).await;
            if !is_counted {
                void_entry(tenant, "payments", id).await.expect_success();
            }
        }
    }
}

/// Records `entries` one second apart for a new tenant, and returns its balance.
async fn record_ledger(app: &TestApp, entries: &[Entry]) -> Value {
    let tenant = app.create_tenant().await;
    for (day, entry) in (1..).zip(entries) {
        app.clock.advance_time(SignedDuration::from_secs(1));
        let cleaning_id = tenant.create_cleaning(&format!("2031-01-{day:02}")).await;
        record_entry(&tenant, cleaning_id, entry).await;
    }
    get_balance(&tenant).await
}

fn sum_amounts(entries: &[Entry], kind: LedgerEntryKind) -> i64 {
    entries
        .iter()
        .filter(|entry| entry.kind == kind)
        .map(|entry| entry.amount_cents)
        .sum()
}

fn compute_signed_balance(entries: &[Entry]) -> i64 {
    sum_amounts(entries, Cleaning) + sum_amounts(entries, ExtraFee) + sum_amounts(entries, Purchase)
        - sum_amounts(entries, Payment)
}

fn compute_expected_fields(mut entries: Vec<Entry>) -> Value {
    entries.retain(|entry| entry.is_counted);
    // The sort is stable, so the entries of one date stay in the order recorded.
    entries.sort_by_key(|entry| entry.date.clone());
    let last_payment_index = entries.iter().rposition(|entry| entry.kind == Payment);
    let (carried_over, recent) = entries.split_at(last_payment_index.map_or(0, |index| index + 1));
    let balance_cents = compute_signed_balance(&entries);
    json!({
        "owedCents": balance_cents.max(0),
        "creditCents": (-balance_cents).max(0),
        "lastPaidOn": carried_over.last().map(|payment| &payment.date),
        "carriedOverCents": compute_signed_balance(carried_over),
        "cleaningCount": recent.iter().filter(|entry| entry.kind == Cleaning).count(),
        "cleaningCents": sum_amounts(recent, Cleaning),
        "extraFeeCents": sum_amounts(recent, ExtraFee),
        "reimbursementCents": sum_amounts(recent, Purchase),
    })
}

#[test]
fn balance_and_breakdown_follow_the_formula_for_any_ledger() {
    let runtime = Runtime::new().unwrap();
    let app = runtime.block_on(spawn_app());
    let mut runner = TestRunner::new(Config {
        cases: 24,
        max_shrink_iters: 50,
        rng_seed: RngSeed::Fixed(2031),
        failure_persistence: None,
        ..Config::default()
    });

    let result = runner.run(&vec(generate_entry(), 0..14), |entries| {
        let balance = runtime.block_on(record_ledger(&app, &entries));
        for (name, expected) in compute_expected_fields(entries).as_object().unwrap() {
            prop_assert_eq!(&balance[name], expected, "{}", name);
        }
        Ok(())
    });

    result.unwrap();
}
