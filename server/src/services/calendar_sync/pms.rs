//! Calls the PMS adapter, and converts its reservations to the planner's input.

use jiff::{
    civil::{Date, Time},
    tz::TimeZone,
};
use tokio::time::timeout;
use uuid::Uuid;

use crate::{
    domain::calendar::{Feed, Period, ReservationEvent, SyncError, SyncFailure},
    error::{AppError, AppResult, ErrorCode},
    integrations::{
        feed_client::FETCH_TIMEOUT,
        pms_adapter::{PmsListing, PmsReservation},
    },
    state::AppState,
};

/// Empty when no adapter is configured.
pub async fn list_pms_listings(state: &AppState, owner_id: Uuid) -> AppResult<Vec<PmsListing>> {
    let Some(adapter) = &state.integrations.pms_adapter else {
        return Ok(Vec::new());
    };
    call_adapter(adapter.list_listings(owner_id))
        .await
        .ok_or_else(|| AppError::new(ErrorCode::ServiceUnavailable, "PMS is unavailable"))
}

pub async fn fetch_pms_feed(
    state: &AppState,
    listing_id: &str,
    house_zone: &TimeZone,
) -> Result<Feed, SyncFailure> {
    let adapter = state
        .integrations
        .pms_adapter
        .as_ref()
        .ok_or(SyncError::PmsUnavailable)?;
    let reservations = call_adapter(adapter.list_reservations(listing_id))
        .await
        .ok_or(SyncError::PmsUnavailable)?;
    let mut feed = Feed {
        event_count: reservations.len(),
        ..Feed::default()
    };
    for reservation in reservations {
        match resolve_period(&reservation, house_zone) {
            None => {
                feed.unreadable_uids.insert(reservation.id);
            }
            Some(_) if reservation.cancelled => {}
            Some(period) => feed.reservations.push(ReservationEvent {
                period,
                uid: reservation.id,
                reservation_code: reservation.reservation_code,
                ambiguous: false,
            }),
        }
    }
    Ok(feed)
}

/// Logs a failure or a timeout, and returns `None` for it.
async fn call_adapter<T>(request: impl Future<Output = anyhow::Result<T>>) -> Option<T> {
    timeout(FETCH_TIMEOUT, request)
        .await
        .unwrap_or_else(|elapsed| Err(elapsed.into()))
        .inspect_err(|error| tracing::warn!(%error, "PMS request failed"))
        .ok()
}

/// Returns `None` when the dates are reversed or out of range. Equal dates are one night.
fn resolve_period(reservation: &PmsReservation, house_zone: &TimeZone) -> Option<Period> {
    let resolve_instant =
        |date: Date, time: Option<Time>| house_zone.to_timestamp(date.to_datetime(time?)).ok();
    let period = Period::from_dates(reservation.checkin_date, reservation.checkout_date)?;
    Some(Period {
        explicit_checkin_at: resolve_instant(period.checkin_date, reservation.checkin_time),
        explicit_checkout_at: resolve_instant(period.checkout_date, reservation.checkout_time),
        ..period
    })
}
