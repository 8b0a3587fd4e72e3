export const mapFonts = {
  /** The server has glyphs for these two. */
  regular: 'DM Sans Regular',
  bold: 'DM Sans Bold',
  /** These come from the app's own font files and need no server, but a phone cannot wrap them. */
  bundledRegular: 'DM Sans Bundled Regular',
  bundledBold: 'DM Sans Bundled Bold',
} as const;
