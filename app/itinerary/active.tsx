export { ActiveItineraryScreen as default } from '@/components/itinerary/ActiveItineraryScreen';
