create table conversations (
  id uuid primary key default gen_random_uuid(),
  dentist_id uuid not null references dentist_profiles,
  patient_id uuid not null references users,
  started_by text not null check (started_by in ('patient', 'dentist')),
  last_sequence integer not null default 0,
  -- Until the first message, when the conversation was started.
  last_message_at timestamptz not null,
  unread_dentist integer not null default 0,
  unread_patient integer not null default 0,
  blocked_by_dentist boolean not null default false,
  blocked_by_patient boolean not null default false,
  unique (patient_id, dentist_id)
);
create index on conversations (dentist_id, last_message_at, id);

create table messages (
  conversation_id uuid not null references conversations,
  sequence integer not null,
  sender_id uuid not null references users,
  id text not null,
  body text not null,
  sent_at timestamptz not null,
  read_at timestamptz,
  primary key (conversation_id, sequence),
  unique (sender_id, id)
);
create index on messages (sender_id, sent_at);
create index unread_messages on messages (conversation_id) where read_at is null;

-- Socket.IO passes events that are too large for NOTIFY through this table.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
