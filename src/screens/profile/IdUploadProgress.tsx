import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';

export type IdUploadStep = 'front' | 'selfie' | 'submission';

// A callable reports no byte counts, so progress advances once for each request.
const PROGRESS_BY_STEP: Record<IdUploadStep, number> = {
  front: 0.15,
  selfie: 0.55,
  submission: 0.95,
};

interface IdUploadProgressProps {
  step: IdUploadStep;
}

export function IdUploadProgress({step}: IdUploadProgressProps) {
  const {t} = useLocale();
  const label = t(`account.idCheck.uploadStep.${step}`);

  return (
    <>
      <Text variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} progress={PROGRESS_BY_STEP[step]} />
    </>
  );
}
