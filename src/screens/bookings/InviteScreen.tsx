import {type ComponentProps, useEffect, useEffectEvent} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {useSignOut} from '../../hooks/auth/useSignOut';
import {getFailureMessage} from '../../hooks/failureMessages';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {linkReceived} from '../../redux/features/linkSlice';
import {ScreenName} from '../../routes/screenName';

/** Refusals that a retry would repeat. */
const FINAL_REFUSAL_TITLES: Partial<Record<string, string>> = {
  booking_cancelled: 'This ride is off',
  booking_ended: 'This ride is over',
  invite_limit_reached: 'This ride is full',
  invite_not_found: 'We can’t find this invite',
};

/** Accepts the route's invite unless it was declined, then opens the booking. */
export function InviteScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {email} = useUser();
  const openTab = useTabNavigation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {inviteId} = useRouteParams<ScreenName.Invite>();
  const {signOut} = useSignOut();
  const {submit, failure} = useCallableSubmit('respondToInvite', {
    onSuccess({bookingId, inviteState}) {
      if (inviteState === 'accepted') {
        showToast({tone: 'success', message: 'Invite accepted.'});
      }
      navigation.replace(ScreenName.BookingDetail, {bookingId});
    },
  });

  function openInvite() {
    submit({inviteId, response: 'accepted', isImplicit: true});
  }
  const onLinkOpened = useEffectEvent(openInvite);
  useEffect(() => onLinkOpened(), [inviteId]);

  async function switchAccount() {
    if (await signOut()) {
      // Signing out clears the pending link.
      dispatch(linkReceived({kind: 'invite', id: inviteId}));
    }
  }

  function getFailureContent(
    reason: string,
  ): ComponentProps<typeof EmptyState> {
    const message = getFailureMessage(locale, failure);
    if (reason === 'invite_for_other_account') {
      return {
        illustration: 'mail',
        title: 'This invite is for another account',
        message: `You’re signed in as ${email}. Sign in with the address that got the invite.`,
        action: {label: 'Use another account', onPress: switchAccount},
      };
    }
    const title = FINAL_REFUSAL_TITLES[reason];
    return title
      ? {
          illustration: 'calendar',
          title,
          message,
          action: {
            label: t('common.action.findBike'),
            onPress: () => openTab(ScreenName.Map),
          },
        }
      : {
          illustration: reason === 'not_sent' ? 'offline' : 'error',
          title: 'We couldn’t open this invite',
          message,
          action: {label: t('common.action.tryAgain'), onPress: openInvite},
        };
  }

  return (
    <Screen title="Invite">
      {failure ? (
        <EmptyState {...getFailureContent(failure.reason)} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
