use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use futures_util::TryFutureExt;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};
use tokio_util::sync::CancellationToken;

use crate::{
    config::Config, integrations::Integrations, jobs::scheduler::run_scheduler,
    routes::build_router, state::AppState,
};

/// Runs the API and the jobs until SIGINT or SIGTERM.
pub async fn run_server(config: Config, integrations: Integrations) -> anyhow::Result<()> {
    let bind_address = config.bind_address;
    let state = AppState::connect(config, integrations).await?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS ({bind_address})"))?;
    cancel_on_signal(state.shutdown.clone())?;
    tracing::info!(address = %listener.local_addr()?, "server started");
    tokio::try_join!(
        serve_requests(listener, state.clone()).err_into(),
        run_scheduler(state),
    )?;
    tracing::info!("server stopped");
    Ok(())
}

/// Serves the API, without the jobs, until `state.shutdown` is cancelled and open requests end.
pub async fn serve_requests(listener: TcpListener, state: AppState) -> std::io::Result<()> {
    let shutdown = state.shutdown.clone().cancelled_owned();
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown)
        .await
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}
