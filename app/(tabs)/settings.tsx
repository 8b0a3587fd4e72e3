import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute() {
  return <Screen>{null}</Screen>;
}
