import { useState, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/libs/api/types';

import { ZoomableWork } from './ZoomableWork';

type Work = Schemas['Work'];

interface WorkPagerProps {
  works: Work[];
  initialIndex: number;
  listRef: Ref<FlatList<Work>>;
  onIndexChange: (index: number) => void;
}

/** One work to a page. Swiping is off while the work is zoomed, so that a drag moves the image. */
export function WorkPager({ works, initialIndex, listRef, onIndexChange }: WorkPagerProps) {
  const [frameSize, setFrameSize] = useState<{ width: number; height: number }>();
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  return (
    <View
      aria-hidden
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize({ width: layout.width, height: layout.height })
      }>
      {frameSize && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedIndex === null}
          data={works}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: frameSize.width,
            offset: index * frameSize.width,
          })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / frameSize.width);
            if (index !== zoomedIndex) setZoomedIndex(null);
            if (works[index]) onIndexChange(index);
          }}
          renderItem={({ item, index }) => (
            <ZoomableWork
              work={item}
              frameSize={frameSize}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
