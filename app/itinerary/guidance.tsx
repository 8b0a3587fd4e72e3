export { ItineraryGuidanceScreen as default } from '@/components/itinerary/ItineraryGuidanceScreen';
