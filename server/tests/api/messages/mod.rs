mod access;
mod event_stream;
mod events;
mod fake_translator;
mod history;
mod read_state;
mod sending;
mod threads;
mod translated_instructions;
mod translation_job;
mod translator_client;

use serde_json::{Value, json};
use uuid::Uuid;

pub use event_stream::EventStream;
pub use fake_translator::{FakeTranslator, spawn_app_with_fake_translator};

use crate::support::{ApiClient, TestApp, TestCleaner, TestOwner};

/// An English-speaking owner and their Portuguese-speaking cleaner.
async fn create_participants(app: &TestApp) -> (TestOwner, TestCleaner) {
    let owner = app.create_owner().await;
    let cleaner = owner.create_cleaner().await;
    (owner, cleaner)
}

fn build_thread_path(cleaner: &TestCleaner) -> String {
    format!("/cleaners/{}/messages", cleaner.id)
}

fn build_message_request(text: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "text": text })
}

/// Sends `text` in the thread of `cleaner`, and returns the message.
pub async fn send_message(sender: &ApiClient, cleaner: &TestCleaner, text: &str) -> Value {
    sender
        .post(&build_thread_path(cleaner), &build_message_request(text))
        .await
        .expect_success()
}

async fn remove_cleaner(owner: &TestOwner, cleaner: &TestCleaner) {
    owner
        .api
        .delete(&format!("/cleaners/{}", cleaner.id))
        .await
        .expect_success();
}
