//! The checklist and supply list that a new house starts with. The keys are those of
//! `locales/defaults.yml`.

use std::{collections::HashMap, sync::LazyLock};

use rust_i18n::t;
use serde::Serialize;
use utoipa::ToSchema;

use super::language::Language;

/// The key of each area, with the keys of its items.
const AREA_KEYS: &[(&str, &[&str])] = &[
    (
        "kitchen",
        &[
            "kitchen_dishes",
            "kitchen_fridge",
            "kitchen_stove",
            "kitchen_counters",
            "kitchen_trash",
        ],
    ),
    (
        "bathroom",
        &[
            "bathroom_toilet",
            "bathroom_shower",
            "bathroom_mirror",
            "bathroom_towels",
            "bathroom_restock",
        ],
    ),
    (
        "bedroom",
        &[
            "bedroom_sheets",
            "bedroom_belongings",
            "bedroom_dust",
            "bedroom_floor",
        ],
    ),
    (
        "living_room",
        &[
            "living_room_sofa",
            "living_room_tables",
            "living_room_floor",
        ],
    ),
    (
        "outside",
        &["outside_entrance", "outside_furniture", "outside_locks"],
    ),
];

const SUPPLY_KEYS: &[&str] = &[
    "toilet_paper",
    "paper_towels",
    "trash_bags",
    "dish_soap",
    "hand_soap",
    "shampoo",
    "sponges",
    "laundry_detergent",
    "coffee",
    "light_bulbs",
    "batteries",
    "all_purpose_cleaner",
];

/// The key of every default text, in either language.
static KEYS_BY_TEXT: LazyLock<HashMap<String, &str>> = LazyLock::new(|| {
    AREA_KEYS
        .iter()
        .flat_map(|(area_key, item_keys)| item_keys.iter().chain([area_key]))
        .chain(SUPPLY_KEYS)
        .flat_map(|&key| {
            [Language::English, Language::Portuguese].map(|language| (get_text(key, language), key))
        })
        .collect()
});

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HouseDefaults {
    pub areas: Vec<DefaultArea>,
    pub supply_items: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct DefaultArea {
    pub name: String,
    pub items: Vec<String>,
}

pub fn build_house_defaults(language: Language) -> HouseDefaults {
    let get_texts = |keys: &[&str]| keys.iter().map(|key| get_text(key, language)).collect();
    let areas = AREA_KEYS.iter().map(|(area_key, item_keys)| DefaultArea {
        name: get_text(area_key, language),
        items: get_texts(item_keys),
    });
    HouseDefaults {
        areas: areas.collect(),
        supply_items: get_texts(SUPPLY_KEYS),
    }
}

/// Returns `None` unless `text` is a default area, item or supply in one of the languages.
pub fn translate_default_text(text: &str, target: Language) -> Option<String> {
    KEYS_BY_TEXT.get(text).map(|key| get_text(key, target))
}

fn get_text(key: &str, language: Language) -> String {
    t!(format!("defaults.{key}"), locale = language.as_tag()).into_owned()
}
