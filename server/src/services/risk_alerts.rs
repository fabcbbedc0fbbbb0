use std::collections::{HashMap, HashSet};

use jiff::{Timestamp, tz::TimeZone};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{
        notifications::{NotificationBatch, NotificationPayload},
        risk::{RISK_RETENTION, RiskReason, UNASSIGNED_LEAD_TIME, find_risks},
    },
    error::AppResult,
    models::{
        cleanings::progress::{CleaningProgress, list_cleaning_progress},
        house_lock::lock_houses_of_cleanings,
        notifications::insert_notifications,
        risk_alerts,
    },
    state::AppState,
};

/// For a much longer list of ids, PostgreSQL scans whole tables instead of their indexes.
const CANDIDATE_BATCH_SIZE: usize = 100;

/// The ids of the cleanings with a risk that has not alerted yet, by owner id.
pub async fn find_cleanings_to_alert(state: &AppState) -> AppResult<HashMap<Uuid, Vec<Uuid>>> {
    let now = state.now();
    let (start_at, end_at) = (now - RISK_RETENTION, now + UNASSIGNED_LEAD_TIME);
    let candidate_ids =
        risk_alerts::list_candidate_cleaning_ids(&state.pool, start_at.into(), end_at.into())
            .await?;

    let mut ids_by_owner: HashMap<_, Vec<_>> = HashMap::new();
    for batch_ids in candidate_ids.chunks(CANDIDATE_BATCH_SIZE) {
        let sent_alerts: HashSet<_> =
            HashSet::from_iter(risk_alerts::list_risk_alerts(&state.pool, batch_ids).await?);
        for cleaning in list_cleaning_progress(&state.pool, batch_ids).await? {
            let is_new = |reason| !sent_alerts.contains(&(cleaning.id, reason));
            if list_risks(&cleaning, now)?.into_iter().any(is_new) {
                ids_by_owner
                    .entry(cleaning.owner_id)
                    .or_default()
                    .push(cleaning.id);
            }
        }
    }
    Ok(ids_by_owner)
}

/// Evaluates the cleanings again under their house locks, so that a risk that has just been
/// resolved does not alert.
pub async fn lock_and_alert_cleanings(
    state: &AppState,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_houses_of_cleanings(&mut transaction, owner_id, cleaning_ids).await?;
    alert_new_risks(&mut transaction, owner_id, cleaning_ids, state.now()).await?;
    Ok(transaction.commit().await?)
}

/// Alerts the owner to each risk of these cleanings that has not alerted yet. The cleanings are
/// this owner's, and the caller holds their house locks.
pub async fn alert_new_risks(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    cleaning_ids: &[Uuid],
    now: Timestamp,
) -> AppResult<()> {
    let mut batch = NotificationBatch::new(owner_id, now);
    for cleaning in list_cleaning_progress(&mut *transaction, cleaning_ids).await? {
        for reason in list_risks(&cleaning, now)? {
            if risk_alerts::insert_risk_alert(&mut *transaction, owner_id, cleaning.id, reason)
                .await?
            {
                batch.alert_owner(reason.into(), build_risk_payload(&cleaning));
            }
        }
    }
    Ok(insert_notifications(transaction, &batch).await?)
}

fn list_risks(cleaning: &CleaningProgress, now: Timestamp) -> AppResult<Vec<RiskReason>> {
    let time_zone = TimeZone::get(&cleaning.timezone)?;
    Ok(find_risks(&cleaning.to_facts(), &time_zone, now))
}

fn build_risk_payload(cleaning: &CleaningProgress) -> NotificationPayload {
    NotificationPayload {
        house_id: Some(cleaning.house_id),
        house_name: Some(cleaning.house_name.clone()),
        timezone: Some(cleaning.timezone.clone()),
        cleaning_id: Some(cleaning.id),
        checkout_at: Some(cleaning.checkout_at.into()),
        next_checkin_at: cleaning.next_checkin_at.map(Timestamp::from),
        cleaner_id: cleaning.cleaner_id,
        actor_name: cleaning.cleaner_name.clone(),
        last_seen_at: cleaning.last_seen_at.map(Timestamp::from),
        ..NotificationPayload::default()
    }
}
