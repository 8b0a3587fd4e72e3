import { useLocalSearchParams } from 'expo-router';

import { LinkScreen } from '@/components/account/LinkScreen';

export default function LinkRoute() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <LinkScreen key={token} token={token} />;
}
