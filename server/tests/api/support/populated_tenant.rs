use std::collections::BTreeMap;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    ApiClient, START_TIME, Tenant, TestApp, TestOwner, build_house_request, get_id, merge_fields,
};
use crate::{
    calendars::{
        TestConnection,
        feeds::{FeedServer, build_reservation},
    },
    cleaning_work::{finish_cleaning, upload_photo},
};

/// A house and its cleaner, with a record of every kind.
pub struct PopulatedTenant {
    pub tenant: Tenant,
    pub record_ids: BTreeMap<&'static str, Uuid>,
    /// The house's name and entry notes, and the text of its records. No other tenant has it.
    pub private_text: String,
    pub connection: TestConnection,
}

impl PopulatedTenant {
    pub async fn create(app: &TestApp) -> Self {
        Self::create_for_owner(app.create_owner().await).await
    }

    pub async fn create_for_owner(owner: TestOwner) -> Self {
        let private_text = Uuid::new_v4().simple().to_string();
        let cleaner = owner.create_cleaner().await;
        let texts = json!({ "name": private_text, "entryNotes": private_text });
        let house_request = merge_fields(build_house_request(Some(cleaner.id)), texts);
        let house = owner.create_house(house_request).await;
        let tenant = Tenant {
            owner,
            cleaner,
            house,
        };
        let feed_server = FeedServer::start(&[build_reservation("a", "03-05", "03-08")]).await;
        let connection = TestConnection::create(&tenant, feed_server).await;

        let areas = &tenant.house.request["areas"];
        let record_ids = BTreeMap::from([
            ("cleaner", tenant.cleaner.id),
            ("house", tenant.house.id),
            ("area", get_id(&areas[0])),
            ("second_area", get_id(&areas[1])),
            ("item", get_id(&areas[0]["items"][0])),
            ("connection", connection.id),
            ("past_cleaning", tenant.create_cleaning("2031-02-27").await),
            ("cleaning", tenant.create_cleaning("2031-03-01").await),
        ]);
        let mut populated = Self {
            tenant,
            record_ids,
            private_text,
            connection,
        };
        populated.create_owner_records().await;
        populated.create_cleaner_records().await;
        populated.finish_past_cleaning().await;
        populated
    }

    async fn create_owner_records(&mut self) {
        let (api, text) = (self.tenant.owner.api.clone(), self.private_text.clone());
        let house_path = format!("/houses/{}", self.tenant.house.id);
        let cleaner_path = format!("/cleaners/{}", self.tenant.cleaner.id);
        let reminder = json!({ "text": text });
        let todo = json!({ "text": text, "recurrence": { "type": "everyN", "n": 1 } });
        let flag = json!({ "item": text });
        let cleaning = json!({ "date": "2031-03-02" });
        let cleaner = json!({ "displayName": text, "language": "en" });
        let payment = json!({ "amountCents": 2000, "paidOn": "2031-03-01", "note": text });
        let extra_fee = json!({ "amountCents": 1000, "earnedOn": "2031-03-01", "note": text });
        let message = json!({ "text": text });
        for (name, path, request) in [
            ("reminder", format!("{house_path}/reminders"), reminder),
            ("todo", format!("{house_path}/todos"), todo),
            ("supply_flag", format!("{house_path}/supply-flags"), flag),
            (
                "cancelled_cleaning",
                format!("{house_path}/cleanings"),
                cleaning,
            ),
            ("second_cleaner", "/cleaners".to_owned(), cleaner),
            ("payment", format!("{cleaner_path}/payments"), payment),
            ("extra_fee", format!("{cleaner_path}/extra-fees"), extra_fee),
            ("message", format!("{cleaner_path}/messages"), message),
        ] {
            self.create_record(name, &api, &path, request).await;
        }
        let path = format!(
            "/cleanings/{}/cancel",
            self.record_ids["cancelled_cleaning"]
        );
        api.post(&path, &json!({})).await.expect_success();
    }

    async fn create_cleaner_records(&mut self) {
        let api = self.tenant.cleaner.api.clone();
        let report = json!({ "type": "damage", "severity": "cosmetic", "guestCaused": "yes" });
        let purchase = json!({ "amountCents": 1200 });
        for (name, fields) in [("report", report), ("purchase", purchase)] {
            let path = format!("/cleanings/{}/{name}s", self.record_ids["past_cleaning"]);
            let request = json!({
                "description": self.private_text,
                "photoIds": [Uuid::new_v4()],
                "occurredAt": START_TIME,
            });
            self.create_record(name, &api, &path, merge_fields(request, fields))
                .await;
        }
        // Its report has not arrived, so it can be removed, and it does not start the cleaning.
        let fields = json!({ "phase": "evidence", "reportId": Uuid::new_v4() });
        let draft_photo = upload_photo(&api, self.record_ids["cleaning"], fields).await;
        let notifications = api.list_items("/notifications").await;
        self.record_ids.extend([
            ("draft_photo", get_id(&draft_photo)),
            ("notification", get_id(&notifications[0])),
        ]);
    }

    async fn finish_past_cleaning(&mut self) {
        let api = &self.tenant.cleaner.api;
        let (cleaning_id, item_id) = (self.record_ids["past_cleaning"], self.record_ids["item"]);
        let push_token = json!({ "token": self.private_text, "platform": "ios" });
        let tick = json!({ "done": true, "occurredAt": START_TIME });
        let notes = json!({ "notes": self.private_text, "occurredAt": START_TIME });
        for (path, request) in [
            ("/push-token".to_owned(), push_token),
            (format!("/cleanings/{cleaning_id}/ticks/{item_id}"), tick),
            (format!("/cleanings/{cleaning_id}/notes"), notes),
        ] {
            api.put(&path, &request).await.expect_success();
        }
        let cleaning = finish_cleaning(&self.tenant, cleaning_id).await;
        self.record_ids
            .insert("photo", get_id(&cleaning["photos"][0]));
    }

    async fn create_record(
        &mut self,
        name: &'static str,
        api: &ApiClient,
        path: &str,
        fields: Value,
    ) {
        let id = Uuid::new_v4();
        let request = merge_fields(json!({ "id": id }), fields);
        api.post(path, &request).await.expect_success();
        self.record_ids.insert(name, id);
    }
}
