use uuid::Uuid;

use crate::{
    api_types::messages::CreateMessageRequest,
    domain::{
        enums::{NotificationEvent, TranslationStatus, UserRole},
        notifications::{NotificationBatch, NotificationPayload},
        session::Session,
    },
    error::{AppError, AppResult, OrNotFound},
    models::{
        cleaners::{Cleaner, find_cleaner},
        messages::{Message, NewMessage, find_sent_message, insert_message},
        notifications::insert_notifications,
    },
    services::translations::request_translation,
    state::AppState,
};

/// Translates first, outside any transaction, then stores the message with its notification.
pub async fn send_message(
    state: &AppState,
    sender: &Session,
    cleaner_id: Uuid,
    request: CreateMessageRequest,
) -> AppResult<Message> {
    let cleaner = find_cleaner(&state.pool, sender.owner_id, cleaner_id)
        .await?
        .filter(|cleaner| !cleaner.archived)
        .or_not_found("cleaner")?;
    let (translation_status, translated_text) =
        translate_message(state, sender, &cleaner, &request.text).await;
    let new_message = NewMessage {
        id: request.id,
        cleaner_id,
        text: &request.text,
        translated_text: translated_text.as_deref(),
        translation_status,
        created_at: state.now().into(),
    };

    let mut transaction = state.pool.begin().await?;
    let Some(message) = insert_message(&mut *transaction, sender, new_message).await? else {
        return find_sent_message(&mut *transaction, sender, cleaner_id, request.id)
            .await?
            .ok_or_else(AppError::id_conflict);
    };
    insert_notifications(&mut transaction, &build_notification(&cleaner, &message)).await?;
    transaction.commit().await?;
    Ok(message)
}

async fn translate_message(
    state: &AppState,
    sender: &Session,
    cleaner: &Cleaner,
    text: &str,
) -> (TranslationStatus, Option<String>) {
    let recipient_language = match sender.role() {
        UserRole::Owner => cleaner.language,
        UserRole::Cleaner => cleaner.owner_language,
    };
    if recipient_language == sender.language {
        return (TranslationStatus::NotRequired, None);
    }
    match request_translation(state, text, sender.language, recipient_language).await {
        Some(translated_text) => (TranslationStatus::Translated, Some(translated_text)),
        None => (TranslationStatus::Failed, None),
    }
}

fn build_notification(cleaner: &Cleaner, message: &Message) -> NotificationBatch {
    let text = message.translated_text.as_ref().unwrap_or(&message.text);
    let build_payload = |sender_name: &str| NotificationPayload {
        cleaner_id: Some(cleaner.id),
        actor_name: Some(sender_name.to_owned()),
        text: Some(text.clone()),
        ..NotificationPayload::default()
    };
    let event = NotificationEvent::Message;
    let mut batch = NotificationBatch::new(cleaner.owner_id, message.created_at.into());
    match message.sender_role {
        UserRole::Owner => {
            batch.notify_cleaner(cleaner.id, event, build_payload(&cleaner.owner_name))
        }
        UserRole::Cleaner => batch.notify_owner(event, build_payload(&cleaner.display_name)),
    }
    batch
}
