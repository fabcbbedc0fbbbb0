CREATE TYPE report_type AS ENUM ('damage', 'repair');
CREATE TYPE report_severity AS ENUM ('cosmetic', 'functional', 'unsafe');
CREATE TYPE guest_caused AS ENUM ('yes', 'no', 'unsure');
CREATE TYPE report_status AS ENUM ('open', 'acknowledged', 'resolved');

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    report_type report_type NOT NULL,
    -- Both NULL for a location outside the checklist. Renaming the area does not change area_name.
    area_id uuid,
    area_name text,
    severity report_severity NOT NULL,
    guest_caused guest_caused NOT NULL,
    description text NOT NULL,
    summary text,
    -- The cleaner's language when she sent the report.
    language language_tag NOT NULL,
    status report_status NOT NULL DEFAULT 'open',
    read_at timestamptz,
    -- The phone's time.
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    -- The phone's clock may be ahead.
    created_at timestamptz NOT NULL GENERATED ALWAYS AS (least(occurred_at, received_at)) STORED
);

CREATE INDEX ON reports (owner_id, created_at, sequence_number);
CREATE INDEX ON reports (owner_id) WHERE read_at IS NULL;
CREATE INDEX ON reports (cleaning_id);
CREATE INDEX ON reports (house_id) WHERE status <> 'resolved';

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

CREATE TYPE supply_state AS ENUM ('needed', 'bought');

CREATE TABLE supply_flags (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    item text NOT NULL,
    -- item in lowercase. The server computes it, because lower() depends on the database's locale.
    item_key text NOT NULL,
    -- The language of item.
    language language_tag NOT NULL,
    -- NULL for an item that the owner added.
    flagged_by uuid,
    state supply_state NOT NULL DEFAULT 'needed',
    bought_at timestamptz,
    -- A removed flag is archived, so that a replayed request still finds it.
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK ((state = 'bought') = (bought_at IS NOT NULL)),
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON supply_flags (owner_id, house_id);
CREATE INDEX ON supply_flags (owner_id, bought_at) WHERE NOT archived;
CREATE UNIQUE INDEX supply_flags_one_open_per_item ON supply_flags (house_id, item_key)
WHERE state = 'needed' AND NOT archived;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON supply_flags
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

-- Every applied request to flag or unflag an item. Many of them create no flag, so supply_flags
-- alone cannot identify a replay.
CREATE TABLE supply_flag_operations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    -- NULL for the owner's request.
    cleaner_id uuid,
    -- The item's open flag when the request arrived, if it had one.
    existing_flag_id uuid,
    -- The phone's time.
    occurred_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON supply_flag_operations (owner_id, house_id);
