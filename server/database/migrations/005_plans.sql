create type plan_period as enum ('month', 'year');
create type subscription_status as enum ('active', 'past_due', 'cancelled');

create table plans (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  key text not null,
  position integer not null,
  name text not null,
  price integer not null check (price >= 0),
  period plan_period not null,
  perks text not null,
  includes text[] not null,
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id)
);

create table subscriptions (
  id uuid primary key,
  club_id uuid not null,
  user_id uuid not null,
  plan_id uuid not null,
  status subscription_status not null,
  -- What the period that was paid for includes, whatever the plan says by now.
  includes text[] not null,
  -- Renewals keep this anniversary.
  started_on date not null,
  renews_at date not null,
  auto_renew boolean not null,
  bought_with payment_method not null,
  -- When it next has to be renewed, retried or ended.
  due_at timestamptz not null,
  -- The automatic renewal attempt whose outcome is not recorded yet. It is retried until it is.
  charging_checkout_id uuid,
  -- The saved card that the attempt charges; null when it is paid from credit.
  charging_card text check (charging_card is null or charging_checkout_id is not null),
  foreign key (club_id, charging_checkout_id) references checkouts (club_id, id),
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, plan_id) references plans (club_id, id)
);
create unique index on subscriptions (club_id, user_id, plan_id) where status <> 'cancelled';
create index on subscriptions (due_at) where status <> 'cancelled';
