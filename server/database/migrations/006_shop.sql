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
  stock integer not null check (stock >= 0),
  retired boolean not null default false,
  primary key (club_id, sku),
  foreign key (club_id, product_id) references products (club_id, id)
);
create index on variants (product_id);
