import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputInstance } from 'react-native';
import { MESSAGE_MAX_LENGTH } from '../../../domain/limits';
import { isBlank, isWithinLength } from '../../../domain/text';
import { useAppearance } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';

/** The row at the bottom of a chat. It reports when `text` is too long to send. */
export function ComposerBar({
  text = '',
  children,
}: PropsWithChildren<{ text?: string }>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      {!isWithinLength(text, MESSAGE_MAX_LENGTH) && (
        <Notice
          isBanner
          tone="danger"
          icon="alert-circle-outline"
          text={t('composer.tooLong', { limit: MESSAGE_MAX_LENGTH })}
        />
      )}
      <View style={styles.bar}>{children}</View>
    </>
  );
}

interface MessageInputProps {
  ref?: Ref<TextInputInstance>;
  text: string;
  onChangeText(text: string): void;
}

export function MessageInput({ ref, text, onChangeText }: MessageInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useAppearance();
  return (
    <TextInput
      ref={ref}
      multiline
      aria-label={t('composer.placeholder')}
      placeholder={t('composer.placeholder')}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      value={text}
      onChangeText={onChangeText}
      style={styles.input}
    />
  );
}

interface SendButtonProps {
  text: string;
  fill?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
}

export function SendButton({
  text,
  fill = 'primaryFill',
  isDisabled = false,
  onPress,
}: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const isSendable = isWithinLength(text, MESSAGE_MAX_LENGTH) && !isBlank(text);
  return (
    <IconButton
      icon="send"
      size={48}
      fill={fill}
      color="onFill"
      label={t('common.send')}
      isDisabled={isDisabled || !isSendable}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 132,
    paddingHorizontal: 15,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: 20,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.partnerBubble,
  },
}));
