import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {useIsLargeText} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {SignOutDialog} from './SignOutDialog';

/** For the header of a screen from which Profile cannot be reached. */
export function SignOutButton() {
  const {t} = useLocale();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const action = {
    label: t('account.signOut.action'),
    onPress: () => setIsDialogVisible(true),
  };

  return (
    <>
      {isLargeText ? (
        <IconButton {...action} icon={LogOut} />
      ) : (
        <Button {...action} variant="link" style={styles.button} />
      )}
      <SignOutDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: spacing.sm},
});
