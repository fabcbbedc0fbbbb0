//! An account deletion that overlaps a cleaner's request.

use jiff::SignedDuration;
use object_store::ObjectStoreExt;
use serde_json::json;
use sqlx::AssertSqlSafe;
use uuid::Uuid;
use virada_server::jobs::cleanup::delete_expired_data;

use super::deletion::delete_account;
use crate::{
    reports::CleaningFixture,
    support::{
        ApiResponse, START_TIME, TestOwner, stored_data::list_stored_files,
        wait_for_blocked_statements,
    },
};

/// Holds `lock_statement` until `first` and then `second` are blocked. Returns their statuses.
async fn run_overlapping(
    fixture: &CleaningFixture,
    lock_statement: &str,
    first: impl Future<Output = ApiResponse>,
    second: impl Future<Output = ApiResponse>,
) -> [u16; 2] {
    let pool = &fixture.app.state.pool;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query(AssertSqlSafe(lock_statement))
        .execute(&mut *transaction)
        .await
        .unwrap();
    let delayed_second = async {
        wait_for_blocked_statements(pool, 1).await;
        second.await
    };
    let release = async {
        wait_for_blocked_statements(pool, 2).await;
        transaction.commit().await.unwrap();
    };
    let (first, second, ()) = tokio::join!(first, delayed_second, release);
    [first.status, second.status]
}

#[tokio::test]
async fn purchase_during_a_deletion_causes_no_deadlock() {
    let fixture = CleaningFixture::create().await;
    let path = fixture.build_path("/purchases");
    let request = json!({
        "id": Uuid::new_v4(),
        "description": "Rodo",
        "amountCents": 1200,
        "photoIds": [Uuid::new_v4()],
        "occurredAt": START_TIME,
    });
    let deletion = delete_account(&fixture.tenant.owner, TestOwner::PASSWORD);
    let purchase = fixture.tenant.cleaner.api.post(&path, &request);

    let statuses = run_overlapping(
        &fixture,
        "SELECT FROM houses FOR UPDATE",
        deletion,
        purchase,
    )
    .await;

    assert_eq!(statuses, [204, 404]);
}

#[tokio::test]
async fn deletion_during_a_message_causes_no_deadlock() {
    let fixture = CleaningFixture::create().await;
    let path = format!("/cleaners/{}/messages", fixture.tenant.cleaner.id);
    let request = json!({ "id": Uuid::new_v4(), "text": "Oi" });
    let message = fixture.tenant.cleaner.api.post(&path, &request);
    let deletion = delete_account(&fixture.tenant.owner, TestOwner::PASSWORD);

    let statuses = run_overlapping(&fixture, "LOCK TABLE notifications", message, deletion).await;

    assert_eq!(statuses, [200, 204]);
}

#[tokio::test]
async fn upload_during_a_deletion_leaves_no_file() {
    let fixture = CleaningFixture::create().await;
    let photo = fixture.build_photo("Kitchen", "after");
    let deletion = delete_account(&fixture.tenant.owner, TestOwner::PASSWORD);
    let upload = fixture.send_photo(&photo);

    let statuses =
        run_overlapping(&fixture, "SELECT FROM houses FOR UPDATE", deletion, upload).await;

    assert_eq!(statuses, [204, 404]);
    assert!(list_stored_files(&fixture.app).await.is_empty());
}

#[tokio::test]
async fn cleanup_removes_a_file_that_an_interrupted_upload_wrote_after_the_deletion() {
    let CleaningFixture { app, tenant, .. } = CleaningFixture::create().await;
    delete_account(&tenant.owner, TestOwner::PASSWORD)
        .await
        .expect_success();
    let location = format!("{}/late.jpg", tenant.owner.id).into();
    app.state
        .photo_store
        .put(&location, "content".into())
        .await
        .unwrap();
    app.clock.advance_time(SignedDuration::from_mins(1));

    delete_expired_data(&app.state).await.unwrap();

    assert!(list_stored_files(&app).await.is_empty());
}
