import {ReactElement} from 'react';
import {Control, FieldPathByValue, FieldValues, useController} from 'react-hook-form';
import {TextInput, TextInputProps} from 'react-native-paper';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';
import {MAX_FONT_SCALE} from 'theme/typography';

interface TextInputFieldProps<Values extends FieldValues> extends Omit<TextInputProps, 'label' | 'value' | 'error' | 'theme'> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown below the input while it has no error. */
  hint?: string;
}

export const TextInputField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextInputFieldProps<Values>): ReactElement => {
  const {isDark} = useTheme();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  const message = error?.message ?? hint;

  return (
    <Column gap={4}>
      <Text variant="footnote" weight="bold" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={ref}
        mode="outlined"
        dense
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        outlineStyle={{borderRadius: RADII.control}}
        value={value}
        error={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
      {message !== undefined && (
        <Text role={error && 'alert'} aria-live="polite" variant="footnote" color={error ? 'statusFail' : 'textSecondary'}>
          {message}
        </Text>
      )}
    </Column>
  );
};
