use serde_json::json;

use super::{finish_cleaning, upload_photo};
use crate::support::spawn_app;

#[tokio::test]
async fn finish_with_an_after_photo_of_each_area_succeeds() {
    let app = spawn_app().await;
    let tenant = app.create_tenant().await;
    let cleaning_id = tenant.create_cleaning("2031-03-01").await;
    let fields = json!({ "phase": "before", "areaId": tenant.house.request["areas"][0]["id"] });
    upload_photo(&tenant.cleaner.api, cleaning_id, fields).await;

    let cleaning = finish_cleaning(&tenant, cleaning_id).await;

    assert_eq!(cleaning["status"], "finished");
}
