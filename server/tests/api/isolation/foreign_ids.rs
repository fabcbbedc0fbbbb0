//! Callers who name the protected tenant's records, in a path, a query string or a body.

use super::{
    Caller, IsolationFixture,
    samples::{Sample, is_reference, load_samples_for_role},
};
use crate::support::{PopulatedTenant, stored_data::dump_tables};

/// A sample whose `placeholders` hold foreign ids, and whose other ids are the caller's own.
struct ForeignIdCase<'a> {
    sample: &'a Sample,
    placeholders: Vec<String>,
}

/// Each id alone, then all references together: the request that the protected tenant would send.
fn list_cases(sample: &Sample) -> Vec<ForeignIdCase<'_>> {
    let mut placeholders = sample.list_placeholders();
    let mut groups: Vec<_> = placeholders.iter().map(|name| vec![name.clone()]).collect();
    placeholders.retain(|name| is_reference(name));
    if placeholders.len() > 1 {
        groups.push(placeholders);
    }
    groups
        .into_iter()
        .map(|placeholders| ForeignIdCase {
            sample,
            placeholders,
        })
        .collect()
}

async fn assert_case(
    fixture: &IsolationFixture,
    own: &PopulatedTenant,
    caller: Caller,
    case: ForeignIdCase<'_>,
) {
    let ForeignIdCase {
        sample,
        placeholders,
    } = case;
    let mut request = sample.build_request(own, caller.get_role());
    for placeholder in &placeholders {
        request.set_foreign_id(placeholder, &fixture.protected);
    }
    let mut expected_tables = dump_tables(&fixture.app).await;

    let response = request.send().await;

    let context = format!("foreign {placeholders:?} in {response}");
    let mut tables = dump_tables(&fixture.app).await;
    if placeholders
        .iter()
        .all(|name| sample.ignored_ids.contains(name))
    {
        assert!(response.is_success(), "{context}");
        // Removing an absent photo leaves a tombstone, which applies only to the caller's uploads.
        tables.remove("removed_photos");
        expected_tables.remove("removed_photos");
    } else if placeholders[0].starts_with("new_") {
        let expected_body = r#"{"code":"id_conflict","message":"id is already in use"}"#;
        assert_eq!(
            (response.status, response.body.as_str()),
            (409, expected_body),
            "{context}"
        );
    } else {
        assert_eq!(response.status, 404, "{context}");
    }
    fixture.assert_nothing_revealed(&response);
    assert_eq!(tables, expected_tables, "{context}");
}

async fn assert_foreign_ids_have_no_effect(caller: Caller) {
    let fixture = IsolationFixture::create().await;
    let own = fixture.create_caller_tenant(caller).await;

    for sample in load_samples_for_role(caller.get_role()) {
        for case in list_cases(&sample) {
            assert_case(&fixture, &own, caller, case).await;
        }
    }
}

#[tokio::test]
async fn another_owner_reads_and_changes_nothing() {
    assert_foreign_ids_have_no_effect(Caller::OtherOwner).await;
}

#[tokio::test]
async fn cleaner_of_another_owner_reads_and_changes_nothing() {
    assert_foreign_ids_have_no_effect(Caller::CleanerOfOtherOwner).await;
}

#[tokio::test]
async fn unassigned_cleaner_reads_and_changes_nothing() {
    assert_foreign_ids_have_no_effect(Caller::UnassignedCleaner).await;
}
