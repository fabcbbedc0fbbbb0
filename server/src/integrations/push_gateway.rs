use std::sync::Arc;

use crate::config::Config;

pub trait PushGateway: Send + Sync {}

pub fn create_push_gateway(_config: &Config) -> anyhow::Result<Option<Arc<dyn PushGateway>>> {
    Ok(None)
}
