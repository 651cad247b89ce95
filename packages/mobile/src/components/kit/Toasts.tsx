// Where toasts appear, in the app's own look.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../hooks/useAttempt';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Button from './Button';
import Card from './Card';
import Copy from './Copy';

type NoteProps = ToastConfigParams<{ action?: ToastAction }>;

function Note({
  text1,
  props: { action },
  hide,
  isVisible,
}: NoteProps): ReactElement | null {
  const borderColor = usePalette().switchOff;
  if (!isVisible) return null;

  function act(): void {
    hide();
    action?.onPress();
  }
  return (
    <Card bare role="alert" style={[styles.toast, { borderColor }]}>
      <Copy type="label" style={styles.text}>
        {text1}
      </Copy>
      {action && <Button label={action.label} weight="plain" onPress={act} />}
    </Card>
  );
}

const KINDS = { note: (props: NoteProps) => <Note {...props} /> };

export default function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="note"
      config={KINDS}
      position="bottom"
      bottomOffset={bottom + 84}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.m,
    paddingRight: SPACE.xs,
  },
  text: { flex: 1, padding: SPACE.l },
});
