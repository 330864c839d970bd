import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section, Select, Toggle, type SectionProps } from './simulator-controls';
import { PAYMENT_RESULTS } from '../fakes/fake-pro-store';

export function PurchaseSection({ dependencies: { proStore } }: SectionProps): ReactNode {
  const { purchase, paymentResult, isReachable } = useStore(proStore.store);
  return (
    <Section title="Play Store">
      <Toggle
        label="Owns Pro"
        isChecked={purchase.state === 'purchased'}
        onChange={(isChecked) => proStore.setPurchaseState(isChecked ? 'purchased' : 'none')}
      />
      <Toggle label="Store reachable" isChecked={isReachable} onChange={proStore.setReachable} />
      <Select
        label="Next payment"
        values={PAYMENT_RESULTS}
        value={paymentResult}
        onChange={proStore.setPaymentResult}
      />
      <button disabled={purchase.state !== 'pending'} onClick={() => proStore.setPurchaseState('purchased')}>
        Complete the pending payment
      </button>
      <button disabled={purchase.state === 'none'} onClick={() => proStore.setPurchaseState('none')}>
        Refund
      </button>
    </Section>
  );
}
