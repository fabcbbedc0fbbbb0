use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;

/// Maps a text of the response to its translation into the caller's language. A text is absent
/// when it needs no translation or has none yet.
#[derive(Debug, Default, Serialize, ToSchema)]
pub struct TranslationMap(BTreeMap<String, String>);

impl TranslationMap {
    pub fn get_translation(&self, source_text: &str) -> Option<&str> {
        self.0.get(source_text).map(String::as_str)
    }

    /// Ignores a `translated_text` that equals `source_text`, such as a brand name.
    pub fn add_translation(&mut self, source_text: &str, translated_text: String) {
        if translated_text != source_text {
            self.0.insert(source_text.to_owned(), translated_text);
        }
    }
}
