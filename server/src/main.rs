use std::process::ExitCode;

use virada_server::{
    config::Config, integrations::Integrations, logging::init_logging, run_server,
};

// glibc's allocator keeps the memory of every password hash.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    match start_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn start_server() -> anyhow::Result<()> {
    let config = Config::from_variables(std::env::vars())?;
    let integrations = Integrations::from_config(&config)?;
    run_server(config, integrations).await
}
