import {Button, type ButtonProps} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {Dialog} from '../feedback/Dialog';
import {useLocale} from '../useLocale';

export interface DiscardPrompt {
  isVisible: boolean;
  isOutcomeUnknown?: boolean;
  onConfirm(): void;
  onCancel(): void;
  onHidden(): void;
}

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
  const {t} = useLocale();
  const state = isOutcomeUnknown ? 'outcomeUnknown' : 'unsent';
  return (
    <Dialog
      {...prompt}
      title={t(`common.submit.${state}.title`)}
      message={t(`common.submit.${state}.message`)}
      confirmLabel={t(`common.submit.${state}.confirm`)}
      cancelLabel={t(`common.submit.${state}.cancel`)}
      isDestructive={!isOutcomeUnknown}
    />
  );
}
