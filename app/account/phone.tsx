export { PhoneEnrollmentScreen as default } from '@/components/account/PhoneEnrollmentScreen';
