create type program_kind as enum ('program', 'clinic', 'league');
create type enrollment_status as enum
  ('pending', 'enrolled', 'waitlisted', 'offered', 'expired', 'withdrawn');

create table programs (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  key text not null,
  kind program_kind not null,
  title text not null,
  sport sport,
  description text not null,
  capacity integer not null check (capacity > 0),
  price integer not null check (price >= 0),
  starts_on date not null,
  ends_on date not null,
  weekly jsonb not null,
  -- When the first session starts, the last one starts, and the last one ends.
  starts_at timestamptz not null,
  closes_at timestamptz not null,
  ends_at timestamptz not null,
  cancelled boolean not null default false,
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id)
);
create index on programs (club_id) where not retired and not cancelled;

-- Each holds its own claims.
create table program_sessions (
  id uuid primary key,
  seq bigint not null generated always as identity,
  club_id uuid not null,
  program_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  court_ids uuid[] not null,
  coach_id uuid,
  -- All that it claims: its courts, the ground that they share, and its coach.
  resource_ids uuid[] not null,
  published_at timestamptz not null,
  foreign key (club_id, program_id) references programs (club_id, id),
  foreign key (club_id, coach_id) references coaches (club_id, id)
);
create index on program_sessions (program_id, starts_at);

create table enrollments (
  id uuid primary key default gen_random_uuid(),
  -- The order of the queue.
  seq bigint not null generated always as identity,
  club_id uuid not null,
  program_id uuid not null,
  user_id uuid not null,
  status enrollment_status not null,
  hold_expires_at timestamptz check (status <> 'pending' or hold_expires_at is not null),
  offer_expires_at timestamptz check (status <> 'offered' or offer_expires_at is not null),
  -- Until when an unpaid place is kept; from then on it counts as free.
  reserved_until timestamptz generated always as
    (case status when 'pending' then hold_expires_at when 'offered' then offer_expires_at end) stored,
  payment_id uuid check (status <> 'enrolled' or payment_id is not null),
  terms jsonb not null,
  created_at timestamptz not null,
  foreign key (club_id, program_id) references programs (club_id, id),
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create unique index on enrollments (program_id, user_id) where status not in ('expired', 'withdrawn');
create index on enrollments (program_id, status, seq);
create index on enrollments (user_id, program_id, seq);
create index on enrollments (reserved_until) where reserved_until is not null;

create table standings (
  club_id uuid not null,
  program_id uuid not null,
  -- Its place in the club's file, which orders rows that share a rank.
  position integer not null,
  participant_name text not null,
  played integer not null check (played >= 0),
  won integer not null check (won >= 0),
  lost integer not null check (lost >= 0),
  points integer not null,
  primary key (program_id, position),
  foreign key (club_id, program_id) references programs (club_id, id)
);
