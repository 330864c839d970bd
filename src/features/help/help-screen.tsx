import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/ui/control-rows';
import { IconTile } from '@/ui/icon-tile';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';

import { HELP_SECTIONS } from './help-topics';
import { OfflineBanner, useAreVideosOffline } from './offline-banner';

export function HelpScreen(): ReactNode {
  const areVideosOffline = useAreVideosOffline();
  return (
    <Screen title="Help" subtitle="A few steps and a short video for each task">
      <ScrollBody>
        {areVideosOffline && <OfflineBanner />}
        {HELP_SECTIONS.map(({ title, topics }) => (
          <RowGroup key={title} title={title}>
            {topics.map((topic) => (
              <NavigationRow
                key={topic.id}
                title={topic.title}
                subtitle={topic.summary}
                leading={<IconTile icon={topic.icon} color={topic.color} />}
                onPress={() => router.push(`/help/${topic.id}`)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
}
