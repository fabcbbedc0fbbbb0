//! Virada's HTTP API and background jobs. `docs/architecture.md` describes the modules.

pub mod api_types;
pub mod config;
pub mod domain;
pub mod error;
pub mod extractors;
pub mod integrations;
pub mod jobs;
pub mod logging;
pub mod models;
pub mod routes;
mod server;
pub mod services;
pub mod state;

pub use server::{run_server, serve_requests};

rust_i18n::i18n!("locales", fallback = "en");
