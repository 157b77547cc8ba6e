create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null,
  user_id uuid not null,
  notice jsonb not null,
  -- Kept as an id, so that erasing a player takes their name out of every inbox.
  actor_id uuid,
  read boolean not null default false,
  created_at timestamptz not null,
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, actor_id) references club_memberships
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where not read;
create index on notifications (created_at);

create type announcement_kind as enum ('news', 'offer');

create table announcements (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null references clubs,
  kind announcement_kind not null,
  title text not null,
  body text not null,
  created_at timestamptz not null
);
create index on announcements (club_id, seq);
