import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState} from 'react';
import {Dialog} from '../../../components/feedback/Dialog';
import {Screen} from '../../../components/layout/Screen';
import type {LockAttemptControls} from '../../../hooks/ride/useLockAttempt';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';

interface LockingStepProps {
  lock: LockAttemptControls;
  onReportStuckLock(): unknown;
}

export function LockingStep({lock, onReportStuckLock}: LockingStepProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <Screen
      title="End ride"
      footer={
        <LockAttemptButtons
          lock={lock}
          exitAction={{
            label: 'Lock won’t close',
            onPress: () => setIsDialogVisible(true),
          }}
        />
      }>
      <LockAttemptBanner lock={lock} />
      <LockProgress
        icon={LockOpen}
        title={
          lock.attempt?.isPending ? 'Locking your bike' : 'Ride not ended yet'
        }
        message="Stay with the bike until the lock confirms."
      />
      <Dialog
        isVisible={isDialogVisible}
        icon={LockOpen}
        title="End with the lock open?"
        message="We’ll stop the meter now and open a ticket so the operator collects the bike. Leave it somewhere safe."
        confirmLabel="End and report"
        onConfirm={onReportStuckLock}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
