import {pickBy} from 'es-toolkit';
import {useMemo} from 'react';
import {
  createContactInfoSchema,
  formatPhone,
} from '../../../domain/account/contactInfo';
import {useLocale} from '../../components/useLocale';
import {updateUser} from '../../redux/api/userApi';
import {useServices} from '../useServices';
import {useSubmitForm} from '../useSubmitForm';
import {useUser} from '../useUser';

export type ContactInfoForm = ReturnType<typeof useContactInfoForm>;

/** Writes only the edited fields; the others follow changes from another phone. */
export function useContactInfoForm(options?: {
  successMessage: string;
  onSuccess(): void;
}) {
  const {id: userId, name, phone} = useUser();
  const {firebase} = useServices();
  const {formatTag} = useLocale();
  const schema = useMemo(() => createContactInfoSchema(formatTag), [formatTag]);
  const form = useSubmitForm(schema, {
    ...options,
    values: {name, phone: phone ? formatPhone(phone) : ''},
    resetOptions: {keepDirtyValues: true},
    guardedFields: ['name', 'phone'],
    async sendRequest(values): Promise<void> {
      const {dirtyFields} = form.formState;
      const changes = pickBy(values, (_value, field) => field in dirtyFields);
      await updateUser(firebase, userId, changes);
    },
  });
  return form;
}
