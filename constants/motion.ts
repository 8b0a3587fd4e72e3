import { Easing } from 'react-native-reanimated';

import { durationsMs } from './theme';

export const transitionTiming = {
  duration: durationsMs.transition,
  easing: Easing.out(Easing.cubic),
};
