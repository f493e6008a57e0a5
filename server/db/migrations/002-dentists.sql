create extension if not exists pg_trgm;
create extension if not exists cube;

-- A point in kilometres from the Earth's centre. Straight lines between such points sort as
-- distances over the surface do, so an index on them finds the nearest clinics.
create function earth_point(lat double precision, lon double precision) returns cube
  language sql immutable parallel safe
  return cube(array[
    6371 * cosd(lat) * cosd(lon),
    6371 * cosd(lat) * sind(lon),
    6371 * sind(lat)
  ]);

create table dentist_profiles (
  user_id uuid primary key references users,
  display_name text not null,
  clinic_name text not null,
  address text not null,
  place_id text not null,
  lat double precision not null,
  lon double precision not null,
  position cube not null generated always as (earth_point(lat, lon)) stored,
  timezone text not null default 'Europe/Bucharest',
  slot_minutes integer not null check (slot_minutes between 15 and 120),
  search_text text not null,
  sort_name text collate "C" not null,
  offers_earlier_times boolean not null default false,
  recall_months integer,
  -- False while the account is suspended, and once it is deleted.
  listed boolean not null default true
);
create index on dentist_profiles (sort_name, user_id) where listed;
create index on dentist_profiles using gin (search_text gin_trgm_ops) where listed;
create index on dentist_profiles using gist (position) where listed;

create table working_hours (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null references dentist_profiles,
  weekday integer not null check (weekday between 1 and 7),
  start text not null,
  "end" text not null
);
create index on working_hours (dentist_id, weekday, start) include ("end");

create table visit_types (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null references dentist_profiles,
  name text not null,
  minutes integer not null,
  price double precision
);
create index on visit_types (dentist_id);
