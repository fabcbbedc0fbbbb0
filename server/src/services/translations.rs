use std::collections::BTreeMap;

use uuid::Uuid;

use crate::{
    domain::{
        house_defaults::translate_default_text, language::Language, translations::TranslationMap,
    },
    error::AppResult,
    models::translations::{insert_pending_translations, list_translations},
    state::AppState,
};

/// Returns the known translations of `texts`, each paired with its author's language, and queues
/// the missing ones for `jobs::translations`. It never waits for the translator.
///
/// It uses the pool, so call it outside a transaction. Never pass it entry notes.
pub async fn load_translations(
    state: &AppState,
    owner_id: Uuid,
    reader_language: Language,
    texts: &[(&str, Language)],
) -> AppResult<TranslationMap> {
    let mut translations = TranslationMap::default();
    let mut missing_texts = BTreeMap::new();
    for &(text, author_language) in texts {
        // A default may not be in `author_language`, since its author can change that setting.
        if let Some(translated_text) = translate_default_text(text, reader_language) {
            translations.add_translation(text, translated_text);
        } else if author_language != reader_language && !text.is_empty() {
            missing_texts.insert(text, author_language);
        }
    }
    if missing_texts.is_empty() {
        return Ok(translations);
    }

    let source_texts: Vec<_> = missing_texts.keys().copied().collect();
    for row in list_translations(&state.pool, owner_id, reader_language, &source_texts).await? {
        missing_texts.remove(row.source_text.as_str());
        if let Some(translated_text) = row.translated_text {
            translations.add_translation(&row.source_text, translated_text);
        }
    }
    if !missing_texts.is_empty() && state.integrations.translator.is_some() {
        let now = state.now().into();
        insert_pending_translations(&state.pool, owner_id, reader_language, missing_texts, now)
            .await?;
    }
    Ok(translations)
}

/// Calls the translator. Returns `None` when it is not configured or fails.
pub async fn request_translation(
    state: &AppState,
    text: &str,
    source_language: Language,
    target_language: Language,
) -> Option<String> {
    let translator = state.integrations.translator.as_ref()?;
    translator
        .translate_text(text, source_language, target_language)
        .await
        .inspect_err(|error| tracing::warn!(error = format!("{error:#}"), "translation failed"))
        .ok()
}
