import CameraOff from 'lucide-react-native/icons/camera-off';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {FormTextField} from '../../components/forms/FormTextField';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useScanner} from '../../hooks/map/useScanner';
import {BikeChoiceSheet} from './BikeChoiceSheet';
import {Viewfinder} from './Viewfinder';

export function ScannerScreen() {
  const {t} = useLocale();
  const scanner = useScanner();
  const {camera} = scanner;

  return (
    <Screen title={t('map.scanner.title')}>
      {camera.isUsable && (
        <Viewfinder camera={camera} onCodeScanned={scanner.handleCodeScanned} />
      )}
      {camera.isDenied && (
        <Banner
          icon={CameraOff}
          message={t('map.scanner.cameraDenied')}
          action={{
            label: t('common.action.allow'),
            onPress: camera.enablePermission,
          }}
        />
      )}
      {camera.isUnavailable && (
        <Banner
          icon={CameraOff}
          message={t('map.scanner.cameraUnavailable')}
          action={{
            label: t('common.action.tryAgain'),
            onPress: camera.retryCamera,
          }}
        />
      )}
      <FormTextField
        control={scanner.control}
        name="code"
        label={t('map.scanner.codeLabel')}
        hint={t('map.scanner.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => scanner.submitCode()}
        trailing={
          <Button
            label={t('map.scanner.submit')}
            isLoading={scanner.isLoading}
            onPress={scanner.submitCode}
          />
        }
      />
      {scanner.bikeChoices && (
        <BikeChoiceSheet
          bikes={scanner.bikeChoices}
          title={t('map.scanner.ambiguousCode.title')}
          subtitle={t('map.scanner.ambiguousCode.subtitle')}
          onChoose={scanner.openBike}
          onHidden={scanner.clearBikeChoices}
        />
      )}
    </Screen>
  );
}
