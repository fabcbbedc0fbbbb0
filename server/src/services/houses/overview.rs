use std::collections::HashMap;

use jiff::{Timestamp, tz::TimeZone};
use uuid::Uuid;

use crate::{
    api_types::houses::{
        TimeOfDay,
        overview::{CleaningRisk, HouseCard, NextCleaning, WeekCleaning},
    },
    domain::{
        house_overview::{HouseTimeline, ReservedPeriod},
        risk::find_risks,
    },
    error::AppResult,
    models::{
        cleanings::progress::{CleaningProgress, list_cleaning_progress},
        houses::overview::{HouseOverviewRow, list_house_overviews, list_week_reservations},
    },
    state::AppState,
};

/// Sorted by next cleaning, then by name. Houses without a next cleaning come last.
pub async fn list_house_cards(state: &AppState, owner_id: Uuid) -> AppResult<Vec<HouseCard>> {
    let now = state.now();
    let (houses, week_reservations) = tokio::try_join!(
        list_house_overviews(&state.pool, owner_id, now.into()),
        list_week_reservations(&state.pool, owner_id, now.into()),
    )?;
    let cleaning_ids: Vec<_> = houses
        .iter()
        .flat_map(|house| &house.cleaning_ids)
        .copied()
        .collect();

    let mut cleanings_by_house: HashMap<_, Vec<_>> = HashMap::new();
    for cleaning in list_cleaning_progress(&state.pool, &cleaning_ids).await? {
        cleanings_by_house
            .entry(cleaning.house_id)
            .or_default()
            .push(cleaning);
    }
    let mut reservations_by_house: HashMap<_, Vec<_>> = HashMap::new();
    for (house_id, period) in week_reservations {
        reservations_by_house
            .entry(house_id)
            .or_default()
            .push(period);
    }

    let mut cards = Vec::new();
    for house in houses {
        let cleanings = cleanings_by_house.remove(&house.id).unwrap_or_default();
        let reservations = reservations_by_house.remove(&house.id).unwrap_or_default();
        cards.push(build_card(house, &cleanings, reservations, now)?);
    }
    cards.sort_by_key(|card| match &card.next_cleaning {
        Some(cleaning) => cleaning.checkout_at.to_jiff(),
        None => Timestamp::MAX,
    });
    Ok(cards)
}

fn build_card(
    house: HouseOverviewRow,
    cleanings: &[CleaningProgress],
    reservations: Vec<ReservedPeriod>,
    now: Timestamp,
) -> AppResult<HouseCard> {
    let time_zone = TimeZone::get(&house.timezone)?;
    let timeline = HouseTimeline {
        now,
        today: house.today.to_jiff(),
        cleanings: cleanings.iter().map(CleaningProgress::to_facts).collect(),
        reservations,
    };
    Ok(HouseCard {
        id: house.id,
        name: house.name,
        timezone: house.timezone,
        default_checkout: TimeOfDay(house.default_checkout.to_jiff()),
        default_checkin: TimeOfDay(house.default_checkin.to_jiff()),
        fee_cents: house.fee_cents,
        default_cleaner_id: house.default_cleaner_id,
        state: timeline.compute_state(),
        open_report_count: house.open_report_count,
        connection_count: house.connection_count,
        failing_connection_count: house.failing_connection_count,
        today: house.today,
        next_cleaning: timeline
            .find_next_cleaning_index()
            .map(|index| build_next_cleaning(&cleanings[index], house.area_count)),
        occupied_nights: timeline.list_occupied_nights().into(),
        week_cleanings: cleanings
            .iter()
            .filter_map(|cleaning| build_week_cleaning(cleaning, &timeline))
            .collect(),
        risks: cleanings
            .iter()
            .filter_map(|cleaning| build_risk(cleaning, &time_zone, now))
            .collect(),
    })
}

fn build_next_cleaning(cleaning: &CleaningProgress, area_count: i64) -> NextCleaning {
    NextCleaning {
        id: cleaning.id,
        checkout_at: cleaning.checkout_at,
        next_checkin_at: cleaning.next_checkin_at,
        same_day: cleaning.same_day,
        status: cleaning.status,
        cleaner_id: cleaning.cleaner_id,
        cleaner_name: cleaning.cleaner_name.clone(),
        confirmation_status: cleaning.confirmation_status,
        area_count,
        photographed_area_count: cleaning.photographed_area_count,
    }
}

fn build_week_cleaning(
    cleaning: &CleaningProgress,
    timeline: &HouseTimeline,
) -> Option<WeekCleaning> {
    Some(WeekCleaning {
        day_index: timeline.find_day_index(cleaning.checkout_date.to_jiff())?,
        status: cleaning.status,
        same_day: cleaning.same_day,
        assigned: cleaning.is_assigned,
    })
}

fn build_risk(
    cleaning: &CleaningProgress,
    time_zone: &TimeZone,
    now: Timestamp,
) -> Option<CleaningRisk> {
    let reason = *find_risks(&cleaning.to_facts(), time_zone, now).first()?;
    Some(CleaningRisk {
        cleaning_id: cleaning.id,
        reason,
        status: cleaning.status,
        checkout_at: cleaning.checkout_at,
        next_checkin_at: cleaning.next_checkin_at,
        cleaner_id: cleaning.cleaner_id,
        cleaner_name: cleaning.cleaner_name.clone(),
        last_seen_at: cleaning.last_seen_at,
    })
}
