// Asks before something that is hard to take back.

import type { PropsWithChildren, ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import Button, { type ButtonProps } from './Button';
import Copy from './Copy';
import Sheet from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  text: string;
  confirm: ButtonProps;
  onClose(): void;
}

export default function ConfirmSheet({
  title,
  text,
  confirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useWording();
  return (
    <Sheet title={title} onClose={onClose}>
      <Copy ink="secondary">{text}</Copy>
      {children}
      <Button {...confirm} />
      <Button label={t('common.cancel')} weight="plain" onPress={onClose} />
    </Sheet>
  );
}
