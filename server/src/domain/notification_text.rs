//! The text of notifications and emails, in the recipient's language.

mod email;
mod event_text;
mod formatting;
mod payload_renderer;
mod summary_text;

pub use email::{Email, EmailContent, render_email, render_notification_email};
pub use event_text::render_notification;
pub use formatting::truncate_text;
pub use summary_text::render_summary;

#[derive(Debug, PartialEq)]
pub struct NotificationText {
    pub title: String,
    pub body: String,
}
