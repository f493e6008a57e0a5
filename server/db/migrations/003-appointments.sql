create extension if not exists btree_gist;

-- An instant as the API writes it.
create function iso(instant timestamptz) returns text
  language sql stable parallel safe
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Everyone a dentist may find, book or message. `id` is the user's, the family member's, or a
-- walk-in's own. Names and counts are copied here, so that one index serves the patient list.
create table patient_records (
  dentist_id uuid not null references dentist_profiles,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('registered', 'family', 'walk_in')),
  account_id uuid references users,
  full_name text not null,
  folded_name text collate "C" not null,
  phone text,
  birth_year integer,
  booked_by text,
  deleted boolean not null default false,
  visit_count integer not null default 0,
  no_show_count integer not null default 0,
  last_visit_at timestamptz,
  recalled boolean not null default false,
  primary key (dentist_id, id),
  check ((kind = 'walk_in') = (account_id is null))
);
create index on patient_records (dentist_id, deleted, folded_name, id) include (phone);
create index on patient_records (account_id);
create unique index one_record_per_walk_in on patient_records (dentist_id, folded_name, phone)
  nulls not distinct where kind = 'walk_in' and not deleted;

create table appointments (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null,
  record_id uuid not null,
  patient_id uuid references users,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  status text not null
    check (status in ('requested', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show')),
  reason text,
  dentist_note text,
  cancelled_by text check (cancelled_by in ('patient', 'dentist')),
  cancel_reason text,
  -- A copy, so that editing or removing the type leaves the appointment as it was booked.
  visit_type jsonb,
  replaces_id uuid references appointments,
  replaced_by_id uuid references appointments,
  wants_earlier_since timestamptz,
  -- When it was confirmed or last moved.
  scheduled_at timestamptz,
  reminder_sent_at timestamptz,
  -- The creator's id and their Idempotency-Key.
  idempotency_key text,
  version integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  foreign key (dentist_id, record_id) references patient_records,
  -- A backstop: every write checks for overlap under the dentist's lock first.
  constraint no_double_booking exclude using gist (
    dentist_id with =,
    tstzrange(start_at, end_at) with &&
  ) where (status in ('requested', 'confirmed'))
);
create unique index on appointments (idempotency_key) where idempotency_key is not null;
create index on appointments (dentist_id, start_at, id) include (status, replaced_by_id);
create index on appointments (patient_id, start_at, id);
create index on appointments (record_id, dentist_id, start_at, id);
create index active_appointments on appointments (dentist_id, end_at) include (start_at, id)
  where status in ('requested', 'confirmed');
create index requested_appointments on appointments (dentist_id, start_at, id)
  where status = 'requested';
create index active_appointments_by_start on appointments (status, start_at)
  where status in ('requested', 'confirmed');
create index on appointments (replaces_id) where replaces_id is not null;
create index on appointments (dentist_id, wants_earlier_since) where wants_earlier_since is not null;

create table blocks (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null references dentist_profiles,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  note text
);
create index on blocks (dentist_id, end_at);

-- Time that one change set free, and the waiting appointments that have had their turn at it.
create table openings (
  id bigint generated always as identity primary key,
  dentist_id uuid not null references dentist_profiles,
  intervals jsonb not null,
  passed_ids uuid[] not null
);
create index on openings (dentist_id);

create table offers (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null references dentist_profiles,
  patient_id uuid not null references users,
  appointment_id uuid not null references appointments,
  start_at timestamptz not null,
  end_at timestamptz not null,
  expires_at timestamptz not null,
  status text not null default 'open'
    check (status in ('open', 'accepted', 'declined', 'lapsed', 'withdrawn'))
);
create unique index one_offer_at_a_time on offers (appointment_id) where status = 'open';
create unique index no_offer_twice on offers (appointment_id, start_at)
  where status in ('open', 'declined', 'lapsed');
create index on offers (dentist_id) where status = 'open';
create index on offers (patient_id);

-- All that takes a dentist's time. Only a held time has `held_until`.
create view busy_times as
  select id, dentist_id, start_at, end_at, null::timestamptz as held_until
    from appointments where status in ('requested', 'confirmed')
  union all
  select id, dentist_id, start_at, end_at, null from blocks
  union all
  select id, dentist_id, start_at, end_at, expires_at from offers where status = 'open';
