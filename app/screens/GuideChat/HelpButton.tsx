import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CrisisResources } from '../../components/CrisisResources';
import { DialogFrame } from '../../components/dialogs/DialogFrame';

/** Opens the helplines, so that reaching them does not depend on screening. */
export function HelpButton({ variant }: { variant: 'text' | 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant={variant} size="compact" label={t('crisis.getHelp')} onPress={openDialog} />
      {isOpen && (
        <DialogFrame title={t('systemEvents.crisis_resources')} onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="caption">{t('crisis.message')}</AppText>
            <CrisisResources />
          </ScrollView>
          <Button
            variant="text"
            size="compact"
            label={t('common.close')}
            onPress={() => setIsOpen(false)}
          />
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
