export const editorExhibition = {};
