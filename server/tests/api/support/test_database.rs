use sqlx::{Postgres, migrate::MigrateDatabase};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/virada";

/// An empty database with a random name on the server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
        url.set_path(&format!("virada_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("PostgreSQL is reachable at DATABASE_URL");
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be blocked on from inside itself.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                runtime
                    .block_on(Postgres::force_drop_database(&self.url))
                    .unwrap();
            });
        });
    }
}
