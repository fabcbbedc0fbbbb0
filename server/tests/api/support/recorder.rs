use std::time::Duration;

use tokio::{sync::watch, time::timeout};

const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

/// What a fake has received or a process has logged, in order.
pub struct Recorder<T>(watch::Sender<Vec<T>>);

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self(watch::Sender::default())
    }
}

impl<T: Clone> Recorder<T> {
    pub fn record_item(&self, item: T) {
        self.0.send_modify(|items| items.push(item));
    }

    pub fn list_items(&self) -> Vec<T> {
        self.0.borrow().clone()
    }

    /// Waits until there are at least `item_count` items, and returns them all.
    pub async fn wait_for_items(&self, item_count: usize) -> Vec<T> {
        self.wait_until(|items| items.len() >= item_count).await
    }

    pub async fn wait_until(&self, is_complete: impl Fn(&[T]) -> bool) -> Vec<T> {
        let mut receiver = self.0.subscribe();
        let items = receiver.wait_for(|items| is_complete(items));
        let items = timeout(WAIT_TIMEOUT, items).await;
        items
            .expect("items arrive within WAIT_TIMEOUT")
            .unwrap()
            .clone()
    }
}
