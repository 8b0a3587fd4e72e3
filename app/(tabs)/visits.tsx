import { VisitsScreen } from '@/components/visits/VisitsScreen';

export default function VisitsRoute() {
  return <VisitsScreen />;
}
