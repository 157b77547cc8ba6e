create extension if not exists unaccent;

-- Text as search compares it: without case or accents.
create function fold(text) returns text language sql immutable strict parallel safe
  as $$ select lower(public.unaccent('public.unaccent', $1)) $$;

create type language as enum ('en', 'es');
create type device_platform as enum ('ios', 'android');

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account has been erased.
  email text unique,
  name text not null default '',
  search_name text not null generated always as (fold(name)) stored,
  phone text,
  language language not null default 'en',
  wants_reminders boolean not null default true,
  wants_waitlist boolean not null default true,
  wants_offers boolean not null default true,
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);
create index on users (search_name, id);
create index on users (deletion_requested_at) where deletion_requested_at is not null and email is not null;

create table sign_in_codes (
  seq bigint primary key generated always as identity,
  email text not null,
  code_hash text not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (email);

-- One row for each signed-in device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Counts token rotations. `received_generation` is the latest that the device is known to hold.
  generation integer not null default 0,
  received_generation integer not null default 0,
  rotated_at timestamptz not null,
  device_token text unique,
  device_platform device_platform
);
create index on sessions (user_id);
create index on sessions (rotated_at);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null
);
create index on refresh_tokens (session_id);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Replies to requests that carried an Idempotency-Key.
create table stored_replies (
  user_id uuid not null references users,
  key text not null,
  fingerprint text not null,
  reply json not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on stored_replies (created_at);
