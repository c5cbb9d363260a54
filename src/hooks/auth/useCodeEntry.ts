import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {
  CODE_RESEND_DELAY_MS,
  emailCodeSchema,
} from '../../../domain/account/emailCode';
import {SECOND_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {signInWithCode} from '../../redux/api/authApi';
import {isTransientFailure} from '../../redux/api/requestFailure';
import {callFunction} from '../../redux/api/requests';
import {
  type CodePurpose,
  sentCodeChanged,
} from '../../redux/features/sentCodeSlice';
import {ScreenName} from '../../routes/screenName';
import {showFailureToast} from '../failureMessages';
import {usePhoneLocale} from '../useAppLocale';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {usePhoneTime} from '../useCurrentTime';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {type SendRequest, useSubmit} from '../useSubmit';

/** A sign-in mail uses the phone's language, because the server reads no account for it. */
export function useCodeRequest(
  purpose: CodePurpose,
): SendRequest<{email: string}, void> {
  const phoneLocale = usePhoneLocale();
  return ({email}, callServer) =>
    purpose === 'sign_in'
      ? callServer('requestSignInCode', {email, phoneLocale})
      : callServer('requestEmailChange', {email});
}

/** The code step of a sign-in or an email change. */
export function useCodeEntry() {
  const locale = useLocale();
  const {t} = locale;
  const sentCode = useRouteParams<ScreenName.CodeEntry>();
  const {purpose, email, sentAt, requestId} = sentCode;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clock, firebase} = useServices();
  const phoneLocale = usePhoneLocale();
  const elapsedMs = Math.max(0, usePhoneTime(SECOND_MS) - sentAt);
  const [code, setCode] = useState('');

  // A killed app runs no cleanup, so `sentCode` stays stored and reopens this screen.
  useFocusEffect(
    useCallback(() => {
      dispatch(sentCodeChanged(sentCode));
      return () => dispatch(sentCodeChanged(null));
    }, [dispatch, sentCode]),
  );

  const verification = useSubmit(
    (submittedCode: string) => {
      const request = {email, code: submittedCode, requestId};
      return purpose === 'sign_in'
        ? signInWithCode(firebase, {...request, phoneLocale})
        : callFunction(firebase, 'confirmEmailChange', request);
    },
    {
      onSuccess() {
        if (purpose === 'email_change') {
          showToast({
            tone: 'success',
            message: t('account.changeEmail.changed'),
          });
          navigation.popTo(ScreenName.EditProfile);
        }
      },
      onFailure(failure) {
        if (!isTransientFailure(failure)) {
          setCode('');
        }
      },
    },
  );
  const resend = useSubmit(useCodeRequest(purpose), {
    successMessage: t('account.codeEntry.resent'),
    onSuccess: restartEntry,
    onFailure(failure) {
      // A failed send may have been delivered, so it starts the server's resend delay too.
      if (failure.reason === 'code_not_sent') {
        restartEntry();
      }
      showFailureToast(locale, failure);
    },
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    if (verification.failure) {
      verification.reset();
    }
  }

  function restartEntry() {
    navigation.setParams({sentAt: clock.getCurrentTimeMs()});
    changeCode('');
  }

  return {
    email,
    code,
    verification,
    submitLabel:
      purpose === 'sign_in'
        ? t('account.codeEntry.signIn')
        : t('account.codeEntry.confirm'),
    isComplete: emailCodeSchema.safeParse(code).success,
    isResending: resend.isPending,
    resendDelaySeconds: Math.ceil(
      (CODE_RESEND_DELAY_MS - elapsedMs) / SECOND_MS,
    ),
    changeCode,
    resendCode: () => resend.submit({email}),
  };
}
