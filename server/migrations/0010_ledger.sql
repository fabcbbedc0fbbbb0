CREATE TYPE purchase_status AS ENUM ('pending', 'approved', 'rejected');

CREATE TABLE purchases (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    owner_id uuid NOT NULL,
    house_id uuid NOT NULL,
    cleaning_id uuid NOT NULL REFERENCES cleanings ON DELETE CASCADE,
    cleaner_id uuid NOT NULL,
    description text NOT NULL,
    -- The cleaner's language when she sent the purchase.
    language language_tag NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    currency text NOT NULL,
    status purchase_status NOT NULL DEFAULT 'pending',
    reviewed_at timestamptz,
    -- The phone's time.
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    -- The phone's clock may be ahead.
    created_at timestamptz NOT NULL GENERATED ALWAYS AS (least(occurred_at, received_at)) STORED
);

CREATE INDEX ON purchases (owner_id, cleaner_id);
CREATE INDEX ON purchases (owner_id, created_at, sequence_number);
CREATE INDEX ON purchases (cleaning_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON purchases
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    paid_on date NOT NULL,
    note text NOT NULL,
    voided_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON payments (owner_id, cleaner_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON payments
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

CREATE TABLE extra_fees (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL,
    cleaner_id uuid NOT NULL,
    -- The cancelled or reassigned cleaning that this fee pays for.
    cleaning_id uuid REFERENCES cleanings ON DELETE CASCADE,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    earned_on date NOT NULL,
    note text NOT NULL,
    voided_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id, cleaner_id) REFERENCES cleaners (owner_id, id) ON DELETE CASCADE
);

CREATE INDEX ON extra_fees (owner_id, cleaner_id);
CREATE INDEX ON extra_fees (cleaning_id);
CREATE UNIQUE INDEX extra_fees_one_per_cleaning ON extra_fees (cleaning_id, cleaner_id)
WHERE voided_at IS NULL;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON extra_fees
FOR EACH ROW EXECUTE FUNCTION publish_row_change('owner_id', 'cleaner_id');

-- A payment is last, so that it sorts after the other entries of the same instant.
CREATE TYPE ledger_entry_kind AS ENUM ('cleaning', 'extra_fee', 'purchase', 'payment');

-- The house-local date of a phone's time. Without the lower bound, converting the earliest valid
-- timestamp would overflow and fail every read of the ledger.
CREATE FUNCTION compute_entry_date(instant timestamptz, timezone text) RETURNS date
LANGUAGE sql STABLE AS $$
    SELECT (greatest(instant, 'epoch') AT TIME ZONE timezone)::date
$$;

-- Everything behind a cleaner's balance. The ledger's order is (entry_date, recorded_at, kind, id).
CREATE VIEW ledger_entries (
    id, owner_id, cleaner_id, kind, amount_cents,
    entry_date, recorded_at,
    cleaning_id, note, note_language,
    voided, purchase_status, affects_balance
) AS
SELECT cleanings.id, cleanings.owner_id, cleaner_id, 'cleaning'::ledger_entry_kind,
       cleanings.fee_cents,
       compute_entry_date(least(finished_at, finish_received_at), houses.timezone),
       coalesce(finish_received_at, finished_at),
       cleanings.id, '', NULL::language_tag,
       false, NULL::purchase_status, true
FROM cleanings JOIN houses ON houses.owner_id = cleanings.owner_id AND houses.id = house_id
WHERE status = 'finished'
UNION ALL
SELECT extra_fees.id, owner_id, cleaner_id, 'extra_fee', amount_cents,
       earned_on, extra_fees.created_at,
       cleaning_id, note, owners.language,
       voided_at IS NOT NULL, NULL, voided_at IS NULL
FROM extra_fees JOIN owners ON owners.id = owner_id
UNION ALL
SELECT purchases.id, purchases.owner_id, cleaner_id, 'purchase', amount_cents,
       compute_entry_date(purchases.created_at, houses.timezone), received_at,
       cleaning_id, description, language,
       false, status, status = 'approved'
FROM purchases JOIN houses ON houses.id = house_id
UNION ALL
SELECT payments.id, owner_id, cleaner_id, 'payment', amount_cents,
       paid_on, payments.created_at,
       NULL, note, owners.language,
       voided_at IS NOT NULL, NULL, voided_at IS NULL
FROM payments JOIN owners ON owners.id = owner_id;
