create type order_status as enum ('pending', 'cancelled', 'paid', 'ready', 'collected', 'refunded');

create table products (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  key text not null,
  position integer not null,
  name text not null,
  category text not null,
  price integer not null check (price >= 0),
  image_url text,
  retired boolean not null default false,
  unique (club_id, key),
  unique (club_id, id)
);

create table variants (
  club_id uuid not null,
  sku text not null,
  product_id uuid not null,
  position integer not null,
  label text not null,
  -- What is unsold, held or not.
  stock integer not null check (stock >= 0),
  retired boolean not null default false,
  primary key (club_id, sku),
  foreign key (club_id, product_id) references products (club_id, id)
);
create index on variants (product_id);

create table orders (
  id uuid primary key,
  seq bigint not null generated always as identity,
  club_id uuid not null,
  user_id uuid not null,
  -- As they were sold, whatever the products say by now.
  lines jsonb not null,
  total integer not null check (total >= 0),
  status order_status not null default 'pending',
  payment_id uuid check ((payment_id is null) = (status in ('pending', 'cancelled'))),
  pickup_code text not null,
  created_at timestamptz not null,
  unique (club_id, id),
  unique (club_id, pickup_code),
  foreign key (club_id, user_id) references club_memberships,
  foreign key (club_id, payment_id) references payments (club_id, id)
);
create index on orders (club_id, user_id, seq) where payment_id is not null;
create index on orders (club_id, created_at);

-- Stock that an unpaid order keeps from other players. From `expires_at` it counts as free.
create table stock_holds (
  club_id uuid not null,
  order_id uuid not null,
  sku text not null,
  qty integer not null check (qty > 0),
  expires_at timestamptz not null,
  primary key (order_id, sku),
  foreign key (club_id, order_id) references orders (club_id, id),
  foreign key (club_id, sku) references variants
);
create index on stock_holds (club_id, sku);
