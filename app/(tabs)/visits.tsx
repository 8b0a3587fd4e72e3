import { Screen } from '@/components/ui/Screen';

export default function VisitsRoute() {
  return <Screen>{null}</Screen>;
}
