import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { isAnimatedImageReference } from '@/domain/appearance/asset-formats';
import { useDependencies } from '@/state/dependencies-context';
import { useIsMotionEnabled } from '@/state/use-is-motion-enabled';

type FallbackImageProps = Pick<ImageProps, 'style' | 'autoplay' | 'contentFit'> & { uri: string; fallback?: ReactNode };

/** A decorative image that renders `fallback` when its file is missing or damaged. */
export function FallbackImage({ uri, fallback = null, autoplay = false, ...props }: FallbackImageProps): ReactNode {
  // A list recycles this component, so a failure belongs to one URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === failedUri) {
    return fallback;
  }
  return (
    <Image
      {...props}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      autoplay={autoplay}
      onError={() => setFailedUri(uri)}
    />
  );
}

function AnimatedImage(props: FallbackImageProps): ReactNode {
  const isPlaying = useIsMotionEnabled();
  // expo-image reads `autoplay` only when it loads the image.
  return <FallbackImage key={String(isPlaying)} {...props} autoplay={isPlaying} />;
}

type StoredImageProps = Pick<FallbackImageProps, 'style' | 'fallback'> & { reference: string };

/** An image from app storage. A GIF or WebP plays while motion is enabled. */
export function StoredImage({ reference, ...props }: StoredImageProps): ReactNode {
  const uri = useDependencies().appFiles.getUri(reference);
  return isAnimatedImageReference(reference) ? (
    <AnimatedImage {...props} uri={uri} />
  ) : (
    <FallbackImage {...props} uri={uri} />
  );
}
