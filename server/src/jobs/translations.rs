use futures_util::future::join_all;

use crate::{
    models::translations::{
        CompletedTranslation, PendingTranslation, claim_pending_translations,
        update_translated_texts,
    },
    services::translations::request_translation,
    state::AppState,
};

/// The texts of a batch are translated concurrently.
const BATCH_SIZE: i64 = 8;

/// Translates the texts that `load_translations` queued. A failed one is retried with backoff.
pub async fn translate_pending_texts(state: &AppState) -> anyhow::Result<()> {
    if state.integrations.translator.is_none() {
        return Ok(());
    }
    loop {
        let batch = claim_pending_translations(&state.pool, state.now().into(), BATCH_SIZE).await?;
        if batch.is_empty() {
            return Ok(());
        }
        let requests = batch
            .into_iter()
            .map(|pending| complete_translation(state, pending));
        let completed = join_all(requests).await.into_iter().flatten().collect();
        update_translated_texts(&state.pool, completed).await?;
    }
}

async fn complete_translation(
    state: &AppState,
    pending: PendingTranslation,
) -> Option<CompletedTranslation> {
    let translated_text = request_translation(
        state,
        &pending.source_text,
        pending.source_language,
        pending.target_language,
    )
    .await?;
    Some(CompletedTranslation {
        id: pending.id,
        translated_text,
    })
}
