// The rules that reporters accept.

import type { ReactElement } from 'react';
import Page from '../../components/shell/Page';
import Points from '../../components/shell/Points';
import { useWording } from '../../hooks/useWording';

export default function CommunityRulesScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Page title={t('community.title')}>
      <Points points={t('community.points', { returnObjects: true })} />
    </Page>
  );
}
