CREATE TYPE connection_kind AS ENUM ('ical', 'pms');
CREATE TYPE connection_status AS ENUM ('active', 'error');

-- Orders fetches by their start, across server processes.
CREATE SEQUENCE calendar_fetch_numbers;

CREATE TABLE calendar_connections (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    kind connection_kind NOT NULL,
    provider_name text NOT NULL,
    external_listing_id text,
    feed_url text,
    status connection_status NOT NULL DEFAULT 'active',
    -- The last successful sync.
    last_sync_at timestamptz,
    last_error text CHECK (last_error IN (
        'unreachable', 'timeout', 'feed_not_found', 'rate_limited', 'http_error', 'address_refused',
        'too_many_redirects', 'invalid_feed', 'feed_too_large', 'too_many_events',
        'nesting_too_deep', 'unexpectedly_empty', 'pms_unavailable'
    )),
    failing_since timestamptz,
    failure_alerted boolean NOT NULL DEFAULT false,
    -- The first of an unbroken series of unexpectedly_empty errors.
    empty_since timestamptz,
    -- From Retry-After. The feed is not fetched before this instant.
    retry_at timestamptz,
    block_count integer NOT NULL DEFAULT 0,
    -- The response of a fetch with a lower number is discarded.
    applied_fetch_number bigint NOT NULL DEFAULT 0,
    -- A removed connection is archived, because past cleanings still name its reservations.
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON calendar_connections (house_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON calendar_connections
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id');

-- Not a column of houses, where each claim would publish a change and wait for the house lock.
CREATE TABLE calendar_sync_schedules (
    house_id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    next_sync_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, house_id) REFERENCES houses (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON calendar_sync_schedules (next_sync_at);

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
    -- The feed no longer lists it. Close to its checkout, that does not cancel it.
    missing_from_feed boolean NOT NULL DEFAULT false,
    cancelled boolean NOT NULL DEFAULT false,
    CHECK (checkin_date < checkout_date)
);

CREATE INDEX ON reservations (connection_id);
CREATE INDEX ON reservations (house_id, checkout_date, checkin_date);
