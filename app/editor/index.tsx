export { EditorHomeScreen as default } from '@/components/editor/home/EditorHomeScreen';
