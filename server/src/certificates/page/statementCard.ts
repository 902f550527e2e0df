import type { CourseTable, Statement } from '../statement';
import { html, type Markup } from './markup';

/** The code goes under the name, so that the table fits a phone. */
function courseTable({ heading, aside, columns, rows }: CourseTable): Markup {
  const headings = columns
    .slice(1)
    .map(column => html`<th scope="col">${column}</th>`);
  const lines = rows.map(
    ([code = '', name = '', ...rest]) =>
      html`<tr>
        <td>${name} <small>${code}</small></td>
        ${rest.map(cell => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <caption>
      ${heading}
      <span>${aside}</span>
    </caption>
    <tr>
      ${headings}
    </tr>
    ${lines}
  </table>`;
}

export function statementCard(statement: Statement): Markup {
  return html`<section>
    <h2>${statement.title}</h2>
    <p>${statement.opening}</p>
    <p class="holder">${statement.holder}</p>
    <small>${statement.identity}</small>
    <p>${statement.claim}</p>
    ${statement.tables.map(courseTable)}
    ${statement.totals.map(total => html`<p class="total">${total}</p>`)}
    ${statement.notes.map(note => html`<small>${note}</small>`)}
    <p>${statement.closing}</p>
  </section>`;
}
