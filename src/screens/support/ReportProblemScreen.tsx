import {useRef} from 'react';
import {useController} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {problemFormSchema} from '../../../domain/callables/support';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {PhotoField} from '../../components/forms/PhotoField';
import {ProblemCategoryChips} from '../../components/forms/ProblemCategoryChips';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useBike} from '../../hooks/map/useBike';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {ScreenName} from '../../routes/screenName';

export function ReportProblemScreen() {
  const {t} = useLocale();
  const bikeKey = useRouteParams<ScreenName.ReportProblem>();
  const {value: bike} = useBike(bikeKey);
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const capture = usePhotoCapture('back');
  const {control, footerProps} = useSubmitForm(problemFormSchema, {
    defaultValues: {text: ''},
    storageKey: `reportProblem/${bikeKey.fleetId}/${bikeKey.bikeId}`,
    guardedFields: ['text'],
    hasUnsavedInput: capture.photo !== null,
    async sendRequest(draft, callServer) {
      if (capture.photo) {
        await callServer('uploadPhoto', {...capture.photo, kind: 'problem'});
      }
      const photoId = capture.photo?.photoId;
      return callServer('reportProblem', {...draft, ...bikeKey, photoId});
    },
    onSuccess: report => navigation.replace(ScreenName.ProblemReport, report),
    onInvalid: ({category}) => category && scrollRef.current?.scrollTo({y: 0}),
  });
  const {field, fieldState} = useController({control, name: 'category'});

  return (
    <Screen
      title={t('support.newReport.title')}
      scrollRef={scrollRef}
      footer={
        <SubmitFooter {...footerProps} label={t('support.newReport.submit')} />
      }>
      <Text role="heading" variant="heading">
        {bike
          ? t('support.newReport.question', {bikeCode: bike.qrCode})
          : t('support.newReport.questionWithoutCode')}
      </Text>
      <ProblemCategoryChips
        isSelected={category => category === field.value}
        onPress={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="text"
        label={t('support.newReport.detailsLabel')}
        placeholder={t('support.newReport.detailsPlaceholder')}
        multiline
      />
      <PhotoField
        label={t('support.newReport.photoLabel')}
        capture={capture}
        isOptional
      />
    </Screen>
  );
}
