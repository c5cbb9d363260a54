import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useAppNavigation} from './useAppNavigation';

/**
 * Defers the removal of the screen while `hasDraft`, until the rider answers
 * <DiscardDialog>. Call `allowRemoval` before navigating after a save.
 */
export function useDiscardGuard(hasDraft: boolean) {
  const navigation = useAppNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const preventedAction = useRef<NavigationAction>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasDraft, ({data: {action}}) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(action);
    } else {
      preventedAction.current = action;
      setIsPromptVisible(true);
    }
  });

  function allowRemoval() {
    isRemovalAllowed.current = true;
  }

  return {
    isPromptVisible,
    allowRemoval,
    keepDraft: () => setIsPromptVisible(false),
    discardDraft() {
      allowRemoval();
      setIsPromptVisible(false);
    },
    // The dialog is a child of the screen, so it closes before the screen is removed.
    handlePromptHidden() {
      if (isRemovalAllowed.current && preventedAction.current) {
        navigation.dispatch(preventedAction.current);
      }
    },
  };
}
