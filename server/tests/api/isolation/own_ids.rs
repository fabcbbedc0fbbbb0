//! Callers who name only their own records. That each sample succeeds for them shows that the
//! refusals in `foreign_ids` are due to the foreign id.

use std::collections::BTreeSet;

use super::{Caller, IsolationFixture, ROLES, samples::load_samples_for_role};
use crate::support::{PopulatedTenant, TestApp, spawn_app, stored_data::dump_tables};

async fn collect_rows(app: &TestApp) -> BTreeSet<String> {
    dump_tables(app).await.into_values().flatten().collect()
}

async fn assert_own_requests_are_isolated(caller: Caller) {
    let fixture = IsolationFixture::create().await;
    let protected_rows = collect_rows(&fixture.app).await;
    let mut own = fixture.create_caller_tenant(caller).await;

    for sample in load_samples_for_role(caller.get_role()) {
        let response = sample.build_request(&own, caller.get_role()).send().await;

        assert!(response.is_success(), "{response}");
        fixture.assert_nothing_revealed(&response);
        let rows = collect_rows(&fixture.app).await;
        assert_eq!(protected_rows.difference(&rows).next(), None, "{response}");
        // Each sample starts from the state in which `foreign_ids` sends it.
        if !sample.request.starts_with("GET") {
            own = fixture.create_caller_tenant(caller).await;
        }
    }
}

#[tokio::test]
async fn requests_of_another_owner_succeed_in_isolation() {
    assert_own_requests_are_isolated(Caller::OtherOwner).await;
}

#[tokio::test]
async fn requests_of_the_cleaner_of_another_owner_succeed_in_isolation() {
    assert_own_requests_are_isolated(Caller::CleanerOfOtherOwner).await;
}

#[tokio::test]
async fn requests_of_an_unassigned_cleaner_succeed_in_isolation() {
    assert_own_requests_are_isolated(Caller::UnassignedCleaner).await;
}

#[tokio::test]
async fn repeated_id_returns_the_record_to_its_creator_and_changes_nothing() {
    let app = spawn_app().await;

    for role in ROLES {
        let own = PopulatedTenant::create(&app).await;
        let samples = load_samples_for_role(role);
        for sample in samples
            .iter()
            .filter(|sample| sample.body["id"].is_string())
        {
            let request = sample.build_request(&own, role);
            let first_response = request.send().await;
            let expected_tables = dump_tables(&app).await;

            let response = request.send().await;

            assert!(response.is_success(), "{response}");
            assert_eq!(response.body, first_response.body, "{response}");
            assert_eq!(dump_tables(&app).await, expected_tables, "{response}");
        }
    }
}
