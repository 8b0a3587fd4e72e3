import type { EditorAdapters } from '@/libs/adapters/editor';

export const nativeEditorAdapters: EditorAdapters = {};
