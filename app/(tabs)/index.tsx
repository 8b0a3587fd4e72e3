import { Screen } from '@/components/ui/Screen';

export default function MapRoute() {
  return <Screen>{null}</Screen>;
}
