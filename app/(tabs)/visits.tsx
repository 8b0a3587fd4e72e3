export { VisitsScreen as default } from '@/components/visits/VisitsScreen';
