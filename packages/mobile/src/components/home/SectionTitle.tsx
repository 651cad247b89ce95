// The heading of a section of Home. The first region's offers to sort by distance.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Section } from '../../helpers/homeSections';
import { useDistanceSort } from '../../hooks/useDistanceSort';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { SIZE } from '../../theme/metrics';
import Copy from '../kit/Copy';
import Glyph from '../kit/Glyph';
import { Bell, MapPin } from '../kit/icons';
import Row from '../kit/Row';
import Tap from '../kit/Tap';

export default function SectionTitle({
  section,
}: {
  section: Section;
}): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const [, sortByDistance] = useDistanceSort();
  const action = {
    starred: {
      icon: Bell,
      label: t('alerts.title'),
      onPress: () => routes.navigate('Alerts'),
    },
    SEA: {
      icon: MapPin,
      label: t('settings.location'),
      onPress: () => sortByDistance(true),
    },
    SFL: null,
    nearby: null,
  }[section];

  return (
    <Row spread wrap style={styles.row}>
      <Copy type="heading" role="heading">
        {t(`home.${section}`)}
      </Copy>
      {action && (
        <Tap onPress={action.onPress}>
          <Row gap="xs">
            <Glyph icon={action.icon} size={SIZE.smallIcon} />
            <Copy type="label" ink="accent">
              {action.label}
            </Copy>
          </Row>
        </Tap>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, alignContent: 'center', rowGap: 0 },
});
