import { type Language, printedBarcode, type Product, readStoreUrl, type Recall } from '@scanner/domain';

import type { LiveItem } from '../reader';
import { html, type Markup } from './markup';
import { PAGE_TEXTS, type PageTexts } from './texts';

export function nameOf({ text, product, standInName }: LiveItem, texts: PageTexts): string {
  return text ?? (product?.name || standInName || texts.unknownProduct);
}

export function detailsOf(product: Product | null): string {
  const format = product?.format.replace(/(\d) /g, '$1\u00a0');
  return [product?.makerName || product?.brand, format].filter(Boolean).join(' · ');
}

function recallWarning(recall: Recall, texts: PageTexts): Markup {
  const lots = [...new Set(recall.lots.flatMap(({ lot }) => lot ?? []))].join(', ');
  const hasPage = /^https?:\/\//.test(recall.sheetUrl);
  return html`<div class="recall">
    <strong>${texts.recalled}</strong>
    <p>${[recall.reason, recall.risk].filter(Boolean).join(' · ')}</p>
    ${lots && html`<p>${texts.lots} ${lots}</p>`}
    ${hasPage && html`<a href="${recall.sheetUrl}">${texts.officialSheet}</a>`}
  </div>`;
}

function photo(product: Product | null): Markup {
  return product?.photoUrl ? html`<img src="${product.photoUrl}" alt="" loading="lazy" />` : html``;
}

function grade(product: Product | null): Markup {
  const letter = product?.nutriScore;
  return letter
    ? html`<span class="grade grade-${letter}" role="img" aria-label="Nutri-Score ${letter}">${letter}</span>`
    : html``;
}

function caption({ barcode, product }: LiveItem): Markup {
  return html`<p class="quiet">${detailsOf(product)}</p>
    ${barcode && !product?.name && html`<code>${printedBarcode(barcode)}</code>`}`;
}

function scoreCard({ scoreAvg, voteCount }: Product, language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  const average = scoreAvg?.toLocaleString(language, { minimumFractionDigits: 1 });
  return html`<section class="card">
    <h2>${texts.community}</h2>
    <p>${average ? texts.score(average, voteCount) : texts.tooFewVotes}</p>
  </section>`;
}

function storeButton({ storeUrl }: Product, texts: PageTexts): Markup {
  const store = readStoreUrl(storeUrl ?? '');
  return store.ok ? html`<a class="button" href="${store.url}">${texts.buyAt(store.host)}</a>` : html``;
}

export function productCards(item: LiveItem, language: Language): Markup {
  const texts = PAGE_TEXTS[language];
  const { product } = item;
  return html`${item.activeRecalls.map((recall) => recallWarning(recall, texts))}
    <section class="card row">
      ${photo(product)}
      <div>
        <h1>${nameOf(item, texts)}</h1>
        ${caption(item)}
      </div>
    </section>
    ${
      product?.nutriScore &&
      html`<section class="card row">
        <div><h2>Nutri-Score</h2></div>
        ${grade(product)}
      </section>`
    }
    ${product && scoreCard(product, language)}
    ${
      product?.ingredients &&
      html`<section class="card">
        <h2>${texts.ingredients}</h2>
        <p>${product.ingredients}</p>
      </section>`
    }
    ${product && storeButton(product, texts)}`;
}

export function listRow(item: LiveItem, texts: PageTexts): Markup {
  return html`<li>
    <div class="row">
      ${photo(item.product)}
      <div><strong>${nameOf(item, texts)}</strong>${caption(item)}</div>
      ${item.quantity > 1 && html`<span class="quantity">×${item.quantity}</span>`} ${grade(item.product)}
    </div>
    ${item.activeRecalls.map((recall) => recallWarning(recall, texts))}
  </li>`;
}
