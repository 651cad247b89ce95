// What each moderator did, newest first.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/useWording';
import { useLogInfiniteQuery } from '../../services/moderation';
import ListRow from '../kit/ListRow';
import RowGroup from '../kit/RowGroup';
import Pages from './Pages';

export default function ActionLog(): ReactElement {
  const { t } = useTranslation('admin');
  const { timeAndDate } = useWording();
  const log = useLogInfiniteQuery();
  return (
    <Pages from={log} emptyText={t('empty.log')}>
      {entries => (
        <RowGroup>
          {entries.map(
            ({ id, action, flagId, bridgeName, moderator, at, tz }) => (
              <ListRow
                key={id}
                label={`${t(`actions.${action}`)} · #${flagId} ${bridgeName}`}
                detail={`${moderator} · ${timeAndDate(at, tz)}`}
              />
            )
          )}
        </RowGroup>
      )}
    </Pages>
  );
}
