import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ItemIcon } from '@/components/item-icon';
import { MissingFileSheet } from '@/components/missing-file-sheet';
import { getFileInfo } from '@/domain/files/file-shortcut';
import type { MissingDocument } from '@/services/file-shortcuts/find-missing-documents';
import { MISSING_FILE_MESSAGES } from '@/state/error-messages/file-error-messages';
import { NavigationRow } from '@/ui/control-rows';
import { getRowPosition } from '@/ui/list-row';

function describeDocument({ item, reason }: MissingDocument): string {
  const { relativePath, displayName } = getFileInfo(item);
  return `${MISSING_FILE_MESSAGES[reason]} · ${relativePath ?? displayName}`;
}

type MissingDocumentListProps = { documents: MissingDocument[]; header: ReactElement | null };

export function MissingDocumentList({ documents, header }: MissingDocumentListProps): ReactNode {
  const [openDocument, setOpenDocument] = useState<MissingDocument | null>(null);
  return (
    <>
      <FlashList
        data={documents}
        keyExtractor={({ item }) => item.id}
        ListHeaderComponent={header}
        renderItem={({ item: document, index }) => (
          <NavigationRow
            title={document.item.name}
            subtitle={describeDocument(document)}
            isMultiline={false}
            leading={<ItemIcon item={document.item} />}
            position={getRowPosition(index, documents.length)}
            onPress={() => setOpenDocument(document)}
          />
        )}
      />
      {openDocument && <MissingFileSheet {...openDocument} onClose={() => setOpenDocument(null)} />}
    </>
  );
}
