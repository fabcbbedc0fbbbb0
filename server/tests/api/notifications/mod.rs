mod delivery_app;
mod email_delivery;
mod email_layout;
mod evening_reminders;
mod fake_mailer;
mod fake_push_gateway;
mod gorush_client;
mod listing;
mod mock_smtp_server;
mod push_delivery;
mod push_retries;
mod push_summaries;
mod push_tokens;
mod scheduler;
mod smtp_client;
mod text;

pub use fake_mailer::FakeMailer;
