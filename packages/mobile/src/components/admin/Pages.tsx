// The pages of a list that have been loaded, and a button for the next.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asked } from '../../store/replies';
import Button from '../kit/Button';
import { CircleCheck } from '../kit/icons';
import Loaded from '../kit/Loaded';
import Notice from '../kit/Notice';

interface PagesProps<T> {
  from: Asked<{ pages: { items: T[] }[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  emptyText: string;
  children(items: T[]): ReactNode;
}

export default function Pages<T>({
  from,
  emptyText,
  children,
}: PagesProps<T>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <>
      <Loaded from={from}>
        {({ pages }) => {
          const items = pages.flatMap(page => page.items);
          return items.length > 0 ? (
            children(items)
          ) : (
            <Notice
              icon={CircleCheck}
              title={t('empty.title')}
              text={emptyText}
            />
          );
        }}
      </Loaded>
      {from.hasNextPage && (
        <Button
          weight="tinted"
          label={t('more')}
          busy={from.isFetchingNextPage}
          onPress={from.fetchNextPage}
        />
      )}
    </>
  );
}
