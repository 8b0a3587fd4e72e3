export { SecurityScreen as default } from '@/components/account/SecurityScreen';
