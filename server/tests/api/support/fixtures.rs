//! Records created through the API, for the arrange step of a test.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, TestApp};

/// "Olivia Hart": English, USD.
#[derive(Clone)]
pub struct TestOwner {
    pub id: Uuid,
    pub email: String,
    pub api: ApiClient,
}

/// "Ana Souza": Portuguese, signed in with her link.
pub struct TestCleaner {
    pub id: Uuid,
    pub link_token: String,
    pub api: ApiClient,
}

pub struct TestHouse {
    pub id: Uuid,
    /// The body that created the house, with the ids of its areas and items.
    pub request: Value,
}

/// An owner with one house and its default cleaner.
pub struct Tenant {
    pub owner: TestOwner,
    pub cleaner: TestCleaner,
    pub house: TestHouse,
}

pub fn get_id(record: &Value) -> Uuid {
    record["id"]
        .as_str()
        .expect("record has an id")
        .parse()
        .unwrap()
}

pub fn build_house_request(default_cleaner_id: Option<Uuid>) -> Value {
    let build_item = |text: &str| json!({ "id": Uuid::new_v4(), "text": text });
    json!({
        "id": Uuid::new_v4(),
        "name": "Harbor Cottage",
        "timezone": "America/New_York",
        "defaultCheckout": "11:00",
        "defaultCheckin": "16:00",
        "feeCents": 5000,
        "defaultCleanerId": default_cleaner_id,
        "areas": [
            {
                "id": Uuid::new_v4(),
                "name": "Kitchen",
                "items": [build_item("Descale the kettle"), build_item("Oil the cutting board")],
            },
            { "id": Uuid::new_v4(), "name": "Bedroom", "items": [build_item("Fold the quilt")] },
        ],
    })
}

impl TestApp {
    pub async fn create_owner(&self) -> TestOwner {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        let request = json!({
            "email": email,
            "password": TestOwner::PASSWORD,
            "displayName": "Olivia Hart",
            "language": "en",
            "currency": "USD",
        });
        let session = self
            .anonymous
            .post("/owners", &request)
            .await
            .expect_success();
        TestOwner {
            id: get_id(&session["owner"]),
            email,
            api: self
                .anonymous
                .with_token(session["token"].as_str().unwrap()),
        }
    }

    pub async fn create_tenant(&self) -> Tenant {
        let owner = self.create_owner().await;
        let cleaner = owner.create_cleaner().await;
        let house = owner
            .create_house(build_house_request(Some(cleaner.id)))
            .await;
        Tenant {
            owner,
            cleaner,
            house,
        }
    }
}

impl TestOwner {
    pub const PASSWORD: &str = "correct horse battery";

    pub async fn create_cleaner(&self) -> TestCleaner {
        let id = Uuid::new_v4();
        let request = json!({ "id": id, "displayName": "Ana Souza", "language": "pt-BR" });
        self.api.post("/cleaners", &request).await.expect_success();
        self.sign_in_cleaner(id).await
    }

    /// Creates a new link for the cleaner and opens it.
    pub async fn sign_in_cleaner(&self, id: Uuid) -> TestCleaner {
        let link = self
            .api
            .post(&format!("/cleaners/{id}/link"), &json!({}))
            .await
            .expect_success();
        let (_, link_token) = link["url"].as_str().unwrap().split_once('#').unwrap();
        let session = self
            .api
            .post("/cleaner-sessions", &json!({ "linkToken": link_token }))
            .await
            .expect_success();
        TestCleaner {
            id,
            link_token: link_token.to_owned(),
            api: self.api.with_token(session["token"].as_str().unwrap()),
        }
    }

    pub async fn create_house(&self, request: Value) -> TestHouse {
        let house = self.api.post("/houses", &request).await.expect_success();
        TestHouse {
            id: get_id(&house),
            request,
        }
    }
}

impl Tenant {
    /// Adds a manual cleaning on the house-local `date`, at 11:00, for the default cleaner.
    pub async fn create_cleaning(&self, date: &str) -> Uuid {
        let path = format!("/houses/{}/cleanings", self.house.id);
        let request = json!({ "id": Uuid::new_v4(), "date": date });
        get_id(&self.owner.api.post(&path, &request).await.expect_success())
    }

    pub async fn cancel_cleaning(&self, cleaning_id: Uuid) {
        let path = format!("/cleanings/{cleaning_id}/cancel");
        self.owner
            .api
            .post(&path, &json!({}))
            .await
            .expect_success();
    }
}
