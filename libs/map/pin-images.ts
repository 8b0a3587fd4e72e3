import clusterLarge from '@/assets/map/pins/cluster-large.png';
import clusterMedium from '@/assets/map/pins/cluster-medium.png';
import clusterSmall from '@/assets/map/pins/cluster-small.png';
import fairSelected from '@/assets/map/pins/fair-selected.png';
import fair from '@/assets/map/pins/fair.png';
import venueSelected from '@/assets/map/pins/venue-selected.png';
import venueVisitedSelected from '@/assets/map/pins/venue-visited-selected.png';
import venueVisited from '@/assets/map/pins/venue-visited.png';
import venue from '@/assets/map/pins/venue.png';

export const pinImages = {
  venue,
  'venue-visited': venueVisited,
  'venue-selected': venueSelected,
  'venue-visited-selected': venueVisitedSelected,
  fair,
  'fair-selected': fairSelected,
  'cluster-small': clusterSmall,
  'cluster-medium': clusterMedium,
  'cluster-large': clusterLarge,
};

export type PinImageName = keyof typeof pinImages;
