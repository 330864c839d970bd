import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { validateName } from '@/domain/validate-name';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { ConfirmDialog } from '@/ui/dialog';
import { TextField, type TextFieldHandle } from '@/ui/text-field';

/** Android opens the keyboard only for a focused window. `autoFocus` acts before the dialog's window has focus. */
const FOCUS_DELAY_MS = 250;

type NameDialogProps = {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** How much of `initialName` starts selected. All of it by default. */
  selectedLength?: number;
  /** Defaults to the rule for item names. */
  getValidationError?: (name: string) => string | null;
  /** Shown below the field, because a snackbar would be hidden below the dialog. */
  saveError?: Error | null;
  isBusy?: boolean;
  onConfirm: (name: string) => void;
  onClose: () => void;
};

export function NameDialog({
  initialName = '',
  selectedLength = initialName.length,
  getValidationError = validateName,
  saveError,
  onConfirm,
  ...props
}: NameDialogProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [initialSelection, setInitialSelection] = useState<TextInputProps['selection']>({
    start: 0,
    end: selectedLength,
  });
  const [isSubmitted, setSubmitted] = useState(false);
  const validationError = getValidationError(name);
  const saveErrorMessage = saveError && getErrorMessage(saveError);
  const inputRef = useRef<TextFieldHandle>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitName(): void {
    setSubmitted(true);
    if (validationError === null) {
      onConfirm(name);
    }
  }

  return (
    <ConfirmDialog {...props} onConfirm={submitName}>
      <TextField
        ref={inputRef}
        selection={initialSelection}
        onSelectionChange={() => setInitialSelection(undefined)}
        label="Name"
        value={name}
        error={isSubmitted ? (validationError ?? saveErrorMessage) : null}
        onChangeText={(text) => {
          setInitialSelection(undefined);
          setName(text);
        }}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
