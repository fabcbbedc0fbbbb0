use sqlx::PgConnection;
use url::Url;
use uuid::Uuid;

use super::{
    calendar_sync::{self, SyncTrigger},
    houses::lock_active_house,
};
use crate::{
    api_types::calendar_connections::CreateCalendarConnectionRequest,
    domain::{
        calendar::{detect_provider_name, parse_feed_url},
        enums::ConnectionKind,
        limits::{MAX_CONNECTIONS_PER_HOUSE, MAX_TEXT_LENGTH},
        notifications::NotificationBatch,
    },
    error::{AppError, AppResult, ErrorCode, OrNotFound},
    models::{
        calendar_connections::{self as connections, CalendarConnection, NewConnection},
        calendar_sync::schedules::insert_schedule,
        houses::find_house,
        notifications::insert_notifications,
    },
    state::AppState,
};

const RESOURCE_NAME: &str = "calendar connection";

pub async fn list_connections(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
) -> AppResult<Vec<CalendarConnection>> {
    find_house(&state.pool, owner_id, house_id)
        .await?
        .or_not_found("house")?;
    Ok(connections::list_connections(&state.pool, owner_id, house_id, state.now().into()).await?)
}

pub async fn create_connection(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    request: CreateCalendarConnectionRequest,
) -> AppResult<CalendarConnection> {
    let new_connection = build_connection(state, owner_id, request).await?;
    let now = state.now().into();
    let mut transaction = state.pool.begin().await?;
    let house = lock_active_house(&mut transaction, owner_id, house_id).await?;
    if connections::insert_connection(&mut transaction, &house, &new_connection, now).await? {
        validate_connections(&mut transaction, house_id).await?;
        insert_schedule(&mut *transaction, &house, now).await?;
    }
    transaction.commit().await?;

    let connection = find_connection(state, owner_id, house_id, new_connection.id)
        .await?
        .ok_or_else(AppError::id_conflict)?;
    // A repeated request syncs only if the first request was dropped before its sync finished.
    if connection.last_sync_at.is_some() || connection.last_error.is_some() {
        return Ok(connection);
    }
    sync_connection(state, owner_id, connection.id).await
}

pub async fn sync_connection(
    state: &AppState,
    owner_id: Uuid,
    connection_id: Uuid,
) -> AppResult<CalendarConnection> {
    let house_id = get_house_id(state, owner_id, connection_id).await?;
    let trigger = SyncTrigger::Owner { connection_id };
    calendar_sync::sync_house(state, owner_id, house_id, trigger).await?;
    find_connection(state, owner_id, house_id, connection_id)
        .await?
        .or_not_found(RESOURCE_NAME)
}

pub async fn replace_feed_url(
    state: &AppState,
    owner_id: Uuid,
    connection_id: Uuid,
    feed_url: &str,
) -> AppResult<CalendarConnection> {
    let house_id = get_house_id(state, owner_id, connection_id).await?;
    let url = validate_feed_url(feed_url)?;
    let provider_name = detect_provider_name(&url, "");
    let mut transaction = state.pool.begin().await?;
    lock_active_house(&mut transaction, owner_id, house_id).await?;
    connections::update_feed_url(
        &mut transaction,
        connection_id,
        url.as_str(),
        &provider_name,
    )
    .await?;
    validate_connections(&mut transaction, house_id).await?;
    transaction.commit().await?;
    sync_connection(state, owner_id, connection_id).await
}

pub async fn remove_connection(
    state: &AppState,
    owner_id: Uuid,
    connection_id: Uuid,
) -> AppResult<()> {
    let house_id = get_house_id(state, owner_id, connection_id).await?;
    let mut transaction = state.pool.begin().await?;
    let house = lock_active_house(&mut transaction, owner_id, house_id).await?;
    if connections::archive_connection(&mut transaction, connection_id).await? {
        let now = state.now();
        let mut batch = NotificationBatch::new(owner_id, now);
        calendar_sync::remove_reservations(
            &mut transaction,
            &house,
            connection_id,
            now,
            &mut batch,
        )
        .await?;
        insert_notifications(&mut transaction, &batch).await?;
    }
    Ok(transaction.commit().await?)
}

async fn build_connection(
    state: &AppState,
    owner_id: Uuid,
    request: CreateCalendarConnectionRequest,
) -> AppResult<NewConnection> {
    let (provider_name, feed_url, external_listing_id) = match request.kind {
        ConnectionKind::Ical => {
            let url = validate_feed_url(&request.feed_url.unwrap_or_default())?;
            (detect_provider_name(&url, ""), Some(url.into()), None)
        }
        ConnectionKind::Pms => {
            let listing = calendar_sync::list_pms_listings(state, owner_id)
                .await?
                .into_iter()
                .find(|listing| Some(&listing.id) == request.external_listing_id.as_ref())
                .or_not_found("PMS listing")?;
            (listing.provider_name, None, Some(listing.id))
        }
    };
    Ok(NewConnection {
        id: request.id,
        kind: request.kind,
        provider_name,
        feed_url,
        external_listing_id,
    })
}

fn validate_feed_url(text: &str) -> AppResult<Url> {
    parse_feed_url(text).ok_or_else(|| {
        let message = format!(
            "feedUrl is not an http, https or webcal URL of at most {MAX_TEXT_LENGTH} characters"
        );
        AppError::for_field(ErrorCode::InvalidFeedUrl, "feedUrl", message)
    })
}

/// Checks a house's connections after a write, which the error rolls back.
async fn validate_connections(transaction: &mut PgConnection, house_id: Uuid) -> AppResult<()> {
    let counts = connections::count_connections(transaction, house_id).await?;
    if counts.source_count < counts.total_count {
        let message = "house already has a connection with this feedUrl or externalListingId";
        return Err(AppError::new(ErrorCode::CalendarAlreadyConnected, message));
    }
    if counts.total_count > MAX_CONNECTIONS_PER_HOUSE {
        let message =
            format!("house exceeds max_connections_per_house ({MAX_CONNECTIONS_PER_HOUSE})");
        return Err(AppError::new(ErrorCode::ConnectionLimitReached, message));
    }
    Ok(())
}

async fn get_house_id(state: &AppState, owner_id: Uuid, connection_id: Uuid) -> AppResult<Uuid> {
    connections::find_house_id(&state.pool, owner_id, connection_id)
        .await?
        .or_not_found(RESOURCE_NAME)
}

async fn find_connection(
    state: &AppState,
    owner_id: Uuid,
    house_id: Uuid,
    connection_id: Uuid,
) -> AppResult<Option<CalendarConnection>> {
    let now = state.now().into();
    let connections = connections::list_connections(&state.pool, owner_id, house_id, now).await?;
    Ok(connections
        .into_iter()
        .find(|connection| connection.id == connection_id))
}
