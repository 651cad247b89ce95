// A screen under our own header, with the way back and the offline bar.

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { SIZE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Frame from '../kit/Frame';
import IconButton from '../kit/IconButton';
import { ChevronLeft } from '../kit/icons';
import Row from '../kit/Row';
import Scroller from '../kit/Scroller';
import OfflineBar from './OfflineBar';

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Banners that stay in view, above what scrolls. */
  pinned?: ReactNode;
  /** Stays in thumb's reach, below what scrolls. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list or a map. */
  fixed?: boolean;
}

export default function Page({
  title,
  subtitle,
  pinned,
  footer,
  fixed,
  children,
}: PageProps): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const borderColor = usePalette().line;
  return (
    <Frame>
      <Row gap="xs" style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          size={26}
          label={t('common.back')}
          onPress={routes.goBack}
        />
        <View style={styles.fill}>
          <Copy type="heading" role="heading" centred>
            {title}
          </Copy>
          {subtitle !== undefined && (
            <Copy type="caption" ink="secondary" centred>
              {subtitle}
            </Copy>
          )}
        </View>
      </Row>
      <OfflineBar />
      <View style={styles.pinned}>{pinned}</View>
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller>{children}</Scroller>
      )}
      {!!footer && (
        <View style={[styles.footer, { borderColor }]}>{footer}</View>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: SPACE.xs,
    paddingRight: SIZE.target + SPACE.s,
    minHeight: 56,
  },
  fill: { flex: 1 },
  pinned: { gap: SPACE.s, paddingHorizontal: SPACE.gutter },
  footer: {
    borderTopWidth: 1,
    gap: SPACE.s,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
});
