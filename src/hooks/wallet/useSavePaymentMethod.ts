import {useFocusEffect} from '@react-navigation/native';
import {useState} from 'react';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {useAppNavigation} from '../useAppNavigation';
import {useCallableSubmit} from '../useSubmit';
import {useUser} from '../useUser';

/** On success closes `screenCount` screens, which returns to the one that asked for a method. */
export function useSavePaymentMethod({screenCount}: {screenCount: number}) {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {defaultPaymentMethodId} = useUser();
  const [initialDefaultId] = useState(defaultPaymentMethodId);
  // Keeps `isSaving` true while the screen animates out.
  const [isSaved, setIsSaved] = useState(false);
  const save = useCallableSubmit('savePaymentMethod', {
    onSuccess: closeScreens,
  });

  // A saved method becomes the default, so the user document reveals the outcome of a lost reply.
  useFocusEffect(() => {
    if (save.isOutcomeUnknown && defaultPaymentMethodId !== initialDefaultId) {
      save.reset();
      closeScreens();
    }
  });

  function closeScreens() {
    setIsSaved(true);
    showToast({tone: 'success', message: t('wallet.addMethod.added')});
    navigation.pop(screenCount);
  }

  return {...save, isSaving: isSaved || save.pendingDraft !== undefined};
}
