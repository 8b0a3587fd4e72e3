import type { EditorAdapters } from '@/libs/adapters/editor';

export const previewEditorAdapters: EditorAdapters = {};
