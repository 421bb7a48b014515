import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerificationCodeScreen } from '../../components/VerificationCodeScreen';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithCode } from '../../services/account/signIn';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const services = useServices();
  return (
    <VerificationCodeScreen
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email })}
      submitLabel={t('signIn.title')}
      verifyCode={code => signInWithCode(services, email, code)}
      resendCode={() => services.callOperation('sendSignInCode', { email, locale })}
    />
  );
}
