import type { ReactNode } from 'react';

import { useSetting } from '@/state/use-settings';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { ProFeatureList } from './pro-feature-list';
import { ProHero } from './pro-hero';
import { PurchaseBanner } from './purchase-banner';
import { useProUpgrade, type ProUpgrade } from './use-pro-upgrade';

function PurchaseButton({ price, notice, purchase, restoration }: ProUpgrade): ReactNode {
  if (notice === 'pending') {
    return (
      <Button
        variant="tonal"
        icon="refresh"
        label="Check payment"
        isBusy={restoration.isPending}
        onPress={restoration.run}
      />
    );
  }
  const label = price === null ? 'Unlock Pro' : `Unlock Pro for ${price}`;
  return <Button label={label} isBusy={purchase.isPending} onPress={purchase.run} />;
}

function Offer(): ReactNode {
  const upgrade = useProUpgrade();
  const { notice, restoration } = upgrade;
  const isShortWindow = useIsShortWindow();
  const banner = notice !== null && <PurchaseBanner notice={notice} />;
  const restoreButton = notice !== 'pending' && (
    <Button
      isCompact
      variant="text"
      label="Restore purchase"
      isBusy={restoration.isPending}
      onPress={restoration.run}
    />
  );
  return (
    <Screen
      title="Upgrade to Pro"
      notice={!isShortWindow && banner}
      footer={
        <>
          <PurchaseButton {...upgrade} />
          {!isShortWindow && restoreButton}
        </>
      }
    >
      {/* The key scrolls back to the top, where a short window shows a new banner. */}
      <PreviewBody
        key={notice}
        banner={isShortWindow && banner}
        preview={
          <>
            <ProHero
              animationId="dusk"
              icon="star-four-points"
              title="Pay once, keep it for good"
              message="No subscription, no account, no ads."
            />
            {isShortWindow && restoreButton}
          </>
        }
      >
        <ProFeatureList isUnlocked={false} />
      </PreviewBody>
    </Screen>
  );
}

function Confirmation(): ReactNode {
  return (
    <Screen title="You have Pro" footer={<Button label="Done" onPress={navigateBack} />}>
      <PreviewBody
        preview={
          <ProHero
            animationId="aurora"
            icon="heart"
            title="Thank you!"
            message="Pro works on every phone with your Google account."
          />
        }
      >
        <ProFeatureList isUnlocked />
      </PreviewBody>
    </Screen>
  );
}

export function ProUpgradeScreen(): ReactNode {
  return useSetting('isPro') ? <Confirmation /> : <Offer />;
}
