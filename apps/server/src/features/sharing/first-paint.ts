// What people see while the app's script is on its way. Its styles are in the app's index.html.
import type { Ad, AdCard } from '@swapshelf/contracts/ads';
import type { Locale } from '@swapshelf/contracts/fields';
import { SERVED_REPLIES_ID, type ServedReplies } from '@swapshelf/contracts/served-replies';
import { translator } from '../../platform/translate.ts';
import { adRow } from '../mail/ad-row.ts';
import { markup, type Markup } from '../mail/markup.ts';
import { jsonBlock } from './page-head.ts';

/** As many as a phone shows without scrolling. */
const CARDS = 4;

const describe = (ad: AdCard, locale: Locale) =>
  adRow(ad, { t: translator(locale), locale, timeZone: 'UTC' });

const picture = (url: string | null | undefined) =>
  url && markup`<img src="${url}" alt="" fetchpriority="high" />`;

function card(ad: AdCard, locale: Locale) {
  const { path, coverUrl, title, price, details = [] } = describe(ad, locale);
  return markup`<a href="${path}"><div>${picture(coverUrl)}</div><b>${title}</b><strong>${price}</strong><small>${details.join(' · ')}</small></a>`;
}

function shelves(ads: AdCard[], isDemo: boolean | undefined, locale: Locale) {
  const t = translator(locale);
  const cards = ads.slice(0, CARDS).map((ad) => card(ad, locale));
  return markup`<header class="tall"><h1>${t('ui.appName')}</h1></header><div class="shelves">${isDemo && markup`<small>${t('browse.demo')}</small>`}${cards}</div>`;
}

function summary(ad: Ad, locale: Locale) {
  const { title, price, details = [] } = describe(ad, locale);
  const stage = picture(ad.photos[0]?.url ?? ad.game.screenshotUrls[0]);
  return markup`<header><h1>${translator(locale)('adDetail.title')}</h1></header><article>${stage}<h2>${title}</h2><p>${details.join(' · ')}</p><strong>${price}</strong></article>`;
}

function contentOf({ ad, newest, config }: ServedReplies, locale: Locale): Markup | undefined {
  if (ad) return summary(ad, locale);
  return newest?.items.length ? shelves(newest.items, config?.demo, locale) : undefined;
}

/** Adds the first screen to the app's page: as HTML for people, and as data for the app. */
export function withFirstPaint(page: string, replies: ServedReplies, locale: Locale) {
  const content = contentOf(replies, locale);
  const body = markup`${content && markup`<main id="first-paint" lang="${locale}">${content}</main>`}${jsonBlock(markup`type="application/json" id="${SERVED_REPLIES_ID}"`, replies)}</body>`;
  // The build keeps the link to the ad screen's script in a template, since only this page needs it.
  const preloading = replies.ad
    ? page.replace(/<template id="ad-screen">(.*?)<\/template>/s, '$1')
    : page;
  return preloading.replace('</body>', () => body.source);
}
