// A labelled text field, with its error beside it.

import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONT, RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';

interface FieldProps extends TextInputProps {
  label: string;
  error: string | null;
}

export default function Field({
  label,
  error,
  ...input
}: FieldProps): ReactElement {
  const { ink, inset, rule } = usePalette();
  const colors = {
    color: ink.primary,
    backgroundColor: inset,
    borderColor: error ? ink.stopped : rule,
  };
  return (
    <View style={styles.field}>
      <Copy aria-hidden type="label" ink="secondary">
        {label}
      </Copy>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        style={[styles.input, colors]}
        {...input}
      />
      {error !== null && (
        <Copy role="alert" type="label" ink="stopped">
          {error}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: SIZE.button,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.l,
    fontFamily: FONT.regular,
    fontSize: 17,
  },
});
