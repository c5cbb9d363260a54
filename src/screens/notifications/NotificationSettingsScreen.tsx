import {Fragment, useEffect, useState} from 'react';
import {
  type NotificationCategory,
  notificationCategorySchema,
} from '../../../domain/schemas/user';
import {FieldError} from '../../components/forms/FieldError';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useServices} from '../../hooks/useServices';
import {useSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {updateUser} from '../../redux/api/userApi';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';

export function NotificationSettingsScreen() {
  const {t} = useLocale();
  return (
    <Screen title={t('account.notificationSettings.title')}>
      <NotificationPermissionBanner />
      <Card>
        {notificationCategorySchema.options.map((category, index) => (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <CategorySwitch category={category} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('account.notificationSettings.note')}
      </Text>
    </Screen>
  );
}

/** Shows the rider's choice until the user document changes or the save fails. */
function CategorySwitch({category}: {category: NotificationCategory}) {
  const {t} = useLocale();
  const {id: userId, notifPrefs} = useUser();
  const savedValue = notifPrefs[category];
  const [value, setValue] = useState(savedValue);
  const {firebase} = useServices();
  const {submit, pendingDraft, errorMessage} = useSubmit(
    (isEnabled: boolean) =>
      updateUser(firebase, userId, {[`notifPrefs.${category}`]: isEnabled}),
    {onSuccess: (_result, isEnabled) => setValue(isEnabled)},
  );
  useEffect(() => setValue(savedValue), [savedValue]);

  return (
    <>
      <SwitchRow
        label={t(`account.notificationSettings.category.${category}.label`)}
        description={t(
          `account.notificationSettings.category.${category}.description`,
        )}
        value={pendingDraft ?? value}
        onChange={submit}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
