import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/banner';
import { Screen, ScrollBody } from '@/ui/screen';
import { Panel } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

import { findHelpTopic, type HelpTopic } from './help-topics';
import { HelpVideo } from './help-video';

function StepList({ topic }: { topic: HelpTopic }): ReactNode {
  const tones = useTheme().getTones(topic.color);
  return (
    <Panel style={styles.steps}>
      {topic.steps.map((step, index) => (
        <View key={step} accessible tabIndex={0} style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: tones.container }]}>
            <Text variant="label" style={{ color: tones.onContainer }}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
    </Panel>
  );
}

export function HelpTopicScreen(): ReactNode {
  const topic = findHelpTopic(useLocalSearchParams<{ topicId: string }>().topicId);
  if (topic === undefined) {
    return <Redirect href="/help" />;
  }
  return (
    <Screen title={topic.title} subtitle={topic.summary}>
      <ScrollBody>
        <HelpVideo topic={topic} />
        <StepList topic={topic} />
        <Banner icon="lightbulb-on-outline" title="Good to know" message={topic.tip} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: {
    minWidth: 28,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
  stepText: { flex: 1, paddingTop: 3 },
});
