export type EditorAdapters = object;
