import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { size, space } from '@/constants';
import { useTranslation } from '@/locales';
import type { PagerProps } from './pager-props';

/** pager-view has no web build. A mouse cannot swipe, so this one has arrows too. */
export function Pager({ page, onPageChange, children }: PagerProps) {
  const { t } = useTranslation('listing');
  const scroller = useRef<ScrollView>(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const turn = (by: number) => {
    const next = (page + by + children.length) % children.length;
    scroller.current?.scrollTo({ x: next * width, animated: false });
    onPageChange(next);
  };
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          onPageChange(Math.round(nativeEvent.contentOffset.x / (width || 1)))
        }
      >
        {children.map((child) => (
          <View key={child.key} style={{ width, height }}>
            {child}
          </View>
        ))}
      </ScrollView>
      {children.length > 1 && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            ground="plate"
            onPress={() => turn(-1)}
            style={[styles.arrow, { left: space.sm }]}
          />
          <IconButton
            icon={ChevronRight}
            label={t('photos.next')}
            ground="plate"
            onPress={() => turn(1)}
            style={[styles.arrow, { right: space.sm }]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.touch / 2 },
});
