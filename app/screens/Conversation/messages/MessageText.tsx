import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { splitLinks } from '../../../../domain/links';
import { AppText } from '../../../components/AppText';
import { BUBBLE_COLORS, type BubbleAuthor } from '../../../components/chat/Bubble';
import { useServices } from '../../../context/ServicesContext';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useConversationScope } from '../ConversationContext';

function LinkedText({ body }: { body: string }): ReactNode {
  const { system } = useServices().ports;
  const showError = useErrorToast();
  return splitLinks(body).map(({ text, url }, index) =>
    url === null ? (
      text
    ) : (
      <Text
        key={index}
        role="link"
        onPress={() => system.openUrl(url).catch(showError)}
        style={styles.link}
      >
        {text}
      </Text>
    ),
  );
}

/** Links are tappable only between friends. */
export function MessageText({ body, author }: { body: string; author: BubbleAuthor }): ReactNode {
  const { isFriend } = useConversationScope();
  return (
    <AppText color={BUBBLE_COLORS[author].text} style={styles.body}>
      {isFriend ? <LinkedText body={body} /> : body}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A message aligns by its own script, not by the interface language.
  body: { textAlign: 'auto' },
  link: { textDecorationLine: 'underline' },
});
