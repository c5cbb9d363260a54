import {Controller} from 'react-hook-form';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardDialog} from '../../components/DiscardDialog';
import {FieldError} from '../../components/FieldError';
import {FormTextField} from '../../components/FormTextField';
import {PhotoField} from '../../components/PhotoField';
import {ProblemCategoryChips} from '../../components/ProblemCategoryChips';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useProblemForm} from '../../hooks/support/useProblemForm';

export function ReportProblemScreen() {
  const {
    bike,
    control,
    capture,
    scrollRef,
    discardGuard,
    errorMessage,
    submitForm,
  } = useProblemForm();

  return (
    <Screen
      title="Report a problem"
      scrollRef={scrollRef}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label="Send report" onPress={submitForm} />
        </>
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
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
