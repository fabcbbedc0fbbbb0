use jiff::SignedDuration;
use virada_server::jobs::cleanup::delete_expired_data;

use super::{fail_sign_ins, request_reset};
use crate::support::{spawn_app, stored_data::dump_tables};

#[tokio::test]
async fn cleanup_deletes_expired_counters_and_codes() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    let expected_tables = dump_tables(&app).await;
    fail_sign_ins(&app, &owner.email, 1).await;
    request_reset(&app, &owner.email).await.expect_success();
    app.clock.advance_time(SignedDuration::from_hours(1));

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(dump_tables(&app).await, expected_tables);
}

#[tokio::test]
async fn cleanup_keeps_unexpired_counters_and_codes() {
    let app = spawn_app().await;
    let owner = app.create_owner().await;
    fail_sign_ins(&app, &owner.email, 1).await;
    request_reset(&app, &owner.email).await.expect_success();
    let expected_tables = dump_tables(&app).await;
    app.clock.advance_time(SignedDuration::from_mins(14));

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(dump_tables(&app).await, expected_tables);
}
