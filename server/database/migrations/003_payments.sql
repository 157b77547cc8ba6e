create type booking_type as enum ('court', 'lesson', 'ballMachine');
create type checkout_kind as enum
  ('booking', 'move', 'share', 'enrollment', 'order', 'pack', 'subscription', 'renewal', 'topup');
create type checkout_status as enum ('open', 'paid', 'released');
create type payment_method as enum ('card', 'credit', 'pack', 'membership');
create type refund_destination as enum ('card', 'credit', 'pack');
create type refund_reason as enum ('cancelled', 'moved', 'share', 'club', 'unfulfilled');
create type refund_status as enum ('pending', 'succeeded');
create type credit_reason as enum ('topup', 'refund', 'purchase', 'booking');

create table checkouts (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  user_id uuid not null,
  kind checkout_kind not null,
  -- What is being bought. Its lock guards the checkout, its payments and their refunds.
  subject_id uuid not null,
  label text not null,
  play_at timestamptz,
  amount integer not null check (amount >= 0),
  currency text not null,
  pack_type booking_type,
  included boolean not null,
  -- Whatever the seller needs in order to fulfil it.
  details jsonb,
  status checkout_status not null default 'open',
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (club_id, id),
  foreign key (club_id, user_id) references club_memberships
);
create index on checkouts (subject_id);
create index on checkouts (user_id) where status = 'open';
create index on checkouts (expires_at) where status = 'open';

create table payments (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null,
  user_id uuid not null,
  checkout_id uuid not null,
  method payment_method not null,
  -- For a pack, the value of the session used.
  amount integer not null check (amount >= 0),
  -- The sum of its refunds, kept here so that the database refuses one too many.
  refunded integer not null default 0 check (refunded between 0 and amount),
  provider_ref text unique check ((provider_ref is not null) = (method = 'card')),
  created_at timestamptz not null,
  unique (club_id, id),
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, checkout_id) references checkouts (club_id, id)
);
create index on payments (checkout_id);
create index on payments (club_id, user_id, seq);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null,
  payment_id uuid not null,
  amount integer not null check (amount >= 0),
  destination refund_destination not null,
  reason refund_reason not null,
  status refund_status not null,
  created_at timestamptz not null,
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create index on refunds (payment_id);

create table credit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null,
  user_id uuid not null,
  amount integer not null check (amount <> 0),
  reason credit_reason not null,
  -- Null for credit added or taken at the desk.
  payment_id uuid,
  created_at timestamptz not null,
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create index on credit_entries (club_id, user_id, seq);

create table pack_products (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  key text not null,
  position integer not null,
  name text not null,
  sessions integer not null check (sessions > 0),
  applies_to booking_type not null,
  price integer not null check (price >= 0),
  valid_days integer not null check (valid_days > 0),
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id)
);

-- A pack keeps the terms it was sold under.
create table packs (
  id uuid primary key,
  club_id uuid not null,
  user_id uuid not null,
  pack_product_id uuid not null,
  name text not null,
  sessions integer not null,
  applies_to booking_type not null,
  price integer not null,
  remaining integer not null check (remaining between 0 and sessions),
  expires_at date not null,
  unique (club_id, id),
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, pack_product_id) references pack_products (club_id, id)
);
create index on packs (club_id, user_id, expires_at);

create table pack_uses (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  club_id uuid not null,
  pack_id uuid not null,
  payment_id uuid not null,
  change integer not null check (change in (-1, 1)),
  created_at timestamptz not null,
  unique (payment_id, change),
  foreign key (club_id, pack_id) references packs (club_id, id),
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create index on pack_uses (pack_id);
