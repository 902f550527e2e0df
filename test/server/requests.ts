import { on } from './offices';

export const TRAVEL = {
  name: 'Travel grant',
  openTo: ['student'],
  fields: [{ key: 'purpose', label: 'Purpose', type: 'text', required: true }],
  steps: [{ role: 'director' }, { role: 'registrar' }],
};

export const stepsOf = (...roles) => ({ steps: roles.map(role => ({ role })) });

export const fileField = (key, required = false) => ({
  key,
  label: key,
  type: 'attachment',
  required,
});

export async function publishedProcess({ api }, parts = {}) {
  const draft = await api.processes.createProcess({
    body: { ...TRAVEL, ...parts },
  });
  return api.processes.publishProcess(on(draft));
}

export const openProcesses = async person =>
  (await person.api.processes.listOpenProcesses({ query: {} })).items;

export const draftRequest = (
  person,
  process,
  answers = { purpose: 'A congress' },
  more = {},
) =>
  person.api.requests.createRequest({
    body: { processId: process.id, answers, ...more },
  });

export const moveRequest = (person, move, request, body = {}) =>
  person.api.requests[`${move}Request`](on(request, body));

export const sentRequest = async (person, ...draft) =>
  moveRequest(person, 'submit', await draftRequest(person, ...draft));

export const readRequest = (person, { id }) =>
  person.api.requests.getRequest({ params: { id } });

export const attach = (person, request, key, bytes, name = 'file.pdf') =>
  person.api.requests.attach({
    ...on(request, { key }),
    file: new File([bytes], name, { type: 'application/pdf' }),
  });

/** A student, with their program's `director`. */
export async function givenRequester({ given }, fields = {}) {
  const program = await given.program();
  const student = await given.student(
    await given.plan(program),
    await given.term(),
    fields,
  );
  return { student, program, director: program.director };
}
