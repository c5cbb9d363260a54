import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {
  createContactInfoSchema,
  formatPhone,
} from '../../../domain/contactInfo';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useUpdateUserMutation} from '../../redux/api/userApi';
import {useUser} from '../useUser';

const contactInfoSchema = createContactInfoSchema(
  new Intl.DateTimeFormat().resolvedOptions().locale,
);

export type ContactInfoForm = ReturnType<typeof useContactInfoForm>;

export function useContactInfoForm() {
  const user = useUser();
  const [updateUser, {error, isLoading, isSuccess}] = useUpdateUserMutation();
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
    isSaved: isSuccess,
    hasUnsavedChanges: formState.isDirty && !isSuccess,
    errorMessage: error && getFailureMessage(error),
    saveContactInfo: handleSubmit(changes =>
      updateUser({userId: user.id, changes}),
    ),
  };
}
