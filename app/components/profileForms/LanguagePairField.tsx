import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language, type LanguagePair } from '../../../domain/catalog';
import { useAppearance } from '../../context/AppearanceContext';
import { useDialogs } from '../../context/DialogContext';
import { SelectField } from '../SelectField';

const PAIR_FIELDS = ['native', 'learning'] as const;

interface LanguagePairFieldProps {
  initialPair: LanguagePair | null;
  error: unknown;
  /** Called once both languages are selected. */
  onChange(pair: LanguagePair): void;
}

export function LanguagePairField({
  initialPair,
  error,
  onChange,
}: LanguagePairFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const { showMenu } = useDialogs();
  const [pair, setPair] = useState<Partial<LanguagePair>>(initialPair ?? {});

  function selectLanguage(field: keyof LanguagePair, language: Language): void {
    const { native, learning }: Partial<LanguagePair> = { ...pair, [field]: language };
    setPair({ native, learning });
    if (native && learning) {
      onChange({ native, learning });
    }
  }

  function showLanguageMenu(field: keyof LanguagePair): void {
    const actions = LANGUAGES.map(language => ({
      label: t(`languages.${language}`),
      isSelected: pair[field] === language,
      onPress: () => selectLanguage(field, language),
    }));
    showMenu({
      title: t(`profileForm.languagePair.${field}`),
      actions: actions.sort((first, second) => first.label.localeCompare(second.label, locale)),
    });
  }

  return PAIR_FIELDS.map(field => (
    <SelectField
      key={field}
      label={t(`profileForm.languagePair.${field}`)}
      placeholder={t('profileForm.chooseLanguage')}
      value={pair[field] ? t(`languages.${pair[field]}`) : null}
      error={field === 'learning' ? error : null}
      onPress={() => showLanguageMenu(field)}
    />
  ));
}
