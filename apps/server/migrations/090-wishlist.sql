create table wishlist_items (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  game_id text not null references games,
  -- Null is "any platform", which counts as a value of its own.
  platform_id text,
  max_price_cents integer,
  max_km integer,
  alerts_on boolean not null default true,
  created_at timestamptz not null,
  unique nulls not distinct (member_id, game_id, platform_id)
);
create index wishlist_items_game on wishlist_items (game_id, member_id);

-- A wish's matches, cheapest first. The expression is `lowestPrice` in wish-match.ts.
-- It carries what a wish filters by and what asking prices read, so neither visits the table.
create index ads_for_wishes
  on ads (game_id, coalesce(least(price_cents, nullif(min_offer_cents, 0)), 2000000000), id)
  include (platform_id, seller_id, price_mode, price_cents, min_offer_cents, lat, lng)
  where status = 'active';

-- One row for a member and an ad, however many wishes match and even after they are removed:
-- this key is what prevents a second e-mail.
create table alerts (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  ad_id uuid not null references ads on delete cascade,
  status text not null check (status in ('pending', 'sent', 'failed', 'skipped')),
  -- The mail that carries it: its own, or a digest.
  mail_id uuid,
  in_digest boolean not null default false,
  -- A later match revives a skipped alert, unless an attempt may have got through.
  maybe_sent boolean not null default false,
  -- The member's day whose allowance it used.
  counted_on text,
  created_at timestamptz not null,
  sent_at timestamptz,
  unique (member_id, ad_id)
);
create index alerts_ad on alerts (ad_id);
create index alerts_mail on alerts (mail_id);

-- The wishes that an alert answers.
create table alert_log (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid not null references alerts on delete cascade,
  wishlist_item_id uuid not null references wishlist_items on delete cascade,
  unique (alert_id, wishlist_item_id)
);
create index alert_log_wish on alert_log (wishlist_item_id);

-- How much of a day's allowance a member has used. `day` is the member's own date.
create table alert_allowances (
  member_id uuid not null references members,
  channel text not null check (channel in ('mail', 'push')),
  day text not null,
  used integer not null,
  primary key (member_id, channel, day)
);
