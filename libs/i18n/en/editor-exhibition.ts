import { editorForm } from './editor-form';

export const editorExhibition = {
  form: editorForm,
};
