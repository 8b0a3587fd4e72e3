export { PlanItineraryScreen as default } from '@/components/itinerary/PlanItineraryScreen';
