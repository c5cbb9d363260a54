import {useAnnouncement} from '../feedback/useAnnouncement';
import {Text} from '../layout/Text';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({message}: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="captionStrong" color="error">
      {message}
    </Text>
  );
}
