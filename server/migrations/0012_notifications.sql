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
    created_at timestamptz NOT NULL,
    read_at timestamptz
);

CREATE INDEX ON notifications (owner_id, recipient_id, sequence_number);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON notifications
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
