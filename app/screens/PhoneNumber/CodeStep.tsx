import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { VerificationCodeScreen } from '../../components/VerificationCodeScreen';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';

interface CodeStepProps {
  /** In E.164 form. */
  phoneNumber: string;
  onConfirmed(): void;
  onChangeNumber(): void;
}

export function CodeStep({ phoneNumber, onConfirmed, onChangeNumber }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const { callOperation } = useServices();
  return (
    <VerificationCodeScreen
      title={t('phone.title')}
      message={t('phone.codeMessage', { number: formatPhoneNumber(phoneNumber) })}
      submitLabel={t('phone.confirm')}
      verifyCode={code =>
        callOperation('verifyPhoneCode', { phone_number: phoneNumber, code }).then(onConfirmed)
      }
      resendCode={() => callOperation('sendPhoneCode', { phone_number: phoneNumber, locale })}
    >
      <Button
        variant="text"
        size="compact"
        label={t('phone.useAnother')}
        onPress={onChangeNumber}
      />
    </VerificationCodeScreen>
  );
}
