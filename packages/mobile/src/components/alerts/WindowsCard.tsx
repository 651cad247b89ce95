// One starred bridge's alert windows, edited together and saved together.

import {
  MAX_WINDOWS_PER_BRIDGE,
  type Bridge,
  type WindowDraft,
} from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { problemsOf, STARTERS } from '../../helpers/windowDrafts';
import { foreignZone } from '../../helpers/wording';
import { showToast, useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { saveWindows } from '../../services/alerts';
import { useSend, useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import Button from '../kit/Button';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import { Plus } from '../kit/icons';
import Row from '../kit/Row';
import WindowEditor from './WindowEditor';

interface WindowsCardProps {
  bridge: Bridge;
  saved: WindowDraft[];
  /** Undefined while nothing has been changed. */
  edited: WindowDraft[] | undefined;
  onEdit(drafts: WindowDraft[]): void;
  onSaved(drafts: WindowDraft[]): void;
}

export default function WindowsCard({
  bridge,
  saved,
  edited,
  onEdit,
  onSaved,
}: WindowsCardProps): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();
  const [openAt, setOpenAt] = useState<number | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const zone = foreignZone(useStored(thisMinute), bridge.tz);
  const drafts = edited ?? saved;
  const starters = STARTERS.filter(
    ({ name, draft }) =>
      name === 'other' || !drafts.some(({ start }) => start === draft.start)
  );

  function edit(next: WindowDraft[], open: number | null): void {
    onEdit(next);
    setOpenAt(open);
  }

  function save(): void {
    const wrongAt = drafts.findIndex(
      draft => Object.keys(problemsOf(draft)).length > 0
    );
    setShowsErrors(wrongAt >= 0);
    if (wrongAt >= 0) return setOpenAt(wrongAt);
    attempt(async () => {
      await send(saveWindows(bridge.id, drafts));
      onSaved(drafts);
      setOpenAt(null);
      showToast(t('alerts.saved'));
    });
  }

  return (
    <Card testID={`windows-${bridge.id}`} title={bridge.name}>
      {zone !== null && (
        <Copy type="caption" ink="secondary">
          {t('common.bridgeTime', { zone })}
        </Copy>
      )}
      {drafts.length === 0 && (
        <Copy ink="secondary">{t('alerts.whenDoYouCross')}</Copy>
      )}
      {drafts.map((draft, at) => (
        <WindowEditor
          key={at}
          bridge={bridge}
          draft={draft}
          open={at === openAt}
          showsErrors={showsErrors}
          onToggle={() => setOpenAt(at === openAt ? null : at)}
          onChange={change =>
            edit(
              drafts.map((one, index) =>
                index === at ? { ...one, ...change } : one
              ),
              at
            )
          }
          onRemove={() =>
            edit(
              drafts.filter((_, index) => index !== at),
              null
            )
          }
        />
      ))}
      {edited && <Button label={t('alerts.save')} busy={busy} onPress={save} />}
      {drafts.length < MAX_WINDOWS_PER_BRIDGE ? (
        <Row wrap>
          {starters.map(({ name, draft }) => (
            <Button
              key={name}
              grow
              weight="tinted"
              icon={Plus}
              label={t(`alerts.starters.${name}`)}
              onPress={() => edit([...drafts, draft], drafts.length)}
            />
          ))}
        </Row>
      ) : (
        <Copy type="caption" ink="secondary">
          {t('alerts.full', { n: MAX_WINDOWS_PER_BRIDGE })}
        </Copy>
      )}
    </Card>
  );
}
