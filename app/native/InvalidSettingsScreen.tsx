import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';

/** Shown to the developer in place of the app, so it uses neither the app's theme nor i18next. */
export function InvalidSettingsScreen({ invalidKeys }: { invalidKeys: string[] }): ReactElement {
  const { colors } = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const textStyle = [styles.text, { color: colors.text }];
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <Text role="heading" style={[textStyle, styles.title]}>
        Porchlight is not configured
      </Text>
      <Text style={textStyle}>
        These settings in porchlight.config.json are missing or invalid:
      </Text>
      {invalidKeys.map(key => (
        <Text key={key} selectable style={[textStyle, styles.key]}>
          {key}
        </Text>
      ))}
      <Text style={textStyle}>Set them as docs/release.md describes, then rebuild the app.</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 72,
  },
  text: { fontSize: 16 },
  title: { fontSize: 22, fontWeight: '700' },
  key: { fontWeight: '700' },
});
