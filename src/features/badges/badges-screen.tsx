import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { useNotificationAccess } from '@/state/use-notification-access';
import { Button } from '@/ui/button';
import { NavigationRow, SwitchRow } from '@/ui/control-rows';
import { ListRow } from '@/ui/list-row';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { RowGroup } from '@/ui/section';

import { AccessNotice } from './access-notice';
import { BadgePreview } from './badge-preview';
import { useBadgeSetup, type BadgeSetup } from './use-badge-setup';

function AccessExplanation(): ReactNode {
  return (
    <RowGroup title="About notification access">
      <ListRow
        isMultiline
        icon="bell-outline"
        title="Why it's needed"
        subtitle="Android has no narrower permission, so it warns that this app could read your notifications."
      />
      <ListRow
        isMultiline
        icon="eye-off-outline"
        title="Only counted, never read"
        subtitle="The app looks at which app sent a notification, not at what it says."
      />
      <ListRow
        isMultiline
        icon="lock-outline"
        title="Nothing is saved or sent"
        subtitle="The counts stay in this phone's memory and are not part of a backup."
      />
    </RowGroup>
  );
}

function BadgeControls({ setup, hasAccess }: { setup: BadgeSetup; hasAccess: boolean }): ReactNode {
  const { badgesEnabled, setBadgesEnabled, manageAccess } = setup;
  return (
    <RowGroup>
      <SwitchRow icon="bell-badge-outline" title="Show badges" isChecked={badgesEnabled} onChange={setBadgesEnabled} />
      <NavigationRow
        icon="cog-outline"
        title="Notification access"
        subtitle={hasAccess ? 'Allowed' : 'Not allowed'}
        onPress={manageAccess}
      />
    </RowGroup>
  );
}

export function BadgesScreen(): ReactNode {
  const accessQuery = useNotificationAccess();
  const hasAccess = accessQuery.data === true;
  const setup = useBadgeSetup(hasAccess);
  const { problem, badgesEnabled, requestAccess } = setup;

  const footer = accessQuery.data === false && problem !== 'unavailable' && (
    <Button label="Allow notification access" onPress={requestAccess} />
  );

  return (
    <Screen title="Badges" footer={footer}>
      <QueryView query={accessQuery} errorTitle="Can't check notification access" skeleton={null}>
        {() => (
          // The key scrolls a new notice into view.
          <PreviewBody key={problem} banner={problem && <AccessNotice problem={problem} />} preview={<BadgePreview />}>
            {(hasAccess || badgesEnabled) && <BadgeControls setup={setup} hasAccess={hasAccess} />}
            <AccessExplanation />
          </PreviewBody>
        )}
      </QueryView>
    </Screen>
  );
}
