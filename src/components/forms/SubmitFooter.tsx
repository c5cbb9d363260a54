import {Button, type ButtonProps} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {Dialog} from '../feedback/Dialog';

export interface DiscardPrompt {
  isVisible: boolean;
  isOutcomeUnknown?: boolean;
  onConfirm(): void;
  onCancel(): void;
  onHidden(): void;
}

const UNSENT_TEXTS = {
  title: 'Discard what you entered?',
  message: 'It will be lost if you leave now.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const UNKNOWN_OUTCOME_TEXTS = {
  title: 'Leave without a reply?',
  message: 'This may already have gone through, and leaving won’t undo it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

interface SubmitFooterProps extends ButtonProps {
  /** The result of `useSubmit`. */
  submission: {
    isPending: boolean;
    isOutcomeUnknown: boolean;
    errorMessage: string | null;
    discardPrompt: DiscardPrompt;
  };
}

/** A form's submit button, with its failure above it and the prompt that Back opens. */
export function SubmitFooter({submission, ...buttonProps}: SubmitFooterProps) {
  const {isPending, isOutcomeUnknown, errorMessage, discardPrompt} = submission;

  return (
    <>
      {errorMessage && (
        <Banner
          tone={isOutcomeUnknown ? 'warning' : 'error'}
          isAnnounced
          message={errorMessage}
          maxFontSizeMultiplier={1.4}
        />
      )}
      <Button isLoading={isPending} {...buttonProps} />
      <DiscardDialog {...discardPrompt} isOutcomeUnknown={isOutcomeUnknown} />
    </>
  );
}

export function DiscardDialog({isOutcomeUnknown, ...prompt}: DiscardPrompt) {
  return (
    <Dialog
      {...prompt}
      {...(isOutcomeUnknown ? UNKNOWN_OUTCOME_TEXTS : UNSENT_TEXTS)}
      isDestructive={!isOutcomeUnknown}
    />
  );
}
