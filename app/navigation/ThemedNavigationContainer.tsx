import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { DialogProvider } from '../context/DialogContext';

/** A dialog closes together with its navigator, for example at a suspension. */
export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark, direction } = useAppearance();
  const theme = useMemo(
    (): Theme => ({
      fonts: DefaultTheme.fonts,
      dark: isDark,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme} direction={direction}>
      <DialogProvider>{children}</DialogProvider>
    </NavigationContainer>
  );
}
