// A bottom sheet, open for as long as it is rendered.

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWording } from '../../hooks/useWording';
import { SPACE } from '../../theme/metrics';
import Copy from './Copy';
import SheetGround from './SheetGround';
import SheetHandle from './SheetHandle';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useWording();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export default function Sheet({
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  useEffect(() => {
    Toast.hide();
    sheet.current?.present();
  }, []);
  useHardwareBack(onClose);

  // A tapped alert can open another screen. The admin build has no navigation.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports a dismissal after its owner has taken it away.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top}
      backdropComponent={Backdrop}
      backgroundComponent={SheetGround}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + SPACE.l },
        ]}
      >
        <Copy type="title" role="heading">
          {title}
        </Copy>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, paddingHorizontal: SPACE.gutter },
});
