import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {SignOutDialog} from './SignOutDialog';

/** For the header of a screen from which Profile cannot be reached. */
export function SignOutButton() {
  const {t} = useLocale();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        variant="link"
        label={t('account.signOut.action')}
        style={styles.button}
        onPress={() => setIsDialogVisible(true)}
      />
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
