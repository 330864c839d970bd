import { useState, type ReactNode } from 'react';

import { validateName } from '@/domain/validate-name';
import { ConfirmDialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';

type NameDialogProps = {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** Defaults to the rule for item names. */
  validate?: (name: string) => string | null;
  /** The message of a failed save. A snackbar would be hidden below the dialog. */
  saveError?: string | null;
  isBusy?: boolean;
  onConfirm: (name: string) => void;
  onClose: () => void;
};

export function NameDialog({
  initialName = '',
  validate = validateName,
  saveError,
  onConfirm,
  ...props
}: NameDialogProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setSubmitted] = useState(false);
  const validationError = validate(name);

  function submitName(): void {
    setSubmitted(true);
    if (validationError === null) {
      onConfirm(name);
    }
  }

  return (
    <ConfirmDialog {...props} onConfirm={submitName}>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={name}
        error={isSubmitted ? (validationError ?? saveError) : null}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
