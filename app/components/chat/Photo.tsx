import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { SIGNED_URL_TTL_MS } from '../../../domain/media';
import type { MediaSource } from '../../services/media/mediaSource';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { PhotoViewer } from './PhotoViewer';

/** A thumbnail that opens full screen. */
export function Photo({
  source,
  onLongPress,
}: {
  source: MediaSource;
  onLongPress?(): void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const {
    data: url,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['mediaUrl', source.id],
    queryFn: source.resolveUrl,
    staleTime: SIGNED_URL_TTL_MS / 2,
  });
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [viewedUrl, setViewedUrl] = useState<string | null>(null);

  if (!isFetching && (isError || url === failedUrl)) {
    return (
      <Touchable
        style={styles.frame}
        onPress={() => {
          setFailedUrl(null);
          void refetch();
        }}
      >
        <Icon name="image-outline" size={32} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('photo.loadFailed')}
        </AppText>
      </Touchable>
    );
  }
  if (url === undefined) {
    return (
      <View style={styles.frame}>
        <Spinner />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('photo.view')}
        onPress={() => setViewedUrl(url)}
        onLongPress={onLongPress}
        style={styles.frame}
      >
        <Image
          source={{ uri: url }}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {viewedUrl !== null && <PhotoViewer url={viewedUrl} onClose={() => setViewedUrl(null)} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: 220,
    maxWidth: '100%',
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
