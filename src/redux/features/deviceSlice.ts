import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Permission, PermissionStatus} from '../../services/device';

interface DeviceState {
  isOnline: boolean;
  permissionStatuses: Partial<Record<Permission, PermissionStatus>>;
}

const initialState: DeviceState = {isOnline: true, permissionStatuses: {}};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, {payload: isOnline}: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    permissionStatusRead(
      state,
      {
        payload,
      }: PayloadAction<{permission: Permission; status: PermissionStatus}>,
    ) {
      state.permissionStatuses[payload.permission] = payload.status;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectPermissionStatus: (state, permission: Permission) =>
      state.permissionStatuses[permission],
  },
});

export const {connectivityChanged, permissionStatusRead} = deviceSlice.actions;
export const {selectIsOnline, selectPermissionStatus} = deviceSlice.selectors;
