/** The font stacks that the server has glyphs for. */
export const mapFonts = { regular: 'DM Sans Regular', bold: 'DM Sans Bold' } as const;
