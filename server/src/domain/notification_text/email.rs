use askama::Template;
use rust_i18n::t;

use super::{NotificationText, truncate_text};
use crate::domain::{language::Language, notifications::NotificationPayload};

const MAX_SUBJECT_DETAIL_LENGTH: usize = 80;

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

/// The subject adds the house's name, or else the start of the user's text, to the title.
pub fn render_notification_email(
    recipient: &str,
    text: &NotificationText,
    payload: &NotificationPayload,
    language: Language,
) -> Email {
    let subject = match payload.house_name.as_ref().or(payload.text.as_ref()) {
        Some(detail) => {
            let detail = truncate_text(detail, MAX_SUBJECT_DETAIL_LENGTH);
            format!("{}: {detail}", text.title)
        }
        None => text.title.clone(),
    };
    let locale = language.as_tag();
    let next_step = t!("notifications.email.next_step", locale = locale);
    let content = EmailContent {
        language,
        subject: &subject,
        heading: &text.title,
        paragraphs: &[&text.body, &next_step],
        code: None,
        footer: &t!("notifications.email.footer", locale = locale),
    };
    render_email(recipient, &content)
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
