import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {DiscardPrompt} from '../components/forms/SubmitFooter';
import {useAppNavigation} from './useAppNavigation';

/** The header's and Android's Back dispatch GO_BACK; a prevented iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Prevents the removal of the screen. While `isPending`, Back is ignored and any other
 * action, such as a link, is deferred. With `hasUnsavedInput`, the rider is prompted.
 */
export function useRemovalGuard({
  isPending = false,
  hasUnsavedInput = false,
}): DiscardPrompt {
  const navigation = useAppNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();
  const [discardStep, setDiscardStep] = useState<'confirmed' | 'hidden'>();
  const isGuarded = isPending || (hasUnsavedInput && discardStep !== 'hidden');

  usePreventRemove(isGuarded, ({data: {action}}) => {
    if (!isPending || !BACK_ACTION_TYPES.includes(action.type)) {
      setDeferredAction(action);
    }
  });

  useEffect(() => {
    if (deferredAction && !isGuarded) {
      setDeferredAction(undefined);
      setDiscardStep(undefined);
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, isGuarded, navigation]);

  return {
    isVisible:
      Boolean(deferredAction) && hasUnsavedInput && !isPending && !discardStep,
    onCancel: () => setDeferredAction(undefined),
    onConfirm: () => setDiscardStep('confirmed'),
    // The dialog is a child of the screen, so it closes before the screen is removed.
    onHidden: () => setDiscardStep(step => step && 'hidden'),
  };
}
