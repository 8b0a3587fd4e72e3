import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePagerGestures } from '@/hooks/exhibition/use-pager-gestures';
import type { Schemas } from '@/libs/api/types';

import { getImageSize, WorkPage } from './WorkPage';

interface WorkPagerProps {
  works: Schemas['Work'][];
  index: number;
  onIndexChange: (index: number) => void;
}

/** One zoomable work to a page. Only the current page and its two neighbours are mounted. */
export function WorkPager({ works, index, onIndexChange }: WorkPagerProps) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const currentWork = works[index];
  const { gesture, transform, pagePosition, isZoomed } = usePagerGestures({
    index,
    pageCount: works.length,
    imageSize: currentWork ? getImageSize(currentWork, frameSize) : frameSize,
    frameSize,
    onIndexChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="work-pager"
        collapsable={false}
        style={styles.pager}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ width: layout.width, height: layout.height })
        }>
        {frameSize.width > 0 &&
          works.map(
            (work, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <WorkPage
                  key={work.id}
                  work={work}
                  index={pageIndex}
                  frameSize={frameSize}
                  pagePosition={pagePosition}
                  transform={pageIndex === index ? transform : null}
                  isZoomed={isZoomed && pageIndex === index}
                />
              ),
          )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
