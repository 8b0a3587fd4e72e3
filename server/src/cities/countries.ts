const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const shortEnglishNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

/** Names in common use that CLDR lacks. */
const INFORMAL_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['Great Britain', 'Britain'],
  KR: ['Korea'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'America'],
};

export function getCountryName(countryCode: string): string {
  return englishNames.of(countryCode) ?? countryCode;
}

/** Lists what people may type for a country: "DE", "Germany", "Deutschland". */
export function listCountryNames(countryCode: string): string[] {
  const localLocale = new Intl.Locale('und', { region: countryCode }).maximize();
  const localNames = new Intl.DisplayNames([localLocale, 'en'], { type: 'region' });
  return [
    countryCode,
    ...[englishNames, shortEnglishNames, localNames].flatMap(
      (names) => names.of(countryCode) ?? [],
    ),
    ...(INFORMAL_NAMES[countryCode] ?? []),
  ];
}
