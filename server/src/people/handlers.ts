import type { peopleRoutes, Person, PersonSummary } from '@aulario/contract';
import { readFunctionPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';
import { Refusal } from '../platform/refusal';

const people = recordHandlers<'users', Person>('users', 'personDetails');

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  listPeople: ({ db, query }) =>
    readFunctionPage<PersonSummary>(
      db,
      'search_people',
      [query.search, query.role],
      query,
    ),

  updatePerson: request => {
    if (request.body.disabled && request.params.id === request.caller.id) {
      throw new Refusal({ code: 'cannot_disable_self' });
    }
    return people.update(request);
  },

  getPerson: people.get,
  createPerson: people.create,
  setRoles: people.update,
};
