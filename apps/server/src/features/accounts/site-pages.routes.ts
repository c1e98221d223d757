import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sitePagePath, sitePages } from '@swapshelf/contracts/accounts';
import { OperatorError } from '../../platform/operator-error.ts';
import type { Platform } from '../../platform/platform.ts';
import { preferredLocale, translator } from '../../platform/translate.ts';
import { frame, HTML_TYPE, paragraph } from '../mail/layout-html.ts';
import { markup, type Markup } from '../mail/markup.ts';

const PAGE_FILE = new RegExp(`^(${sitePages.join('|')})(\\.[a-z]{2})?\\.html$`);

/** The operator's own HTML, by file name. It is trusted, as the settings are. */
async function readPages(folder: string | undefined) {
  const pages = new Map<string, Markup>();
  if (!folder) return pages;
  const names = await readdir(folder).catch(() => {
    throw new OperatorError('LEGAL_PAGES_DIR does not name a folder that can be read.');
  });
  for (const name of names.filter((each) => PAGE_FILE.test(each))) {
    pages.set(name, { source: await readFile(join(folder, name), 'utf8') });
  }
  return pages;
}

/** Terms, privacy notice and contact: `terms.de.html` for German readers, else `terms.html`. */
export async function sitePagesRoutes({ server, config, checks }: Platform, folder?: string) {
  const files = await readPages(folder);

  for (const page of sitePages) {
    server.get<{ Querystring: { lang?: unknown } }>(sitePagePath(page), (request, reply) => {
      const { lang = request.headers['accept-language'] } = request.query;
      const locale = preferredLocale(typeof lang === 'string' ? lang : undefined);
      const t = translator(locale);
      const body =
        files.get(`${page}.${locale}.html`) ??
        files.get(`${page}.html`) ??
        paragraph(t('mail.accounts.pages.missing'));
      const footer = markup`<a href="/" style="display:inline-block;padding:12px 0;color:inherit;font-size:16px;font-weight:700">${t('mail.accounts.pages.back')}</a>`;
      const title = t(`accounts.pages.${page}`);
      return reply.type(HTML_TYPE).send(frame({ locale, title, body, footer }));
    });
  }

  if (!config.isPublic) return;
  checks.add('Legal pages', () => {
    const missing = sitePages.map((page) => `${page}.html`).filter((name) => !files.has(name));
    return missing.length === 0
      ? Promise.resolve('terms, privacy notice and contact are there')
      : Promise.reject(new Error(`LEGAL_PAGES_DIR must hold ${missing.join(', ')}`));
  });
}
