use std::sync::Arc;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

/// One argon2 hash occupies a core and 19 MB.
const MAX_CONCURRENT_HASHES: usize = 2;

#[derive(Clone)]
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> anyhow::Result<String> {
        let hash = self
            .run_blocking(move || Argon2::default().hash_password(password.as_bytes()))
            .await??;
        Ok(hash.to_string())
    }

    /// Without a `password_hash` it does the same work and returns false, so that the response
    /// time does not reveal whether an account exists.
    pub async fn verify_password(
        &self,
        password: String,
        password_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let Some(password_hash) = password_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let expected = PasswordHash::new(password_hash)?;
        self.run_blocking(move || {
            Argon2::default()
                .verify_password(password.as_bytes(), &expected)
                .is_ok()
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        Ok(handle.await?)
    }
}
