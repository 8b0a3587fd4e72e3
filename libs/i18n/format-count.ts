/** Hermes has no Intl.PluralRules; English needs only one and other. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
