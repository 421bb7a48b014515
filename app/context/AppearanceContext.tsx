import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { Locale } from '../../domain/catalog';
import { getLayoutDirection, resolveFormatTag, resolveLocale } from '../i18n/config';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useStoreSelector } from '../redux/hooks';
import { darkColors, lightColors, type Palette } from '../theme/colors';

interface Appearance {
  colors: Palette;
  isDark: boolean;
  locale: Locale;
  direction: 'ltr' | 'rtl';
  formatters: Formatters;
}

const AppearanceContext = createContext<Appearance | null>(null);

/** `languageTags` are the device's. One that matches the locale supplies its regional formats. */
export function AppearanceProvider({
  languageTags,
  children,
}: PropsWithChildren<{ languageTags: string[] }>): ReactNode {
  const { t, i18n } = useTranslation();
  const systemScheme = useColorScheme();
  const themeMode = useStoreSelector(state => state.device.themeMode);
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const locale = resolveLocale([i18n.language]);
  const formatTag = resolveFormatTag(locale, languageTags);

  const appearance = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      locale,
      direction: getLayoutDirection(locale),
      formatters: createFormatters(formatTag, t),
    }),
    [isDark, locale, formatTag, t],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  const appearance = use(AppearanceContext);
  if (!appearance) {
    throw new Error('useAppearance requires an AppearanceProvider ancestor');
  }
  return appearance;
}

export function useFormatters(): Formatters {
  return useAppearance().formatters;
}
