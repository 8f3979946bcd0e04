/** Joins short facts into one line, such as "Uploaded · 18 kB". Falsy `details` are omitted. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
