//! Forwards PostgreSQL's row changes to this process's event streams and workers.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard},
    time::Duration,
};

use sqlx::PgPool;
use tokio::sync::broadcast::{self, Receiver, Sender};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::models::row_changes::{RowChange, RowChangeListener};

const OWNER_CHANNEL_CAPACITY: usize = 32;
const GLOBAL_CHANNEL_CAPACITY: usize = 1024;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Debug)]
pub enum ChangeEvent {
    Row(RowChange),
    /// The listener reconnected, so any row may have changed. A lagged receiver means the same.
    Gap,
}

#[derive(Clone)]
pub struct ChangeBroker {
    owner_senders: Arc<Mutex<HashMap<Uuid, Sender<ChangeEvent>>>>,
    global_sender: Sender<ChangeEvent>,
}

impl ChangeBroker {
    /// Listens before it returns, and forwards changes until `shutdown` is cancelled.
    pub async fn start(pool: &PgPool, shutdown: CancellationToken) -> sqlx::Result<Self> {
        let broker = Self {
            owner_senders: Arc::default(),
            global_sender: Sender::new(GLOBAL_CHANNEL_CAPACITY),
        };
        let listener = RowChangeListener::connect(pool).await?;
        tokio::spawn(
            shutdown
                .run_until_cancelled_owned(broker.clone().forward_changes(listener, pool.clone())),
        );
        Ok(broker)
    }

    pub fn subscribe_to_owner(&self, owner_id: Uuid) -> Receiver<ChangeEvent> {
        self.lock_owner_senders()
            .entry(owner_id)
            .or_insert_with(|| broadcast::Sender::new(OWNER_CHANNEL_CAPACITY))
            .subscribe()
    }

    pub fn subscribe_to_all(&self) -> Receiver<ChangeEvent> {
        self.global_sender.subscribe()
    }

    async fn forward_changes(self, mut listener: RowChangeListener, pool: PgPool) {
        loop {
            while let Some(change) = listener.receive_change().await {
                self.publish_change(change);
            }
            listener = reconnect_listener(&pool).await;
            self.publish_gap();
        }
    }

    fn publish_change(&self, change: RowChange) {
        let owner_id = change.owner_id;
        let event = ChangeEvent::Row(change);
        // `send` fails only when a channel has no receiver.
        self.global_sender.send(event.clone()).ok();
        let mut senders = self.lock_owner_senders();
        if senders
            .get(&owner_id)
            .is_some_and(|sender| sender.send(event).is_err())
        {
            senders.remove(&owner_id);
        }
    }

    fn publish_gap(&self) {
        self.global_sender.send(ChangeEvent::Gap).ok();
        self.lock_owner_senders()
            .retain(|_, sender| sender.send(ChangeEvent::Gap).is_ok());
    }

    fn lock_owner_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<ChangeEvent>>> {
        self.owner_senders
            .lock()
            .expect("no holder of owner_senders panics")
    }
}

async fn reconnect_listener(pool: &PgPool) -> RowChangeListener {
    loop {
        match RowChangeListener::connect(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the row change listener"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
