use serde_json::json;

use super::{build_message_request, build_thread_path, create_participants, send_message};
use crate::support::spawn_app;

#[tokio::test]
async fn thread_returns_404_to_everyone_but_its_participants() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let second_cleaner = owner.create_cleaner().await;
    let (other_owner, other_cleaner) = create_participants(&app).await;
    let message = send_message(&cleaner.api, &cleaner, "Bom dia").await;
    let path = build_thread_path(&cleaner);

    for caller in [&second_cleaner.api, &other_owner.api, &other_cleaner.api] {
        let responses = [
            caller.get(&path).await,
            caller.post(&path, &build_message_request("Hello")).await,
            caller.post(&format!("{path}/read"), &json!({})).await,
        ];
        assert_eq!(responses.map(|response| response.status), [404; 3]);
    }

    assert_eq!(owner.api.list_items(&path).await, [message]);
}

#[tokio::test]
async fn id_of_another_sender_or_thread_returns_409() {
    let app = spawn_app().await;
    let (owner, cleaner) = create_participants(&app).await;
    let second_cleaner = owner.create_cleaner().await;
    let (other_owner, other_cleaner) = create_participants(&app).await;
    let message = send_message(&owner.api, &cleaner, "Hello").await;
    let request = json!({ "id": message["id"], "text": "Another text" });

    for (sender, thread_cleaner) in [
        (&cleaner.api, &cleaner),
        (&owner.api, &second_cleaner),
        (&other_owner.api, &other_cleaner),
    ] {
        let response = sender
            .post(&build_thread_path(thread_cleaner), &request)
            .await;

        response.assert_error(409, "id_conflict");
    }
}
