export { CitySearchScreen as default } from '@/components/search/CitySearchScreen';
