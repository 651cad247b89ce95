// A moderator gives their address, then the code that is mailed to it.

import {
  CODE_DIGITS,
  codeAnswerSchema,
  codeRequestSchema,
} from '@spanlight/shared/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/admin/Field';
import Button from '../../components/kit/Button';
import Copy from '../../components/kit/Copy';
import Frame from '../../components/kit/Frame';
import Scroller from '../../components/kit/Scroller';
import SpanMark from '../../components/status/SpanMark';
import { problemOf } from '../../helpers/problem';
import { useAttempt } from '../../hooks/useAttempt';
import { beginShift, requestCode } from '../../services/moderation';
import { useAdminSend } from '../../store/admin';
import { SPACE } from '../../theme/metrics';

export default function CodeSignInScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const send = useAdminSend();
  const { attempt, busy } = useAttempt();
  const [email, setEmail] = useState('');
  /** Null until a code has been asked for. */
  const [code, setCode] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function askForCode(): void {
    const { success } = codeRequestSchema.safeParse({ email });
    setError(success ? null : t('signIn.badEmail'));
    if (success)
      attempt(() => send(requestCode(email)).then(() => setCode('')));
  }

  function answer(typed: string): void {
    const { success } = codeAnswerSchema.safeParse({ email, code: typed });
    setError(success ? null : t('signIn.badCode', { n: CODE_DIGITS }));
    if (!success) return;
    attempt(() =>
      send(beginShift(email, typed)).catch((failure: unknown) => {
        if (problemOf(failure) !== 'invalid_code') throw failure;
        setError(t('signIn.wrongCode'));
      })
    );
  }

  function startOver(): void {
    setCode(null);
    setError(null);
  }

  return (
    <Frame>
      <Scroller>
        <View style={styles.mark}>
          <SpanMark state="up" tone="accent" size={72} />
        </View>
        <Copy type="display" role="heading">
          {t('signIn.title')}
        </Copy>
        <Copy ink="secondary">
          {code === null
            ? t('signIn.text')
            : t('signIn.sent', { email: email.trim() })}
        </Copy>
        {code === null ? (
          <>
            <Field
              key="email"
              label={t('signIn.email')}
              inputMode="email"
              autoComplete="email"
              value={email}
              onChangeText={setEmail}
              onSubmitEditing={askForCode}
              error={error}
            />
            <Button label={t('signIn.send')} busy={busy} onPress={askForCode} />
          </>
        ) : (
          <>
            <Field
              key="code"
              label={t('signIn.code')}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              value={code}
              onChangeText={setCode}
              onSubmitEditing={() => answer(code)}
              error={error}
            />
            <Button
              label={t('signIn.go')}
              busy={busy}
              onPress={() => answer(code)}
            />
            <Button
              weight="plain"
              label={t('signIn.again')}
              onPress={startOver}
            />
          </>
        )}
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({ mark: { marginTop: 2 * SPACE.xxl } });
