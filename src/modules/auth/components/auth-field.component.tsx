import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../../../shared/components';
import type { RequestForm } from '../hooks/use-request-form.hook';
import { MIN_PASSWORD_LENGTH } from '../schemas/auth.schema';

type FieldPreset = Pick<
  Parameters<typeof FormTextField>[0],
  'label' | 'icon' | 'hint' | 'isPassword'
> &
  TextInputProps;

const FIELD_PRESETS = {
  displayName: {
    label: 'Name',
    icon: 'person-outline',
    hint: 'Shown to people you share your live stream with.',
    autoCapitalize: 'words',
    autoComplete: 'name',
    autoCorrect: false,
  },
  email: {
    label: 'Email',
    icon: 'mail-outline',
    placeholder: 'you@example.com',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    inputMode: 'email',
    // iOS pairs a saved password only with a field of this type.
    textContentType: 'username',
  },
  password: {
    label: 'Password',
    icon: 'lock-closed-outline',
    autoComplete: 'current-password',
    isPassword: true,
  },
  newPassword: {
    label: 'New password',
    icon: 'lock-closed-outline',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    autoComplete: 'new-password',
    isPassword: true,
  },
  code: {
    label: '6-digit code',
    icon: 'keypad-outline',
    autoComplete: 'one-time-code',
    autoCorrect: false,
    inputMode: 'numeric',
  },
} satisfies Record<string, FieldPreset>;

interface AuthFieldProps<Values extends FieldValues> {
  form: RequestForm<Values>;
  name: FieldPath<Values>;
  preset: keyof typeof FIELD_PRESETS;
  label?: string;
  /** The field that the return key focuses. Without it, the return key submits the form. */
  nextName?: FieldPath<Values>;
}

export function AuthField<Values extends FieldValues>({
  form,
  name,
  preset,
  label = FIELD_PRESETS[preset].label,
  nextName,
}: AuthFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...FIELD_PRESETS[preset]}
      control={form.control}
      name={name}
      label={label}
      enterKeyHint={nextName ? 'next' : 'go'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() =>
        nextName ? form.focusField(nextName) : form.submitForm()
      }
    />
  );
}
