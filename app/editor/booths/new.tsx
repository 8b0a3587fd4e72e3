export { BoothFormScreen as default } from '@/components/editor/venue/BoothFormScreen';
