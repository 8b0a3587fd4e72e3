import { StyleSheet, View } from 'react-native';

import { palettes } from '@/constants/theme';

/** The floor band under a wall. */
export function Floor({ height }: { height: number }) {
  return <View style={[styles.floor, { height }]} />;
}

const styles = StyleSheet.create({
  floor: {
    borderTopWidth: 1,
    borderTopColor: palettes.light.artworkShadow,
    backgroundColor: palettes.light.floor,
  },
});
