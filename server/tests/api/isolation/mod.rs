//! Keeps tenants apart. `coverage` fails until each operation and each id of `openapi.json` is in
//! `sample-requests.json`, and the other modules send every sample as each kind of caller.

mod authentication;
mod coverage;
mod foreign_ids;
mod own_ids;
mod samples;

use crate::support::{PopulatedTenant, TestApp, spawn_app};
use samples::SampleResponse;
use virada_server::domain::enums::UserRole;

const ROLES: [UserRole; 2] = [UserRole::Owner, UserRole::Cleaner];

/// Who calls, relative to the house and cleaner under protection.
#[derive(Clone, Copy)]
enum Caller {
    OtherOwner,
    CleanerOfOtherOwner,
    /// Works for the same owner, at another house.
    UnassignedCleaner,
}

impl Caller {
    fn get_role(self) -> UserRole {
        match self {
            Self::OtherOwner => UserRole::Owner,
            Self::CleanerOfOtherOwner | Self::UnassignedCleaner => UserRole::Cleaner,
        }
    }
}

struct IsolationFixture {
    app: TestApp,
    protected: PopulatedTenant,
}

impl IsolationFixture {
    async fn create() -> Self {
        let app = spawn_app().await;
        let protected = PopulatedTenant::create(&app).await;
        Self { app, protected }
    }

    async fn create_caller_tenant(&self, caller: Caller) -> PopulatedTenant {
        let owner = match caller {
            Caller::OtherOwner | Caller::CleanerOfOtherOwner => self.app.create_owner().await,
            Caller::UnassignedCleaner => self.protected.tenant.owner.clone(),
        };
        PopulatedTenant::create_for_owner(owner).await
    }

    #[track_caller]
    fn assert_nothing_revealed(&self, response: &SampleResponse) {
        let ids = self.protected.record_ids.values().map(ToString::to_string);
        for value in ids.chain([self.protected.private_text.clone()]) {
            assert!(!response.body.contains(&value), "{value} is in {response}");
        }
    }
}
