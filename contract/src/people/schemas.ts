import { z } from 'zod';
import { docNumber, fullName, user } from '../accounts/schemas';
import { email, personRef, role, searchQuery } from '../core';

export const person = user.extend({ disabled: z.boolean() });
export type Person = z.infer<typeof person>;

export const personSummary = personRef.extend({
  email: z.string(),
  roles: z.array(role),
  disabled: z.boolean(),
});
export type PersonSummary = z.infer<typeof personSummary>;

export const peopleQuery = searchQuery.extend({ role: role.optional() });

const roles = z
  .array(role)
  .max(50)
  .overwrite(given => role.options.filter(each => given.includes(each)));

export const newPerson = z.object({ email, fullName, docNumber, roles });
export const personChange = z
  .object({ fullName, docNumber, disabled: z.boolean() })
  .partial();
export const roleChange = z.object({ roles });
