import * as z from 'zod';

import { emailSchema, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/src/validators/api';
import { reject } from '@/src/validators/forms/problems';

// Plain http is allowed only where nothing leaves the machine. 10.0.2.2 is the host as Android's emulator sees it.
const LOCAL_HOST = /^((.+\.)?localhost|127(\.\d+){3}|\[::1\]|10\.0\.2\.2)$/;

function urlOf(text: string): URL | null {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

export const serverAddressSchema = z.string().transform((text, context) => {
  const url = urlOf(text.trim());
  if (!url || !/^https?:$/.test(url.protocol) || url.username)
    return reject(context, { key: 'account.problem.server' });
  if (url.protocol === 'http:' && !LOCAL_HOST.test(url.hostname)) {
    return reject(context, { key: 'account.problem.plainHttp' });
  }
  return url.origin;
});

const typedPassword = (min: number) =>
  z.string().transform((text, context) => {
    if (text === '') return reject(context, { key: 'account.problem.noPassword' });
    if (text.length < min) return reject(context, { key: 'account.problem.shortPassword', values: { min } });
    const max = MAX_PASSWORD_LENGTH;
    return text.length > max ? reject(context, { key: 'common.problem.tooLong', values: { max } }) : text;
  });

export const signInFormSchema = (isNew: boolean) =>
  z.object({
    server: serverAddressSchema,
    email: z
      .string()
      .transform(
        (text, context) => emailSchema.safeParse(text).data ?? reject(context, { key: 'account.problem.email' }),
      ),
    password: typedPassword(isNew ? MIN_PASSWORD_LENGTH : 1),
  });

export const passwordFormSchema = z.object({ password: typedPassword(1) });
export const passwordChangeFormSchema = passwordFormSchema.extend({ newPassword: typedPassword(MIN_PASSWORD_LENGTH) });

export type SignInValues = z.infer<ReturnType<typeof signInFormSchema>>;
