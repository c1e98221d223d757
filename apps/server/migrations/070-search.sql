create extension if not exists cube;

-- What Browse filters and sorts by, in forms that are quick to compare. A trigger derives them, so
-- no writer can forget to. features/search/search-columns.ts holds the same encodings for queries.
alter table ads
  -- The sorting price negated, so that every order runs downwards with the id as its tie-break.
  add column price_rank integer,
  -- One bit for each sales method and region.
  add column traits smallint,
  -- The square of a quarter-degree grid.
  add column cell integer,
  -- The position in space, in km. Straight lines between such points rank as great circles do.
  add column point cube;

create function derive_search_columns() returns trigger language plpgsql as $$
begin
  new.price_rank := -coalesce(new.price_cents, new.min_offer_cents, 2000000000);
  new.traits := (new.price_mode <> 'swap_only')::int
    + 2 * (new.exchange_mode <> 'off')::int
    + 4 * new.cod_enabled::int
    + 8 * new.in_person::int
    + case new.region when 'PAL' then 16 when 'NTSC-U' then 32 when 'NTSC-J' then 64 else 128 end;
  new.cell := floor((new.lat + 90) * 4)::int * 1440 + floor((new.lng + 180) * 4)::int % 1440;
  new.point := cube(array[
    6371.0087 * cosd(new.lat) * cosd(new.lng),
    6371.0087 * cosd(new.lat) * sind(new.lng),
    6371.0087 * sind(new.lat)
  ]);
  return new;
end $$;

create trigger derive_search_columns before insert or update on ads
  for each row execute function derive_search_columns();

-- Each index holds one order of the active ads and carries every column that a filter reads, so
-- that a page is found without visiting the table. docs/search.md says which query walks which.
create index browse_newest on ads (created_at, id)
  include (price_rank, traits, version, platform_id, game_id, seller_id, point)
  where status = 'active';
create index browse_platform_newest on ads (platform_id, created_at, id)
  include (price_rank, traits, version, game_id, seller_id, point)
  where status = 'active';
create index browse_game_newest on ads (game_id, created_at, id)
  include (price_rank, traits, version, platform_id, seller_id, point)
  where status = 'active';
create index browse_cell_newest on ads (cell, created_at, id)
  include (price_rank, traits, version, platform_id, game_id, seller_id, point)
  where status = 'active';

create index browse_cheapest on ads (price_rank, id)
  include (created_at, traits, version, platform_id, game_id, seller_id, point)
  where status = 'active';
create index browse_platform_cheapest on ads (platform_id, price_rank, id)
  include (created_at, traits, version, game_id, seller_id, point)
  where status = 'active';
create index browse_cell_cheapest on ads (cell, price_rank, id)
  include (created_at, traits, version, platform_id, game_id, seller_id, point)
  where status = 'active';

create index browse_nearest on ads using gist (point)
  include (id, created_at, price_rank, traits, version, platform_id, game_id, seller_id)
  where status = 'active';

create index browse_point on ads (point, id) where status = 'active';

-- What OpenSearch has yet to learn. A row is added in the transaction that changes its subject and
-- removed once the cluster has confirmed the write, so no change is lost to a crash.
create table search_backlog (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('ads', 'games')),
  subject_id text not null
);
