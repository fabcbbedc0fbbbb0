use tracing_subscriber::EnvFilter;

/// Writes one JSON object per event to standard output. `RUST_LOG` replaces the default filter.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,virada=info".into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}
