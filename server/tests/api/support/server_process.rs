use std::{process::Stdio, sync::Arc};

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, AsyncRead, BufReader},
    process::{Child, Command},
    task::JoinSet,
};

use super::{ApiClient, Recorder, TestApp};

/// The production binary, with its scheduler and the system clock. Dropping it kills the process.
pub struct ServerProcess {
    /// A client without a token.
    pub anonymous: ApiClient,
    /// The lines of standard output and standard error.
    log_lines: Arc<Recorder<String>>,
    log_readers: JoinSet<()>,
    child: Child,
}

impl ServerProcess {
    /// Starts a process on the database and photo store of `app`.
    pub async fn start(app: &TestApp, variables: &[(&str, &str)]) -> Self {
        let config = &app.state.config;
        let mut child = Command::new(env!("CARGO_BIN_EXE_virada-server"))
            .env_clear()
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("DATABASE_URL", &config.database_url)
            .env("PUBLIC_URL", config.public_url.as_str())
            .env("PHOTO_STORE_URL", config.photo_store_url.as_str())
            .envs(variables.iter().copied())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let log_lines = Arc::new(Recorder::default());
        let mut log_readers = JoinSet::new();
        log_readers.spawn(record_lines(
            child.stdout.take().unwrap(),
            log_lines.clone(),
        ));
        log_readers.spawn(record_lines(
            child.stderr.take().unwrap(),
            log_lines.clone(),
        ));

        let lines = log_lines
            .wait_until(|lines| find_origin(lines).is_some())
            .await;
        Self {
            anonymous: ApiClient::new(&find_origin(&lines).unwrap()),
            log_lines,
            log_readers,
            child,
        }
    }

    /// A client of this process with the token of `api`.
    pub fn build_client(&self, api: &ApiClient) -> ApiClient {
        self.anonymous.with_token(api.token.as_ref().unwrap())
    }

    /// Sends SIGTERM, which lets running jobs finish, and returns the whole log.
    pub async fn stop(mut self) -> String {
        let command = format!("kill {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &command])
            .status()
            .await
            .unwrap();
        assert!(self.child.wait().await.unwrap().success());
        self.log_readers.join_all().await;
        self.log_lines.list_items().join("\n")
    }
}

async fn record_lines(output: impl AsyncRead + Unpin, recorder: Arc<Recorder<String>>) {
    let mut lines = BufReader::new(output).lines();
    while let Some(line) = lines.next_line().await.unwrap() {
        // The test harness shows this output when the test fails.
        println!("{line}");
        recorder.record_item(line);
    }
}

fn find_origin(log_lines: &[String]) -> Option<String> {
    log_lines.iter().find_map(|line| {
        let event: Value = serde_json::from_str(line).ok()?;
        Some(format!("http://{}", event["fields"]["address"].as_str()?))
    })
}
