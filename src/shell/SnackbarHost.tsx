import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissSnackbar, selectSnackbarMessage } from '@/store/snackbarSlice';
import { radii, sizes } from '@/theme';

/** Shows messages under the header, where they cover neither the score keys nor the keyboard. */
export function SnackbarHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectSnackbarMessage);
  const insets = useSafeAreaInsets();
  useAnnouncement(message?.text);
  if (!message) return null;

  return (
    <Snackbar
      key={message.sequence}
      visible
      accessibilityLiveRegion="none"
      duration={Snackbar.DURATION_SHORT}
      onDismiss={() => dispatch(dismissSnackbar())}
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { top: insets.top + sizes.button }]}
      style={styles.snackbar}
    >
      <Text role="alert" variant="label" color="inverseOnSurface">
        {message.text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0 },
  snackbar: { borderRadius: radii.key },
});
