// Where toasts appear, in the app's own look.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../hooks/useAttempt';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from './Copy';
import Row from './Row';
import Tap from './Tap';

type NoteProps = ToastConfigParams<{ action?: ToastAction }>;

function Note({
  text1,
  props: { action },
  hide,
  isVisible,
}: NoteProps): ReactElement | null {
  const backgroundColor = usePalette().toast;
  if (!isVisible) return null;

  function act(): void {
    hide();
    action?.onPress();
  }
  return (
    <Row role="alert" style={[styles.toast, { backgroundColor }]}>
      <Copy type="label" ink="onAction" style={styles.text}>
        {text1}
      </Copy>
      {action && (
        <Tap onPress={act} style={styles.action}>
          <Copy type="strong" ink="onAction" centred>
            {action.label}
          </Copy>
        </Tap>
      )}
    </Row>
  );
}

const KINDS = { note: (props: NoteProps) => <Note {...props} /> };

/** Above the action bar and the ad. */
const LIFT = 84;

export default function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="note"
      config={KINDS}
      position="bottom"
      bottomOffset={bottom + LIFT}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACE.l },
  action: { maxWidth: '45%' },
});
