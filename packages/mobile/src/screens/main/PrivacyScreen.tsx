// What we keep, in plain words.

import type { ReactElement } from 'react';
import Page from '../../components/shell/Page';
import Points from '../../components/shell/Points';
import { useWording } from '../../hooks/useWording';

export default function PrivacyScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Page title={t('privacy.title')}>
      <Points points={t('privacy.points', { returnObjects: true })} />
    </Page>
  );
}
