export const editorVenue = {};
