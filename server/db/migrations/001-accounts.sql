create table users (
  id uuid primary key default gen_random_uuid(),
  email text,
  password_hash text,
  role text check (role in ('patient', 'dentist')),
  full_name text not null default '',
  phone text,
  birth_year integer,
  language text not null check (language in ('en', 'ro')),
  push_enabled boolean not null default true,
  recall_enabled boolean not null default true,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);
-- Partial, so that blanking an email takes no key lock and can't deadlock with foreign key checks.
create unique index users_email on users (email) where deleted_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  method text not null check (method in ('code', 'password')),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table device_tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  session_id uuid not null unique references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android', 'web')),
  updated_at timestamptz not null
);
create index on device_tokens (user_id);

-- These two know an address only by its keyed hash: it may belong to nobody who has an account.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  email_hash text not null,
  code_hash text not null,
  language text not null,
  tries_left integer not null,
  created_at timestamptz not null
);
create index on sign_in_codes (email_hash);

create table password_attempts (
  id bigint generated always as identity primary key,
  email_hash text not null,
  created_at timestamptz not null
);
create index on password_attempts (email_hash);

create table family_members (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references users,
  full_name text not null,
  birth_year integer
);
create index on family_members (account_id);
