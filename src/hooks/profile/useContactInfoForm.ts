import {zodResolver} from '@hookform/resolvers/zod';
import {pickBy} from 'es-toolkit';
import {useForm} from 'react-hook-form';
import {
  createContactInfoSchema,
  formatPhone,
} from '../../../domain/account/contactInfo';
import {useUpdateUserMutation, type UserChanges} from '../../redux/api/userApi';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

const contactInfoSchema = createContactInfoSchema(
  new Intl.DateTimeFormat().resolvedOptions().locale,
);

export type ContactInfoForm = ReturnType<typeof useContactInfoForm>;

/** Writes only the edited fields; the others follow changes from another phone. */
export function useContactInfoForm(options?: {
  successMessage: string;
  onSuccess(): void;
}) {
  const {id: userId, name, phone} = useUser();
  const [updateUser] = useUpdateUserMutation();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(contactInfoSchema),
    values: {name, phone: phone ? formatPhone(phone) : ''},
    resetOptions: {keepDirtyValues: true},
  });
  const {dirtyFields, isDirty} = formState;
  const submission = useSubmit(
    (changes: UserChanges) => updateUser({userId, changes}).unwrap(),
    {...options, hasUnsavedInput: isDirty},
  );

  return {
    control,
    submission,
    isDirty,
    setFocus,
    saveContactInfo: handleSubmit(values =>
      submission.submit(
        pickBy(values, (_value, field) => field in dirtyFields),
      ),
    ),
  };
}
