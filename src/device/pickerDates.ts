/** Noon, because some days have no midnight where the clocks change. */
export function toPickerDate(plainDate: string): Date {
  const utc = new Date(plainDate);
  return new Date(
    utc.getUTCFullYear(),
    utc.getUTCMonth(),
    utc.getUTCDate(),
    12,
  );
}

/** The day that the picker showed, which is in the phone's time zone. */
export function toPlainDate(picked: Date): string {
  const utc = Date.UTC(
    picked.getFullYear(),
    picked.getMonth(),
    picked.getDate(),
  );
  return new Date(utc).toISOString().slice(0, 10);
}
