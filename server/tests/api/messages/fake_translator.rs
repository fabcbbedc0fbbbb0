use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use anyhow::ensure;
use async_trait::async_trait;
use virada_server::{domain::language::Language, integrations::translator::Translator};

use crate::support::{TestApp, spawn_app_with};

/// Returns the text prefixed by the target language: `[pt-BR] text`.
#[derive(Default)]
pub struct FakeTranslator {
    requested_texts: Mutex<Vec<String>>,
    is_failing: AtomicBool,
}

impl FakeTranslator {
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }

    pub fn list_requested_texts(&self) -> Vec<String> {
        self.requested_texts.lock().unwrap().clone()
    }

    /// Starts a server that uses this translator.
    pub async fn spawn_app(self: &Arc<Self>) -> TestApp {
        spawn_app_with(&[], |integrations| {
            integrations.translator = Some(self.clone())
        })
        .await
    }
}

#[async_trait]
impl Translator for FakeTranslator {
    async fn translate_text(
        &self,
        text: &str,
        _source_language: Language,
        target_language: Language,
    ) -> anyhow::Result<String> {
        self.requested_texts.lock().unwrap().push(text.to_owned());
        ensure!(
            !self.is_failing.load(Ordering::Relaxed),
            "is_failing is set"
        );
        Ok(format!("[{}] {text}", target_language.as_tag()))
    }
}

pub async fn spawn_app_with_fake_translator() -> TestApp {
    Arc::new(FakeTranslator::default()).spawn_app().await
}
