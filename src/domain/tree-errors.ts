export class CyclicMoveError extends Error {
  constructor(itemId: string, destinationId: string) {
    super(`destinationId=${destinationId} is inside the subtree of itemId=${itemId}`);
  }
}

export class EmptySelectionError extends Error {
  constructor(requestedCount: number) {
    super(`none of the requestedCount=${requestedCount} items exists`);
  }
}

export class NothingToUndoError extends Error {
  constructor(stepCount: number) {
    super(`none of the stepCount=${stepCount} undo steps still applies`);
  }
}

export class TrashEntryNotFoundError extends Error {
  constructor(deletionId: string) {
    super(`Trash holds no matching entry of deletionId=${deletionId}`);
  }
}
