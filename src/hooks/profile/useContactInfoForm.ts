import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {
  createContactInfoSchema,
  formatPhone,
} from '../../../domain/account/contactInfo';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useUpdateUserMutation} from '../../redux/api/userApi';
import {useUser} from '../useUser';

const contactInfoSchema = createContactInfoSchema(
  new Intl.DateTimeFormat().resolvedOptions().locale,
);

export type ContactInfoForm = ReturnType<typeof useContactInfoForm>;

export function useContactInfoForm(onSaved?: () => void) {
  const user = useUser();
  const [updateUser, {error, isLoading}] = useUpdateUserMutation();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(contactInfoSchema),
    defaultValues: {
      name: user.name,
      phone: user.phone ? formatPhone(user.phone) : '',
    },
  });

  return {
    control,
    setFocus,
    isSaving: isLoading,
    hasUnsavedChanges: formState.isDirty,
    errorMessage: error && getFailureMessage(error),
    saveContactInfo: handleSubmit(async changes => {
      const result = await updateUser({userId: user.id, changes});
      if (!result.error) {
        onSaved?.();
      }
    }),
  };
}
