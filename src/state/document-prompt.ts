import type { MissingReason } from '@/domain/files/file-errors';
import type { Item } from '@/domain/item';

import { createRequiredContext } from './create-required-context';

/** A question about a document shortcut that any screen can raise. */
export type DocumentPrompt =
  | { kind: 'missingFile'; item: Item; reason: MissingReason }
  | { kind: 'grantLimit'; onAnswer: (isAccepted: boolean) => void };

export const [DocumentPromptContext, useShowDocumentPrompt] =
  createRequiredContext<(prompt: DocumentPrompt) => void>('DocumentPrompt');
