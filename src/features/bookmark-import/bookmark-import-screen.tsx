import { useState, type ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { readBookmarkFile, type BookmarkFile } from '@/services/bookmarks/read-bookmark-file';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useLongTask } from '@/state/use-long-task';
import { useServiceMutation } from '@/state/use-service-mutation';

import { ChooseFileStep } from './choose-file-step';
import { PreviewStep } from './preview-step';

// Some providers report a downloaded export as plain text or as binary data.
const BOOKMARK_MIME_TYPES = ['text/html', 'text/plain', 'application/octet-stream'];

export function BookmarkImportScreen(): ReactNode {
  const [destinationId, setDestinationId] = useState(useFolderIdParam());
  const [file, setFile] = useState<BookmarkFile | null>(null);
  const readTask = useLongTask(readBookmarkFile, { showsErrorInline: true, onSuccess: setFile });
  const filePick = useServiceMutation(
    ({ documentPicker }) => documentPicker.pickFiles({ mimeTypes: BOOKMARK_MIME_TYPES }),
    { onSuccess: ([pickedFile]) => pickedFile && readTask.run(pickedFile) },
  );

  if (file !== null) {
    return (
      <PreviewStep
        file={file}
        destinationId={destinationId}
        onDestinationChange={setDestinationId}
        onBack={() => setFile(null)}
      />
    );
  }
  return (
    <>
      <ChooseFileStep error={readTask.error} onChooseFile={filePick.run} />
      <TaskProgressDialog task={readTask} title="Reading bookmarks" />
    </>
  );
}
