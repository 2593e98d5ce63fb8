import { useIsFocused } from '@react-navigation/native';
import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDesktopSession } from '../hooks/appContexts';
import { useConnectionStore } from '../hooks/stores';
import { useIsOnline } from '../hooks/useConnection';
import { colors } from '../theme/colors';
import { commonStyles, radii } from '../theme/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface RemoteImageProps {
  thumbUrl: string | undefined;
  /** Identifies the image when its URL can change. Default: `thumbUrl`. */
  imageId?: string;
  contentFit: ImageContentFit;
  /** Loads before the thumbnails that are waiting. */
  hasPriority?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, and under the retry button. */
  children?: ReactNode;
}

type LoadPhase = 'queued' | 'loading' | 'loaded' | 'failed';

function ImageLoader(props: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const { thumbUrl, imageId, contentFit, hasPriority = false, style, children } = props;
  const { imageLoadLimiter } = useDesktopSession();
  const isOnline = useIsOnline();
  const client = useConnectionStore((store) => store.client);
  const [phase, setPhase] = useState<LoadPhase>('queued');
  const source = useMemo(() => {
    const request = thumbUrl === undefined ? undefined : client?.getImageRequest(thumbUrl);
    // With the id as its cache key, a new URL for the same file downloads nothing.
    return (
      request && { ...request, cacheKey: imageId && `${new URL(request.uri).host}/${imageId}` }
    );
  }, [client, thumbUrl, imageId]);
  // A covered screen may never finish a load, and would keep the visible one waiting.
  const isFocused = useIsFocused();
  const needsLoad =
    !!source && isOnline && isFocused && (phase === 'queued' || phase === 'loading');

  useEffect(() => {
    if (!needsLoad) return;
    const endTask = imageLoadLimiter.enqueueTask(() => setPhase('loading'), { hasPriority });
    return () => {
      endTask();
      setPhase((current) => (current === 'loading' ? 'queued' : current));
    };
  }, [imageLoadLimiter, needsLoad, hasPriority]);

  const hasFailed = phase === 'failed' || source === null;
  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, commonStyles.centered, styles.image]}>
        {phase !== 'loaded' && (
          <Icon
            name={hasFailed ? 'image-broken-variant' : 'image-outline'}
            size={28}
            color="disabledForeground"
          />
        )}
        {source && (phase === 'loading' || phase === 'loaded') && (
          <Image
            source={source}
            cachePolicy="memory"
            loading="eager"
            contentFit={contentFit}
            // The desktop serves originals; without this, iOS decodes them at full size first.
            enforceEarlyResizing
            accessible={false}
            onLoad={() => setPhase('loaded')}
            onError={() => setPhase('failed')}
            style={
              contentFit === 'cover' && Platform.OS === 'ios'
                ? styles.oversampled
                : StyleSheet.absoluteFill
            }
          />
        )}
      </View>
      {children}
      {phase === 'failed' && (
        <View style={styles.retry}>
          <IconButton
            icon="refresh"
            label={t('pictures.reloadImage')}
            onPress={isOnline ? () => setPhase('queued') : undefined}
          />
        </View>
      )}
    </View>
  );
}

/** An image from the desktop, with a placeholder and a failed state. */
export function RemoteImage(props: RemoteImageProps): ReactElement {
  // The key resets a recycled list cell, so that it never shows the previous image.
  return <ImageLoader key={props.imageId ?? props.thumbUrl} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.panelBackground,
    pointerEvents: 'box-none',
  },
  image: { pointerEvents: 'none' },
  // Early resizing fits the image inside its view, so `cover` would enlarge and blur it.
  oversampled: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  retry: { position: 'absolute', right: 0, bottom: 0 },
});
