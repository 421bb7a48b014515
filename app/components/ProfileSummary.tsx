import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Interest } from '../../domain/catalog';
import type { PublicProfile } from '../../domain/operations/accounts';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Chip, ChipGroup } from './Chip';

interface ProfileSummaryProps {
  profile: PublicProfile;
  /** The viewer's interests, to highlight those in common. */
  highlightedInterests?: Interest[];
}

/** Everything that other members can see about a member. */
export function ProfileSummary({
  profile,
  highlightedInterests = [],
}: ProfileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { languages } = profile;
  return (
    <>
      <View style={styles.identity}>
        <Avatar userId={profile.id} name={profile.display_name} size={120} />
        <AppText variant="title" align="center">
          {profile.display_name}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t(`ageGroups.${profile.age_group}`)}
        </AppText>
        {profile.bio !== '' && (
          <AppText align="center" style={styles.bio}>
            {profile.bio}
          </AppText>
        )}
      </View>
      <Card>
        <AppText isBold>{t('profile.interests')}</AppText>
        <ChipGroup>
          {profile.interests.map(interest => (
            <Chip
              key={interest}
              label={t(`interests.${interest}`)}
              isSelected={highlightedInterests.includes(interest)}
            />
          ))}
        </ChipGroup>
        {languages && (
          <AppText variant="caption" color="textSecondary">
            {t('profile.languages', {
              native: t(`languages.${languages.native}`),
              learning: t(`languages.${languages.learning}`),
            })}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6 },
  bio: { maxWidth: '100%' },
});
