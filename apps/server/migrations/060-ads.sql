create table ads (
  id uuid primary key,
  seller_id uuid not null references members (id),
  game_id text not null references games (id),
  platform_id text not null,
  edition text,
  condition text not null,
  region text,
  box_included boolean,
  manual_included boolean,

  price_mode text not null,
  price_cents integer,
  min_offer_cents integer,

  exchange_mode text not null default 'off',
  exchange_game_id text references games (id),
  exchange_platform_id text,
  show_wishlist boolean not null default false,
  top_up_amount_cents integer,
  top_up_payer text,

  in_person boolean not null,
  cod_enabled boolean not null default false,
  delivery_cost_cents integer,

  description text not null default '',
  country text not null,
  town text not null,
  -- The centroid of the place, rounded to two decimals. No reply ever holds it.
  lat double precision not null,
  lng double precision not null,

  status text not null check (status in ('active', 'paused', 'sold', 'held', 'hidden', 'deleted')),
  reserved boolean not null default false,
  expired boolean not null default false,
  -- While an ad is hidden or held: why, and the status that restoring returns it to.
  moderation_reason text,
  restores_to text check (restores_to in ('active', 'paused')),
  -- Rises with every change, so that a search index can tell a late write from a new one.
  version integer not null default 1,
  idempotency_key text,
  -- The posting date. It moves only when an expired ad is resumed.
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);

create index ads_seller on ads (seller_id, status, created_at desc, id desc);
-- With the seller, a shelf finds its owner's ad among a popular game's thousands.
create index ads_game on ads (game_id, platform_id, seller_id, status);
create index ads_exchange_game on ads (exchange_game_id) where exchange_game_id is not null;
create index ads_expiry on ads (expires_at) where status = 'active';
create unique index ads_idempotency on ads (seller_id, idempotency_key)
  where idempotency_key is not null;

create table ad_photos (
  ad_id uuid not null references ads (id) on delete cascade,
  position integer not null,
  photo_id uuid not null references photos (id) on delete cascade,
  primary key (ad_id, position)
);

create index ad_photos_photo on ad_photos (photo_id);
