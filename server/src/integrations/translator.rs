use std::sync::Arc;

use crate::config::Config;

pub trait Translator: Send + Sync {}

pub fn create_translator(_config: &Config) -> anyhow::Result<Option<Arc<dyn Translator>>> {
    Ok(None)
}
