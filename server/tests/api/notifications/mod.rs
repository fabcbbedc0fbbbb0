mod email_layout;
mod fake_mailer;

#[allow(unused_imports)]
pub use fake_mailer::FakeMailer;
