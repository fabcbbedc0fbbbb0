use super::{IsolationFixture, ROLES, samples::load_samples};
use crate::support::ApiClient;

async fn assert_every_sample_returns_401(fixture: &IsolationFixture, api: &ApiClient) {
    for sample in load_samples() {
        let mut request = sample.build_request(&fixture.protected, sample.roles[0]);
        request.api = api.clone();

        let response = request.send().await;

        assert_eq!(response.status, 401, "{response}");
    }
}

#[tokio::test]
async fn missing_token_returns_401() {
    let fixture = IsolationFixture::create().await;

    assert_every_sample_returns_401(&fixture, &fixture.app.anonymous).await;
}

#[tokio::test]
async fn revoked_token_returns_401() {
    let fixture = IsolationFixture::create().await;
    let api = &fixture.protected.tenant.owner.api;

    api.delete("/session").await.expect_success();

    assert_every_sample_returns_401(&fixture, api).await;
}

#[tokio::test]
async fn role_that_a_sample_does_not_list_returns_403() {
    let fixture = IsolationFixture::create().await;

    for sample in load_samples() {
        for role in ROLES
            .into_iter()
            .filter(|role| !sample.roles.contains(role))
        {
            let response = sample.build_request(&fixture.protected, role).send().await;

            assert_eq!(response.status, 403, "{response}");
        }
    }
}
