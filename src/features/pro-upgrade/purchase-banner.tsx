import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/ui/banner';

import type { PurchaseNotice } from './use-pro-upgrade';

const BANNERS: Record<PurchaseNotice, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'clock-outline',
    title: 'Payment pending',
    message: 'Finish paying as Google Play described. Pro unlocks by itself when the payment arrives.',
  },
  notCompleted: {
    icon: 'cart-remove',
    title: 'Purchase not completed',
    message: 'The payment was cancelled or declined. You can try again.',
    isError: true,
  },
  nothingToRestore: {
    icon: 'account-search-outline',
    title: 'No purchase found',
    message: 'Check that Google Play is signed in to the account that bought Pro.',
  },
  unreachable: {
    icon: 'cloud-off-outline',
    title: "Can't reach Google Play",
    message: "Check your connection and that you're signed in to the Play Store, then try again.",
    isError: true,
  },
};

export function PurchaseBanner({ notice }: { notice: PurchaseNotice }): ReactNode {
  return <Banner {...BANNERS[notice]} />;
}
