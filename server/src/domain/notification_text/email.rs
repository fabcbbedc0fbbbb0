use askama::Template;

use crate::domain::language::Language;

/// What an email says. Every field is plain text; the HTML layout escapes it.
#[derive(Template)]
#[template(path = "email.html")]
pub struct EmailContent<'a> {
    pub language: Language,
    pub subject: &'a str,
    pub heading: &'a str,
    /// A paragraph keeps its line breaks.
    pub paragraphs: &'a [&'a str],
    /// Shown in large type after the paragraphs.
    pub code: Option<&'a str>,
    pub footer: &'a str,
}

#[derive(Clone, Debug)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

/// Lays `content` out as HTML and as text, for the email address `recipient`.
pub fn render_email(recipient: &str, content: &EmailContent) -> Email {
    let subject_words: Vec<_> = content.subject.split_whitespace().collect();
    Email {
        recipient: recipient.to_owned(),
        // A header is a single line.
        subject: subject_words.join(" "),
        text_body: render_text_body(content),
        html_body: content.to_string(),
    }
}

fn render_text_body(content: &EmailContent) -> String {
    let mut blocks = vec![content.heading];
    blocks.extend(content.paragraphs);
    blocks.extend(content.code);
    format!(
        "{}\n\n-- \nVirada\n{}\n",
        blocks.join("\n\n"),
        content.footer
    )
}
