import {useState} from 'react';
import {
  CODE_RESEND_DELAY_MS,
  emailCodeSchema,
} from '../../../domain/account/emailCode';
import type {CodeSubmission} from '../../../domain/callables/auth';
import {SECOND_MS} from '../../../domain/time';
import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../constants/refusalMessages';
import {
  convertToRequestFailure,
  isTransientFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {showFailureToast} from '../requestToasts';
import {usePhoneTime} from '../useCurrentTime';
import {useRequestId} from '../useRequestId';
import {useServices} from '../useServices';

export interface CodeEntryOptions {
  email: string;
  requestCode(email: string): Promise<unknown>;
  verifyCode(submission: CodeSubmission): Promise<unknown>;
}

/** The code step of a sign-in or an email change. It mounts when a code has just been sent. */
export function useCodeEntry({
  email,
  requestCode,
  verifyCode,
}: CodeEntryOptions) {
  const {clock} = useServices();
  const {requestId} = useRequestId();
  const nowMs = usePhoneTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(nowMs);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const isComplete = emailCodeSchema.safeParse(code).success;
  const resendDelayMs = CODE_RESEND_DELAY_MS - Math.max(0, nowMs - sentAt);

  function changeCode(newCode: string) {
    setCode(newCode);
    setFailure(null);
  }

  async function submitCode(submittedCode: string) {
    setIsVerifying(true);
    setFailure(null);
    try {
      await verifyCode({email, code: submittedCode, requestId});
    } catch (error) {
      const newFailure = convertToRequestFailure(error);
      setFailure(newFailure);
      if (!isTransientFailure(newFailure)) {
        setCode('');
      }
    } finally {
      setIsVerifying(false);
    }
  }

  async function resendCode() {
    try {
      await requestCode(email);
      setSentAt(clock.getCurrentTimeMs());
      changeCode('');
      showToast({tone: 'success', message: 'We sent you a new code.'});
    } catch (error) {
      const resendFailure = convertToRequestFailure(error);
      // A failed send may have been delivered, so it starts the server's resend delay too.
      if (resendFailure.reason === 'code_not_sent') {
        setSentAt(clock.getCurrentTimeMs());
      }
      showFailureToast(resendFailure);
    }
  }

  return {
    code,
    isComplete,
    isVerifying,
    canRetry: failure !== null && isComplete,
    errorMessage: failure && getFailureMessage(failure),
    resendDelaySeconds: Math.max(0, Math.ceil(resendDelayMs / SECOND_MS)),
    changeCode,
    submitCode,
    resendCode,
  };
}
