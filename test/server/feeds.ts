// Each is newest first, as the API lists them.

export const inboxOf = async person =>
  (await person.api.inbox.listNotifications({ query: {} })).items;

export const noticeTitles = async person =>
  (await inboxOf(person)).map(({ title }) => title);

export const lastNotice = async person => (await inboxOf(person))[0];

export const historyOf = async (person, { id }) =>
  (await person.api.history.listHistory({ query: { subjectId: id } })).items;
