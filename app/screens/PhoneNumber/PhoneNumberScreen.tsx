import { useState, type ReactNode } from 'react';
import { useUser } from '../../hooks/account/useUser';
import { CodeStep } from './CodeStep';
import { ConfirmedStep } from './ConfirmedStep';
import { NumberStep } from './NumberStep';

type Step = 'number' | 'code' | 'confirmed';

export function PhoneNumberScreen(): ReactNode {
  const hasPhoneNumber = useUser().phone_region !== null;
  const [selectedStep, setSelectedStep] = useState<Step | null>(null);
  const [phoneNumber, setPhoneNumber] = useState('');

  function restartWithNumber(initialNumber: string): void {
    setPhoneNumber(initialNumber);
    setSelectedStep('number');
  }

  switch (selectedStep ?? (hasPhoneNumber ? 'confirmed' : 'number')) {
    case 'number':
      return (
        <NumberStep
          initialNumber={phoneNumber}
          onCodeSent={e164 => {
            setPhoneNumber(e164);
            setSelectedStep('code');
          }}
        />
      );
    case 'code':
      return (
        <CodeStep
          phoneNumber={phoneNumber}
          onConfirmed={() => setSelectedStep('confirmed')}
          onChangeNumber={() => restartWithNumber(phoneNumber)}
        />
      );
    case 'confirmed':
      return <ConfirmedStep onRestart={() => restartWithNumber('')} />;
  }
}
