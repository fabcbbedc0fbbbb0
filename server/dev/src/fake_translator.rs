use async_trait::async_trait;
use virada_server::{domain::language::Language, integrations::translator::Translator};

/// Returns the text prefixed by the target language, except for the demo data's own sentences.
pub struct FakeTranslator {
    /// English and Portuguese.
    sentence_pairs: Vec<(String, String)>,
}

impl FakeTranslator {
    pub fn new() -> serde_json::Result<Self> {
        Ok(Self {
            sentence_pairs: serde_json::from_str(include_str!("demo_sentences.json"))?,
        })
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
        let pair = self
            .sentence_pairs
            .iter()
            .find(|(english, portuguese)| text == english || text == portuguese);
        Ok(match (pair, target_language) {
            (Some((english, _)), Language::English) => english.clone(),
            (Some((_, portuguese)), Language::Portuguese) => portuguese.clone(),
            (None, _) => format!("[{}] {text}", target_language.as_tag()),
        })
    }
}
