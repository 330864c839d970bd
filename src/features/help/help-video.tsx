import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDependencies } from '@/state/dependencies-context';
import { Banner } from '@/ui/banner';
import { Icon } from '@/ui/icon';
import { Tile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { HelpTopic } from './help-topics';
import { OfflineBanner, useAreVideosOffline } from './offline-banner';

const VIDEO_ASPECT_RATIO = 9 / 16;
const MIN_VIDEO_HEIGHT = 260;
const MAX_VIDEO_HEIGHT = 520;
/** Leaves the first steps visible below the video. */
const VIDEO_HEIGHT_FRACTION = 0.58;

function useVideoSource(topic: HelpTopic): VideoSource {
  const { helpVideoBaseUrl } = useDependencies().configuration;
  return helpVideoBaseUrl === null ? topic.videoAssetId : `${helpVideoBaseUrl.replace(/\/$/, '')}/${topic.id}.mp4`;
}

function Poster({ topic, onPlay }: { topic: HelpTopic; onPlay: () => void }): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(topic.color);
  return (
    <Touchable label="Play video" onPress={onPlay} style={[styles.poster, { backgroundColor: tones.container }]}>
      <View style={styles.watermark}>
        <Icon name={topic.icon} size={168} color={tones.accent} />
      </View>
      <Tile size={64} backgroundColor={colors.surface}>
        <Icon name="play" size={38} color={tones.accent} />
      </Tile>
      <Text variant="button" style={{ color: tones.onContainer }}>
        Play video
      </Text>
    </Touchable>
  );
}

function Player({ topic, onRetry }: { topic: HelpTopic; onRetry: () => void }): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(topic.color);
  const preferredHeight = useWindowDimensions().height * VIDEO_HEIGHT_FRACTION;
  const height = Math.min(MAX_VIDEO_HEIGHT, Math.max(MIN_VIDEO_HEIGHT, preferredHeight));
  const player = useVideoPlayer(useVideoSource(topic), (newPlayer) => {
    // The videos are silent. A muted player does not pause the user's music.
    newPlayer.muted = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  useEffect(() => player.play(), [player]);

  if (status === 'error') {
    return (
      <Banner
        isError
        icon="video-off-outline"
        title="This video can't be played"
        message="Try again, or follow the written steps."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <View style={[styles.stage, { backgroundColor: tones.container }]}>
      <View style={[styles.frame, { height, backgroundColor: colors.surface }]}>
        {/* A SurfaceView would ignore the rounded corners and the screen transition. */}
        <VideoView
          player={player}
          surfaceType="textureView"
          contentFit="contain"
          fullscreenOptions={{ enable: true }}
          onFirstFrameRender={() => setHasFirstFrame(true)}
          style={styles.video}
        />
        {!hasFirstFrame && (
          <View style={[styles.loading, { backgroundColor: colors.surface }]}>
            <ActivityIndicator aria-label="Loading video" size="large" color={tones.accent} />
          </View>
        )}
      </View>
    </View>
  );
}

/** Nothing is requested until the user presses Play. */
export function HelpVideo({ topic }: { topic: HelpTopic }): ReactNode {
  const areVideosOffline = useAreVideosOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = (): void => setAttemptCount(attemptCount + 1);
  if (areVideosOffline) {
    return <OfflineBanner />;
  }
  return attemptCount === 0 ? (
    <Poster topic={topic} onPlay={startAttempt} />
  ) : (
    <Player key={attemptCount} topic={topic} onRetry={startAttempt} />
  );
}

const styles = StyleSheet.create({
  poster: {
    minHeight: 176,
    borderRadius: RADIUS.panel,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  watermark: { position: 'absolute', right: -20, bottom: -28, opacity: 0.14, transform: [{ rotate: '-10deg' }] },
  stage: { padding: SPACING.md, borderRadius: RADIUS.panel, alignItems: 'center' },
  frame: { aspectRatio: VIDEO_ASPECT_RATIO, borderRadius: RADIUS.icon, overflow: 'hidden' },
  video: { width: '100%', height: '100%' },
  loading: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
