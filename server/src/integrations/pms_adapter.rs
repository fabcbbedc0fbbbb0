pub trait PmsAdapter: Send + Sync {}
