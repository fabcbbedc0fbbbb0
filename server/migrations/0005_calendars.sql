CREATE TYPE connection_kind AS ENUM ('ical', 'pms');
CREATE TYPE connection_status AS ENUM ('active', 'error');

CREATE TABLE calendar_connections (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    kind connection_kind NOT NULL,
    provider_name text NOT NULL,
    external_listing_id text,
    feed_url text,
    status connection_status NOT NULL DEFAULT 'active',
    last_sync_at timestamptz,
    last_error text,
    failing_since timestamptz,
    -- A removed connection is archived, because past cleanings still name its reservations.
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON calendar_connections (house_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON calendar_connections
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

CREATE TABLE reservations (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    connection_id uuid NOT NULL REFERENCES calendar_connections ON DELETE CASCADE,
    external_uid text NOT NULL,
    reservation_code text,
    -- House-local dates.
    checkin_date date NOT NULL,
    checkout_date date NOT NULL,
    -- NULL where the feed gives no time, so that the house's default time applies.
    explicit_checkin_at timestamptz,
    explicit_checkout_at timestamptz,
    -- The range may be guests or closed dates.
    ambiguous boolean NOT NULL,
    cancelled boolean NOT NULL DEFAULT false
);

CREATE INDEX ON reservations (connection_id);
CREATE INDEX ON reservations (house_id, checkout_date);
