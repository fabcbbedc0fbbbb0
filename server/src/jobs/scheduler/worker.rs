use std::time::Duration;

use futures_util::future::BoxFuture;
use tokio::{
    sync::{broadcast, watch},
    time::sleep,
};
use tokio_util::task::AbortOnDropHandle;

use crate::{services::change_broker::ChangeEvent, state::AppState};

/// How long a run may continue after shutdown begins, to record what it has already sent.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(3);

/// Repeats one job. Its runs never overlap: a tick or change during a run causes one more run.
pub struct Worker {
    pub job_name: &'static str,
    /// A change to this table runs the job without waiting for the next tick.
    pub watched_table: Option<&'static str>,
    pub run_job: fn(&AppState) -> BoxFuture<'_, anyhow::Result<()>>,
}

impl Worker {
    pub async fn run_until_shutdown(&self, state: &AppState, mut ticks: watch::Receiver<()>) {
        while !state.shutdown.is_cancelled() {
            let changes = state.change_broker.subscribe_to_all();
            if let Err(error) = self.run_once(state).await {
                tracing::error!(job_name = self.job_name, "job failed: {error:#}");
            }
            tokio::select! {
                Ok(()) = ticks.changed() => {}
                () = self.wait_for_change(changes), if self.watched_table.is_some() => {}
                () = state.shutdown.cancelled() => {}
            }
        }
    }

    /// The job runs in its own task, so that a panic ends only this run.
    async fn run_once(&self, state: &AppState) -> anyhow::Result<()> {
        let (run_job, job_state) = (self.run_job, state.clone());
        let task = AbortOnDropHandle::new(tokio::spawn(async move { run_job(&job_state).await }));
        let shutdown_timeout = async {
            state.shutdown.cancelled().await;
            sleep(SHUTDOWN_TIMEOUT).await;
        };
        tokio::select! {
            result = task => result?,
            () = shutdown_timeout => Ok(()),
        }
    }

    /// Also returns after a gap or a lag, which may have hidden a change.
    async fn wait_for_change(&self, mut changes: broadcast::Receiver<ChangeEvent>) {
        while let Ok(ChangeEvent::Row(change)) = changes.recv().await {
            if self.watched_table == Some(change.table.as_str()) {
                return;
            }
        }
    }
}
