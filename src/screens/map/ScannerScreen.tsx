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
    <Screen title="Scan to ride">
      {camera.isUsable && (
        <Viewfinder camera={camera} onCodeScanned={scanner.handleCodeScanned} />
      )}
      {camera.isDenied && (
        <Banner
          icon={CameraOff}
          message="Allow the camera to scan a bike’s QR code, or type its code."
          action={{
            label: t('common.action.allow'),
            onPress: camera.enablePermission,
          }}
        />
      )}
      {camera.isUnavailable && (
        <Banner
          icon={CameraOff}
          message="The camera isn’t available. Type the bike’s code."
          action={{
            label: t('common.action.tryAgain'),
            onPress: camera.retryCamera,
          }}
        />
      )}
      <FormTextField
        control={scanner.control}
        name="code"
        label="Bike code"
        hint="Printed under the QR code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => scanner.submitCode()}
        trailing={
          <Button
            label="Find bike"
            isLoading={scanner.isLoading}
            onPress={scanner.submitCode}
          />
        }
      />
      {scanner.bikeChoices && (
        <BikeChoiceSheet
          bikes={scanner.bikeChoices}
          title="Which bike is it?"
          subtitle="Several fleets use this code"
          onChoose={scanner.openBike}
          onHidden={scanner.clearBikeChoices}
        />
      )}
    </Screen>
  );
}
