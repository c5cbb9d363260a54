import {zodResolver} from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldErrors,
  type Path,
  useForm,
  type UseFormProps,
} from 'react-hook-form';
import type {z} from 'zod';
import {
  type SendRequest,
  type SubmitOptions,
  useStoredRequest,
  useSubmit,
} from './useSubmit';

interface FormOptions<Values extends object, Draft, Result>
  extends
    SubmitOptions<Draft, Result>,
    UseFormProps<NoInfer<Values>, unknown, NoInfer<Draft>> {
  /** Back asks before discarding an edit of these fields. */
  guardedFields?: Path<NoInfer<Values>>[];
  sendRequest: SendRequest<Draft, Result>;
  onInvalid?(errors: FieldErrors<Values>): void;
}

/** `useSubmit` for fields that `schema` validates. Spread `footerProps` on a <SubmitFooter>. */
export function useSubmitForm<Values extends object, Draft, Result>(
  schema: z.ZodType<Draft, Values>,
  options: FormOptions<Values, Draft, Result>,
) {
  const stored = useStoredRequest<DefaultValues<Values>>(options.storageKey);
  const form = useForm<Values, unknown, Draft>({
    ...options,
    resolver: zodResolver(schema),
    defaultValues: stored?.draft ?? options.defaultValues,
  });
  const hasGuardedEdit = options.guardedFields?.some(
    name => form.getFieldState(name, form.formState).isDirty,
  );
  const submission = useSubmit(options.sendRequest, {
    ...options,
    hasUnsavedInput: hasGuardedEdit || options.hasUnsavedInput,
  });
  const onPress = () =>
    form.handleSubmit(submission.submit, options.onInvalid)();

  return {
    ...form,
    submission,
    submitForm: onPress,
    footerProps: {submission, onPress},
  };
}
