-- A confirmed booking reads as completed once it has ended.
create type booking_status as enum ('pending', 'confirmed', 'cancelled');
create type guest_status as enum ('invited', 'accepted', 'declined');
create type game_level as enum ('any', 'beginner', 'intermediate', 'advanced');

create table bookings (
  id uuid primary key,
  club_id uuid not null,
  owner_id uuid not null,
  type booking_type not null,
  court_id uuid not null,
  coach_id uuid check ((coach_id is not null) = (type = 'lesson')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status booking_status not null default 'pending',
  price integer not null check (price >= 0),
  -- The payment that confirmed it. A hold that was never paid has none.
  payment_id uuid check (status <> 'confirmed' or payment_id is not null),
  paid_with payment_method,
  terms jsonb not null,
  -- How many can play, the owner included.
  capacity integer not null check (capacity > 0),
  version integer not null default 1,
  -- When its next reminder is due, if one is.
  remind_at timestamptz,
  split_ways integer check (split_ways >= 2),
  game_level game_level,
  game_note text,
  created_at timestamptz not null,
  unique (club_id, ends_at, id),
  foreign key (club_id, owner_id) references club_memberships,
  foreign key (club_id, court_id) references courts (club_id, id),
  foreign key (club_id, coach_id) references coaches (club_id, id),
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create index on bookings (owner_id, club_id, ends_at);
create index on bookings (remind_at) where remind_at is not null;
create index on bookings (club_id, starts_at) where game_level is not null;

create table booking_guests (
  -- Renewed when a friend leaves or comes back, so that it tells who came after whom.
  seq bigint not null generated always as identity,
  club_id uuid not null,
  booking_id uuid not null,
  user_id uuid not null,
  status guest_status not null,
  share_paid boolean not null default false,
  -- The booking's, so that a player's upcoming invites are found without reading their past.
  ends_at timestamptz not null,
  primary key (booking_id, user_id),
  foreign key (club_id, ends_at, booking_id) references bookings (club_id, ends_at, id)
    on update cascade,
  foreign key (club_id, user_id) references club_memberships
);
create index on booking_guests (user_id, club_id, ends_at);

-- A closure claims whatever of its time no program's session, or earlier closure, has.
create table closures (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  court_ids uuid[] not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  reason text not null
);
create index on closures (club_id, ends_at);

create table slot_alerts (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  user_id uuid not null,
  sport sport not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  unique (user_id, club_id, sport, starts_at, ends_at),
  foreign key (club_id, user_id) references club_memberships
);
create index on slot_alerts (club_id, ends_at);

-- A work queue of deleted claims that overlap a slot alert, consumed by sendSlotAlerts. A trigger
-- fills it, so that every way of releasing time is covered without an extra query or lock.
create table released_claims (
  seq bigint primary key generated always as identity,
  club_id uuid not null,
  resource_id uuid not null,
  holder_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  foreign key (club_id, resource_id) references resources (club_id, id)
);

create function enqueue_released_claim() returns trigger language plpgsql as $$
begin
  insert into released_claims (club_id, resource_id, holder_id, starts_at, ends_at)
  select old.club_id, old.resource_id, old.holder_id, old.starts_at, old.ends_at
  where exists (
    select from slot_alerts
    where club_id = old.club_id and ends_at > old.starts_at and starts_at < old.ends_at
  );
  return null;
end $$;

create trigger enqueue_released_claim after delete on claims
  for each row execute function enqueue_released_claim();
