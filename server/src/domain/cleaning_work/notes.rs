use crate::domain::language::Language;

/// What one cleaner wrote about one cleaning.
pub struct CleanerNotes {
    pub cleaner_name: String,
    pub text: String,
    pub language: Language,
}

/// Returns one text and the language to translate it from. A reassigned cleaning may have notes
/// from several cleaners, and each then starts with its author's name.
pub fn merge_notes(notes: &[CleanerNotes], reader_language: Language) -> (String, Language) {
    let text = match notes {
        [only_entry] => only_entry.text.clone(),
        _ => notes
            .iter()
            .map(|entry| format!("{}: {}", entry.cleaner_name, entry.text))
            .collect::<Vec<_>>()
            .join("\n\n"),
    };
    let foreign_language = notes
        .iter()
        .map(|entry| entry.language)
        .find(|language| *language != reader_language);
    (text, foreign_language.unwrap_or(reader_language))
}
