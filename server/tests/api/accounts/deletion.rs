use std::{fs, os::unix::fs::symlink, sync::Arc, time::Duration};

use jiff::SignedDuration;
use object_store::throttle::{ThrottleConfig, ThrottledStore};
use serde_json::json;
use virada_server::{jobs::cleanup::delete_expired_data, services::accounts};

use super::{WRONG_PASSWORD, fail_sign_ins, request_reset, sign_in};
use crate::{
    messages::{EventStream, spawn_app_with_fake_translator},
    support::{
        ApiResponse, PopulatedTenant, Tenant, TestApp, TestOwner, spawn_app,
        stored_data::{
            dump_tables, list_stored_files, list_tables_containing, list_tables_without_cascade,
        },
    },
};

/// Adds a failed sign-in and a reset code.
async fn create_populated_tenant(app: &TestApp) -> Tenant {
    let tenant = PopulatedTenant::create(app).await.tenant;
    fail_sign_ins(app, &tenant.owner.email, 1).await;
    request_reset(app, &tenant.owner.email)
        .await
        .expect_success();
    tenant
}

pub async fn delete_account(owner: &TestOwner, password: &str) -> ApiResponse {
    owner
        .api
        .post("/owner/deletion", &json!({ "password": password }))
        .await
}

async fn run_cleanup_after_10_minutes(app: &TestApp) {
    app.clock.advance_time(SignedDuration::from_mins(10));
    delete_expired_data(&app.state).await.unwrap();
}

#[tokio::test]
async fn deletion_removes_exactly_the_rows_of_that_owner() {
    let app = spawn_app_with_fake_translator().await;
    create_populated_tenant(&app).await;
    let expected_tables = dump_tables(&app).await;
    let tenant = create_populated_tenant(&app).await;

    delete_account(&tenant.owner, TestOwner::PASSWORD)
        .await
        .expect_success();
    run_cleanup_after_10_minutes(&app).await;

    assert_eq!(dump_tables(&app).await, expected_tables);
}

#[tokio::test]
async fn every_tenant_table_cascades_from_owners() {
    let app = spawn_app().await;

    let table_names = list_tables_without_cascade(&app).await;

    // Account deletion clears these two with statements of their own.
    assert_eq!(table_names, ["attempt_counters", "pending_file_deletions"]);
}

#[tokio::test]
async fn deletion_removes_exactly_the_files_of_that_owner() {
    let app = spawn_app().await;
    create_populated_tenant(&app).await;
    let expected_files = list_stored_files(&app).await;
    let tenant = create_populated_tenant(&app).await;
    assert_ne!(list_stored_files(&app).await, expected_files);

    delete_account(&tenant.owner, TestOwner::PASSWORD)
        .await
        .expect_success();

    assert_eq!(list_stored_files(&app).await, expected_files);
}

#[tokio::test]
async fn deletion_removes_the_staging_file_of_a_killed_process() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let directory = app.photo_directory.path().join(owner.id.to_string());
    fs::create_dir(&directory).unwrap();
    fs::write(directory.join("photo.jpg#1"), "content").unwrap();

    delete_account(&owner, TestOwner::PASSWORD)
        .await
        .expect_success();

    assert!(!directory.exists());
}

#[tokio::test]
async fn every_credential_returns_401_after_deletion() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let cleaner = owner.create_cleaner().await;
    let link = json!({ "linkToken": cleaner.link_token });

    delete_account(&owner, TestOwner::PASSWORD)
        .await
        .expect_success();

    let responses = [
        owner.api.get("/owner").await,
        cleaner.api.get("/threads").await,
        app.anonymous.post("/cleaner-sessions", &link).await,
        sign_in(&app, &owner.email, TestOwner::PASSWORD).await,
    ];
    assert_eq!(responses.map(|response| response.status), [401; 4]);
}

#[tokio::test]
async fn wrong_password_returns_422_and_keeps_the_account() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;

    let response = delete_account(&owner, WRONG_PASSWORD).await;

    response.assert_error(422, "wrong_password");
    owner.api.get("/owner").await.expect_success();
}

#[tokio::test]
async fn cleanup_finishes_a_deletion_during_which_the_store_failed() {
    let app = spawn_app().await;
    let owner = create_populated_tenant(&app).await.owner;
    let owner_id = owner.id.to_string();
    let directory = app.photo_directory.path().join(&owner_id);
    let moved_directory = directory.with_extension("moved");
    // A link to itself makes every access to the directory fail, also for the root user.
    fs::rename(&directory, &moved_directory).unwrap();
    symlink(&directory, &directory).unwrap();
    delete_account(&owner, TestOwner::PASSWORD)
        .await
        .expect_success();
    fs::remove_file(&directory).unwrap();
    fs::rename(&moved_directory, &directory).unwrap();

    run_cleanup_after_10_minutes(&app).await;

    assert!(list_stored_files(&app).await.is_empty());
    assert!(list_tables_containing(&app, &owner_id).await.is_empty());
}

#[tokio::test]
async fn cleanup_finishes_a_deletion_that_was_dropped_after_its_commit() {
    let app = spawn_app().await;
    let owner = create_populated_tenant(&app).await.owner;
    let mut stream = EventStream::connect(&owner.api).await;
    let config = ThrottleConfig {
        wait_list_per_call: Duration::from_secs(3600),
        ..ThrottleConfig::default()
    };
    let mut stalled_state = app.state.clone();
    stalled_state.photo_store = Arc::new(ThrottledStore::new(stalled_state.photo_store, config));
    let deletion = accounts::delete_account(&stalled_state, owner.id, TestOwner::PASSWORD.into());
    tokio::select! {
        result = deletion => panic!("deletion ended despite the stalled store: {result:?}"),
        () = stream.wait_until_closed() => {}
    }

    delete_expired_data(&app.state).await.unwrap();

    assert!(list_stored_files(&app).await.is_empty());
}
