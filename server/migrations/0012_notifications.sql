CREATE TYPE notification_event AS ENUM (
    'booked', 'moved', 'cancelled', 'reminder', 'same_day', 'payment', 'purchase_reviewed',
    'message', 'finished', 'attention'
);
CREATE TYPE delivery_channel AS ENUM ('push', 'email');
CREATE TYPE delivery_status AS ENUM ('pending', 'sent', 'failed');

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    -- NULL when the recipient is the owner.
    cleaner_id uuid,
    recipient_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(cleaner_id, owner_id)) STORED,
    -- Shared by the notifications of one transaction.
    batch_id uuid NOT NULL,
    event notification_event NOT NULL,
    payload jsonb NOT NULL,
    -- One push stands for a recipient's summarized notifications of one batch. Only the delivery
    -- of the first is ever due, and its outcome is recorded on all of them.
    summarized boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);

CREATE INDEX ON notifications (owner_id, recipient_id, sequence_number);
CREATE INDEX ON notifications (owner_id, recipient_id) WHERE read_at IS NULL;

CREATE TRIGGER publish_insert AFTER INSERT ON notifications REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION publish_inserted_rows();

CREATE TRIGGER publish_change AFTER UPDATE OR DELETE ON notifications
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TABLE notification_deliveries (
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    channel delivery_channel NOT NULL,
    owner_id uuid NOT NULL,
    status delivery_status NOT NULL DEFAULT 'pending',
    attempt_count integer NOT NULL DEFAULT 0,
    -- NULL once no further attempt is due.
    next_attempt_at timestamptz,
    sent_at timestamptz,
    PRIMARY KEY (notification_id, channel)
);

CREATE INDEX ON notification_deliveries (channel, next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- Wakes the email worker, also when an email replaces a failed push.
CREATE TRIGGER publish_change AFTER INSERT ON notification_deliveries
FOR EACH ROW WHEN (NEW.channel = 'email') EXECUTE FUNCTION publish_row_change('owner_id');

-- A phone has one session for each owner, so a token can occur several times.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    recipient_id uuid NOT NULL,
    token text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    registered_at timestamptz NOT NULL
);

CREATE INDEX ON push_tokens (owner_id, recipient_id);

-- The dates of a cleaning for which its reminder was created.
CREATE TABLE evening_reminders (
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    checkout_date date NOT NULL,
    owner_id uuid NOT NULL,
    PRIMARY KEY (cleaning_id, checkout_date)
);
