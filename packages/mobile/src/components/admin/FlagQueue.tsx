// The count tiles, then a card per flag, a page at a time.

import { MINUTE } from '@spanlight/shared';
import type { FlagView } from '@spanlight/shared/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlagsInfiniteQuery } from '../../services/moderation';
import CountTiles from './CountTiles';
import FlagCard from './FlagCard';
import Pages from './Pages';

export default function FlagQueue(): ReactElement {
  const { t } = useTranslation('admin');
  const [view, setView] = useState<FlagView>('open');
  const flags = useFlagsInfiniteQuery(view, { pollingInterval: MINUTE });
  return (
    <>
      <CountTiles
        counts={flags.data?.pages[0]?.counts}
        chosen={view}
        onChoose={setView}
      />
      <Pages from={flags} emptyText={t(`empty.${view}`)}>
        {items => items.map(flag => <FlagCard key={flag.id} flag={flag} />)}
      </Pages>
    </>
  );
}
