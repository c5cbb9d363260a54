import {useCallback, useEffect} from 'react';
import {
  permissionStatusRead,
  selectPermissionStatus,
} from '../redux/features/deviceSlice';
import type {Permission} from '../services/device';
import {useAppForeground} from './useAppForeground';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

/** `status` is undefined until it has been read. */
export function usePermission(permission: Permission) {
  const {permissions} = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state =>
    selectPermissionStatus(state, permission),
  );

  const readStatus = useCallback(async () => {
    const currentStatus = await permissions.getPermissionStatus(permission);
    dispatch(permissionStatusRead({permission, status: currentStatus}));
  }, [dispatch, permission, permissions]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(permission);
    dispatch(permissionStatusRead({permission, status: newStatus}));
    return newStatus;
  }, [dispatch, permission, permissions]);

  useEffect(() => {
    readStatus();
  }, [readStatus]);
  // The rider may have changed it in the system settings.
  useAppForeground(readStatus);

  return {
    status,
    requestPermission,
    /** For an "Allow" button: prompts, or opens the settings when prompting is blocked. */
    enablePermission: () =>
      status === 'blocked' ? permissions.openSettings() : requestPermission(),
  };
}
