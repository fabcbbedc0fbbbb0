use sqlx::{PgPool, postgres::PgListener};
use uuid::Uuid;

/// A committed write, as the `publish_row_change` trigger reports it.
#[derive(Clone, Debug)]
pub struct RowChange {
    pub table: String,
    pub owner_id: Uuid,
    pub cleaner_id: Option<Uuid>,
}

pub struct RowChangeListener(PgListener);

impl RowChangeListener {
    pub async fn connect(pool: &PgPool) -> sqlx::Result<Self> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.eager_reconnect(false);
        listener.listen("row_changes").await?;
        Ok(Self(listener))
    }

    /// Returns `None` once the connection is lost.
    pub async fn receive_change(&mut self) -> Option<RowChange> {
        let notification = self.0.try_recv().await.ok()??;
        let mut fields = notification.payload().split(' ');
        Some(RowChange {
            table: fields.next()?.to_owned(),
            owner_id: fields.next()?.parse().ok()?,
            cleaner_id: fields.next().and_then(|field| field.parse().ok()),
        })
    }
}
