//! The output of a process of the production binary.

use serde_json::json;
use sqlx::AssertSqlSafe;

use crate::support::{PopulatedTenant, ServerProcess, TestApp, TestOwner, merge_fields, spawn_app};

const OTHER_PASSWORD: &str = "another secret password";

struct LogFixture {
    process: ServerProcess,
    populated: PopulatedTenant,
    app: TestApp,
}

impl LogFixture {
    /// Creates the tenant through the process, which logs more than it does by default.
    async fn create() -> Self {
        let mut app = spawn_app().await;
        let process = ServerProcess::start(&app, &[("RUST_LOG", "debug")]).await;
        app.anonymous = process.anonymous.clone();
        let populated = PopulatedTenant::create(&app).await;
        Self {
            process,
            populated,
            app,
        }
    }

    /// `expected_text` shows that the requests of the test were logged.
    async fn assert_log_has_no_secret(self, expected_text: &str) {
        let log = self.process.stop().await;
        let tenant = &self.populated.tenant;
        let (feed_address, feed_query) = self
            .populated
            .connection
            .server
            .url
            .split_once('?')
            .unwrap();
        let secrets = [
            TestOwner::PASSWORD,
            OTHER_PASSWORD,
            "$argon2",
            tenant.owner.api.token.as_ref().unwrap(),
            tenant.cleaner.api.token.as_ref().unwrap(),
            &tenant.cleaner.link_token,
            feed_address,
            feed_query,
            // The entry notes and the push token.
            &self.populated.private_text,
        ];
        assert!(log.contains(expected_text), "log lacks {expected_text}");
        for secret in secrets {
            assert!(!log.contains(secret), "log contains {secret}");
        }
    }
}

#[tokio::test]
async fn accepted_requests_and_a_failed_fetch_log_no_secret() {
    let fixture = LogFixture::create().await;

    fixture.populated.connection.sync_now().await;

    fixture
        .assert_log_has_no_secret("calendar fetch failed")
        .await;
}

#[tokio::test]
async fn rejected_requests_log_no_secret() {
    let fixture = LogFixture::create().await;
    let PopulatedTenant {
        tenant,
        connection,
        private_text,
        ..
    } = &fixture.populated;
    let (api, link_token) = (&tenant.owner.api, &tenant.cleaner.link_token);
    let credentials = json!({ "email": tenant.owner.email, "password": OTHER_PASSWORD });
    let entry_notes = json!({ "entryNotes": private_text.repeat(200) });
    let house = merge_fields(tenant.house.request.clone(), entry_notes);

    let responses = [
        api.post("/owner-sessions", &credentials).await,
        api.post("/owner-sessions", &json!(OTHER_PASSWORD)).await,
        api.post("/houses", &house).await,
        connection
            .replace_url(&format!("x{}", connection.server.url))
            .await,
        api.get(&format!("/houses/{link_token}")).await,
        api.get(&format!("/unknown?token={link_token}")).await,
    ];

    assert_eq!(
        responses.map(|response| response.status),
        [401, 422, 422, 422, 404, 404]
    );
    fixture.assert_log_has_no_secret(r#""status":422"#).await;
}

#[tokio::test]
async fn database_errors_log_no_secret() {
    let fixture = LogFixture::create().await;
    let PopulatedTenant {
        tenant, connection, ..
    } = &fixture.populated;
    let api = &tenant.owner.api;
    // PostgreSQL reports a violated constraint together with the whole row.
    for table_name in ["owners", "houses", "calendar_connections"] {
        let statement = format!("ALTER TABLE {table_name} ADD CHECK (false) NOT VALID");
        sqlx::query(AssertSqlSafe(statement))
            .execute(&fixture.app.state.pool)
            .await
            .unwrap();
    }
    let passwords =
        json!({ "currentPassword": TestOwner::PASSWORD, "newPassword": OTHER_PASSWORD });
    let house = merge_fields(tenant.house.request.clone(), json!({ "feeCents": 1 }));

    let responses = [
        api.put("/owner/password", &passwords).await,
        api.put(&format!("/houses/{}", tenant.house.id), &house)
            .await,
        connection
            .replace_url(&format!("{}2", connection.server.url))
            .await,
    ];

    assert_eq!(responses.map(|response| response.status), [503; 3]);
    fixture
        .assert_log_has_no_secret("violates check constraint")
        .await;
}
