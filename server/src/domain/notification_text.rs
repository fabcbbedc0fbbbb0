//! The text of notifications and emails, in the recipient's language.

mod email;

pub use email::{Email, EmailContent, render_email};
