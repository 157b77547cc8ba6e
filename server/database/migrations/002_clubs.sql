create extension if not exists btree_gist;

create type sport as enum ('padel', 'pickleball', 'tennis');
create type membership_status as enum ('active', 'left');
create type claim_kind as enum ('booking', 'program', 'closure');

create table clubs (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  name text not null,
  search_name text not null generated always as (fold(name)) stored,
  timezone text not null,
  join_code text not null unique check (join_code = upper(join_code)),
  listed boolean not null,
  contact jsonb not null,
  features jsonb not null,
  policy jsonb not null,
  hours jsonb not null,
  -- Replaced whenever the club, its courts or its coaches change.
  revision uuid not null default gen_random_uuid()
);

-- Volatile, so it takes a new snapshot: it sees a revision that was committed while the calling
-- statement waited for a lock.
create function get_current_revision(club_id uuid) returns uuid language plpgsql volatile
  as $$ begin return (select revision from clubs where id = club_id); end $$;

create table club_memberships (
  id uuid not null unique default gen_random_uuid(),
  club_id uuid not null references clubs,
  user_id uuid not null references users,
  status membership_status not null default 'active',
  barred boolean not null default false check (not barred or status = 'left'),
  joined_at timestamptz not null,
  -- The sum of the member's credit entries, kept here so that the database refuses an overdraft.
  credit bigint not null default 0 check (credit >= 0),
  saved_card text,
  primary key (club_id, user_id)
);
create index on club_memberships (user_id);

-- Whatever has time to claim: a court or a coach.
create table resources (
  id uuid primary key,
  club_id uuid not null references clubs,
  unique (club_id, id)
);

create table courts (
  id uuid primary key,
  club_id uuid not null,
  key text not null,
  position integer not null,
  name text not null,
  sport sport not null,
  capacity integer not null check (capacity > 0),
  note text,
  rate_per_hour integer not null check (rate_per_hour >= 0),
  peak jsonb not null,
  has_ball_machine boolean not null,
  ball_machine_fee_per_hour integer not null check (ball_machine_fee_per_hour >= 0),
  covers uuid[] not null,
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id),
  foreign key (club_id, id) references resources (club_id, id)
);

create table coaches (
  id uuid primary key,
  club_id uuid not null,
  key text not null,
  position integer not null,
  name text not null,
  photo_url text,
  sports text[] not null,
  rate_per_hour integer not null check (rate_per_hour >= 0),
  hours jsonb,
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id),
  foreign key (club_id, id) references resources (club_id, id)
);

create table claims (
  seq bigint primary key generated always as identity,
  club_id uuid not null,
  resource_id uuid not null,
  holder_id uuid not null,
  -- How the grid labels it.
  kind claim_kind not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- Set while the time is only held; from then on the claim counts as free.
  expires_at timestamptz,
  foreign key (club_id, resource_id) references resources (club_id, id),
  -- A holder may overlap itself, which is how a booking moves by half an hour.
  -- With a plain holder_id column, the planner scans this whole index for a lookup by holder.
  constraint claims_never_overlap exclude using gist
    (resource_id with =, tstzrange(starts_at, ends_at) with &&, uuid_send(holder_id) with <>)
);
create index on claims (holder_id);
create index on claims (expires_at) where expires_at is not null;
create index on claims (club_id, ends_at, starts_at);
