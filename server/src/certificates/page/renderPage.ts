import { longDate, type Language } from '@aulario/contract';
import { mark, type tones } from '../brand';
import type { Facts } from '../facts';
import { statementOf } from '../statement';
import { wording } from '../wording';
import { html, type Markup } from './markup';
import { statementCard } from './statementCard';
import { styleSheet } from './styleSheet';

export type Finding =
  | { facts: Facts; revokedOn: null; hasChanged: boolean }
  | { facts: null; revokedOn: string };

interface Check {
  institution: string;
  language: Language;
  /** Empty until someone types one. */
  code: string;
  finding: Finding | undefined;
}

function outcome({ code, finding, language }: Check): Markup[] {
  const words = wording[language].check;
  const verdict = (
    tone: keyof typeof tones,
    title: string,
    hint: string,
  ): Markup =>
    html`<section class="verdict ${tone}">
      <h1>${title}</h1>
      <p><strong>${code}</strong></p>
      <p>${hint}</p>
    </section>`;

  if (!finding) {
    return [verdict('waiting', words.unknown, words.unknownHint)];
  }
  if (!finding.facts) {
    const day = longDate(finding.revokedOn, language);
    return [verdict('bad', words.revoked, words.revokedHint(day))];
  }
  return [
    finding.hasChanged
      ? verdict('waiting', words.changed, words.changedHint)
      : verdict('good', words.valid, words.validHint),
    statementCard(statementOf(finding.facts, language)),
  ];
}

function codeForm({ code, finding, language }: Check): Markup {
  const { check: words, checkCode } = wording[language];
  const title = finding ? words.another : words.title;
  return html`<section>
    ${code ? html`<h2>${title}</h2>` : html`<h1>${title}</h1>`}
    <p>${words.hint}</p>
    <form>
      <label for="code">${checkCode}</label>
      <input
        id="code"
        name="code"
        value="${finding ? '' : code}"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        required
        maxlength="60"
        autocomplete="off"
        autocapitalize="characters"
        spellcheck="false"
      />
      <input type="hidden" name="lang" value="${language}" />
      <button>${words.submit}</button>
    </form>
  </section>`;
}

export function renderPage(check: Check): string {
  const { institution, language, code } = check;
  const words = wording[language];
  const other = language === 'es' ? 'en' : 'es';
  const translation = `?code=${code}&lang=${other}`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${words.check.title} · ${institution}</title>
        ${styleSheet}
      </head>
      <body>
        <header>
          <svg viewBox="0 0 ${mark.size} ${mark.size}" aria-hidden="true">
            <path fill-rule="evenodd" d="${mark.path}" />
          </svg>
          <p><strong>${institution}</strong> <small>${words.office}</small></p>
          <a href="${translation}" lang="${other}">
            ${wording[other].languageName}
          </a>
        </header>
        <main>${code && outcome(check)} ${codeForm(check)}</main>
      </body>
    </html>`.source;
}
