import type { IconName } from '../../components/Icon';
import type { SignInMethod } from '../../core/records';

export const SIGN_IN_METHODS: Record<
  SignInMethod,
  { name: string; icon: IconName }
> = {
  apple: { name: 'Apple', icon: 'logo-apple' },
  google: { name: 'Google', icon: 'logo-google' },
  email: { name: 'email', icon: 'mail-outline' },
};
