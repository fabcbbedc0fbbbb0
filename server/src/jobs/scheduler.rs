//! Runs every job at start-up and once a minute. PostgreSQL decides what is due, so a restart skips
//! nothing and several processes can run the scheduler.

mod worker;

use futures_util::future::join_all;
use tokio::sync::watch;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::{
    calendar_sync::sync_due_houses, cleanup::delete_expired_data, delivery::send_due_deliveries,
    evening_reminders::create_evening_reminders, risk_alerts::raise_risk_alerts,
    todo_carry_over::carry_over_todos, translations::translate_pending_texts,
};
use crate::{domain::enums::DeliveryChannel, state::AppState};
use worker::Worker;

const EVERY_MINUTE: &str = "0 * * * * *";

/// Each job has its own worker, so a stalled external service delays only the job that calls it.
const WORKERS: &[Worker] = &[
    Worker {
        job_name: "push_delivery",
        watched_table: Some("notifications"),
        run_job: |state| Box::pin(send_due_deliveries(state, DeliveryChannel::Push)),
    },
    Worker {
        job_name: "email_delivery",
        watched_table: Some("notification_deliveries"),
        run_job: |state| Box::pin(send_due_deliveries(state, DeliveryChannel::Email)),
    },
    Worker {
        job_name: "evening_reminders",
        watched_table: None,
        run_job: |state| Box::pin(create_evening_reminders(state)),
    },
    Worker {
        job_name: "translations",
        watched_table: Some("translations"),
        run_job: |state| Box::pin(translate_pending_texts(state)),
    },
    Worker {
        job_name: "calendar_sync",
        watched_table: None,
        run_job: |state| Box::pin(sync_due_houses(state)),
    },
    Worker {
        job_name: "risk_alerts",
        watched_table: None,
        run_job: |state| Box::pin(raise_risk_alerts(state)),
    },
    Worker {
        job_name: "cleanup",
        watched_table: None,
        run_job: |state| Box::pin(delete_expired_data(state)),
    },
    Worker {
        job_name: "todo_carry_over",
        watched_table: None,
        run_job: |state| Box::pin(carry_over_todos(state)),
    },
];

/// Runs the jobs until `state.shutdown` is cancelled.
pub async fn run_scheduler(state: AppState) -> anyhow::Result<()> {
    let (tick_sender, ticks) = watch::channel(());
    let tick_job = Job::new(EVERY_MINUTE, move |_, _| tick_sender.send_replace(()))?;
    let mut cron_scheduler = JobScheduler::new().await?;
    cron_scheduler.add(tick_job).await?;
    cron_scheduler.start().await?;

    let workers = WORKERS
        .iter()
        .map(|worker| worker.run_until_shutdown(&state, ticks.clone()));
    join_all(workers).await;
    Ok(cron_scheduler.shutdown().await?)
}
