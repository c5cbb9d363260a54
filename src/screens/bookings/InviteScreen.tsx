import {type ComponentProps, useEffect, useEffectEvent} from 'react';
import type {PlainTextKey} from '../../../domain/localization/catalogue';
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
const FINAL_REFUSAL_TITLE_KEYS: Partial<Record<string, PlainTextKey>> = {
  booking_cancelled: 'booking.invite.failure.cancelled',
  booking_ended: 'booking.invite.failure.ended',
  invite_limit_reached: 'booking.invite.failure.full',
  invite_not_found: 'booking.invite.failure.notFound',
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
        showToast({tone: 'success', message: t('booking.invite.accepted')});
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
        title: t('booking.invite.otherAccount.title'),
        message: t('booking.invite.otherAccount.message', {email}),
        action: {
          label: t('booking.invite.otherAccount.switch'),
          onPress: switchAccount,
        },
      };
    }
    const titleKey = FINAL_REFUSAL_TITLE_KEYS[reason];
    return titleKey
      ? {
          illustration: 'calendar',
          title: t(titleKey),
          message,
          action: {
            label: t('common.action.findBike'),
            onPress: () => openTab(ScreenName.Map),
          },
        }
      : {
          illustration: reason === 'not_sent' ? 'offline' : 'error',
          title: t('booking.invite.failure.other'),
          message,
          action: {label: t('common.action.tryAgain'), onPress: openInvite},
        };
  }

  return (
    <Screen title={t('booking.invite.title')}>
      {failure ? (
        <EmptyState {...getFailureContent(failure.reason)} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
