import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Text} from '../../components/layout/Text';

export type IdUploadStep = 'front' | 'selfie' | 'submission';

// A callable reports no byte counts, so progress advances once for each request.
const STEPS: Record<IdUploadStep, {label: string; progress: number}> = {
  front: {label: 'Uploading photo 1 of 2', progress: 0.15},
  selfie: {label: 'Uploading photo 2 of 2', progress: 0.55},
  submission: {label: 'Sending for review', progress: 0.95},
};

interface IdUploadProgressProps {
  step: IdUploadStep;
}

export function IdUploadProgress({step}: IdUploadProgressProps) {
  const {label, progress} = STEPS[step];

  return (
    <>
      <Text variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </>
  );
}
