import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { formatCount } from '@/domain/format';
import { useIsPinningSupported, usePlacedWidgets } from '@/state/home-screen-queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollBody } from '@/ui/screen';
import { SkeletonList } from '@/ui/skeleton-list';

import { PinningUnsupportedBanner } from './pinning-unsupported-banner';
import { WidgetCard } from './widget-card';

function AddWidgetAction(): ReactNode {
  return useIsPinningSupported('widgetManager') ? (
    <Button label="Add a widget" icon="plus" onPress={() => router.push('/widget-config')} />
  ) : (
    <PinningUnsupportedBanner />
  );
}

export function WidgetListScreen(): ReactNode {
  const query = usePlacedWidgets();
  const widgetCount = query.data?.length ?? 0;
  return (
    <Screen
      title="Widgets"
      subtitle={widgetCount === 0 ? undefined : `${formatCount(widgetCount, 'widget')} on your home screen`}
      footer={widgetCount > 0 && <AddWidgetAction />}
    >
      <QueryView
        query={query}
        errorTitle="Can't load your widgets"
        skeleton={
          <ScrollBody>
            <SkeletonList />
          </ScrollBody>
        }
      >
        {(widgets) =>
          widgets.length === 0 ? (
            <EmptyState
              illustration="widgets-outline"
              title="No widgets yet"
              message="Put a folder on your home screen and open its items with one tap."
            >
              <AddWidgetAction />
            </EmptyState>
          ) : (
            <ScrollBody>
              {widgets.map((widget) => (
                <WidgetCard key={widget.widgetId} widget={widget} />
              ))}
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
