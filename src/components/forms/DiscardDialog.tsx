import {Dialog} from '../feedback/Dialog';

interface DiscardDialogProps {
  /** The result of `useDiscardGuard`. */
  guard: {
    isPromptVisible: boolean;
    keepDraft(): void;
    discardDraft(): void;
    handlePromptHidden(): void;
  };
}

export function DiscardDialog({guard}: DiscardDialogProps) {
  return (
    <Dialog
      isVisible={guard.isPromptVisible}
      isDestructive
      title="Discard what you entered?"
      message="It will be lost if you leave now."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discardDraft}
      onCancel={guard.keepDraft}
      onHidden={guard.handlePromptHidden}
    />
  );
}
