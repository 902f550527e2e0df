import { setTimeout as pause } from 'node:timers/promises';

export const startImport = (person, kind, content, query = {}) =>
  person.api.imports.startImport({
    params: { kind },
    query,
    file: new File(
      [Array.isArray(content) ? content.join('\n') : content],
      `${kind}.csv`,
    ),
  });

export async function outcomeOfImport(person, { id }) {
  const report = await person.api.imports.getImport({ params: { id } });
  return report.status === 'running'
    ? pause(20).then(() => outcomeOfImport(person, { id }))
    : report;
}

/** Imports lines of text, or bytes, and waits for the report. */
export const runImport = async (person, kind, content, query = {}) =>
  outcomeOfImport(person, await startImport(person, kind, content, query));

/** `[added, changed, unchanged]`, or each fault as `row column code`. */
export async function imported(person, kind, content, query = {}) {
  const { status, added, changed, unchanged, faults } = await runImport(
    person,
    kind,
    content,
    query,
  );
  return status === 'done' ? [added, changed, unchanged] : placesOf(faults);
}

export const placesOf = remarks =>
  remarks.map(({ row, column, code }) =>
    [row, column, code].filter(Boolean).join(' '),
  );
