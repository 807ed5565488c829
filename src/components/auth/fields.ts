import type { TextFieldProps } from '@/components/shared';
import { t } from '@/locales';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD: TextFieldProps = {
  ...verbatim,
  label: t('account.form.email'),
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only for a field of this type.
  textContentType: 'username',
};

export const PASSWORD_FIELD: TextFieldProps = {
  label: t('account.form.password'),
  secret: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
};

export const LINK_FIELD: TextFieldProps = {
  ...verbatim,
  label: t('account.form.link'),
  hint: t('account.link.hint'),
  inputMode: 'url',
  autoComplete: 'off',
  selectTextOnFocus: true,
};

export const OWN_NAME_FIELD: TextFieldProps = {
  label: t('account.form.name'),
  hint: t('account.form.nameHint'),
  autoCapitalize: 'words',
  autoComplete: 'given-name',
};

/** Makes the keyboard's return key move on to another field without closing. */
export const thenFocus = (focus: () => void) =>
  ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focus }) as const;
