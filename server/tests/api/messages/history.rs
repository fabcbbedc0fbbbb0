use serde_json::{Value, json};

use super::{build_thread_path, create_participants, remove_cleaner, send_message};
use crate::support::{collect_field, spawn_app};

fn collect_texts(page: &Value) -> Value {
    collect_field(page["items"].as_array().unwrap(), "text")
}

#[tokio::test]
async fn first_page_has_the_thirty_newest_messages() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    for index in 0..=30 {
        send_message(&owner.api, &cleaner, &index.to_string()).await;
    }

    let page = owner
        .api
        .get(&build_thread_path(&cleaner))
        .await
        .expect_success();

    let expected_texts: Value = (1..=30).rev().map(|index| index.to_string()).collect();
    assert_eq!(collect_texts(&page), expected_texts);
}

#[tokio::test]
async fn new_message_does_not_shift_the_next_page() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    for text in ["one", "two", "three", "four"] {
        send_message(&owner.api, &cleaner, text).await;
    }
    let path = format!("{}?limit=2", build_thread_path(&cleaner));
    let first_page = owner.api.get(&path).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    send_message(&cleaner.api, &cleaner, "cinco").await;

    let last_page = owner
        .api
        .get(&format!("{path}&cursor={cursor}"))
        .await
        .expect_success();

    assert_eq!(collect_texts(&last_page), json!(["two", "one"]));
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn page_parameters_are_validated() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;

    for (query, expected_status) in [
        ("limit=200", 200),
        ("limit=201", 422),
        ("limit=0", 422),
        ("cursor=x", 422),
    ] {
        let response = owner
            .api
            .get(&format!("{}?{query}", build_thread_path(&cleaner)))
            .await;

        assert_eq!(response.status, expected_status, "{query}");
    }
}

#[tokio::test]
async fn history_of_a_removed_cleaner_stays_readable() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let message = send_message(&cleaner.api, &cleaner, "Tchau").await;

    remove_cleaner(&owner, &cleaner).await;

    assert_eq!(
        owner.api.list_items(&build_thread_path(&cleaner)).await,
        [message]
    );
}
