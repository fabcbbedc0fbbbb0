use serde_json::json;

use super::{create_participants, remove_cleaner, send_message};
use crate::support::{collect_field, spawn_app};

#[tokio::test]
async fn thread_has_the_last_message_and_the_unread_count() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&cleaner.api, &cleaner, "Bom dia").await;
    send_message(&cleaner.api, &cleaner, "Cheguei").await;
    let last_message = send_message(&owner.api, &cleaner, "Thank you").await;

    let threads = owner.api.list_items("/threads").await;

    let expected = json!({
        "cleanerId": cleaner.id,
        "cleanerName": "Ana Souza",
        "archived": false,
        "lastMessage": last_message,
        "unreadCount": 2,
    });
    assert_eq!(threads, [expected]);
}

#[tokio::test]
async fn most_recently_active_thread_is_first() {
    let app = spawn_app().await;
    let (owner, inactive_cleaner) = create_participants(&app).await;
    let earlier_cleaner = owner.create_cleaner().await;
    let later_cleaner = owner.create_cleaner().await;
    send_message(&owner.api, &earlier_cleaner, "Hello").await;
    send_message(&owner.api, &later_cleaner, "Hello").await;

    let threads = owner.api.list_items("/threads").await;

    assert_eq!(
        collect_field(&threads, "cleanerId"),
        json!([later_cleaner.id, earlier_cleaner.id, inactive_cleaner.id])
    );
}

#[tokio::test]
async fn cleaner_lists_only_her_own_thread() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&owner.api, &owner.create_cleaner().await, "Hello").await;

    let threads = cleaner.api.list_items("/threads").await;

    assert_eq!(collect_field(&threads, "cleanerId"), json!([cleaner.id]));
    assert!(threads[0]["lastMessage"].is_null());
}

#[tokio::test]
async fn removed_cleaner_is_listed_only_with_messages() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    send_message(&owner.api, &cleaner, "Hello").await;
    remove_cleaner(&owner, &cleaner).await;
    remove_cleaner(&owner, &owner.create_cleaner().await).await;

    let threads = owner.api.list_items("/threads").await;

    assert_eq!(collect_field(&threads, "cleanerId"), json!([cleaner.id]));
    assert_eq!(threads[0]["archived"], true);
}
