import {useState} from 'react';
import {type SendRequest, type SubmitOptions, useSubmit} from './useSubmit';

/** `useSubmit` behind a confirmation. Spread `dialogProps` on a <Dialog>. */
export function useSubmitDialog<Target, Result>(
  sendRequest: SendRequest<Target, Result>,
  options?: SubmitOptions<Target, Result>,
) {
  // Outlives `isVisible`, so that the dialog keeps its text while it closes.
  const [target, setTarget] = useState<Target>();
  const [isVisible, setIsVisible] = useState(false);
  const submission = useSubmit(sendRequest, {
    ...options,
    onSuccess(result, draft) {
      setIsVisible(false);
      options?.onSuccess?.(result, draft);
    },
  });

  return {
    target,
    openDialog(newTarget: Target) {
      setTarget(newTarget);
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      isOutcomeUnknown: submission.isOutcomeUnknown,
      error: submission.errorMessage,
      onConfirm: () => target && submission.submit(target),
      onCancel() {
        submission.reset();
        setIsVisible(false);
      },
    },
  };
}
