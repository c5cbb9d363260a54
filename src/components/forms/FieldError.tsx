import {translateValidationMessage} from '../../../domain/localization/validationMessage';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {Text} from '../layout/Text';
import {useLocale} from '../useLocale';

interface FieldErrorProps {
  /** Rider text, or the message of a zod issue. */
  message?: string | null;
}

export function FieldError({message}: FieldErrorProps) {
  const locale = useLocale();
  const text = message && translateValidationMessage(locale, message);
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <Text role="alert" variant="captionStrong" color="error">
      {text}
    </Text>
  );
}
