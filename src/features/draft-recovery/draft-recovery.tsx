import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

/** Offers the edit that was open when Android ended the process. Mounted once, at startup. */
export function DraftRecovery(): ReactNode {
  const updateSettings = useUpdateSettings();
  const editorDraft = useSetting('editorDraft');
  const folderStyleDraft = useSetting('folderStyleDraft');
  const [isOffered, setOffered] = useState(editorDraft !== null || folderStyleDraft !== null);

  function discardDraft(): void {
    setOffered(false);
    updateSettings({ editorDraft: null, folderStyleDraft: null });
  }

  function resumeDraft(): void {
    setOffered(false);
    if (editorDraft !== null) {
      router.push('/edit?resume=true');
    }
    // Folder Style opens from the Item Editor, so it goes on top.
    if (folderStyleDraft !== null) {
      router.push({ pathname: '/folder-style', params: { folderId: folderStyleDraft.folderId, resume: 'true' } });
    }
  }

  if (!isOffered) {
    return null;
  }
  return (
    <Dialog
      title="Continue editing?"
      message="The app closed before your last changes were saved."
      onClose={() => setOffered(false)}
      actions={
        <>
          <Button isCompact variant="text" label="Discard" onPress={discardDraft} />
          <Button isCompact label="Continue" onPress={resumeDraft} />
        </>
      }
    />
  );
}
