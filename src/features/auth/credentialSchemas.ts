import { z } from 'zod';
import { i18n } from '@/locales/i18n';

export const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: i18n.t('auth.validation.email') })),
});

export const credentialSchemas = {
  signIn: emailFormSchema.extend({ password: z.string().min(1, i18n.t('auth.validation.password')) }),
  createAccount: emailFormSchema.extend({
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, i18n.t('auth.validation.newPassword', { length: MIN_PASSWORD_LENGTH })),
  }),
};

export type AuthMode = keyof typeof credentialSchemas;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
