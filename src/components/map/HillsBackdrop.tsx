import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackdropArtwork } from './artwork/BackdropArtwork';
import { useLayoutSize } from './drawing/useLayoutSize';

/** The backdrop of an unmapped course, which needs no catalog. */
export function HillsBackdrop(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <BackdropArtwork course={null} hole={undefined} size={size} />}
    </View>
  );
}
