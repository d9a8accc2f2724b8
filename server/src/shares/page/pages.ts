import {
  APP_NAME,
  APP_PATH,
  APP_SCHEME,
  type DataCredit,
  type Language,
  LIMITS,
  RECALL_TIME_ZONE,
  recallFreshness,
} from '@scanner/domain';

import type { LiveShare } from '../reader';
import { detailsOf, listRow, nameOf, productCards } from './cards';
import { html, type Markup } from './markup';
import { STYLE } from './style';
import { PAGE_TEXTS } from './texts';

export interface Visit {
  language: Language;
  origin: string;
  now: Date;
}

/** What a messaging app shows of the link. */
interface Preview {
  title: string;
  description: string;
  path?: string;
  photoPath?: string | null;
}

const NAMES_IN_PREVIEW = 5;
const OPEN_SOURCES: [DataCredit, Markup][] = [
  ['openFoodFacts', html`<a href="https://world.openfoodfacts.org">Open Food Facts</a>`],
  ['openBeautyFacts', html`<a href="https://world.openbeautyfacts.org">Open Beauty Facts</a>`],
];

function frame({ language, origin }: Visit, preview: Preview, main: Markup, footer?: Markup): Markup {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${preview.title} · ${APP_NAME}</title>
        <meta name="description" content="${preview.description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="${APP_NAME}" />
        <meta property="og:title" content="${preview.title}" />
        <meta property="og:description" content="${preview.description}" />
        ${preview.path && html`<meta property="og:url" content="${origin}${preview.path}" />`}
        ${preview.photoPath && html`<meta property="og:image" content="${origin}${preview.photoPath}" />`}
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="data:," />
        ${STYLE}
      </head>
      <body>
        <header>${APP_NAME}</header>
        <main>${main}</main>
        ${footer}
      </body>
    </html>`;
}

function recallsLine({ feed }: LiveShare, { language, now }: Visit): Markup {
  if (!feed) return html``;
  const texts = PAGE_TEXTS[language];
  const freshness = recallFreshness(feed, now);
  if (freshness === 'samples') return html`<p class="caution">${texts.recallsSamples}</p>`;
  if (feed.recallsCheckedAt === null) return html`<p class="caution">${texts.recallsNever}</p>`;
  const day = new Date(feed.recallsCheckedAt).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: RECALL_TIME_ZONE,
  });
  return html`<p class="${freshness === 'stale' && 'caution'}">${texts.recallsLoaded(day)}</p>`;
}

function footer(share: LiveShare, visit: Visit): Markup {
  const credits = share.items.flatMap(({ product }) => product?.credits ?? []);
  const creditLines = OPEN_SOURCES.filter(([credit]) => credits.includes(credit)).map(
    ([, source]) =>
      html`<p>
        ${PAGE_TEXTS[visit.language].dataFrom} ${source} (<a
          href="https://opendatacommons.org/licenses/odbl/1-0/"
          >ODbL</a
        >)
      </p>`,
  );
  return html`<footer>${recallsLine(share, visit)}${creditLines}</footer>`;
}

export function sharePage(share: LiveShare, visit: Visit): Markup {
  const { token, items } = share;
  const texts = PAGE_TEXTS[visit.language];
  const single = share.kind === 'product' ? items[0] : undefined;
  const title = single ? nameOf(single, texts) : texts[share.list ?? 'repurchase'];
  const names = items.slice(0, NAMES_IN_PREVIEW).map((item) => nameOf(item, texts));
  const description = [
    items.some((item) => item.recalled) && (single ? texts.recalled : texts.listRecalled),
    single ? detailsOf(single.product) : `${names.join(', ')}${items.length > names.length ? '…' : ''}`,
  ];
  const preview = {
    title,
    description: description.filter(Boolean).join(' · '),
    path: `/s/${token}`,
    photoPath: items.find((item) => item.product?.photoUrl)?.product?.photoUrl,
  };

  const buttons = html`<a class="button main" href="${APP_PATH}/share/${token}">${texts.openInBrowser}</a>
    <a class="button" href="${APP_SCHEME}://share/${token}">${texts.openInApp}</a>`;
  const main = single
    ? html`${productCards(single, visit.language)}${buttons}`
    : html`<h1>${title}</h1>
        ${items.some((item) => item.recalled) && html`<p class="recall"><strong>${texts.listRecalled}</strong></p>`}
        <ul>
          ${items.map((item) => listRow(item, texts))}
        </ul>
        ${buttons}`;
  return frame(visit, preview, main, footer(share, visit));
}

export function problemPage(status: number, visit: Visit): Markup {
  const texts = PAGE_TEXTS[visit.language];
  const previews: Record<number, Preview> = {
    404: { title: texts.missing, description: texts.missingAdvice },
    410: { title: texts.expired, description: texts.expiredAdvice(LIMITS.shareDays) },
  };
  const preview = previews[status] ?? { title: texts.unavailable, description: texts.unavailableAdvice };
  return frame(
    visit,
    preview,
    html`<section class="card">
        <h1>${preview.title}</h1>
        <p class="quiet">${preview.description}</p>
      </section>
      <a class="button main" href="${APP_PATH}/">${texts.scanProduct}</a>`,
  );
}
