export { ProposalScreen as default } from '@/components/itinerary/ProposalScreen';
