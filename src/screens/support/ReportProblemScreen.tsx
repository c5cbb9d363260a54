import {Controller} from 'react-hook-form';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {PhotoField} from '../../components/forms/PhotoField';
import {ProblemCategoryChips} from '../../components/forms/ProblemCategoryChips';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useProblemForm} from '../../hooks/support/useProblemForm';

export function ReportProblemScreen() {
  const {bike, control, capture, scrollRef, submission, submitForm} =
    useProblemForm();

  return (
    <Screen
      title="Report a problem"
      scrollRef={scrollRef}
      footer={
        <SubmitFooter
          submission={submission}
          label="Send report"
          onPress={submitForm}
        />
      }>
      <Text role="heading" variant="heading">
        What’s wrong with {bike ? `bike ${bike.qrCode}` : 'this bike'}?
      </Text>
      <Controller
        control={control}
        name="category"
        render={({field, fieldState}) => (
          <>
            <ProblemCategoryChips
              isSelected={category => category === field.value}
              onPress={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
          </>
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="Details"
        placeholder="What should the mechanic know?"
        multiline
      />
      <PhotoField label="Photo" capture={capture} isOptional />
    </Screen>
  );
}
