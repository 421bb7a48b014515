import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Intent, Interest } from '../../../domain/catalog';
import { selectOpeners } from '../../../domain/openers';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { INTENT_ICONS } from '../../components/intentIcons';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../context/ServicesContext';
import { enqueueMessage } from '../../services/outbox/outboxActions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useConversationScope } from './ConversationContext';

interface IntroductionCardProps {
  intent: Intent;
  sharedInterests: Interest[];
  hasOpeners: boolean;
}

export function IntroductionCard({
  intent,
  sharedInterests,
  hasOpeners,
}: IntroductionCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const session = useSession();
  const { id } = useConversationScope();
  const openers = selectOpeners(intent, sharedInterests).map(key => t(`openers.${key}`));

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={INTENT_ICONS[intent]} tone="warning" size={52} />
        <AppText variant="heading" align="center">
          {t(`intents.${intent}.introduction`)}
        </AppText>
        {sharedInterests.length > 0 && (
          <>
            <AppText variant="caption" color="textSecondary">
              {t('introduction.inCommon')}
            </AppText>
            <ChipGroup style={styles.interests}>
              {sharedInterests.map(interest => (
                <Chip key={interest} label={t(`interests.${interest}`)} />
              ))}
            </ChipGroup>
          </>
        )}
      </View>
      {hasOpeners && (
        <View role="group" aria-label={t('introduction.openers')} style={styles.openers}>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('introduction.openers')}
          </AppText>
          {openers.map(body => (
            <Touchable
              key={body}
              onPress={() => enqueueMessage(session, id, { type: 'text', body, correctsId: null })}
              style={styles.opener}
            >
              <AppText variant="caption" style={styles.openerText}>
                {body}
              </AppText>
              <Icon name="send" size={16} color="primaryText" />
            </Touchable>
          ))}
        </View>
      )}
      <AppText variant="small" color="textSecondary" align="center">
        {t('introduction.safetyNote')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { marginVertical: 10, gap: 14, borderRadius: 22 },
  summary: { alignItems: 'center', gap: 8 },
  interests: { justifyContent: 'center', alignSelf: 'stretch' },
  openers: { gap: 8 },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  openerText: { flex: 1 },
}));
