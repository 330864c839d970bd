import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import type { UnsupportedLink } from '@/domain/bookmarks/build-bookmark-tree';
import { formatCount } from '@/domain/format';
import { createImportedName } from '@/domain/names';
import { Button } from '@/ui/button';
import { NavigationRow } from '@/ui/control-rows';
import { getRowPosition, ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';

/** A bookmarklet's address can be a whole program. */
const MAX_SHOWN_URL_LENGTH = 120;

function UnsupportedLinksSheet({ links, onClose }: { links: UnsupportedLink[]; onClose: () => void }): ReactNode {
  return (
    <Sheet
      isFullHeight
      title="Unsupported links"
      subtitle="Only web and map addresses can be imported."
      onClose={onClose}
      footer={<Button variant="tonal" label="Close" onPress={onClose} />}
    >
      <FlashList
        data={links}
        renderItem={({ item: { title, url }, index }) => (
          <ListRow
            icon="link-variant-off"
            title={createImportedName(title, 'Untitled link').name}
            subtitle={url.slice(0, MAX_SHOWN_URL_LENGTH) || 'No address'}
            position={getRowPosition(index, links.length)}
          />
        )}
      />
    </Sheet>
  );
}

type SkippedLinksProps = { duplicateCount: number; hasNewLinks: boolean; unsupportedLinks: UnsupportedLink[] };

/** What the import leaves out, and why. */
export function SkippedLinks({ duplicateCount, hasNewLinks, unsupportedLinks }: SkippedLinksProps): ReactNode {
  const [isListOpen, setListOpen] = useState(false);
  if (duplicateCount === 0 && unsupportedLinks.length === 0) {
    return null;
  }
  const duplicates = formatCount(duplicateCount, 'duplicate');
  return (
    <RowGroup>
      {duplicateCount > 0 && (
        <ListRow
          isMultiline
          icon={hasNewLinks ? 'content-duplicate' : 'check-all'}
          title={hasNewLinks ? `${duplicates} will be skipped` : 'Nothing new to import'}
          subtitle={
            hasNewLinks
              ? 'Already in the destination, or listed twice'
              : `${duplicates}, all already in the destination`
          }
        />
      )}
      {unsupportedLinks.length > 0 && (
        <NavigationRow
          icon="link-variant-off"
          title={formatCount(unsupportedLinks.length, 'unsupported link')}
          subtitle="Scripts and browser pages are left out"
          onPress={() => setListOpen(true)}
        />
      )}
      {isListOpen && <UnsupportedLinksSheet links={unsupportedLinks} onClose={() => setListOpen(false)} />}
    </RowGroup>
  );
}
