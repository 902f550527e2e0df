/** What a form changed. Sending only that never undoes a colleague's change to another field. */
export function changedFields<Values extends object>(
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
