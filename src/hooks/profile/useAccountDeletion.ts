import {useState} from 'react';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useDeleteAccountMutation} from '../../redux/api/accountApi';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {useAppSelector} from '../useStore';

const UNFINISHED_RIDE_MESSAGE =
  'You can delete your account once your ride has ended and this phone has been online to send it.';

/** A deletion that succeeds removes the user document, which signs the phone out. */
export function useAccountDeletion() {
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const [deleteAccount, {error, reset}] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return {
    isConfirming,
    refusalMessage: hasUnfinishedRide ? UNFINISHED_RIDE_MESSAGE : null,
    errorMessage: error && getFailureMessage(error),
    openConfirmation() {
      reset();
      setIsConfirming(true);
    },
    closeConfirmation: () => setIsConfirming(false),
    deleteAccount: () => deleteAccount({}),
  };
}
