import { acceptBytes } from '../../platform/http/bodies.ts';
import type { Platform } from '../../platform/platform.ts';
import { preferredLocale, translator } from '../../platform/translate.ts';
import { buttonStyle, frame, HTML_TYPE, paragraph } from '../mail/layout-html.ts';
import { markup } from '../mail/markup.ts';
import { UNSUBSCRIBE_PATH, type Unsubscribing } from './unsubscribing.ts';

function page(step: 'ask' | 'done' | 'broken', language: string | undefined) {
  const locale = preferredLocale(language);
  const say = (part: string) => translator(locale)(`mail.alerts.unsubscribe.${step}.${part}`);
  const action =
    step === 'ask'
      ? markup`<form method="post"><button style="${buttonStyle}">${say('action')}</button></form>`
      : markup`<a href="/account" style="${buttonStyle}">${say('action')}</a>`;
  const body = markup`${paragraph(say('text'))}<div style="margin:20px 0 14px">${action}</div>`;
  return frame({ locale, title: say('title'), body });
}

/** RFC 8058. Scanners open every link in a mail, so only a POST changes anything. */
export function unsubscribeRoutes({ server }: Platform, unsubscribing: Unsubscribing) {
  server.register(async (scope) => {
    // Providers post either form encoding. The token in the address says all that is needed.
    acceptBytes(scope);
    scope.route<{ Params: { '*': string } }>({
      method: ['GET', 'POST'],
      url: `${UNSUBSCRIBE_PATH}/*`,
      bodyLimit: 4096,
      // One provider posts for many members.
      config: { rateLimit: false },
      async handler({ method, params, headers }, reply) {
        const language = headers['accept-language'];
        const memberId = unsubscribing.memberOf(params['*']);
        reply.type(HTML_TYPE).header('cache-control', 'no-store').header('x-robots-tag', 'noindex');
        if (!memberId) return reply.code(404).send(page('broken', language));
        if (method !== 'POST') return page('ask', language);
        await unsubscribing.unsubscribe(memberId);
        return page('done', language);
      },
    });
  });
}
