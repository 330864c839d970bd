import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/banner';
import { Screen, ScrollBody } from '@/ui/screen';
import { StepList } from '@/ui/step-list';
import { SPACING } from '@/ui/tokens';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';

import { findHelpTopic } from './help-topics';
import { HelpVideo } from './help-video';

export function HelpTopicScreen(): ReactNode {
  const topic = findHelpTopic(useLocalSearchParams<{ topicId: string }>().topicId);
  const isLandscape = useIsPhoneLandscape();
  if (topic === undefined) {
    return <Redirect href="/help" />;
  }
  return (
    <Screen title={topic.title} subtitle={topic.summary}>
      <ScrollBody>
        {/* Not a `PreviewBody`, which would remount the player when the phone rotates. */}
        <View style={[styles.sections, isLandscape && styles.sideBySide]}>
          <View style={isLandscape && styles.videoBeside}>
            <HelpVideo topic={topic} />
          </View>
          <View style={[styles.sections, isLandscape && styles.textsBeside]}>
            <StepList steps={topic.steps} color={topic.color} />
            <Banner icon="lightbulb-on-outline" title="Good to know" message={topic.tip} />
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  videoBeside: { flex: 2 },
  textsBeside: { flex: 3 },
});
