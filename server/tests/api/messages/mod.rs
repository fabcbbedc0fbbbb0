mod fake_translator;
mod translation_job;

pub use fake_translator::{FakeTranslator, spawn_app_with_fake_translator};
